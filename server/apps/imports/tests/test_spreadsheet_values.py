from datetime import date
from decimal import Decimal

import pytest

from apps.imports.spreadsheets.rows import InvalidRowError
from apps.imports.spreadsheets.values import parse_amount, parse_date, parse_postcodes


@pytest.mark.parametrize(
    "cell",
    [
        "1250.5",
        "1250,50",
        "1,250.50",
        "1.250,50",
        "1\u202f250,50",
        "$1,250.50",
        "US$ 1250.50",
        "1250.50 usd",
        "$1250.50/hr",
        Decimal("1250.495"),
    ],
)
def test_amount_is_read_in_any_usual_spelling(cell):
    assert parse_amount(cell, currency="USD") == Decimal("1250.50")


def test_comma_after_a_dollar_sign_separates_thousands():
    assert parse_amount("$3,000", currency="USD") == 3000


@pytest.mark.parametrize("cell", ["1,250", "1.250", "1,250 USD"])
def test_amount_with_an_ambiguous_separator_is_rejected(cell):
    with pytest.raises(InvalidRowError, match=f"“{cell}” could be thousands"):
        parse_amount(cell, currency="USD")


@pytest.mark.parametrize(
    "cell", ["n/a", "NaN", "-5", "(5)", "90-110", "90 110 130", "1,250,50", "#REF!"]
)
def test_text_that_is_not_one_amount_is_rejected(cell):
    with pytest.raises(InvalidRowError, match="is not an amount"):
        parse_amount(cell, currency="USD")


@pytest.mark.parametrize("cell", [Decimal(-1), "1000000000"])
def test_amount_out_of_range_is_rejected(cell):
    with pytest.raises(InvalidRowError, match="must be between"):
        parse_amount(cell, currency="USD")


@pytest.mark.parametrize("cell", ["€95", "CA$95", "95 MXN"])
def test_amount_in_another_currency_is_rejected(cell):
    with pytest.raises(InvalidRowError, match="is not in USD"):
        parse_amount(cell, currency="USD")


@pytest.mark.parametrize(
    "cell", ["07030, 10013", "07030;10013", "07030 10013", "07030\n10013-2201"]
)
def test_postcodes_are_split_at_any_usual_separator(cell):
    assert parse_postcodes(cell, country="US") == ["07030", "10013"]


def test_space_inside_a_postcode_does_not_split_it():
    assert parse_postcodes("sw1a 1aa, E14", country="GB") == ["SW1A 1AA", "E14"]


@pytest.mark.parametrize("cell", ["7030", Decimal(7030), Decimal(70301234)])
def test_leading_zero_of_a_single_postcode_is_restored(cell):
    assert parse_postcodes(cell, country="US") == ["07030"]


def test_postcode_of_a_four_digit_country_is_not_padded():
    assert parse_postcodes("2000", country="AU") == ["2000"]


@pytest.mark.parametrize(
    "cell", ["100", "10013, 1001", "10001-10010", "Brooklyn", Decimal(1001310014)]
)
def test_malformed_five_digit_postcode_is_rejected(cell):
    with pytest.raises(InvalidRowError, match="is not a 5-digit postal code"):
        parse_postcodes(cell, country="US")


@pytest.mark.parametrize(
    ("country", "expected_date"), [("US", date(2024, 1, 2)), ("MX", date(2024, 2, 1))]
)
def test_ambiguous_date_is_read_by_country(country, expected_date):
    assert parse_date("01/02/2024", country=country) == expected_date


@pytest.mark.parametrize("country", ["US", "MX"])
@pytest.mark.parametrize(
    "cell",
    [
        "2024-04-03",
        "2024/4/3 00:00",
        "3-Apr-24",
        "April 3rd, 2024",
        "3 de abril de 2024",
    ],
)
def test_unambiguous_date_is_the_same_in_every_country(cell, country):
    assert parse_date(cell, country=country) == date(2024, 4, 3)


@pytest.mark.parametrize(
    "cell", ["2024", "March 2024", "3/4", "02/30/2024", "unknown", Decimal(1200)]
)
def test_incomplete_or_impossible_date_is_rejected(cell):
    with pytest.raises(InvalidRowError, match="is not a date"):
        parse_date(cell, country="US")


@pytest.mark.parametrize(
    ("cell", "country"), [("14/03/2021", "US"), ("03/14/2021", "MX")]
)
def test_date_in_the_order_of_another_country_is_rejected(cell, country):
    with pytest.raises(InvalidRowError, match="has day and month swapped"):
        parse_date(cell, country=country)


@pytest.mark.parametrize("cell", ["44259", Decimal(44259)])
def test_date_that_lost_its_format_is_read(cell):
    assert parse_date(cell, country="US") == date(2021, 3, 4)
