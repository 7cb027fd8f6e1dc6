import pytest

from apps.accounts.tests.factories import ApproverFactory, ManagerFactory
from apps.common.queries import save_changes
from apps.jobs.contacts import get_author, get_awaited_contact
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario(urgency="emergency").advance_to("quoted")


@pytest.fixture
def other_location(scenario):
    return LocationFactory(organisation=scenario.organisation)


def test_awaited_contact_is_the_first_approver_with_access(scenario, other_location):
    ManagerFactory(
        organisation=scenario.organisation,
        phone="212 555 0101",
        location_ids=[other_location.id],
    )
    ApproverFactory(organisation=scenario.organisation, phone="212 555 0102")

    contact = get_awaited_contact(scenario.job, has_site_access=True)

    assert contact.phone == "212 555 0102"


def test_phone_of_an_author_without_access_is_omitted(scenario, other_location):
    save_changes(
        scenario.requester,
        {"phone": "212 555 0101", "location_ids": [other_location.id]},
    )

    contact = get_author(scenario.job, has_site_access=True)

    assert contact.phone == ""
