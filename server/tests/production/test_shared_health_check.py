import asyncio
from unittest.mock import AsyncMock

from config.middleware.health_deadline import HealthDeadlineMiddleware

SCOPE = {"path": "/health", "method": "GET", "query_string": b"", "headers": []}
RESPONSE_START = {"type": "http.response.start", "status": 200}


async def send_response(scope, receive, send):
    await send(RESPONSE_START)


def create_middleware():
    return HealthDeadlineMiddleware(AsyncMock(side_effect=send_response))


async def test_concurrent_requests_share_one_check():
    middleware, send = create_middleware(), AsyncMock()

    await asyncio.gather(*(middleware(SCOPE, None, send) for _ in range(100)))

    assert middleware.inner.await_count == 1
    assert [call.args[0] for call in send.await_args_list] == [RESPONSE_START] * 100


async def test_finished_check_is_not_reused():
    middleware = create_middleware()

    await middleware(SCOPE, None, AsyncMock())
    await middleware(SCOPE, None, AsyncMock())

    assert middleware.inner.await_count == 2


async def test_conditional_request_gets_its_own_check():
    middleware = create_middleware()
    scopes = [SCOPE, SCOPE | {"headers": [(b"if-none-match", b'"tag"')]}]

    await asyncio.gather(*(middleware(scope, None, AsyncMock()) for scope in scopes))

    assert middleware.inner.await_count == 2
