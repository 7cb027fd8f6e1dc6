"""The initial lines of a vendor's quote or invoice editor."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from decimal import Decimal

from django.utils.translation import gettext as _

from apps.common.money import ZERO, round_money
from apps.jobs.enums import LineKind, QuoteStatus
from apps.jobs.models import Quote
from apps.jobs.periods import ONE_DAY, Period
from apps.jobs.pricing.lines import Line, calculate_subtotal
from apps.jobs.pricing.rates import get_agreed_rate
from apps.jobs.workflow.state import JobState
from apps.vendors.models import Rates

ONE_HOUR = timedelta(hours=1)


def build_default_lines(state: JobState) -> list[Line]:
    if state.job.assignment is None:
        return []
    if plan_lines := _get_last_plan_lines(state):
        return plan_lines
    visit_periods = [visit.booked_period for visit in state.visits]
    slot_periods = sorted(slot.booked_period for slot in state.confirmable_slots)
    periods = visit_periods or slot_periods[:1]
    if not periods:
        return _build_lines(state.assignment, standard_time=ONE_HOUR)
    if any(period.duration > ONE_DAY for period in periods):
        # One appointment that spans a week's nights is not billed by the hour.
        return [Line(LineKind.OTHER, state.job.category.name, Decimal(1), ZERO)]
    return _build_lines_for_periods(state, periods)


def build_call_out_lines(state: JobState, arrival: datetime) -> list[Line]:
    """Return the trip fee and the first hour from `arrival`."""
    return _build_lines_for_periods(state, [Period(arrival, arrival + ONE_HOUR)])


def _get_last_plan_lines(state: JobState) -> list[Line]:
    """Return the last approved lines of the plan of `state.job`, if by its vendor."""
    if state.job.plan_id is None:
        return []
    quotes = Quote.objects.filter(
        job__plan_id=state.job.plan_id,
        assignment__vendor_id=state.assignment.vendor_id,
        status=QuoteStatus.APPROVED,
    )
    quote = quotes.order_by("decided_at").last()
    if quote is None:
        return []
    lines = [_reprice_line(line, state.assignment) for line in quote.lines]
    # After a rate decrease, the discount lines can exceed the others.
    if calculate_subtotal(lines) < 0:
        return [line for line in lines if line.unit_price >= 0]
    return lines


def _reprice_line(line: Line, rates: Rates) -> Line:
    """Move `line` from its agreed rate to that of `rates`. A discount is capped."""
    old_rate, new_rate = line.agreed_rate, get_agreed_rate(line, rates)
    unit_price = line.unit_price
    if old_rate is not None and new_rate is not None:
        if unit_price == old_rate:
            unit_price = new_rate
        elif unit_price < old_rate:
            unit_price = min(unit_price, new_rate)
    return replace(line, unit_price=unit_price, agreed_rate=None)


def _build_lines_for_periods(state: JobState, periods: Sequence[Period]) -> list[Line]:
    zone = state.job.location.zone
    total_time = sum((period.duration for period in periods), timedelta(0))
    standard_time = sum(
        (period.get_standard_time(zone) for period in periods), timedelta(0)
    )
    return _build_lines(
        state.assignment,
        standard_time=standard_time,
        after_hours_time=total_time - standard_time,
        trip_count=len(periods),
    )


def _build_lines(
    rates: Rates,
    *,
    standard_time: timedelta,
    after_hours_time: timedelta = timedelta(0),
    trip_count: int = 1,
) -> list[Line]:
    lines = [
        Line(
            kind=LineKind.LABOUR,
            description=_("Labor"),
            qty=_convert_to_hours(standard_time),
            unit_price=rates.hourly_rate,
        ),
        Line(
            kind=LineKind.LABOUR,
            description=_("After-hours labor"),
            qty=_convert_to_hours(after_hours_time),
            unit_price=rates.after_hours_rate,
            is_after_hours=True,
        ),
        Line(
            kind=LineKind.TRIP,
            description=_("Trip fee"),
            qty=Decimal(trip_count if rates.trip_fee else 0),
            unit_price=rates.trip_fee,
        ),
    ]
    return [line for line in lines if line.qty > 0]


def _convert_to_hours(duration: timedelta) -> Decimal:
    return round_money(Decimal(duration // timedelta(seconds=1)) / 3600)
