from datetime import UTC, datetime

import pytest
from django.db import connection

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2027-01-09 20:30:00-05", datetime(2027, 1, 10, 1, 30, tzinfo=UTC)),
        ("2027-01-09 20:30:00.12Z", datetime(2027, 1, 9, 20, 30, 0, 120_000, UTC)),
        ("0001-01-01 00:00:00.000001Z", datetime(1, 1, 1, 0, 0, 0, 1, UTC)),
    ],
)
def test_timestamp_loads_in_utc(text, expected):
    with connection.cursor() as cursor:
        cursor.execute("SELECT %s::timestamptz", [text])
        (timestamp,) = cursor.fetchone()

    assert (timestamp, timestamp.tzinfo) == (expected, UTC)
