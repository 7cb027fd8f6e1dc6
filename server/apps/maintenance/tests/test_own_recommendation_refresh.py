"""A coordinator's own recommendation, after a change of the kitchen profile."""

import pytest

from apps.maintenance.tests.factories import (
    KitchenProfileFactory,
    RecommendationFactory,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def get_status_after(approver_client):
    def save_answers_and_get_status(recommendation, **answers):
        url = f"/locations/{recommendation.location_id}/kitchen-profile"
        assert approver_client.put(url, answers).status_code == 200
        recommendation.refresh_from_db()
        return recommendation.status

    return save_answers_and_get_status


@pytest.mark.parametrize(
    ("slug", "answers", "expected_status"),
    [
        ("hood-cleaning", {"hasHood": False}, "withdrawn"),
        ("fire-suppression-inspection", {"hasHood": False}, "withdrawn"),
        ("grease-trap-cleaning", {"greaseTrap": "none"}, "withdrawn"),
        ("grease-trap-cleaning", {"hasHood": False}, "open"),
        ("hood-cleaning", {"cookingFuel": "solid"}, "open"),
    ],
)
def test_one_off_is_withdrawn_with_its_hood_or_trap(
    location, get_status_after, slug, answers, expected_status
):
    KitchenProfileFactory(location=location)
    recommendation = RecommendationFactory(location=location, category__slug=slug)

    assert get_status_after(recommendation, **answers) == expected_status


@pytest.mark.parametrize(
    ("answers", "expected_status"),
    [({"cookingFuel": "solid"}, "withdrawn"), ({"cookingVolume": "high"}, "open")],
)
def test_90_day_interval_is_withdrawn_when_the_new_rule_is_shorter(
    location, get_status_after, answers, expected_status
):
    KitchenProfileFactory(location=location)
    recommendation = RecommendationFactory(location=location, is_recurring=True)

    assert get_status_after(recommendation, **answers) == expected_status


def test_first_profile_without_a_hood_withdraws_it(location, get_status_after):
    status = get_status_after(
        RecommendationFactory(location=location),
        hasHood=False,
        cookingVolume="low",
        cookingFuel="gas",
        greaseTrap="none",
        waterHardness="soft",
    )

    assert status == "withdrawn"


def test_answer_that_predates_it_does_not_withdraw_it(location, get_status_after):
    KitchenProfileFactory(location=location, has_hood=False)
    recommendation = RecommendationFactory(location=location)

    assert get_status_after(recommendation, waterHardness="soft") == "open"
