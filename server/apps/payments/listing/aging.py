"""An invoice is overdue from the day after its `due_on` at the job's location."""

from datetime import timedelta

from django.db.models import Q, Sum, Value
from django.utils import timezone

from apps.common.money import ZERO
from apps.jobs.listing.local_dates import build_local_date


def build_overdue_filter(*, min_day_count: int = 1) -> Q:
    """Match the jobs whose invoice is at least `min_day_count` days overdue."""
    today = build_local_date(Value(timezone.now()))
    return Q(invoice_due_on__lte=today - timedelta(days=min_day_count))


def sum_amounts(condition: Q | None = None) -> Sum:
    return Sum("amount", filter=condition, default=ZERO)
