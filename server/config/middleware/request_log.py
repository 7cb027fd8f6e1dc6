import logging
import time
import uuid
from typing import Any

from config.logs import current_request_id

logger = logging.getLogger("pilotlight.request")

MAX_LOGGED_PATH_LENGTH = 200


class RequestLogMiddleware:
    """Gives each request an ID, and logs it without its query or client address.

    It wraps the ASGI application, because a Django middleware would miss the 413 and
    503 responses of the body limit and the request queue.
    """

    def __init__(self, inner: Any) -> None:
        self.inner = inner

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        request_id = uuid.uuid4().hex
        current_request_id.set(request_id)
        start_time = time.monotonic()
        # Stays None if the client disconnects before the response.
        status = None

        async def send_with_request_id(message: Any) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                header = (b"x-request-id", request_id.encode())
                message = {**message, "headers": [*message["headers"], header]}
            await send(message)

        try:
            await self.inner(scope, receive, send_with_request_id)
        finally:
            duration_ms = round((time.monotonic() - start_time) * 1000, 1)
            logger.info(
                "%s %s",
                scope["method"],
                scope["path"][:MAX_LOGGED_PATH_LENGTH],
                extra={"status_code": status, "duration_ms": duration_ms},
            )
