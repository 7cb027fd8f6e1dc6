from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    VendorUserFactory,
)
from apps.catalog.tests.factories import CategoryFactory
from apps.vendors.tests.factories import RateCardFactory, VendorFactory

pytestmark = pytest.mark.django_db

RATES = {
    "hourlyRate": "95.50",
    "afterHoursRate": "140.00",
    "tripFee": "60.00",
    "currency": "USD",
}


@pytest.fixture
def client():
    return create_client(CoordinatorFactory())


def post_rate_card(client, vendor, **fields):
    ids = {"vendorId": vendor.id, "categoryId": CategoryFactory().id}
    return client.post("/rate-cards", ids | RATES | fields)


def list_rate_cards(client, **query):
    return client.get("/rate-cards", query).json()["results"]


def test_coordinator_creates_a_rate_card(client):
    response = post_rate_card(client, VendorFactory())

    assert response.status_code == 201
    assert list_rate_cards(client) == [response.json() | RATES]


def test_rate_card_adds_its_category_to_the_vendor(client):
    vendor = VendorFactory()

    category_id = post_rate_card(client, vendor).json()["categoryId"]

    assert client.get(f"/vendors/{vendor.id}").json()["categoryIds"] == [category_id]


def test_second_card_for_a_category_and_currency_is_a_conflict(client):
    response = post_rate_card(client, RateCardFactory().vendor)

    assert (response.status_code, response.json()["code"]) == (409, "rate_card_exists")


def test_changing_currency_to_that_of_another_card_is_a_conflict(client):
    rate_card = RateCardFactory(vendor=RateCardFactory().vendor, currency="CAD")

    response = client.patch(f"/rate-cards/{rate_card.id}", {"currency": "USD"})

    assert response.status_code == 409


@pytest.mark.parametrize("fields", [{"tripFee": "-1"}, {"currency": "ZZZ"}])
def test_invalid_value_is_a_field_error(client, fields):
    response = post_rate_card(client, VendorFactory(), **fields)

    assert response.json()["fields"].keys() == fields.keys()


def test_patch_changes_only_the_given_rate(client):
    rate_card = RateCardFactory(hourly_rate=110)

    body = client.patch(f"/rate-cards/{rate_card.id}", {"tripFee": "0"}).json()

    assert (body["hourlyRate"], body["tripFee"]) == ("110.00", "0.00")


def test_coordinator_deletes_a_rate_card(client):
    client.delete(f"/rate-cards/{RateCardFactory().id}")

    assert list_rate_cards(client) == []


def test_bulk_rates_replace_existing_cards_and_add_missing_ones(client):
    rate_card = RateCardFactory()
    category_ids = [rate_card.category_id, CategoryFactory(slug="unpriced").id]

    client.post(
        "/rate-cards/bulk",
        {"vendorId": rate_card.vendor_id, "categoryIds": category_ids} | RATES,
    )

    assert [row["hourlyRate"] for row in list_rate_cards(client)] == ["95.50"] * 2


def test_list_filters_by_vendor(client):
    rate_card, _ = RateCardFactory.create_batch(2)

    rows = list_rate_cards(client, vendorId=rate_card.vendor_id)

    assert [row["id"] for row in rows] == [str(rate_card.id)]


def test_vendor_user_lists_only_its_rate_cards():
    rate_card, _ = RateCardFactory.create_batch(2)

    rows = list_rate_cards(create_client(VendorUserFactory(vendor=rate_card.vendor)))

    assert [row["id"] for row in rows] == [str(rate_card.id)]


def test_filter_by_another_vendor_is_not_found():
    client = create_client(VendorUserFactory())

    response = client.get("/rate-cards", {"vendorId": VendorFactory().id})

    assert response.status_code == 404


def test_vendor_user_cannot_change_its_rates():
    rate_card = RateCardFactory()
    client = create_client(VendorUserFactory(vendor=rate_card.vendor))

    assert client.patch(f"/rate-cards/{rate_card.id}", RATES).status_code == 403


def test_restaurant_cannot_list_rate_cards():
    assert create_client(ApproverFactory()).get("/rate-cards").status_code == 403


@pytest.mark.parametrize("card_count", [1, 50])
def test_list_query_count_is_constant(client, django_assert_num_queries, card_count):
    RateCardFactory.create_batch(card_count)

    with django_assert_num_queries(2):
        client.get("/rate-cards")


def test_several_rate_cards_are_deleted_together(client):
    rate_card_ids = [RateCardFactory().id, RateCardFactory().id]

    client.post("/rate-cards/deletion", {"rateCardIds": rate_card_ids})

    assert list_rate_cards(client) == []


def test_no_rate_card_is_deleted_if_one_is_missing(client):
    rate_card_ids = [RateCardFactory().id, uuid4()]

    client.post("/rate-cards/deletion", {"rateCardIds": rate_card_ids})

    assert len(list_rate_cards(client)) == 1
