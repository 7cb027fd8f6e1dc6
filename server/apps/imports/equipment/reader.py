"""Matches each spreadsheet row with the location's stored equipment."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.utils.translation import gettext as _

from apps.common.errors import InvalidFieldError
from apps.equipment.services.records import validate_warranty_end
from apps.imports.equipment.columns import LABEL
from apps.imports.equipment.equipment_index import (
    EquipmentIndex,
    EquipmentKey,
    build_equipment_key,
)
from apps.imports.equipment.parser import EquipmentRowParser
from apps.imports.spreadsheets.tables import InvalidRowError, Row, normalize_name
from apps.organisations.models import Equipment, Location


@dataclass(frozen=True)
class EquipmentRecord:
    row_number: int
    # Holds the row's values, unsaved.
    equipment: Equipment
    # None for new equipment.
    stored_label: str | None

    @property
    def is_new(self) -> bool:
        return self.stored_label is None


class EquipmentReader:
    def __init__(self, *, location: Location, rows: Sequence[Row]) -> None:
        self.records: list[EquipmentRecord] = []
        self._location = location
        self._parser = EquipmentRowParser(location.organisation)
        self._row_counts_by_label = Counter(
            normalize_name(str(row.cells.get(LABEL, ""))) for row in rows
        )
        self._row_numbers_by_identity: dict[UUID | EquipmentKey | str, int] = {}
        equipment_list = list(location.equipment.all())
        self._active_equipment = EquipmentIndex(
            equipment for equipment in equipment_list if not equipment.is_archived
        )
        self._archived_equipment = EquipmentIndex(
            equipment for equipment in equipment_list if equipment.is_archived
        )

    def read_row(self, row: Row) -> None:
        values = self._parser.parse_row(row)
        key = build_equipment_key(values)
        stored_equipment = self._find_stored_equipment(key)
        self._check_unique(key.serial or key, row)
        if stored_equipment:
            self._check_unique(stored_equipment.id, row)
        equipment = stored_equipment or Equipment(location=self._location)
        record = EquipmentRecord(
            row.number, equipment, equipment.label if stored_equipment else None
        )
        for field_name, value in values.items():
            setattr(equipment, field_name, value)
        try:
            validate_warranty_end(equipment)
        except InvalidFieldError as error:
            raise InvalidRowError(error.message) from None
        self.records.append(record)

    def _find_stored_equipment(self, key: EquipmentKey) -> Equipment | None:
        is_label_repeated = self._row_counts_by_label[key.label] > 1
        equipment_list = self._active_equipment.list_matches(key, is_label_repeated)
        if not equipment_list:
            equipment_list = self._archived_equipment.list_matches(
                key, is_label_repeated
            )
        if len(equipment_list) > 1:
            raise InvalidRowError(
                _(
                    "This row matches more than one of your units. Give each its own "
                    "name, area or serial number first."
                )
            )
        return equipment_list[0] if equipment_list else None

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
