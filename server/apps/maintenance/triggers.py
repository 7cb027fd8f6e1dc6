"""Refreshes recommendations after another app changes one of their facts."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db import transaction

from apps.maintenance.enums import EDITABLE_STATUSES, UNDECIDED_STATUSES
from apps.maintenance.models import Recommendation
from apps.maintenance.tailoring.refresh import refresh_recommendations
from apps.organisations.models import Location


def handle_equipment_change(location_id: UUID) -> None:
    _refresh_after_commit(location=location_id, status__in=EDITABLE_STATUSES)


def handle_completed_service(location_id: UUID, category_id: UUID) -> None:
    _refresh_after_commit(
        location=location_id, category=category_id, status__in=EDITABLE_STATUSES
    )


def handle_vendor_changes(vendor_ids: Collection[UUID]) -> None:
    # A vendor can have thousands of drafts, and publishing one validates its vendor.
    _refresh_after_commit(vendor__in=vendor_ids, status__in=UNDECIDED_STATUSES)


def _refresh_after_commit(**lookups: Any) -> None:
    """Refresh each location that has a recommendation matching `lookups`."""

    def refresh_locations() -> None:
        location_ids = Recommendation.objects.filter(**lookups).values("location")
        for location in Location.objects.filter(id__in=location_ids):
            refresh_recommendations(location=location)

    # A refresh locks its location, which must not follow the caller's own locks.
    transaction.on_commit(refresh_locations, robust=True)
