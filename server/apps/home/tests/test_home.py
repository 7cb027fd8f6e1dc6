from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from apps.jobs.enums import NextStep, Urgency
from apps.jobs.tests.factories import JobFactory, VisitFactory

pytestmark = pytest.mark.django_db


def test_new_organisation_has_no_jobs(client):
    JobFactory()

    assert client.get("/home").json()["hasJobs"] is False


def test_past_job_counts_as_a_job_but_forms_no_group(client, location):
    JobFactory(location=location, next_step=NextStep.NONE)

    home = client.get("/home").json()

    assert (home["hasJobs"], home["groups"]) == (True, [])


def test_group_totals_cover_jobs_beyond_those_listed(client, location):
    JobFactory.create_batch(
        5, location=location, next_step=NextStep.APPROVE_QUOTE, amount=Decimal("100.10")
    )

    (group,) = client.get("/home").json()["groups"]

    assert (group["jobCount"], group["total"], len(group["jobs"])) == (5, "500.50", 3)


def test_emergency_is_first_in_its_group(client, location):
    JobFactory.create_batch(3, location=location)
    emergency = JobFactory(location=location, urgency=Urgency.EMERGENCY)

    (group,) = client.get("/home").json()["groups"]

    assert group["jobs"][0]["id"] == str(emergency.id)


def test_location_filter_excludes_other_locations(client, location):
    VisitFactory(assignment__job__location__organisation=location.organisation)

    home = client.get("/home", {"locationId": location.id}).json()

    assert (home["groups"], home["visits"]) == ([], [])


@pytest.mark.parametrize(
    ("days_ahead", "expected_count"), [(-1, 0), (13.9, 1), (14.1, 0)]
)
def test_visits_cover_the_next_14_days(client, location, days_ahead, expected_count):
    start = timezone.now() + timedelta(days=days_ahead)
    VisitFactory(assignment__job__location=location, start=start)

    assert len(client.get("/home").json()["visits"]) == expected_count


@pytest.mark.parametrize("row_count", [1, 50])
def test_query_count_is_constant(
    client, location, row_count, django_assert_num_queries
):
    VisitFactory.create_batch(row_count, assignment__job__location=location)

    with django_assert_num_queries(6):
        client.get("/home")
