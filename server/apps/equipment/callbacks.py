"""A callback is a new fault on equipment soon after its repair."""

from datetime import datetime, timedelta

from django.db.models import QuerySet

from apps.jobs.models import Job
from apps.jobs.selectors import IS_COMPLETED_REPAIR

CALLBACK_PERIOD = timedelta(days=30)


def is_routine_job(job: Job) -> bool:
    return job.due_date is not None or not job.category.is_repair


def get_recent_repairs(*, before: datetime) -> QuerySet[Job]:
    """Return the repairs completed in CALLBACK_PERIOD up to `before`, newest first."""
    return Job.objects.filter(
        IS_COMPLETED_REPAIR, completed_at__range=(before - CALLBACK_PERIOD, before)
    ).order_by("-completed_at")


def get_callback_repairs(job: Job) -> QuerySet[Job]:
    """Return the repairs that `job` may be a callback for, newest first."""
    if job.equipment_id is None or is_routine_job(job):
        return Job.objects.none()
    repairs = get_recent_repairs(before=job.created_at)
    return repairs.filter(equipment_id=job.equipment_id).exclude(pk=job.pk)


def find_callback_repair(job: Job) -> Job | None:
    return get_callback_repairs(job).first()
