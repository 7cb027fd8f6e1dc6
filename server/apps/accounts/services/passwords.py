from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from apps.accounts.codes import generate_code, hash_code, require_valid_code
from apps.accounts.models import PasswordResetCode, Session, User
from apps.accounts.services.members import lock_caller, revoke_emailed_codes
from apps.accounts.services.sessions import end_sessions
from apps.common.errors import InvalidFieldError
from apps.common.support import add_support_phone
from apps.mail.services import send_email

RESET_CODE_LIFETIME = timedelta(hours=1)


def require_strong_password(password: str, *, field: str = "password") -> None:
    try:
        validate_password(password)
    except ValidationError:
        message = _(
            "That password is too easy to guess. Use at least 8 characters, "
            "not only digits, and avoid common passwords."
        )
        raise InvalidFieldError(field, message, code="weak_password") from None


def require_current_password(
    user: User, password: str, *, field: str = "password"
) -> None:
    # A 400, because the app ends its session on a 401.
    if not user.check_password(password):
        message = _("That isn't your password. Try again, or sign out to reset it.")
        raise InvalidFieldError(field, message, code="wrong_password")


@transaction.atomic
def change_password(
    *, session: Session, current_password: str, new_password: str
) -> None:
    """Set the password of the user of `session` and end their other sessions."""
    lock_caller(user=session.user)
    require_current_password(session.user, current_password, field="current_password")
    require_strong_password(new_password, field="new_password")
    _save_password(session.user, new_password)
    end_sessions(user=session.user, kept_session=session)


@transaction.atomic
def request_password_reset(*, email: str) -> None:
    """E-mail a reset code. An unknown `email` is ignored, to prevent enumeration."""
    user = User.objects.filter(email=email, is_active=True).first()
    if user is None:
        return
    code = _create_reset_code(user) if _can_reset_password(user) else ""
    with translation.override(user.language):
        send_email(
            recipient=email,
            subject=_("Reset your Pilotlight password"),
            paragraphs=[
                _("If you didn't ask to reset your password, ignore this e-mail."),
                _("To choose a new one, enter this code in the app within 1 hour:")
                if code
                else _get_support_message(),
            ],
            code=code,
            is_urgent=True,
        )


@transaction.atomic
def reset_password(*, email: str, code: str, password: str) -> Session:
    """Set a new password, end every session of the user and start a new one."""
    users = User.objects.select_for_update(no_key=True)
    user = users.filter(email=email, is_active=True).first()
    require_valid_code(PasswordResetCode.objects.filter(user=user), code)
    assert user, "a valid code has a user"
    # The organisation may have gained its first job since the code was sent.
    if not _can_reset_password(user):
        raise InvalidFieldError("code", _get_support_message(), code="email_unverified")
    require_strong_password(password)
    _save_password(user, password)
    end_sessions(user=user)
    return Session.objects.create(user=user)


def _create_reset_code(user: User) -> str:
    code = generate_code()
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": hash_code(code),
            "expires_at": timezone.now() + RESET_CODE_LIFETIME,
        },
    )
    return code


def _can_reset_password(user: User) -> bool:
    """An unverified address may be a stranger's, who must not get private data."""
    if user.is_email_verified:
        return True
    organisation = user.organisation
    return not (
        organisation is None
        or organisation.jobs.exists()
        or organisation.locations.exclude(access_notes="").exists()
    )


def _get_support_message() -> str:
    return add_support_phone(
        _(
            "This address was never confirmed, so we can't reset the password by "
            "e-mail. Call Pilotlight support."
        )
    )


def _save_password(user: User, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    PasswordResetCode.objects.filter(user=user).delete()
    # The old password authorized the change of address.
    if user.pending_email:
        revoke_emailed_codes(user=user)
