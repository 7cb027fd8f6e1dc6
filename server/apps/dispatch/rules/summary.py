from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Count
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
    jobs = Job.objects.restrict(user).filter(
        created_at__gte=datetime.combine(first_day, time.min, zone), plan=None
    )
    return jobs.aggregate(
        job_count=Count("*"), dispatched_count=Count("assignment__dispatch_reason")
    )
