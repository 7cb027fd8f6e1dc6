import pytest

from apps.accounts.tests.clients import create_client
from apps.organisations.regions import get_countries


def get_united_states(language):
    headers = {"Accept-Language": language}
    regions = create_client().get("/auth/regions", headers=headers).json()
    return next(country for country in regions["countries"] if country["code"] == "US")


def test_countries_are_named_in_the_language_of_the_request():
    assert get_united_states("es")["name"] == "Estados Unidos"


def test_main_time_zones_of_a_country_come_first():
    cities = [zone["city"] for zone in get_united_states("en")["timezones"]]

    assert cities[:4] == ["New York", "Chicago", "Denver", "Los Angeles"]


def get_country(code):
    return next(country for country in get_countries("en") if country.code == code)


@pytest.mark.parametrize(
    ("keyword", "expected_code"),
    [
        ("San Francisco", "America/Los_Angeles"),
        ("PST", "America/Los_Angeles"),
        ("PDT", "America/Los_Angeles"),
        ("Miami", "America/New_York"),
        ("Illinois", "America/Chicago"),
    ],
)
def test_time_zone_has_its_places_and_abbreviations(keyword, expected_code):
    zones = get_country("US").timezones

    codes = [zone.code for zone in zones if keyword in zone.keywords.split(", ")]
    assert codes == [expected_code]


@pytest.mark.parametrize(
    ("country_code", "expected_code"),
    [("CA", "America/Toronto"), ("AU", "Australia/Sydney"), ("ES", "Europe/Madrid")],
)
def test_default_time_zone_is_the_most_populous(country_code, expected_code):
    assert get_country(country_code).default_timezone == expected_code
