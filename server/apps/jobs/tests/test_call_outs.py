from datetime import timedelta

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.jobs.tests.api_calls import get_detail
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario(urgency="emergency").assign_vendor()


def post_call_out(scenario, window=None, user=None):
    body = {"arrivalWindow": window or build_period(hours=1).to_iso_strings()}
    client = create_client(user or scenario.vendor_user)
    return client.post(f"{scenario.url}/call-out", body)


def test_call_out_accepts_quotes_and_offers_its_window(scenario):
    job = post_call_out(scenario).json()

    assert job["acceptedAt"] is not None
    assert (job["status"], job["quotes"][0]["total"]) == ("quoted", "185.00")
    assert job["quotes"][0]["callOutAppointmentId"] == job["appointments"][0]["id"]


def test_approving_a_call_out_confirms_its_window(scenario):
    post_call_out(scenario)

    assert scenario.approve_quote().job.status == "scheduled"


def test_call_out_within_the_approval_limit_is_scheduled_immediately(scenario):
    save_changes(scenario.organisation, {"approval_limit": 185})

    job = post_call_out(scenario).json()

    assert job["status"] == "scheduled"
    assert "start_visit" in job["allowedActions"]


def test_late_approval_asks_the_vendor_for_new_times(scenario, mock_clock):
    post_call_out(scenario)
    mock_clock.shift(timedelta(hours=3))

    assert scenario.approve_quote().job.next_step == "propose_slots"


def test_option_shows_the_total_that_its_quote_has(scenario, mock_clock):
    scenario.accept_assignment()
    mock_clock.shift(timedelta(hours=12))
    response = create_client(scenario.vendor_user).get(f"{scenario.url}/call-out")
    option = response.json()["results"][0]

    job = post_call_out(scenario, option["arrivalWindow"]).json()

    assert option["total"] == job["quotes"][0]["total"] == "240.00"


def test_rejected_call_out_leaves_the_job_unaccepted(scenario):
    past_window = build_period(hours_ahead=-4).to_iso_strings()

    assert post_call_out(scenario, past_window).status_code == 400
    assert scenario.job.accepted_at is None


def test_call_out_after_the_deadline_is_rejected(scenario, mock_clock):
    mock_clock.shift(timedelta(hours=1))

    assert post_call_out(scenario).json()["code"] == "acceptance_deadline_passed"


def test_second_call_out_is_rejected(scenario):
    post_call_out(scenario)

    assert post_call_out(scenario).json()["code"] == "call_out_not_available"


@pytest.mark.parametrize("urgency", ["within_48h", "flexible"])
def test_call_out_is_open_to_every_repair(urgency):
    scenario = JobScenario(urgency=urgency).assign_vendor()

    assert post_call_out(scenario).json()["status"] == "quoted"


@pytest.mark.parametrize(
    ("urgency", "expected"), [("flexible", 409), ("emergency", 200)]
)
def test_routine_service_has_a_call_out_only_as_an_emergency(urgency, expected):
    scenario = JobScenario(urgency=urgency).assign_vendor()
    save_changes(scenario.rate_card.category, {"is_repair": False})

    assert post_call_out(scenario).status_code == expected


def list_options(scenario, **query):
    client = create_client(scenario.vendor_user)
    return client.get(f"{scenario.url}/call-out", query).json()["results"]


def list_start_hours(scenario, **query):
    options = list_options(scenario, **query)
    return [option["arrivalWindow"]["start"][5:13] for option in options]


def test_ordinary_repair_is_offered_the_next_standard_windows(mock_clock):
    mock_clock.shift(timedelta(hours=5))

    hours = list_start_hours(JobScenario().assign_vendor())

    assert hours == ["01-11T21", "01-12T12", "01-12T15", "01-12T18"]


def test_preferred_window_is_the_first_option(mock_clock):
    scenario = JobScenario(preferred_windows=[build_period(hours_ahead=72)])

    options = list_options(scenario.assign_vendor())

    assert [option["isPreferred"] for option in options] == [True, False, False, False]


def test_date_selects_the_windows_of_that_day(mock_clock):
    hours = list_start_hours(JobScenario().assign_vendor(), date="2027-01-20")

    assert hours == ["01-20T12", "01-20T15", "01-20T18", "01-20T21"]


def test_call_out_is_only_for_the_vendor(scenario):
    assert post_call_out(scenario, user=scenario.coordinator).status_code == 403


def test_vendor_of_an_emergency_is_offered_the_call_out(scenario):
    job = get_detail(scenario, scenario.vendor_user)

    assert "send_call_out" in job["allowedActions"]
    assert job["canSendCallOut"]


def test_call_out_is_not_offered_after_the_deadline(scenario, mock_clock):
    mock_clock.shift(timedelta(hours=1))

    job = get_detail(scenario, scenario.vendor_user)

    assert "send_call_out" not in job["allowedActions"]
    assert not job["canSendCallOut"]


def test_declining_a_call_out_withdraws_its_window(scenario):
    post_call_out(scenario)

    scenario.decline_quote().submit_quote().approve_quote()

    assert scenario.job.next_step == "propose_slots"


def test_declining_a_call_out_keeps_times_offered_after_it(scenario):
    post_call_out(scenario)
    scenario.propose_slots(build_period(hours_ahead=24))

    assert len(scenario.decline_quote().state.confirmable_slots) == 1


def test_window_that_started_hours_ago_is_rejected(scenario):
    window = build_period(hours_ahead=-3, hours=4).to_iso_strings()

    assert post_call_out(scenario, window).status_code == 400
