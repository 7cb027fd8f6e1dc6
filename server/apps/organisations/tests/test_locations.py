import pytest

from apps.accounts.tests.calls import LOCATION, get_error
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory, ManagerFactory
from apps.organisations.tests.factories import LocationFactory, OrganisationFactory

pytestmark = pytest.mark.django_db


def list_names(client, **query):
    return [row["name"] for row in client.get("/locations", query).json()["results"]]


def update_location(client, location, **changes):
    return client.patch(f"/locations/{location.id}", changes)


def test_restaurant_lists_only_its_own_locations(requester_client):
    LocationFactory()

    assert list_names(requester_client) == ["Canal Street"]


def test_pages_order_numbers_in_names_by_value(location, approver_client):
    for name in ("Pier 10", "Pier 2", "Pier 1"):
        LocationFactory(organisation=location.organisation, name=name)

    first_page = approver_client.get("/locations", {"pageSize": 3}).json()
    second_page = approver_client.get(first_page["next"]).json()

    rows = first_page["results"] + second_page["results"]
    assert [row["name"] for row in rows[1:]] == ["Pier 1", "Pier 2", "Pier 10"]


def test_coordinator_filters_locations_by_organisation(location):
    LocationFactory()
    client = create_client(CoordinatorFactory())

    assert list_names(client, orgId=location.organisation_id) == ["Canal Street"]


def test_approver_adds_a_location(approver_client):
    approver_client.post("/locations", LOCATION | {"name": "Astoria"})

    assert list_names(approver_client) == ["Astoria", "Canal Street"]


def test_requester_cannot_add_a_location(requester_client):
    assert requester_client.post("/locations", LOCATION).status_code == 403


def test_location_cannot_be_added_to_another_organisation(approver_client):
    body = LOCATION | {"orgId": OrganisationFactory().id}

    assert approver_client.post("/locations", body).status_code == 404


def test_location_of_another_organisation_cannot_be_edited(approver_client):
    response = update_location(approver_client, LocationFactory(), name="Astoria")

    assert response.status_code == 404


@pytest.mark.parametrize("postcode", ["100", "Brooklyn"])
def test_malformed_postcode_is_a_field_error(approver_client, location, postcode):
    response = update_location(approver_client, location, postcode=postcode)

    assert list(response.json()["fields"]) == ["postcode"]


def test_postcode_is_normalized(approver_client, location):
    response = update_location(approver_client, location, postcode=" sw1a  1aa ")

    assert response.json()["postcode"] == "SW1A 1AA"


def test_precise_coordinate_is_rounded(approver_client, location):
    update_location(approver_client, location, lat=40.71755612345)

    assert approver_client.get(f"/locations/{location.id}").json()["lat"] == 40.717556


@pytest.mark.parametrize("tax_rate", ["0.08875", "0.00000"])
def test_coordinator_sets_the_tax_rate(location, tax_rate):
    client = create_client(CoordinatorFactory())

    body = update_location(client, location, taxRate=tax_rate).json()

    assert (body["taxRate"], body["isTaxRateSet"]) == (tax_rate, True)


def test_percentage_sent_as_the_tax_rate_is_rejected(location):
    client = create_client(CoordinatorFactory())

    response = update_location(client, location, taxRate="8.875")

    assert list(response.json()["fields"]) == ["taxRate"]


def test_approver_cannot_set_the_tax_rate(approver_client, location):
    assert update_location(approver_client, location, taxRate="0").status_code == 403


def test_archived_location_is_listed_only_on_request(approver_client, location):
    LocationFactory(organisation=location.organisation, name="Astoria")

    update_location(approver_client, location, isArchived=True)

    assert list_names(approver_client) == ["Astoria"]
    assert "Canal Street" in list_names(approver_client, includeArchived=True)


def test_last_location_cannot_be_archived(approver_client, location):
    response = update_location(approver_client, location, isArchived=True)

    assert get_error(response) == (409, "last_location")
    assert list_names(approver_client) == ["Canal Street"]


def test_manager_cannot_archive_a_location(location):
    client = create_client(ManagerFactory(organisation=location.organisation))

    assert update_location(client, location, isArchived=True).status_code == 403
