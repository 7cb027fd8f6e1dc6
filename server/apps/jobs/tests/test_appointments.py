from datetime import timedelta

import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.services.expiry import expire_past_slots
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.factories import VisitFactory
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("quote_approved")


def build_slot(start, end):
    return {"start": f"2027-01-{start}:00-05:00", "end": f"2027-01-{end}:00-05:00"}


def post_slots(scenario, *slots):
    return call_action(scenario, scenario.vendor_user, "propose_slots", slots=slots)


def get_appointment_states(scenario):
    return [(row.status, row.stage) for row in scenario.state.appointments]


def get_overlapping_job_numbers(scenario, slot):
    client = create_client(scenario.vendor_user)
    response = client.get(f"{scenario.url}/overlapping-visits", slot)
    return [visit["jobNumber"] for visit in response.json()["results"]]


@pytest.mark.parametrize(
    "slots",
    [
        [],
        [build_slot(f"{day}T09", f"{day}T12") for day in range(12, 18)],
        [build_slot("12T09", "12T09")],
        [build_slot("10T09", "10T12")],
        [build_slot("11T06", "11T12")],
        [build_slot("12T09", "20T10")],
        [{"start": "2027-01-12T09:00", "end": "2027-01-12T12:00"}],
    ],
    ids=["none", "six", "empty", "past", "past_start", "over_8_days", "no_offset"],
)
def test_invalid_slots_are_rejected(scenario, slots):
    assert post_slots(scenario, *slots).status_code == 400


def test_slot_that_started_minutes_ago_is_accepted(scenario, mock_clock):
    mock_clock.shift(timedelta(minutes=10))

    assert (
        len(post_slots(scenario, build_slot("11T09", "11T12")).json()["appointments"])
        == 1
    )


def test_slot_with_any_time_outside_standard_hours_is_after_hours(scenario):
    slots = build_slot("12T16", "12T19"), build_slot("12T17", "12T20")

    appointments = post_slots(scenario, *slots).json()["appointments"]

    assert [slot["isAfterHours"] for slot in appointments] == [False, True]


def test_slot_within_a_preferred_window_is_marked():
    scenario = JobScenario(preferred_windows=[build_period(hours_ahead=4, hours=4)])
    scenario.advance_to("submit_quote").propose_slots(
        build_period(hours_ahead=5, hours=2), build_period(hours_ahead=7, hours=2)
    )

    appointments = get_detail(scenario, scenario.requester)["appointments"]

    assert [slot["isPreferred"] for slot in appointments] == [True, False]


def test_confirming_a_slot_withdraws_the_others(scenario):
    scenario.propose_slots(build_period(), build_period(hours_ahead=24)).confirm_slot()

    assert get_appointment_states(scenario) == [
        ("confirmed", "booked"),
        ("proposed", "dropped"),
    ]


def test_confirming_a_new_slot_reschedules_the_earlier_visit(scenario):
    scenario.advance_to("scheduled").propose_slots().confirm_slot()

    assert get_appointment_states(scenario) == [
        ("confirmed", "booked"),
        ("rescheduled", "dropped"),
    ]


def test_slot_replaced_by_a_new_offer_cannot_be_confirmed(scenario):
    [seen_slot] = scenario.propose_slots().state.open_slots
    scenario.propose_slots()

    response = create_client(scenario.requester).post(
        f"{scenario.url}/appointments/{seen_slot.id}/confirmation"
    )

    assert response.json()["code"] == "appointment_replaced"


@pytest.mark.parametrize(("minutes_later", "http_status"), [(239, 200), (240, 409)])
def test_slot_can_be_confirmed_until_its_end(
    scenario, mock_clock, minutes_later, http_status
):
    scenario.propose_slots(build_period(hours_ahead=1, hours=3))
    mock_clock.shift(timedelta(minutes=minutes_later))

    response = call_action(scenario, scenario.requester, "confirm_slot")

    assert response.status_code == http_status


@pytest.mark.parametrize(
    ("hours_later", "next_step"), [(26, "confirm_slot"), (27, "propose_slots")]
)
def test_job_returns_to_its_vendor_once_every_slot_has_passed(
    scenario, mock_clock, hours_later, next_step
):
    scenario.propose_slots(build_period(), build_period(hours_ahead=24, hours=3))
    mock_clock.shift(timedelta(hours=hours_later))

    expire_past_slots()

    assert scenario.job.next_step == next_step


def test_reschedule_releases_the_confirmed_visit(scenario):
    scenario.advance_to("scheduled")

    call_action(scenario, scenario.vendor_user, "request_reschedule")

    assert get_appointment_states(scenario) == [("rescheduled", "dropped")]


def test_reschedule_of_a_replaced_visit_is_a_conflict(scenario):
    seen_visit = scenario.advance_to("scheduled").state.unstarted_visit
    scenario.propose_slots().confirm_slot()

    response = call_action(
        scenario, scenario.requester, "request_reschedule", appointmentId=seen_visit.id
    )

    assert response.json()["code"] == "appointment_replaced"


def test_missed_visit_asks_the_vendor_for_new_times(scenario, mock_clock):
    scenario.advance_to("scheduled")
    mock_clock.shift(timedelta(hours=4))

    job = call_action(scenario, scenario.requester, "report_missed_visit").json()

    assert job["appointments"][0]["status"] == "missed"
    assert job["nextStep"] == "propose_slots"


def test_overlap_names_the_vendors_other_visit(scenario):
    visit = VisitFactory(
        assignment__vendor=scenario.vendor, **build_slot("12T09", "12T12")
    )

    job_numbers = get_overlapping_job_numbers(scenario, build_slot("12T11", "12T14"))

    assert job_numbers == [visit.job.job_number]


def test_adjacent_visit_is_no_overlap(scenario):
    VisitFactory(assignment__vendor=scenario.vendor, **build_slot("12T09", "12T12"))

    assert get_overlapping_job_numbers(scenario, build_slot("12T12", "12T15")) == []


def test_visit_of_another_vendor_is_no_overlap(scenario):
    VisitFactory(**build_slot("12T09", "12T12"))

    assert get_overlapping_job_numbers(scenario, build_slot("12T09", "12T12")) == []
