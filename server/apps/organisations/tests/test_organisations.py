import pytest

from apps.accounts.models import User
from apps.accounts.tests.calls import LOCATION, ORGANISATION, sign_up
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    RequesterFactory,
    VendorUserFactory,
)
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


def search_names(search):
    client = create_client(CoordinatorFactory())
    organisations = client.get("/organisations", {"search": search}).json()["results"]
    return [organisation["name"] for organisation in organisations]


def test_approver_edits_the_name_and_approval_limit():
    client = create_client(ApproverFactory())
    changes = {"name": "Ember & Rye", "approvalLimit": "300.00"}

    client.patch("/organisation", changes)

    assert client.get("/organisation").json().items() >= changes.items()


def test_requester_cannot_edit_the_organisation():
    client = create_client(RequesterFactory())

    assert client.patch("/organisation", {"approvalLimit": "900"}).status_code == 403


def test_negative_approval_limit_is_rejected():
    client = create_client(ApproverFactory())

    response = client.patch("/organisation", {"approvalLimit": "-1"})

    assert list(response.json()["fields"]) == ["approvalLimit"]


@pytest.mark.parametrize(
    "path", ["/organisation", "/organisations", "/locations", "/equipment"]
)
def test_vendor_cannot_read_restaurant_records(path):
    assert create_client(VendorUserFactory()).get(path).status_code == 403


def test_approver_cannot_list_organisations():
    assert create_client(ApproverFactory()).get("/organisations").status_code == 403


@pytest.mark.parametrize("search", ["CAFE", "nandu café", "canal 10013"])
def test_search_matches_name_and_address_without_case_or_accents(search):
    sign_up(organisation=ORGANISATION | {"name": "Café Ñandú"})
    sign_up(email="ben@example.com", location=LOCATION | {"postcode": "11215"})

    assert search_names(search) == ["Café Ñandú"]


def test_search_finds_a_location_that_was_added_later():
    sign_up()
    create_client(User.objects.get()).post("/locations", LOCATION | {"name": "Astoria"})

    assert search_names("astoria") == [ORGANISATION["name"]]


def test_location_count_excludes_archived_locations():
    organisation = LocationFactory().organisation
    LocationFactory(organisation=organisation, is_archived=True)
    client = create_client(CoordinatorFactory())

    response = client.get(f"/organisations/{organisation.id}")

    assert response.json()["locationCount"] == 1
