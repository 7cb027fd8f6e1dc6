from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.jobs.services.expiry import expire_overdue_assignments
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.scenario import JobScenario
from apps.vendors.tests.factories import RateCardFactory, VendorFactory

pytestmark = pytest.mark.django_db

TIMEOUTS = [("emergency", timedelta(hours=1)), ("flexible", timedelta(hours=4))]
ONE_MINUTE = timedelta(minutes=1)


def test_job_keeps_the_rates_that_it_was_assigned_at():
    scenario = JobScenario().assign_vendor()

    save_changes(scenario.rate_card, {"hourly_rate": 999})

    assert get_detail(scenario, scenario.approver)["rateCard"]["hourlyRate"] == "110.00"


def test_inactive_vendor_cannot_be_assigned():
    scenario = JobScenario()
    save_changes(scenario.vendor, {"active": False})

    response = call_action(scenario, scenario.coordinator, "assign_vendor")

    assert response.json()["code"] == "vendor_not_assignable"


def test_vendor_without_rates_in_the_currency_cannot_be_assigned():
    scenario = JobScenario()
    save_changes(scenario.rate_card, {"currency": "CAD"})

    response = call_action(scenario, scenario.coordinator, "assign_vendor")

    assert response.json()["code"] == "vendor_not_assignable"


@pytest.mark.parametrize(("urgency", "timeout"), TIMEOUTS)
def test_assignment_does_not_expire_before_its_deadline(urgency, timeout, mock_clock):
    scenario = JobScenario(urgency=urgency).assign_vendor()
    mock_clock.shift(timeout - ONE_MINUTE)

    expire_overdue_assignments()

    assert scenario.job.status == "assigned"


@pytest.mark.parametrize(("urgency", "timeout"), TIMEOUTS)
def test_unaccepted_assignment_returns_to_the_queue(urgency, timeout, mock_clock):
    scenario = JobScenario(urgency=urgency).assign_vendor()
    mock_clock.shift(timeout)

    expire_overdue_assignments()

    job = scenario.job
    assert (job.status, job.vendor, job.return_reason) == ("submitted", None, "expired")


def test_second_expiry_run_changes_nothing(mock_clock):
    scenario = JobScenario().assign_vendor()
    mock_clock.shift(timedelta(hours=5))

    expire_overdue_assignments()
    expire_overdue_assignments()

    assert scenario.job.events.filter(kind="assignment_expired").count() == 1


def test_accepted_assignment_never_expires(mock_clock):
    scenario = JobScenario().advance_to("quoted").decline_quote()
    mock_clock.shift(timedelta(days=2))

    expire_overdue_assignments()

    assert scenario.job.status == "assigned"


def test_raising_urgency_shortens_an_open_deadline():
    scenario = JobScenario().assign_vendor()

    call_action(scenario, scenario.requester, "change_urgency", urgency="emergency")

    assert scenario.job.acceptance_deadline <= timezone.now() + timedelta(hours=1)


def test_lowering_urgency_keeps_the_deadline():
    scenario = JobScenario(urgency="emergency").assign_vendor()
    deadline = scenario.job.acceptance_deadline

    call_action(scenario, scenario.requester, "change_urgency", urgency="flexible")

    assert scenario.job.acceptance_deadline == deadline


def test_rejection_requires_a_reason():
    scenario = JobScenario().assign_vendor()

    response = call_action(
        scenario, scenario.vendor_user, "reject_assignment", reason="  "
    )

    assert "reason" in response.json()["fields"]
    assert scenario.job.status == "assigned"


def test_return_to_the_queue_supersedes_quotes_and_withdraws_the_visit():
    scenario = JobScenario().advance_to("scheduled").submit_quote("700")

    job = call_action(scenario, scenario.coordinator, "unassign_vendor").json()

    assert [quote["status"] for quote in job["quotes"]] == ["superseded"] * 2
    assert job["appointments"][0]["withdrawnAt"] is not None
    assert (job["amount"], job["visitStart"], job["rateCard"]) == (None, None, None)


def test_acceptance_counts_for_the_vendor_with_its_delay(mock_clock):
    scenario = JobScenario().assign_vendor()
    mock_clock.shift(9 * ONE_MINUTE)

    scenario.accept_assignment().vendor.refresh_from_db()

    assert scenario.vendor.accepted_count == 1
    assert scenario.vendor.acceptance_seconds_sum // 60 == 9


@pytest.mark.parametrize(
    ("user_name", "action", "unaccepted_count"),
    [("vendor_user", "reject_assignment", 1), ("coordinator", "unassign_vendor", 0)],
)
def test_only_the_vendors_own_rejection_counts_against_it(
    user_name, action, unaccepted_count
):
    scenario = JobScenario().assign_vendor()

    call_action(scenario, getattr(scenario, user_name), action)

    scenario.vendor.refresh_from_db()
    assert scenario.vendor.unaccepted_count == unaccepted_count


def replace_vendor(scenario, vendor):
    return create_client(scenario.coordinator).post(
        f"/jobs/{scenario.job.id}/assignment/replacement",
        {"vendorId": vendor.id, "reason": "No answer"},
    )


def test_replacement_assigns_the_new_vendor():
    scenario = JobScenario().assign_vendor()
    vendor = RateCardFactory(category=scenario.job.category).vendor

    job = replace_vendor(scenario, vendor).json()

    assert (job["status"], job["vendorId"]) == ("assigned", str(vendor.id))


def test_rejected_replacement_leaves_the_job_unchanged():
    scenario = JobScenario().assign_vendor()
    expected_detail = get_detail(scenario, scenario.coordinator)

    response = replace_vendor(scenario, VendorFactory(active=False))

    assert response.json()["code"] == "vendor_not_assignable"
    assert get_detail(scenario, scenario.coordinator) == expected_detail
