"""A team is the users of one organisation, of one vendor, or all coordinators."""

from django.db.models import QuerySet

from apps.accounts.models import Invite, User


def get_team_members(*, member: User | Invite) -> QuerySet[User]:
    """Return the active users of the team that `member` is on or is invited to."""
    return User.objects.filter(
        organisation=member.organisation_id, vendor=member.vendor_id, is_active=True
    )


def get_managed_members(*, user: User) -> QuerySet[User]:
    return User.objects.restrict(user).filter(is_active=True)


def get_managed_invites(*, user: User) -> QuerySet[Invite]:
    """Return the unused invites that `user` manages, with expired ones to resend."""
    return Invite.objects.restrict(user).filter(used_at=None)
