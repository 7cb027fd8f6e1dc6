from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from django.core.files import File
from django.db import transaction

from apps.accounts.models import User
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.text import normalize_text
from apps.imports.spreadsheets.reports import (
    ImportReport,
    collect_row_errors,
)
from apps.imports.spreadsheets.tables import read_table
from apps.imports.vendors.columns import COLUMNS
from apps.imports.vendors.invites import list_invitable_vendor_ids
from apps.imports.vendors.preview import build_vendor_preview
from apps.imports.vendors.reader import CONTACT_COLUMNS, VendorReader, VendorRecord
from apps.vendors.models import RateCard, Vendor
from apps.vendors.services import BATCH_SIZE, lock_vendor_names, upsert_rate_cards


@dataclass(frozen=True, kw_only=True)
class VendorImportReport(ImportReport):
    # The saved vendors that have a dispatch address, but no user or valid invite.
    invitable_vendor_ids: list[UUID] = field(default_factory=list)


@transaction.atomic
def import_vendors(
    *, user: User, file: File, dry_run: bool, country: str
) -> VendorImportReport:
    """Create or update the vendors in `file`, matched by name."""
    require_permission(user, Permission.MANAGE_VENDORS)
    table = read_table(file, COLUMNS)
    if not dry_run:
        lock_vendor_names()
    reader = VendorReader(
        existing_vendors=Vendor.objects.restrict(user), country=country
    )
    if errors := collect_row_errors(table.rows, reader.read_row):
        return VendorImportReport(
            errors=errors, ignored_headings=table.ignored_headings
        )

    records = list(reader.records.values())
    preview = build_vendor_preview(records)
    if not dry_run:
        _save_vendors(records)
        _save_rate_cards(records)
    created_count = sum(record.is_new for record in records)
    vendor_ids = [record.vendor.id for record in records]
    return VendorImportReport(
        created_count=created_count,
        updated_count=len(records) - created_count,
        preview=preview,
        ignored_headings=table.ignored_headings,
        invitable_vendor_ids=[] if dry_run else list_invitable_vendor_ids(vendor_ids),
    )


def _save_vendors(records: Sequence[VendorRecord]) -> None:
    for record in records:
        record.vendor.normalized_name = normalize_text(record.vendor.name)
        record.vendor.service_area_postcodes = sorted(record.postcodes)
        for field_name, value in record.contact_values.items():
            setattr(record.vendor, field_name, value)
    Vendor.objects.bulk_create(
        [record.vendor for record in records],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["service_area_postcodes", *CONTACT_COLUMNS],
    )


def _save_rate_cards(records: Sequence[VendorRecord]) -> None:
    upsert_rate_cards(
        [
            RateCard(vendor=record.vendor, category_id=category_id, **vars(item.prices))
            for record in records
            for (category_id, _currency), item in record.priced_categories.items()
        ]
    )
