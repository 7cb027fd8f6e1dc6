"""Selects a Noto font for the characters that Montserrat lacks."""

from functools import cache
from pathlib import Path

import uharfbuzz
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

from apps.common.pdf.styles import FONT_DIRECTORY, REGULAR_FONT

# In order of preference. Noto Sans SC also has traditional Chinese and Japanese.
FALLBACK_FONTS = (
    "NotoSansArabic",
    "NotoSansHebrew",
    "NotoSansDevanagari",
    "NotoSans",
    "NotoSansArmenian",
    "NotoSansBengali",
    "NotoSansEthiopic",
    "NotoSansGeorgian",
    "NotoSansGujarati",
    "NotoSansGurmukhi",
    "NotoSansKannada",
    "NotoSansKhmer",
    "NotoSansLao",
    "NotoSansMalayalam",
    "NotoSansMyanmar",
    "NotoSansOriya",
    "NotoSansSinhala",
    "NotoSansTamil",
    "NotoSansTelugu",
    "NotoSansThai",
    "NotoSerifTibetan",
    "NotoEmoji",
    "NotoSansSC",
    "NotoSansKR",
)

# Montserrat has a few of these as symbols, which would mix two fonts in a Greek word.
GREEK_CODE_POINTS = range(0x370, 0x400)


def is_in_primary_font(text: str) -> bool:
    """Return whether Montserrat has every character of `text`."""
    font = _open_font(FONT_DIRECTORY / f"{REGULAR_FONT}.ttf")
    return all(
        font.get_nominal_glyph(code_point) and code_point not in GREEK_CODE_POINTS
        for code_point in map(ord, text)
    )


def select_font(cluster: str, primary_font_name: str) -> str:
    """Return the name of a registered font for `cluster`, a character and its marks.

    If no font has the character, `primary_font_name` draws it as a box.
    """
    for characters in (cluster, cluster[0]):
        if is_in_primary_font(characters):
            break
        for font_name in FALLBACK_FONTS:
            font = _open_font(_get_fallback_path(font_name))
            if all(font.get_nominal_glyph(ord(character)) for character in characters):
                _register_fallback_font(font_name)
                return font_name
    return primary_font_name


@cache
def _get_fallback_path(font_name: str) -> Path:
    return FONT_DIRECTORY / "fallback" / f"{font_name}-Regular.ttf"


@cache
def _open_font(path: Path) -> uharfbuzz.Font:
    """Memory-map the font at `path`, for glyph look-ups that load almost nothing."""
    return uharfbuzz.Font(uharfbuzz.Face(uharfbuzz.Blob.from_file_path(path)))


@cache
def _register_fallback_font(font_name: str) -> None:
    """Register `font_name` on first use, since ReportLab keeps it all in memory."""
    registerFont(TTFont(font_name, _get_fallback_path(font_name)))
