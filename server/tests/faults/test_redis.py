import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from redis import Redis
from websockets.exceptions import InvalidStatus

from apps.common.publishing import SUSPENSION_SECONDS
from apps.common.tests.processes import wait_until
from tests.stack.clients import read_json, receive_job_id
from tests.stack.jobs import build_job_body, create_job, list_ids, send_invite

pytestmark = pytest.mark.slow


@pytest.fixture(autouse=True)
def wait_for_circuit_breaker():
    yield
    time.sleep(SUSPENSION_SECONDS)


def wait_for_subscription(stack, client):
    """Wait until `client` gets events, which are dropped until resubscription."""
    pattern = f"*organisation.{client.session['user']['orgId']}"
    with Redis.from_url(stack.environment["REDIS_URL"]) as redis:
        wait_until(lambda: redis.pubsub_channels(pattern))


def test_write_succeeds_during_an_outage(stack, approver, simulate_outage):
    with simulate_outage(stack.redis):
        job = create_job(approver)

    assert list_ids(approver, "/jobs") == [job["id"]]


def test_concurrent_writes_succeed_while_redis_hangs(stack, approver, coordinator):
    body = build_job_body(approver)

    with stack.redis.simulate_hang(), ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(approver.post, ["/jobs"] * 20, [body] * 20))

    assert {response.status_code for response in responses} == {201}


def test_health_stays_ok_and_reports_a_late_scheduler_while_redis_is_down(stack):
    client = stack.create_client()
    wait_until(lambda: not read_json(client.get("/health"))["isSchedulerLate"])

    with stack.redis.simulate_crash():
        wait_until(lambda: read_json(client.get("/health"))["schedulerAgeSeconds"] > 2)
        stack.postgresql.run_query(
            "UPDATE scheduler_heartbeat"
            " SET recorded_at = recorded_at - interval '5 minutes' RETURNING id"
        )
        health = read_json(client.get("/health"))

    assert (health["status"], health["isSchedulerLate"]) == ("ok", True)


def test_email_queued_during_an_outage_is_sent_once(stack, approver, simulate_outage):
    with simulate_outage(stack.redis):
        invitee, _ = send_invite(approver)
        # Long enough for beat and the worker to fail several times.
        time.sleep(10)

    assert len(stack.wait_for_emails(invitee.email)) == 1


def test_worker_and_beat_that_started_during_an_outage_recover(stack, approver):
    with stack.redis.simulate_crash():
        stack.worker.restart()
        stack.beat.restart()
        invitee, _ = send_invite(approver)
        time.sleep(20)

    assert len(stack.wait_for_emails(invitee.email)) == 1


def test_open_socket_gets_events_after_an_outage(stack, approver, simulate_outage):
    other_approver = stack.create_client().sign_up()
    with approver.open_socket() as socket:
        with simulate_outage(stack.redis):
            create_job(other_approver)
        time.sleep(SUSPENSION_SECONDS)
        wait_for_subscription(stack, approver)

        assert create_job(approver)["id"] == receive_job_id(socket)


def test_first_event_after_an_unnoticed_restart_is_delivered(stack, approver):
    create_job(approver)
    with approver.open_socket() as socket:
        stack.redis.restart()
        wait_for_subscription(stack, approver)

        assert create_job(approver)["id"] == receive_job_id(socket)


def test_first_socket_after_an_unnoticed_restart_opens(stack, approver):
    with approver.open_socket():
        pass
    # Lets the server unsubscribe, after which it stops reading its connection.
    time.sleep(1)
    stack.redis.restart()

    with approver.open_socket() as socket:
        assert create_job(approver)["id"] == receive_job_id(socket)


def test_user_who_reconnected_during_an_outage_gets_events_after_it(stack, approver):
    with approver.open_socket() as old_socket, stack.redis.simulate_crash():
        old_socket.close()
        with pytest.raises(InvalidStatus), approver.open_socket():
            pass

    with approver.open_socket() as socket:
        wait_for_subscription(stack, approver)

        assert create_job(approver)["id"] == receive_job_id(socket)
