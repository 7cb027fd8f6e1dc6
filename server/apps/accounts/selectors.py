"""A team is the users of one organisation, of one vendor, or all coordinators."""

from django.db.models import Q, QuerySet

from apps.accounts.models import Invite, User
from apps.common.roles import Role, require_role


def get_team_members(*, member: User | Invite) -> QuerySet[User]:
    """Return the active users of the team that `member` is on or is invited to."""
    return User.objects.filter(
        organisation=member.organisation_id, vendor=member.vendor_id, is_active=True
    )


def get_managed_members(*, user: User) -> QuerySet[User]:
    return User.objects.filter(_build_managed_filter(user), is_active=True)


def get_managed_invites(*, user: User) -> QuerySet[Invite]:
    """Return the unused invites that `user` manages, with expired ones to resend."""
    return Invite.objects.filter(_build_managed_filter(user), used_at=None)


def _build_managed_filter(user: User) -> Q:
    require_role(user, Role.APPROVER, Role.COORDINATOR)
    if user.role == Role.APPROVER:
        return Q(organisation=user.organisation_id)
    return Q(organisation__isnull=True)
