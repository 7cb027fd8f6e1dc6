from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from apps.jobs.periods import Period

NEW_YORK = ZoneInfo("America/New_York")


@pytest.mark.parametrize(
    ("start", "end", "standard_minutes", "after_hours_minutes"),
    [
        ("2027-01-11T07:00", "2027-01-11T19:00", 720, 0),
        ("2027-01-11T06:59", "2027-01-11T08:00", 60, 1),
        ("2027-01-11T18:00", "2027-01-11T19:01", 60, 1),
        ("2027-01-11T19:00", "2027-01-12T07:00", 0, 720),
        ("2027-01-11T18:00", "2027-01-12T08:00", 120, 720),
        pytest.param("2027-03-13T23:00", "2027-03-14T08:00", 60, 420, id="spring"),
        pytest.param("2027-11-06T23:00", "2027-11-07T08:00", 60, 540, id="autumn"),
    ],
)
def test_period_splits_at_local_07_00_and_19_00(
    start, end, standard_minutes, after_hours_minutes
):
    period = Period(
        datetime.fromisoformat(start).replace(tzinfo=NEW_YORK),
        datetime.fromisoformat(end).replace(tzinfo=NEW_YORK),
    )

    standard_time = period.get_standard_time(NEW_YORK)

    assert standard_time == timedelta(minutes=standard_minutes)
    assert period.duration - standard_time == timedelta(minutes=after_hours_minutes)
