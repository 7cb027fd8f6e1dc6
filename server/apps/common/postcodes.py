import re

AREA_POSTCODE = re.compile(r"^[A-Za-z0-9][A-Za-z0-9 -]{0,8}[A-Za-z0-9]$")
ZIP_PLUS_FOUR = re.compile(r"(?P<zip_code>\d{5})\d{4}")
# British and Canadian postcodes, whose first half names a district.
DISTRICT_POSTCODE = re.compile(
    r"(?P<district>[A-Z]{1,2}\d[A-Z\d]?)(?P<unit>\d[A-Z][A-Z\d])"
)


def normalize_postcode(postcode: str) -> str:
    """Return `postcode` in upper case, with single spaces."""
    return " ".join(postcode.upper().split())


def normalize_area_postcode(postcode: str) -> str:
    """Return the canonical form in which a service area stores `postcode`."""
    compact_postcode = re.sub(r"[\s-]", "", postcode.upper())
    if match := ZIP_PLUS_FOUR.fullmatch(compact_postcode):
        return match["zip_code"]
    if match := DISTRICT_POSTCODE.fullmatch(compact_postcode):
        return f"{match['district']} {match['unit']}"
    return compact_postcode


def get_covering_area_postcodes(postcode: str) -> list[str]:
    """Return the service area entries that cover an address with `postcode`."""
    area_postcode = normalize_area_postcode(postcode)
    district, _, unit = area_postcode.partition(" ")
    return [area_postcode, district] if unit else [area_postcode]
