from dataclasses import replace

from apps.accounts.models import User
from apps.common.roles import AccessLevel, Role
from apps.jobs.enums import JobAction
from apps.jobs.workflow.state import JobState
from apps.jobs.workflow.transitions import is_action_allowed

MAX_DECIDER_COUNT = 3
# No state allows more than one of them.
DECISIONS = (JobAction.APPROVE_QUOTE, JobAction.APPROVE_INVOICE, JobAction.PAY_INVOICE)


def list_deciders(*, user: User, state: JobState) -> list[User]:
    """Return the teammates who can make a pending decision that `user` cannot."""
    decision = _find_pending_decision(state)
    if decision is None or user.organisation_id is None:
        return []
    if _can_decide(user, state, decision):
        return []
    approvers = User.objects.filter(role=Role.APPROVER).list_with_access(
        state.job.location.ownership
    )
    deciders = [member for member in approvers if _can_decide(member, state, decision)]
    return sorted(deciders, key=_get_sort_key)[:MAX_DECIDER_COUNT]


def _find_pending_decision(state: JobState) -> JobAction | None:
    for decision in DECISIONS:
        if is_action_allowed(state.as_system(), decision):
            return decision
    return None


def _can_decide(user: User, state: JobState, decision: JobAction) -> bool:
    return is_action_allowed(replace(state, user=user), decision)


def _get_sort_key(decider: User) -> tuple[bool, bool]:
    """Sort those with a phone first, and within each group the owners last."""
    return not decider.phone, decider.access_level == AccessLevel.OWNER
