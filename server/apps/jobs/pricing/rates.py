from collections.abc import Iterable
from dataclasses import replace
from decimal import Decimal

from apps.jobs.enums import LineKind
from apps.jobs.pricing.lines import Line
from apps.vendors.models import Rates


def add_agreed_rates(
    lines: Iterable[Line], rates: Rates, *, is_after_hours_rate_due: bool = True
) -> list[Line]:
    """Return `lines` with the rate that each one is compared with."""

    def get_agreed_rate(line: Line) -> Decimal | None:
        if line.kind == LineKind.TRIP:
            return rates.trip_fee
        if line.kind != LineKind.LABOUR:
            return None
        if line.is_after_hours and is_after_hours_rate_due:
            return rates.after_hours_rate
        return rates.hourly_rate

    return [replace(line, agreed_rate=get_agreed_rate(line)) for line in lines]
