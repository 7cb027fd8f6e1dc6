from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from django.utils import timezone
from django.utils.translation import gettext as _

from apps.common.errors import ConflictError, ForbiddenError
from apps.jobs.enums import JobAction
from apps.jobs.models import Job, JobEvent
from apps.jobs.notifications import broadcast_event
from apps.jobs.workflow.derived_columns import update_derived_columns
from apps.jobs.workflow.state import JobState
from apps.jobs.workflow.table import TRANSITIONS, Transition


def get_allowed_actions(state: JobState) -> list[JobAction]:
    return [
        action
        for action, transition in TRANSITIONS.items()
        if _has_role(state, transition)
        and state.job.status in transition.targets
        and all(condition.is_met(state) for condition in transition.requires)
    ]


def check_transition(state: JobState, action: JobAction) -> None:
    """Raise the reason why `action` is not among the allowed actions, if any."""
    transition = TRANSITIONS[action]
    if not _has_role(state, transition):
        raise ForbiddenError
    if state.job.status not in transition.targets:
        raise ConflictError(
            "wrong_status", _("That isn't possible at this stage of the job.")
        )
    for condition in transition.requires:
        if not condition.is_met(state):
            raise condition.error_class(condition.code, condition.message)


@contextmanager
def apply_transition(
    state: JobState, action: JobAction, *, note: str = ""
) -> Iterator[JobEvent]:
    """Apply `action` to a state from `lock_job`, around the action's own writes.

    The block sees the job in its new status and may add details to the yielded
    event, whose `created_at` is the time of the change.
    """
    check_transition(state, action)
    job, transition = state.job, TRANSITIONS[action]
    event = JobEvent(
        job=job,
        assignment=job.assignment,
        kind=transition.event_kind,
        actor=state.user,
        note=note,
        created_at=get_change_time(job),
    )
    job.status = transition.targets[job.status]
    yield event
    record_change(state, event)


def get_change_time(job: Job) -> datetime:
    """Return now, but after the job's last change even if servers' clocks differ."""
    return max(timezone.now(), job.updated_at + timedelta.resolution)


def record_change(state: JobState, event: JobEvent) -> None:
    """Save the job with its event. Every change to a job ends here."""
    update_derived_columns(state, changed_at=event.created_at)
    state.job.save()
    event.save()
    broadcast_event(event)


def _has_role(state: JobState, transition: Transition) -> bool:
    return state.user is None or state.user.role in transition.roles
