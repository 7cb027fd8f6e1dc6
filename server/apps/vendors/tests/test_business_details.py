import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    CoordinatorFactory,
    TechnicianFactory,
    VendorUserFactory,
)
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db

DETAILS = {
    "paymentTermsDays": 15,
    "billingAddress": "12 Dock Street\nBrooklyn, NY 11201",
    "taxId": "12-3456789",
}


def patch_vendor(user, vendor, body):
    return create_client(user).patch(f"/vendors/{vendor.id}", body)


def test_office_user_sets_own_business_details():
    user = VendorUserFactory()

    assert DETAILS.items() <= patch_vendor(user, user.vendor, DETAILS).json().items()


def test_coordinator_sets_business_details():
    response = patch_vendor(CoordinatorFactory(), VendorFactory(), DETAILS)

    assert DETAILS.items() <= response.json().items()


def test_technician_cannot_set_business_details():
    user = TechnicianFactory()

    assert patch_vendor(user, user.vendor, DETAILS).status_code == 403


@pytest.mark.parametrize("days", [-1, 366, None])
def test_terms_outside_a_year_are_a_field_error(days):
    user = VendorUserFactory()

    response = patch_vendor(user, user.vendor, {"paymentTermsDays": days})

    assert list(response.json()["fields"]) == ["paymentTermsDays"]
