"""Checks of an invoice against the rate card and the recorded visits."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from apps.common.money import ZERO, round_money
from apps.jobs.enums import LineKind
from apps.jobs.models import Appointment
from apps.jobs.pricing.lines import Line

# Vendors charge in half hours with a minimum of one hour, so the audit allows that.
BILLING_INCREMENT_MINUTES = 30
MINIMUM_BILLED_MINUTES = 60


@dataclass(frozen=True)
class InvoiceAudit:
    billed_hours: Decimal
    on_site_minutes: int
    is_over_time_on_site: bool
    is_time_edited: bool
    trip_count: Decimal
    visit_count: int
    # What the lines cost beyond the rate card's prices, before tax.
    above_rate_card_amount: Decimal

    @property
    def has_extra_trips(self) -> bool:
        return self.trip_count > self.visit_count


def audit_invoice(lines: Sequence[Line], visits: Sequence[Appointment]) -> InvoiceAudit:
    visit_minutes = [
        visit.worked_period.duration // timedelta(minutes=1)
        for visit in visits
        if visit.worked_period
    ]
    billable_minutes = sum(map(_round_up_to_billable_minutes, visit_minutes))
    billed_hours = _sum_quantities(lines, LineKind.LABOUR)
    return InvoiceAudit(
        billed_hours=billed_hours,
        on_site_minutes=sum(visit_minutes),
        is_over_time_on_site=billed_hours * 60 > billable_minutes,
        is_time_edited=any(visit.is_time_edited for visit in visits),
        trip_count=_sum_quantities(lines, LineKind.TRIP),
        visit_count=len(visit_minutes),
        above_rate_card_amount=sum(map(_get_amount_above_rate_card, lines), ZERO),
    )


def _round_up_to_billable_minutes(minutes: int) -> int:
    increment_count = math.ceil(minutes / BILLING_INCREMENT_MINUTES)
    return max(increment_count * BILLING_INCREMENT_MINUTES, MINIMUM_BILLED_MINUTES)


def _sum_quantities(lines: Sequence[Line], kind: LineKind) -> Decimal:
    return sum((line.qty for line in lines if line.kind == kind), ZERO)


def _get_amount_above_rate_card(line: Line) -> Decimal:
    if line.agreed_rate is None:
        return ZERO
    return max(line.amount - round_money(line.qty * line.agreed_rate), ZERO)
