import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    CoordinatorFactory,
    RequesterFactory,
    VendorUserFactory,
)
from apps.jobs.enums import AppointmentStatus
from apps.jobs.tests.factories import VisitFactory

pytestmark = pytest.mark.django_db


def list_visit_ids(user):
    return [row["id"] for row in create_client(user).get("/visits").json()["results"]]


def test_vendor_sees_only_its_visits():
    visit, _ = VisitFactory.create_batch(2)

    assert list_visit_ids(VendorUserFactory(vendor=visit.vendor)) == [str(visit.id)]


def test_restaurant_sees_only_its_visits():
    visit, _ = VisitFactory.create_batch(2)
    requester = RequesterFactory(organisation=visit.organisation)

    assert list_visit_ids(requester) == [str(visit.id)]


@pytest.mark.parametrize("column", ["withdrawn_at", "finished_at"])
def test_ended_visit_is_excluded(column):
    VisitFactory(**{column: timezone.now()})

    assert list_visit_ids(CoordinatorFactory()) == []


def test_proposed_slot_is_excluded():
    VisitFactory(status=AppointmentStatus.PROPOSED)

    assert list_visit_ids(CoordinatorFactory()) == []


@pytest.mark.parametrize("row_count", [1, 50])
def test_query_count_is_constant(row_count, django_assert_num_queries):
    VisitFactory.create_batch(row_count)
    client = create_client(CoordinatorFactory())

    with django_assert_num_queries(2):
        client.get("/visits")
