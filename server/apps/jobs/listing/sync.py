"""The sync time and revoked job IDs for `GET /jobs?updatedSince=`."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import connection
from django.utils import timezone

from apps.accounts.models import User
from apps.jobs.models import Assignment, JobEvent

# The largest difference between the clocks of two server processes.
MAX_CLOCK_SKEW = timedelta(seconds=1)

# The function behind the `pg_stat_activity` view, whose joins triple the time.
_OLDEST_TRANSACTION_AGE_SQL = """
    SELECT clock_timestamp() - min(xact_start)
    FROM pg_stat_get_activity(NULL)
    WHERE backend_type = 'client backend'
        AND datid = (SELECT oid FROM pg_database WHERE datname = current_database())
"""


def get_sync_time() -> datetime:
    """Return a time before which every job change is visible to the next query.

    A transaction sets `updated_at` before it commits, so the present time would
    skip a change that commits late. The oldest open transaction's start does not.
    """
    now = timezone.now()
    with connection.cursor() as cursor:
        cursor.execute(_OLDEST_TRANSACTION_AGE_SQL)
        (oldest_transaction_age,) = cursor.fetchone()
    return now - oldest_transaction_age - MAX_CLOCK_SKEW


def get_revoked_job_ids(*, user: User, since: datetime) -> list[UUID]:
    """Return the jobs taken from `user` or their vendor at or after `since`."""
    if user.is_technician:
        return list(
            JobEvent.objects.filter(previous_technician=user, created_at__gte=since)
            .exclude(job__technician=user)
            .values_list("job_id", flat=True)
            .distinct()
        )
    vendor_id = user.access_scope.vendor_id
    if vendor_id is None:
        return []
    return list(
        Assignment.objects.filter(vendor_id=vendor_id, ended_at__gte=since)
        .exclude(job__vendor_id=vendor_id)
        .values_list("job_id", flat=True)
        .distinct()
    )
