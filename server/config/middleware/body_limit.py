"""Limits request bodies, which Django reads whole before it authenticates."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any

from apps.common.errors import BodyTooLargeError, TooLargeError
from apps.files.services import (
    MAX_DOCUMENT_MEGABYTES,
    MAX_PHOTO_MEGABYTES,
    MEGABYTE,
    build_file_too_large_error,
)
from apps.imports.spreadsheets import files as spreadsheets
from config.middleware.errors import send_error

# Allows for the boundaries and the other fields of a multipart body.
MULTIPART_OVERHEAD_BYTES = 64 * 1024


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    build_error: Callable[[], TooLargeError]


def _build_upload_limit(max_megabytes: int) -> BodyLimit:
    return BodyLimit(
        max_megabytes * MEGABYTE + MULTIPART_OVERHEAD_BYTES,
        partial(build_file_too_large_error, max_megabytes),
    )


JSON_LIMIT = BodyLimit(MEGABYTE, BodyTooLargeError)
SPREADSHEET_LIMIT = BodyLimit(
    spreadsheets.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
    spreadsheets.build_too_large_error,
)
UPLOAD_LIMITS_BY_PATH = {
    "/photos": _build_upload_limit(MAX_PHOTO_MEGABYTES),
    "/documents": _build_upload_limit(MAX_DOCUMENT_MEGABYTES),
    "/equipment/import": SPREADSHEET_LIMIT,
    "/locations/import": SPREADSHEET_LIMIT,
    "/vendors/import": SPREADSHEET_LIMIT,
}


class BodyLimitExceededError(Exception):
    """Aborts the request while Django reads a chunked body."""


class BodyLimitMiddleware:
    def __init__(self, inner: Any) -> None:
        self.inner = inner

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        limit = UPLOAD_LIMITS_BY_PATH.get(scope["path"], JSON_LIMIT)
        content_length = dict(scope["headers"]).get(b"content-length")
        if content_length is None:
            await self._handle_chunked_body(scope, receive, send, limit)
        elif int(content_length) > limit.max_bytes:
            await send_error(scope, send, limit.build_error)
        else:
            await self.inner(scope, receive, send)

    async def _handle_chunked_body(
        self, scope: Any, receive: Any, send: Any, limit: BodyLimit
    ) -> None:
        scope = {**scope, "headers": list(scope["headers"])}
        byte_count = 0

        async def receive_within_limit() -> Any:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > limit.max_bytes:
                raise BodyLimitExceededError
            if is_end_of_body(message):
                # Django parses the headers after it has read the body, and treats a
                # body without Content-Length as empty.
                scope["headers"].append((b"content-length", b"%d" % byte_count))
            return message

        try:
            await self.inner(scope, receive_within_limit, send)
        except BodyLimitExceededError:
            await send_error(scope, send, limit.build_error)


def is_end_of_body(message: Any) -> bool:
    return message["type"] == "http.request" and not message.get("more_body")
