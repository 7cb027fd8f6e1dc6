"""Validates the dates of equipment, for the form and the import alike."""

from collections.abc import Container, Iterator
from datetime import timedelta

from django.utils import timezone
from django.utils.translation import gettext as _

from apps.organisations.models import Equipment

# The user's own date can be this far ahead of UTC.
MAX_UTC_OFFSET = timedelta(hours=14)


def list_date_errors(
    equipment: Equipment, written_fields: Container[str]
) -> Iterator[tuple[str, str]]:
    """Yield the field name and message of each invalid date of `equipment`."""
    installed_on, warranty_ends_on = equipment.installed_on, equipment.warranty_ends_on
    if installed_on is None:
        return
    latest_date = (timezone.now() + MAX_UTC_OFFSET).date()
    if "installed_on" in written_fields and installed_on > latest_date:
        yield "installed_on", _("Choose an installation date that isn't in the future.")
    elif warranty_ends_on and warranty_ends_on < installed_on:
        message = _("Choose a warranty end on or after the installation date.")
        yield "warranty_ends_on", message
