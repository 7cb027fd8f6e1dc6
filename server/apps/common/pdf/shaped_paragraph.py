"""A paragraph for any script. ReportLab's own has no font fallback, and does not
order a line that mixes fonts and directions."""

from bisect import bisect_right
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Final

from bidi import get_base_level
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable

from apps.common.pdf.shaping import GlyphRun, shape_line, split_clusters
from apps.common.pdf.styles import REGULAR_FONT

# More than fit across a page. It bounds the text that is shaped to find a line break.
MAX_LINE_CLUSTER_COUNT = 250
# The fallback fonts have one weight, so bold text is also stroked.
FILL_MODE: Final = 0
OUTLINE_MODE: Final = 2
BOLD_STROKE_RATIO = 0.03


@dataclass(frozen=True)
class Line:
    text: str
    # The base direction, "L" or "R", which a wrapped line takes from its paragraph.
    direction: str


def split_lines(text: str) -> list[Line]:
    texts = [" ".join(line.split()) for line in text.splitlines()]
    return [Line(text, "R" if text and get_base_level(text) else "L") for text in texts]


class ShapedParagraph(Flowable):
    def __init__(self, lines: Sequence[Line], style: ParagraphStyle) -> None:
        super().__init__()
        self.style = style
        self._lines = lines
        self._wrapped_lines: list[Line] = []

    def wrap(self, width: float, height: float) -> tuple[float, float]:
        # A table measures each cell several times.
        if width != self.width:
            self.width = width
            self._wrapped_lines = [
                wrapped for line in self._lines for wrapped in self._wrap_line(line)
            ]
        self.height = len(self._wrapped_lines) * self.style.leading
        return self.width, self.height

    def split(self, width: float, height: float) -> list[Flowable]:
        # A table's `width` includes the cell padding, so the last wrap's is kept.
        self.wrap(self.width or width, height)
        line_count = int(height // self.style.leading)
        if line_count < 1:
            return []
        parts = (self._wrapped_lines[:line_count], self._wrapped_lines[line_count:])
        return [ShapedParagraph(lines, self.style) for lines in parts if lines]

    def draw(self) -> None:
        style = self.style
        self.canv.setFillColor(style.textColor)
        self.canv.setStrokeColor(style.textColor)
        self.canv.setLineWidth(style.fontSize * BOLD_STROKE_RATIO)
        for index, line in enumerate(self._wrapped_lines):
            self._draw_line(line, self.height - style.fontSize - index * style.leading)

    def _wrap_line(self, line: Line) -> Iterator[Line]:
        """Break `line` at spaces, or between clusters where no space is in reach."""
        clusters = split_clusters(line.text)
        while (end := self._count_fitting(clusters, line.direction)) < len(clusters):
            space_indexes = (i for i in range(1, end + 1) if clusters[i] == " ")
            end = max(space_indexes, default=end)
            yield Line("".join(clusters[:end]), line.direction)
            clusters = clusters[end + 1 :] if clusters[end] == " " else clusters[end:]
        yield Line("".join(clusters), line.direction)

    def _count_fitting(self, clusters: list[str], direction: str) -> int:
        """Return how many of `clusters` fit on a line, and at least 1."""

        def measure_prefix(count: int) -> float:
            runs = self._shape_line(Line("".join(clusters[:count]), direction))
            return sum(run.width for run in runs)

        counts = range(1, min(len(clusters), MAX_LINE_CLUSTER_COUNT) + 1)
        return max(1, bisect_right(counts, self.width, key=measure_prefix))

    def _shape_line(self, line: Line) -> list[GlyphRun]:
        return shape_line(line.text, self.style, direction=line.direction)

    def _draw_line(self, line: Line, y: float) -> None:
        runs = self._shape_line(line)
        free_width = self.width - sum(run.width for run in runs)
        x = free_width if self.style.alignment == TA_RIGHT else 0
        is_bold = self.style.fontName != REGULAR_FONT
        text_object = self.canv.beginText(x, y)
        for run in runs:
            is_stroked = is_bold and run.font_name != self.style.fontName
            text_object.setTextRenderMode(OUTLINE_MODE if is_stroked else FILL_MODE)
            text_object.setFont(run.font_name, self.style.fontSize)
            text_object.textOut(run.glyphs)
        text_object.setTextRenderMode(FILL_MODE)
        # Viewers search and copy ActualText. Shaped glyphs don't map back to the text.
        actual_text = f"\ufeff{line.text}".encode("utf-16-be").hex()
        self.canv.addLiteral(f"/Span <</ActualText <{actual_text}>>> BDC")
        self.canv.drawText(text_object)
        self.canv.addLiteral("EMC")
