from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario
from apps.vendor_preferences.tests.factories import block_vendor, prefer_vendor
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

OTHER_AREA = {"service_area_postcodes": ["96813"]}


@pytest.fixture
def scenario():
    return JobScenario(urgency="emergency")


def get_outcome(scenario, user=None):
    path = f"{scenario.url}/dispatch-outlook"
    return create_client(user or scenario.requester).get(path).json()["outcome"]


def is_served(scenario):
    path = f"/locations/{scenario.location.id}/coverage/{scenario.job.category_id}"
    return create_client(scenario.requester).get(path).json()["isServed"]


def get_estimate(scenario):
    response = create_client(scenario.approver).get("/organisation/call-out-estimate")
    return response.json()["lowestTotal"], response.json()["highestTotal"]


@pytest.mark.parametrize(
    ("urgency", "expected_outcome"),
    [("emergency", "rule"), ("flexible", "coordinator")],
)
def test_outcome_follows_the_rule_of_the_urgency(urgency, expected_outcome):
    assert get_outcome(JobScenario(urgency=urgency)) == expected_outcome


def test_outcome_shows_a_hold_before_the_scheduler_runs(scenario):
    save_changes(scenario.approver, {"is_email_verified": False})

    assert get_outcome(scenario) == "coordinator"


@pytest.mark.parametrize(
    ("vendor_changes", "expected_outcome"),
    [({"active": True}, "verification_required"), (OTHER_AREA, "no_local_vendor")],
)
def test_owner_is_asked_to_verify_only_if_a_vendor_would_follow(
    scenario, vendor_changes, expected_outcome
):
    save_changes(scenario.approver, {"is_email_verified": False})
    save_changes(scenario.vendor, vendor_changes)

    assert get_outcome(scenario, scenario.approver) == expected_outcome


def test_claimed_job_is_left_to_its_coordinator(scenario):
    call_action(scenario.assign_vendor(), scenario.coordinator, "unassign_vendor")

    assert get_outcome(scenario) == "coordinator"


def test_assigned_job_has_no_outcome(scenario):
    assert get_outcome(scenario.assign_vendor()) is None


def test_vendor_of_another_area_does_not_serve_the_location(scenario):
    save_changes(scenario.vendor, OTHER_AREA)

    assert (is_served(scenario), get_outcome(scenario)) == (False, "no_local_vendor")


def test_preferred_vendor_serves_any_area(scenario):
    save_changes(scenario.vendor, OTHER_AREA)
    prefer_vendor(scenario.organisation, scenario.vendor, scenario.job.category.group)

    assert is_served(scenario)


def test_blocked_vendor_neither_serves_nor_sets_the_price(scenario):
    block_vendor(scenario.organisation, scenario.vendor)

    assert (is_served(scenario), get_estimate(scenario)) == (False, (None, None))


def test_estimate_spans_the_local_night_rates_with_tax(scenario):
    save_changes(scenario.location, {"tax_rate": Decimal("0.1")})
    RateCardFactory(after_hours_rate=200, trip_fee=100)

    assert get_estimate(scenario) == ("264.00", "330.00")


@pytest.mark.parametrize(
    "changes", [OTHER_AREA, {"accepts_emergencies": False}, {"active": False}]
)
def test_estimate_omits_a_vendor_that_would_not_come(scenario, changes):
    save_changes(scenario.vendor, changes)

    assert get_estimate(scenario) == (None, None)


def test_estimate_with_untaxed_labour_taxes_only_the_trip_fee(scenario):
    save_changes(
        scenario.location, {"tax_rate": Decimal("0.1"), "is_labour_taxed": False}
    )

    assert get_estimate(scenario) == ("247.50", "247.50")
