"""Limits the number of concurrent requests in Django, and queues the rest.

This bounds a process's threads and memory. It also means that no request waits for the
database pool under load, so the pool's timeout can be short in an outage.
"""

import asyncio
from contextlib import ExitStack
from typing import Any

from django.conf import settings

from apps.common.errors import UnavailableError
from config.middleware.body_limit import UPLOAD_LIMITS_BY_PATH, is_end_of_body
from config.middleware.errors import send_error
from config.middleware.health_deadline import HEALTH_PATH

# The app abandons a request after 15 seconds.
QUEUE_TIMEOUT_SECONDS = 15


class QueueTimeoutError(Exception):
    """Aborts the request before Django handles it."""


class RequestQueueMiddleware:
    def __init__(self, inner: Any) -> None:
        self.inner = inner
        self.semaphores = {
            queue_name: asyncio.Semaphore(max_count)
            for queue_name, max_count in settings.MAX_CONCURRENT_REQUESTS.items()
        }

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        semaphore = self.semaphores[_get_queue_name(scope["path"])]
        exit_stack = ExitStack()

        # A request queues once its body has arrived, so a slow upload takes no slot.
        async def receive_and_queue() -> Any:
            message = await receive()
            if is_end_of_body(message):
                await _acquire_semaphore(semaphore)
                exit_stack.callback(semaphore.release)
            return message

        try:
            with exit_stack:
                await self.inner(scope, receive_and_queue, send)
        except QueueTimeoutError:
            await send_error(scope, send, lambda: UnavailableError("server_busy"))


def _get_queue_name(path: str) -> str:
    if path == HEALTH_PATH:
        return "health"
    if path in UPLOAD_LIMITS_BY_PATH or path.startswith("/files/"):
        return "files"
    if path.startswith("/cards") or path.endswith("/payment"):
        return "cards"
    return "default"


async def _acquire_semaphore(semaphore: asyncio.Semaphore) -> None:
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise QueueTimeoutError from error
