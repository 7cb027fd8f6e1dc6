from decimal import Decimal

import pytest

from apps.accounts.tests.factories import BookkeeperFactory, ManagerFactory
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory
from apps.payments.tests.scenario import add_card

pytestmark = pytest.mark.django_db

LIMITED_ACTIONS = ["approve_quote", "approve_invoice", "pay_invoice"]


@pytest.fixture
def scenario():
    """A job whose quote and invoice total 550.00, of which 50.00 is tax."""
    return JobScenario(location=LocationFactory(tax_rate=Decimal("0.1")))


def create_manager(scenario, spending_limit):
    return ManagerFactory(
        organisation=scenario.organisation, spending_limit=spending_limit
    )


@pytest.mark.parametrize("spending_limit", ["550.00", None])
@pytest.mark.parametrize("action", LIMITED_ACTIONS)
def test_total_within_the_limit_is_accepted(scenario, action, spending_limit):
    manager = create_manager(scenario.advance_to(action), spending_limit)
    card = add_card(scenario.organisation)

    assert call_action(scenario, manager, action, cardId=card.id).status_code == 200


@pytest.mark.parametrize("action", LIMITED_ACTIONS)
def test_total_with_tax_above_the_limit_returns_403(scenario, action):
    manager = create_manager(scenario.advance_to(action), "549.99")

    response = call_action(scenario, manager, action)

    assert response.status_code == 403
    assert response.json()["code"] == "over_spending_limit"


@pytest.mark.parametrize("action", LIMITED_ACTIONS)
def test_allowed_actions_omit_an_action_above_the_limit(scenario, action):
    manager = create_manager(scenario.advance_to(action), "0.00")

    assert action not in get_detail(scenario, manager)["allowedActions"]


def test_limit_applies_to_the_whole_total_of_a_change_order(scenario):
    scenario.advance_to("quote_approved").submit_quote("510.00")
    manager = create_manager(scenario, "550.00")

    assert call_action(scenario, manager, "approve_quote").status_code == 403


def test_bookkeeper_cancels_their_own_request(scenario):
    bookkeeper = BookkeeperFactory(organisation=scenario.organisation)
    scenario.create_job(user=bookkeeper)

    assert call_action(scenario, bookkeeper, "cancel_job").status_code == 200
