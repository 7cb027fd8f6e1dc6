"""What a manager may see and change in the team."""

import pytest

from apps.accounts.models import Invite
from apps.accounts.tests.calls import (
    accept_invite,
    create_invite,
    get_error,
    remove_member,
    update_member,
)
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    BookkeeperFactory,
    ManagerFactory,
    RequesterFactory,
)
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def owner():
    return ApproverFactory(name="Owner")


@pytest.fixture
def own_id(owner):
    return LocationFactory(organisation=owner.organisation).id


@pytest.fixture
def other_id(owner):
    return LocationFactory(organisation=owner.organisation).id


@pytest.fixture
def manager(owner, own_id):
    return ManagerFactory(
        name="Manager", organisation=owner.organisation, location_ids=[own_id]
    )


def create_requester(manager, location_ids, **fields):
    return RequesterFactory(
        organisation=manager.organisation, location_ids=location_ids, **fields
    )


def get_member_values(user, field_name):
    members = create_client(user).get("/members").json()["results"]
    return {member["name"]: member[field_name] for member in members}


def test_manager_lists_the_members_at_their_locations(manager, own_id, other_id):
    create_requester(manager, [own_id], name="Own")
    create_requester(manager, [own_id, other_id], name="Shared")
    create_requester(manager, [other_id], name="Other")

    assert get_member_values(manager, "canManage") == {
        "Manager": False,
        "Own": True,
        "Owner": False,
        "Shared": False,
    }


def test_member_list_omits_the_ids_of_other_locations(manager, own_id, other_id):
    create_requester(manager, [own_id, other_id], name="Shared")

    assert get_member_values(manager, "locationIds")["Shared"] == [str(own_id)]


def test_invite_defaults_to_the_locations_of_its_sender(manager, own_id):
    assert create_invite(manager).json()["locationIds"] == [str(own_id)]


@pytest.mark.parametrize(
    "access",
    [
        {"role": "approver"},
        {"role": "approver", "accessLevel": "manager"},
        {"role": "approver", "accessLevel": "bookkeeper"},
    ],
)
class TestWiderAccess:
    def test_cannot_be_invited(self, manager, access):
        assert create_invite(manager, **access).status_code == 403

    def test_cannot_be_given(self, manager, own_id, access):
        member = create_requester(manager, [own_id])

        assert update_member(manager, member, **access).status_code == 403


def test_manager_cannot_give_every_location(manager, own_id):
    member = create_requester(manager, [own_id])

    assert update_member(manager, member, locationIds=None).status_code == 403


def test_invite_to_another_location_returns_404(manager, other_id):
    assert create_invite(manager, locationIds=[other_id]).status_code == 404


def test_manager_moves_a_requester_between_their_locations(owner, own_id, other_id):
    manager = ManagerFactory(
        organisation=owner.organisation, location_ids=[own_id, other_id]
    )
    member = create_requester(manager, [own_id])

    response = update_member(manager, member, locationIds=[other_id])

    assert response.json()["locationIds"] == [str(other_id)]


def test_manager_cannot_edit_a_shared_requester(manager, own_id, other_id):
    member = create_requester(manager, [own_id, other_id])

    assert update_member(manager, member, locationIds=[own_id]).status_code == 403


def test_manager_cannot_demote_an_owner(owner, manager, own_id):
    response = update_member(manager, owner, role="requester", locationIds=[own_id])

    assert response.status_code == 403


def test_manager_cannot_change_their_own_limit(manager):
    assert update_member(manager, manager, spendingLimit="50000").status_code == 403


@pytest.mark.parametrize(
    ("fixture_names", "expected_status"),
    [(["own_id"], 204), (["own_id", "other_id"], 403), (["other_id"], 404)],
)
def test_manager_removes_only_their_own_requesters(
    request, manager, fixture_names, expected_status
):
    location_ids = [request.getfixturevalue(name) for name in fixture_names]

    response = remove_member(manager, create_requester(manager, location_ids))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("method", "suffix"), [("post", "/resend"), ("delete", "")])
def test_manager_cannot_resend_or_revoke_an_owner_invite(
    owner, manager, method, suffix
):
    invite_id = create_invite(owner, role="approver").json()["id"]

    response = create_client(manager).generic(method, f"/invites/{invite_id}{suffix}")

    assert response.status_code == 403


def test_invite_of_a_manager_does_not_replace_an_owner_invite(owner, manager):
    create_invite(owner, role="approver")

    create_invite(manager)

    assert Invite.objects.filter(role="approver").exists()


def test_losing_a_location_revokes_the_invites_to_it(owner, manager, other_id):
    code = create_invite(manager).json()["code"]

    update_member(owner, manager, locationIds=[other_id])

    assert get_error(accept_invite(code)) == (400, "wrong_code")


def test_bookkeeper_cannot_invite():
    assert create_invite(BookkeeperFactory()).status_code == 403
