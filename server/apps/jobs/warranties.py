from datetime import date

from django.utils import timezone

from apps.jobs.callbacks import is_routine_job
from apps.jobs.models import Job


def get_valid_warranty_end(ends_on: date | None, *, requested_on: date) -> date | None:
    return ends_on if ends_on and requested_on <= ends_on else None


def get_job_warranty_end(job: Job) -> date | None:
    """Return the last day of the warranty that covers `job`, if one does."""
    if job.equipment is None or is_routine_job(job):
        return None
    return get_valid_warranty_end(
        job.equipment.warranty_ends_on,
        requested_on=timezone.localdate(job.created_at, job.location.zone),
    )
