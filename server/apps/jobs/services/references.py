"""Resolves the IDs that a new job or plan references, and rejects inactive ones."""

from uuid import UUID

from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.catalog.models import ServiceCategory
from apps.catalog.selectors import get_categories
from apps.common.errors import InvalidFieldError
from apps.common.queries import get_by_id
from apps.organisations.models import Equipment, Location, Organisation
from apps.organisations.selectors import get_location
from apps.vendor_preferences.selectors import (
    build_unblocked_filter,
    require_unblocked_vendor,
)
from apps.vendors.models import RateCard, Vendor
from apps.vendors.selectors import get_assignable_rate_cards


def get_active_location(user: User, location_id: UUID) -> Location:
    location = get_location(user=user, location_id=location_id)
    if location.is_archived:
        raise InvalidFieldError(
            "location_id", _("This location is archived. Choose another one.")
        )
    return location


def get_active_category(category_id: UUID) -> ServiceCategory:
    category = get_by_id(get_categories(), category_id)
    if not category.active:
        raise InvalidFieldError(
            "category_id", _("This service is no longer offered. Choose another one.")
        )
    return category


def get_active_equipment(
    user: User, location: Location, equipment_id: UUID | None
) -> Equipment | None:
    if equipment_id is None:
        return None
    equipment = get_by_id(Equipment.objects.restrict(user), equipment_id)
    if equipment.location_id != location.id or equipment.is_archived:
        raise InvalidFieldError(
            "equipment_id", _("Choose equipment that is in use at this location.")
        )
    return equipment


def find_active_equipment(
    location: Location, equipment_id: UUID | None
) -> Equipment | None:
    """Return None unless `equipment_id` is in use at `location`."""
    if equipment_id is None:
        return None
    return location.equipment.filter(id=equipment_id, is_archived=False).first()


def find_rate_card(
    vendor_id: UUID, category_id: UUID, organisation: Organisation
) -> RateCard | None:
    """Return None if `vendor_id` is unassignable, or blocked by `organisation`."""
    rate_cards = get_assignable_rate_cards(
        category_id=category_id, currency=organisation.currency
    ).filter(build_unblocked_filter(organisation.id))
    return rate_cards.select_related("vendor").filter(vendor_id=vendor_id).first()


def get_rate_card(
    user: User, vendor_id: UUID, category_id: UUID, organisation: Organisation
) -> RateCard:
    if rate_card := find_rate_card(vendor_id, category_id, organisation):
        return rate_card
    vendor = get_by_id(Vendor.objects.restrict(user), vendor_id)
    require_unblocked_vendor(organisation_id=organisation.id, vendor_id=vendor_id)
    message = (
        _("This vendor has no rates for this service in the restaurant's currency.")
        if vendor.active
        else _("This vendor is archived. Choose another one.")
    )
    raise InvalidFieldError("vendor_id", message, code="vendor_not_assignable")
