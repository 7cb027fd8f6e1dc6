import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.tests.scenario import JobScenario
from apps.maintenance.tests.factories import PlanFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario().assign_vendor()


@pytest.fixture
def plan(scenario):
    return PlanFactory(category=scenario.job.category, vendor=scenario.vendor)


def transfer_work(scenario, vendor):
    url = f"/vendors/{scenario.vendor.id}/transfer"
    return create_client(scenario.coordinator).post(url, {"vendorId": vendor.id})


def test_plans_are_listed_by_vendor(scenario, plan):
    PlanFactory()

    response = create_client(scenario.coordinator).get(
        "/plans", {"vendorId": plan.vendor_id}
    )

    assert [row["id"] for row in response.json()["results"]] == [str(plan.id)]


def test_jobs_and_plans_move_to_the_new_vendor(scenario, plan):
    vendor = RateCardFactory(category=plan.category).vendor

    transfer_work(scenario, vendor)

    plan.refresh_from_db()
    assert (scenario.job.vendor, plan.vendor) == (vendor, vendor)


@pytest.mark.parametrize(
    "fields", [{"category__slug": "plumbing"}, {"currency": "CAD"}]
)
def test_work_without_rates_stays(scenario, plan, fields):
    response = transfer_work(scenario, RateCardFactory(**fields).vendor)

    assert response.json() == {"jobCount": 0, "planCount": 0, "hasMore": False}


def test_started_job_stays(scenario, plan):
    scenario.advance_to("in_progress")

    response = transfer_work(scenario, RateCardFactory(category=plan.category).vendor)

    assert response.json() == {"jobCount": 0, "planCount": 1, "hasMore": False}


def test_each_request_moves_one_batch(scenario, plan, monkeypatch):
    monkeypatch.setattr("apps.dispatch.transfers.BATCH_SIZE", 1)
    vendor = RateCardFactory(category=plan.category).vendor

    bodies = [transfer_work(scenario, vendor).json() for _ in range(2)]

    assert bodies == [
        {"jobCount": 0, "planCount": 1, "hasMore": True},
        {"jobCount": 1, "planCount": 0, "hasMore": False},
    ]


def test_archived_vendor_cannot_receive_work(scenario):
    response = transfer_work(scenario, RateCardFactory(vendor__active=False).vendor)

    assert response.json()["fields"].keys() == {"vendorId"}


def test_candidates_have_rates_for_a_category_of_the_vendor(scenario):
    candidate = RateCardFactory().vendor
    RateCardFactory(category__slug="plumbing")

    response = create_client(scenario.coordinator).get(
        "/vendors", {"canReplaceId": scenario.vendor.id}
    )

    assert [row["name"] for row in response.json()["results"]] == [candidate.name]
