"""Responds to /health in time even when its thread is stuck in a database call."""

import asyncio
from typing import Any

from apps.common.errors import UnavailableError
from config.middleware.errors import send_error

HEALTH_PATH = "/health"
HEALTH_TIMEOUT_SECONDS = 4


class HealthDeadlineMiddleware:
    def __init__(self, inner: Any) -> None:
        self.inner = inner

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        if scope["path"] != HEALTH_PATH:
            await self.inner(scope, receive, send)
            return

        messages = []

        async def buffer_message(message: Any) -> None:
            messages.append(message)

        task = asyncio.create_task(self.inner(scope, receive, buffer_message))
        # `asyncio.timeout` would wait for the cancelled task, and so for its thread.
        await asyncio.wait([task], timeout=HEALTH_TIMEOUT_SECONDS)
        if task.done():
            task.result()
            for message in messages:
                await send(message)
        else:
            await send_error(
                scope, send, lambda: UnavailableError("database_unavailable")
            )
            # The task keeps its queue slot until its thread ends.
            await task
