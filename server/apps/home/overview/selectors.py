"""An owner's overview of every active location."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db.models import Count, Q, Sum

from apps.accounts.models import User
from apps.common.money import ZERO
from apps.common.permissions import Permission, require_permission
from apps.jobs.enums import OPEN_STATUSES, Urgency
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import IS_CURRENT
from apps.maintenance.enums import InspectionStatus
from apps.maintenance.inspections.summaries import get_inspection_summaries
from apps.organisations.models import Location
from apps.organisations.selectors import get_own_organisation
from apps.spending.selectors import get_spending_jobs

IS_OPEN_EMERGENCY = Q(urgency=Urgency.EMERGENCY, status__in=OPEN_STATUSES)


@dataclass(frozen=True, kw_only=True)
class LocationFigures:
    location: Location
    emergency_count: int
    overdue_inspection_count: int
    unrecorded_inspection_count: int
    open_job_count: int
    spending: Decimal

    @property
    def severity(self) -> tuple[int, int, int, Decimal]:
        return (
            self.emergency_count,
            self.overdue_inspection_count,
            self.open_job_count,
            self.spending,
        )


@dataclass(frozen=True, kw_only=True)
class LocationOverview:
    currency: str
    spending: Decimal
    locations: list[LocationFigures]


def get_location_overview(
    *, user: User, date_from: date, date_to: date
) -> LocationOverview:
    """Return the locations by descending `severity`. The dates bound `spending`."""
    require_permission(user, Permission.MANAGE_ORGANISATION)
    locations = Location.objects.restrict(user).filter(is_archived=False)
    open_jobs = Job.objects.restrict(user).filter(IS_CURRENT).values_list("location")
    open_job_counts = dict(open_jobs.annotate(job_count=Count("*")))
    emergencies = open_jobs.filter(IS_OPEN_EMERGENCY)
    emergency_counts = dict(emergencies.annotate(job_count=Count("*")))
    spending_jobs = get_spending_jobs(
        user=user, filters={"date_from": date_from, "date_to": date_to}
    )
    totals = dict(spending_jobs.values_list("location").annotate(total=Sum("amount")))
    rows = [
        LocationFigures(
            location=summary.location,
            emergency_count=emergency_counts.get(summary.location.id, 0),
            overdue_inspection_count=summary.overdue_count,
            unrecorded_inspection_count=sum(
                state.status == InspectionStatus.NO_RECORD for state in summary.states
            ),
            open_job_count=open_job_counts.get(summary.location.id, 0),
            spending=totals.get(summary.location.id, ZERO),
        )
        for summary in get_inspection_summaries(list(locations.order_by("name", "id")))
    ]
    return LocationOverview(
        currency=get_own_organisation(user=user).currency,
        spending=sum((row.spending for row in rows), ZERO),
        locations=sorted(rows, key=lambda row: row.severity, reverse=True),
    )
