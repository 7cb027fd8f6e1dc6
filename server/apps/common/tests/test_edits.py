from datetime import UTC, date, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import UUID

import pytest

from apps.common.edits import require_expected_values
from apps.common.errors import ConflictError

ID = UUID("6cda8c76-1c31-481e-b6f9-26c6b9d16796")


@pytest.mark.parametrize(
    ("current", "expected"),
    [
        (None, None),
        (Decimal("100.00"), "100"),
        (Decimal("40.712800"), 40.7128),
        (ID, str(ID).upper()),
        (date(2027, 1, 9), "2027-01-09"),
        (datetime(2027, 1, 9, 20, tzinfo=UTC), "2027-01-09T15:00:00.000-05:00"),
        (["10013", "10014"], ["10014", "10013"]),
        ([{"id": ID, "fee": Decimal(5)}], [{"fee": "5.00"}]),
    ],
)
def test_other_spelling_of_the_current_value_matches(current, expected):
    record = SimpleNamespace(field=current, name="New")

    with pytest.raises(ConflictError) as error:
        require_expected_values(record, {"field": expected, "name": "Old"})

    assert list(error.value.fields) == ["name"]


@pytest.mark.parametrize(
    ("current", "expected"),
    [
        (ID, None),
        (None, str(ID)),
        ("Gate code 4471", ""),
        (Decimal(0), "100.00"),
        (Decimal(0), "sNaN"),
        (["10013", "10014"], ["10013"]),
        (["10013", "10014"], ["10013", "10013"]),
        ([{"fee": Decimal(5)}], [{"fee": "6.00"}]),
    ],
)
def test_other_value_is_a_conflict(current, expected):
    with pytest.raises(ConflictError, match="edit_conflict"):
        require_expected_values(SimpleNamespace(field=current), {"field": expected})


def test_change_that_is_already_applied_is_no_conflict():
    record = SimpleNamespace(name="Mine", city="Theirs")

    with pytest.raises(ConflictError) as error:
        require_expected_values(
            record, {"name": "Old", "city": "Old"}, {"name": "Mine", "city": "Mine"}
        )

    assert list(error.value.fields) == ["city"]
