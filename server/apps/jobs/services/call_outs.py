"""An emergency's acceptance, first quote and arrival window in one step."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.jobs.enums import JobAction
from apps.jobs.periods import Period, get_earliest_arrival
from apps.jobs.pricing.default_lines import build_call_out_lines
from apps.jobs.pricing.lines import Line, Totals, calculate_totals
from apps.jobs.services.assignments import record_acceptance
from apps.jobs.services.quotes import add_quote
from apps.jobs.workflow.state import JobState, load_job, lock_job
from apps.jobs.workflow.transitions import check_transition

# The start and end of each suggested window, in hours from now.
ARRIVAL_WINDOW_HOURS = ((0, 1), (1, 2), (2, 4), (4, 8))


@dataclass(frozen=True)
class CallOutOption:
    arrival_window: Period
    lines: list[Line]
    totals: Totals


def get_call_out_options(*, user: User, job_id: UUID) -> list[CallOutOption]:
    """Return priced arrival windows for `job_id`, from the next quarter hour."""
    state = load_job(user=user, job_id=job_id)
    check_transition(state, JobAction.SEND_CALL_OUT)
    earliest_start = get_earliest_arrival()
    options = []
    for start_hours, end_hours in ARRIVAL_WINDOW_HOURS:
        window = Period(
            earliest_start + timedelta(hours=start_hours),
            earliest_start + timedelta(hours=end_hours),
        )
        lines = build_call_out_lines(state, window.start)
        totals = calculate_totals(lines, state.job.location.tax_rate)
        options.append(CallOutOption(window, lines, totals))
    return options


@transaction.atomic
def send_call_out(*, user: User, job_id: UUID, arrival_window: Period) -> JobState:
    state = lock_job(user=user, job_id=job_id)
    check_transition(state, JobAction.SEND_CALL_OUT)
    if state.assignment.accepted_at is None:
        record_acceptance(state)
    lines = build_call_out_lines(state, arrival_window.start)
    add_quote(state, JobAction.SEND_CALL_OUT, lines, arrival_window=arrival_window)
    return state
