import pytest

from apps.common.queries import save_changes
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.scenario import JobScenario
from apps.maintenance.tests.drafts import get_drafts, get_refreshed_drafts
from apps.maintenance.tests.factories import (
    KitchenProfileFactory,
    RecommendationFactory,
)
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

HOOD_SLUG = "hood-cleaning"


@pytest.fixture
def recommendation(location):
    """The published rule for a hood that is due every 90 days."""
    KitchenProfileFactory(location=location, cooking_volume="high")
    RateCardFactory(category__slug=HOOD_SLUG)
    return save_changes(get_refreshed_drafts(location)[HOOD_SLUG], {"status": "open"})


@pytest.fixture
def send_request(coordinator_client, django_capture_on_commit_callbacks):
    def send_and_commit(method, url, body=None):
        with django_capture_on_commit_callbacks(execute=True):
            response = getattr(coordinator_client, method)(url, body)
        assert response.status_code < 300, response.json()

    return send_and_commit


@pytest.fixture
def save_profile(send_request, location):
    url = f"/locations/{location.id}/kitchen-profile"
    return lambda **answers: send_request("put", url, answers)


def reload_row(recommendation):
    recommendation.refresh_from_db()
    return recommendation


def record_visit(send_request, recommendation, done_on):
    send_request(
        "post",
        f"/locations/{recommendation.location_id}/external-services",
        {
            "categoryId": recommendation.category_id,
            "doneOn": done_on,
            "providerName": "Clear Hoods",
        },
    )


def test_old_visit_appears_in_the_reason(send_request, recommendation):
    record_visit(send_request, recommendation, "2026-06-01")

    assert "The last visit was on June 1, 2026." in reload_row(recommendation).reason


def test_recent_visit_withdraws_it(send_request, recommendation):
    record_visit(send_request, recommendation, "2027-01-05")

    assert reload_row(recommendation).status == "withdrawn"


def test_completed_job_withdraws_it(
    location, recommendation, django_capture_on_commit_callbacks
):
    rate_card = recommendation.vendor.rate_cards.get()

    with django_capture_on_commit_callbacks(execute=True):
        JobScenario(location=location, rate_card=rate_card).advance_to("completed")

    assert reload_row(recommendation).status == "withdrawn"


def test_open_job_does_not_withdraw_it(location, recommendation, save_profile):
    JobFactory(location=location, category=recommendation.category)

    save_profile(waterHardness="soft")

    assert reload_row(recommendation).status == "open"


def test_no_hood_removes_it_from_the_list(
    approver_client, recommendation, save_profile
):
    save_profile(hasHood=False)

    assert approver_client.get("/recommendations").json()["results"] == []


def test_withdrawn_recommendation_cannot_be_accepted(
    approver_client, recommendation, save_profile
):
    save_profile(hasHood=False)

    response = approver_client.post(
        f"/recommendations/{recommendation.id}/decision", {"decision": "accept"}
    )

    assert response.json()["message"] == "This recommendation no longer applies."


@pytest.mark.parametrize("status", ["open", "snoozed"])
def test_interval_follows_the_fuel(recommendation, save_profile, status):
    save_changes(recommendation, {"status": status})

    save_profile(cookingFuel="solid")

    reload_row(recommendation)
    assert (recommendation.status, recommendation.every_days) == (status, 30)


def test_edited_cost_stays_while_the_interval_changes(
    send_request, recommendation, save_profile
):
    send_request("patch", f"/recommendations/{recommendation.id}", {"estCost": "99.00"})

    save_profile(cookingFuel="solid")

    assert (reload_row(recommendation).est_cost, recommendation.every_days) == (99, 30)


def test_interval_edited_for_another_rule_is_drafted_again(
    send_request, location, recommendation, save_profile
):
    send_request("patch", f"/recommendations/{recommendation.id}", {"everyDays": 120})

    save_profile(cookingFuel="solid")

    assert reload_row(recommendation).status == "withdrawn"
    assert get_drafts(location)[HOOD_SLUG].every_days == 30


def test_removal_of_its_equipment_withdraws_it(send_request, location):
    equipment = EquipmentFactory(location=location)
    recommendation = RecommendationFactory(location=location, equipment=equipment)

    send_request("delete", f"/equipment/{equipment.id}")

    assert reload_row(recommendation).status == "withdrawn"


def test_archived_vendor_is_replaced_with_its_price(send_request, recommendation):
    rate_card = RateCardFactory(
        category=recommendation.category, hourly_rate=100, trip_fee=50
    )

    send_request("patch", f"/vendors/{recommendation.vendor_id}", {"active": False})

    reload_row(recommendation)
    assert (recommendation.vendor, recommendation.est_cost) == (rate_card.vendor, 450)


def test_archiving_the_only_vendor_withdraws_it(send_request, recommendation):
    send_request("patch", f"/vendors/{recommendation.vendor_id}", {"active": False})

    assert reload_row(recommendation).status == "withdrawn"


def test_cost_follows_the_rate_card(send_request, recommendation):
    rate_card = recommendation.vendor.rate_cards.get()

    send_request(
        "patch", f"/rate-cards/{rate_card.id}", {"hourlyRate": "90", "tripFee": "40"}
    )

    assert reload_row(recommendation).est_cost == 400


def test_plan_cannot_start_with_an_archived_vendor(approver_client, recommendation):
    save_changes(recommendation.vendor, {"active": False})

    response = approver_client.post(
        f"/recommendations/{recommendation.id}/decision",
        {"decision": "accept", "firstDueDate": "2027-02-01"},
    )

    assert response.json()["code"] == "vendor_not_assignable"
