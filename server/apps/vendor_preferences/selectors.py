"""The preferences that assignment and dispatch apply."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils.translation import gettext as _

from apps.common.errors import ConflictError
from apps.vendor_preferences.models import PreferenceKind, VendorPreference


@dataclass(frozen=True)
class ApplicablePreferences:
    """An organisation's preferences for one location and category group."""

    blocked_vendor_ids: frozenset[UUID]
    # The location's preferred vendor, then the organisation's.
    location_vendor_id: UUID | None
    organisation_vendor_id: UUID | None

    def is_preferred(self, vendor_id: UUID) -> bool:
        return vendor_id in (self.location_vendor_id, self.organisation_vendor_id)


def get_applicable_preferences(
    *, organisation_id: UUID, location_id: UUID, category_group: str
) -> ApplicablePreferences:
    preferences = VendorPreference.objects.filter(
        Q(kind=PreferenceKind.BLOCKED) | Q(category_group=category_group),
        Q(location=None) | Q(location_id=location_id),
        organisation_id=organisation_id,
    )
    vendor_ids_by_location = {
        preference.location_id: preference.vendor_id
        for preference in preferences
        if preference.kind == PreferenceKind.PREFERRED
    }
    return ApplicablePreferences(
        blocked_vendor_ids=frozenset(
            preference.vendor_id
            for preference in preferences
            if preference.kind == PreferenceKind.BLOCKED
        ),
        location_vendor_id=vendor_ids_by_location.get(location_id),
        organisation_vendor_id=vendor_ids_by_location.get(None),
    )


def get_blocks(*, organisation_id: UUID) -> QuerySet[VendorPreference]:
    return VendorPreference.objects.filter(
        organisation_id=organisation_id, kind=PreferenceKind.BLOCKED
    )


def is_vendor_blocked(*, organisation_id: UUID, vendor_id: UUID) -> bool:
    blocks = get_blocks(organisation_id=organisation_id)
    return blocks.filter(vendor_id=vendor_id).exists()


def require_unblocked_vendor(*, organisation_id: UUID, vendor_id: UUID) -> None:
    if is_vendor_blocked(organisation_id=organisation_id, vendor_id=vendor_id):
        raise ConflictError(
            "vendor_blocked",
            _("The restaurant has blocked this vendor. Choose another one."),
        )


def build_unblocked_filter(organisation_id: UUID) -> Q:
    """Match the rows whose `vendor` is not blocked by `organisation_id`."""
    return ~Q(vendor__in=get_blocks(organisation_id=organisation_id).values("vendor"))
