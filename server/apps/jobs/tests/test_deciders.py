import pytest

from apps.accounts.tests.factories import BookkeeperFactory, ManagerFactory
from apps.common.queries import save_changes
from apps.jobs.tests.api_calls import get_detail
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    """A job with a pending quote of 500.00."""
    return JobScenario().advance_to("quoted")


def list_decider_names(scenario, user):
    return [decider["name"] for decider in get_detail(scenario, user)["deciders"]]


def test_manager_above_their_limit_gets_the_owner_and_phone(scenario):
    owner = save_changes(scenario.approver, {"phone": "212 555 0101"})
    manager = ManagerFactory(organisation=scenario.organisation, spending_limit=499)

    assert get_detail(scenario, manager)["deciders"] == [
        {"id": str(owner.id), "name": owner.name, "phone": "212 555 0101"}
    ]


def test_members_who_cannot_decide_are_omitted(scenario):
    organisation = scenario.organisation
    other_location = LocationFactory(organisation=organisation)
    ManagerFactory(organisation=organisation, location_ids=[other_location.id])
    ManagerFactory(organisation=organisation, spending_limit=499)
    ManagerFactory(organisation=organisation, is_active=False)
    BookkeeperFactory(organisation=organisation)

    assert list_decider_names(scenario, scenario.requester) == [scenario.approver.name]


def test_payment_names_the_bookkeeper_before_the_owner(scenario):
    bookkeeper = BookkeeperFactory(organisation=scenario.organisation)

    names = list_decider_names(scenario.advance_to("pay_invoice"), scenario.requester)

    assert names == [bookkeeper.name, scenario.approver.name]


def test_the_3_listed_deciders_start_with_one_who_has_a_phone(scenario):
    owner = save_changes(scenario.approver, {"phone": "212 555 0101"})
    managers = ManagerFactory.create_batch(3, organisation=scenario.organisation)

    names = list_decider_names(scenario, scenario.requester)

    assert names == [owner.name, managers[0].name, managers[1].name]


def test_user_who_can_decide_gets_no_deciders(scenario):
    assert list_decider_names(scenario, scenario.approver) == []


def test_vendor_gets_no_deciders(scenario):
    assert list_decider_names(scenario, scenario.vendor_user) == []


def test_job_without_a_pending_decision_has_no_deciders(scenario):
    assert list_decider_names(scenario.approve_quote(), scenario.requester) == []
