"""A callback is a new fault on equipment soon after its repair."""

from datetime import datetime, timedelta

from django.db.models import Q, QuerySet

from apps.jobs.models import Job

CALLBACK_PERIOD = timedelta(days=30)


def is_routine_job(job: Job) -> bool:
    return job.due_date is not None or not job.category.is_repair


def get_recent_repairs(*, requested_at: datetime) -> QuerySet[Job]:
    """Return the repairs within CALLBACK_PERIOD or their guarantee at `requested_at`.

    A repair counts from the vendor's report, confirmed or not. The newest is first.
    """
    since = requested_at - CALLBACK_PERIOD
    is_guaranteed = Q(guaranteed_until__gte=requested_at)
    return Job.objects.filter(
        # Redundant, but lets the query use the `job_equipment_*` indexes.
        Q(completed_at__gte=since) | Q(completed_at=None) | is_guaranteed,
        Q(work_finished_at__gte=since) | is_guaranteed,
        is_unrepaired=False,
        category__is_repair=True,
        due_date=None,
    ).order_by("-work_finished_at")


def get_callback_repairs(job: Job) -> QuerySet[Job]:
    """Return the repairs that `job` may repeat, newest first."""
    if job.equipment_id is None or is_routine_job(job):
        return Job.objects.none()
    repairs = get_recent_repairs(requested_at=job.created_at)
    if finished_at := job.work_finished_at or job.completed_at:
        # A repair that was both requested and finished later repeats `job` instead.
        repairs = repairs.exclude(
            created_at__gt=job.created_at, work_finished_at__gt=finished_at
        )
    return repairs.filter(equipment_id=job.equipment_id).exclude(pk=job.pk)


def find_callback_repair(job: Job) -> Job | None:
    return get_callback_repairs(job).first()
