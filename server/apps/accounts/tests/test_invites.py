from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import Invite
from apps.accounts.tests.calls import EMAIL, accept_invite, create_invite, get_error
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    RequesterFactory,
    TechnicianFactory,
)

pytestmark = pytest.mark.django_db


def list_invites(user):
    return create_client(user).get("/invites").json()["results"]


def test_invite_emails_its_code(mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        code = create_invite(ApproverFactory()).json()["code"]

    [email] = mailoutbox
    assert email.to == [EMAIL]
    assert code in email.body


def test_code_is_stored_hashed():
    first_group, _ = create_invite(ApproverFactory()).json()["code"].split("-")

    assert first_group not in str(Invite.objects.values().get())


def test_listed_invite_has_no_code():
    approver = ApproverFactory()
    create_invite(approver)

    [invite] = list_invites(approver)

    assert "code" not in invite


def test_used_invite_is_not_listed():
    approver = ApproverFactory()
    accept_invite(create_invite(approver).json()["code"])

    assert list_invites(approver) == []


@pytest.mark.parametrize("user_factory", [ApproverFactory, CoordinatorFactory])
def test_invite_of_another_restaurant_is_not_listed(user_factory):
    create_invite(ApproverFactory())

    assert list_invites(user_factory()) == []


@pytest.mark.parametrize(
    ("sender_factory", "role"),
    [
        (RequesterFactory, "requester"),
        (TechnicianFactory, "vendor"),
        (ApproverFactory, "vendor"),
        (ApproverFactory, "coordinator"),
        (CoordinatorFactory, "approver"),
    ],
)
def test_sender_cannot_invite_a_role_they_do_not_manage(sender_factory, role):
    assert create_invite(sender_factory(), role=role).status_code == 403


def test_vendor_invite_requires_a_vendor():
    response = create_invite(CoordinatorFactory(), role="vendor")

    assert list(response.json()["fields"]) == ["vendorId"]


def test_address_with_an_account_cannot_be_invited():
    RequesterFactory(email=EMAIL)

    assert get_error(create_invite(ApproverFactory())) == (400, "email_taken")


def test_second_invite_to_an_address_replaces_the_first():
    approver = ApproverFactory()
    create_invite(approver, role="requester")

    create_invite(approver, role="approver")

    assert [invite["role"] for invite in list_invites(approver)] == ["approver"]


def test_resending_renews_an_expired_invite(time_machine):
    approver = ApproverFactory()
    invite = create_invite(approver).json()
    time_machine.move_to(timezone.now() + timedelta(days=8))

    response = create_client(approver).post(f"/invites/{invite['id']}/resend")

    assert accept_invite(response.json()["code"]).status_code == 201


def test_resending_invalidates_the_earlier_code():
    approver = ApproverFactory()
    invite = create_invite(approver).json()

    create_client(approver).post(f"/invites/{invite['id']}/resend")

    assert get_error(accept_invite(invite["code"])) == (400, "wrong_code")


def test_revoked_invite_cannot_be_used():
    approver = ApproverFactory()
    invite = create_invite(approver).json()

    create_client(approver).delete(f"/invites/{invite['id']}")

    assert get_error(accept_invite(invite["code"])) == (400, "wrong_code")


def test_another_restaurant_cannot_revoke_an_invite():
    invite = create_invite(ApproverFactory()).json()

    response = create_client(ApproverFactory()).delete(f"/invites/{invite['id']}")

    assert response.status_code == 404
