from contextlib import suppress

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework_simplejwt.settings import api_settings as jwt_settings
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.models import Session, User
from apps.accounts.tokens import get_session
from apps.common.errors import UnauthenticatedError
from apps.common.sockets import close_signed_out_sockets


@transaction.atomic
def sign_in(*, email: str, password: str) -> Session:
    # The lock prevents a concurrent removal or password reset from missing this
    # session.
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    if user is None:
        # Hashing anyway prevents the response time from revealing an unknown address.
        make_password(password)
    if user is None or not user.check_password(password):
        raise UnauthenticatedError(
            "wrong_credentials",
            _("Wrong e-mail or password. Try again, or reset your password."),
        )
    if not user.is_active:
        raise UnauthenticatedError(
            "member_removed",
            _("You were removed from your team. Ask for a new invite to join again."),
        )
    return Session.objects.create(user=user)


@transaction.atomic
def sign_out(*, refresh_token: str) -> None:
    """End the session of `refresh_token`, if it has not ended already."""
    with suppress(UnauthenticatedError):
        session = get_session(refresh_token, RefreshToken)
        session.delete()
        close_signed_out_sockets(user_id=session.user_id)


def end_sessions(*, user: User, kept_session: Session | None = None) -> None:
    sessions = user.sessions.all()
    if kept_session is not None:
        sessions = sessions.exclude(id=kept_session.id)
    sessions.delete()
    close_signed_out_sockets(user_id=user.id)


def delete_expired_sessions() -> None:
    oldest_live_time = timezone.now() - jwt_settings.REFRESH_TOKEN_LIFETIME
    Session.objects.filter(created_at__lt=oldest_live_time).delete()
