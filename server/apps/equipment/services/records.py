from collections.abc import Container, Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import ProtectedError
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.catalog.selectors import get_active_categories
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import InvalidFieldError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id, require_unchanged, save_changes
from apps.equipment.dates import list_date_errors
from apps.files.selectors import get_own_upload
from apps.jobs.renames import propagate_rename
from apps.maintenance.triggers import delete_equipment_drafts, handle_equipment_change
from apps.organisations.models import Equipment, Location


@transaction.atomic
def create_equipment(
    *, user: User, location_id: UUID, category_id: UUID, **details: Any
) -> Equipment:
    """Create equipment. `user` may be a requester, who adds it to report a fault."""
    if photo_id := details.get("data_plate_photo_id"):
        get_own_upload(user=user, upload_id=photo_id)
    location = get_by_id(Location.objects.restrict(user), location_id)
    require_active_location(location)
    equipment = Equipment(
        location=location,
        category=get_by_id(get_active_categories(), category_id),
        **details,
    )
    _validate_dates(equipment, details)
    equipment.save()
    handle_equipment_change(location.id)
    return equipment


@transaction.atomic
def update_equipment(
    *,
    user: User,
    equipment_id: UUID,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> Equipment:
    equipment = _lock_editable_equipment(user, equipment_id)
    require_expected_values(equipment, expected_values, changes)
    require_unchanged(equipment, changes, "location_id")
    photo_id = changes.get("data_plate_photo_id")
    # Only a new photo must be the user's own. The attached one may be a colleague's.
    if photo_id and photo_id != equipment.data_plate_photo_id:
        get_own_upload(user=user, upload_id=photo_id)
    category_id = changes.get("category_id", equipment.category_id)
    if category_id != equipment.category_id:
        equipment.category = get_by_id(get_active_categories(), category_id)
    old_label = equipment.label
    save_changes(equipment, changes)
    _validate_dates(equipment, changes)
    handle_equipment_change(equipment.location_id)
    if equipment.label != old_label:
        propagate_rename(equipment.jobs.all())
    return equipment


@transaction.atomic
def remove_equipment(*, user: User, equipment_id: UUID) -> None:
    """Delete `equipment_id`, or archive it if another record references it."""
    equipment = _lock_editable_equipment(user, equipment_id)
    delete_equipment_drafts(equipment.id)
    try:
        equipment.delete()
    except ProtectedError:
        save_changes(equipment, {"is_archived": True})
    handle_equipment_change(equipment.location_id)


def require_active_location(location: Location) -> None:
    if location.is_archived:
        message = _("That location is archived. Restore it to add equipment.")
        raise InvalidFieldError("location_id", message)


def _validate_dates(equipment: Equipment, written_fields: Container[str]) -> None:
    for field_name, message in list_date_errors(equipment, written_fields):
        raise InvalidFieldError(field_name, message)


def _lock_editable_equipment(user: User, equipment_id: UUID) -> Equipment:
    visible_equipment = Equipment.objects.restrict(user)
    equipment = get_by_id(
        visible_equipment.select_for_update(of=["self"]), equipment_id
    )
    require_permission(user, Permission.MANAGE_EQUIPMENT)
    return equipment
