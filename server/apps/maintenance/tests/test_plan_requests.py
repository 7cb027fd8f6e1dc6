import pytest

from apps.accounts.tests.factories import CoordinatorFactory
from apps.catalog.tests.factories import CategoryFactory
from apps.maintenance.tests.factories import PlanFactory, RecommendationFactory
from apps.notifications.tests.calls import list_notifications
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def request_body(location):
    category = CategoryFactory(slug="hood-cleaning")
    return {"locationId": location.id, "categoryId": category.id}


@pytest.fixture
def request_url(approver_client, request_body):
    response = approver_client.post("/plan-requests", request_body)
    return f"/plan-requests/{response.json()['id']}"


def create_plan(coordinator_client, request_body):
    vendor = RateCardFactory(category__slug="hood-cleaning").vendor
    terms = {"vendorId": vendor.id, "everyDays": 90, "nextDue": "2027-03-01"}
    coordinator_client.post("/plans", request_body | terms)


def list_statuses(client):
    return [row["status"] for row in client.get("/plan-requests").json()["results"]]


def list_excerpts(user):
    return [(row["kind"], row["excerpt"]) for row in list_notifications(user)]


def test_coordinator_is_notified_in_their_language(approver_client, request_body):
    coordinator = CoordinatorFactory(language="es")

    approver_client.post("/plan-requests", request_body)

    category_name = CategoryFactory(slug="hood-cleaning").names["es"]
    assert list_excerpts(coordinator) == [("plan_requested", category_name)]


def test_second_pending_request_is_rejected(approver_client, request_body, request_url):
    response = approver_client.post("/plan-requests", request_body)

    assert response.json()["code"] == "duplicate_plan_request"


def test_request_for_an_existing_plan_is_rejected(
    approver_client, request_body, location
):
    PlanFactory(location=location)

    response = approver_client.post("/plan-requests", request_body)

    assert response.json()["code"] == "duplicate_plan"


def test_new_plan_closes_the_request(coordinator_client, request_body, request_url):
    create_plan(coordinator_client, request_body)

    assert list_statuses(coordinator_client) == []


def test_new_plan_notifies_the_owner(
    approver, coordinator_client, request_body, request_url
):
    create_plan(coordinator_client, request_body)

    assert list_notifications(approver)[0]["kind"] == "plan_request_fulfilled"


def test_accepted_recommendation_closes_the_request(
    approver_client, location, request_url
):
    recommendation = RecommendationFactory(location=location, is_recurring=True)

    approver_client.post(
        f"/recommendations/{recommendation.id}/decision",
        {"decision": "accept", "firstDueDate": "2027-03-01"},
    )

    assert list_statuses(approver_client) == []


def test_decline_sends_its_reason(approver, coordinator_client, request_url):
    coordinator_client.post(f"{request_url}/decline", {"reason": "No vendor nearby"})

    assert list_notifications(approver)[0]["excerpt"].endswith(": No vendor nearby")


def test_new_request_replaces_a_declined_one(
    approver_client, coordinator_client, request_body, request_url
):
    coordinator_client.post(f"{request_url}/decline", {"reason": "No vendor nearby"})

    approver_client.post("/plan-requests", request_body)

    assert list_statuses(approver_client) == ["pending"]


def test_fulfilled_request_cannot_be_declined(
    coordinator_client, request_body, request_url
):
    create_plan(coordinator_client, request_body)

    response = coordinator_client.post(f"{request_url}/decline", {"reason": "No"})

    assert response.json()["code"] == "plan_request_decided"


def test_fulfilled_request_cannot_be_withdrawn(
    approver_client, coordinator_client, request_body, request_url
):
    create_plan(coordinator_client, request_body)

    assert approver_client.delete(request_url).status_code == 409
