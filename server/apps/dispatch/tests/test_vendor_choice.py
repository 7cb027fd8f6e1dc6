from datetime import timedelta
from unittest.mock import patch

import pytest

from apps.accounts.tests.clients import create_client
from apps.dispatch.tests.queued_jobs import (
    LOW_RATING,
    create_callback_vendor,
    create_preferred_vendor,
    create_queued_job,
    create_vendor,
    reject_job,
    run_dispatch,
    set_delay,
)
from apps.scheduler.steps import MINUTELY_STEPS, run_steps
from apps.vendor_preferences.tests.factories import block_vendor

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """22:30 on 2027-01-11 in New York, when the date in UTC is a day later."""
    time_machine.move_to("2027-01-12T03:30Z")


@pytest.fixture
def job():
    return create_queued_job()


def get_latest_event(job, user):
    return create_client(user).get(f"/jobs/{job.id}").json()["events"][0]


@pytest.mark.parametrize(("age_minutes", "status"), [(1, "submitted"), (2, "assigned")])
def test_emergency_is_assigned_after_two_minutes(age_minutes, status):
    create_vendor()

    assert run_dispatch(create_queued_job(age_minutes=age_minutes)).status == status


@pytest.mark.parametrize(
    ("delay_minutes", "status"),
    [(None, "submitted"), (61, "submitted"), (60, "assigned")],
)
def test_ordinary_job_follows_the_delay_of_its_urgency(delay_minutes, status):
    create_vendor()
    set_delay("flexible", delay_minutes)
    job = create_queued_job(urgency="flexible", age_minutes=60)

    assert run_dispatch(job).status == status


@pytest.mark.parametrize("delay_minutes", [None, 60])
def test_preferred_vendor_is_assigned_whatever_the_delay(delay_minutes):
    set_delay("flexible", delay_minutes)
    job = create_queued_job(urgency="flexible")
    vendor = create_preferred_vendor(job)

    assert run_dispatch(job).vendor == vendor


def test_ineligible_preferred_vendor_does_not_skip_the_delay():
    job = create_queued_job(age_minutes=1)
    create_preferred_vendor(job, accepts_emergencies=False)
    create_vendor()

    assert run_dispatch(job).status == "submitted"


def test_callback_vendor_is_assigned_with_a_null_delay():
    job = create_queued_job(urgency="flexible")
    vendor = create_callback_vendor(job)

    assert run_dispatch(job).vendor == vendor


def test_highest_score_is_assigned(job):
    create_vendor(name="A", **LOW_RATING)
    vendor = create_vendor(name="B")

    assert run_dispatch(job).vendor == vendor


def test_callback_precedes_location_preference_and_organisation_preference(job):
    create_vendor()
    create_preferred_vendor(job)
    create_preferred_vendor(job, job.location)
    create_callback_vendor(job)

    reasons = []
    for _ in range(3):
        reasons.append(run_dispatch(job).assignment.dispatch_reason)
        reject_job(job)

    assert reasons == ["callback", "location_preference", "organisation_preference"]


@pytest.mark.parametrize(
    "fields",
    [
        {"active": False},
        {"service_area_postcodes": ["94103"]},
        {"accepts_emergencies": False},
        {"unavailable_until": "2027-01-11"},
        {"insurance_expires_on": "2027-01-10"},
    ],
    ids=str,
)
def test_ineligible_vendor_is_not_assigned(job, fields):
    create_vendor(**fields)

    assert run_dispatch(job).dispatch_hold_reason == "no_eligible_vendor"


@pytest.mark.parametrize(
    "fields",
    [{"unavailable_until": "2027-01-10"}, {"insurance_expires_on": "2027-01-11"}],
    ids=str,
)
def test_vendor_dates_are_compared_with_the_date_of_the_location(job, fields):
    vendor = create_vendor(**fields)

    assert run_dispatch(job).vendor == vendor


def test_vendor_without_an_office_user_is_not_assigned(job):
    create_vendor().users.update(is_active=False)

    assert run_dispatch(job).dispatch_hold_reason == "no_eligible_vendor"


def test_blocked_callback_vendor_is_not_assigned(job):
    block_vendor(job.organisation, create_callback_vendor(job))

    assert run_dispatch(job).dispatch_hold_reason == "no_eligible_vendor"


def test_preferred_vendor_need_not_cover_the_postcode(job):
    vendor = create_preferred_vendor(job, service_area_postcodes=["94103"])

    assert run_dispatch(job).vendor == vendor


def test_vendor_that_accepts_no_emergencies_is_assigned_an_ordinary_job():
    job = create_queued_job(urgency="flexible")
    vendor = create_preferred_vendor(job, accepts_emergencies=False)

    assert run_dispatch(job).vendor == vendor


def test_expired_job_goes_to_the_next_vendor_at_the_next_run(job, time_machine):
    create_vendor()
    second_vendor = create_vendor(**LOW_RATING)
    run_dispatch(job)
    time_machine.shift(timedelta(hours=1))
    run_steps(MINUTELY_STEPS)

    assert run_dispatch(job).vendor == second_vendor


def test_emergency_is_assigned_before_an_older_job(job):
    create_vendor()
    set_delay("flexible", 0)

    older_job = run_dispatch(create_queued_job(urgency="flexible", age_minutes=600))

    assert job.assignments.get().created_at < older_job.assignment.created_at


def test_failing_job_stays_queued_and_does_not_stop_the_next(job):
    create_vendor()
    next_job = create_queued_job(age_minutes=3)

    with patch(
        "apps.jobs.workflow.transitions.broadcast_event",
        side_effect=[RuntimeError, None],
    ):
        run_dispatch(next_job)

    assert (job.assignments.count(), next_job.status) == (0, "assigned")


def test_timeline_has_the_reason_and_no_actor(job):
    create_preferred_vendor(job)

    event = get_latest_event(run_dispatch(job), job.created_by)

    assert (event["dispatchReason"], event["actorId"]) == (
        "organisation_preference",
        None,
    )


def test_vendor_does_not_see_the_reason(job):
    vendor_user = create_preferred_vendor(job).users.get()

    assert get_latest_event(run_dispatch(job), vendor_user)["dispatchReason"] is None
