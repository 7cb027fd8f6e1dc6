from concurrent.futures import ProcessPoolExecutor
from datetime import timedelta
from decimal import Decimal
from multiprocessing import get_context
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from apps.vendors.models import Vendor
from dev.gateway.fake import FakePaymentGateway
from dev.gateway.views import SETUP_LIFETIME

CARD_FIELDS = {"cardNumber": "4242424242424242", "expiry": "11/98", "cvc": "123"}

gateway = FakePaymentGateway()


@pytest.fixture
def organisation_id():
    return uuid4()


@pytest.fixture
def form_url(organisation_id):
    return gateway.create_setup(
        organisation_id=organisation_id, return_url="pilotlight://cards/added"
    )


def test_saved_card_links_to_return_url(client, form_url):
    assert 'href="pilotlight://cards/added"' in client.post(form_url, CARD_FIELDS).text


@pytest.mark.parametrize(
    "fields",
    [
        {"cardNumber": " 4242 4242 4242 4242 "},
        {"cardNumber": "4242-4242-4242-4242"},
        {"expiry": "1198"},
        {"expiry": "11 / 2098"},
    ],
)
def test_form_reads_values_as_people_type_them(
    client, form_url, organisation_id, fields
):
    client.post(form_url, CARD_FIELDS | fields)

    [card] = gateway.list_cards(organisation_id=organisation_id)
    assert (card.last4, card.expiry_month, card.expiry_year) == ("4242", 11, 2098)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"cardNumber": "4242"}, "A card number has 12 to 19 digits."),
        ({"expiry": "13/98"}, "Use MM/YY."),
        ({"expiry": "01/20"}, "This card has expired."),
        ({"cvc": ""}, "Enter the code."),
    ],
)
def test_form_explains_invalid_field(client, form_url, fields, expected_message):
    response = client.post(form_url, CARD_FIELDS | fields)

    assert response.status_code == 400
    assert expected_message in response.text


def test_form_submitted_twice_saves_one_card(client, form_url, organisation_id):
    client.post(form_url, CARD_FIELDS)
    client.post(form_url, CARD_FIELDS)

    assert len(gateway.list_cards(organisation_id=organisation_id)) == 1


def test_form_expires(client, form_url):
    with time_machine.travel(timezone.now() + SETUP_LIFETIME + timedelta(seconds=1)):
        assert client.get(form_url).status_code == 404


def test_full_card_number_is_not_stored(client, form_url, settings):
    client.post(form_url, CARD_FIELDS)

    stored_bytes = (settings.DATA_DIRECTORY / "gateway.sqlite3").read_bytes()
    assert CARD_FIELDS["cardNumber"].encode() not in stored_bytes


def test_one_key_charges_once_across_processes(client, form_url, organisation_id):
    client.post(form_url, CARD_FIELDS)
    arguments = {
        "organisation_id": organisation_id,
        "invoice_id": uuid4(),
        "card_id": gateway.list_cards(organisation_id=organisation_id)[0].id,
        "idempotency_key": str(uuid4()),
        "amount": Decimal("500.00"),
        "currency": "USD",
        "payee": Vendor(),
    }

    with ProcessPoolExecutor(4, get_context("fork")) as executor:
        futures = [executor.submit(gateway.charge, **arguments) for _ in range(4)]

    [receipt] = gateway.list_receipts(invoice_id=arguments["invoice_id"])
    assert {future.result() for future in futures} == {receipt}
