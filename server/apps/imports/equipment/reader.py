"""Matches each spreadsheet row with the location's stored equipment."""

from collections import Counter
from collections.abc import Sequence
from copy import copy
from dataclasses import dataclass
from uuid import UUID

from django.utils.translation import gettext as _

from apps.equipment.dates import list_date_errors
from apps.imports.equipment.columns import COLUMNS_BY_FIELD, LABEL
from apps.imports.equipment.equipment_index import (
    EquipmentIndex,
    EquipmentKey,
    build_equipment_key,
    is_identifying_serial,
    normalize_label,
)
from apps.imports.equipment.parser import EquipmentRowParser
from apps.imports.spreadsheets.rows import InvalidRowError, Row
from apps.organisations.models import Equipment, Location


@dataclass(frozen=True)
class EquipmentRecord:
    row_number: int
    # Holds the row's values, unsaved.
    equipment: Equipment
    # As it was before the import, or None for new equipment.
    stored_equipment: Equipment | None

    @property
    def is_new(self) -> bool:
        return self.stored_equipment is None

    @property
    def is_renamed(self) -> bool:
        stored = self.stored_equipment
        return stored is not None and stored.label != self.equipment.label


class EquipmentReader:
    def __init__(self, *, location: Location, rows: Sequence[Row]) -> None:
        self.records: list[EquipmentRecord] = []
        self._location = location
        self._parser = EquipmentRowParser(location.organisation)
        self._row_counts_by_label = Counter(
            normalize_label(str(row.cells.get(LABEL, ""))) for row in rows
        )
        self._row_numbers_by_identity: dict[UUID | EquipmentKey | str, int] = {}
        equipment_list = list(location.equipment.select_related("category"))
        self._active_equipment = EquipmentIndex(
            equipment for equipment in equipment_list if not equipment.is_archived
        )
        self._archived_equipment = EquipmentIndex(
            equipment for equipment in equipment_list if equipment.is_archived
        )

    def read_row(self, row: Row) -> None:
        values = self._parser.parse_row(row)
        equipment = Equipment(location=self._location, **values)
        stored_equipment = None
        if "label" in values and "category" in values:
            with row.collect_errors():
                stored_equipment = self._identify_equipment(equipment, row)
        if stored_equipment:
            equipment = copy(stored_equipment)
            for field_name, value in values.items():
                setattr(equipment, field_name, value)
        for field_name, message in list_date_errors(equipment, values):
            row.errors.append(f"{COLUMNS_BY_FIELD[field_name].label}: {message}")
        self.records.append(EquipmentRecord(row.number, equipment, stored_equipment))

    def _identify_equipment(self, equipment: Equipment, row: Row) -> Equipment | None:
        """Return the stored match of `equipment`, which no earlier row may describe."""
        key = build_equipment_key(equipment)
        has_identifying_serial = is_identifying_serial(equipment.serial)
        self._check_unique(key.serial if has_identifying_serial else key, row)
        matches = self._list_matches(key, has_identifying_serial)
        if len(matches) > 1:
            raise InvalidRowError(
                _(
                    "This row matches more than one of your units. Give each its own "
                    "name, area or serial number first."
                )
            )
        if not matches:
            return None
        self._check_unique(matches[0].id, row)
        return matches[0]

    def _list_matches(
        self, key: EquipmentKey, has_identifying_serial: bool
    ) -> list[Equipment]:
        is_repeated = self._row_counts_by_label[key.label] > 1
        for index in (self._active_equipment, self._archived_equipment):
            if has_identifying_serial and (matches := index.list_serial_matches(key)):
                return matches
            if matches := index.list_label_matches(key, is_label_repeated=is_repeated):
                return matches
        return []

    def _check_unique(self, identity: UUID | EquipmentKey | str, row: Row) -> None:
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
