from apps.accounts.tests.clients import create_client


def get_united_states(language):
    headers = {"Accept-Language": language}
    regions = create_client().get("/auth/regions", headers=headers).json()
    return next(country for country in regions["countries"] if country["code"] == "US")


def test_countries_are_named_in_the_language_of_the_request():
    assert get_united_states("es")["name"] == "Estados Unidos"


def test_main_time_zones_of_a_country_come_first():
    cities = [zone["city"] for zone in get_united_states("en")["timezones"]]

    assert cities[:4] == ["New York", "Chicago", "Denver", "Los Angeles"]
