"""Parses a row of an equipment spreadsheet into field values."""

import re
from collections.abc import Callable
from functools import partial
from typing import Any

from django.utils.translation import gettext as _

from apps.catalog.models import ServiceCategory
from apps.equipment.serializers.records import EquipmentDetailsInputSerializer
from apps.imports.category_names import CategoryIndex
from apps.imports.equipment.columns import COLUMNS_BY_FIELD
from apps.imports.spreadsheets.files import Cell
from apps.imports.spreadsheets.rows import InvalidRowError, Row, quote_value
from apps.imports.spreadsheets.values import parse_amount, parse_date, parse_text
from apps.organisations.models import Organisation

SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.I)


class EquipmentRowParser:
    def __init__(self, organisation: Organisation) -> None:
        self._category_index = CategoryIndex(includes_groups=False)
        self._fields = fields = EquipmentDetailsInputSerializer().fields
        date_parser = partial(parse_date, country=organisation.country)
        self._parsers: dict[str, Callable[[Cell], Any]] = {
            "label": partial(parse_text, field=fields["label"]),
            "category": self._parse_category,
            "area": partial(parse_text, field=fields["area"]),
            "make": partial(parse_text, field=fields["make"]),
            "model": partial(self._parse_code, field_name="model"),
            "serial": partial(self._parse_code, field_name="serial"),
            "installed_on": date_parser,
            "warranty_ends_on": date_parser,
            "replacement_cost": partial(parse_amount, currency=organisation.currency),
        }

    def parse_row(self, row: Row) -> dict[str, Any]:
        """Return the valid, non-empty values of `row` by field name."""
        values = {}
        for field_name, column in COLUMNS_BY_FIELD.items():
            parse_cell = (
                row.parse_required if column.is_required else row.parse_optional
            )
            if (value := parse_cell(column, self._parsers[field_name])) is not None:
                values[field_name] = value
        return values

    def _parse_category(self, cell: Cell) -> ServiceCategory:
        return self._category_index.get_choice(str(cell)).categories[0]

    def _parse_code(self, cell: Cell, *, field_name: str) -> str:
        if SCIENTIFIC_NOTATION.fullmatch(str(cell)):
            raise InvalidRowError(
                _("%(value)s has lost digits. Format the column as text and retype it.")
                % {"value": quote_value(cell)}
            )
        return parse_text(cell, field=self._fields[field_name])
