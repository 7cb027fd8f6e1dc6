from dataclasses import dataclass, field, replace
from typing import Self
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import NotFoundError
from apps.common.queries import get_by_id
from apps.jobs.enums import AppointmentStage, QuoteStatus
from apps.jobs.models import Appointment, Assignment, Invoice, Job, Quote

# Each can hold kilobytes.
DEFERRED_FIELDS = (
    "organisation__search_text",
    "category__keywords",
    "assignment__vendor__service_area_postcodes",
)


@dataclass
class JobState:
    """A job with the rows that its rules read. Each list is newest first."""

    job: Job
    # The reading or acting user. None is the system, which needs no permission.
    user: User | None
    quotes: list[Quote] = field(default_factory=list)
    invoices: list[Invoice] = field(default_factory=list)
    appointments: list[Appointment] = field(default_factory=list)

    def as_system(self) -> Self:
        """Return a state with the same rows and no user, for an automatic action."""
        return replace(self, user=None)

    @property
    def assignment(self) -> Assignment:
        assert self.job.assignment, f"job {self.job.id} has no assignment"
        return self.job.assignment

    @property
    def pending_quote(self) -> Quote | None:
        return self._find_quote(QuoteStatus.PENDING)

    @property
    def approved_quote(self) -> Quote | None:
        return self._find_quote(QuoteStatus.APPROVED)

    @property
    def current_invoice(self) -> Invoice | None:
        return self.invoices[0] if self.invoices else None

    @property
    def open_slots(self) -> list[Appointment]:
        return [slot for slot in self.appointments if slot.is_open_slot]

    @property
    def confirmable_slots(self) -> list[Appointment]:
        return self._filter_appointments(AppointmentStage.OFFERED)

    @property
    def visits(self) -> list[Appointment]:
        return [visit for visit in self.appointments if visit.is_visit]

    @property
    def unstarted_visit(self) -> Appointment | None:
        return next(iter(self._filter_appointments(AppointmentStage.BOOKED)), None)

    @property
    def active_visit(self) -> Appointment | None:
        return next(iter(self._filter_appointments(AppointmentStage.STARTED)), None)

    @property
    def finished_visits(self) -> list[Appointment]:
        return self._filter_appointments(AppointmentStage.FINISHED)

    @property
    def is_visit_overdue(self) -> bool:
        visit = self.unstarted_visit
        return visit is not None and visit.end <= timezone.now()

    @property
    def is_repair_quote_due(self) -> bool:
        """Whether a visit left work to do that only a call-out has priced."""
        quote, visits = self.approved_quote, self.finished_visits
        has_work_left = bool(visits) and not visits[0].is_work_finished
        return quote is not None and quote.is_call_out and has_work_left

    def is_repair_quote(self, quote: Quote) -> bool:
        """Return whether `quote` is a change order to a call-out."""
        return any(
            row.id == quote.base_quote_id and row.is_call_out for row in self.quotes
        )

    def _find_quote(self, status: QuoteStatus) -> Quote | None:
        return next((quote for quote in self.quotes if quote.status == status), None)

    def _filter_appointments(self, stage: AppointmentStage) -> list[Appointment]:
        return [row for row in self.appointments if row.stage == stage]


def load_job(*, user: User | None, job_id: UUID) -> JobState:
    jobs = (
        _get_jobs(user)
        .select_related(
            "organisation",
            "location",
            "category",
            "equipment",
            "created_by",
            "technician",
            "assignment__vendor",
        )
        .defer(*DEFERRED_FIELDS)
    )
    job = get_by_id(jobs, job_id)
    return JobState(
        job=job,
        user=user,
        quotes=list(job.quotes.select_related("created_by").order_by("-created_at")),
        invoices=(
            list(job.invoices.select_related("document").order_by("-created_at"))
            if job.current_invoice_id
            else []
        ),
        appointments=list(
            job.appointments.select_related("technician").order_by(
                "-created_at", "start"
            )
        ),
    )


def lock_job(*, user: User | None, job_id: UUID) -> JobState:
    """Lock the row of `job_id` until the transaction ends, and load its state."""
    # A query that waited for the lock keeps the joined rows that it read before
    # waiting, so the state is loaded by a second query.
    if not _get_jobs(user).select_for_update(no_key=True).filter(pk=job_id).exists():
        raise NotFoundError
    return load_job(user=user, job_id=job_id)


def _get_jobs(user: User | None) -> QuerySet[Job]:
    return Job.objects.restrict(user) if user else Job.objects.all()
