import asyncio

import pytest

from config.middleware import handshake_queue
from config.middleware.handshake_queue import (
    MAX_CONCURRENT_HANDSHAKES,
    HandshakeQueueMiddleware,
)


class SocketServer:
    """Counts the sockets that pass the queue, and keeps them open."""

    def __init__(self):
        self.open_count = 0
        self.tasks = []
        self.closed_event = asyncio.Event()
        self.request_semaphore = asyncio.Semaphore(1)
        self.application = HandshakeQueueMiddleware(
            self.handle_socket, request_semaphore=self.request_semaphore
        )

    async def handle_socket(self, scope, receive, send):
        self.open_count += 1
        await self.closed_event.wait()

    async def start_handshakes(self, count):
        for _ in range(count):
            self.tasks.append(asyncio.create_task(self.application({}, None, None)))
        await run_pending_callbacks()


async def run_pending_callbacks():
    for _ in range(100):
        await asyncio.sleep(0)


@pytest.fixture
async def server():
    server = SocketServer()
    yield server
    server.closed_event.set()
    await asyncio.gather(*server.tasks)


async def test_handshake_waits_for_the_request_queue(server):
    async with server.request_semaphore:
        await server.start_handshakes(1)
        assert server.open_count == 0

    await run_pending_callbacks()
    assert server.open_count == 1


async def test_open_socket_holds_no_request_slot(server):
    await server.start_handshakes(1)

    assert not server.request_semaphore.locked()


@pytest.mark.parametrize(
    ("delay_seconds", "expected_count"), [(3600, MAX_CONCURRENT_HANDSHAKES), (0, 100)]
)
async def test_handshakes_over_the_limit_wait_for_the_resync_delay(
    server, monkeypatch, delay_seconds, expected_count
):
    monkeypatch.setattr(handshake_queue, "RESYNC_DELAY_SECONDS", delay_seconds)

    await server.start_handshakes(100)

    assert server.open_count == expected_count
