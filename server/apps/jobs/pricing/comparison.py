"""Compares a change order or an invoice with the approved quote."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from apps.common.money import ZERO
from apps.common.text import normalize_text
from apps.jobs.enums import LineKind
from apps.jobs.models import PricedDocument, Quote
from apps.jobs.pricing.lines import Line


@dataclass(frozen=True)
class LineChange:
    kind: str
    description: str
    # None for an added line.
    quoted: Line | None
    # None for a removed line.
    current: Line | None

    @property
    def amount_difference(self) -> Decimal:
        current_amount = self.current.amount if self.current else ZERO
        return current_amount - (self.quoted.amount if self.quoted else ZERO)


@dataclass(frozen=True)
class Comparison:
    quoted_total: Decimal
    total_difference: Decimal
    tax_difference: Decimal
    line_changes: list[LineChange]

    @property
    def percent_difference(self) -> Decimal | None:
        if not self.quoted_total:
            return None
        percent = self.total_difference / self.quoted_total * 100
        # A small discount would otherwise round to -0.0.
        return percent.quantize(Decimal("0.1"), rounding=ROUND_HALF_UP) or ZERO


def compare_with_quote(document: PricedDocument, quote: Quote) -> Comparison:
    return Comparison(
        quoted_total=quote.total,
        total_difference=document.total - quote.total,
        tax_difference=document.tax - quote.tax,
        line_changes=find_line_changes(quote.lines, document.lines),
    )


def find_line_changes(
    quoted_lines: Sequence[Line], current_lines: Sequence[Line]
) -> list[LineChange]:
    """List the changed and added `current_lines`, then the removed `quoted_lines`."""
    unmatched_lines = list(quoted_lines)
    matches: dict[int, Line] = {}
    for is_match in MATCH_RULES:
        for index, line in enumerate(current_lines):
            candidates = (other for other in unmatched_lines if is_match(other, line))
            if index not in matches and (match := next(candidates, None)):
                matches[index] = match
                unmatched_lines.remove(match)
    changes = [
        LineChange(line.kind, line.description, matches.get(index), line)
        for index, line in enumerate(current_lines)
        if index not in matches or not _has_same_price(matches[index], line)
    ]
    removals = [
        LineChange(line.kind, line.description, line, None) for line in unmatched_lines
    ]
    return changes + removals


def _has_same_price(first: Line, second: Line) -> bool:
    return (first.qty, first.unit_price) == (second.qty, second.unit_price)


def _has_same_description(first: Line, second: Line) -> bool:
    return first.kind == second.kind and (
        normalize_text(first.description) == normalize_text(second.description)
    )


def _has_same_rate_kind(first: Line, second: Line) -> bool:
    """Match labour or trip lines `first` and `second`, ignoring their descriptions."""
    return (
        first.kind == second.kind
        and first.kind in (LineKind.LABOUR, LineKind.TRIP)
        and first.is_after_hours == second.is_after_hours
    )


# Ordered from strictest to loosest, so that a line is paired with its closest match.
MATCH_RULES: Sequence[Callable[[Line, Line], bool]] = (
    Line.__eq__,
    _has_same_description,
    _has_same_rate_kind,
)
