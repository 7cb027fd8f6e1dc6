import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    CoordinatorFactory,
    RequesterFactory,
    VendorUserFactory,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    "user_factory", [RequesterFactory, VendorUserFactory, CoordinatorFactory]
)
def test_profile_runs_one_query(user_factory, django_assert_num_queries):
    client = create_client(user_factory())

    with django_assert_num_queries(1):
        assert client.get("/me").status_code == 200


def test_restaurant_profile_has_the_organisation_name_and_currency():
    user = RequesterFactory(organisation__name="Ember", organisation__currency="CAD")

    profile = create_client(user).get("/me").json()

    assert (profile["companyName"], profile["currency"]) == ("Ember", "CAD")


def test_vendor_profile_has_the_vendor_name():
    user = VendorUserFactory(vendor__name="Northline")

    assert create_client(user).get("/me").json()["companyName"] == "Northline"


def test_user_edits_name_phone_and_language():
    client = create_client(RequesterFactory())
    changes = {"name": "José Núñez", "phone": "(212) 555-0142", "language": "es"}

    client.patch("/me", changes)

    assert client.get("/me").json().items() >= changes.items()


def test_user_cannot_edit_their_own_role():
    response = create_client(RequesterFactory()).patch("/me", {"role": "approver"})

    assert response.json()["role"] == "requester"


@pytest.mark.parametrize(
    "changes", [{"name": ""}, {"phone": "555"}, {"language": "fr"}]
)
def test_invalid_profile_value_is_a_field_error(changes):
    response = create_client(RequesterFactory()).patch("/me", changes)

    assert response.json()["fields"].keys() == changes.keys()
