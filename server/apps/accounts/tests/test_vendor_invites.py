import pytest

from apps.accounts.services.invites import invite_vendors
from apps.accounts.tests.calls import EMAIL, accept_invite
from apps.accounts.tests.factories import (
    CoordinatorFactory,
    VendorUserFactory,
)
from apps.mail.models import QueuedEmail
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db


def test_bulk_invite_admits_the_dispatch_address_to_its_vendor():
    vendor = VendorFactory(dispatch_email=EMAIL)

    invite_vendors(user=CoordinatorFactory(), vendors=[vendor])

    response = accept_invite(QueuedEmail.objects.get().code)
    assert response.json()["user"]["vendorId"] == str(vendor.id)


def test_bulk_invite_skips_missing_registered_and_invited_addresses():
    coordinator = CoordinatorFactory()
    invited_vendor = VendorFactory(dispatch_email=EMAIL)
    invite_vendors(user=coordinator, vendors=[invited_vendor])
    vendors = [
        VendorFactory(dispatch_email=""),
        VendorFactory(dispatch_email=VendorUserFactory().email),
        invited_vendor,
    ]

    assert invite_vendors(user=coordinator, vendors=vendors) == 0


@pytest.mark.parametrize("vendor_count", [1, 50])
def test_bulk_invite_query_count_is_constant(vendor_count, django_assert_num_queries):
    coordinator = CoordinatorFactory()
    vendors = [
        VendorFactory(dispatch_email=f"dispatch{index}@example.com")
        for index in range(vendor_count)
    ]

    with django_assert_num_queries(9):
        invite_vendors(user=coordinator, vendors=vendors)
