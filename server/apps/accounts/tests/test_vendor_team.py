from dataclasses import replace

import pytest

from apps.accounts import rate_limits
from apps.accounts.models import User
from apps.accounts.tests.calls import (
    accept_invite,
    create_invite,
    get_error,
    remove_member,
    update_member,
)
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    PASSWORD,
    CoordinatorFactory,
    TechnicianFactory,
    VendorUserFactory,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def office_user():
    return VendorUserFactory(name="Olga")


@pytest.fixture
def technician(office_user):
    return TechnicianFactory(name="Theo", vendor=office_user.vendor)


def join_by_invite(sender, **fields):
    invite = create_invite(sender, role="vendor", **fields).json()
    return accept_invite(invite["code"]).json()["user"]


def delete_account(user):
    return create_client(user).post("/me/deletion", {"password": PASSWORD})


def test_office_lists_its_own_users_and_manages_only_technicians(
    office_user, technician
):
    TechnicianFactory()

    members = create_client(office_user).get("/members").json()["results"]

    assert [(member["name"], member["canManage"]) for member in members] == [
        ("Olga", False),
        ("Theo", True),
    ]


@pytest.mark.parametrize(
    ("fields", "expected_level"),
    [({}, "office"), ({"accessLevel": "technician"}, "technician")],
)
def test_office_invites_to_its_own_vendor(office_user, fields, expected_level):
    user = join_by_invite(office_user, **fields)

    assert user["vendorId"] == str(office_user.vendor_id)
    assert user["accessLevel"] == expected_level


def test_coordinator_invites_a_technician(office_user):
    user = join_by_invite(
        CoordinatorFactory(), vendorId=office_user.vendor_id, accessLevel="technician"
    )

    assert user["accessLevel"] == "technician"


@pytest.mark.parametrize("role", ["coordinator", "approver", "requester"])
def test_office_cannot_invite_another_role(office_user, role):
    assert create_invite(office_user, role=role).status_code == 403


def test_office_cannot_invite_to_another_vendor(office_user):
    vendor_id = VendorUserFactory().vendor_id

    response = create_invite(office_user, role="vendor", vendorId=vendor_id)

    assert response.status_code == 404


def test_vendor_invite_rejects_a_restaurant_level(office_user):
    response = create_invite(office_user, role="vendor", accessLevel="owner")

    assert list(response.json()["fields"]) == ["accessLevel"]


def test_office_users_share_one_daily_invite_limit(office_user, monkeypatch):
    limit = replace(rate_limits.INVITE_BY_COMPANY, max_count=1, is_scaled=False)
    monkeypatch.setattr(rate_limits, "INVITE_BY_COMPANY", limit)
    create_invite(VendorUserFactory(vendor=office_user.vendor), role="vendor")

    assert create_invite(office_user, role="vendor").status_code == 429


def test_invite_ends_when_its_sender_is_demoted(office_user):
    code = create_invite(office_user, role="vendor").json()["code"]

    update_member(CoordinatorFactory(), office_user, accessLevel="technician")

    assert get_error(accept_invite(code)) == (400, "wrong_code")


def test_invite_is_checked_against_the_level_of_its_sender_when_used(office_user):
    code = create_invite(office_user, role="vendor").json()["code"]

    User.objects.filter(id=office_user.id).update(access_level="technician")

    assert get_error(accept_invite(code)) == (400, "wrong_code")


def test_removed_technician_is_signed_out(office_user, technician):
    client = create_client(technician)

    remove_member(office_user, technician)

    assert client.get("/me").status_code == 401


def test_office_cannot_remove_an_office_user(office_user):
    colleague = VendorUserFactory(vendor=office_user.vendor)

    assert remove_member(office_user, colleague).status_code == 403


def test_office_cannot_demote_an_office_user(office_user):
    colleague = VendorUserFactory(vendor=office_user.vendor)

    response = update_member(office_user, colleague, accessLevel="technician")

    assert response.status_code == 403


def test_office_cannot_promote_a_technician(office_user, technician):
    response = update_member(office_user, technician, accessLevel="office")

    assert response.status_code == 403


def test_technician_cannot_promote_themselves(technician):
    response = update_member(technician, technician, accessLevel="office")

    assert response.status_code == 403


def test_technician_of_another_vendor_is_not_found(office_user):
    assert remove_member(office_user, TechnicianFactory()).status_code == 404


def test_promotion_by_a_coordinator_applies_to_the_next_call(technician):
    client = create_client(technician)

    update_member(CoordinatorFactory(), technician, accessLevel="office")

    assert client.get("/members").status_code == 200


def test_repeating_the_role_keeps_a_technician_at_their_level(technician):
    response = update_member(CoordinatorFactory(), technician, role="vendor")

    assert response.json()["accessLevel"] == "technician"


@pytest.mark.parametrize("role", ["coordinator", "approver"])
def test_role_of_a_vendor_user_cannot_change(office_user, role):
    response = update_member(CoordinatorFactory(), office_user, role=role)

    assert response.status_code == 403


def test_last_office_user_cannot_leave_technicians_behind(office_user, technician):
    assert get_error(delete_account(office_user)) == (409, "last_office_user")


def test_only_user_of_a_vendor_can_delete_their_account(office_user):
    assert delete_account(office_user).status_code == 204


def test_coordinator_can_remove_the_last_office_user(office_user, technician):
    assert remove_member(CoordinatorFactory(), office_user).status_code == 204


def test_technician_can_leave_a_vendor_that_has_no_office_user():
    technician = TechnicianFactory()
    TechnicianFactory(vendor=technician.vendor)

    assert delete_account(technician).status_code == 204
