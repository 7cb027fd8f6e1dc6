from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from apps.accounts.tests.factories import PASSWORD
from apps.common.queries import save_changes
from apps.jobs.tests.factories import JobFactory
from apps.maintenance.tests.drafts import get_drafts, get_refreshed_drafts
from apps.maintenance.tests.factories import (
    CompletedJobFactory,
    KitchenProfileFactory,
    PlanFactory,
    RecommendationFactory,
)

pytestmark = pytest.mark.django_db

HOOD_SLUG = "hood-cleaning"
ANSWERS = {
    "cookingVolume": "high",
    "cookingFuel": "gas",
    "hasHood": True,
    "greaseTrap": "none",
    "waterHardness": "soft",
}


@pytest.fixture(autouse=True)
def profile(location):
    """A profile that makes the hood of `location` due every 180 days."""
    return KitchenProfileFactory(location=location)


@pytest.fixture
def profile_url(location):
    return f"/locations/{location.id}/kitchen-profile"


def test_saved_profile_is_read_back(approver_client, requester_client, profile_url):
    approver_client.put(profile_url, ANSWERS)

    assert requester_client.get(profile_url).json() == {"answers": ANSWERS}


def test_requester_cannot_save_the_profile(requester_client, profile_url):
    assert requester_client.put(profile_url, ANSWERS).status_code == 403


def test_saving_the_profile_refreshes_drafts(approver_client, location, profile_url):
    get_refreshed_drafts(location)

    approver_client.put(profile_url, ANSWERS)

    drafts = get_drafts(location)
    assert drafts[HOOD_SLUG].every_days == 90
    assert "grease-trap-cleaning" not in drafts


def test_second_scheduler_run_keeps_the_same_drafts(approver, location):
    call_command("run_scheduler")
    first_drafts = get_drafts(location)

    call_command("run_scheduler")

    assert HOOD_SLUG in first_drafts
    assert get_drafts(location) == first_drafts


def test_scheduler_skips_an_archived_location(approver, location):
    save_changes(location, {"is_archived": True})

    call_command("run_scheduler")

    assert get_drafts(location) == {}


def test_closed_organisation_has_no_drafts(approver_client, location):
    get_refreshed_drafts(location)

    approver_client.post("/me/deletion", {"password": PASSWORD})
    call_command("run_scheduler")

    assert get_drafts(location) == {}


def test_edited_draft_is_not_overwritten(coordinator_client, location):
    draft = get_refreshed_drafts(location)[HOOD_SLUG]
    changes = {"title": "Clean the duct", "estCost": "500.00", "everyDays": None}
    coordinator_client.patch(f"/recommendations/{draft.id}", changes)

    assert get_refreshed_drafts(location)[HOOD_SLUG].titles["en"] == "Clean the duct"


@pytest.mark.parametrize(
    ("fields", "is_drafted"),
    [
        ({}, False),
        ({"active": False}, False),
        ({"active": False, "ended_at": "2027-01-01T00:00Z"}, True),
    ],
)
def test_plan_covers_its_category_until_it_ends(location, fields, is_drafted):
    PlanFactory(location=location, **fields)

    assert (HOOD_SLUG in get_refreshed_drafts(location)) is is_drafted


@pytest.mark.parametrize(
    ("status", "is_drafted"), [("submitted", False), ("cancelled", True)]
)
def test_only_an_open_job_covers_its_category(location, status, is_drafted):
    JobFactory(location=location, category__slug=HOOD_SLUG, status=status)

    assert (HOOD_SLUG in get_refreshed_drafts(location)) is is_drafted


@pytest.mark.parametrize(("days_ago", "is_drafted"), [(149, False), (150, True)])
def test_category_is_drafted_only_when_due_soon(location, days_ago, is_drafted):
    CompletedJobFactory(location=location, category__slug=HOOD_SLUG, days_ago=days_ago)

    assert (HOOD_SLUG in get_refreshed_drafts(location)) is is_drafted


@pytest.mark.parametrize("status", ["open", "snoozed", "accepted"])
def test_current_recommendation_is_not_drafted_again(location, status):
    RecommendationFactory(location=location, status=status)

    assert HOOD_SLUG not in get_refreshed_drafts(location)


@pytest.mark.parametrize("status", ["dismissed", "discarded"])
@pytest.mark.parametrize(("days_ago", "is_drafted"), [(179, False), (181, True)])
def test_rejection_suppresses_the_draft_for_the_interval(
    location, status, days_ago, is_drafted
):
    rejected_at = timezone.now() - timedelta(days=days_ago)
    RecommendationFactory(
        location=location, status=status, status_changed_at=rejected_at
    )

    assert (HOOD_SLUG in get_refreshed_drafts(location)) is is_drafted
