"""Tokens reference a Session, because a JWT by itself stays valid after sign-out."""

from typing import cast

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from apps.accounts.models import Session
from apps.common.errors import UnauthenticatedError

SESSION_CLAIM = "sid"


def create_token(session: Session, token_class: type[Token]) -> str:
    token = token_class()
    token[SESSION_CLAIM] = str(session.id)
    return str(token)


def get_session(
    encoded_token: str, token_class: type[Token], *, includes_company: bool = False
) -> Session:
    """Return the Session of `encoded_token` with its user, in one query."""
    sessions = Session.objects.select_related("user")
    if includes_company:
        sessions = sessions.select_related("user__organisation", "user__vendor").defer(
            "user__organisation__search_text", "user__vendor__service_area_postcodes"
        )
    try:
        # simplejwt annotates the encoded string as Token.
        session_id = token_class(cast(Token, encoded_token))[SESSION_CLAIM]
        return sessions.get(id=session_id)
    except (TokenError, Session.DoesNotExist):
        raise UnauthenticatedError from None
