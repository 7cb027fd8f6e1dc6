import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, VendorUserFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.common.queries import save_changes
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import PlanFactory, RecommendationFactory
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def body(location):
    rate_card = RateCardFactory()
    return {
        "locationId": str(location.id),
        "categoryId": str(rate_card.category_id),
        "vendorId": str(rate_card.vendor_id),
        "everyDays": 90,
        "nextDue": "2027-11-01",
    }


@pytest.fixture
def plan(location):
    return PlanFactory(location=location)


def test_coordinator_creates_an_active_plan(coordinator_client, body):
    response = coordinator_client.post("/plans", body)

    assert response.status_code == 201
    assert response.json().items() >= (body | {"active": True}).items()


@pytest.mark.parametrize("every_days", [7, 365])
def test_interval_at_a_limit_is_accepted(coordinator_client, body, every_days):
    response = coordinator_client.post("/plans", body | {"everyDays": every_days})

    assert response.json()["everyDays"] == every_days


@pytest.mark.parametrize("every_days", [6, 366, 7.5, "weekly"])
def test_interval_outside_7_to_365_is_a_field_error(
    coordinator_client, body, every_days
):
    response = coordinator_client.post("/plans", body | {"everyDays": every_days})

    assert response.json()["fields"] == {
        "everyDays": "Enter a whole number of days from 7 to 365."
    }


@pytest.mark.parametrize(
    "fields",
    [{"vendor__active": False}, {"category__slug": "plumbing"}, {"currency": "CAD"}],
)
def test_vendor_that_cannot_serve_the_plan_is_a_field_error(
    coordinator_client, body, fields
):
    vendor_id = RateCardFactory(**fields).vendor_id

    response = coordinator_client.post("/plans", body | {"vendorId": vendor_id})

    assert response.json()["fields"].keys() == {"vendorId"}


def test_category_that_the_vendor_lacks_is_a_field_error(coordinator_client, plan):
    changes = {"categoryId": CategoryFactory(slug="plumbing").id}

    response = coordinator_client.patch(f"/plans/{plan.id}", changes)

    assert response.json()["fields"].keys() == {"vendorId"}


def test_equipment_of_another_location_is_a_field_error(coordinator_client, plan):
    changes = {"equipmentId": EquipmentFactory().id}

    response = coordinator_client.patch(f"/plans/{plan.id}", changes)

    assert response.json()["fields"].keys() == {"equipmentId"}


def test_coordinator_changes_the_vendor(coordinator_client, plan):
    vendor = RateCardFactory(category=plan.category).vendor

    response = coordinator_client.patch(f"/plans/{plan.id}", {"vendorId": vendor.id})

    assert response.json()["vendorName"] == vendor.name


@pytest.mark.parametrize(
    ("is_recurring", "expected_status"), [(True, "accepted"), (False, "open")]
)
def test_new_plan_closes_only_a_recommendation_of_the_same_plan(
    coordinator_client, location, body, is_recurring, expected_status
):
    recommendation = RecommendationFactory(
        location=location, category=CategoryFactory(), is_recurring=is_recurring
    )

    coordinator_client.post("/plans", body)

    recommendation.refresh_from_db()
    assert recommendation.status == expected_status


def test_approver_cannot_create_a_plan(approver_client, body):
    assert approver_client.post("/plans", body).status_code == 403


def test_pausing_keeps_existing_jobs(approver_client, plan):
    generate_plan_jobs()

    response = approver_client.patch(f"/plans/{plan.id}", {"active": False})

    assert (response.json()["active"], plan.jobs.get().status) == (False, "assigned")


def test_plan_of_an_inactive_vendor_can_be_paused(approver_client, plan):
    save_changes(plan.vendor, {"active": False})

    response = approver_client.patch(f"/plans/{plan.id}", {"active": False})

    assert response.status_code == 200


def test_approver_cannot_change_the_interval(approver_client, plan):
    response = approver_client.patch(f"/plans/{plan.id}", {"everyDays": 30})

    assert response.status_code == 403


def test_requester_cannot_pause_a_plan(requester_client, plan):
    response = requester_client.patch(f"/plans/{plan.id}", {"active": False})

    assert response.status_code == 403


def test_plan_of_another_organisation_is_not_found(approver_client):
    assert approver_client.get(f"/plans/{PlanFactory().id}").status_code == 404


def test_vendor_cannot_list_plans(plan):
    client = create_client(VendorUserFactory(vendor=plan.vendor))

    assert client.get("/plans").status_code == 403


def test_pages_contain_own_plans_by_due_date_with_paused_last(
    requester_client, location
):
    PlanFactory()
    PlanFactory(location=location, next_due="2027-02-01", active=False)
    PlanFactory(location=location, next_due="2027-04-01")
    PlanFactory(location=location, next_due="2027-03-01")

    first_page = requester_client.get("/plans", {"pageSize": 2}).json()
    second_page = requester_client.get(first_page["next"]).json()

    plans = first_page["results"] + second_page["results"]
    expected_dates = ["2027-03-01", "2027-04-01", "2027-02-01"]
    assert [plan["nextDue"] for plan in plans] == expected_dates


def test_plan_names_the_due_date_of_its_open_job(approver_client, plan):
    generate_plan_jobs()

    response = approver_client.get(f"/plans/{plan.id}")

    assert response.json()["openJobDueDate"] == "2027-01-18"


def test_plan_vendors_list_local_ones_first(coordinator_client, location):
    card = RateCardFactory(vendor__name="Local")
    RateCardFactory(vendor__name="Distant", vendor__service_area_postcodes=["94103"])
    RateCardFactory(vendor__active=False)
    query = {"categoryId": card.category_id, "pageSize": 1}

    url = f"/locations/{location.id}/plan-vendors"
    first_page = coordinator_client.get(url, query).json()
    second_page = coordinator_client.get(first_page["next"]).json()

    vendors = first_page["results"] + second_page["results"]
    assert [vendor["name"] for vendor in vendors] == ["Local", "Distant"]


def test_deletion_of_the_last_member_stops_plans(approver_client, plan):
    approver_client.post("/me/deletion", {"password": PASSWORD})

    plan.refresh_from_db()
    assert not plan.active
