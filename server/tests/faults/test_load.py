import http.client
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest

pytestmark = pytest.mark.slow


def abandon_request(stack, client, delay_seconds):
    with closing(http.client.HTTPConnection(stack.api_server.address)) as connection:
        connection.request("GET", "/home", headers=client.headers)
        time.sleep(delay_seconds)


def test_one_process_serves_200_concurrent_users(approver):
    with ThreadPoolExecutor(200) as executor:
        responses = list(executor.map(approver.get, ["/home", "/jobs"] * 500))

    assert {response.status_code for response in responses} == {200}


def test_abandoned_requests_leak_no_database_connection(stack, approver):
    with ThreadPoolExecutor(5) as executor:
        for delay_ms in list(range(50)) * 10:
            executor.submit(abandon_request, stack, approver, delay_ms / 1000)

    assert approver.get("/home").status_code == 200
