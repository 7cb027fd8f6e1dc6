from uuid import UUID

from django.db.models import Q
from rest_framework.fields import UUIDField

from apps.accounts.models import User
from apps.common.fields import EnumField
from apps.common.filters import Filter, FilterSet, VisibleIdFilter
from apps.common.pagination import PageQuerySerializer
from apps.maintenance.enums import (
    UNDECIDED_STATUSES,
    UNPUBLISHED_STATUSES,
    PlanRequestStatus,
    RecommendationSegment,
    RecommendationStatus,
)
from apps.organisations.models import Location

IS_DRAFT = Q(status=RecommendationStatus.DRAFT)
IS_REQUEST_PENDING = Q(status=RecommendationStatus.ACCEPTED, job=None, plan=None)

_FILTER_BY_SEGMENT: dict[str, Q] = {
    RecommendationSegment.PUBLISHED: ~Q(
        status__in=[*UNPUBLISHED_STATUSES, RecommendationStatus.WITHDRAWN]
    ),
    RecommendationSegment.CURRENT: Q(status__in=UNDECIDED_STATUSES)
    | IS_REQUEST_PENDING,
    RecommendationSegment.DRAFTS: IS_DRAFT,
}


class LocationFilter(VisibleIdFilter):
    """Without an ID, matches the rows of every unarchived location."""

    def __init__(self) -> None:
        super().__init__(Location, "location")

    def build_condition(self, value: UUID | None, user: User) -> Q:
        if value is None:
            return Q(location__is_archived=False)
        return super().build_condition(value, user)


class PlanFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "location_id": LocationFilter(),
        "vendor_id": Filter(UUIDField(required=False), "vendor"),
    }


class PlanRequestFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "location_id": LocationFilter(),
        "status": Filter(EnumField(PlanRequestStatus, required=False), "status"),
    }


class RecommendationFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "location_id": LocationFilter(),
        "segment": Filter(
            EnumField(
                RecommendationSegment, default=RecommendationSegment.PUBLISHED.value
            ),
            lambda segment: _FILTER_BY_SEGMENT[segment],
        ),
    }
