"""The scheduler's steps for jobs."""

from collections.abc import Callable
from contextlib import suppress
from uuid import UUID

from django.db.models import Exists, OuterRef
from django.utils import timezone

from apps.common.errors import ConflictError
from apps.common.failures import isolate_failure
from apps.jobs.enums import AppointmentStatus, NextStep
from apps.jobs.models import Appointment, Job
from apps.jobs.services.appointments import expire_slots
from apps.jobs.services.assignments import expire_assignment


def expire_overdue_assignments() -> None:
    """Return to the queue each job that its vendor did not accept in time."""
    jobs = Job.objects.filter(
        next_step=NextStep.ACCEPT_ASSIGNMENT, acceptance_deadline__lte=timezone.now()
    )
    for job_id in jobs.values_list("id", flat=True):
        _apply_expiry(expire_assignment, job_id)


def expire_past_slots() -> None:
    """Ask the vendor for new slots on each job whose slots have all passed."""
    confirmable_slots = Appointment.objects.filter(
        job=OuterRef("pk"),
        status=AppointmentStatus.PROPOSED,
        withdrawn_at=None,
        end__gt=timezone.now(),
    )
    jobs = Job.objects.filter(
        ~Exists(confirmable_slots), next_step=NextStep.CONFIRM_SLOT
    )
    for job_id in jobs.values_list("id", flat=True):
        _apply_expiry(expire_slots, job_id)


def _apply_expiry(expire_job: Callable[..., None], job_id: UUID) -> None:
    # A ConflictError means that the job changed before its row was locked.
    with isolate_failure("Expiry failed for job %s", job_id), suppress(ConflictError):
        expire_job(job_id=job_id)
