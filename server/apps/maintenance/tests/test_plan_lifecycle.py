from functools import partial

import pytest

from apps.common.tests.concurrency import run_interleaved
from apps.maintenance.plans.generation import generate_plan_jobs
from apps.maintenance.tests.factories import PlanFactory, RecommendationFactory
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def plan(location):
    return PlanFactory(location=location)


def build_body(plan, **fields):
    return {
        "locationId": plan.location_id,
        "categoryId": plan.category_id,
        "vendorId": plan.vendor_id,
        "everyDays": 30,
        "nextDue": "2027-11-01",
        **fields,
    }


@pytest.mark.parametrize("active", [True, False])
def test_second_plan_for_a_category_is_rejected(coordinator_client, active):
    response = coordinator_client.post("/plans", build_body(PlanFactory(active=active)))

    assert response.json()["code"] == "duplicate_plan"


def test_other_equipment_can_have_its_own_plan(coordinator_client, plan):
    body = build_body(plan, equipmentId=EquipmentFactory(location=plan.location).id)

    assert coordinator_client.post("/plans", body).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_plan(coordinator_client, plan):
    equipment = EquipmentFactory(location=plan.location)
    body = build_body(plan, equipmentId=equipment.id)
    create_plan = partial(coordinator_client.post, "/plans", body)

    run_interleaved(create_plan, create_plan)

    assert equipment.plans.count() == 1


def test_edit_cannot_duplicate_a_plan(coordinator_client, location, plan):
    other_plan = PlanFactory(
        location=location, equipment=EquipmentFactory(location=location)
    )

    response = coordinator_client.patch(
        f"/plans/{other_plan.id}", {"equipmentId": None}
    )

    assert response.json()["code"] == "duplicate_plan"


def test_acceptance_cannot_duplicate_a_plan(approver_client, location, plan):
    recommendation = RecommendationFactory(location=location, is_recurring=True)

    response = approver_client.post(
        f"/recommendations/{recommendation.id}/decision",
        {"decision": "accept", "firstDueDate": "2027-02-01"},
    )

    assert response.json()["code"] == "duplicate_plan"


def test_stored_duplicate_of_an_active_plan_cannot_resume(approver_client, plan):
    duplicate = PlanFactory(location=plan.location, active=False)

    response = approver_client.patch(f"/plans/{duplicate.id}", {"active": True})

    assert response.json()["code"] == "duplicate_plan"


def test_ended_plan_creates_no_job(approver_client, plan):
    approver_client.post(f"/plans/{plan.id}/end")

    generate_plan_jobs()

    assert plan.jobs.count() == 0


def test_ended_plan_is_not_listed(approver_client, plan):
    approver_client.post(f"/plans/{plan.id}/end")

    assert approver_client.get("/plans").json()["results"] == []


def test_ended_plan_cannot_resume(approver_client, plan):
    approver_client.post(f"/plans/{plan.id}/end")

    response = approver_client.patch(f"/plans/{plan.id}", {"active": True})

    assert response.json()["code"] == "plan_ended"


def test_ended_plan_can_be_replaced(coordinator_client, plan):
    coordinator_client.post(f"/plans/{plan.id}/end")

    assert coordinator_client.post("/plans", build_body(plan)).status_code == 201
