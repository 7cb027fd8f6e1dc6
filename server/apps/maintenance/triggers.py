"""Refreshes recommendations after another app changes one of their facts."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from apps.maintenance.enums import EDITABLE_STATUSES, UNDECIDED_STATUSES
from apps.maintenance.filters import IS_DRAFT
from apps.maintenance.models import Recommendation
from apps.maintenance.tailoring.refresh import refresh_recommendations
from apps.organisations.models import Location


def handle_equipment_change(location_id: UUID) -> None:
    _refresh_after_commit(Location.objects.filter(id=location_id, is_archived=False))


def delete_equipment_drafts(equipment_id: UUID) -> None:
    """Call it before deleting `equipment_id`, which a draft would otherwise protect."""
    Recommendation.objects.filter(IS_DRAFT, equipment=equipment_id).delete()


def handle_completed_service(location_id: UUID, category_id: UUID) -> None:
    _refresh_after_commit(
        _get_recommended_locations(
            location=location_id, category=category_id, status__in=EDITABLE_STATUSES
        )
    )


def handle_vendor_changes(vendor_ids: Collection[UUID]) -> None:
    # A vendor can have thousands of drafts, and publishing one validates its vendor.
    _refresh_after_commit(
        _get_recommended_locations(vendor__in=vendor_ids, status__in=UNDECIDED_STATUSES)
    )


def handle_vendor_block(organisation_id: UUID, vendor_id: UUID) -> None:
    _refresh_after_commit(
        _get_recommended_locations(
            location__organisation=organisation_id,
            vendor=vendor_id,
            status__in=UNDECIDED_STATUSES,
        )
    )


def _get_recommended_locations(**lookups: Any) -> QuerySet[Location]:
    """Return each location that has a recommendation matching `lookups`."""
    location_ids = Recommendation.objects.filter(**lookups).values("location")
    return Location.objects.filter(id__in=location_ids)


def _refresh_after_commit(locations: QuerySet[Location]) -> None:
    def refresh_locations() -> None:
        for location in locations:
            refresh_recommendations(location=location)

    # A refresh locks its location, which must not follow the caller's own locks.
    transaction.on_commit(refresh_locations, robust=True)
