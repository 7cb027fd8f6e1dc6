"""An invoice is overdue from the day after its `due_on` at the job's location."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from django.db.models import Q, Sum, Value
from django.utils import timezone

from apps.common.money import ZERO
from apps.jobs.listing.local_dates import build_local_date


def count_overdue_days(due_on: date | None, zone: ZoneInfo) -> int:
    """Return 0 until `due_on` has passed in `zone`, and if it is None."""
    if due_on is None:
        return 0
    return max((timezone.localdate(timezone=zone) - due_on).days, 0)


def build_overdue_filter(*, min_day_count: int = 1) -> Q:
    """Match the jobs for which `count_overdue_days` is at least `min_day_count`."""
    today = build_local_date(Value(timezone.now()))
    return Q(invoice_due_on__lte=today - timedelta(days=min_day_count))


def sum_amounts(condition: Q | None = None) -> Sum:
    return Sum("amount", filter=condition, default=ZERO)
