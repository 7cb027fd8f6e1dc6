from datetime import timedelta

import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("in_progress")


def test_not_fixed_returns_the_job_to_the_vendor(scenario):
    scenario.finish_visit()

    job = call_action(scenario, scenario.requester, "reject_completion").json()

    assert job["nextStep"] == "propose_slots"
    assert "confirm_completion" not in job["allowedActions"]


def test_coordinator_confirms_completion_only_with_a_note(scenario):
    scenario.finish_visit()

    response = call_action(
        scenario, scenario.coordinator, "confirm_completion", reason=""
    )

    assert "reason" in response.json()["fields"]


def test_completion_withdraws_a_booked_return_visit(scenario):
    scenario.propose_slots().confirm_slot().finish_visit().confirm_completion()

    assert scenario.state.appointments[0].withdrawn_at is not None


def test_job_closed_unrepaired_can_be_invoiced(scenario):
    job = scenario.close_unrepaired().submit_invoice().job

    assert (job.status, job.is_unrepaired) == ("invoiced", True)


def test_visit_left_open_counts_for_its_booked_length(scenario, mock_clock):
    mock_clock.shift(timedelta(days=5))

    [visit] = scenario.close_unrepaired().state.visits

    assert visit.worked_period.duration == timedelta(hours=3)


def test_rating_counts_towards_the_vendors_mean(scenario):
    scenario.advance_to("completed")

    call_action(scenario, scenario.requester, "rate_vendor", rating=4)

    scenario.vendor.refresh_from_db()
    assert (scenario.vendor.rating, scenario.vendor.rating_count) == (4, 1)


@pytest.mark.parametrize(
    ("user_name", "expected_rating"), [("coordinator", (4, 1)), ("vendor_user", (0, 0))]
)
def test_mean_is_hidden_from_the_vendor(scenario, user_name, expected_rating):
    scenario.advance_to("completed")
    call_action(scenario, scenario.requester, "rate_vendor", rating=4)
    client = create_client(getattr(scenario, user_name))

    vendors = [
        client.get(scenario.url).json()["vendor"],
        client.get(f"/vendors/{scenario.vendor.id}").json(),
        *client.get("/vendors").json()["results"],
    ]

    assert {(row["rating"], row["ratingCount"]) for row in vendors} == {expected_rating}


def test_job_is_rated_once(scenario):
    scenario.advance_to("completed")
    call_action(scenario, scenario.requester, "rate_vendor")

    response = call_action(scenario, scenario.approver, "rate_vendor")

    assert response.json()["code"] == "already_rated"
