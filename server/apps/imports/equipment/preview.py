from collections.abc import Iterator
from datetime import date
from decimal import Decimal

from django.utils.translation import gettext as _

from apps.catalog.models import ServiceCategory
from apps.common.dates import format_long_date
from apps.common.money import format_money
from apps.imports.equipment.columns import COLUMNS_BY_FIELD
from apps.imports.equipment.reader import EquipmentRecord
from apps.imports.spreadsheets.reports import PreviewItem, ValueChange


def build_preview_item(record: EquipmentRecord, *, currency: str) -> PreviewItem:
    equipment = record.equipment
    details = [
        _join_values(equipment.category.name, equipment.area),
        _join_values(f"{equipment.make} {equipment.model}".strip(), equipment.serial),
    ]
    # A spelled-out month shows the user how 01/02/2024 was read.
    if equipment.installed_on:
        installed_on = format_long_date(equipment.installed_on)
        details.append(_("Installed %(date)s") % {"date": installed_on})
    if equipment.warranty_ends_on:
        warranty_ends_on = format_long_date(equipment.warranty_ends_on)
        details.append(_("Warranty until %(date)s") % {"date": warranty_ends_on})
    if equipment.replacement_cost is not None:
        cost = format_money(equipment.replacement_cost, currency)
        details.append(_("%(cost)s to replace") % {"cost": cost})
    if equipment.is_archived:
        details.append(_("Archived, and stays archived"))
    return PreviewItem(
        row_number=record.row_number,
        title=equipment.label,
        details=[detail for detail in details if detail],
        is_new=record.is_new,
        changes=[] if record.is_new else list(_list_changes(record, currency)),
    )


def _list_changes(record: EquipmentRecord, currency: str) -> Iterator[ValueChange]:
    for field_name, column in COLUMNS_BY_FIELD.items():
        old_value = getattr(record.stored_equipment, field_name)
        new_value = getattr(record.equipment, field_name)
        if old_value not in (None, "", new_value):
            yield ValueChange(
                str(column.label),
                _format_value(old_value, currency),
                _format_value(new_value, currency),
            )


def _format_value(value: str | date | Decimal | ServiceCategory, currency: str) -> str:
    match value:
        case date():
            return format_long_date(value)
        case Decimal():
            return format_money(value, currency)
        case ServiceCategory():
            return value.name
    return value


def _join_values(*values: str) -> str:
    return " · ".join(value for value in values if value)
