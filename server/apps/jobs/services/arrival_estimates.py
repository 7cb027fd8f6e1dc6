from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import InvalidFieldError
from apps.jobs.enums import JobAction
from apps.jobs.services.visit_times import CLOCK_SKEW_TOLERANCE
from apps.jobs.technicians import set_actor_as_default_technician
from apps.jobs.workflow.state import JobState, lock_job
from apps.jobs.workflow.transitions import apply_transition, check_transition

MAX_TRAVEL_TIME = timedelta(hours=24)


@transaction.atomic
def send_arrival_estimate(
    *, user: User, job_id: UUID, expected_arrival_at: datetime
) -> JobState:
    """Set the estimate of `job_id`. `update_derived_columns` later clears it."""
    state = lock_job(user=user, job_id=job_id)
    job = state.job
    check_transition(state, JobAction.SEND_ARRIVAL_ESTIMATE)
    if expected_arrival_at == job.expected_arrival_at:
        return state
    with apply_transition(state, JobAction.SEND_ARRIVAL_ESTIMATE) as event:
        _validate_estimate(expected_arrival_at, now=event.created_at)
        set_actor_as_default_technician(event)
        job.expected_arrival_at = event.visit_start = expected_arrival_at
        job.arrival_estimate_sent_at = event.created_at
    return state


def _validate_estimate(expected_arrival_at: datetime, *, now: datetime) -> None:
    if expected_arrival_at < now - CLOCK_SKEW_TOLERANCE:
        raise InvalidFieldError(
            "expected_arrival_at", _("Choose a time that hasn't passed.")
        )
    if expected_arrival_at > now + MAX_TRAVEL_TIME:
        raise InvalidFieldError(
            "expected_arrival_at", _("Choose a time within the next 24 hours.")
        )
