"""How an owner sets a member's level, locations and limit."""

import pytest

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
    ApproverFactory,
    ManagerFactory,
    RequesterFactory,
)
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db

OWNER_ACCESS = ("owner", None, None)


@pytest.fixture
def owner():
    return ApproverFactory()


@pytest.fixture
def location_ids(owner):
    return [str(LocationFactory(organisation=owner.organisation).id)]


@pytest.fixture
def manager(owner, location_ids):
    return ManagerFactory(
        organisation=owner.organisation, location_ids=location_ids, spending_limit=500
    )


def get_access(body):
    return body["accessLevel"], body["locationIds"], body["spendingLimit"]


def join_team(sender, **fields):
    return accept_invite(create_invite(sender, **fields).json()["code"]).json()["user"]


def test_invited_manager_joins_with_their_locations_and_limit(owner, location_ids):
    user = join_team(
        owner,
        role="approver",
        accessLevel="manager",
        locationIds=location_ids,
        spendingLimit="1500",
    )

    assert get_access(user) == ("manager", location_ids, "1500.00")


def test_approver_invited_without_a_level_is_an_owner(owner):
    assert get_access(join_team(owner, role="approver")) == OWNER_ACCESS


def test_requester_promoted_without_a_level_is_an_owner(owner, location_ids):
    member = RequesterFactory(
        organisation=owner.organisation, location_ids=location_ids
    )

    response = update_member(owner, member, role="approver")

    assert get_access(response.json()) == OWNER_ACCESS


def test_repeated_role_does_not_widen_a_manager(owner, manager, location_ids):
    response = update_member(owner, manager, role="approver")

    assert get_access(response.json()) == ("manager", location_ids, "500.00")


def test_demoted_manager_keeps_only_their_locations(owner, manager, location_ids):
    response = update_member(owner, manager, role="requester")

    assert get_access(response.json()) == (None, location_ids, None)


def test_repeated_location_is_stored_once(owner, manager, location_ids):
    response = update_member(owner, manager, locationIds=location_ids * 2)

    assert response.json()["locationIds"] == location_ids


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"locationIds": []}, "locationIds"),
        ({"accessLevel": "office"}, "accessLevel"),
        ({"role": "requester", "accessLevel": "manager"}, "accessLevel"),
        ({"accessLevel": "bookkeeper", "spendingLimit": "100"}, "spendingLimit"),
        ({"spendingLimit": "-1"}, "spendingLimit"),
    ],
)
def test_invalid_access_names_its_field(owner, manager, changes, field_name):
    response = update_member(owner, manager, **changes)

    assert list(response.json()["fields"]) == [field_name]


def test_locations_of_an_owner_are_rejected_rather_than_ignored(owner, location_ids):
    response = create_invite(owner, role="approver", locationIds=location_ids)

    assert list(response.json()["fields"]) == ["locationIds"]


def test_location_of_another_organisation_returns_404(owner, manager):
    response = update_member(owner, manager, locationIds=[LocationFactory().id])

    assert response.status_code == 404


def test_last_owner_cannot_become_a_manager(owner, manager):
    response = update_member(owner, owner, accessLevel="manager")

    assert get_error(response) == (409, "last_approver")


def test_last_owner_cannot_be_removed_while_a_manager_remains(owner, manager):
    assert get_error(remove_member(owner, owner)) == (409, "last_approver")


def test_last_owner_cannot_delete_their_account_while_a_manager_remains(owner, manager):
    response = create_client(owner).post("/me/deletion", {"password": PASSWORD})

    assert get_error(response) == (409, "last_approver")


def test_demotion_to_manager_revokes_only_the_invites_above_that_level(owner):
    sender = ApproverFactory(organisation=owner.organisation)
    create_invite(sender, email="owner@example.com", role="approver")
    create_invite(sender, email="cook@example.com", role="requester")

    update_member(owner, sender, accessLevel="manager")

    invites = create_client(owner).get("/invites").json()["results"]
    assert [invite["email"] for invite in invites] == ["cook@example.com"]


def test_invite_is_checked_against_its_sender_when_it_is_used(owner):
    code = create_invite(owner, role="approver").json()["code"]
    User.objects.filter(id=owner.id).update(access_level="manager")

    assert get_error(accept_invite(code)) == (400, "wrong_code")
