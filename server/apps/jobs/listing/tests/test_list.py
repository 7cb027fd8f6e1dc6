from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, CoordinatorFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.jobs.enums import JobStatus, NextStep, Urgency
from apps.jobs.tests.factories import AssignmentFactory, JobFactory
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


def list_jobs(user, **query):
    return create_client(user).get("/jobs", query).json()["results"]


def list_job_numbers(user=None, **query):
    return [
        row["jobNumber"] for row in list_jobs(user or CoordinatorFactory(), **query)
    ]


def test_restaurant_user_sees_only_their_organisation():
    job = JobFactory()
    JobFactory()

    assert list_job_numbers(job.created_by) == [job.job_number]


def test_vendor_sees_only_assigned_jobs():
    scenario = JobScenario().assign_vendor()
    JobFactory(location=scenario.location)

    assert list_job_numbers(scenario.vendor_user) == [scenario.job.job_number]


def test_filter_by_foreign_organisation_returns_nothing():
    job = JobFactory()

    assert list_job_numbers(ApproverFactory(), orgId=job.organisation_id) == []


@pytest.mark.parametrize(
    ("status", "expected_segment"),
    [
        (JobStatus.SUBMITTED, "current"),
        (JobStatus.DISPUTED, "current"),
        (JobStatus.INVOICE_APPROVED, "current"),
        (JobStatus.PAID, "past"),
        (JobStatus.CANCELLED, "past"),
    ],
)
def test_status_decides_segment(status, expected_segment):
    JobScenario().advance_to(status)

    segments = [name for name in ("current", "past") if list_job_numbers(segment=name)]

    assert segments == [expected_segment]


def test_filter_by_location():
    job = JobFactory()
    JobFactory(location=LocationFactory(organisation=job.organisation))

    assert list_job_numbers(locationId=job.location_id) == [job.job_number]


def test_filter_by_category():
    job = JobFactory(category=CategoryFactory(slug="fryer-repair"))
    JobFactory()

    assert list_job_numbers(categoryId=job.category_id) == [job.job_number]


def test_filter_by_several_next_steps():
    for next_step in NextStep:
        JobFactory(next_step=next_step)

    rows = list_jobs(CoordinatorFactory(), nextStep=["approve_quote", "pay_invoice"])

    assert {row["nextStep"] for row in rows} == {"approve_quote", "pay_invoice"}


def test_filter_by_stalled():
    stalled_job = JobFactory(stalls_at=timezone.now() - timedelta(minutes=1))
    JobFactory(stalls_at=timezone.now() + timedelta(hours=1))

    assert list_job_numbers(isStalled="true") == [stalled_job.job_number]


@pytest.mark.parametrize(
    ("zone", "created_at", "expected_count"),
    [
        ("Pacific/Honolulu", "2027-03-01T23:59-10:00", 1),
        ("Pacific/Honolulu", "2027-02-28T23:59-10:00", 0),
        ("Pacific/Auckland", "2027-03-01T00:00+13:00", 1),
        ("Pacific/Auckland", "2027-03-02T00:00+13:00", 0),
    ],
)
def test_date_filter_uses_the_date_at_the_location(zone, created_at, expected_count):
    JobFactory(location__timezone=zone, created_at=datetime.fromisoformat(created_at))

    job_numbers = list_job_numbers(dateFrom="2027-03-01", dateTo="2027-03-01")

    assert len(job_numbers) == expected_count


def test_urgent_ordering_puts_emergencies_before_the_longest_wait():
    older_job = JobFactory()
    newer_job = JobFactory()
    emergency = JobFactory(urgency=Urgency.EMERGENCY)

    assert list_job_numbers(ordering="urgent") == [
        job.job_number for job in (emergency, older_job, newer_job)
    ]


def test_reason_for_rejection_is_hidden_from_the_restaurant():
    scenario = JobScenario().assign_vendor().reject_assignment("They pay late")

    assert list_jobs(scenario.approver)[0]["returnNote"] == ""


def test_counts_cover_the_three_queues():
    JobFactory.create_batch(2)
    JobFactory(next_step=NextStep.ACCEPT_ASSIGNMENT, stalls_at=timezone.now())

    counts = create_client(CoordinatorFactory()).get("/jobs/counts").json()

    assert counts == {
        "unassignedCount": 2,
        "awaitingCount": 1,
        "stalledCount": 1,
        "vendorActionCount": 1,
    }


@pytest.mark.parametrize("row_count", [1, 50])
def test_query_count_is_constant(row_count, django_assert_num_queries):
    AssignmentFactory.create_batch(row_count)
    client = create_client(CoordinatorFactory())

    with django_assert_num_queries(4):
        client.get("/jobs")


def test_filter_by_urgency():
    emergency = JobFactory(urgency=Urgency.EMERGENCY)
    JobFactory(urgency=Urgency.FLEXIBLE)

    assert list_job_numbers(urgency="emergency") == [emergency.job_number]


def test_coordinator_row_has_the_address():
    location = JobFactory().location

    [row] = list_jobs(CoordinatorFactory())

    assert (row["street"], row["city"]) == (location.street, location.city)


def test_vendor_row_has_no_street():
    [row] = list_jobs(JobScenario().assign_vendor().vendor_user)

    assert row["street"] == ""
