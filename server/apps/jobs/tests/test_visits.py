from datetime import date, timedelta

import pytest

from apps.files.tests.factories import DocumentFactory, PhotoFactory
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario, build_period

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("in_progress")


def post_correction(scenario, period):
    return call_action(
        scenario,
        scenario.vendor_user,
        "correct_visit_time",
        workedPeriod=period.to_iso_strings(),
    )


@pytest.mark.parametrize(
    ("hours_ahead", "event_kind"), [(2, "visit_started"), (2.1, "visit_started_early")]
)
def test_start_over_two_hours_early_has_its_own_event(hours_ahead, event_kind):
    scenario = JobScenario().advance_to("quote_approved")
    scenario.propose_slots(build_period(hours_ahead=hours_ahead)).confirm_slot()

    job = call_action(scenario, scenario.vendor_user, "start_visit").json()

    assert job["events"][0]["kind"] == event_kind


def test_visit_report_keeps_its_note_photos_and_certificate(scenario):
    photo = PhotoFactory(owner=scenario.vendor_user)
    certificate = DocumentFactory(owner=scenario.vendor_user)

    job = call_action(
        scenario,
        scenario.vendor_user,
        "finish_visit",
        note="Cleaned the hood.",
        photoIds=[photo.id],
        certificateIds=[certificate.id],
    ).json()

    [visit] = job["appointments"]
    assert visit["workNote"] == "Cleaned the hood."
    assert [row["id"] for row in visit["photos"]] == [str(photo.id)]
    assert [row["id"] for row in visit["certificates"]] == [str(certificate.id)]
    assert job["photos"] == []


def test_return_without_a_booking_is_recorded_as_a_second_visit(scenario):
    scenario.finish_visit(is_work_finished=False).start_visit()

    assert [visit.stage for visit in scenario.state.visits] == ["started", "finished"]


def test_corrected_time_shows_as_edited(scenario, mock_clock):
    mock_clock.shift(timedelta(hours=6))
    scenario.finish_visit()

    post_correction(scenario, build_period(hours_ahead=-5, hours=2))

    [visit] = scenario.state.visits
    assert visit.is_time_edited
    assert visit.worked_period.duration == timedelta(hours=2)


def test_corrected_time_becomes_the_time_that_the_work_finished(scenario, mock_clock):
    mock_clock.shift(timedelta(days=2))
    scenario.finish_visit()

    post_correction(scenario, build_period(hours_ahead=-47, hours=2))

    assert scenario.job.work_finished_at.date() == date(2027, 1, 11)


@pytest.mark.parametrize("hours_ahead", [-1, -24], ids=["future", "before_request"])
def test_impossible_corrected_time_is_rejected(scenario, hours_ahead):
    scenario.finish_visit()

    response = post_correction(scenario, build_period(hours_ahead=hours_ahead, hours=2))

    assert "workedPeriod" in response.json()["fields"]


def test_corrected_time_cannot_start_before_the_request(scenario, mock_clock):
    mock_clock.shift(timedelta(hours=2))
    scenario.finish_visit()

    response = post_correction(scenario, build_period(hours_ahead=-72, hours=71))

    assert "workedPeriod" in response.json()["fields"]


def test_corrected_time_cannot_overlap_another_visit(scenario, mock_clock):
    mock_clock.shift(timedelta(hours=2))
    scenario.finish_visit(is_work_finished=False).start_visit()
    mock_clock.shift(timedelta(hours=2))
    scenario.finish_visit()

    response = post_correction(scenario, build_period(hours_ahead=-3, hours=2))

    assert "workedPeriod" in response.json()["fields"]
