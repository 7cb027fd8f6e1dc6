from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.calls import EMAIL, accept_invite, create_invite, get_error
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    RequesterFactory,
)
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def approver():
    return ApproverFactory()


@pytest.fixture
def code(approver):
    return create_invite(approver).json()["code"]


def test_invited_user_joins_the_organisation_in_the_invited_role(approver, code):
    user = accept_invite(code).json()["user"]

    assert (user["role"], user["orgId"]) == ("requester", str(approver.organisation_id))


def test_invited_vendor_user_joins_the_vendor():
    vendor_id = str(VendorFactory().id)
    invite = create_invite(CoordinatorFactory(), role="vendor", vendorId=vendor_id)

    user = accept_invite(invite.json()["code"]).json()["user"]

    assert (user["role"], user["vendorId"]) == ("vendor", vendor_id)


@pytest.mark.parametrize("separator", ["", " ", " – "])
def test_code_ignores_case_spaces_and_dashes(code, separator):
    assert accept_invite(code.lower().replace("-", separator)).status_code == 201


def test_wrong_code_is_rejected():
    assert get_error(accept_invite("AAAAA-AAAAA")) == (400, "wrong_code")


def test_code_is_bound_to_the_invited_address(code):
    response = accept_invite(code, email="other@example.com")

    assert get_error(response) == (400, "wrong_invite_email")


def test_used_code_is_rejected(code):
    accept_invite(code)

    assert get_error(accept_invite(code)) == (400, "used_code")


def test_code_expires_after_seven_days(code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=7))

    assert get_error(accept_invite(code)) == (400, "expired_code")


def test_weak_password_does_not_consume_the_code(code):
    accept_invite(code, password="password")

    assert accept_invite(code).status_code == 201


def test_address_that_signed_up_since_the_invite_is_rejected(code):
    ApproverFactory(email=EMAIL)

    assert get_error(accept_invite(code)) == (400, "email_taken")


def test_address_of_a_removed_member_joins_as_a_new_user(approver):
    member = RequesterFactory(email=EMAIL, organisation=approver.organisation)
    create_client(approver).delete(f"/members/{member.id}")

    response = accept_invite(create_invite(approver).json()["code"])

    assert response.json()["user"]["id"] != str(member.id)


def test_member_removed_from_another_team_gets_a_new_account(code):
    removed_user = RequesterFactory(email=EMAIL, is_active=False)

    assert accept_invite(code).json()["user"]["id"] != str(removed_user.id)
