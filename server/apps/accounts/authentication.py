from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import Session, User
from apps.accounts.tokens import get_session


class SessionTokenAuthentication(BaseAuthentication):
    """Sets `request.user`, and `request.auth` to the caller's Session."""

    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        # A view opts in, since the company's joins double the cost of this query.
        view = (request.parser_context or {}).get("view")
        includes_company = getattr(view, "includes_company", False)
        session = get_session(token, AccessToken, includes_company=includes_company)
        return session.user, session


class SessionTokenScheme(OpenApiAuthenticationExtension):
    target_class = SessionTokenAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
