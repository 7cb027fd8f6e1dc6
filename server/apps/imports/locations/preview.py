from babel.dates import get_timezone_location, get_timezone_name
from django.utils.text import capfirst
from django.utils.translation import get_language
from django.utils.translation import gettext as _

from apps.imports.locations.columns import COLUMNS_BY_FIELD
from apps.imports.locations.reader import LocationRecord
from apps.imports.spreadsheets.reports import PreviewItem, ValueChange
from apps.organisations.models import Location


def build_preview_item(record: LocationRecord) -> PreviewItem:
    location = record.location
    details = [
        f"{location.street}, {location.city} {location.postcode}",
        " · ".join(filter(None, [_format_timezone(location), location.phone])),
        location.access_notes,
    ]
    if location.is_archived:
        details.append(_("Archived, and stays archived"))
    return PreviewItem(
        row_number=record.row_number,
        title=location.name,
        details=[detail for detail in details if detail],
        is_new=record.is_new,
        changes=[change for change in list_changes(record) if change.old_value],
    )


def list_changes(record: LocationRecord) -> list[ValueChange]:
    """Return the stored values that `record` replaces or fills in."""
    old, new = record.stored_location, record.location
    return [
        ValueChange(
            str(column.label), _format_field(old, name), _format_field(new, name)
        )
        for name, column in COLUMNS_BY_FIELD.items()
        if old and getattr(old, name) != getattr(new, name)
    ]


def _format_field(location: Location, field_name: str) -> str:
    if field_name == "timezone":
        return _format_timezone(location)
    return getattr(location, field_name)


def _format_timezone(location: Location) -> str:
    """Return a name such as "Mountain Time (Phoenix)"."""
    name = get_timezone_name(location.zone, locale=get_language())
    city = get_timezone_location(location.zone, locale=get_language(), return_city=True)
    return f"{capfirst(name)} ({city})"
