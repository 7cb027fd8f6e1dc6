from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.jobs.reminders import send_stall_reminders
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.notification_titles import get_latest_title
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db

PARTS_DATE = "2027-01-19"


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("in_progress")


def report_parts(scenario, **overrides):
    body = {"isWorkFinished": False, "partsExpectedOn": PARTS_DATE} | overrides
    return call_action(scenario, scenario.vendor_user, "finish_visit", **body)


def test_job_and_its_event_have_the_parts_date(scenario):
    job = report_parts(scenario).json()

    assert job["partsExpectedOn"] == job["events"][0]["partsExpectedOn"] == PARTS_DATE


@pytest.mark.parametrize("path", ["/jobs", "/visits"])
def test_rows_have_the_parts_date(scenario, path):
    report_parts(scenario)
    scenario.propose_slots().confirm_slot()

    [row] = create_client(scenario.requester).get(path).json()["results"]

    assert row["partsExpectedOn"] == PARTS_DATE


def test_notification_names_the_parts_date(scenario):
    report_parts(scenario)

    title = get_latest_title(scenario.requester)

    assert title == "Waiting for parts, expected January 19, 2027"


def test_no_reminder_is_sent_before_the_parts_date(scenario, mock_clock):
    report_parts(scenario)
    mock_clock.shift(timedelta(days=7))

    send_stall_reminders()

    assert not scenario.job.is_stall_reminded


def test_stall_delay_counts_from_the_local_morning_of_the_parts_date(scenario):
    report_parts(scenario)

    assert scenario.job.stalls_at == datetime(2027, 1, 20, 12, tzinfo=UTC)


def test_pending_change_order_stalls_before_the_parts_date(scenario, mock_clock):
    report_parts(scenario)
    scenario.submit_quote("3520.00")
    mock_clock.shift(timedelta(days=2))

    send_stall_reminders()

    assert scenario.job.is_stall_reminded


def test_wait_for_parts_resumes_after_a_change_order_is_approved(scenario):
    report_parts(scenario)
    expected_stall_time = scenario.job.stalls_at

    scenario.submit_quote("3520.00").approve_quote()

    assert scenario.job.stalls_at == expected_stall_time


@pytest.mark.parametrize(
    "step", [JobScenario.start_visit, JobScenario.close_unrepaired]
)
def test_parts_date_is_cleared_when_the_wait_ends(scenario, step):
    report_parts(scenario)

    assert step(scenario).job.parts_expected_on is None


@pytest.mark.parametrize(
    "overrides",
    [
        {"partsExpectedOn": "2027-01-10"},
        {"partsExpectedOn": "2028-01-12"},
        {"isWorkFinished": True},
    ],
    ids=["past", "over_a_year", "work_finished"],
)
def test_impossible_parts_date_is_rejected(scenario, overrides):
    assert "partsExpectedOn" in report_parts(scenario, **overrides).json()["fields"]


def test_queued_report_keeps_a_parts_date_that_has_since_passed(scenario, mock_clock):
    occurred_at = timezone.now()
    mock_clock.shift(timedelta(days=10))

    report_parts(scenario, occurredAt=occurred_at)

    assert scenario.job.parts_expected_on == date(2027, 1, 19)
