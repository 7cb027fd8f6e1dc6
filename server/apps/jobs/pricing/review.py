"""Why an invoice must be opened before its approval. Any reason sets `needsReview`."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from django.db import models
from django.db.models import OuterRef, Subquery
from django.utils import timezone

from apps.accounts.models import User
from apps.jobs.callbacks import build_callback_repair_id, is_routine_job
from apps.jobs.enums import InvoiceStatus, JobStatus
from apps.jobs.models import Invoice, Job
from apps.jobs.pricing.audit import audit_invoice, find_declined_total
from apps.jobs.pricing.comparison import compare_with_quote
from apps.jobs.selectors import get_open_jobs
from apps.jobs.warranties import get_job_warranty_end
from apps.jobs.workflow.state import JobState


class ReviewReasonKind(models.TextChoices):
    DISPUTED = "disputed"
    OVER_QUOTE = "over_quote"
    DECLINED_TOTAL = "declined_total"
    ABOVE_RATE_CARD = "above_rate_card"
    OVER_TIME_ON_SITE = "over_time_on_site"
    EXTRA_TRIPS = "extra_trips"
    LATE_VISIT_REPORT = "late_visit_report"
    RECENT_REPAIR = "recent_repair"
    UNDER_WARRANTY = "under_warranty"
    OTHER_OPEN_JOB = "other_open_job"


@dataclass(frozen=True)
class ReviewReason:
    kind: ReviewReasonKind
    amount: Decimal | None = None
    percent: Decimal | None = None
    day_count: int | None = None
    job_number: int | None = None
    warranty_ends_on: date | None = None


@dataclass(frozen=True)
class RelatedJobs:
    """The other jobs of one job's equipment that cause a warning."""

    recent_repair: Job | None = None
    open_job: Job | None = None


def find_review_reasons(
    *, user: User, states: Sequence[JobState]
) -> dict[UUID, list[ReviewReason]]:
    """Map the ID of each invoice in `states` to the reasons that `user` may see.

    Reasons are in the order of ReviewReasonKind. Runs at most two queries.
    """
    invoiced_jobs = [state.job for state in states if state.invoices]
    related_jobs = _load_related_jobs(user, invoiced_jobs)
    return {
        invoice.id: [
            *_iterate_invoice_reasons(state, invoice),
            *_iterate_equipment_reasons(
                state.job, related_jobs.get(state.job.id, RelatedJobs())
            ),
        ]
        for state in states
        for invoice in state.invoices
    }


def _iterate_invoice_reasons(
    state: JobState, invoice: Invoice
) -> Iterator[ReviewReason]:
    if invoice.status == InvoiceStatus.DISPUTED:
        yield ReviewReason(ReviewReasonKind.DISPUTED)
    quote = state.approved_quote
    if quote and invoice.total > quote.total:
        comparison = compare_with_quote(invoice, quote)
        yield ReviewReason(
            ReviewReasonKind.OVER_QUOTE,
            amount=comparison.total_difference,
            percent=comparison.percent_difference,
        )
    if declined_total := find_declined_total(state, invoice):
        yield ReviewReason(ReviewReasonKind.DECLINED_TOTAL, amount=declined_total)
    audit = audit_invoice(invoice.lines, state.visits)
    if audit.above_rate_card_amount:
        yield ReviewReason(
            ReviewReasonKind.ABOVE_RATE_CARD, amount=audit.above_rate_card_amount
        )
    if audit.is_over_time_on_site:
        yield ReviewReason(ReviewReasonKind.OVER_TIME_ON_SITE)
    if audit.has_extra_trips:
        yield ReviewReason(ReviewReasonKind.EXTRA_TRIPS)
    if audit.is_reported_late:
        yield ReviewReason(ReviewReasonKind.LATE_VISIT_REPORT)


def _iterate_equipment_reasons(
    job: Job, related_jobs: RelatedJobs
) -> Iterator[ReviewReason]:
    if repair := related_jobs.recent_repair:
        requested_on = timezone.localdate(job.created_at, job.location.zone)
        repaired_on = timezone.localdate(repair.work_finished_at, job.location.zone)
        yield ReviewReason(
            ReviewReasonKind.RECENT_REPAIR,
            # A repair that was under way at the request finished after it.
            day_count=max((requested_on - repaired_on).days, 0),
            job_number=repair.job_number,
        )
    if warranty_ends_on := get_job_warranty_end(job):
        yield ReviewReason(
            ReviewReasonKind.UNDER_WARRANTY, warranty_ends_on=warranty_ends_on
        )
    # Otherwise a new fault would mark every past invoice of its equipment.
    is_unapproved = job.status in (JobStatus.INVOICED, JobStatus.DISPUTED)
    if related_jobs.open_job and is_unapproved:
        yield ReviewReason(
            ReviewReasonKind.OTHER_OPEN_JOB, job_number=related_jobs.open_job.job_number
        )


def _load_related_jobs(user: User, jobs: Sequence[Job]) -> dict[UUID, RelatedJobs]:
    """Map the IDs of the equipment repairs in `jobs` to what `user` may see."""
    job_ids = [job.id for job in jobs if job.equipment_id and not is_routine_job(job)]
    if not job_ids:
        return {}
    open_jobs = (
        get_open_jobs()
        .filter(equipment=OuterRef("equipment"))
        .exclude(pk=OuterRef("pk"))
    )
    rows = Job.objects.filter(pk__in=job_ids).values_list(
        "id", build_callback_repair_id(), Subquery(open_jobs.values("id")[:1])
    )
    visible_jobs = (
        Job.objects.restrict(user)
        .only("job_number", "work_finished_at")
        .in_bulk({job_id for row in rows for job_id in row[1:] if job_id})
    )
    return {
        job_id: RelatedJobs(visible_jobs.get(repair_id), visible_jobs.get(open_job_id))
        for job_id, repair_id, open_job_id in rows
    }
