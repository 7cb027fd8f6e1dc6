import pytest

from apps.accounts.models import Invite
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory, VendorUserFactory
from apps.imports.tests.vendor_calls import build_line, import_lines

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return create_client(CoordinatorFactory())


def test_one_request_invites_the_imported_vendors_without_users(client):
    VendorUserFactory(vendor__name="Joined")
    report = import_lines(
        client,
        build_line("New", email="new@example.com"),
        build_line("Joined", email="joined@example.com"),
        build_line("No address"),
    )

    client.post("/vendors/invites", {"vendorIds": report["invitableVendorIds"]})

    assert Invite.objects.get().email == "new@example.com"


def test_vendor_whose_address_has_an_account_is_named_as_skipped(client):
    report = import_lines(
        client,
        build_line("New", email="new@example.com"),
        build_line("Taken", email=VendorUserFactory().email),
    )

    body = {"vendorIds": report["invitableVendorIds"]}
    result = client.post("/vendors/invites", body).json()

    assert result["invitedCount"] == 1
    assert [vendor["name"] for vendor in result["skippedVendors"]] == ["Taken"]


def test_one_of_two_vendors_with_one_address_is_named_as_skipped(client):
    lines = [build_line(name, email="shared@example.com") for name in ("A", "B")]
    body = {"vendorIds": import_lines(client, *lines)["invitableVendorIds"]}

    [skipped] = client.post("/vendors/invites", body).json()["skippedVendors"]

    assert {skipped["name"], Invite.objects.get().vendor.name} == {"A", "B"}


def test_invited_vendor_is_not_offered_again(client):
    line = build_line(email="new@example.com")
    vendor_ids = import_lines(client, line)["invitableVendorIds"]
    client.post("/vendors/invites", {"vendorIds": vendor_ids})

    assert import_lines(client, line)["invitableVendorIds"] == []
