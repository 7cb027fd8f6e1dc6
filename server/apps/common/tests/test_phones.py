import pytest
from rest_framework.exceptions import ValidationError

from apps.common.fields import PhoneInputField


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("(212) 555-0100", "(212) 555-0100"),
        ("+44 (0)20 7946 0958", "+44 (0)20 7946 0958"),
        ("212-555-0100 x12", "212-555-0100 x12"),
        ("212-555-0100X12", "212-555-0100 x12"),
        ("212.555.0100, Ext. 12", "212.555.0100 x12"),
        ("212-555-0100 (ext 12)", "212-555-0100 x12"),
        ("2125550100,12", "2125550100 x12"),
        ("55 1234 5678 extensión 3", "55 1234 5678 x3"),
        ("tel:+1-212-555-0100;ext=12", "+1-212-555-0100 x12"),
        ("Office phone: 212-555-0100", "212-555-0100"),
        ("212-555-0100 (cell)", "212-555-0100"),
        ("\u202a+1\u00a0(212)\u00a0555\u20110100\u202c", "+1 (212) 555-0100"),
        ("２１２–５５５–０１００", "212-555-0100"),
        ("٢١٢٥٥٥٠١٠٠", "2125550100"),
        ("1-800-555-COLD", "1-800-555-2653"),
    ],
)
def test_typed_or_pasted_number_is_accepted(text, expected):
    assert PhoneInputField().run_validation(text) == expected


@pytest.mark.parametrize(
    "text",
    ["call me", "555-01", "0100 x123456", "2.12556E+09", "212-555-0100, 212-555-0101"],
)
def test_text_without_exactly_one_number_is_rejected(text):
    with pytest.raises(ValidationError):
        PhoneInputField().run_validation(text)
