import pytest

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.jobs.services.completion import rate_vendor
from apps.jobs.tests.scenario import JobScenario
from apps.vendor_preferences.selectors import get_applicable_preferences
from apps.vendor_preferences.tests.factories import block_vendor, prefer_vendor
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario().assign_vendor()


@pytest.fixture
def group(scenario):
    return scenario.rate_card.category.group


def post_preference(scenario, kind, **fields):
    body = {"vendorId": scenario.vendor.id, "kind": kind, **fields}
    return create_client(scenario.approver).post("/vendor-preferences", body)


def list_rows(scenario, path):
    return create_client(scenario.approver).get(path).json()["results"]


def get_preferred_ids(scenario, group):
    preferences = get_applicable_preferences(
        organisation_id=scenario.organisation.id,
        location_id=scenario.location.id,
        category_group=group,
    )
    return preferences.location_vendor_id, preferences.organisation_vendor_id


def test_preferred_vendor_replaces_the_previous_one(scenario, group):
    prefer_vendor(scenario.organisation, VendorFactory(), group)

    post_preference(scenario, "preferred", categoryGroup=group)

    assert get_preferred_ids(scenario, group) == (None, scenario.vendor.id)


def test_location_preference_keeps_that_of_the_organisation(scenario, group):
    other_vendor = prefer_vendor(scenario.organisation, VendorFactory(), group).vendor

    post_preference(
        scenario, "preferred", categoryGroup=group, locationId=scenario.location.id
    )

    assert get_preferred_ids(scenario, group) == (scenario.vendor.id, other_vendor.id)


def test_vendor_without_a_shared_job_returns_404(scenario):
    other_vendor = JobScenario().assign_vendor().vendor

    response = post_preference(scenario, "blocked", vendorId=other_vendor.id)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("kind", "category_group"),
    [("preferred", None), ("preferred", "technology"), ("blocked", "plumbing")],
)
def test_invalid_category_group_is_rejected(scenario, kind, category_group):
    response = post_preference(scenario, kind, categoryGroup=category_group)

    assert list(response.json()["fields"]) == ["categoryGroup"]


def test_archived_vendor_cannot_be_preferred(scenario, group):
    save_changes(scenario.vendor, {"active": False})

    response = post_preference(scenario, "preferred", categoryGroup=group)

    assert list(response.json()["fields"]) == ["vendorId"]


def test_blocked_vendor_cannot_be_preferred(scenario, group):
    block_vendor(scenario.organisation, scenario.vendor)

    response = post_preference(scenario, "preferred", categoryGroup=group)

    assert response.json()["code"] == "vendor_blocked"


def test_block_deletes_the_preferences_for_that_vendor(scenario, group):
    prefer_vendor(scenario.organisation, scenario.vendor, group)

    post_preference(scenario, "blocked")

    rows = list_rows(scenario, "/vendor-preferences")
    assert [row["kind"] for row in rows] == ["blocked"]


def test_second_block_returns_the_first(scenario):
    block = block_vendor(scenario.organisation, scenario.vendor)

    assert post_preference(scenario, "blocked").json()["id"] == str(block.id)


def test_vendor_list_has_only_the_data_of_the_organisation(scenario, group):
    other_scenario = JobScenario(rate_card=scenario.rate_card)
    for rated_scenario, rating in ((scenario, 5), (other_scenario, 1)):
        rated_scenario.advance_to("completed")
        rated_scenario.run_service(rate_vendor, rated_scenario.approver, rating=rating)
    block_vendor(other_scenario.organisation, scenario.vendor)

    [row] = list_rows(scenario, "/organisation/vendors")

    assert row == row | {
        "jobCount": 1,
        "ownRating": 5,
        "jobCategoryGroups": [group],
        "preferences": [],
    }


def test_vendor_list_omits_a_vendor_that_never_accepted(scenario):
    scenario.reject_assignment()

    assert list_rows(scenario, "/organisation/vendors") == []
