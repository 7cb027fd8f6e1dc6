from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory, VendorUserFactory
from apps.jobs.enums import JobStatus, ReturnReason
from apps.jobs.tests.factories import AssignmentFactory, JobFactory
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory, VendorFactory

pytestmark = pytest.mark.django_db

HIGH_RATING = {"rating_sum": 98, "rating_count": 20}
LOW_RATING = {"rating_sum": 60, "rating_count": 20}
OTHER_AREA = {"service_area_postcodes": ["94103"]}


@pytest.fixture
def job():
    equipment = EquipmentFactory(location__postcode="10013-2201")
    return JobFactory(location=equipment.location, equipment=equipment)


def create_vendor(name, *, hourly_rate=110, has_user=True, **fields):
    vendor = VendorFactory(name=name, **fields)
    RateCardFactory(vendor=vendor, hourly_rate=hourly_rate)
    VendorUserFactory(vendor=vendor, is_active=has_user)
    return vendor


def end_assignment(job, vendor, reason=ReturnReason.REJECTED):
    AssignmentFactory(
        job=job, vendor=vendor, ended_at=timezone.now(), end_reason=reason
    )


def get_body(job, **query):
    client = create_client(CoordinatorFactory())
    return client.get(f"/jobs/{job.id}/matches", query).json()


def get_match_values(job, field="name", **query):
    return [match[field] for match in get_body(job, **query)["matches"]]


def test_higher_rating_ranks_first(job):
    create_vendor("A", **LOW_RATING)
    create_vendor("B", **HIGH_RATING)

    assert get_match_values(job) == ["B", "A"]


def test_better_acceptance_record_ranks_first(job):
    create_vendor("A", accepted_count=5, unaccepted_count=5)
    create_vendor("B", accepted_count=9, unaccepted_count=1)

    assert get_match_values(job) == ["B", "A"]


def test_lower_price_ranks_first(job):
    create_vendor("A", hourly_rate=120)
    create_vendor("B", hourly_rate=90)

    assert get_match_values(job) == ["B", "A"]


def test_one_top_rating_does_not_outrank_a_long_good_record(job):
    create_vendor("A", rating_sum=5, rating_count=1)
    create_vendor("B", **HIGH_RATING)

    assert get_match_values(job) == ["B", "A"]


def test_vendor_that_charges_nothing_is_listed(job):
    RateCardFactory(vendor__name="Free", hourly_rate=0, trip_fee=0)

    assert get_match_values(job) == ["Free"]


@pytest.mark.parametrize(
    "fields",
    [{"vendor__active": False}, {"currency": "CAD"}, {"category__slug": "unrelated"}],
)
def test_unassignable_vendor_is_not_listed(job, fields):
    RateCardFactory(**fields)

    assert get_match_values(job, allAreas=True) == []


def test_current_vendor_is_not_listed(job):
    AssignmentFactory(job=job, vendor=create_vendor("A"))

    assert get_match_values(job) == []


@pytest.mark.parametrize("reason", ReturnReason.values)
def test_vendor_that_the_job_returned_from_ranks_last(job, reason):
    end_assignment(job, create_vendor("A", **HIGH_RATING), reason)
    create_vendor("B", **LOW_RATING)

    assert get_match_values(job, "returnReason") == [None, reason]


def test_vendor_without_users_ranks_last(job):
    create_vendor("A", has_user=False, **HIGH_RATING)
    create_vendor("B", **LOW_RATING)

    assert get_match_values(job, "hasUsers") == [True, False]


def test_local_vendor_hides_those_outside_the_area(job):
    create_vendor("Local")
    create_vendor("Distant", **OTHER_AREA)

    assert get_match_values(job) == ["Local"]


def test_without_local_vendors_the_others_are_listed_and_marked(job):
    create_vendor("Distant", **OTHER_AREA)

    assert get_match_values(job, "isInArea") == [False]


def test_other_areas_are_listed_once_every_local_vendor_has_rejected(job):
    end_assignment(job, create_vendor("Local"))
    create_vendor("Distant", **OTHER_AREA)

    assert get_match_values(job) == ["Distant", "Local"]


def test_search_over_all_areas_lists_local_vendors_first(job):
    create_vendor("Frío Norte", **LOW_RATING)
    create_vendor("Frío Bahía", **HIGH_RATING, **OTHER_AREA)
    create_vendor("Coldline")

    names = get_match_values(job, search="frio", allAreas=True)

    assert names == ["Frío Norte", "Frío Bahía"]


def test_vendor_of_a_recent_repair_ranks_first(job):
    create_vendor("A", **HIGH_RATING)
    JobFactory(
        location=job.location,
        equipment=job.equipment,
        vendor=create_vendor("B", **LOW_RATING, **OTHER_AREA),
        work_finished_at=job.created_at - timedelta(days=19),
    )

    assert get_match_values(job, "isCallbackVendor") == [True, False]


def test_night_emergency_is_ranked_by_the_after_hours_rate(time_machine):
    time_machine.move_to("2027-01-11T22:45:00-05:00")
    job = JobFactory(urgency="emergency", location__postcode="10013")
    create_vendor("A", hourly_rate=90).rate_cards.update(after_hours_rate=250)
    create_vendor("B")

    rates = get_match_values(job, "applicableRate")

    assert [rate["amount"] for rate in rates] == ["165.00", "250.00"]


def test_match_has_the_mean_time_to_accept(job):
    create_vendor("A", accepted_count=2, acceptance_seconds_sum=1080)

    assert get_match_values(job, "meanAcceptanceSeconds") == [540]


def test_only_the_earliest_job_of_an_organisation_is_its_first(job):
    later_job = JobFactory(location=job.location)

    assert get_body(job)["isFirstJob"] is True
    assert get_body(later_job)["isFirstJob"] is False


def test_unpaid_invoices_are_those_of_the_same_organisation(job):
    JobFactory(location=job.location, status=JobStatus.INVOICE_APPROVED, amount=100)
    JobFactory(location=job.location, status=JobStatus.DISPUTED, amount=20)
    JobFactory(location=job.location, status=JobStatus.PAID, amount=3)
    JobFactory(status=JobStatus.INVOICE_APPROVED, amount=4000)

    body = get_body(job)

    assert (body["unpaidInvoiceCount"], body["unpaidInvoiceTotal"]) == (2, "120.00")


@pytest.mark.parametrize("is_set", [True, False])
def test_response_reports_whether_the_tax_rate_is_set(is_set):
    job = JobFactory(location__is_tax_rate_set=is_set)

    assert get_body(job)["isTaxRateSet"] is is_set


def test_restaurant_cannot_read_matches(job):
    response = create_client(job.created_by).get(f"/jobs/{job.id}/matches")

    assert response.status_code == 403


@pytest.mark.parametrize("vendor_count", [1, 50])
def test_query_count_is_constant(job, django_assert_num_queries, vendor_count):
    for index in range(vendor_count):
        create_vendor(f"Vendor {index}")
    client = create_client(CoordinatorFactory())

    with django_assert_num_queries(8):
        client.get(f"/jobs/{job.id}/matches")
