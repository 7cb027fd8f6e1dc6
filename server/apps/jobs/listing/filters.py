from collections.abc import Collection
from datetime import UTC, date, datetime, time, timedelta
from typing import Any

from django.db.models import F, Q
from django.db.models.lookups import GreaterThanOrEqual, LessThanOrEqual
from django.utils import timezone
from rest_framework.fields import BooleanField, CharField, ListField, UUIDField

from apps.accounts.models import User
from apps.catalog.models import CategoryGroup
from apps.common.fields import DateInputField, EnumField
from apps.common.filters import Filter, FilterSet
from apps.common.permissions import Permission, require_permission
from apps.common.queries import build_residual_filter
from apps.common.text import normalize_text
from apps.jobs.awaited_steps import build_waiting_filter
from apps.jobs.enums import OPEN_STATUSES, PAST_STATUSES, JobStatus, NextStep, Urgency
from apps.jobs.listing.enums import JobSegment
from apps.jobs.listing.local_dates import build_local_date
from apps.jobs.models.job_indexes import IS_CURRENT
from apps.jobs.search import build_search_filter

# The date of the request at the job's location.
_LOCAL_CREATION_DATE = build_local_date(F("created_at"))
_NEEDS_TECHNICIAN = IS_CURRENT & Q(
    technician=None,
    status__in=OPEN_STATUSES,
    accepted_at__isnull=False,
    work_finished_at=None,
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


class SegmentFilter(Filter):
    """For a technician, a job is past once only its invoice remains."""

    def __init__(self) -> None:
        super().__init__(EnumField(JobSegment, required=False), "next_step")

    def build_condition(self, value: JobSegment | None, user: User) -> Q:
        if value is None:
            return Q()
        is_current = IS_CURRENT
        if user.is_technician:
            is_current &= Q(completed_at=None)
        return _match_if(is_current, value == JobSegment.CURRENT)


class SearchFilter(Filter):
    def __init__(self) -> None:
        field = CharField(required=False, allow_blank=True, max_length=100)
        super().__init__(field, "search_text")

    def build_condition(self, value: str | None, user: User) -> Q:
        if not value:
            return Q()
        condition = build_search_filter(
            value,
            # For the staff of "Harbor Grill", "grill" would otherwise match every job.
            includes_restaurant=user.organisation_id is None,
            includes_invoice=not user.is_technician,
        )
        organisation = user.organisation
        if organisation and normalize_text(value) in normalize_text(organisation.name):
            # The index `job_search` holds that name, and would return every job.
            return build_residual_filter(condition)
        return condition


class WaitingFilter(Filter):
    def __init__(self) -> None:
        super().__init__(BooleanField(required=False, allow_null=True), "next_step")

    def build_condition(self, value: bool | None, user: User) -> Q:
        return Q() if value is None else _match_if(build_waiting_filter(user), value)


class ClaimFilter(Filter):
    """Needs DISPATCH_JOBS, since its results reveal which jobs are claimed."""

    def build_condition(self, value: Any, user: User) -> Q:
        if value is not None:
            require_permission(user, Permission.DISPATCH_JOBS)
        return super().build_condition(value, user)


class JobFilterSet(FilterSet):
    filters = {
        "segment": SegmentFilter(),
        "search": SearchFilter(),
        "org_id": Filter(UUIDField(required=False), "organisation"),
        "location_id": Filter(UUIDField(required=False), "location"),
        "category_id": Filter(UUIDField(required=False), "category"),
        "category_group": Filter(
            EnumField(CategoryGroup, required=False), "category__group"
        ),
        "equipment_id": Filter(UUIDField(required=False), "equipment"),
        "vendor_id": Filter(UUIDField(required=False), "vendor"),
        "technician_id": Filter(UUIDField(required=False), "technician"),
        "needs_technician": Filter(
            BooleanField(
                required=False,
                allow_null=True,
                help_text="Accepted, with work left and no technician.",
            ),
            lambda needs_technician: _match_if(_NEEDS_TECHNICIAN, needs_technician),
        ),
        "plan_id": Filter(UUIDField(required=False), "plan"),
        "status": Filter(
            ListField(
                child=EnumField(JobStatus), required=False, max_length=len(JobStatus)
            ),
            build_status_filter,
        ),
        "next_step": Filter(
            ListField(
                child=EnumField(NextStep), required=False, max_length=len(NextStep)
            ),
            "next_step__in",
        ),
        "urgency": Filter(EnumField(Urgency, required=False), "urgency"),
        "claimed_by_id": ClaimFilter(
            UUIDField(required=False, help_text="Only for a coordinator."), "claimed_by"
        ),
        "is_claimed": ClaimFilter(
            BooleanField(
                required=False, allow_null=True, help_text="Only for a coordinator."
            ),
            lambda is_claimed: Q(claimed_by__isnull=not is_claimed),
        ),
        "date_from": Filter(
            DateInputField(required=False, help_text="The first day of request."),
            _build_date_from_filter,
        ),
        "date_to": Filter(
            DateInputField(required=False, help_text="The last day of request."),
            _build_date_to_filter,
        ),
        "spent_from": Filter(
            DateInputField(
                required=False, help_text="The first day of invoice approval."
            ),
            "spent_on__gte",
        ),
        "spent_to": Filter(
            DateInputField(
                required=False, help_text="The last day of invoice approval."
            ),
            _build_spent_to_filter,
        ),
        "is_stalled": Filter(
            BooleanField(required=False, allow_null=True),
            lambda is_stalled: _match_if(build_stalled_filter(), is_stalled),
        ),
        "is_waiting_for_me": WaitingFilter(),
        "is_planned": Filter(
            BooleanField(required=False, allow_null=True),
            lambda is_planned: Q(due_date__isnull=not is_planned),
        ),
        "has_equipment": Filter(
            BooleanField(required=False, allow_null=True),
            lambda has_equipment: Q(equipment__isnull=not has_equipment),
        ),
    }
