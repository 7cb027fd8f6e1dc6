from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.codes import generate_code, hash_code
from apps.accounts.models import PasswordResetCode, Session, User
from apps.accounts.services.members import lock_caller
from apps.accounts.services.sessions import end_sessions
from apps.common.errors import InvalidFieldError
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
    code = generate_code()
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": hash_code(code),
            "expires_at": timezone.now() + RESET_CODE_LIFETIME,
        },
    )
    send_email(
        recipient=email,
        subject=_("Reset your Pilotlight password"),
        paragraphs=[
            _("If you didn't ask to reset your password, ignore this e-mail."),
            _("To choose a new one, enter this code in the app within 1 hour:"),
        ],
        code=code,
    )


@transaction.atomic
def reset_password(*, email: str, code: str, password: str) -> Session:
    """Set a new password, end every session of the user and start a new one."""
    users = User.objects.select_for_update(no_key=True)
    user = users.filter(email=email, is_active=True).first()
    reset_codes = PasswordResetCode.objects.filter(user=user, code_hash=hash_code(code))
    reset_code = reset_codes.first()
    if user is None or reset_code is None:
        message = _(
            "That code isn't right. Check our latest e-mail, or get a new code."
        )
        raise InvalidFieldError("code", message, code="wrong_code")
    if reset_code.expires_at <= timezone.now():
        message = _("That code has expired. Get a new code.")
        raise InvalidFieldError("code", message, code="expired_code")
    require_strong_password(password)
    _save_password(user, password)
    end_sessions(user=user)
    return Session.objects.create(user=user)


def _save_password(user: User, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    PasswordResetCode.objects.filter(user=user).delete()
