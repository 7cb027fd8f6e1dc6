import pytest
from django.test import Client

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    RequesterFactory,
    VendorUserFactory,
)
from apps.payments.tests.scenario import add_card

pytestmark = pytest.mark.django_db

ROUTES = [("get", "/cards"), ("post", "/cards/setup"), ("delete", "/cards/card-1")]


def list_cards(client):
    return client.get("/cards").json()["results"]


def get_default_last4(client):
    [default_card] = [card for card in list_cards(client) if card["isDefault"]]
    return default_card["last4"]


def test_card_saved_in_provider_form_is_listed():
    client = create_client(ApproverFactory())
    form_url = client.post("/cards/setup").json()["formUrl"]

    Client().post(
        form_url, {"cardNumber": "4242424242424242", "expiry": "11/98", "cvc": "123"}
    )

    [card] = list_cards(client)
    assert card == {
        "id": card["id"],
        "brand": "Visa",
        "last4": "4242",
        "expiryMonth": 11,
        "expiryYear": 2098,
        "isDefault": True,
    }


def test_cards_of_another_organisation_are_not_listed():
    add_card(ApproverFactory().organisation)

    assert list_cards(create_client(ApproverFactory())) == []


def test_card_that_paid_last_is_default(scenario):
    scenario.post_payment(card=add_card(scenario.organisation, "1881"))

    assert get_default_last4(scenario.client) == "1881"


def test_declined_card_does_not_become_default(scenario):
    scenario.post_payment(card=scenario.declined_card)

    assert get_default_last4(scenario.client) == "4242"


def test_removed_card_is_not_listed():
    approver = ApproverFactory()
    client = create_client(approver)

    response = client.delete(f"/cards/{add_card(approver.organisation).id}")

    assert response.status_code == 204
    assert list_cards(client) == []


def test_card_of_another_organisation_cannot_be_removed():
    card = add_card(ApproverFactory().organisation)

    response = create_client(ApproverFactory()).delete(f"/cards/{card.id}")

    assert response.status_code == 404


@pytest.mark.parametrize(("method", "path"), ROUTES)
@pytest.mark.parametrize(
    "user_factory", [RequesterFactory, VendorUserFactory, CoordinatorFactory]
)
def test_cards_are_for_approvers_only(user_factory, method, path):
    assert create_client(user_factory()).generic(method, path).status_code == 403


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_cards_are_unavailable_without_gateway(settings, method, path):
    settings.PAYMENT_GATEWAY = ""

    assert create_client(ApproverFactory()).generic(method, path).status_code == 503
