from collections.abc import Callable, Collection, Mapping
from datetime import UTC, date, datetime, time, timedelta
from typing import Any

from django.db.models import DateField, F, Func, Q
from django.db.models.functions import Cast
from django.db.models.lookups import GreaterThanOrEqual, LessThanOrEqual
from django.utils import timezone

from apps.jobs.enums import PAST_STATUSES
from apps.jobs.listing.enums import JobSegment
from apps.jobs.models.job import IS_CURRENT
from apps.jobs.search import build_search_filter

# The date of the request at the job's location.
_LOCAL_CREATION_DATE = Cast(
    Func(F("location__timezone"), F("created_at"), function="timezone"), DateField()
)


def build_stalled_filter() -> Q:
    return Q(stalls_at__lte=timezone.now())


def build_status_filter(statuses: Collection[str]) -> Q:
    """Match `statuses`, through the indexes of current jobs if none is past."""
    has_status = Q(status__in=statuses)
    is_any_past = any(status in PAST_STATUSES for status in statuses)
    return has_status if is_any_past else has_status & IS_CURRENT


def _get_utc_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, UTC)


# Each date filter adds a bound on `created_at` that holds in every time zone,
# because an index cannot serve the comparison of local dates.
def _build_date_from_filter(day: date) -> Q:
    return Q(
        GreaterThanOrEqual(_LOCAL_CREATION_DATE, day),
        created_at__gte=_get_utc_midnight(day - timedelta(days=1)),
    )


def _build_date_to_filter(day: date) -> Q:
    return Q(LessThanOrEqual(_LOCAL_CREATION_DATE, day), _build_creation_limit(day))


def _build_spent_to_filter(day: date) -> Q:
    # A job is requested before its invoice is approved.
    return Q(_build_creation_limit(day), spent_on__lte=day)


def _build_creation_limit(day: date) -> Q:
    return Q(created_at__lt=_get_utc_midnight(day + timedelta(days=2)))


def _match_if(condition: Q, is_expected: bool) -> Q:
    return condition if is_expected else ~condition


_FILTER_BUILDERS: dict[str, Callable[[Any], Q]] = {
    "segment": lambda segment: _match_if(IS_CURRENT, segment == JobSegment.CURRENT),
    "org_id": lambda org_id: Q(organisation_id=org_id),
    "location_id": lambda location_id: Q(location_id=location_id),
    "category_id": lambda category_id: Q(category_id=category_id),
    "category_group": lambda group: Q(category__group=group),
    "equipment_id": lambda equipment_id: Q(equipment_id=equipment_id),
    "vendor_id": lambda vendor_id: Q(vendor_id=vendor_id),
    "plan_id": lambda plan_id: Q(plan_id=plan_id),
    "status": build_status_filter,
    "next_step": lambda next_steps: Q(next_step__in=next_steps),
    "date_from": _build_date_from_filter,
    "date_to": _build_date_to_filter,
    "spent_from": lambda day: Q(spent_on__gte=day),
    "spent_to": _build_spent_to_filter,
    "is_stalled": lambda is_stalled: _match_if(build_stalled_filter(), is_stalled),
    "is_planned": lambda is_planned: Q(due_date__isnull=not is_planned),
    "has_equipment": lambda has_equipment: Q(equipment__isnull=not has_equipment),
    "search": build_search_filter,
}


def build_job_filter(filters: Mapping[str, Any]) -> Q:
    """Combine the `filters` of `GET /jobs`. A value of None is ignored."""
    return Q(
        *(
            _FILTER_BUILDERS[name](value)
            for name, value in filters.items()
            if value is not None
        )
    )
