"""Responds to /health in time even when its thread is stuck in a database call.

Concurrent requests share one check. Every phone polls /health, and polls faster after
a failure, so a queue of separate checks that once fell behind would never drain.
"""

import asyncio
from typing import Any

from apps.common.errors import UnavailableError
from config.middleware.errors import send_error

HEALTH_PATH = "/health"
HEALTH_TIMEOUT_SECONDS = 4
# The request headers that the response can depend on.
VARY_HEADER_PREFIXES = (b"accept", b"access-control-", b"if-", b"origin")


class HealthDeadlineMiddleware:
    def __init__(self, inner: Any) -> None:
        self.inner = inner
        self.running_checks: dict[tuple[Any, ...], asyncio.Task[list[Any]]] = {}

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        if scope["path"] != HEALTH_PATH:
            await self.inner(scope, receive, send)
            return

        key = _build_check_key(scope)
        is_first_request = key not in self.running_checks
        if is_first_request:
            self.running_checks[key] = asyncio.create_task(self._run_check(scope))
        task = self.running_checks[key]
        try:
            # `asyncio.timeout` would wait for the cancelled task's thread.
            await asyncio.wait([task], timeout=HEALTH_TIMEOUT_SECONDS)
        finally:
            if is_first_request:
                del self.running_checks[key]

        if task.done():
            for message in task.result():
                await send(message)
        else:
            await send_error(
                scope, send, lambda: UnavailableError("database_unavailable")
            )
            # The task keeps its queue slot until its thread ends.
            await task

    async def _run_check(self, scope: Any) -> list[Any]:
        """Return the response's messages, even if the client of `scope` disconnects."""
        request_messages: asyncio.Queue[Any] = asyncio.Queue()
        request_messages.put_nowait({"type": "http.request", "body": b""})
        response_messages = []

        async def buffer_message(message: Any) -> None:
            response_messages.append(message)

        await self.inner(scope, request_messages.get, buffer_message)
        return response_messages


def _build_check_key(scope: Any) -> tuple[Any, ...]:
    headers = [
        (name, value)
        for name, value in scope["headers"]
        if name.startswith(VARY_HEADER_PREFIXES)
    ]
    return (scope["method"], scope["query_string"], *headers)
