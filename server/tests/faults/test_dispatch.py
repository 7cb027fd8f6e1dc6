from datetime import UTC, datetime, timedelta

import pytest

from apps.common.tests.processes import wait_until
from tests.stack.clients import read_json
from tests.stack.jobs import create_job, create_vendor_user, list_ids

pytestmark = pytest.mark.slow


def move_request_time_back(stack, job, shift):
    query = (
        "UPDATE jobs_job SET created_at = created_at - %s WHERE id = %s RETURNING id"
    )
    stack.postgresql.run_query(query, shift, job["id"])


def wait_for_assignee(stack, job, vendor_users):
    """Remove from `vendor_users`, and return, the one that is e-mailed about `job`."""

    def has_email(vendor_user):
        texts = stack.mail_server.list_texts(vendor_user.email)
        return any(f"#{job['jobNumber']}" in text for text in texts)

    [assignee] = wait_until(lambda: list(filter(has_email, vendor_users)))
    vendor_users.remove(assignee)
    return assignee


def send_call_out(vendor_user, job):
    start = datetime.now(UTC) + timedelta(minutes=30)
    window = {
        "start": start.isoformat(),
        "end": (start + timedelta(hours=1)).isoformat(),
    }
    read_json(
        vendor_user.post(f"/jobs/{job['id']}/call-out", {"arrivalWindow": window})
    )


def test_emergency_is_booked_after_a_rejection_and_an_expiry(
    stack, approver, coordinator
):
    # The other tests' vendors serve only the first category.
    category_id = list_ids(approver, "/categories")[1]
    vendor_users = [create_vendor_user(coordinator, category_id) for _ in range(3)]
    limit = {"emergencyApprovalLimit": "500.00"}
    read_json(approver.send_request("PATCH", "/organisation", json=limit))
    job = create_job(approver, categoryId=category_id, urgency="emergency")
    path = f"/jobs/{job['id']}"

    move_request_time_back(stack, job, timedelta(minutes=2))
    first_assignee = wait_for_assignee(stack, job, vendor_users)
    rejection = {"decision": "reject", "reason": "Fully booked"}
    first_assignee.post(f"{path}/assignment/decision", rejection).raise_for_status()
    wait_for_assignee(stack, job, vendor_users)
    stack.move_acceptance_deadline_to_now(job["id"])
    send_call_out(wait_for_assignee(stack, job, vendor_users), job)

    job = read_json(approver.get(path))
    *later_events, _submission = job["events"]
    assert job["status"] == "scheduled"
    assert {event["actorRole"] for event in later_events} == {None, "vendor"}
