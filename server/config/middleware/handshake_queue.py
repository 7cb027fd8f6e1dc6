"""Opens WebSockets no faster than the request queue drains.

A phone resyncs as soon as its socket opens. After a restart, the requests of all phones
together would exceed the request queue's timeout, so their handshakes wait instead.
"""

import asyncio
from typing import Any

MAX_CONCURRENT_HANDSHAKES = 25
# The time from a handshake until the phone's requests are in the request queue.
RESYNC_DELAY_SECONDS = 0.5


class HandshakeQueueMiddleware:
    def __init__(self, inner: Any, *, request_semaphore: asyncio.Semaphore) -> None:
        self.inner = inner
        self.request_semaphore = request_semaphore
        self.handshake_semaphore = asyncio.Semaphore(MAX_CONCURRENT_HANDSHAKES)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        async with self.handshake_semaphore:
            # Waits behind the queued requests, and then frees the slot at once.
            async with self.request_semaphore:
                connection = asyncio.create_task(self.inner(scope, receive, send))
            await asyncio.wait([connection], timeout=RESYNC_DELAY_SECONDS)
        await connection
