from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from apps.jobs.enums import LineKind, Urgency
from apps.jobs.periods import get_earliest_arrival, is_after_hours
from apps.jobs.pricing.lines import Line
from apps.vendors.models import Rates


@dataclass(frozen=True)
class ApplicableRate:
    amount: Decimal
    is_after_hours: bool


@dataclass(frozen=True)
class InvoiceRates:
    """An assignment's rates, as they apply to the visits that were made."""

    hourly_rate: Decimal
    after_hours_rate: Decimal
    trip_fee: Decimal
    currency: str


def get_applicable_rate(
    *,
    hourly_rate: Decimal,
    after_hours_rate: Decimal,
    urgency: str,
    visit_start: datetime | None,
    zone: ZoneInfo,
) -> ApplicableRate:
    """Return the hourly rate at which a job's next visit starts.

    Without a `visit_start`, an emergency is assumed to be attended at once, and any
    other job in standard hours.
    """
    if visit_start is None and urgency == Urgency.EMERGENCY:
        visit_start = get_earliest_arrival()
    if visit_start and is_after_hours(visit_start, zone):
        return ApplicableRate(after_hours_rate, is_after_hours=True)
    return ApplicableRate(hourly_rate, is_after_hours=False)


def get_agreed_rate(line: Line, rates: Rates | InvoiceRates) -> Decimal | None:
    if line.kind == LineKind.TRIP:
        return rates.trip_fee
    if line.kind != LineKind.LABOUR:
        return None
    return rates.after_hours_rate if line.is_after_hours else rates.hourly_rate


def add_agreed_rates(lines: Iterable[Line], rates: Rates | InvoiceRates) -> list[Line]:
    """Return `lines` with the rate that each one is compared with."""
    return [replace(line, agreed_rate=get_agreed_rate(line, rates)) for line in lines]
