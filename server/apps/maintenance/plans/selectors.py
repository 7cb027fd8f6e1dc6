from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from apps.accounts.models import User
from apps.catalog.selectors import get_categories
from apps.common.filters import FilterValues
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.jobs.enums import UNSTARTED_STATUSES
from apps.jobs.models import Job
from apps.maintenance.filters import PlanFilterSet
from apps.maintenance.history import IS_OPEN_JOB
from apps.maintenance.models import MaintenancePlan
from apps.maintenance.selectors import lock_location
from apps.organisations.selectors import get_location
from apps.vendor_preferences.selectors import build_unblocked_filter
from apps.vendors.models import RateCard
from apps.vendors.selectors import (
    build_local_rate_card_filter,
    get_assignable_rate_cards,
)

PLAN_ORDER_KEY = ("-active", "next_due", "id")


def _get_plans(user: User) -> QuerySet[MaintenancePlan]:
    """Return the plans visible to `user`, annotated with their due dates."""
    open_jobs = Job.objects.filter(IS_OPEN_JOB, plan=OuterRef("pk"))
    due_dates = open_jobs.order_by("due_date").values("due_date")
    unstarted_due_dates = due_dates.filter(status__in=UNSTARTED_STATUSES)
    return (
        MaintenancePlan.objects.restrict(user)
        .select_related("location", "category", "vendor", "equipment")
        .annotate(
            open_job_due_date=Subquery(due_dates[:1]),
            next_visit_due=Coalesce(Subquery(unstarted_due_dates[:1]), "next_due"),
        )
    )


def get_listed_plans(*, user: User, filters: FilterValues) -> QuerySet[MaintenancePlan]:
    """Return the unended plans of `user`, with only PlanSerializer's columns."""
    plans = _get_plans(user).filter(PlanFilterSet.build_condition(filters, user))
    return plans.filter(ended_at=None).only(
        "description",
        "every_days",
        "next_due",
        "active",
        "ended_at",
        "location__name",
        "location__timezone",
        "location__is_archived",
        "category__names",
        "vendor__name",
        "equipment__label",
        "equipment__is_archived",
    )


def get_plan(*, user: User, plan_id: UUID) -> MaintenancePlan:
    return get_by_id(_get_plans(user).select_related("location__organisation"), plan_id)


def lock_plan(*, user: User, plan_id: UUID) -> MaintenancePlan:
    lock_location(
        get_by_id(MaintenancePlan.objects.restrict(user), plan_id).location_id
    )
    # Locked without joins, which would drop a row whose vendor changed during the wait.
    plans = MaintenancePlan.objects.restrict(user).filter(pk=plan_id)
    plans.select_for_update(of=["self"], no_key=True).exists()
    return get_plan(user=user, plan_id=plan_id)


def get_plan_vendors(
    *, user: User, location_id: UUID, category_id: UUID
) -> QuerySet[RateCard, Any]:
    """Return a row for each vendor assignable to `category_id` at `location_id`."""
    require_permission(user, Permission.TAILOR_MAINTENANCE)
    location = get_location(user=user, location_id=location_id)
    category = get_by_id(get_categories(), category_id)
    rate_cards = get_assignable_rate_cards(
        category_id=category.id, currency=location.organisation.currency
    ).filter(build_unblocked_filter(location.organisation_id))
    return rate_cards.values(
        "vendor_id",
        "hourly_rate",
        "after_hours_rate",
        "trip_fee",
        "currency",
        name=F("vendor__name"),
        is_in_area=build_local_rate_card_filter(location.postcode),
    )
