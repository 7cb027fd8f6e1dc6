"""Parses a row of an equipment spreadsheet into field values."""

import re
from collections.abc import Callable
from functools import partial
from typing import Any

from django.utils.translation import gettext as _

from apps.catalog.models import ServiceCategory
from apps.equipment.serializers.records import EquipmentDetailsInputSerializer
from apps.imports.category_names import CategoryIndex
from apps.imports.equipment import columns
from apps.imports.spreadsheets.files import Cell
from apps.imports.spreadsheets.tables import (
    Column,
    InvalidRowError,
    Row,
    normalize_name,
    quote_value,
)
from apps.imports.spreadsheets.values import parse_amount, parse_date, parse_text
from apps.organisations.models import Organisation

# Spellings of "no value" after `normalize_name`, which empties "-" and "?".
PLACEHOLDERS = {"", "na", "nd", "sn", "none", "null", "tbd", "unknown", "desconocido"}
SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.I)
# A spreadsheet has "Fryer" where the catalog has "Fryer repair".
CATEGORY_NAME_FORMATS = ("{}", "{} repair", "Reparación de {}")


class EquipmentRowParser:
    def __init__(self, organisation: Organisation) -> None:
        self._category_index = CategoryIndex(includes_groups=False)
        self._fields = fields = EquipmentDetailsInputSerializer().fields
        date_parser = partial(parse_date, country=organisation.country)
        amount_parser = partial(parse_amount, currency=organisation.currency)
        self._optional_parsers: dict[str, tuple[Column, Callable[[Cell], Any]]] = {
            "area": (columns.AREA, partial(parse_text, field=fields["area"])),
            "make": (columns.MAKE, partial(parse_text, field=fields["make"])),
            "model": (columns.MODEL, partial(self._parse_code, field_name="model")),
            "serial": (columns.SERIAL, partial(self._parse_code, field_name="serial")),
            "installed_on": (columns.INSTALLED_ON, date_parser),
            "warranty_ends_on": (columns.WARRANTY_ENDS_ON, date_parser),
            "replacement_cost": (columns.REPLACEMENT_COST, amount_parser),
        }

    def parse_row(self, row: Row) -> dict[str, Any]:
        """Return the non-empty values of `row` by field name."""
        label_parser = partial(parse_text, field=self._fields["label"])
        values: dict[str, Any] = {
            "label": row.parse_required(columns.LABEL, label_parser),
            "category": row.parse_required(columns.CATEGORY, self._parse_category),
        }
        for field_name, (column, parser) in self._optional_parsers.items():
            if normalize_name(str(row.cells.get(column, ""))) not in PLACEHOLDERS:
                values[field_name] = row.parse_required(column, parser)
        return values

    def _parse_category(self, cell: Cell) -> ServiceCategory:
        names = (name_format.format(cell) for name_format in CATEGORY_NAME_FORMATS)
        name = next((name for name in names if name in self._category_index), str(cell))
        return self._category_index.get_choice(name).categories[0]

    def _parse_code(self, cell: Cell, *, field_name: str) -> str:
        if SCIENTIFIC_NOTATION.fullmatch(str(cell)):
            raise InvalidRowError(
                _("%(value)s has lost digits. Format the column as text and retype it.")
                % {"value": quote_value(cell)}
            )
        return parse_text(cell, field=self._fields[field_name])
