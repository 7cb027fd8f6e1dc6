from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.notification_titles import get_latest_title
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db

ESTIMATE = "2027-01-11T14:40:00Z"


@pytest.fixture
def scenario(mock_clock):
    return JobScenario(urgency="emergency").advance_to("scheduled")


def send_estimate(scenario, user=None, time=ESTIMATE):
    return call_action(
        scenario,
        user or scenario.vendor_user,
        "send_arrival_estimate",
        expectedArrivalAt=time,
    )


def get_home(scenario):
    return create_client(scenario.requester).get("/home").json()


def test_restaurant_sees_the_estimate_and_when_it_was_sent(scenario):
    send_estimate(scenario)

    job = get_detail(scenario, scenario.requester)

    assert job["expectedArrivalAt"] == ESTIMATE
    assert job["arrivalEstimateSentAt"] == job["events"][0]["at"]


def test_estimate_can_be_updated(scenario):
    send_estimate(scenario)

    job = send_estimate(scenario, time="2027-01-11T15:10:00Z").json()

    assert job["expectedArrivalAt"] == "2027-01-11T15:10:00Z"


def test_unchanged_estimate_adds_no_event(scenario):
    send_estimate(scenario)
    send_estimate(scenario)

    assert scenario.job.events.filter(kind="arrival_estimate_sent").count() == 1


@pytest.mark.parametrize("offset", [timedelta(minutes=-6), timedelta(hours=25)])
def test_estimate_out_of_bounds_is_rejected(scenario, offset):
    response = send_estimate(scenario, time=timezone.now() + offset)

    assert "expectedArrivalAt" in response.json()["fields"]


def test_notification_names_the_technician_when_the_office_sends(scenario):
    scenario.add_technician(name="Marcus Bell")

    send_estimate(scenario)

    assert get_latest_title(scenario.requester).startswith(
        "Marcus Bell is on the way, arriving about Mon, Jan 11, 9:40"
    )


@pytest.mark.parametrize("action", ["send_arrival_estimate", "start_visit"])
def test_office_user_becomes_the_technician_of_a_job_without_one(scenario, action):
    job = call_action(scenario, scenario.vendor_user, action).json()

    assert job["technicianId"] == str(scenario.vendor_user.id)


@pytest.mark.parametrize("action", ["send_arrival_estimate", "start_visit"])
def test_office_user_does_not_replace_the_technician(scenario, action):
    technician = scenario.add_technician()

    job = call_action(scenario, scenario.vendor_user, action).json()

    assert job["technicianId"] == str(technician.id)


@pytest.mark.parametrize(
    ("user_name", "action"),
    [
        ("vendor_user", "start_visit"),
        ("vendor_user", "reject_assignment"),
        ("requester", "request_reschedule"),
        ("requester", "report_missed_visit"),
        ("approver", "cancel_job"),
    ],
)
def test_estimate_is_cleared_with_its_visit(scenario, mock_clock, user_name, action):
    send_estimate(scenario)
    mock_clock.shift(timedelta(hours=5))

    call_action(scenario, getattr(scenario, user_name), action)

    job = get_detail(scenario, scenario.requester)
    assert (job["expectedArrivalAt"], job["arrivalEstimateSentAt"]) == (None, None)


def test_estimate_is_cleared_when_the_visit_moves(scenario):
    send_estimate(scenario)

    scenario.propose_slots(build_period(hours_ahead=24)).confirm_slot()

    assert scenario.job.expected_arrival_at is None


def test_estimate_is_cleared_when_the_technician_changes(scenario):
    send_estimate(scenario, scenario.add_technician())

    scenario.add_technician()

    assert scenario.job.expected_arrival_at is None


def test_estimate_survives_an_unrelated_change(scenario):
    send_estimate(scenario)

    scenario.submit_quote("900.00")

    assert get_detail(scenario, scenario.requester)["expectedArrivalAt"] == ESTIMATE


def test_return_without_a_booking_can_have_an_estimate(scenario):
    scenario.start_visit().finish_visit(is_work_finished=False)

    assert send_estimate(scenario).json()["expectedArrivalAt"] == ESTIMATE


def test_home_returns_technician_and_arrival_time(scenario):
    technician = scenario.add_technician(name="Marcus Bell", phone="212 555 0177")
    send_estimate(scenario, technician)

    home = get_home(scenario)

    for row in (home["emergencies"][0]["job"], home["visits"][0]):
        assert row["technicianName"] == "Marcus Bell"
        assert row["technicianPhone"] == "212 555 0177"
        assert row["expectedArrivalAt"] == ESTIMATE


def test_emergency_contact_is_the_technician(scenario):
    scenario.add_technician(name="Marcus Bell", phone="212 555 0177")

    contact = get_home(scenario)["emergencies"][0]["contact"]

    assert contact == {"name": "Marcus Bell", "phone": "212 555 0177"}


def list_technician_phones(scenario):
    [row] = create_client(scenario.requester).get("/jobs").json()["results"]
    detail = get_detail(scenario, scenario.requester)
    return [row["technicianPhone"], detail["technicianPhone"]]


def test_vendor_phone_replaces_a_missing_technician_phone(scenario):
    save_changes(scenario.vendor, {"phone": "212 555 0100"})
    scenario.add_technician(phone="")

    assert list_technician_phones(scenario) == ["212 555 0100"] * 2


def test_technician_phone_is_hidden_after_completion(scenario):
    save_changes(scenario.vendor, {"phone": "212 555 0100"})
    scenario.add_technician(phone="212 555 0177")

    scenario.advance_to("completed")

    assert list_technician_phones(scenario) == ["212 555 0100"] * 2
