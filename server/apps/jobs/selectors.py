from uuid import UUID

from django.db.models import F, Q, QuerySet

from apps.accounts.models import User
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.common.roles import Role
from apps.jobs.enums import OPEN_STATUSES, JobStatus
from apps.jobs.models import Appointment, Job
from apps.jobs.models.appointment import IS_UNFINISHED_VISIT
from apps.jobs.periods import ONE_DAY, Period

IS_SERVICE_DONE = Q(completed_at__isnull=False, is_unrepaired=False)
# Routine services and plan visits are not repairs.
IS_COMPLETED_REPAIR = IS_SERVICE_DONE & Q(category__is_repair=True, due_date=None)


def can_see_site_details(*, user: User, job: Job) -> bool:
    """Return whether `user` may see the access notes, phones and history of `job`."""
    return user.role != Role.VENDOR or (
        job.accepted_at is not None
        and job.completed_at is None
        and job.status != JobStatus.CANCELLED
    )


def get_open_jobs() -> QuerySet[Job]:
    """Return the jobs whose work is not completed, newest first."""
    # `completed_at` is redundant, but lets the query use `job_equipment_completed`.
    jobs = Job.objects.filter(status__in=OPEN_STATUSES, completed_at=None)
    return jobs.order_by("-created_at")


def get_overlapping_visits(
    *, user: User, job_id: UUID, period: Period, is_same_technician_only: bool
) -> QuerySet[Appointment]:
    """Return the unfinished visits for other jobs that overlap `period`."""
    job = get_by_id(Job.objects.restrict(user), job_id)
    require_permission(user, Permission.PERFORM_WORK)
    visits = Appointment.objects.restrict(user).filter(
        IS_UNFINISHED_VISIT,
        start__lt=period.end,
        end__gt=period.start,
        # A span of several nights leaves the days between them free.
        end__lte=F("start") + ONE_DAY,
    )
    if is_same_technician_only:
        visits = visits.filter(_build_same_technician_filter(user, job))
    return visits.exclude(job=job).select_related("job__location", "job__technician")


def _build_same_technician_filter(user: User, job: Job) -> Q:
    if job.technician_id in (None, user.id):
        # A vendor's only user makes every visit without assigning it.
        return Q(job__technician=user) | Q(job__technician=None)
    return Q(job__technician=job.technician_id)
