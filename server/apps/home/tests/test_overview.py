from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.jobs.enums import JobStatus, NextStep, Urgency
from apps.jobs.tests.factories import JobFactory
from apps.maintenance.tests.factories import CompletedJobFactory
from apps.organisations.models import Location
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db

PATH = "/reports/locations?dateFrom=2026-01-01&dateTo=2026-12-31"
PAID_FIELDS = {"status": JobStatus.PAID, "next_step": NextStep.NONE}


def get_column(client, name):
    return [row[name] for row in client.get(PATH).json()["locations"]]


def create_spending(location, amount, spent_on=date(2026, 6, 1)):
    JobFactory(location=location, amount=amount, spent_on=spent_on, **PAID_FIELDS)


def create_overdue_inspection(location):
    CompletedJobFactory(
        location=location, category__slug="backflow-test", days_ago=500, **PAID_FIELDS
    )


def test_open_jobs_exclude_past_ones(client, location):
    JobFactory.create_batch(2, location=location)
    JobFactory(location=location, **PAID_FIELDS)

    assert get_column(client, "openJobCount") == [2]


def test_emergency_ends_when_its_work_is_confirmed(client, location):
    JobFactory(location=location, urgency=Urgency.EMERGENCY)
    CompletedJobFactory(location=location, urgency=Urgency.EMERGENCY)

    assert get_column(client, "emergencyCount") == [1]


def test_unrecorded_inspections_are_counted_apart_from_overdue_ones(client, location):
    create_overdue_inspection(location)

    (row,) = client.get(PATH).json()["locations"]

    assert (row["overdueInspectionCount"], row["unrecordedInspectionCount"]) == (1, 4)


def test_spending_covers_only_the_period(client, location):
    create_spending(location, "100.25")
    create_spending(location, "50.00")
    create_spending(location, "999.00", spent_on=date(2025, 12, 31))

    assert get_column(client, "spending") == ["150.25"]


def test_worst_location_comes_first(client, location):
    others = LocationFactory.create_batch(4, organisation=location.organisation)
    create_spending(others[0], "9000.00")
    JobFactory.create_batch(2, location=others[1])
    create_overdue_inspection(others[2])
    JobFactory(location=others[3], urgency=Urgency.EMERGENCY)

    assert get_column(client, "locationName") == [
        row.name for row in (*reversed(others), location)
    ]


def test_archived_location_is_omitted(client, location):
    LocationFactory(organisation=location.organisation, is_archived=True)

    assert get_column(client, "locationName") == [location.name]


def test_300_locations_take_as_many_queries_as_one(
    client, location, django_assert_num_queries
):
    with CaptureQueriesContext(connection) as queries:
        client.get(PATH)
    query_count = len(queries)
    Location.objects.bulk_create(
        LocationFactory.build_batch(299, organisation=location.organisation)
    )

    with django_assert_num_queries(query_count):
        assert len(get_column(client, "locationId")) == 300
