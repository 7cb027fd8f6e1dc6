import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import VendorUserFactory
from apps.common.queries import save_changes
from apps.jobs.enums import Urgency
from apps.jobs.tests.scenario import JobScenario
from apps.vendor_preferences.tests.factories import block_vendor, prefer_vendor
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(time_machine):
    time_machine.move_to("2027-01-11T22:30:00-05:00")
    return JobScenario(urgency=Urgency.EMERGENCY)


def list_matches(scenario):
    client = create_client(scenario.coordinator)
    return client.get(f"{scenario.url}/matches").json()["matches"]


def create_expensive_vendor(**fields):
    rate_card = RateCardFactory(vendor__name="Expensive", trip_fee=900, **fields)
    return VendorUserFactory(vendor=rate_card.vendor).vendor


@pytest.mark.parametrize(
    ("changes", "is_eligible"),
    [
        ({"service_area_postcodes": ["94103"]}, False),
        ({"accepts_emergencies": False}, False),
        ({"unavailable_until": "2027-01-11"}, False),
        ({"unavailable_until": "2027-01-10"}, True),
        ({"insurance_expires_on": "2027-01-10"}, False),
        ({"insurance_expires_on": "2027-01-11"}, True),
    ],
    ids=str,
)
def test_match_reports_its_eligibility(scenario, changes, is_eligible):
    save_changes(scenario.vendor, changes)

    [match] = list_matches(scenario)

    assert match["isEligible"] is is_eligible


def test_blocked_vendor_is_listed_as_ineligible(scenario):
    block_vendor(scenario.organisation, scenario.vendor)

    [match] = list_matches(scenario)

    assert (match["isBlocked"], match["isEligible"]) == (True, False)


def test_unavailable_vendor_ranks_below_a_lower_score(scenario):
    create_expensive_vendor()
    save_changes(scenario.vendor, {"unavailable_until": "2027-02-01"})

    assert list_matches(scenario)[0]["name"] == "Expensive"


def test_preferred_vendor_outside_the_area_is_eligible_and_first(scenario):
    vendor = create_expensive_vendor(vendor__service_area_postcodes=["94103"])
    prefer_vendor(scenario.organisation, vendor, scenario.job.category.group)

    match = list_matches(scenario)[0]

    assert (match["isPreferred"], match["isEligible"]) == (True, True)
