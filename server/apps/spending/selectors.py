"""Spending is the total of approved and paid invoices, dated by their approval."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any

from dateutil.rrule import MONTHLY, rrule
from django.db.models import Count, Q, QuerySet, Sum

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.money import ZERO
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.jobs.enums import JobStatus
from apps.jobs.models import Job
from apps.organisations.selectors import get_own_organisation
from apps.spending.filters import SpendingFilterSet


@dataclass
class MonthSpending:
    first_day: date
    total: Decimal = ZERO
    planned_total: Decimal = ZERO
    job_count: int = 0


@dataclass(frozen=True)
class Spending:
    currency: str
    total: Decimal
    planned_total: Decimal
    unpaid_total: Decimal
    job_count: int
    months: list[MonthSpending]


def get_spending_jobs(*, user: User, filters: FilterValues) -> QuerySet[Job]:
    """Return the jobs of `user` that the chart, breakdowns and CSV file all sum."""
    require_permission(user, Permission.EXPORT_INVOICES)
    jobs = Job.objects.restrict(user).filter(spent_on__isnull=False)
    return jobs.filter(SpendingFilterSet.build_condition(filters, user))


def get_spending(*, user: User, filters: FilterValues) -> Spending:
    """Total the spending by month. `filters` must have `date_from` and `date_to`."""
    # A coordinator's jobs are in several currencies, so they have no total.
    require_permission(user, Permission.VIEW_SPENDING)
    jobs = get_spending_jobs(user=user, filters=filters)
    # Grouping by day follows the index's order, so PostgreSQL sorts nothing.
    days: QuerySet[Job, Any] = jobs.values("spent_on").annotate(
        total=Sum("amount"),
        planned_total=Sum("amount", filter=Q(due_date__isnull=False), default=ZERO),
        job_count=Count("*"),
    )
    months = {
        first_day: MonthSpending(first_day)
        for first_day in list_first_days(filters["date_from"], filters["date_to"])
    }
    for day in days:
        month = months[day["spent_on"].replace(day=1)]
        month.total += day["total"]
        month.planned_total += day["planned_total"]
        month.job_count += day["job_count"]
    # A separate query, because the index that covers `days` has no status.
    unpaid = jobs.filter(status=JobStatus.INVOICE_APPROVED).aggregate(
        total=Sum("amount", default=ZERO)
    )
    return Spending(
        currency=get_own_organisation(user=user).currency,
        total=sum((month.total for month in months.values()), ZERO),
        planned_total=sum((month.planned_total for month in months.values()), ZERO),
        unpaid_total=unpaid["total"],
        job_count=sum(month.job_count for month in months.values()),
        months=list(months.values()),
    )


def list_first_days(date_from: date, date_to: date) -> list[date]:
    """Return the first day of each month from `date_from` to `date_to`, inclusive."""
    months = rrule(MONTHLY, dtstart=date_from.replace(day=1), until=date_to)
    return [month.date() for month in months]
