import asyncio
import math

import httpx
import pytest

from apps.accounts.tests.calls import get_error
from config.middleware import request_queue
from config.middleware.body_limit import is_end_of_body


async def handle_request(scope, receive, send):
    """Like Django, read the body first. The query string in `scope` selects a fault."""
    while not is_end_of_body(await receive()):
        pass
    if scope["query_string"] == b"hang":
        await asyncio.sleep(math.inf)
    if scope["query_string"] == b"fail":
        raise RuntimeError
    await send({"type": "http.response.start", "status": 200})
    await send({"type": "http.response.body"})


@pytest.fixture
def client(settings, monkeypatch):
    settings.MAX_CONCURRENT_REQUESTS = {
        "default": 1,
        "files": 1,
        "cards": 1,
        "health": 1,
    }
    monkeypatch.setattr(request_queue, "QUEUE_TIMEOUT_SECONDS", 1)
    application = request_queue.RequestQueueMiddleware(handle_request)
    transport = httpx.ASGITransport(application, raise_app_exceptions=False)
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


async def start_request(request):
    task = asyncio.create_task(request)
    await asyncio.sleep(0)
    return task


async def test_request_that_queues_too_long_returns_503(client):
    await start_request(client.get("/jobs?hang"))

    assert get_error(await client.get("/jobs")) == (503, "server_busy")


async def test_queued_request_runs_when_the_one_before_it_ends(client):
    first_request = await start_request(client.get("/jobs?hang"))
    second_request = await start_request(client.get("/jobs"))

    first_request.cancel()

    assert (await second_request).status_code == 200


async def test_failed_request_blocks_no_other(client):
    await client.get("/jobs?fail")

    assert (await client.get("/jobs")).status_code == 200


@pytest.mark.parametrize("path", ["/photos", "/files/1", "/cards", "/jobs/1/payment"])
async def test_hanging_provider_blocks_no_other_route(client, path):
    await start_request(client.get(f"{path}?hang"))

    assert (await client.get("/jobs")).status_code == 200


async def test_slow_body_blocks_no_other_request(client):
    async def generate_unfinished_body():
        yield b"{"
        await asyncio.sleep(math.inf)

    await start_request(client.post("/jobs", content=generate_unfinished_body()))

    assert (await client.get("/jobs")).status_code == 200


async def test_full_queue_does_not_block_health(client):
    await start_request(client.get("/jobs?hang"))

    assert (await client.get("/health")).status_code == 200
