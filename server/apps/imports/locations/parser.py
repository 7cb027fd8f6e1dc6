"""Parses a row of a location spreadsheet into field values."""

import re
from functools import partial

from apps.common.errors import InvalidFieldError
from apps.common.postcodes import validate_address_postcode
from apps.imports.locations.columns import (
    ACCESS_NOTES,
    CITY,
    NAME,
    PHONE,
    POSTCODE,
    STREET,
    SUITE,
)
from apps.imports.spreadsheets.files import Cell
from apps.imports.spreadsheets.rows import InvalidRowError, Row
from apps.imports.spreadsheets.values import parse_text, restore_leading_zero
from apps.organisations.serializers.locations import LocationDetailsInputSerializer

# The ZIP codes of Puerto Rico and the Virgin Islands start with two zeros.
CARIBBEAN_ZIP_CODE = re.compile(r"[6-9]\d\d")


class LocationRowParser:
    def __init__(self, country: str) -> None:
        self._country = country
        self._text_parsers = {
            name: partial(parse_text, field=field)
            for name, field in LocationDetailsInputSerializer().fields.items()
        }

    def parse_row(self, row: Row) -> dict[str, str]:
        """Return the valid, non-empty values of `row`, except its time zone."""
        parsers = self._text_parsers
        suite = row.parse_optional(SUITE, str)
        parse_street = partial(self._parse_street, suite=suite)
        values = {
            "name": row.parse_required(NAME, parsers["name"]),
            "street": row.parse_required(STREET, parse_street),
            "city": row.parse_required(CITY, parsers["city"]),
            "postcode": row.parse_required(POSTCODE, self._parse_postcode),
            "phone": row.parse_optional(PHONE, parsers["phone"]),
            "access_notes": row.parse_optional(ACCESS_NOTES, parsers["access_notes"]),
        }
        return {name: value for name, value in values.items() if value is not None}

    def _parse_street(self, cell: Cell, *, suite: str | None) -> str:
        return self._text_parsers["street"](f"{cell}, {suite}" if suite else cell)

    def _parse_postcode(self, cell: Cell) -> str:
        text = restore_leading_zero(cell, country=self._country)
        if self._country in ("US", "PR") and CARIBBEAN_ZIP_CODE.fullmatch(text):
            text = f"00{text}"
        postcode = self._text_parsers["postcode"](text)
        try:
            validate_address_postcode(
                postcode, country=self._country, field_name="postcode"
            )
        except InvalidFieldError as error:
            raise InvalidRowError(error.message) from None
        return postcode
