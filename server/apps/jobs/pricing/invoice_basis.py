"""What an invoice is checked against, in the vendor's editor and in its audit."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from apps.jobs.models import Appointment
from apps.jobs.pricing.rates import InvoiceRates
from apps.jobs.workflow.state import JobState

# Vendors charge in half hours with a minimum of one hour, so the audit allows that.
BILLING_INCREMENT_MINUTES = 30
MINIMUM_BILLED_MINUTES = 60


@dataclass(frozen=True)
class VisitTotals:
    visit_count: int
    on_site_minutes: int
    billable_minutes: int


@dataclass(frozen=True)
class InvoiceBasis:
    rates: InvoiceRates
    visit_totals: VisitTotals
    declined_totals: list[Decimal]


def build_invoice_basis(state: JobState) -> InvoiceBasis:
    return InvoiceBasis(
        rates=get_invoice_rates(state),
        visit_totals=sum_visits(state.visits),
        declined_totals=list_declined_totals(state),
    )


def get_invoice_rates(state: JobState) -> InvoiceRates:
    """Without after-hours time in `state.visits`, all labour has the standard rate."""
    rates = state.assignment
    has_after_hours_visit = any(
        period and period.has_after_hours_time(state.job.location.zone)
        for visit in state.visits
        for period in (visit.booked_period, visit.worked_period)
    )
    return InvoiceRates(
        hourly_rate=rates.hourly_rate,
        after_hours_rate=(
            rates.after_hours_rate if has_after_hours_visit else rates.hourly_rate
        ),
        trip_fee=rates.trip_fee,
        currency=rates.currency,
    )


def sum_visits(visits: Sequence[Appointment]) -> VisitTotals:
    """Total the finished `visits`."""
    visit_minutes = [
        visit.worked_period.duration // timedelta(minutes=1)
        for visit in visits
        if visit.worked_period
    ]
    return VisitTotals(
        visit_count=len(visit_minutes),
        on_site_minutes=sum(visit_minutes),
        billable_minutes=sum(map(_round_up_to_billable_minutes, visit_minutes)),
    )


def list_declined_totals(state: JobState) -> list[Decimal]:
    """Return the vendor's declined totals that exceed `state.approved_quote`."""
    approved_quote = state.approved_quote
    # A later quote supersedes a declined one, which keeps its `decline_reason`.
    return [
        quote.total
        for quote in state.quotes
        if approved_quote
        and quote.decline_reason
        and quote.assignment_id == approved_quote.assignment_id
        and quote.total > approved_quote.total
    ]


def _round_up_to_billable_minutes(minutes: int) -> int:
    increment_count = math.ceil(minutes / BILLING_INCREMENT_MINUTES)
    return max(increment_count * BILLING_INCREMENT_MINUTES, MINIMUM_BILLED_MINUTES)
