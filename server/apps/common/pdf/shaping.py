"""Converts one line of text in any script to glyph runs, from left to right."""

import unicodedata
from dataclasses import dataclass
from types import SimpleNamespace

from bidi import get_display
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.ttfonts import shapeFragWord

from apps.common.pdf.fallback_fonts import select_font

RIGHT_TO_LEFT_CLASSES = {"R", "AL"}
# The zero-width non-joiner and joiner, which select letter forms inside a word.
JOINERS = "\u200c\u200d"


@dataclass(frozen=True)
class GlyphRun:
    font_name: str
    # A ReportLab `ShapedStr`, which carries each glyph's position.
    glyphs: str
    width: float


@dataclass(frozen=True)
class _TextRun:
    font_name: str
    bidi_class: str
    # In display order.
    clusters: list[str]


def shape_line(line: str, style: ParagraphStyle, *, direction: str) -> list[GlyphRun]:
    """Shape `line`, whose paragraph has the base `direction` "L" or "R"."""
    clusters = split_clusters(get_display(line, base_dir=direction))
    runs = _group_clusters(clusters, style.fontName)
    return [_shape_run(run, style.fontSize) for run in runs]


def split_clusters(text: str) -> list[str]:
    """Split `text` into characters, each with its combining marks."""
    clusters: list[str] = []
    for character in text:
        if clusters and unicodedata.category(character).startswith("M"):
            clusters[-1] += character
        else:
            clusters.append(character)
    return clusters


def _group_clusters(clusters: list[str], primary_font_name: str) -> list[_TextRun]:
    runs: list[_TextRun] = []
    for cluster in clusters:
        if runs and cluster[0] in JOINERS:
            runs[-1].clusters.append(cluster)
        # Other control characters have no glyph.
        elif unicodedata.category(cluster[0]) not in ("Cc", "Cf"):
            font_name = select_font(cluster, primary_font_name)
            bidi_class = unicodedata.bidirectional(cluster[0])
            if not runs or not _can_extend(runs[-1], font_name, bidi_class):
                runs.append(_TextRun(font_name, bidi_class, []))
            runs[-1].clusters.append(cluster)
    return runs


def _can_extend(run: _TextRun, font_name: str, bidi_class: str) -> bool:
    # The shaper takes a run's direction from its script, so it would reverse a run of
    # Arabic-script digits.
    is_digit = bidi_class in ("AN", "EN")
    return not is_digit and (run.font_name, run.bidi_class) == (font_name, bidi_class)


def _shape_run(run: _TextRun, font_size: float) -> GlyphRun:
    is_right_to_left = run.bidi_class in RIGHT_TO_LEFT_CLASSES
    # The shaper takes logical order, and returns display order.
    text = "".join(reversed(run.clusters) if is_right_to_left else run.clusters)
    font = SimpleNamespace(fontName=run.font_name, fontSize=font_size)
    # ReportLab's default features include discretionary ligatures.
    width, (_font, glyphs) = shapeFragWord([0, (font, text)], features={}, force=True)
    return GlyphRun(run.font_name, glyphs, width)
