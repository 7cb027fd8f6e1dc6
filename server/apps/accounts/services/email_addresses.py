"""Verifying and changing the address of an account."""

from datetime import timedelta
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from apps.accounts import rate_limits
from apps.accounts.codes import generate_code, hash_code, require_valid_code
from apps.accounts.models import EmailVerificationCode, Invite, User
from apps.accounts.selectors import get_unverified_users
from apps.accounts.services.members import (
    lock_caller,
    release_removed_member_email,
    revoke_emailed_codes,
)
from apps.accounts.services.passwords import require_current_password
from apps.common.errors import ConflictError, InvalidFieldError
from apps.common.queries import get_by_id, save_changes
from apps.common.rate_limits import consume_write_limit
from apps.common.sockets import publish_account_change
from apps.common.support import add_support_phone
from apps.mail.services import send_email

VERIFICATION_CODE_LIFETIME = timedelta(days=7)


class EmailTakenError(InvalidFieldError):
    def __init__(self) -> None:
        message = _("That address already has an account. Use a different address.")
        super().__init__("email", message, code="email_taken")


@transaction.atomic
def request_email_change(*, user: User, email: str, password: str) -> User:
    """Send a code to `email`, which replaces the address of `user` once entered."""
    lock_caller(user=user)
    require_current_password(user, password)
    if email == user.email and user.is_email_verified:
        raise InvalidFieldError("email", _("That is already your address."))
    if User.objects.filter(email=email, is_active=True).exclude(id=user.id).exists():
        raise EmailTakenError
    save_changes(user, {"pending_email": None if email == user.email else email})
    send_verification_code(user=user, email=email)
    return user


@transaction.atomic
def cancel_email_change(*, user: User) -> User:
    lock_caller(user=user)
    if user.pending_email:
        revoke_emailed_codes(user=user)
    return user


@transaction.atomic
def resend_verification_code(*, user: User) -> None:
    lock_caller(user=user)
    email = _get_unverified_email(user)
    if email is None:
        raise ConflictError(
            "nothing_to_verify", _("No address is waiting to be confirmed.")
        )
    send_verification_code(user=user, email=email)


def send_verification_code(*, user: User, email: str) -> None:
    """Replace the verification code of `user` with one that is sent to `email`."""
    consume_write_limit(rate_limits.VERIFICATION_CODE_BY_USER, key=str(user.id))
    consume_write_limit(rate_limits.VERIFICATION_CODE_BY_EMAIL, key=email)
    code = generate_code()
    EmailVerificationCode.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": hash_code(code),
            "expires_at": timezone.now() + VERIFICATION_CODE_LIFETIME,
        },
    )
    # `email` may be a stranger's, so the text contains nothing that `user` typed.
    with translation.override(user.language):
        send_email(
            recipient=email,
            subject=_("Confirm your e-mail address for Pilotlight"),
            paragraphs=[
                _("If you didn't give Pilotlight this address, ignore this e-mail."),
                _("To confirm it, enter this code in the app within 7 days:"),
            ],
            code=code,
            is_urgent=True,
        )


@transaction.atomic
def verify_email(*, user: User, code: str) -> User:
    """Verify the address that `code` was sent to. A repeated call changes nothing."""
    lock_caller(user=user)
    if email := _get_unverified_email(user):
        require_valid_code(EmailVerificationCode.objects.filter(user=user), code)
        _set_verified_email(user, email)
    return user


@transaction.atomic
def verify_user_email(*, user: User, user_id: UUID, email: str) -> None:
    """As a coordinator, verify `email` for `user_id`. It may correct their address."""
    _set_verified_email(_lock_unverified_user(user, user_id), email)


@transaction.atomic
def release_user_email(*, user: User, user_id: UUID) -> None:
    """As a coordinator, free the address of `user_id`, who stays signed in."""
    unverified_user = _lock_unverified_user(user, user_id)
    _delete_used_invites(unverified_user.email)
    save_changes(unverified_user, {"email": None})
    revoke_emailed_codes(user=unverified_user)
    publish_account_change(user_ids=[user_id])


def _get_unverified_email(user: User) -> str | None:
    return user.pending_email or (None if user.is_email_verified else user.email)


def _lock_unverified_user(coordinator: User, user_id: UUID) -> User:
    users = get_unverified_users(user=coordinator).select_for_update(no_key=True)
    return get_by_id(users, user_id)


def _set_verified_email(user: User, email: str) -> None:
    old_email, was_verified = user.email, user.is_email_verified
    release_removed_member_email(email=email)
    try:
        save_changes(user, {"email": email, "is_email_verified": True})
    except IntegrityError:
        raise EmailTakenError from None
    revoke_emailed_codes(user=user)
    publish_account_change(user_ids=[user.id])
    if old_email != email:
        _delete_used_invites(old_email)
    if old_email and was_verified:
        _notify_old_email(user, old_email)


def _delete_used_invites(email: str | None) -> None:
    # Account deletion finds invites by the current address, and would miss these.
    Invite.objects.filter(email=email).exclude(used_at=None).delete()


def _notify_old_email(user: User, old_email: str) -> None:
    with translation.override(user.language):
        send_email(
            recipient=old_email,
            subject=_("Your Pilotlight e-mail address was changed"),
            paragraphs=[
                _("Your account no longer uses this address."),
                add_support_phone(
                    _("If you didn't make this change, call Pilotlight support.")
                ),
            ],
        )
