import pytest

from apps.common.postcodes import (
    get_covering_area_postcodes,
    normalize_area_postcode,
    normalize_postcode,
)


def is_covered(address_postcode, area_postcode):
    covering_postcodes = get_covering_area_postcodes(address_postcode)
    return normalize_area_postcode(area_postcode) in covering_postcodes


def test_address_postcode_is_trimmed_and_in_upper_case():
    assert normalize_postcode(" sw1a  1aa ") == "SW1A 1AA"


@pytest.mark.parametrize(
    ("address_postcode", "area_postcode"),
    [
        ("10013-1234", "10013"),
        ("10013", "10013-1234"),
        ("100131234", "10013"),
        ("sw1a1aa", "SW1A 1AA"),
        ("SW1A 1AA", "sw1a"),
        ("M5V 3L9", "M5V"),
        ("1011 AB", "1011ab"),
        ("01310-100", "01310100"),
    ],
)
def test_area_covers_address_in_any_spelling(address_postcode, area_postcode):
    assert is_covered(address_postcode, area_postcode)


@pytest.mark.parametrize(
    ("address_postcode", "area_postcode"),
    [("10013", "1001"), ("02134", "2134"), ("E14 5AB", "E1")],
)
def test_area_does_not_cover_a_similar_postcode(address_postcode, area_postcode):
    assert not is_covered(address_postcode, area_postcode)
