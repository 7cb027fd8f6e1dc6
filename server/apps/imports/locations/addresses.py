import re
from dataclasses import replace
from typing import NamedTuple

from apps.common.postcodes import normalize_area_postcode
from apps.common.text import normalize_text
from apps.imports.locations.columns import CITY, POSTCODE, STATE, STREET
from apps.imports.spreadsheets.rows import Row
from apps.organisations.models import Location

MAX_ADDRESS_LENGTH = 400
FULL_ADDRESS = re.compile(
    r"(?P<street>.+), ?(?P<city>[^,\d]+?),? (?P<state>[A-Z]{2}),? "
    r"(?P<postcode>\d{5}(?:-\d{4})?|[A-Z]\d[A-Z] ?\d[A-Z]\d)"
    r"(?:,? (?:USA?|United States|Canada))?",
    re.IGNORECASE,
)
STREET_ABBREVIATIONS = {
    "avenue": "ave",
    "boulevard": "blvd",
    "court": "ct",
    "drive": "dr",
    "highway": "hwy",
    "lane": "ln",
    "parkway": "pkwy",
    "place": "pl",
    "road": "rd",
    "square": "sq",
    "street": "st",
    "suite": "ste",
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
    "avenida": "av",
}


class AddressKey(NamedTuple):
    street: str
    postcode: str


def build_address_key(location: Location) -> AddressKey:
    """Return a key that is equal for "12 West 4th Street" and "12 W. 4th St"."""
    words = re.findall(r"\w+", normalize_text(location.street))
    return AddressKey(
        " ".join(STREET_ABBREVIATIONS.get(word, word) for word in words),
        normalize_area_postcode(location.postcode),
    )


def split_full_address(row: Row) -> Row:
    """Spread "1 Main St, Boston, MA 02134" over the columns of a row without a ZIP."""
    text = "\n".join(str(row.cells.get(column, "")) for column in (STREET, CITY))
    if POSTCODE in row.cells or len(text) > MAX_ADDRESS_LENGTH:
        return row
    lines = (" ".join(line.split()).rstrip(",") for line in text.splitlines())
    address = FULL_ADDRESS.fullmatch(", ".join(filter(None, lines)))
    if address is None:
        return row
    cells = dict(zip((STREET, CITY, STATE, POSTCODE), address.groups(), strict=True))
    # The copy shares `errors` with `row`.
    return replace(row, cells={**row.cells, **cells})
