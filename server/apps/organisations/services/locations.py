from collections.abc import Mapping
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ConflictError, ForbiddenError, InvalidFieldError
from apps.common.permissions import Permission, require_permission
from apps.common.postcodes import validate_address_postcode
from apps.common.queries import get_by_id, save_changes
from apps.jobs.renames import propagate_rename
from apps.organisations.models import Location
from apps.organisations.services.organisations import (
    lock_organisation,
    update_search_text,
)

if TYPE_CHECKING:
    from apps.accounts.models import User

# The fields that lists of jobs and visits show.
LISTED_FIELDS = [
    "name",
    "street",
    "city",
    "postcode",
    "timezone",
    "phone",
    "access_notes",
]


@transaction.atomic
def create_location(
    *, user: "User", details: Mapping[str, Any], organisation_id: UUID | None = None
) -> Location:
    """Add a location. Only a coordinator needs to give `organisation_id`."""
    require_permission(user, Permission.MANAGE_LOCATIONS)
    organisation_id = organisation_id or user.organisation_id
    if organisation_id is None:
        raise InvalidFieldError("org_id", _("Choose the restaurant."))
    organisation = lock_organisation(user=user, organisation_id=organisation_id)
    validate_address_postcode(
        details["postcode"], country=organisation.country, field_name="postcode"
    )
    location = Location.objects.create(
        organisation=organisation, **_authorize_changes(user, details)
    )
    update_search_text(organisation=organisation)
    return location


@transaction.atomic
def update_location(
    *,
    user: "User",
    location_id: UUID,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> Location:
    """Apply `changes` to a location. Archiving leaves its open jobs unchanged."""
    location = get_by_id(Location.objects.restrict(user), location_id)
    require_permission(user, Permission.EDIT_LOCATIONS)
    if "is_archived" in changes:
        require_permission(user, Permission.MANAGE_LOCATIONS)
    organisation = lock_organisation(
        user=user, organisation_id=location.organisation_id
    )
    # Another edit may have committed before the lock was taken.
    location.refresh_from_db()
    require_expected_values(location, expected_values, changes)
    postcode = changes.get("postcode", location.postcode)
    if postcode != location.postcode:
        validate_address_postcode(
            postcode, country=organisation.country, field_name="postcode"
        )
    old_values = _get_listed_values(location)
    save_changes(location, _authorize_changes(user, changes))
    if not organisation.locations.filter(is_archived=False).exists():
        raise ConflictError(
            "last_location",
            _("You need at least one location. Add another before archiving this one."),
        )
    update_search_text(organisation=organisation)
    if _get_listed_values(location) != old_values:
        propagate_rename(location.jobs.all())
    return location


def _get_listed_values(location: Location) -> list[str]:
    return [getattr(location, name) for name in LISTED_FIELDS]


def _authorize_changes(user: "User", changes: Mapping[str, Any]) -> Mapping[str, Any]:
    """Return the columns for `changes`. Only a coordinator may change the tax."""
    changes_tax = "tax_rate" in changes or "is_labour_taxed" in changes
    if changes_tax and not user.has_permission(Permission.MANAGE_RESTAURANTS):
        raise ForbiddenError(
            message=_("Coordinators set the tax rate. Call us if it looks wrong.")
        )
    return {**changes, "is_tax_rate_set": True} if "tax_rate" in changes else changes
