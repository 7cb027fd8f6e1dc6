"""Matches each row of an equipment spreadsheet with a unit of the location."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _

from apps.common.errors import InvalidFieldError
from apps.common.spreadsheets.tables import InvalidRowError, Row, normalise_name
from apps.operations.equipment_import.columns import LABEL
from apps.operations.equipment_import.parser import EquipmentRowParser
from apps.organisations.models import Equipment, Location
from apps.organisations.services.equipment import validate_dates


@dataclass(frozen=True)
class UnitKey:
    """The normalised values by which a row and a stored unit are compared."""

    label: str
    area: str
    serial: str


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
        self._stored_keys = {
            unit: _build_key(vars(unit)) for unit in location.equipment.all()
        }
        self._units_by_serial = defaultdict(list)
        self._units_by_label = defaultdict(list)
        for unit, key in self._stored_keys.items():
            self._units_by_serial[key.serial].append(unit)
            self._units_by_label[key.label].append(unit)

    def read_row(self, row: Row) -> None:
        values = self._parser.parse_row(row)
        key = _build_key(values)
        stored_unit = self._find_stored_unit(key)
        self._check_unique(key.serial or key, row)
        if stored_unit:
            self._check_unique(stored_unit.id, row)
        unit = stored_unit or Equipment(location=self._location)
        record = UnitRecord(row.number, unit, unit.label if stored_unit else None)
        for field_name, value in values.items():
            setattr(unit, field_name, value)
        try:
            validate_dates(unit)
        except InvalidFieldError as error:
            raise InvalidRowError(error.message) from None
        self.records.append(record)

    def _find_stored_unit(self, key: UnitKey) -> Equipment | None:
        """Match by serial number, else by name. An active unit takes precedence."""
        units = self._units_by_serial[key.serial] if key.serial else []
        units = units or self._list_namesakes(key)
        units = [unit for unit in units if not unit.is_archived] or units[:1]
        if len(units) > 1:
            raise InvalidRowError(
                _(
                    "This row matches more than one of your units. Give each its own "
                    "name, area or serial number first."
                )
            )
        return units[0] if units else None

    def _list_namesakes(self, key: UnitKey) -> list[Equipment]:
        units = self._units_by_label[key.label]
        # Only the area tells two hand sinks apart. A unit with a unique name may move.
        if len(units) > 1 or self._row_counts_by_label[key.label] > 1:
            units = [unit for unit in units if self._stored_keys[unit].area == key.area]
        if key.serial:
            return [unit for unit in units if not self._stored_keys[unit].serial]
        return units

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


def _build_key(values: Mapping[str, Any]) -> UnitKey:
    return UnitKey(
        label=normalise_name(values["label"]),
        area=normalise_name(values.get("area", "")),
        serial=normalise_name(values.get("serial", "")),
    )
