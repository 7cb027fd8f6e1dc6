import re
import unicodedata
from collections.abc import Sequence
from xml.sax.saxutils import escape, quoteattr

from reportlab.lib.colors import Color
from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, LongTable, Paragraph, Table

from apps.common.pdf.styles import (
    ACCENT_COLOR,
    BODY,
    DIVIDER_COLOR,
    FALLBACK_FONTS_BY_PATTERN,
    TEXT_COLOR,
)

Cell = Flowable | Sequence[Flowable]


def build_text(
    text: str,
    style: ParagraphStyle = BODY,
    *,
    color: Color | None = None,
    is_right_aligned: bool = False,
) -> Paragraph:
    """Return `text` as a wrapping paragraph. It is never read as markup."""
    return Paragraph(
        _build_markup(text),
        ParagraphStyle(
            style.name,
            style,
            textColor=color or style.textColor,
            alignment=TA_RIGHT if is_right_aligned else TA_LEFT,
        ),
    )


def build_link(text: str, url: str) -> Paragraph:
    style = ParagraphStyle("link", BODY, textColor=ACCENT_COLOR)
    return Paragraph(
        f"<a href={quoteattr(url)}><u>{_build_markup(text)}</u></a>", style
    )


def build_grid(rows: Sequence[Sequence[Cell]], *, percentages: Sequence[int]) -> Table:
    """Lay `rows` out in columns that take `percentages` of the width."""
    return LongTable(
        [list(row) for row in rows],
        colWidths=[f"{percentage}%" for percentage in percentages],
        splitInRow=True,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (0, -1), 0),
            ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
        ],
    )


def build_table(rows: Sequence[Sequence[Cell]], *, percentages: Sequence[int]) -> Table:
    """Return a ruled grid of `rows`, whose first is a header repeated on each page."""
    table = build_grid(rows, percentages=percentages)
    table.repeatRows = 1
    table.setStyle(
        [
            ("TOPPADDING", (0, 0), (-1, -1), 7),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 7),
            ("LINEBELOW", (0, 0), (-1, 0), 0.75, TEXT_COLOR),
            ("LINEBELOW", (0, 1), (-1, -1), 0.5, DIVIDER_COLOR),
        ]
    )
    return table


def _build_markup(text: str) -> str:
    # ReportLab does not position combining characters.
    markup = escape(unicodedata.normalize("NFC", text)).replace("\n", "<br/>")
    for pattern, font_name in FALLBACK_FONTS_BY_PATTERN.items():
        markup = re.sub(pattern, rf'<font name="{font_name}">\g<0></font>', markup)
    return markup
