from typing import Any
from uuid import UUID

from django.db.models import Case, Count, F, Q, QuerySet, When
from django.db.models.fields.json import KeyTextTransform
from django.utils.translation import get_language

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.maintenance.enums import (
    RecommendationPriority,
    RecommendationStatus,
)
from apps.maintenance.filters import IS_REQUEST_PENDING, RecommendationFilterSet
from apps.maintenance.models import Recommendation
from apps.organisations.models import Location

RECOMMENDATION_ORDER_KEY = ("priority_rank", "-created_at", "id")

_PRIORITY_RANK = Case(
    *(
        When(priority=priority, then=rank)
        for rank, priority in enumerate(RecommendationPriority.values)
    )
)


def get_recommendation_rows(*, user: User) -> QuerySet[Recommendation, Any]:
    """Return RecommendationSerializer's rows for `user`, in the active language."""
    return Recommendation.objects.restrict(user).values(
        "id",
        "location_id",
        "category_id",
        "equipment_id",
        "est_cost",
        "priority",
        "every_days",
        "vendor_id",
        "status",
        "snooze_until",
        "job_id",
        "plan_id",
        "created_at",
        title=KeyTextTransform(get_language(), "titles"),
        reason=KeyTextTransform(get_language(), "reasons"),
        is_request_pending=IS_REQUEST_PENDING,
        priority_rank=_PRIORITY_RANK,
        location_name=F("location__name"),
        timezone=F("location__timezone"),
        currency=F("location__organisation__currency"),
        category_name=KeyTextTransform(get_language(), "category__names"),
        vendor_name=F("vendor__name"),
    )


def get_listed_recommendations(
    *, user: User, filters: FilterValues
) -> QuerySet[Recommendation, Any]:
    return get_recommendation_rows(user=user).filter(
        RecommendationFilterSet.build_condition(filters, user)
    )


def lock_recommendation(*, user: User, recommendation_id: UUID) -> Recommendation:
    recommendations = Recommendation.objects.restrict(user)
    return get_by_id(recommendations.select_for_update(), recommendation_id)


def get_recommendation_row(*, user: User, recommendation_id: UUID) -> dict[str, Any]:
    return get_by_id(get_recommendation_rows(user=user), recommendation_id)


def count_drafts_by_location(*, user: User) -> QuerySet[Location, Any]:
    require_permission(user, Permission.TAILOR_MAINTENANCE)
    # Joining organisations before drafts lets PostgreSQL stop when a page is full.
    locations = (
        Location.objects.restrict(user)
        .filter(is_archived=False)
        .values(
            organisation_name=F("organisation__name"),
            location_name=F("name"),
            location_id=F("id"),
        )
    )
    is_high_priority = Q(recommendations__priority=RecommendationPriority.HIGH)
    return locations.filter(
        recommendations__status=RecommendationStatus.DRAFT
    ).annotate(
        draft_count=Count("*"),
        high_priority_count=Count("id", filter=is_high_priority),
    )
