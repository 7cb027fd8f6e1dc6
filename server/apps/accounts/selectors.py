"""A team is the users of one organisation, of one vendor, or all coordinators."""

from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from apps.accounts.models import Invite, User
from apps.common.permissions import (
    Permission,
    build_permission_filter,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.mail.models import BouncedEmail
from apps.organisations.models import Organisation


def get_team_members(*, member: User | Invite) -> QuerySet[User]:
    """Return the active users of the team that `member` is on or is invited to."""
    return User.objects.filter(
        organisation=member.organisation_id, vendor=member.vendor_id, is_active=True
    )


def build_office_user_check() -> Exists:
    """Match the rows whose `vendor` has a user who can accept a job."""
    return Exists(
        User.objects.filter(
            build_permission_filter(Permission.DECIDE_ASSIGNMENTS),
            vendor=OuterRef("vendor"),
            is_active=True,
        )
    )


def get_managed_members(*, user: User) -> QuerySet[User]:
    return User.objects.restrict(user).filter(is_active=True)


def get_managed_invites(*, user: User) -> QuerySet[Invite]:
    """Return the unused invites that `user` may see, with expired ones to resend."""
    return Invite.objects.restrict(user).filter(used_at=None)


def get_listed_invites(*, user: User) -> QuerySet[Invite]:
    """Return the managed invites of `user` with their sender and `is_bounced`."""
    bounces = BouncedEmail.objects.filter(id=OuterRef("queued_email_id"))
    invites = get_managed_invites(user=user).select_related("sent_by")
    return invites.annotate(is_bounced=Exists(bounces))


def get_duplicate_invites(*, invite: Invite) -> QuerySet[Invite]:
    """Return the other unused invites with the team and address of `invite`."""
    return Invite.objects.filter(
        email=invite.email,
        organisation=invite.organisation_id,
        vendor=invite.vendor_id,
        used_at=None,
    ).exclude(id=invite.id)


def get_unverified_users(*, user: User) -> QuerySet[User]:
    """Return the users of every team whose address the coordinator `user` manages."""
    require_permission(user, Permission.VERIFY_EMAILS)
    return User.objects.filter(is_active=True, is_email_verified=False)


def get_organisation_members(*, user: User, organisation_id: UUID) -> QuerySet[User]:
    """Return the active users of a restaurant, for the coordinator `user` to call."""
    require_permission(user, Permission.MANAGE_RESTAURANTS)
    organisation = get_by_id(Organisation.objects.restrict(user), organisation_id)
    return organisation.members.filter(is_active=True)
