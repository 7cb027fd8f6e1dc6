from collections.abc import Sequence
from functools import partial
from uuid import UUID

from django.core.files import File
from django.db import transaction

from apps.accounts.models import User
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.equipment.services.records import require_active_location
from apps.imports.equipment.columns import COLUMNS, COLUMNS_BY_FIELD
from apps.imports.equipment.preview import build_preview_item
from apps.imports.equipment.reader import EquipmentReader, EquipmentRecord
from apps.imports.spreadsheets.reports import (
    ImportReport,
    build_preview,
    collect_row_errors,
)
from apps.imports.spreadsheets.tables import read_table
from apps.jobs.models import Job
from apps.jobs.renames import propagate_rename
from apps.maintenance.triggers import handle_equipment_change
from apps.organisations.models import Equipment, Location

BATCH_SIZE = 1000


@transaction.atomic
def import_equipment(
    *, user: User, location_id: UUID, file: File, dry_run: bool
) -> ImportReport:
    """Create or update the equipment in `file`. Empty cells keep stored values."""
    require_permission(user, Permission.MANAGE_EQUIPMENT)
    locations = Location.objects.restrict(user)
    if not dry_run:
        # Labels aren't unique, so concurrent imports would create duplicates.
        locations = locations.select_for_update(no_key=True)
    location = get_by_id(locations, location_id)
    require_active_location(location)
    table = read_table(file, COLUMNS)
    reader = EquipmentReader(location=location, rows=table.rows)
    if errors := collect_row_errors(table.rows, reader.read_row):
        return ImportReport(errors=errors, ignored_headings=table.ignored_headings)

    records = reader.records
    if not dry_run:
        _save_equipment(records)
        handle_equipment_change(location.id)
    created_count = sum(record.is_new for record in records)
    currency = location.organisation.currency
    return ImportReport(
        created_count=created_count,
        updated_count=len(records) - created_count,
        preview=build_preview(records, partial(build_preview_item, currency=currency)),
        ignored_headings=table.ignored_headings,
    )


def _save_equipment(records: Sequence[EquipmentRecord]) -> None:
    Equipment.objects.bulk_create(
        [record.equipment for record in records],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=list(COLUMNS_BY_FIELD),
    )
    renamed_equipment = [record.equipment for record in records if record.is_renamed]
    propagate_rename(Job.objects.filter(equipment__in=renamed_equipment))
