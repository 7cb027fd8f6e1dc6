"""Finds the stored equipment that a spreadsheet row may describe."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from itertools import product
from typing import Any, NamedTuple

from apps.imports.spreadsheets.tables import normalize_name
from apps.organisations.models import Equipment

# A wildcard in a look-up. `normalize_name` removes it from every real value.
ANY = "*"


class EquipmentKey(NamedTuple):
    label: str = ANY
    area: str = ANY
    serial: str = ANY


def build_equipment_key(values: Mapping[str, Any]) -> EquipmentKey:
    return EquipmentKey(
        *(normalize_name(values.get(name, "")) for name in EquipmentKey._fields)
    )


class EquipmentIndex:
    """Indexes equipment by its key, with every combination of wildcards."""

    def __init__(self, equipment_list: Iterable[Equipment]) -> None:
        self._equipment_by_key: dict[EquipmentKey, list[Equipment]] = defaultdict(list)
        for equipment in equipment_list:
            label, area, serial = build_equipment_key(vars(equipment))
            for values in product((label, ANY), (area, ANY), (serial, ANY)):
                self._equipment_by_key[EquipmentKey(*values)].append(equipment)

    def list_matches(
        self, key: EquipmentKey, is_label_repeated: bool
    ) -> list[Equipment]:
        """Match by serial number, else by label.

        `is_label_repeated` is true when another row of the file has the same label.
        """
        if key.serial and (
            equipment_list := self._equipment_by_key[EquipmentKey(serial=key.serial)]
        ):
            return equipment_list
        if equipment_list := self._equipment_by_key[key]:
            return equipment_list
        # The area distinguishes equipment with a repeated label. With a unique label,
        # the row may change the area.
        is_label_ambiguous = (
            is_label_repeated
            or len(self._equipment_by_key[EquipmentKey(key.label)]) > 1
        )
        area = key.area if is_label_ambiguous and key.area else ANY
        # Equipment with a different serial number never matches.
        return self._equipment_by_key[
            EquipmentKey(key.label, area, "" if key.serial else ANY)
        ]
