from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    VendorUserFactory,
)
from apps.catalog.tests.factories import CategoryFactory
from apps.vendors.models import RateCard
from apps.vendors.tests.factories import RateCardFactory, VendorFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_client(CoordinatorFactory())


def post_vendor(client, **fields):
    body = {"name": "Coldline", "categoryIds": [], "serviceAreaPostcodes": ["10013"]}
    return client.post("/vendors", body | fields)


def list_vendor_names(client, **query):
    return [row["name"] for row in client.get("/vendors", query).json()["results"]]


def test_coordinator_creates_an_active_vendor_with_its_categories(client):
    category_id = str(CategoryFactory().id)

    response = post_vendor(client, categoryIds=[category_id])

    assert response.status_code == 201
    assert response.json()["categoryIds"] == [category_id]
    assert response.json()["active"] is True


def test_existing_name_is_rejected_in_any_spelling(client):
    post_vendor(client, name="Frío Norte")

    response = post_vendor(client, name="FRIO NORTE")

    assert list(response.json()["fields"]) == ["name"]


def test_vendor_cannot_be_renamed_to_an_existing_name(client):
    post_vendor(client, name="Frío Norte")

    response = client.patch(f"/vendors/{VendorFactory().id}", {"name": "Frío Norte"})

    assert response.json()["code"] == "vendor_name_taken"


def test_vendor_that_already_shares_its_name_can_be_saved(client):
    vendor, _duplicate = VendorFactory.create_batch(2, name="Coldline")

    response = client.patch(f"/vendors/{vendor.id}", {"name": "Coldline"})

    assert response.status_code == 200


def test_service_area_is_stored_normalized_and_without_repeats(client):
    postcodes = ["02134", "02134-1001", "sw1a1aa"]

    response = post_vendor(client, serviceAreaPostcodes=postcodes)

    assert response.json()["serviceAreaPostcodes"] == ["02134", "SW1A 1AA"]


@pytest.mark.parametrize(
    ("postcode", "fields"),
    [("?", {}), ("100", {}), ("Brooklyn", {}), ("1001", {"country": "US"})],
)
def test_malformed_postcode_is_a_field_error(client, postcode, fields):
    response = post_vendor(client, serviceAreaPostcodes=["10013", postcode], **fields)

    assert list(response.json()["fields"]) == ["serviceAreaPostcodes.1"]


def test_unknown_category_is_not_found(client):
    assert post_vendor(client, categoryIds=[str(uuid4())]).status_code == 404


@pytest.mark.parametrize("user_factory", [ApproverFactory, VendorUserFactory])
def test_only_a_coordinator_creates_vendors(user_factory):
    assert post_vendor(create_client(user_factory())).status_code == 403


def test_vendor_user_cannot_edit_its_vendor():
    user = VendorUserFactory()

    response = create_client(user).patch(f"/vendors/{user.vendor_id}", {"name": "A"})

    assert response.status_code == 403


def test_restaurant_cannot_list_vendors():
    assert create_client(ApproverFactory()).get("/vendors").status_code == 403


def test_vendor_user_lists_only_its_vendor():
    user = VendorUserFactory()
    VendorFactory()

    assert list_vendor_names(create_client(user)) == [user.vendor.name]


def test_search_ignores_case_accents_and_word_order(client):
    VendorFactory(name="Peña Refrigeración")
    VendorFactory(name="Peña Plumbing")

    names = list_vendor_names(client, search="REFRIGERACION pena")

    assert names == ["Peña Refrigeración"]


def test_search_finds_the_vendors_that_serve_a_postcode(client):
    VendorFactory(name="Boston Hoods", service_area_postcodes=["02134"])
    VendorFactory(name="Soho Hoods", service_area_postcodes=["10013"])

    assert list_vendor_names(client, search="02134") == ["Boston Hoods"]


def test_renamed_vendor_is_found_by_its_new_name(client):
    client.patch(f"/vendors/{VendorFactory().id}", {"name": "Arctic Air"})

    assert list_vendor_names(client, search="arctic") == ["Arctic Air"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Archived", "Working"]),
        ({"active": "true"}, ["Working"]),
        ({"active": "false"}, ["Archived"]),
    ],
)
def test_list_filters_by_active(client, query, expected_names):
    VendorFactory(name="Working")
    VendorFactory(name="Archived", active=False)

    assert list_vendor_names(client, **query) == expected_names


def test_archiving_keeps_the_rate_cards(client):
    rate_card = RateCardFactory()

    client.patch(f"/vendors/{rate_card.vendor_id}", {"active": False})

    assert RateCard.objects.get(vendor__active=False) == rate_card


def test_removing_a_category_deletes_only_its_rate_card(client):
    kept_card = RateCardFactory()
    RateCardFactory(vendor=kept_card.vendor, category__slug="removed")

    client.patch(
        f"/vendors/{kept_card.vendor_id}", {"categoryIds": [kept_card.category_id]}
    )

    assert RateCard.objects.get() == kept_card


def test_user_count_excludes_removed_users(client):
    vendor = VendorUserFactory().vendor
    VendorUserFactory(vendor=vendor, is_active=False)

    assert client.get(f"/vendors/{vendor.id}").json()["userCount"] == 1


@pytest.mark.parametrize("vendor_count", [1, 50])
def test_list_query_count_is_constant(client, django_assert_num_queries, vendor_count):
    RateCardFactory.create_batch(vendor_count)

    with django_assert_num_queries(2):
        client.get("/vendors")


@pytest.mark.parametrize(("is_own", "expected_status"), [(True, 403), (False, 404)])
def test_update_by_a_vendor_user_is_rejected(is_own, expected_status):
    user = VendorUserFactory()
    vendor = user.vendor if is_own else VendorFactory()

    response = create_client(user).patch(f"/vendors/{vendor.id}", {"name": "Coldline"})

    assert response.status_code == expected_status
