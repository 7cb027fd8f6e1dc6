import logging
from collections.abc import Iterator
from typing import Any

from boto3.exceptions import Boto3Error
from botocore.exceptions import BotoCoreError, ClientError
from django.db import InterfaceError, OperationalError
from django.utils.translation import gettext as _
from psycopg.errors import (
    ForeignKeyViolation,
    IdleInTransactionSessionTimeout,
    LockNotAvailable,
    QueryCanceled,
)
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from apps.common.disk import is_disk_full
from apps.common.errors import (
    ApiError,
    InvalidInputError,
    NotFoundError,
    UnauthenticatedError,
    UnavailableError,
)

logger = logging.getLogger(__name__)

DATABASE_ERRORS = (InterfaceError, OperationalError)
DATABASE_TIMEOUTS = (IdleInTransactionSessionTimeout, LockNotAvailable, QueryCanceled)
STORAGE_ERRORS = (Boto3Error, BotoCoreError, ClientError)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return the response for an expected `exception`, or None to propagate it."""
    if isinstance(exception, exceptions.APIException):
        exception = _convert_framework_exception(exception)
    elif isinstance(exception.__cause__, ForeignKeyViolation):
        # A concurrent request deleted a row after this one had looked it up.
        exception = NotFoundError()
    elif isinstance(exception.__cause__, DATABASE_TIMEOUTS):
        logger.error("A database timeout ended the request", exc_info=exception)
        exception = UnavailableError("server_busy")
    elif isinstance(exception, DATABASE_ERRORS):
        logger.error("The database is unavailable", exc_info=exception)
        exception = UnavailableError("database_unavailable")
    elif isinstance(exception, STORAGE_ERRORS) or is_disk_full(exception):
        logger.error("The file storage is unavailable", exc_info=exception)
        exception = build_storage_error()
    if not isinstance(exception, ApiError):
        return None
    return Response(
        exception.get_body(), status=exception.status, headers=exception.headers
    )


def build_storage_error() -> ApiError:
    return UnavailableError(
        "storage_unavailable", _("Photos and files are unavailable. Try again soon.")
    )


def _convert_framework_exception(exception: exceptions.APIException) -> ApiError:
    if isinstance(exception, exceptions.ValidationError):
        messages = dict(_flatten_messages(exception.detail, ()))
        summary = (
            next(iter(messages.values()))
            if len(messages) == 1
            else _("Check the marked fields and try again.")
        )
        messages.pop("", None)
        return InvalidInputError("invalid_input", summary, fields=messages)
    if isinstance(exception, exceptions.NotAuthenticated):
        return UnauthenticatedError()
    error = ApiError(exception.default_code, str(exception.detail))
    error.status = exception.status_code
    return error


def _flatten_messages(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    """Yield the dotted path and first message of each invalid field in `detail`."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(child, (*path, str(key)) if is_field else path)
    elif isinstance(detail, str):
        # A message can quote an unpaired surrogate, which UTF-8 cannot encode.
        yield ".".join(path), detail.encode(errors="replace").decode()
    elif detail and isinstance(detail[0], str):
        yield from _flatten_messages(detail[0], path)
    else:
        yield from _flatten_messages(dict(enumerate(detail)), path)
