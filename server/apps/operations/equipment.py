"""The changes to a unit that also involve uploads or jobs."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.queries import get_by_id
from apps.files.selectors import get_own_upload
from apps.jobs.search import replace_search_name
from apps.organisations.models import Equipment
from apps.organisations.selectors import get_visible_equipment
from apps.organisations.services.equipment import create_equipment, update_equipment


@transaction.atomic
def create_equipment_with_photo(
    *, user: User, data_plate_photo_id: UUID | None = None, **details: Any
) -> Equipment:
    if data_plate_photo_id:
        details["data_plate_photo"] = get_own_upload(
            user=user, upload_id=data_plate_photo_id
        )
    return create_equipment(user=user, **details)


@transaction.atomic
def update_equipment_and_jobs(
    *, user: User, equipment_id: UUID, changes: Mapping[str, Any]
) -> Equipment:
    """Apply `changes`, and make the unit's jobs searchable by its new label."""
    old_equipment = get_by_id(get_visible_equipment(user=user), equipment_id)
    photo_id = changes.get("data_plate_photo_id")
    # Only a new photo must be the user's own. The attached one may be a colleague's.
    if photo_id and photo_id != old_equipment.data_plate_photo_id:
        get_own_upload(user=user, upload_id=photo_id)
    equipment = update_equipment(user=user, equipment_id=equipment_id, changes=changes)
    replace_search_name(
        equipment.jobs.all(), old_name=old_equipment.label, new_name=equipment.label
    )
    return equipment
