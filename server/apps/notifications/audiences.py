from collections.abc import Collection
from enum import Flag, auto

from django.db.models import Q

from apps.common.roles import RESTAURANT_ROLES, Role
from apps.notifications.models import Notification


class Audience(Flag):
    # The restaurant user who made the request.
    AUTHOR = auto()
    APPROVERS = auto()
    VENDOR = auto()
    COORDINATORS = auto()
    # The party that must take the job's next step.
    AWAITED_PARTY = auto()
    # The restaurant, the vendor or else the coordinators, and earlier message authors.
    THREAD_PARTICIPANTS = auto()
    RESTAURANT = AUTHOR | APPROVERS
    RESTAURANT_AND_VENDOR = RESTAURANT | VENDOR

    @property
    def roles(self) -> set[Role]:
        """Every role that a member of this audience can have."""
        return {role for member in self for role in _ROLES_BY_AUDIENCE[member]}


_ROLES_BY_AUDIENCE: dict[Audience, Collection[Role]] = {
    Audience.AUTHOR: RESTAURANT_ROLES,
    Audience.APPROVERS: [Role.APPROVER],
    Audience.VENDOR: [Role.VENDOR],
    Audience.COORDINATORS: [Role.COORDINATOR],
    Audience.AWAITED_PARTY: list(Role),
    Audience.THREAD_PARTICIPANTS: list(Role),
}

# Keyed by `Job.waits_for`.
_AUDIENCE_BY_PARTY = {
    "coordinator": Audience.COORDINATORS,
    "vendor": Audience.VENDOR,
    "restaurant": Audience.RESTAURANT,
    "approver": Audience.APPROVERS,
}


def resolve_audience(audience: Audience, notification: Notification) -> Audience:
    """Return the parties of `audience` for the job and actor of `notification`."""
    job, actor = notification.job, notification.actor
    # The dispatch address may be the actor's, so the actor's whole vendor is excluded.
    if actor and actor.vendor_id:
        audience &= ~Audience.VENDOR
    if job and Audience.AWAITED_PARTY in audience:
        audience |= _AUDIENCE_BY_PARTY[job.waits_for]
    if job and Audience.THREAD_PARTICIPANTS in audience:
        other_party = Audience.VENDOR if job.assignment_id else Audience.COORDINATORS
        audience |= Audience.RESTAURANT | other_party
    return audience


def build_user_filter(audience: Audience, notification: Notification) -> Q:
    """Match a resolved `audience` by role. `get_recipients` applies the scope."""
    job = notification.job
    users = Q(pk__in=[])
    if job and Audience.AUTHOR in audience:
        users |= Q(pk=job.created_by_id, role__in=RESTAURANT_ROLES)
    if Audience.APPROVERS in audience:
        users |= Q(role=Role.APPROVER)
    if Audience.VENDOR in audience:
        users |= Q(role=Role.VENDOR)
    if Audience.COORDINATORS in audience:
        users |= Q(role=Role.COORDINATOR)
    if job and Audience.THREAD_PARTICIPANTS in audience:
        messages = job.messages.exclude(author__role=Role.VENDOR)
        # As a subquery inside the OR, these IDs would force a scan of all users.
        users |= Q(pk__in=set(messages.values_list("author_id", flat=True).distinct()))
    return users
