import time
from functools import partial

import pytest

from apps.accounts.models import Invite, User
from apps.accounts.services.invites import create_invite
from apps.accounts.services.members import require_team_manager
from apps.accounts.tests.calls import accept_invite, get_error
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, ApproverFactory
from apps.common.tests.concurrency import (
    HOLD_TIMEOUT_SECONDS,
    run_concurrently,
    run_interleaved,
)

pytestmark = pytest.mark.django_db(transaction=True)

INVITE = {"email": "new@example.com", "role": "approver"}


@pytest.fixture
def approver():
    return ApproverFactory()


@pytest.fixture
def colleague(approver):
    return ApproverFactory(organisation=approver.organisation)


def prepare_access_change(user, member, **changes):
    return partial(create_client(user).patch, f"/members/{member.id}", changes)


def prepare_removal(user, member):
    return partial(create_client(user).delete, f"/members/{member.id}")


def prepare_password_change(user, new_password):
    body = {"currentPassword": PASSWORD, "newPassword": new_password}
    return partial(create_client(user).post, "/me/password", body)


def test_concurrent_acceptances_of_an_invite_create_one_user(approver):
    _, code = create_invite(user=approver, **INVITE)
    accept = partial(accept_invite, code, email=INVITE["email"])

    accepted, rejected = run_interleaved(accept, accept)

    assert accepted.status_code == 201
    assert get_error(rejected) == (400, "used_code")


def test_two_approvers_demoting_each_other_leave_one_approver(
    approver, colleague, monkeypatch
):
    # This check follows the write, so the two requests must overlap after it.
    def check_and_delay_commit(*, member):
        require_team_manager(member=member)
        time.sleep(HOLD_TIMEOUT_SECONDS)

    monkeypatch.setattr(
        "apps.accounts.services.members.require_team_manager", check_and_delay_commit
    )

    run_concurrently(
        prepare_access_change(approver, colleague, role="requester"),
        prepare_access_change(colleague, approver, role="requester"),
    )

    assert User.objects.filter(role="approver").count() == 1


def test_owner_cannot_delete_their_account_while_the_other_steps_down(
    approver, colleague
):
    _, deletion = run_interleaved(
        prepare_access_change(colleague, colleague, accessLevel="manager"),
        partial(create_client(approver).post, "/me/deletion", {"password": PASSWORD}),
    )

    assert get_error(deletion) == (409, "last_approver")


def test_owner_invite_cannot_be_used_during_the_demotion_of_its_sender(
    approver, colleague
):
    _, code = create_invite(user=colleague, **INVITE)

    _, acceptance = run_interleaved(
        prepare_access_change(approver, colleague, accessLevel="manager"),
        partial(accept_invite, code, email=INVITE["email"]),
    )

    assert get_error(acceptance) == (400, "wrong_code")


def test_member_cannot_undo_their_demotion_during_it(approver, colleague):
    _, promotion = run_interleaved(
        prepare_access_change(approver, colleague, role="requester"),
        prepare_access_change(colleague, colleague, role="approver"),
    )

    assert promotion.status_code == 403


def test_member_cannot_invite_during_their_removal(approver, colleague):
    _, invitation = run_interleaved(
        prepare_removal(approver, colleague),
        partial(create_client(colleague).post, "/invites", INVITE),
    )

    assert invitation.status_code == 401
    assert not Invite.objects.exists()


def test_member_cannot_renew_an_invite_code_during_their_removal(approver, colleague):
    invite, _ = create_invite(user=approver, **INVITE)

    _, renewal = run_interleaved(
        prepare_removal(approver, colleague),
        partial(create_client(colleague).post, f"/invites/{invite.id}/resend"),
    )

    assert renewal.status_code == 401


def test_old_password_is_rejected_during_its_change(approver):
    _, second_change = run_interleaved(
        prepare_password_change(approver, "grease-trap-lid-72"),
        prepare_password_change(approver, "ice-machine-bin-58"),
    )

    assert get_error(second_change) == (400, "wrong_password")


def test_profile_cannot_be_saved_during_account_deletion(colleague):
    client = create_client(colleague)

    _, update = run_interleaved(
        partial(client.post, "/me/deletion", {"password": PASSWORD}),
        partial(client.patch, "/me", {"name": "Ana"}),
    )

    assert update.status_code == 401
    assert User.objects.get(id=colleague.id).name == ""
