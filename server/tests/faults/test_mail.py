import pytest

from apps.common.tests.processes import wait_until
from tests.stack.clients import read_json
from tests.stack.jobs import create_job, create_vendor_user, send_invite

pytestmark = pytest.mark.slow


def count_delivery_failures(stack):
    return stack.worker.read_log().count("run_email_delivery[")


def send_undeliverable_invite(stack, approver):
    failure_count = count_delivery_failures(stack)
    invitee, _ = send_invite(approver)
    wait_until(lambda: count_delivery_failures(stack) > failure_count)
    return invitee


def test_email_queued_during_an_outage_is_sent_once(stack, approver, simulate_outage):
    with simulate_outage(stack.mail_server):
        invitee = send_undeliverable_invite(stack, approver)

    assert len(stack.wait_for_emails(invitee.email)) == 1


def test_email_queued_while_the_worker_is_down_is_sent_once(stack, approver):
    with stack.worker.simulate_crash():
        invitee, _ = send_invite(approver)

    assert len(stack.wait_for_emails(invitee.email)) == 1


def test_backlog_of_email_does_not_stop_the_scheduler(stack, approver, coordinator):
    job = create_job(approver)
    path = f"/jobs/{job['id']}"
    vendor_user = create_vendor_user(coordinator, job["categoryId"]).session["user"]
    read_json(
        coordinator.post(f"{path}/assignment", {"vendorId": vendor_user["vendorId"]})
    )

    with stack.mail_server.simulate_hang():
        # Puts all of beat's tasks behind the backlog.
        with stack.beat.simulate_crash():
            for _ in range(50):
                send_invite(approver)
            stack.move_acceptance_deadline_to_now(job["id"])

        assert wait_until(lambda: approver.get(path).json()["status"] == "submitted")
