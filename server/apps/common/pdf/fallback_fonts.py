"""Selects a Noto font for the characters that Montserrat lacks."""

from functools import cache
from io import BytesIO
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

# ReportLab takes about 60 MB to load these whole, so it gets one block at a time. That
# is possible because their characters don't join.
LARGE_FONTS = ("NotoSansSC", "NotoSansKR")
BLOCK_SIZE = 128

# Montserrat has a few of these as symbols, which would mix two fonts in a Greek word.
GREEK_CODE_POINTS = range(0x370, 0x400)

_registered_blocks: dict[str, TTFont] = {}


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
                return _register_fallback_font(font_name, ord(cluster[0]))
    return primary_font_name


def release_font_blocks() -> None:
    """Free the blocks that `select_font` registered, once their document is saved."""
    for font in _registered_blocks.values():
        font.unregister()
    _registered_blocks.clear()


@cache
def _get_fallback_path(font_name: str) -> Path:
    return FONT_DIRECTORY / "fallback" / f"{font_name}-Regular.ttf"


@cache
def _open_font(path: Path) -> uharfbuzz.Font:
    """Memory-map the font at `path`, for glyph look-ups that load almost nothing."""
    return uharfbuzz.Font(uharfbuzz.Face(uharfbuzz.Blob.from_file_path(path)))


def _register_fallback_font(font_name: str, code_point: int) -> str:
    """Register `font_name`, or its block with `code_point`, and return that name."""
    path = _get_fallback_path(font_name)
    if font_name in LARGE_FONTS:
        return _register_block(path, code_point - code_point % BLOCK_SIZE)
    return _register_whole_font(path)


@cache
def _register_whole_font(path: Path) -> str:
    registerFont(TTFont(path.stem, path))
    return path.stem


def _register_block(path: Path, block_start: int) -> str:
    name = f"{path.stem}-{block_start:X}"
    if name not in _registered_blocks:
        font = TTFont(name, _extract_block(path, block_start))
        # ReportLab takes two fonts with one face name for the same font.
        font.face.name = name.encode()
        registerFont(font)
        _registered_blocks[name] = font
    return name


def _extract_block(path: Path, block_start: int) -> BytesIO:
    subset_input = uharfbuzz.SubsetInput()
    subset_input.unicode_set.add_range(block_start, block_start + BLOCK_SIZE - 1)
    return BytesIO(uharfbuzz.subset(_open_font(path).face, subset_input).blob.data)
