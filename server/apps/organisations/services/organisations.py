from collections.abc import Mapping
from itertools import chain
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.db import transaction

from apps.change_log.models import ChangeKind
from apps.change_log.services import log_change
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.permissions import Permission, require_permission
from apps.common.postcodes import validate_address_postcode
from apps.common.queries import get_by_id, save_changes
from apps.common.text import normalize_text
from apps.jobs.renames import propagate_rename
from apps.organisations.models import Location, Organisation
from apps.organisations.selectors import get_own_organisation

if TYPE_CHECKING:
    from apps.accounts.models import User

CHANGE_KINDS_BY_LIMIT = {
    "approval_limit": ChangeKind.APPROVAL_LIMIT_CHANGED,
    "emergency_approval_limit": ChangeKind.EMERGENCY_LIMIT_CHANGED,
}


@transaction.atomic
def create_organisation(
    *, details: Mapping[str, Any], first_location: Mapping[str, Any]
) -> Organisation:
    validate_address_postcode(
        first_location["postcode"],
        country=details["country"],
        field_name="location.postcode",
    )
    organisation = Organisation.objects.create(**details)
    Location.objects.create(organisation=organisation, **first_location)
    update_search_text(organisation=organisation)
    return organisation


@transaction.atomic
def update_organisation(
    *,
    user: "User",
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> Organisation:
    require_permission(user, Permission.MANAGE_ORGANISATION)
    organisation = lock_organisation(
        user=user, organisation_id=get_own_organisation(user=user).id
    )
    require_expected_values(organisation, expected_values, changes)
    _log_limit_changes(user, organisation, changes)
    old_name = organisation.name
    save_changes(organisation, changes)
    update_search_text(organisation=organisation)
    if organisation.name != old_name:
        propagate_rename(organisation.jobs.all())
    return organisation


def lock_organisation(*, user: "User", organisation_id: UUID) -> Organisation:
    """Lock `organisation_id`, which serializes changes to it and to its locations."""
    organisations = Organisation.objects.restrict(user).select_for_update(no_key=True)
    return get_by_id(organisations, organisation_id)


def update_search_text(*, organisation: Organisation) -> None:
    addresses = organisation.locations.values_list("name", "street", "city", "postcode")
    search_text = " ".join(chain([organisation.name], *addresses))
    save_changes(organisation, {"search_text": normalize_text(search_text)})


def _log_limit_changes(
    user: "User", organisation: Organisation, changes: Mapping[str, Any]
) -> None:
    for field_name, kind in CHANGE_KINDS_BY_LIMIT.items():
        old_limit = getattr(organisation, field_name)
        new_limit = changes.get(field_name, old_limit)
        if new_limit != old_limit:
            log_change(kind=kind, actor=user, old_limit=old_limit, new_limit=new_limit)
