"""The scheduler's steps for jobs."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db.models import Exists, OuterRef
from django.utils import timezone

from apps.common.errors import ConflictError
from apps.jobs.enums import AppointmentStatus, NextStep
from apps.jobs.models import Appointment, Job
from apps.jobs.services.appointments import expire_slots
from apps.jobs.services.assignments import expire_assignment

logger = logging.getLogger(__name__)


def expire_overdue_assignments() -> None:
    """Return to the queue each job that its vendor did not accept in time."""
    jobs = Job.objects.filter(
        next_step=NextStep.ACCEPT_ASSIGNMENT, acceptance_deadline__lte=timezone.now()
    )
    for job_id in jobs.values_list("id", flat=True):
        with _isolate_failure(job_id):
            expire_assignment(job_id=job_id)


def expire_past_slots() -> None:
    """Hand back to its vendor each job whose offered times have all passed."""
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
        with _isolate_failure(job_id):
            expire_slots(job_id=job_id)


@contextmanager
def _isolate_failure(job_id: UUID) -> Iterator[None]:
    try:
        yield
    except ConflictError:
        logger.debug("Job %s changed before its row was locked", job_id)
    except Exception:
        logger.exception("Expiry failed for job %s", job_id)
