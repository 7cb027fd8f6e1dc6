"""Finds the stored equipment that a spreadsheet row may describe."""

import re
from collections import defaultdict
from collections.abc import Iterable
from itertools import product
from typing import NamedTuple
from uuid import UUID

from apps.common.text import normalize_text
from apps.imports.spreadsheets.columns import normalize_name
from apps.imports.spreadsheets.placeholders import is_placeholder
from apps.organisations.models import Equipment

# A wildcard in a look-up. `normalize_name` removes it from every real value.
ANY = "*"

# Different equipment can share any of these in the serial number column.
UNRELIABLE_SERIAL = re.compile(
    r"""
    \D*                                       # A remark: "rubbed off"
    | .*[a-z]{3}\s.*[a-z]{3}.*                # One with a digit: "see page 2"
    | [\W0x]* | (\d)\1* | 0?123(4(5(6(7(8(90?)?)?)?)?)?)?  # A filler: "000", "12345"
    | .*(\?|\*|xxx|\.\.).*                    # Partly legible: "44??1"
    | \d([.,]\d+)?e\+\d+ | \d[.,]\d+e\d+      # Rounded: "1.23457E+11"
    | \d{15}0+ | \d{5,}0{5}                   # Rounded, and written out in full
    | \d{4}-\d\d-\d\d | \d\d?/\d\d?/\d{2,4}   # Converted to a date
    | \d\d?-[a-z]{3}(-\d\d)?                  # The same: "3-Apr"
    | (jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)-\d\d
    """,
    re.IGNORECASE | re.VERBOSE,
)
# Ignored in a label, except between the digits of "Fryer 1-2".
LABEL_PUNCTUATION = re.compile(r"(?<!\d)[\s\-_.,#'\"()/]|[\s\-_.,#'\"()/](?!\d)")


class EquipmentKey(NamedTuple):
    label: str
    category_id: UUID
    area: str
    serial: str


def build_equipment_key(equipment: Equipment) -> EquipmentKey:
    area, serial = (
        "" if is_placeholder(text) else normalize_name(text)
        for text in (equipment.area, equipment.serial)
    )
    return EquipmentKey(
        normalize_label(equipment.label), equipment.category_id, area, serial
    )


def normalize_label(label: str) -> str:
    return LABEL_PUNCTUATION.sub("", normalize_text(label.replace("&", "and")))


def is_identifying_serial(serial: str) -> bool:
    return UNRELIABLE_SERIAL.fullmatch(serial) is None


class EquipmentIndex:
    def __init__(self, equipment_list: Iterable[Equipment]) -> None:
        self._equipment_by_key: dict[EquipmentKey, list[Equipment]] = defaultdict(list)
        self._equipment_by_serial: dict[str, list[Equipment]] = defaultdict(list)
        for equipment in equipment_list:
            key = build_equipment_key(equipment)
            self._equipment_by_serial[key.serial].append(equipment)
            for area, serial in product((key.area, ANY), (key.serial, ANY)):
                wildcard_key = key._replace(area=area, serial=serial)
                self._equipment_by_key[wildcard_key].append(equipment)

    def list_serial_matches(self, key: EquipmentKey) -> list[Equipment]:
        """Match by serial number. The label or the category must agree too."""
        return [
            equipment
            for equipment in self._equipment_by_serial[key.serial]
            if equipment.category_id == key.category_id
            or normalize_label(equipment.label) == key.label
        ]

    def list_label_matches(
        self, key: EquipmentKey, *, is_label_repeated: bool
    ) -> list[Equipment]:
        """Match by label and category. Another area or serial number never matches.

        `is_label_repeated` is true when another row of the file has the same label.
        Equipment without an area could then belong to either row.
        """
        if exact_matches := self._equipment_by_key[key]:
            return exact_matches
        areas = [key.area or ANY] if is_label_repeated else [key.area or ANY, ""]
        for area, serial in product(areas, [key.serial or ANY, ""]):
            lookup_key = key._replace(area=area, serial=serial)
            if matches := self._equipment_by_key[lookup_key]:
                return matches
        return []
