"""Current invoices. They are found through their jobs, whose columns are indexed."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Count, QuerySet

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.permissions import Permission, require_permission
from apps.common.queries import build_residual_filter
from apps.jobs.awaited_steps import build_waiting_filter
from apps.jobs.detail import PendingPayment, build_pending_payment
from apps.jobs.enums import JobAction, JobStatus, NextStep
from apps.jobs.models import Appointment, Invoice, Job, Quote
from apps.jobs.models.job_indexes import HAS_INVOICE
from apps.jobs.pricing.review import ReviewReason, find_review_reasons
from apps.jobs.workflow.state import DEFERRED_FIELDS, JobState
from apps.jobs.workflow.transitions import get_allowed_actions
from apps.organisations.selectors import get_own_organisation
from apps.payments.listing.aging import sum_amounts
from apps.payments.listing.filters import ApprovalSummaryFilterSet, InvoiceFilterSet
from apps.payments.models import AttemptStatus, PaymentAttempt


@dataclass(frozen=True)
class InvoiceSummary:
    job: Job
    invoice: Invoice
    review_reasons: list[ReviewReason]
    pending_payment: PendingPayment | None
    allowed_actions: list[JobAction]

    @property
    def title(self) -> str:
        return (
            self.job.equipment.label if self.job.equipment else self.job.category.name
        )

    @property
    def needs_review(self) -> bool:
        return bool(self.review_reasons)


def get_invoiced_job_keys(*, user: User, filters: FilterValues) -> QuerySet[Job, Any]:
    """Return the sort keys of each job whose invoice matches `filters`."""
    require_permission(user, Permission.EXPORT_INVOICES)
    return (
        Job.objects.restrict(user)
        .filter(HAS_INVOICE, InvoiceFilterSet.build_condition(filters, user))
        .values("job_number", "invoice_due_on", "waiting_since")
    )


def list_invoice_summaries(
    *, user: User, job_numbers: Sequence[int]
) -> list[InvoiceSummary]:
    """Return the current invoices of `job_numbers`, in that order."""
    states = _load_states(user, job_numbers)
    review_reasons = find_review_reasons(user=user, states=states)
    attempts = _load_pending_attempts([state.job for state in states])
    return [
        InvoiceSummary(
            job=state.job,
            invoice=invoice,
            review_reasons=review_reasons[invoice.id],
            pending_payment=build_pending_payment(attempts.get(invoice.id), user),
            allowed_actions=get_allowed_actions(state),
        )
        for state in states
        for invoice in state.invoices
    ]


def get_approval_summary(*, user: User, filters: FilterValues) -> dict[str, Any]:
    """Total the invoices that Home counts as waiting for the approval of `user`."""
    require_permission(user, Permission.VIEW_SPENDING)
    jobs = Job.objects.restrict(user).filter(
        ApprovalSummaryFilterSet.build_condition(filters, user),
        build_residual_filter(build_waiting_filter(user)),
        next_step=NextStep.APPROVE_INVOICE,
    )
    return {
        **jobs.aggregate(invoice_count=Count("*"), total=sum_amounts()),
        "currency": get_own_organisation(user=user).currency,
    }


def _load_states(user: User, job_numbers: Sequence[int]) -> list[JobState]:
    """Load the invoiced jobs of `job_numbers` without their replaced invoices."""
    jobs = (
        Job.objects.restrict(user)
        .filter(job_number__in=job_numbers)
        .select_related(
            "organisation",
            "location",
            "category",
            "equipment",
            "assignment__vendor",
            "current_invoice__payment_sent_by",
        )
        .defer("search_text", *DEFERRED_FIELDS)
    )
    states = {
        job.id: JobState(job, user, invoices=[job.current_invoice])
        for job in sorted(jobs, key=lambda job: job_numbers.index(job.job_number))
        if job.current_invoice
    }
    for quote in Quote.objects.filter(job__in=states).order_by("-created_at"):
        states[quote.job_id].quotes.append(quote)
    appointments = Appointment.objects.filter(job__in=states)
    for appointment in appointments.order_by("-created_at", "start"):
        states[appointment.job_id].appointments.append(appointment)
    return list(states.values())


def _load_pending_attempts(jobs: Sequence[Job]) -> dict[UUID, PaymentAttempt]:
    """Return the pending attempts of `jobs` by invoice ID."""
    invoice_ids = [
        job.current_invoice_id
        for job in jobs
        if job.status == JobStatus.INVOICE_APPROVED
    ]
    attempts = PaymentAttempt.objects.filter(
        invoice__in=invoice_ids, status=AttemptStatus.PENDING
    )
    return {attempt.invoice_id: attempt for attempt in attempts}
