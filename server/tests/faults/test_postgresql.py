import time
import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from apps.accounts.tests.calls import get_error
from apps.common.tests.processes import wait_until
from tests.stack.clients import TIMEOUT_SECONDS, read_json, receive_job_id
from tests.stack.jobs import build_job_body, create_job, list_ids, send_invite

pytestmark = pytest.mark.slow

JOB_COUNT = 60
ALL_JOBS_PATH = "/jobs?pageSize=200"


def fill_connection_pool(client):
    with ThreadPoolExecutor(20) as executor:
        list(executor.map(client.get, ["/home"] * 100))


def post_jobs_during_crash(stack, approver):
    """Post jobs as `approver`, and return each request's body with its response."""
    base_body = build_job_body(approver)
    bodies = [base_body | {"clientId": str(uuid.uuid4())} for _ in range(JOB_COUNT)]
    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(approver.post, "/jobs", body) for body in bodies]
        futures[10].result()
        stack.postgresql.restart()
    return bodies, [future.result() for future in futures]


@pytest.mark.parametrize("path", ["/health", "/jobs"])
def test_request_returns_503_while_postgresql_is_down(stack, approver, path):
    with stack.postgresql.simulate_crash():
        response = approver.get(path)

    assert get_error(response) == (503, "database_unavailable")


@pytest.mark.parametrize("path", ["/health", "/jobs"])
def test_request_returns_503_while_postgresql_hangs(stack, approver, path):
    with stack.postgresql.simulate_hang():
        response = approver.get(path)

    assert get_error(response) == (503, "database_unavailable")


def test_writes_that_wait_for_a_locked_row_fail_and_never_commit(stack, approver):
    job = create_job(approver)
    path = f"/jobs/{job['id']}"

    def cancel_job(_index):
        return approver.post(f"{path}/cancellation", {"reason": "It works again."})

    with stack.postgresql.lock_job(job["id"]), ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(cancel_job, range(10)))

    assert {get_error(response) for response in responses} == {(503, "server_busy")}
    assert read_json(approver.get(path))["status"] == "submitted"


def test_first_request_after_a_restart_succeeds(stack, approver):
    fill_connection_pool(approver)

    stack.postgresql.restart()

    assert approver.get("/jobs").status_code == 200


def test_first_request_after_a_long_outage_succeeds(stack, approver):
    with stack.postgresql.simulate_crash():
        approver.get("/jobs")
        time.sleep(17)

    assert approver.get("/jobs").status_code == 200


def test_crash_loses_no_acknowledged_write(stack, approver):
    _, responses = post_jobs_during_crash(stack, approver)

    created_ids = {
        response.json()["id"] for response in responses if response.is_success
    }
    assert {response.status_code for response in responses} == {201, 503}
    assert created_ids <= set(list_ids(approver, ALL_JOBS_PATH))


def test_requests_repeated_after_a_crash_are_saved_once(stack, approver):
    bodies, _ = post_jobs_during_crash(stack, approver)

    for body in bodies:
        read_json(approver.post("/jobs", body))

    assert len(list_ids(approver, ALL_JOBS_PATH)) == JOB_COUNT


def test_worker_sends_email_after_a_restart(stack, approver):
    stack.postgresql.restart()

    invitee, _ = send_invite(approver)

    assert len(stack.wait_for_emails(invitee.email)) == 1


def test_open_socket_gets_events_after_a_restart(stack, approver):
    with approver.open_socket() as socket:
        # The reply comes after the session check that ends the server's `connect`.
        socket.send("ping")
        socket.recv(TIMEOUT_SECONDS)
        stack.postgresql.restart()

        assert create_job(approver)["id"] == receive_job_id(socket)


def test_server_that_started_during_an_outage_recovers(stack, approver):
    with stack.postgresql.simulate_crash():
        stack.api_server.restart()
        approver.get("/health")

    assert wait_until(lambda: approver.get("/health").is_success)
