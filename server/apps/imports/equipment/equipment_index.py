"""Finds the stored units that a row of an equipment spreadsheet may describe."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from itertools import product
from typing import Any, NamedTuple

from apps.imports.spreadsheets.tables import normalise_name
from apps.organisations.models import Equipment

# A wildcard in a look-up. `normalise_name` removes it from every real value.
ANY = "*"


class UnitKey(NamedTuple):
    label: str = ANY
    area: str = ANY
    serial: str = ANY


def build_unit_key(values: Mapping[str, Any]) -> UnitKey:
    return UnitKey(*(normalise_name(values.get(name, "")) for name in UnitKey._fields))


class UnitIndex:
    """Lists each unit under its key with every combination of wildcards."""

    def __init__(self, units: Iterable[Equipment]) -> None:
        self._units: dict[UnitKey, list[Equipment]] = defaultdict(list)
        for unit in units:
            label, area, serial = build_unit_key(vars(unit))
            for values in product((label, ANY), (area, ANY), (serial, ANY)):
                self._units[UnitKey(*values)].append(unit)

    def list_matches(self, key: UnitKey, is_label_repeated: bool) -> list[Equipment]:
        """Match by serial number, else by label.

        `is_label_repeated` is true when another row of the file has the same label.
        """
        if key.serial and (units := self._units[UnitKey(serial=key.serial)]):
            return units
        if units := self._units[key]:
            return units
        # Only the area tells two hand sinks apart. A unit with a unique label may move.
        is_label_ambiguous = (
            is_label_repeated or len(self._units[UnitKey(key.label)]) > 1
        )
        area = key.area if is_label_ambiguous and key.area else ANY
        # A unit that has another serial number is another unit.
        return self._units[UnitKey(key.label, area, "" if key.serial else ANY)]
