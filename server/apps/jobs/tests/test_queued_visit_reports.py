"""Starts and finishes that carry `occurredAt`. The visit is booked for 15:00 UTC."""

from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import TechnicianFactory, VendorUserFactory
from apps.files.tests.factories import PhotoFactory
from apps.jobs.periods import Period
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.notification_titles import get_latest_title
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("scheduled")


@pytest.fixture
def technician(scenario):
    return scenario.add_technician(name="Marcus Bell")


@pytest.fixture
def set_time(technician, mock_clock):
    return lambda time: mock_clock.move_to(parse_time(time))


@pytest.fixture
def send_start(scenario, technician):
    return lambda time, user=technician, **body: call_action(
        scenario, user, "start_visit", occurredAt=parse_time(time), **body
    )


@pytest.fixture
def send_finish(scenario, technician):
    return lambda time, user=technician, **body: call_action(
        scenario, user, "finish_visit", occurredAt=parse_time(time), **body
    )


def parse_time(time):
    return datetime.fromisoformat(f"2027-01-11T{time}Z")


def get_error(response):
    return response.status_code, response.json()["code"]


def list_worked_periods(scenario):
    return [visit.worked_period for visit in scenario.state.visits]


WORKED_PERIOD = Period(parse_time("15:10"), parse_time("16:30"))


def test_visit_has_the_times_of_the_phone(scenario, set_time, send_start, send_finish):
    set_time("19:00")

    send_start("15:10")
    send_finish("16:30")

    assert list_worked_periods(scenario) == [WORKED_PERIOD]
    assert scenario.job.work_finished_at == WORKED_PERIOD.end


def test_event_keeps_its_order_and_has_the_time_of_the_phone(
    scenario, set_time, send_start
):
    set_time("19:00")
    scenario.submit_quote("900.00")

    event = send_start("15:10").json()["events"][0]

    assert event["kind"] == "visit_started"
    assert event["occurredAt"] == "2027-01-11T15:10:00Z"


@pytest.mark.parametrize("time", ["13:59", "15:06"], ids=["unaccepted", "future"])
def test_impossible_time_is_rejected(set_time, send_start, time):
    set_time("15:00")

    assert "occurredAt" in send_start(time).json()["fields"]


def test_time_slightly_ahead_is_not_stored_in_the_future(
    scenario, set_time, send_start
):
    set_time("15:00")

    send_start("15:04")

    assert scenario.state.active_visit.started_at <= timezone.now()


def test_finish_slightly_before_the_start_is_clamped(scenario, set_time, send_finish):
    set_time("15:00")
    scenario.start_visit()

    send_finish("14:58")

    assert list_worked_periods(scenario)[0].duration == timedelta(0)


def test_finish_long_before_the_start_is_rejected(scenario, set_time, send_finish):
    set_time("15:00")
    scenario.start_visit()

    assert "occurredAt" in send_finish("14:50").json()["fields"]


@pytest.mark.parametrize(("time", "is_late"), [("16:44", False), ("16:46", True)])
def test_audit_marks_a_report_over_15_minutes_late(
    scenario, set_time, send_finish, time, is_late
):
    scenario.start_visit()
    set_time(time)
    send_finish("16:30")

    job = get_detail(scenario.advance_to("invoiced"), scenario.approver)

    assert job["invoices"][0]["audit"]["isReportedLate"] is is_late


def test_late_start_stays_marked_after_a_prompt_finish(
    set_time, send_start, send_finish
):
    set_time("16:30")
    send_start("15:10")

    assert send_finish("16:30").json()["appointments"][0]["isReportedLate"]


def test_late_start_is_notified_with_its_time(scenario, set_time, send_start):
    set_time("19:00")

    send_start("15:10")

    title = get_latest_title(scenario.requester)
    assert title.startswith("The visit started Mon, Jan 11, 10:10")


def test_early_start_is_judged_by_the_time_of_the_phone(scenario, set_time, send_start):
    scenario.propose_slots(build_period(hours_ahead=5)).confirm_slot()
    set_time("19:00")

    assert send_start("15:10").json()["events"][0]["kind"] == "visit_started_early"


def test_report_received_at_night_earns_no_after_hours_rate(
    scenario, mock_clock, send_start, send_finish
):
    mock_clock.shift(timedelta(hours=13))
    send_start("15:10")
    send_finish("16:30")

    rates = get_detail(scenario, scenario.vendor_user)["invoiceBasis"]["rates"]

    assert rates["afterHoursRate"] == rates["hourlyRate"]


def test_former_technician_reports_without_seeing_the_job(
    scenario, technician, set_time, send_start, send_finish
):
    photo = PhotoFactory(owner=technician)
    set_time("17:00")
    scenario.add_technician()

    responses = [send_start("15:10"), send_finish("16:30", photoIds=[photo.id])]

    assert [(row.status_code, row.content) for row in responses] == [(204, b"")] * 2
    [visit] = get_detail(scenario, scenario.requester)["appointments"]
    assert visit["technicianName"] == "Marcus Bell"
    assert [row["id"] for row in visit["photos"]] == [str(photo.id)]


def test_former_technician_does_not_regain_an_unassigned_job(
    scenario, set_time, send_start
):
    set_time("17:00")
    call_action(scenario, scenario.vendor_user, "assign_technician", userId=None)

    assert send_start("15:10").status_code == 204
    assert scenario.job.technician is None


def test_replay_after_losing_the_job_returns_204(scenario, set_time, send_start):
    client_id = uuid4()
    set_time("15:10")
    send_start("15:10", clientId=client_id)
    scenario.add_technician()

    assert send_start("15:10", clientId=client_id).status_code == 204


def test_report_from_after_a_technician_change_is_rejected(
    scenario, set_time, send_start
):
    scenario.add_technician()
    set_time("17:00")

    assert get_error(send_start("15:10")) == (404, "technician_changed")


def test_technician_who_never_had_the_job_gets_not_found(
    scenario, set_time, send_start
):
    set_time("17:00")

    response = send_start("15:10", TechnicianFactory(vendor=scenario.vendor))

    assert get_error(response) == (404, "not_found")


def test_vendor_that_never_had_the_job_gets_not_found(set_time, send_start):
    set_time("17:00")

    assert get_error(send_start("15:10", VendorUserFactory())) == (404, "not_found")


def test_restaurant_user_cannot_report(scenario, set_time, send_start):
    set_time("17:00")

    assert send_start("15:10", scenario.approver).status_code == 403


def test_cancelled_job_returns_its_reason(scenario, set_time, send_finish):
    set_time("17:00")
    scenario.cancel_job("It works again")

    assert send_finish("16:30").json() == {
        "code": "job_cancelled",
        "message": "This job was canceled: It works again",
    }


def test_cancellation_reason_is_hidden_from_a_former_technician(
    scenario, set_time, send_finish
):
    set_time("17:00")
    scenario.add_technician()
    scenario.cancel_job("It works again")

    assert send_finish("16:30").json()["message"] == "This job was canceled."


@pytest.mark.parametrize("is_office", [False, True])
def test_job_of_another_vendor_is_reported_as_reassigned(
    scenario, technician, set_time, send_start, is_office
):
    user = scenario.vendor_user if is_office else technician
    set_time("17:00")
    scenario.replace_vendor()

    assert get_error(send_start("15:10", user)) == (404, "job_reassigned")


def test_closed_job_rejects_a_report(scenario, set_time, send_finish):
    scenario.start_visit()
    set_time("17:00")
    scenario.close_unrepaired()

    assert get_error(send_finish("16:30")) == (409, "job_closed")


@pytest.mark.parametrize("action", ["request_reschedule", "report_missed_visit"])
def test_visit_released_after_its_start_is_recorded(
    scenario, set_time, send_start, send_finish, action
):
    set_time("19:00")
    call_action(scenario, scenario.requester, action)

    send_start("15:10")
    send_finish("16:30")

    assert list_worked_periods(scenario) == [WORKED_PERIOD]


def test_visit_released_before_its_start_is_rejected(scenario, set_time, send_start):
    call_action(scenario, scenario.requester, "request_reschedule")
    set_time("19:00")

    assert get_error(send_start("15:10")) == (409, "visit_not_booked")


@pytest.mark.parametrize("is_work_finished", [False, True])
def test_replacement_booking_remains_only_for_unfinished_work(
    scenario, set_time, send_start, send_finish, is_work_finished
):
    set_time("19:00")
    scenario.propose_slots(build_period(hours_ahead=24)).confirm_slot()

    send_start("15:10")
    send_finish("16:30", isWorkFinished=is_work_finished)

    assert (scenario.state.unstarted_visit is None) is is_work_finished


@pytest.mark.parametrize(
    ("office_time", "expected_time"), [("17:00", "15:10"), ("15:00", "15:00")]
)
def test_start_merges_with_that_of_the_office(
    scenario, set_time, send_start, office_time, expected_time
):
    set_time("17:00")
    send_start(office_time, scenario.vendor_user)

    assert send_start("15:10").status_code == 200
    assert scenario.state.active_visit.started_at == parse_time(expected_time)


def test_second_start_cannot_move_the_senders_own_start(set_time, send_start):
    set_time("17:00")
    send_start("17:00")

    assert get_error(send_start("15:10")) == (409, "visit_already_started")


def test_visit_that_the_office_finished_is_not_recorded_twice(
    scenario, set_time, send_start, send_finish
):
    set_time("17:00")
    scenario.start_visit().finish_visit(is_work_finished=False)

    errors = [get_error(send_start("15:10")), get_error(send_finish("16:30"))]

    assert errors == [(409, "visit_already_recorded")] * 2


def test_report_of_an_earlier_visit_does_not_finish_the_active_one(
    scenario, set_time, send_finish
):
    scenario.start_visit()
    set_time("17:00")
    scenario.finish_visit(is_work_finished=False).start_visit()

    assert get_error(send_finish("16:30")) == (409, "visit_already_recorded")


def test_former_technician_does_not_finish_the_visit_of_the_next_one(
    scenario, set_time, send_start, send_finish
):
    set_time("17:00")
    send_start("17:00", scenario.add_technician())

    codes = [send_start("15:10").json()["code"], send_finish("16:30").json()["code"]]

    assert codes == ["visit_already_started", "visit_already_recorded"]
