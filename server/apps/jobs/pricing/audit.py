"""Checks of an invoice against the rate card, the visits and declined quotes."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from apps.common.money import ZERO, round_money
from apps.jobs.enums import LineKind
from apps.jobs.models import Appointment, Invoice
from apps.jobs.pricing.invoice_basis import list_declined_totals, sum_visits
from apps.jobs.pricing.lines import Line
from apps.jobs.workflow.state import JobState


@dataclass(frozen=True)
class InvoiceAudit:
    billed_hours: Decimal
    on_site_minutes: int
    is_over_time_on_site: bool
    is_time_edited: bool
    is_reported_late: bool
    trip_count: Decimal
    visit_count: int
    # What the lines cost beyond the rate card's prices, before tax.
    above_rate_card_amount: Decimal

    @property
    def has_extra_trips(self) -> bool:
        return self.trip_count > self.visit_count


def audit_invoice(lines: Sequence[Line], visits: Sequence[Appointment]) -> InvoiceAudit:
    visit_totals = sum_visits(visits)
    billed_hours = _sum_quantities(lines, LineKind.LABOUR)
    return InvoiceAudit(
        billed_hours=billed_hours,
        on_site_minutes=visit_totals.on_site_minutes,
        is_over_time_on_site=billed_hours * 60 > visit_totals.billable_minutes,
        is_time_edited=any(visit.is_time_edited for visit in visits),
        is_reported_late=any(visit.is_reported_late for visit in visits),
        trip_count=_sum_quantities(lines, LineKind.TRIP),
        visit_count=visit_totals.visit_count,
        above_rate_card_amount=sum(map(_get_amount_above_rate_card, lines), ZERO),
    )


def find_declined_total(state: JobState, invoice: Invoice) -> Decimal | None:
    """Return the highest declined total that `invoice` charges in full."""
    declined_totals = list_declined_totals(state)
    return max(
        (total for total in declined_totals if total <= invoice.total), default=None
    )


def _sum_quantities(lines: Sequence[Line], kind: LineKind) -> Decimal:
    return sum((line.qty for line in lines if line.kind == kind), ZERO)


def _get_amount_above_rate_card(line: Line) -> Decimal:
    if line.agreed_rate is None:
        return ZERO
    return max(line.amount - round_money(line.qty * line.agreed_rate), ZERO)
