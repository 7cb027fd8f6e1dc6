from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import ConflictError, InvalidFieldError
from apps.common.queries import get_by_id
from apps.maintenance.triggers import handle_vendor_block
from apps.organisations.models import Location, Organisation
from apps.vendor_preferences.events import broadcast_change
from apps.vendor_preferences.models import PreferenceKind, VendorPreference
from apps.vendor_preferences.preferences.selectors import (
    get_known_vendors,
    get_offered_groups,
    get_owned_organisation,
    get_preferences,
)
from apps.vendor_preferences.selectors import is_vendor_blocked
from apps.vendors.models import Vendor


@transaction.atomic
def create_preference(
    *,
    user: User,
    vendor_id: UUID,
    kind: str,
    category_group: str | None = None,
    location_id: UUID | None = None,
) -> VendorPreference:
    if location_id:
        locations = Location.objects.restrict(user).filter(is_archived=False)
        get_by_id(locations, location_id)
    organisation = get_owned_organisation(user)
    lock_preferences(organisation.id)
    vendor = get_by_id(get_known_vendors(organisation), vendor_id)
    broadcast_change(organisation.id)
    if kind == PreferenceKind.BLOCKED:
        if category_group or location_id:
            raise InvalidFieldError(
                "category_group" if category_group else "location_id",
                _("A block covers every service and location."),
            )
        return _block_vendor(organisation, vendor)

    if is_vendor_blocked(organisation_id=organisation.id, vendor_id=vendor.id):
        raise ConflictError(
            "vendor_blocked", _("You blocked this vendor. Allow them again first.")
        )
    require_active_vendor(vendor)
    if category_group is None or category_group not in get_offered_groups(vendor):
        raise InvalidFieldError(
            "category_group", _("Choose a service that this vendor offers.")
        )
    return set_preferred_vendor(organisation, vendor, category_group, location_id)


@transaction.atomic
def delete_preference(*, user: User, preference_id: UUID) -> None:
    preference = get_by_id(get_preferences(user=user), preference_id)
    preference.delete()
    broadcast_change(preference.organisation_id)


def lock_preferences(organisation_id: UUID) -> None:
    """Serialize changes to the preferences and suggestions of `organisation_id`."""
    organisations = Organisation.objects.select_for_update(no_key=True)
    organisations.filter(pk=organisation_id).exists()


def require_active_vendor(vendor: Vendor) -> None:
    if not vendor.active:
        raise InvalidFieldError(
            "vendor_id", _("This vendor no longer works with Pilotlight.")
        )


def set_preferred_vendor(
    organisation: Organisation,
    vendor: Vendor,
    category_group: str,
    location_id: UUID | None = None,
) -> VendorPreference:
    """Replace the preferred vendor of `category_group` at `location_id`."""
    scope: dict[str, Any] = {
        "category_group": category_group,
        "location_id": location_id,
    }
    preferences = organisation.vendor_preferences
    preferences.filter(**scope).exclude(vendor=vendor).delete()
    preference, _is_new = preferences.get_or_create(
        vendor=vendor, kind=PreferenceKind.PREFERRED, **scope
    )
    return preference


def _block_vendor(organisation: Organisation, vendor: Vendor) -> VendorPreference:
    preferences = organisation.vendor_preferences
    preferences.filter(vendor=vendor, kind=PreferenceKind.PREFERRED).delete()
    block, _is_new = preferences.get_or_create(
        vendor=vendor, kind=PreferenceKind.BLOCKED
    )
    handle_vendor_block(organisation.id, vendor.id)
    return block
