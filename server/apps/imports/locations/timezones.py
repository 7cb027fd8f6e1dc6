"""Finds a location's time zone from its address, or from a name such as "Eastern"."""

import re
from collections import defaultdict
from collections.abc import Sequence

from django.conf import settings
from django.utils.translation import gettext as _

from apps.common.postcodes import normalize_area_postcode
from apps.common.text import normalize_text
from apps.imports.locations.zip_ranges import list_zip_timezone_codes
from apps.imports.spreadsheets.files import Cell
from apps.imports.spreadsheets.rows import InvalidRowError, quote_value
from apps.organisations.regions import Country, get_countries, get_timezone_codes

IGNORED_WORDS = {"time", "zone", "standard", "daylight", "hora", "de", "del", "la"}
# Everyday Spanish names that Babel lacks.
ZONE_NAME_ALIASES = {"este": "eastern", "centro": "central", "montana": "mountain"}
# The first letters of the Canadian postcodes that lie in a single zone.
CANADIAN_CODES_BY_LETTER = {
    **dict.fromkeys("BC", "America/Halifax"),
    **dict.fromkeys("HJKLMN", "America/Toronto"),
    "E": "America/Moncton",
    "R": "America/Winnipeg",
    "T": "America/Edmonton",
}


class TimeZoneIndex:
    """The time zones of one country, by name, abbreviation and large city."""

    def __init__(self, country_code: str) -> None:
        self._country = _get_country(country_code, "en")
        self._names_by_code = {
            zone.code: _normalize_zone_name(zone.name)
            for zone in self._country.timezones
        }
        self._codes_by_key: dict[str, list[str]] = defaultdict(list)
        for language, _name in settings.LANGUAGES:
            for zone in _get_country(country_code, language).timezones:
                for name in (zone.name, zone.city, *zone.keywords.split(",")):
                    if key := _normalize_zone_name(name):
                        self._codes_by_key[key].append(zone.code)

    def list_by_address(self, *, city: str, state: str, postcode: str) -> list[str]:
        """Return the codes of the zones in which the address may lie."""
        if self._country.code == "US":
            return list_zip_timezone_codes(
                normalize_area_postcode(postcode), state=state
            )
        if self._country.code == "CA" and postcode[0] in CANADIAN_CODES_BY_LETTER:
            return [CANADIAN_CODES_BY_LETTER[postcode[0]]]
        if self._is_one_zone(list(self._names_by_code)):
            return [self._country.default_timezone]
        codes = self._codes_by_key.get(_normalize_zone_name(city), [])
        return codes[:1] if self._is_one_zone(codes) else []

    def parse_name(self, cell: Cell, *, preferred_codes: Sequence[str | None]) -> str:
        """Return the code that `cell` names.

        `preferred_codes` decide between zones of one name, such as Denver and Phoenix.
        """
        text = str(cell)
        # "EST" is a code too, but of a zone without daylight saving time.
        if "/" in text and text in get_timezone_codes():
            return text
        city_or_name = text.rpartition("/")[2]
        codes = self._codes_by_key.get(_normalize_zone_name(city_or_name), [])
        for code in preferred_codes:
            if code and code in codes:
                return code
        if not self._is_one_zone(codes):
            raise InvalidRowError(
                _("%(value)s is not a time zone. Name it, or a large city that has it.")
                % {"value": quote_value(cell)}
            )
        default_code = self._country.default_timezone
        return default_code if default_code in codes else codes[0]

    def _is_one_zone(self, codes: Sequence[str]) -> bool:
        return len({self._names_by_code[code] for code in codes}) == 1


def _get_country(code: str, language: str) -> Country:
    return next(country for country in get_countries(language) if country.code == code)


def _normalize_zone_name(name: str) -> str:
    words = re.findall(r"[^\W_]+", normalize_text(name))
    key = "".join(word for word in words if word not in IGNORED_WORDS)
    return ZONE_NAME_ALIASES.get(key, key)
