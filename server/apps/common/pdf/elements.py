import unicodedata
from collections.abc import Sequence
from xml.sax.saxutils import escape

from reportlab.lib.colors import Color
from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, LongTable, Paragraph, Table

from apps.common.pdf.fallback_fonts import is_in_primary_font
from apps.common.pdf.shaped_paragraph import ShapedParagraph, split_lines
from apps.common.pdf.styles import BODY, DIVIDER_COLOR, TEXT_COLOR

Cell = Flowable | Sequence[Flowable]


def build_text(
    text: str,
    style: ParagraphStyle = BODY,
    *,
    color: Color | None = None,
    is_right_aligned: bool = False,
) -> Flowable:
    """Return `text`, in any script, as a wrapping paragraph. It is never markup."""
    text = unicodedata.normalize("NFC", text)
    style = ParagraphStyle(
        style.name,
        style,
        textColor=color or style.textColor,
        alignment=TA_RIGHT if is_right_aligned else TA_LEFT,
    )
    if _needs_shaping(text):
        return ShapedParagraph(split_lines(text), style)
    return Paragraph(escape(text).replace("\n", "<br/>"), style)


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


def _needs_shaping(text: str) -> bool:
    characters = "".join(text.split())
    has_marks = any(map(unicodedata.combining, characters))
    return has_marks or not is_in_primary_font(characters)
