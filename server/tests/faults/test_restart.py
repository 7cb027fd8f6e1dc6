import json

import pytest

from apps.common.tests.processes import wait_until
from tests.stack.clients import TIMEOUT_SECONDS
from tests.stack.jobs import create_job

pytestmark = pytest.mark.slow


def get_idle_seconds(client):
    with client.open_socket() as socket:
        socket.send("resume")
        return json.loads(socket.recv(TIMEOUT_SECONDS))["idleSeconds"]


@pytest.fixture
def idle_approver(approver):
    wait_until(lambda: get_idle_seconds(approver))
    return approver


def test_idle_time_survives_a_server_restart(stack, idle_approver):
    stack.api_server.restart()

    assert get_idle_seconds(idle_approver) > 0


def test_change_without_an_open_socket_ends_the_idle_time(idle_approver):
    create_job(idle_approver)

    assert get_idle_seconds(idle_approver) == 0


def test_redis_restart_ends_the_idle_time(stack, idle_approver):
    stack.redis.restart()

    assert get_idle_seconds(idle_approver) == 0
