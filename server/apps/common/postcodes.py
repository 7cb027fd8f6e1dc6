import re

from django.utils.text import Truncator
from django.utils.translation import gettext

from apps.common.errors import InvalidFieldError

AREA_POSTCODE = re.compile(r"[A-Za-z0-9][A-Za-z0-9 -]{0,8}[A-Za-z0-9]")
ZIP_PLUS_FOUR = re.compile(r"(?P<zip_code>\d{5})\d{4}")
# British and Canadian postcodes, whose first half names a district.
DISTRICT_POSTCODE = re.compile(
    r"(?P<district>[A-Z]{1,2}\d[A-Z\d]?)(?P<unit>\d[A-Z][A-Z\d])"
)
DISTRICT_OR_POSTCODE = re.compile(r"[A-Z]{1,2}\d[A-Z\d]?(?: \d[A-Z][A-Z\d])?")
# For a country without an entry below: a number, or a mix of letters and digits.
ANY_POSTCODE = re.compile(r"\d{4,8}|(?=.*\d)(?=.*[A-Z]).+")
DIGIT_COUNTS_BY_COUNTRY = {
    **dict.fromkeys(["FO", "IS", "LS", "MG", "OM", "PG"], 3),
    **dict.fromkeys(["AT", "AU", "BE", "CH", "DK", "HU", "NO", "NZ", "PH", "ZA"], 4),
    **dict.fromkeys(["DE", "ES", "FI", "FR", "IT", "MX", "PR", "US"], 5),
    **dict.fromkeys(["CN", "CO", "IN", "SG"], 6),
}


def find_postcode_error(text: str, country: str | None) -> str | None:
    """Return the message for a `text` that is no postcode in `country`.

    A British or Canadian postcode is valid anywhere, for vendors across a border.
    """
    postcode = normalize_area_postcode(text) if AREA_POSTCODE.fullmatch(text) else ""
    if DISTRICT_OR_POSTCODE.fullmatch(postcode):
        return None
    digit_count = DIGIT_COUNTS_BY_COUNTRY.get(country or "")
    if digit_count:
        is_valid = postcode.isdigit() and len(postcode) == digit_count
        message = gettext("“%(text)s” is not a %(count)d-digit postal code.")
    else:
        is_valid = ANY_POSTCODE.fullmatch(postcode) is not None
        message = gettext("“%(text)s” is not a postal code.")
    if is_valid:
        return None
    return message % {"text": Truncator(text).chars(60), "count": digit_count}


def validate_address_postcode(text: str, *, country: str, field_name: str) -> None:
    """Validate `text` where the format is known. Some countries have no postcodes."""
    is_format_known = country in ("CA", "GB", *DIGIT_COUNTS_BY_COUNTRY)
    if is_format_known and (message := find_postcode_error(text, country)):
        raise InvalidFieldError(field_name, message)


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
