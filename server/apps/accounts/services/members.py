from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.grants import (
    GRANT_FIELDS,
    apply_grant_changes,
    can_manage,
    get_grant_values,
    require_manageable,
    validate_grant_changes,
)
from apps.accounts.models import EmailVerificationCode, Invite, PasswordResetCode, User
from apps.accounts.selectors import get_managed_members, get_team_members
from apps.accounts.services.sessions import end_sessions
from apps.change_log.models import ChangeKind
from apps.change_log.services import log_change
from apps.common.access import Ownership
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import (
    ConflictError,
    ForbiddenError,
    InvalidFieldError,
    UnauthenticatedError,
)
from apps.common.queries import get_by_id, save_changes
from apps.common.roles import RESTAURANT_ROLES, AccessLevel, Role
from apps.common.sockets import (
    SocketEvent,
    SocketEventType,
    publish_account_change,
    publish_record_event,
)
from apps.jobs.renames import propagate_user_rename, refresh_technician_phone
from apps.jobs.services.technicians import release_technician_jobs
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
    old_name, old_phone = user.name, user.phone
    save_changes(user, changes)
    if user.name != old_name:
        propagate_user_rename(user)
    elif user.vendor_id and user.phone != old_phone:
        refresh_technician_phone(user)
    return user


@transaction.atomic
def update_member(
    *,
    user: User,
    member_id: UUID,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> User:
    """Change the access of a restaurant's member, or the level of a vendor user."""
    member = _lock_member(user, member_id)
    # A location outside the scope is 404, even if `user` cannot manage `member`.
    changes = validate_grant_changes(user, changes)
    require_manageable(user, member)
    require_expected_values(member, expected_values, changes)
    _require_same_team(member, changes.get("role", member.role))
    old_access = get_grant_values(member)
    apply_grant_changes(user=user, grant=member, changes=changes)
    new_access = get_grant_values(member)
    if new_access == old_access:
        return member
    member.save(update_fields=GRANT_FIELDS)
    require_team_manager(member=member)
    _revoke_unauthorized_invites(member)
    log_change(
        kind=ChangeKind.MEMBER_ACCESS_CHANGED,
        actor=user,
        member=member,
        old_access=old_access,
        new_access=new_access,
    )
    publish_account_change(user_ids=[member.id])
    publish_vendor_team_change(member=member)
    return member


@transaction.atomic
def remove_member(*, user: User, member_id: UUID) -> None:
    """Deactivate the user `member_id`. Jobs keep showing their name."""
    member = _lock_member(user, member_id)
    require_manageable(user, member)
    deactivate_user(user=member, actor=user)
    require_team_manager(member=member)


def require_team_manager(*, member: User) -> None:
    """Raise an ApiError if the team of `member` has no owner or coordinator left.

    Call it after `lock_team` and the change, which the error rolls back.
    """
    team = get_team_members(member=member)
    owners = team.filter(access_level=AccessLevel.OWNER)
    if member.role in RESTAURANT_ROLES and not owners.exists():
        raise ConflictError(
            "last_approver",
            _("Your team needs an owner. Make someone else an owner first."),
        )
    if member.role == Role.COORDINATOR and not team.exists():
        raise ConflictError(
            "last_coordinator",
            _("Pilotlight needs a coordinator. Invite another coordinator first."),
        )


def require_office_user(*, former_member: User) -> None:
    """Raise ConflictError if `former_member` left technicians with no office user."""
    if former_member.access_level != AccessLevel.OFFICE:
        return
    team = get_team_members(member=former_member)
    if set(team.values_list("access_level", flat=True)) == {AccessLevel.TECHNICIAN}:
        raise ConflictError(
            "last_office_user",
            _(
                "Your technicians need an office user. Have one join your team first, "
                "or remove the technicians."
            ),
        )


def publish_vendor_team_change(*, member: User) -> None:
    """Notify the open apps of the office and coordinators, if `member` has a vendor."""
    if member.vendor_id:
        publish_record_event(
            Ownership(None, vendor_id=member.vendor_id),
            SocketEvent(SocketEventType.VENDOR_TEAM_CHANGED),
        )


def deactivate_user(*, user: User, actor: User) -> None:
    save_changes(user, {"is_active": False, "phone": ""})
    end_sessions(user=user)
    if user.vendor_id:
        release_technician_jobs(technician=user)
    _revoke_unauthorized_invites(user)
    revoke_emailed_codes(user=user)
    log_change(
        kind=ChangeKind.MEMBER_LEFT if actor == user else ChangeKind.MEMBER_REMOVED,
        actor=actor,
        member=user,
        old_access=get_grant_values(user),
    )
    publish_vendor_team_change(member=user)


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


def _lock_member(user: User, member_id: UUID) -> User:
    """Lock the teams of `user` and `member_id`, which differ only for a coordinator."""
    lock_own_team(user=user)
    members = get_managed_members(user=user)
    member = get_by_id(members, member_id)
    if member.vendor_id == user.vendor_id:
        return member
    lock_team(member=member)
    return get_by_id(members, member_id)


def _require_same_team(member: User, new_role: str) -> None:
    if new_role == member.role:
        return
    if member.role not in RESTAURANT_ROLES:
        raise ForbiddenError
    if new_role not in RESTAURANT_ROLES:
        raise InvalidFieldError("role", _("Choose requester or approver."))


def _revoke_unauthorized_invites(sender: User) -> None:
    # `sender` saw these codes, and could regain their access with one.
    invites = Invite.objects.filter(sent_by=sender, used_at=None)
    revoked_ids = [invite.id for invite in invites if not can_manage(sender, invite)]
    invites.filter(id__in=revoked_ids).delete()
