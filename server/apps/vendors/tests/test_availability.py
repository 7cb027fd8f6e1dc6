import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory, VendorUserFactory
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db

AVAILABILITY = {"acceptsEmergencies": False, "unavailableUntil": "2027-03-01"}


def patch_vendor(user, vendor, body):
    return create_client(user).patch(f"/vendors/{vendor.id}", body)


def test_office_user_sets_own_availability():
    user = VendorUserFactory()

    vendor = patch_vendor(user, user.vendor, AVAILABILITY).json()

    assert AVAILABILITY.items() <= vendor.items()


def test_null_ends_an_absence():
    user = VendorUserFactory(vendor__unavailable_until="2027-03-01")

    vendor = patch_vendor(user, user.vendor, {"unavailableUntil": None}).json()

    assert vendor["unavailableUntil"] is None


@pytest.mark.parametrize(
    "change",
    [{"insuranceExpiresOn": "2030-01-01"}, {"paymentInstructions": "Account 12"}],
)
def test_office_user_cannot_add_another_field_to_the_change(change):
    user = VendorUserFactory()

    response = patch_vendor(user, user.vendor, AVAILABILITY | change)

    user.vendor.refresh_from_db()
    assert (response.status_code, user.vendor.accepts_emergencies) == (403, True)


def test_office_user_cannot_set_the_availability_of_another_vendor():
    response = patch_vendor(VendorUserFactory(), VendorFactory(), AVAILABILITY)

    assert response.status_code == 404


def test_coordinator_sets_availability_and_insurance():
    body = AVAILABILITY | {"insuranceExpiresOn": "2027-12-31"}

    vendor = patch_vendor(CoordinatorFactory(), VendorFactory(), body).json()

    assert body.items() <= vendor.items()


def test_absence_that_a_colleague_changed_is_a_conflict():
    user = VendorUserFactory(vendor__unavailable_until="2027-02-01")
    body = AVAILABILITY | {"expectedValues": {"unavailableUntil": None}}

    assert patch_vendor(user, user.vendor, body).status_code == 409
