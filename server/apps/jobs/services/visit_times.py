"""Validation of the times that a phone reports for a visit."""

from datetime import date, datetime, timedelta

from django.utils import timezone
from django.utils.translation import gettext as _

from apps.common.errors import ConflictError, InvalidFieldError
from apps.jobs.models import Appointment
from apps.jobs.periods import Period
from apps.jobs.workflow.state import JobState

# How far a phone's clock may differ from the server's, or from another phone's.
CLOCK_SKEW_TOLERANCE = timedelta(minutes=5)
MAX_PARTS_DELAY = timedelta(days=365)


class VisitAlreadyRecordedError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            "visit_already_recorded", _("This visit has already been recorded.")
        )


def validate_occurred_at(state: JobState, occurred_at: datetime) -> None:
    if occurred_at > timezone.now() + CLOCK_SKEW_TOLERANCE:
        raise InvalidFieldError(
            "occurred_at", _("That time is in the future. Check your phone's clock.")
        )
    accepted_at = state.job.accepted_at
    if accepted_at and occurred_at < accepted_at:
        raise InvalidFieldError(
            "occurred_at",
            _("That time is before the job was accepted. Check your phone's clock."),
        )


def resolve_start_time(state: JobState, occurred_at: datetime) -> datetime:
    """Return `occurred_at`, clamped between the last visit's finish and now."""
    started_at = min(occurred_at, timezone.now())
    last_finished_at = _get_last_finish_time(state)
    if last_finished_at is None:
        return started_at
    if started_at < last_finished_at - CLOCK_SKEW_TOLERANCE:
        raise VisitAlreadyRecordedError
    return max(started_at, last_finished_at)


def resolve_finish_time(state: JobState, occurred_at: datetime) -> datetime:
    """Return `occurred_at`, clamped between the active visit's start and now."""
    finished_at = min(occurred_at, timezone.now())
    last_finished_at = _get_last_finish_time(state)
    visit = state.active_visit
    if visit is None or visit.started_at is None:
        if last_finished_at:
            raise VisitAlreadyRecordedError
        return finished_at
    if finished_at >= visit.started_at - CLOCK_SKEW_TOLERANCE:
        return max(finished_at, visit.started_at)
    user = state.user
    if last_finished_at or (user and user.is_technician and visit.technician != user):
        # The report is of an earlier visit than the active one.
        raise VisitAlreadyRecordedError
    raise InvalidFieldError(
        "occurred_at",
        _("A visit can't end before it started. Check your phone's clock."),
    )


def validate_parts_date(
    parts_expected_on: date, *, finished_on: date, is_work_finished: bool
) -> None:
    if is_work_finished:
        raise InvalidFieldError(
            "parts_expected_on", _("Finished work can't be waiting for parts.")
        )
    if not finished_on <= parts_expected_on <= finished_on + MAX_PARTS_DELAY:
        raise InvalidFieldError(
            "parts_expected_on", _("Choose a day within a year after the visit.")
        )


def validate_worked_period(
    state: JobState, visit: Appointment, period: Period, *, now: datetime
) -> None:
    if period.end > now:
        raise InvalidFieldError("worked_period", _("A visit can't end in the future."))
    # The app sends whole minutes.
    if period.start < state.job.created_at.replace(second=0, microsecond=0):
        raise InvalidFieldError(
            "worked_period", _("A visit can't start before the job was requested.")
        )
    other_periods = [other.worked_period for other in state.visits if other != visit]
    if any(other and other.get_overlap(period) for other in other_periods):
        raise InvalidFieldError(
            "worked_period", _("That time overlaps another visit for this job.")
        )


def _get_last_finish_time(state: JobState) -> datetime | None:
    return max(
        (visit.finished_at for visit in state.visits if visit.finished_at), default=None
    )
