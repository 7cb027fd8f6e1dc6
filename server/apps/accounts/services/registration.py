from collections.abc import Mapping
from typing import Any

from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone
from django.utils.translation import get_language
from django.utils.translation import gettext as _

from apps.accounts.codes import hash_code
from apps.accounts.grants import can_manage, get_grant_values
from apps.accounts.models import Invite, Session, User
from apps.accounts.selectors import get_duplicate_invites
from apps.accounts.services.email_addresses import send_verification_code
from apps.accounts.services.members import (
    lock_team,
    publish_vendor_team_change,
    release_removed_member_email,
)
from apps.accounts.services.passwords import require_strong_password
from apps.change_log.models import ChangeKind
from apps.change_log.services import log_change
from apps.common.errors import InvalidFieldError
from apps.common.queries import save_changes
from apps.common.roles import AccessLevel, Role
from apps.organisations.services.organisations import create_organisation


@transaction.atomic
def sign_up(
    *,
    email: str,
    password: str,
    name: str,
    organisation: Mapping[str, Any],
    location: Mapping[str, Any],
) -> Session:
    """Create an organisation with its first location and owner."""
    new_organisation = create_organisation(
        details=organisation, first_location=location
    )
    user = User(
        email=email,
        role=Role.APPROVER,
        access_level=AccessLevel.OWNER,
        organisation=new_organisation,
    )
    return _register_user(user, name=name, password=password)


@transaction.atomic
def accept_invite(*, code: str, email: str, password: str, name: str) -> Session:
    invite = _lock_valid_invite(code=code, email=email)
    save_changes(invite, {"used_at": timezone.now()})
    get_duplicate_invites(invite=invite).delete()
    access = get_grant_values(invite)
    user = User(
        email=email,
        organisation=invite.organisation,
        vendor=invite.vendor,
        is_email_verified=invite.is_sender_verified,
        **access,
    )
    session = _register_user(user, name=name, password=password)
    if invite.sent_by:
        log_change(
            kind=ChangeKind.MEMBER_JOINED,
            actor=invite.sent_by,
            member=user,
            new_access=access,
        )
    publish_vendor_team_change(member=user)
    return session


def _lock_valid_invite(*, code: str, email: str) -> Invite:
    invites = Invite.objects.filter(code_hash=hash_code(code))
    if unlocked_invite := invites.first():
        # The lock prevents joining a team during the deletion of its last member.
        lock_team(member=unlocked_invite)
    invite = invites.select_for_update().first()
    if invite is None or (invite.sent_by and not can_manage(invite.sent_by, invite)):
        message = _(
            "That code isn't valid. Check your latest invite, or ask for a new one."
        )
        raise InvalidFieldError("code", message, code="wrong_code")
    if invite.email != email:
        message = _("Enter the e-mail address that this invite was sent to.")
        raise InvalidFieldError("email", message, code="wrong_invite_email")
    if invite.used_at is not None:
        message = _("That code was already used. Sign in, or ask for a new invite.")
        raise InvalidFieldError("code", message, code="used_code")
    if invite.is_expired:
        message = _("That code has expired. Ask for a new invite.")
        raise InvalidFieldError("code", message, code="expired_code")
    return invite


def _register_user(user: User, *, name: str, password: str) -> Session:
    require_strong_password(password)
    assert user.email, "a new user has an email"
    release_removed_member_email(email=user.email)
    user.name = name
    user.language = get_language() or settings.LANGUAGE_CODE
    user.set_password(password)
    try:
        user.save()
    except IntegrityError:
        message = _(
            "That address already has an account. Sign in, or reset your password."
        )
        raise InvalidFieldError("email", message, code="email_taken") from None
    if not user.is_email_verified:
        send_verification_code(user=user, email=user.email)
    return Session.objects.create(user=user)
