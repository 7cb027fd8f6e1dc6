"""Whether a job's next step is one that a given user can take."""

from django.db.models import Q

from apps.accounts.models import User
from apps.common.money import ZERO
from apps.common.permissions import Permission
from apps.common.roles import Role
from apps.jobs.enums import OFFICE_STEPS, PARTY_BY_NEXT_STEP, JobParty, NextStep
from apps.jobs.models import Job

_PARTY_BY_ROLE: dict[str, JobParty] = {
    Role.REQUESTER: JobParty.RESTAURANT,
    Role.APPROVER: JobParty.RESTAURANT,
    Role.VENDOR: JobParty.VENDOR,
    Role.COORDINATOR: JobParty.COORDINATOR,
}

# The steps of JobParty.APPROVER, to which `spending_limit` applies.
_PERMISSION_BY_SPENDING_STEP: dict[str, Permission] = {
    NextStep.APPROVE_QUOTE: Permission.DECIDE_QUOTES,
    NextStep.APPROVE_CHANGE_ORDER: Permission.DECIDE_QUOTES,
    NextStep.APPROVE_INVOICE: Permission.APPROVE_INVOICES,
    NextStep.PAY_INVOICE: Permission.PAY_INVOICES,
}


def is_waiting_for(job: Job, user: User) -> bool:
    if job.next_step in _list_spending_steps(user) and not job.has_payment_notice:
        return user.is_within_spending_limit(job.amount or ZERO)
    return job.next_step in _list_party_steps(user)


def build_waiting_filter(user: User) -> Q:
    """Match the jobs for which `is_waiting_for(job, user)` is true."""
    is_waiting = Q(next_step__in=_list_party_steps(user))
    if spending_steps := _list_spending_steps(user):
        is_waiting |= Q(
            user.build_spending_limit_filter("amount"),
            next_step__in=spending_steps,
            has_payment_notice=False,
        )
    return is_waiting


def _list_party_steps(user: User) -> list[str]:
    user_party = _PARTY_BY_ROLE[user.role]
    excluded_steps = OFFICE_STEPS if user.is_technician else ()
    return [
        step
        for step, party in PARTY_BY_NEXT_STEP.items()
        if party == user_party and step not in excluded_steps
    ]


def _list_spending_steps(user: User) -> list[str]:
    if user.role != Role.APPROVER:
        return []
    return [
        step
        for step, permission in _PERMISSION_BY_SPENDING_STEP.items()
        if user.has_permission(permission)
    ]
