import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.tests.scenario import JobScenario
from apps.maintenance.tests.factories import PlanFactory, RecommendationFactory
from apps.notifications.tests.calls import list_notifications
from apps.vendor_preferences.tests.factories import block_vendor
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

BLOCKED_ERROR = (409, "vendor_blocked")


@pytest.fixture
def scenario():
    return JobScenario()


@pytest.fixture
def client(scenario):
    return create_client(scenario.coordinator)


@pytest.fixture
def block(scenario):
    vendor = RateCardFactory(category=scenario.rate_card.category).vendor
    return block_vendor(scenario.organisation, vendor)


@pytest.fixture
def plan(scenario):
    return PlanFactory(
        location=scenario.location,
        category=scenario.rate_card.category,
        vendor=scenario.vendor,
    )


def get_error(response):
    return response.status_code, response.json()["code"]


def block_assigned_vendor(scenario):
    body = {"vendorId": scenario.vendor.id, "kind": "blocked"}
    response = create_client(scenario.approver).post("/vendor-preferences", body)
    assert response.status_code == 201


def test_assignment_is_rejected(scenario, client, block):
    response = client.post(f"{scenario.url}/assignment", {"vendorId": block.vendor_id})

    assert get_error(response) == BLOCKED_ERROR


def test_replacement_is_rejected(scenario, client, block):
    scenario.assign_vendor()
    body = {"vendorId": block.vendor_id, "reason": "Closer"}

    response = client.post(f"{scenario.url}/assignment/replacement", body)

    assert get_error(response) == BLOCKED_ERROR


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/plans", {"nextDue": "2099-01-01"}),
        (
            "/recommendations",
            {"title": "Coils", "reason": "Dust", "estCost": "9.00", "priority": "low"},
        ),
    ],
)
def test_new_recurring_work_is_rejected(scenario, client, block, path, fields):
    terms = {
        "locationId": scenario.location.id,
        "categoryId": scenario.rate_card.category_id,
        "vendorId": block.vendor_id,
        "everyDays": 90,
    }

    assert get_error(client.post(path, terms | fields)) == BLOCKED_ERROR


def test_plan_edit_is_rejected(client, block, plan):
    response = client.patch(f"/plans/{plan.id}", {"vendorId": block.vendor_id})

    assert get_error(response) == BLOCKED_ERROR


def test_transfer_skips_the_work_of_the_organisation(scenario, client, block, plan):
    scenario.assign_vendor()
    url = f"/vendors/{scenario.vendor.id}/transfer"

    transfer = client.post(url, {"vendorId": block.vendor_id}).json()

    assert (transfer["jobCount"], transfer["planCount"]) == (0, 0)


def test_plan_vendors_omit_the_vendor(scenario, client, block):
    url = f"/locations/{scenario.location.id}/plan-vendors"

    page = client.get(url, {"categoryId": scenario.rate_card.category_id}).json()

    assert [row["name"] for row in page["results"]] == [scenario.vendor.name]


def test_other_organisation_can_be_assigned_the_vendor(block):
    assert JobScenario().assign_vendor(block.vendor).job.vendor == block.vendor


def test_deleted_block_allows_assignment(scenario, block):
    create_client(scenario.approver).delete(f"/vendor-preferences/{block.id}")

    assert scenario.assign_vendor(block.vendor).job.vendor == block.vendor


def test_open_job_continues_until_it_is_paid(scenario):
    block_assigned_vendor(scenario.assign_vendor())

    assert scenario.advance_to("paid").job.vendor == scenario.vendor


def test_vendor_is_not_notified(scenario):
    expected_notifications = list_notifications(scenario.assign_vendor().vendor_user)

    block_assigned_vendor(scenario)

    assert list_notifications(scenario.vendor_user) == expected_notifications


def test_recommended_plan_with_the_vendor_is_withdrawn(
    scenario, django_capture_on_commit_callbacks
):
    recommendation = RecommendationFactory(
        location=scenario.assign_vendor().location,
        category=scenario.rate_card.category,
        vendor=scenario.vendor,
        every_days=90,
    )

    with django_capture_on_commit_callbacks(execute=True):
        block_assigned_vendor(scenario)

    recommendation.refresh_from_db()
    assert recommendation.status == "withdrawn"
