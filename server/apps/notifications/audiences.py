from collections.abc import Collection
from enum import Flag, auto
from typing import TYPE_CHECKING

from django.db.models import Q

from apps.accounts.models import User
from apps.common.access import Ownership
from apps.common.roles import RESTAURANT_ROLES, AccessLevel, Role
from apps.notifications.models import Notification

if TYPE_CHECKING:
    from apps.jobs.models import Job


class Audience(Flag):
    """A restaurant's audiences hold only members with access to the location."""

    # The restaurant user who made the request.
    AUTHOR = auto()
    # The managers, or the owners if there is none.
    MANAGERS = auto()
    # The managers whose limit covers the job's amount, or the owners if there is none.
    DECIDERS = auto()
    # The bookkeepers, or the owners if there is none.
    PAYERS = auto()
    BOOKKEEPERS = auto()
    OWNERS = auto()
    # The vendor's office users, and its dispatch address.
    OFFICE = auto()
    # The job's technician, who may also be an office user.
    TECHNICIAN = auto()
    COORDINATORS = auto()
    # The coordinator who set the job's follow-up, or all of them if that one has left.
    FOLLOW_UP_RECIPIENT = auto()
    # The party that must take the job's next step, as `get_awaited_audience` defines.
    AWAITED_PARTY = auto()
    # The restaurant, the vendor or else the coordinators, and earlier message authors.
    THREAD_PARTICIPANTS = auto()
    APPROVERS = MANAGERS | DECIDERS | PAYERS | BOOKKEEPERS | OWNERS
    RESTAURANT = AUTHOR | MANAGERS
    VENDOR = OFFICE | TECHNICIAN
    RESTAURANT_AND_VENDOR = RESTAURANT | VENDOR

    @property
    def roles(self) -> set[Role]:
        """Every role that a member of this audience can have."""
        return {role for member in self for role in _ROLES_BY_AUDIENCE[member]}

    def can_include(self, user: User) -> bool:
        if user.access_level == AccessLevel.BOOKKEEPER:
            management = Audience.MANAGERS | Audience.DECIDERS | Audience.OWNERS
            return user.role in (self & ~management).roles
        if user.is_technician:
            return user.role in (self & ~Audience.OFFICE).roles
        return user.role in self.roles


_ROLES_BY_AUDIENCE: dict[Audience, Collection[Role]] = {
    Audience.AUTHOR: RESTAURANT_ROLES,
    **dict.fromkeys(Audience.APPROVERS, (Role.APPROVER,)),
    **dict.fromkeys(Audience.VENDOR, (Role.VENDOR,)),
    Audience.COORDINATORS: [Role.COORDINATOR],
    Audience.FOLLOW_UP_RECIPIENT: [Role.COORDINATOR],
    Audience.AWAITED_PARTY: list(Role),
    Audience.THREAD_PARTICIPANTS: list(Role),
}

# Keyed by `Job.waits_for`.
_AUDIENCE_BY_PARTY = {
    "coordinator": Audience.COORDINATORS,
    "vendor": Audience.VENDOR,
    "restaurant": Audience.RESTAURANT,
    "approver": Audience.DECIDERS | Audience.OWNERS,
}


def get_awaited_audience(job: "Job") -> Audience:
    """Return the audience to remind of, or call about, the next step of `job`."""
    if job.next_step == "pay_invoice":
        return Audience.PAYERS
    if job.waits_for_office:
        return Audience.OFFICE
    return _AUDIENCE_BY_PARTY[job.waits_for]


def resolve_audience(audience: Audience, notification: Notification) -> Audience:
    """Return the parties of `audience` for the job and actor of `notification`."""
    job, actor = notification.job, notification.actor
    # The dispatch address may be the actor's, so the actor's whole office is excluded.
    if actor and actor.access_level == AccessLevel.OFFICE:
        audience &= ~Audience.OFFICE
    # An owner who approves an invoice can also pay it, so no other owner is asked to.
    if (
        Audience.PAYERS in audience
        and actor
        and actor.access_level == AccessLevel.OWNER
    ):
        audience = (audience & ~Audience.PAYERS) | Audience.BOOKKEEPERS
    if job is None:
        return audience
    if Audience.AWAITED_PARTY in audience:
        audience |= get_awaited_audience(job)
    if Audience.FOLLOW_UP_RECIPIENT in audience:
        recipient = job.follow_up_recipient
        if recipient and not recipient.is_active:
            audience |= Audience.COORDINATORS
    if Audience.THREAD_PARTICIPANTS in audience:
        other_party = Audience.VENDOR if job.assignment_id else Audience.COORDINATORS
        audience |= Audience.RESTAURANT | other_party
        if actor and actor.is_technician:
            audience &= ~Audience.OFFICE
    is_uninvoiced_emergency = job.urgency == "emergency" and not job.current_invoice_id
    if is_uninvoiced_emergency and audience & Audience.APPROVERS:
        audience |= Audience.OWNERS
    return audience


def build_user_filter(
    audience: Audience, notification: Notification, ownership: Ownership
) -> Q:
    """Match a resolved `audience`, except the parts that `select_approvers` covers."""
    job = notification.job
    users = Q(pk__in=[])
    if job and Audience.AUTHOR in audience:
        users |= Q(pk=job.created_by_id, role__in=RESTAURANT_ROLES)
    if Audience.OFFICE in audience:
        users |= Q(role=Role.VENDOR, access_level=AccessLevel.OFFICE)
    if ownership.technician_id and Audience.TECHNICIAN in audience:
        users |= Q(pk=ownership.technician_id)
    if Audience.COORDINATORS in audience:
        users |= Q(role=Role.COORDINATOR)
    if job and Audience.FOLLOW_UP_RECIPIENT in audience:
        users |= Q(pk=job.follow_up_recipient_id)
    if job and Audience.THREAD_PARTICIPANTS in audience:
        messages = job.messages.exclude(author__role=Role.VENDOR)
        # As a subquery inside the OR, these IDs would force a scan of all users.
        users |= Q(pk__in=set(messages.values_list("author_id", flat=True).distinct()))
    return users
