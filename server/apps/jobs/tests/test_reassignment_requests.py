from datetime import timedelta

import pytest

from apps.accounts.tests.factories import ManagerFactory
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


def request_reassignment(scenario, user, **body):
    return call_action(scenario, user, "request_reassignment", **body)


def test_manager_returns_a_quoted_job_to_the_queue_unclaimed():
    scenario = JobScenario().advance_to("quoted")

    request_reassignment(scenario, ManagerFactory(organisation=scenario.organisation))

    job = scenario.job
    assert (job.status, job.return_reason) == ("submitted", "requested")
    assert job.claimed_by is None


@pytest.mark.parametrize(
    ("urgency", "next_step", "minutes", "expected_status"),
    [
        ("emergency", "accept_assignment", 15, 200),
        ("emergency", "accept_assignment", 14, 403),
        ("emergency", "submit_quote", 15, 403),
        ("emergency", "approve_quote", 15, 403),
        ("within_48h", "accept_assignment", 15, 403),
    ],
)
def test_requester_needs_an_emergency_unaccepted_for_15_minutes(
    mock_clock, urgency, next_step, minutes, expected_status
):
    scenario = JobScenario(urgency=urgency).advance_to(next_step)
    mock_clock.shift(timedelta(minutes=minutes))

    response = request_reassignment(scenario, scenario.requester)

    assert response.status_code == expected_status


def test_request_does_not_count_against_the_vendor():
    scenario = JobScenario().assign_vendor()

    request_reassignment(scenario, scenario.approver)

    scenario.vendor.refresh_from_db()
    assert scenario.vendor.unaccepted_count == 0


def test_request_about_a_replaced_vendor_keeps_the_new_one():
    scenario = JobScenario().assign_vendor()
    seen_values = {"vendorId": scenario.vendor.id}
    scenario.replace_vendor()

    response = request_reassignment(
        scenario, scenario.approver, expectedValues=seen_values
    )

    assert (response.status_code, scenario.job.vendor) == (409, scenario.vendor)
