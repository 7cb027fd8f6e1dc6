"""Errors that services raise and the API returns as `{code, message, fields?}`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise


class ApiError(Exception):
    """`code` is stable for clients, and `message` is shown to the user.

    `fields` maps snake_case field paths, such as `lines.0.unit_price`, to messages.
    """

    status: int = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(
        self,
        code: str,
        message: StrOrPromise,
        *,
        fields: Mapping[str, StrOrPromise] | None = None,
    ) -> None:
        super().__init__(code)
        self.code = code
        self.message = str(message)
        self.fields = {path: str(text) for path, text in (fields or {}).items()}
        self.headers: dict[str, str] = {}

    def get_body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.fields:
            body["fields"] = self.fields
        return body


class InvalidInputError(ApiError):
    status = HTTPStatus.BAD_REQUEST


class InvalidFieldError(InvalidInputError):
    def __init__(
        self, field: str, message: StrOrPromise, *, code: str = "invalid_input"
    ) -> None:
        super().__init__(code, message, fields={field: message})


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(
        self, code: str = "not_authenticated", message: StrOrPromise = ""
    ) -> None:
        super().__init__(code, message or _("Your session has ended. Sign in again."))
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN

    def __init__(self, code: str = "wrong_role", message: StrOrPromise = "") -> None:
        super().__init__(code, message or _("Your role doesn't allow this."))


class NotFoundError(ApiError):
    """Raised both for a missing object and for one that the caller may not see."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self) -> None:
        super().__init__(
            "not_found", _("We couldn't find that, or you no longer have access to it.")
        )


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class ClientIdConflictError(ConflictError):
    """A `client_id` was reused with different content."""

    def __init__(self, existing_id: UUID) -> None:
        super().__init__(
            "client_id_conflict", _("An earlier version of this was already received.")
        )
        self.existing_id = existing_id

    def get_body(self) -> dict[str, Any]:
        return {**super().get_body(), "existing_id": str(self.existing_id)}


class TooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class BodyTooLargeError(TooLargeError):
    def __init__(self) -> None:
        super().__init__(
            "body_too_large", _("That is too much to send at once. The limit is 1 MB.")
        )


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int, message: StrOrPromise = "") -> None:
        super().__init__(
            "rate_limited",
            message or _("Too many attempts. Wait a few minutes and try again."),
        )
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, code: str, message: StrOrPromise = "") -> None:
        super().__init__(
            code, message or _("Pilotlight is unavailable. Try again soon.")
        )
