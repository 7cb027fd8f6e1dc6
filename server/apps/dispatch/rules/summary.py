from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Count, FilteredRelation, Q
from django.utils.timezone import localdate

from apps.accounts.models import User
from apps.common.permissions import Permission, require_permission
from apps.jobs.models import Job


def count_dispatched_jobs(
    *, user: User, day_count: int, timezone: str
) -> dict[str, int]:
    """Count the requests of the last `day_count` days, and those assigned by a rule."""
    require_permission(user, Permission.DISPATCH_JOBS)
    zone = ZoneInfo(timezone)
    first_day = localdate(timezone=zone) - timedelta(days=day_count - 1)
    since = datetime.combine(first_day, time.min, zone)
    # The bound is redundant, but lets the join read only `assignment_dispatched`.
    is_dispatched = Q(
        assignment__dispatch_reason__isnull=False, assignment__created_at__gte=since
    )
    return (
        Job.objects.restrict(user)
        .filter(created_at__gte=since, plan=None)
        .alias(dispatch=FilteredRelation("assignment", condition=is_dispatched))
        .aggregate(job_count=Count("*"), dispatched_count=Count("dispatch__created_at"))
    )
