"""Countries, currencies and time zones, from the tz database and Babel."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo, available_timezones

from babel import Locale
from babel.dates import get_timezone_location, get_timezone_name
from babel.numbers import get_currency_name, get_territory_currencies
from django.utils import timezone
from django.utils.text import capfirst

from apps.common.text import normalize_text


@dataclass(frozen=True)
class TimeZone:
    code: str
    city: str
    name: str
    keywords: str


@dataclass(frozen=True)
class Country:
    code: str
    name: str
    currency: str
    timezones: list[TimeZone]
    default_timezone: str


@dataclass(frozen=True)
class Currency:
    code: str
    name: str


@cache
def get_countries(language: str) -> list[Country]:
    """Return the countries that have a currency, sorted by name in `language`."""
    locale = Locale(language)
    countries = [
        Country(
            code=code,
            name=locale.territories[code],
            currency=currencies[0],
            timezones=_describe_timezones(timezone_codes, locale),
            default_timezone=_find_most_populous_timezone(timezone_codes),
        )
        for code, timezone_codes in _read_timezone_codes_by_country().items()
        if (currencies := get_territory_currencies(code))
    ]
    return sorted(countries, key=lambda country: normalize_text(country.name))


@cache
def get_currencies(language: str) -> list[Currency]:
    """Return the currencies in use today, sorted by name in `language`."""
    codes = {
        code
        for country in get_countries(language)
        for code in get_territory_currencies(country.code)
    }
    currencies = [
        Currency(code, capfirst(get_currency_name(code, locale=language)))
        for code in codes
    ]
    return sorted(currencies, key=lambda currency: normalize_text(currency.name))


@cache
def get_timezone_codes() -> set[str]:
    """Return every IANA name, including the older aliases that devices report."""
    # These two files are in the tz directory but name no time zone.
    return available_timezones() - {"Factory", "localtime"}


def _read_timezone_codes_by_country() -> dict[str, list[str]]:
    codes_by_country = defaultdict(list)
    table = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8")
    for line in table.splitlines():
        if not line.startswith("#"):
            country_code, _coordinates, timezone_code, *_comment = line.split("\t")
            codes_by_country[country_code].append(timezone_code)
    return codes_by_country


@cache
def _read_places_by_timezone() -> dict[str, str]:
    """Return the place names of each time zone code, the most populous zone first."""
    table = files(__package__).joinpath("timezone_places.tsv").read_text("utf-8")
    return dict(
        line.split("\t") for line in table.splitlines() if not line.startswith("#")
    )


def _find_most_populous_timezone(codes: list[str]) -> str:
    ranked_codes = (code for code in _read_places_by_timezone() if code in codes)
    return next(ranked_codes, codes[0])


def _describe_timezones(codes: list[str], locale: Locale) -> list[TimeZone]:
    """Describe `codes`, with one city per zone name first: Chicago before Knox."""
    zones = [_describe_timezone(code, locale) for code in codes]
    first_zone_by_name = {zone.name: zone for zone in reversed(zones)}
    return sorted(zones, key=lambda zone: zone != first_zone_by_name[zone.name])


def _describe_timezone(code: str, locale: Locale) -> TimeZone:
    zone = ZoneInfo(code)
    return TimeZone(
        code=code,
        city=get_timezone_location(zone, locale=locale, return_city=True),
        name=capfirst(get_timezone_name(zone, locale=locale)),
        keywords=", ".join(
            [*_list_abbreviations(zone), _read_places_by_timezone().get(code, "")]
        ),
    )


def _list_abbreviations(zone: ZoneInfo) -> list[str]:
    """Return names such as PDT, PST and PT, but no offset such as +03."""
    year = timezone.now().year
    names = {
        get_timezone_name(zone, width="short", locale="en"),
        *(datetime(year, month, 1, tzinfo=zone).strftime("%Z") for month in (1, 7)),
    }
    return sorted(filter(str.isalpha, names))
