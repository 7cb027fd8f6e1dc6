"""Matches each row of an equipment spreadsheet with a unit of the location."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.utils.translation import gettext as _

from apps.common.errors import InvalidFieldError
from apps.equipment.services.records import validate_warranty_end
from apps.imports.equipment.columns import LABEL
from apps.imports.equipment.equipment_index import (
    UnitIndex,
    UnitKey,
    build_unit_key,
)
from apps.imports.equipment.parser import EquipmentRowParser
from apps.imports.spreadsheets.tables import InvalidRowError, Row, normalise_name
from apps.organisations.models import Equipment, Location


@dataclass(frozen=True)
class UnitRecord:
    row_number: int
    # Holds the row's values, unsaved.
    unit: Equipment
    # None for a new unit.
    stored_label: str | None

    @property
    def is_new(self) -> bool:
        return self.stored_label is None


class EquipmentReader:
    def __init__(self, *, location: Location, rows: Sequence[Row]) -> None:
        self.records: list[UnitRecord] = []
        self._location = location
        self._parser = EquipmentRowParser(location.organisation)
        self._row_counts_by_label = Counter(
            normalise_name(str(row.cells.get(LABEL, ""))) for row in rows
        )
        self._row_numbers_by_identity: dict[UUID | UnitKey | str, int] = {}
        units = list(location.equipment.all())
        self._active_units = UnitIndex(unit for unit in units if not unit.is_archived)
        self._archived_units = UnitIndex(unit for unit in units if unit.is_archived)

    def read_row(self, row: Row) -> None:
        values = self._parser.parse_row(row)
        key = build_unit_key(values)
        stored_unit = self._find_stored_unit(key)
        self._check_unique(key.serial or key, row)
        if stored_unit:
            self._check_unique(stored_unit.id, row)
        unit = stored_unit or Equipment(location=self._location)
        record = UnitRecord(row.number, unit, unit.label if stored_unit else None)
        for field_name, value in values.items():
            setattr(unit, field_name, value)
        try:
            validate_warranty_end(unit)
        except InvalidFieldError as error:
            raise InvalidRowError(error.message) from None
        self.records.append(record)

    def _find_stored_unit(self, key: UnitKey) -> Equipment | None:
        is_label_repeated = self._row_counts_by_label[key.label] > 1
        units = self._active_units.list_matches(key, is_label_repeated)
        if not units:
            units = self._archived_units.list_matches(key, is_label_repeated)
        if len(units) > 1:
            raise InvalidRowError(
                _(
                    "This row matches more than one of your units. Give each its own "
                    "name, area or serial number first."
                )
            )
        return units[0] if units else None

    def _check_unique(self, identity: UUID | UnitKey | str, row: Row) -> None:
        first_row_number = self._row_numbers_by_identity.setdefault(
            identity, row.number
        )
        if first_row_number != row.number:
            raise InvalidRowError(
                _(
                    "Row %(row)d already describes this unit. Remove one row, or give "
                    "each its own name and serial number."
                )
                % {"row": first_row_number}
            )
