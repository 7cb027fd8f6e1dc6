import re
import unicodedata

import pytest
from reportlab.pdfbase.pdfmetrics import getFont

from apps.common.pdf.document import render_pdf
from apps.common.pdf.elements import build_grid, build_text
from apps.common.pdf.shaping import shape_line
from apps.common.pdf.styles import BODY
from apps.common.tests.downloads import read_pdf_pages

NAMES_AND_FONTS = [
    ("Ψυκτική", "NotoSans"),
    ("Пельменная", "Montserrat"),
    ("مطعم الشام", "NotoSansArabic"),
    ("פלאפל הזהב", "NotoSansHebrew"),
    ("炒锅", "NotoSansSC"),
    ("港麵館", "NotoSansSC"),
    ("らーめん桜", "NotoSansSC"),
    ("서울식당", "NotoSansKR"),
    ("ก๋วยเตี๋ยวน้ำ", "NotoSansThai"),
    ("दिल्ली रसोई", "NotoSansDevanagari"),
    ("ঢাকা বিরিয়ানি", "NotoSansBengali"),
    ("சென்னை", "NotoSansTamil"),
    ("አዲስ አበባ", "NotoSansEthiopic"),
    ("Pizza 🍕", "NotoEmoji"),
]


def render_flowable(flowable):
    return render_pdf(title="Title", country="US", flowables=[flowable])


def get_glyphs(text, direction):
    """Return the character of each glyph of `text`, from left to right."""
    return "".join(run.glyphs for run in shape_line(text, BODY, direction=direction))


@pytest.mark.parametrize(("name", "font_name"), NAMES_AND_FONTS)
def test_font_of_the_script_is_embedded(name, font_name):
    assert f"+{font_name}-Regular".encode() in render_flowable(build_text(name))


def test_footer_embeds_the_font_of_the_titles_script():
    content = render_pdf(title="炒锅-12", country="US", flowables=[build_text("Body")])

    assert b"+NotoSansSC-Regular" in content


@pytest.mark.parametrize("name", dict(NAMES_AND_FONTS))
def test_no_character_is_drawn_as_the_missing_glyph(name):
    glyph_ids = [
        getFont(run.font_name).face.charToGlyph[ord(glyph)]
        for run in shape_line(name, BODY, direction="L")
        for glyph in run.glyphs
    ]

    assert min(glyph_ids) > 0


@pytest.mark.parametrize(
    ("text", "direction", "expected"),
    [
        ("אב גד", "R", "דג בא"),
        ("אב (גד) 12", "R", "12 (דג) בא"),
        ("Bar אב גד NY", "L", "Bar דג בא NY"),
        ("\u2067אב\u2069", "L", "בא"),
        ("١٢٣", "R", "١٢٣"),
    ],
)
def test_glyphs_are_in_display_order(text, direction, expected):
    assert get_glyphs(text, direction) == expected


def test_arabic_letters_are_joined():
    names = [unicodedata.name(glyph) for glyph in get_glyphs("مطعم", "R")]

    forms = [name.split()[-2] for name in names]
    assert forms == ["FINAL", "MEDIAL", "MEDIAL", "INITIAL"]


def test_devanagari_short_i_is_drawn_before_its_consonant():
    assert get_glyphs("दि", "L")[1] == "द"


def test_shaped_text_can_be_copied():
    [page] = read_pdf_pages(render_flowable(build_text("दिल्ली रसोई")))

    assert "दिल्ली रसोई" in page


def test_text_without_spaces_wraps_and_continues_on_the_next_page():
    text = "".join(chr(ord("一") + offset) for offset in range(300))
    grid = build_grid([[build_text(text), []]], percentages=[10, 90])

    pages = read_pdf_pages(render_flowable(grid))

    assert len(pages) == 2
    assert re.sub(r"[ -~]", "", "".join(pages)) == text
