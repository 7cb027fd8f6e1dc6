"""Matches each spreadsheet row with the organisation's stored locations."""

from collections import defaultdict
from collections.abc import Sequence
from copy import copy
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from django.utils.translation import gettext as _

from apps.imports.locations.addresses import (
    AddressKey,
    build_address_key,
    split_full_address,
)
from apps.imports.locations.columns import NAME, STATE, TIMEZONE
from apps.imports.locations.parser import LocationRowParser
from apps.imports.locations.timezones import TimeZoneIndex
from apps.imports.spreadsheets.columns import normalize_name
from apps.imports.spreadsheets.rows import InvalidRowError, Row, quote_value
from apps.organisations.models import Location, Organisation


@dataclass(frozen=True)
class LocationRecord:
    row_number: int
    # Holds the row's values, unsaved.
    location: Location
    # As it was before the import, or None for a new location.
    stored_location: Location | None

    @property
    def is_new(self) -> bool:
        return self.stored_location is None


class LocationReader:
    def __init__(self, *, organisation: Organisation, rows: Sequence[Row]) -> None:
        self.records: list[LocationRecord] = []
        self._organisation = organisation
        self._parser = LocationRowParser(organisation.country)
        self._timezone_index = TimeZoneIndex(organisation.country)
        self._row_numbers_by_identity: dict[UUID | str, int] = {}
        self._locations_by_name: dict[str, list[Location]] = defaultdict(list)
        self._locations_by_address: dict[AddressKey, list[Location]] = defaultdict(list)
        row_names = {normalize_name(str(row.cells.get(NAME, ""))) for row in rows}
        for location in organisation.locations.all():
            # Two kitchens can share an address, so a match by name comes first.
            if (name := normalize_name(location.name)) in row_names:
                self._locations_by_name[name].append(location)
            elif not location.is_archived:
                self._locations_by_address[build_address_key(location)].append(location)

    def read_row(self, row: Row) -> None:
        row = split_full_address(row)
        values = self._parser.parse_row(row)
        if not values.keys() >= {"name", "street", "city", "postcode"}:
            return
        location = Location(organisation=self._organisation, **values)
        self._check_unique(normalize_name(location.name), row)
        stored_location = self._find_stored_location(location)
        if stored_location:
            self._check_unique(stored_location.id, row)
            location = copy(stored_location)
            for field_name, value in values.items():
                setattr(location, field_name, value)
        self._set_timezone(location, stored_location, row)
        self.records.append(LocationRecord(row.number, location, stored_location))

    def _find_stored_location(self, location: Location) -> Location | None:
        address = build_address_key(location)
        name_matches = self._locations_by_name[normalize_name(location.name)]
        active_matches = [match for match in name_matches if not match.is_archived]
        matches = (
            [match for match in name_matches if build_address_key(match) == address]
            or active_matches
            or self._locations_by_address[address]
        )
        if not matches:
            return None
        if len(matches) > 1:
            raise InvalidRowError(
                _(
                    "This row matches more than one of your locations. Give each its "
                    "own name first, and use that name here."
                )
            )
        _require_same_site(location, matches[0])
        return matches[0]

    def _set_timezone(
        self, location: Location, stored_location: Location | None, row: Row
    ) -> None:
        """Use the zone that `row` names, else the stored one, else the address's."""
        state = row.parse_optional(STATE, str) or ""
        stored_code = None
        # A corrected postcode may lie in another zone.
        if stored_location and _has_same_postcode(location, stored_location):
            stored_code = stored_location.timezone
        address_codes = self._timezone_index.list_by_address(
            city=location.city, state=state, postcode=location.postcode
        )
        address_code = address_codes[0] if len(address_codes) == 1 else None
        parse_name = partial(
            self._timezone_index.parse_name,
            preferred_codes=[stored_code, *address_codes],
        )
        code = row.parse_optional(TIMEZONE, parse_name) or stored_code or address_code
        if code is None:
            address = " ".join(filter(None, [location.city, state, location.postcode]))
            raise InvalidRowError(
                _(
                    "We can't tell the time zone of %(address)s. Check the address, or "
                    "fill in a “Time zone” column with a name such as Central."
                )
                % {"address": quote_value(address)}
            )
        location.timezone = code

    def _check_unique(self, identity: UUID | str, row: Row) -> None:
        first_row_number = self._row_numbers_by_identity.setdefault(
            identity, row.number
        )
        if first_row_number != row.number:
            raise InvalidRowError(
                _(
                    "Row %(row)d already describes this location. Remove one row, or "
                    "give each its own name and address."
                )
                % {"row": first_row_number}
            )


def _has_same_postcode(location: Location, other: Location) -> bool:
    return build_address_key(location).postcode == build_address_key(other).postcode


def _require_same_site(location: Location, stored_location: Location) -> None:
    """Reject another city's "Downtown", which would take over the stored one's jobs."""
    address, stored_address = map(build_address_key, (location, stored_location))
    is_same_street = address.street == stored_address.street
    if not is_same_street and not _has_same_postcode(location, stored_location):
        raise InvalidRowError(
            _(
                "You already have %(name)s at %(street)s. Give this row another name, "
                "or edit that location if it has moved."
            )
            % {"name": quote_value(location.name), "street": stored_location.street}
        )
