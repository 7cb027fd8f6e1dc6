import json
from collections.abc import Callable
from io import BytesIO
from typing import Any

from django.core.handlers.asgi import ASGIRequest
from django.utils import translation

from apps.common.errors import ApiError


async def send_error(
    scope: Any, send: Any, build_error: Callable[[], ApiError]
) -> None:
    """Send `build_error()` in the language of `scope`, without calling Django."""
    language = translation.get_language_from_request(ASGIRequest(scope, BytesIO()))
    with translation.override(language):
        error = build_error()
    body = json.dumps(error.get_body()).encode()
    headers = [
        (b"content-type", b"application/json"),
        (b"content-length", b"%d" % len(body)),
    ]
    await send(
        {"type": "http.response.start", "status": error.status, "headers": headers}
    )
    await send({"type": "http.response.body", "body": body})
