from collections.abc import Iterator
from contextlib import contextmanager
from copy import copy
from datetime import datetime, timedelta

from django.utils import timezone

from apps.common.errors import ConflictError, ForbiddenError
from apps.jobs.enums import JobAction
from apps.jobs.models import Job, JobEvent
from apps.jobs.notifications import broadcast_event
from apps.jobs.workflow.derived_columns import update_derived_columns
from apps.jobs.workflow.state import JobState
from apps.jobs.workflow.table import TRANSITIONS, Transition


def get_allowed_actions(state: JobState) -> list[JobAction]:
    return [action for action in TRANSITIONS if is_action_allowed(state, action)]


def is_action_allowed(state: JobState, action: JobAction) -> bool:
    transition = TRANSITIONS[action]
    return (
        _has_permission(state, transition)
        and state.job.status in transition.targets
        and all(condition.is_met(state) for condition in transition.requires)
    )


def check_transition(state: JobState, action: JobAction) -> None:
    """Raise the ApiError that explains why `state` disallows `action`, if it does."""
    transition = TRANSITIONS[action]
    if not _has_permission(state, transition):
        raise ForbiddenError
    if state.job.status not in transition.targets:
        raise ConflictError(
            transition.wrong_status_code, transition.wrong_status_message
        )
    for condition in transition.requires:
        if not condition.is_met(state):
            raise condition.error_class(condition.code, condition.message)


@contextmanager
def apply_transition(
    state: JobState,
    action: JobAction,
    *,
    note: str = "",
    outer_event: JobEvent | None = None,
) -> Iterator[JobEvent]:
    """Apply `action` to a `state` from `lock_job`, around the action's own writes.

    Nothing else sets a job's status. The block sees the new status and may add
    details to the yielded event, whose `created_at` is the time of the change.

    A transition nested in another's block passes that block's `outer_event`. The two
    are recorded as one event, with the outer actor and the nested event kind.
    """
    check_transition(state, action)
    job, transition = state.job, TRANSITIONS[action]
    event = outer_event or JobEvent(
        job=job,
        assignment=job.assignment,
        actor=state.user,
        note=note,
        created_at=get_change_time(job),
    )
    event.kind = transition.event_kind
    job.status = transition.targets[job.status]
    yield event
    if outer_event is None:
        record_change(state, event)


def get_change_time(job: Job) -> datetime:
    """Return the current time, but later than `job.updated_at` despite clock skew."""
    return max(timezone.now(), job.updated_at + timedelta.resolution)


def record_change(state: JobState, event: JobEvent) -> None:
    """Save `state.job` with `event`. Every change to a job calls this function."""
    previous_job = copy(state.job)
    update_derived_columns(state, changed_at=event.created_at)
    state.job.save()
    event.technician_id = state.job.technician_id
    event.save()
    broadcast_event(event, previous_job=previous_job)


def _has_permission(state: JobState, transition: Transition) -> bool:
    if transition.permission_condition and not transition.permission_condition(state):
        return False
    return state.user is None or transition.permission in state.user.permissions
