import json
from contextlib import ExitStack

import httpx
import pytest
from websockets.sync.client import connect

from apps.accounts.tests.clients import create_access_token
from apps.common.tests.processes import (
    build_environment,
    create_api_server,
    create_redis,
)
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


def open_socket(address, user):
    subprotocols = ["bearer", create_access_token(user)]
    return connect(f"ws://{address}/events", subprotocols=subprotocols, proxy=None)


def post_message(address, scenario):
    response = httpx.post(
        f"http://{address}{scenario.url}/messages",
        json={"text": "Use the side door."},
        headers={
            "Authorization": f"Bearer {create_access_token(scenario.requester)}",
            "X-Forwarded-Proto": "https",
        },
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )
    assert response.status_code == 201


def test_event_crosses_processes_only_to_users_who_see_the_job():
    scenarios = [JobScenario().assign_vendor(), JobScenario().assign_vendor()]

    with ExitStack() as stack:
        environment = build_environment(stack.enter_context(create_redis()))
        http_address = stack.enter_context(create_api_server(environment)).address
        socket_address = stack.enter_context(create_api_server(environment)).address
        sockets = [
            stack.enter_context(open_socket(socket_address, user))
            for scenario in scenarios
            for user in (scenario.approver, scenario.vendor_user)
        ]
        for scenario in scenarios:
            post_message(http_address, scenario)
        first_events = [json.loads(socket.recv(TIMEOUT_SECONDS)) for socket in sockets]

    # Redis keeps the order, so a leak would be the second job's users' first event.
    first_id, second_id = (str(scenario.job_id) for scenario in scenarios)
    job_ids = [event["jobId"] for event in first_events]
    assert job_ids == [first_id, first_id, second_id, second_id]
