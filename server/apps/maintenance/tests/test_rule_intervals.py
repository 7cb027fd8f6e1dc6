import pytest

from apps.maintenance.tests.drafts import get_refreshed_drafts
from apps.maintenance.tests.factories import (
    KitchenProfileFactory,
)

pytestmark = pytest.mark.django_db

HOOD_SLUG = "hood-cleaning"
HOOD_RULE_URL = "/maintenance-rules/hood_moderate_volume"


@pytest.fixture(autouse=True)
def profile(location):
    """A profile that makes the hood of `location` due every 180 days."""
    return KitchenProfileFactory(location=location)


def test_edited_interval_applies_to_drafts(coordinator_client, location):
    coordinator_client.put(HOOD_RULE_URL, {"everyDays": 100})

    draft = get_refreshed_drafts(location)[HOOD_SLUG]

    assert draft.every_days == 100
    assert "every 100 days" in draft.reasons["en"]


def test_rule_list_shows_an_edited_interval_beside_its_default(coordinator_client):
    rule = coordinator_client.put(HOOD_RULE_URL, {"everyDays": 100}).json()

    assert (rule["everyDays"], rule["defaultEveryDays"]) == (100, 180)
    assert rule in coordinator_client.get("/maintenance-rules").json()["results"]


def test_unknown_rule_is_not_found(coordinator_client):
    response = coordinator_client.put("/maintenance-rules/other", {"everyDays": 100})

    assert response.status_code == 404


def test_approver_cannot_edit_a_rule(approver_client):
    assert approver_client.put(HOOD_RULE_URL, {"everyDays": 100}).status_code == 403
