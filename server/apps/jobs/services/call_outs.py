"""A diagnosis visit's acceptance, quote and arrival window in one step."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.jobs.arrival_windows import (
    list_preferred_windows,
    list_standard_windows,
    suggest_windows,
)
from apps.jobs.enums import JobAction
from apps.jobs.periods import Period
from apps.jobs.pricing.default_lines import build_call_out_lines
from apps.jobs.pricing.lines import Line, Totals, calculate_totals
from apps.jobs.services.assignments import record_acceptance
from apps.jobs.services.quotes import add_quote
from apps.jobs.workflow.state import JobState, load_job, lock_job
from apps.jobs.workflow.transitions import check_transition


@dataclass(frozen=True)
class CallOutOption:
    arrival_window: Period
    is_preferred: bool
    lines: list[Line]
    totals: Totals


def get_call_out_options(
    *, user: User, job_id: UUID, day: date | None = None
) -> list[CallOutOption]:
    """Return the priced arrival windows of `day`, or else the suggested ones."""
    state = load_job(user=user, job_id=job_id)
    check_transition(state, JobAction.SEND_CALL_OUT)
    job = state.job
    windows = list_standard_windows(job, day) if day else suggest_windows(job)
    preferred_windows = list_preferred_windows(job)
    options = []
    for window in windows:
        lines = build_call_out_lines(state, window.start)
        totals = calculate_totals(
            lines, job.location.tax_rate, is_labour_taxed=job.location.is_labour_taxed
        )
        options.append(
            CallOutOption(window, window in preferred_windows, lines, totals)
        )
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
