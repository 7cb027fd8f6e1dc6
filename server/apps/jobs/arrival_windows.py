"""The arrival windows that a vendor is offered for a call-out."""

from datetime import date, datetime, time, timedelta

from django.utils import timezone

from apps.jobs.enums import Urgency
from apps.jobs.models import Job
from apps.jobs.periods import ONE_DAY, Period, get_earliest_arrival

# The start and end of each window, in hours from now.
EMERGENCY_WINDOW_HOURS = ((0, 1), (1, 2), (2, 4), (4, 8))
# The start and end of each window, as hours of the location's day.
STANDARD_WINDOW_HOURS = ((7, 10), (10, 13), (13, 16), (16, 19))
SUGGESTION_COUNT = 4


def suggest_windows(job: Job) -> list[Period]:
    """Return the next hours for an emergency, else preferred and standard windows."""
    if job.urgency == Urgency.EMERGENCY:
        return _list_emergency_windows()
    today = job.location.get_local_date()
    windows = [
        *list_preferred_windows(job),
        *list_standard_windows(job, today),
        *list_standard_windows(job, today + ONE_DAY),
    ]
    return list(dict.fromkeys(windows))[:SUGGESTION_COUNT]


def list_preferred_windows(job: Job) -> list[Period]:
    return _exclude_started(
        [Period.from_iso_strings(**window) for window in job.preferred_windows]
    )


def list_standard_windows(job: Job, day: date) -> list[Period]:
    zone = job.location.zone
    return _exclude_started(
        [
            Period(
                datetime.combine(day, time(start_hour), zone),
                datetime.combine(day, time(end_hour), zone),
            )
            for start_hour, end_hour in STANDARD_WINDOW_HOURS
        ]
    )


def _list_emergency_windows() -> list[Period]:
    earliest_start = get_earliest_arrival()
    return [
        Period(
            earliest_start + timedelta(hours=start_hours),
            earliest_start + timedelta(hours=end_hours),
        )
        for start_hours, end_hours in EMERGENCY_WINDOW_HOURS
    ]


def _exclude_started(windows: list[Period]) -> list[Period]:
    return [window for window in windows if window.start > timezone.now()]
