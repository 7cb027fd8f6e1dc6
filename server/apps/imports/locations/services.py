from collections.abc import Sequence
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import InvalidFieldError
from apps.common.permissions import Permission, require_permission
from apps.common.queries import get_by_id
from apps.imports.locations.columns import COLUMNS, COLUMNS_BY_FIELD
from apps.imports.locations.preview import build_preview_item, list_changes
from apps.imports.locations.reader import LocationReader, LocationRecord
from apps.imports.spreadsheets.reports import (
    ImportReport,
    build_preview,
    collect_row_errors,
)
from apps.imports.spreadsheets.tables import read_table
from apps.jobs.renames import propagate_rename
from apps.organisations.models import Location, Organisation
from apps.organisations.services.organisations import (
    lock_organisation,
    update_search_text,
)

BATCH_SIZE = 1000


@transaction.atomic
def import_locations(
    *, user: User, file: File, dry_run: bool, organisation_id: UUID | None = None
) -> ImportReport:
    """Create or update the locations in `file`. Empty cells keep stored values."""
    require_permission(user, Permission.MANAGE_LOCATIONS)
    organisation_id = organisation_id or user.organisation_id
    if organisation_id is None:
        raise InvalidFieldError("org_id", _("Choose the restaurant."))
    organisation = get_by_id(Organisation.objects.restrict(user), organisation_id)
    table = read_table(file, COLUMNS)
    if not dry_run:
        # Names aren't unique, so concurrent imports would create duplicates.
        organisation = lock_organisation(user=user, organisation_id=organisation_id)
    reader = LocationReader(organisation=organisation, rows=table.rows)
    if errors := collect_row_errors(table.rows, reader.read_row):
        return ImportReport(errors=errors, ignored_headings=table.ignored_headings)

    records = reader.records
    if not dry_run:
        _save_locations(organisation, records)
    created_count = sum(record.is_new for record in records)
    return ImportReport(
        created_count=created_count,
        updated_count=len(records) - created_count,
        preview=build_preview(records, build_preview_item),
        ignored_headings=table.ignored_headings,
    )


def _save_locations(
    organisation: Organisation, records: Sequence[LocationRecord]
) -> None:
    Location.objects.bulk_create(
        [record.location for record in records],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=list(COLUMNS_BY_FIELD),
    )
    update_search_text(organisation=organisation)
    changed_locations = [record.location for record in records if list_changes(record)]
    propagate_rename(organisation.jobs.filter(location__in=changed_locations))
