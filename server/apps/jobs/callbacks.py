"""A callback is a new fault on equipment soon after its repair."""

from datetime import datetime, timedelta

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.expressions import Combinable
from django.db.models.functions import Coalesce

from apps.jobs.models import Job

CALLBACK_PERIOD = timedelta(days=30)


def is_routine_job(job: Job) -> bool:
    return job.due_date is not None or not job.category.is_repair


def get_recent_repairs(*, requested_at: datetime | Combinable) -> QuerySet[Job]:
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
        repairs = repairs.exclude(_build_later_filter(job.created_at, finished_at))
    return repairs.filter(equipment_id=job.equipment_id).exclude(pk=job.pk)


def find_callback_repair(job: Job) -> Job | None:
    return get_callback_repairs(job).first()


def build_callback_repair_id() -> Subquery:
    """Return an expression for the ID from `find_callback_repair`.

    It applies to completed jobs that are not routine.
    """
    requested_at = OuterRef("created_at")
    finished_at = Coalesce(OuterRef("work_finished_at"), OuterRef("completed_at"))
    repairs = (
        get_recent_repairs(requested_at=requested_at)
        .exclude(_build_later_filter(requested_at, finished_at))
        .filter(equipment=OuterRef("equipment"))
        .exclude(pk=OuterRef("pk"))
    )
    return Subquery(repairs.values("id")[:1])


def _build_later_filter(
    requested_at: datetime | Combinable, finished_at: datetime | Combinable
) -> Q:
    """Match the repairs both requested and finished later, which repeat the job."""
    return Q(created_at__gt=requested_at, work_finished_at__gt=finished_at)
