from datetime import date

from babel.dates import format_date
from django.utils.translation import get_language
from django.utils.translation import gettext as _

from apps.common.money import format_money
from apps.common.spreadsheets.reports import PreviewItem
from apps.operations.equipment_import.reader import UnitRecord


def build_preview_item(record: UnitRecord, *, currency: str) -> PreviewItem:
    unit = record.unit
    details = [
        _join_values(unit.category.name, unit.area),
        _join_values(f"{unit.make} {unit.model}".strip(), unit.serial),
    ]
    if unit.installed_on:
        details.append(_describe_date(_("Installed %(date)s"), unit.installed_on))
    if unit.warranty_ends_on:
        details.append(
            _describe_date(_("Warranty until %(date)s"), unit.warranty_ends_on)
        )
    if unit.replacement_cost is not None:
        cost = format_money(unit.replacement_cost, currency)
        details.append(_("%(cost)s to replace") % {"cost": cost})
    if record.stored_label not in (None, unit.label):
        details.append(_("Was named “%(name)s”") % {"name": record.stored_label})
    if unit.is_archived:
        details.append(_("Archived, and stays archived"))
    return PreviewItem(
        row_number=record.row_number,
        title=unit.label,
        details=[detail for detail in details if detail],
        is_new=record.is_new,
    )


def _join_values(*values: str) -> str:
    return " · ".join(value for value in values if value)


def _describe_date(message: str, day: date) -> str:
    """Spell the month out, so that the user sees how 01/02/2024 was read."""
    return message % {"date": format_date(day, "long", locale=get_language())}
