from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import EmailVerificationCode, Invite, PasswordResetCode, User
from apps.accounts.selectors import get_managed_members, get_team_members
from apps.accounts.services.sessions import end_sessions
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ConflictError, InvalidFieldError, UnauthenticatedError
from apps.common.queries import get_by_id, save_changes
from apps.common.roles import (
    RESTAURANT_ROLES,
    Role,
    get_default_access_level,
    require_role,
)
from apps.common.sockets import publish_account_change
from apps.jobs.renames import propagate_user_rename
from apps.mail.services import discard_emails


def lock_team(*, member: User | Invite) -> None:
    """Lock the team of `member` until the transaction ends."""
    members = get_team_members(member=member).select_for_update(no_key=True)
    # A fixed order prevents deadlocks.
    list(members.order_by("id").values_list("id"))


def lock_caller(*, user: User) -> None:
    """Lock and reload `user`, whose access may have changed since authentication."""
    user.refresh_from_db(
        fields=[
            "is_active",
            "role",
            "access_level",
            "location_ids",
            "spending_limit",
            "password",
            "name",
            "phone",
            "language",
            "email",
            "is_email_verified",
            "pending_email",
        ],
        from_queryset=User.objects.select_for_update(no_key=True),
    )
    if not user.is_active:
        raise UnauthenticatedError


def lock_own_team(*, user: User) -> None:
    lock_team(member=user)
    lock_caller(user=user)


@transaction.atomic
def update_profile(
    *,
    user: User,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> User:
    lock_caller(user=user)
    require_expected_values(user, expected_values, changes)
    old_name = user.name
    save_changes(user, changes)
    if user.name != old_name:
        propagate_user_rename(user)
    return user


@transaction.atomic
def change_member_role(
    *,
    user: User,
    member_id: UUID,
    role: str,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> User:
    lock_own_team(user=user)
    require_role(user, Role.APPROVER)
    member = get_by_id(get_managed_members(user=user), member_id)
    require_expected_values(member, expected_values, {"role": role})
    if role not in RESTAURANT_ROLES:
        raise InvalidFieldError("role", _("Choose requester or approver."))
    save_changes(member, {"role": role, "access_level": get_default_access_level(role)})
    if role != Role.APPROVER:
        _revoke_sent_invites(member)
    require_team_manager(member=member)
    publish_account_change(user_ids=[member.id])
    return member


@transaction.atomic
def remove_member(*, user: User, member_id: UUID) -> None:
    """Deactivate the user `member_id`. Jobs keep showing their name."""
    lock_own_team(user=user)
    member = get_by_id(get_managed_members(user=user), member_id)
    lock_team(member=member)
    deactivate_user(user=member)
    require_team_manager(member=member)


def require_team_manager(*, member: User) -> None:
    """Raise an ApiError if the team of `member` has no manager left.

    Call it after `lock_team` and the change, which the error rolls back.
    """
    team = get_team_members(member=member)
    if member.role in RESTAURANT_ROLES and not team.filter(role=Role.APPROVER).exists():
        raise ConflictError(
            "last_approver",
            _("Your team needs an approver. Make someone else an approver first."),
        )
    if member.role == Role.COORDINATOR and not team.exists():
        raise ConflictError(
            "last_coordinator",
            _("Pilotlight needs a coordinator. Invite another coordinator first."),
        )


def deactivate_user(*, user: User) -> None:
    save_changes(user, {"is_active": False, "phone": ""})
    end_sessions(user=user)
    _revoke_sent_invites(user)
    revoke_emailed_codes(user=user)


def revoke_emailed_codes(*, user: User) -> None:
    """End the pending password reset and address change or verification of `user`."""
    PasswordResetCode.objects.filter(user=user).delete()
    EmailVerificationCode.objects.filter(user=user).delete()
    if user.pending_email:
        save_changes(user, {"pending_email": None})


def release_removed_member_email(*, email: str) -> None:
    """Free the unique `email` if a removed member holds it. Their name stays."""
    User.objects.filter(email=email, is_active=False).update(
        email=None, password=make_password(None)
    )


def erase_user(*, user: User) -> None:
    """Erase the personal data of a deactivated `user`, including the unique e-mail."""
    if user.email is not None:
        Invite.objects.filter(email=user.email).delete()
        discard_emails(recipient=user.email)
    save_changes(user, {"email": None, "name": "", "password": make_password(None)})


def _revoke_sent_invites(sender: User) -> None:
    # `sender` saw these codes, and could regain their access with one.
    Invite.objects.filter(sent_by=sender, used_at=None).delete()
