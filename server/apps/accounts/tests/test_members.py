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
    ApproverFactory,
    CoordinatorFactory,
    RequesterFactory,
    TechnicianFactory,
    VendorUserFactory,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def approver():
    return ApproverFactory(name="Ana")


@pytest.fixture
def requester(approver):
    return RequesterFactory(name="Ben", organisation=approver.organisation)


def list_member_names(user, **query):
    members = create_client(user).get("/members", query).json()["results"]
    return [member["name"] for member in members]


def test_approver_lists_only_their_own_team(approver, requester):
    RequesterFactory()

    assert list_member_names(approver) == ["Ana", "Ben"]


@pytest.mark.parametrize("user_factory", [RequesterFactory, TechnicianFactory])
def test_other_roles_cannot_list_members(user_factory):
    assert create_client(user_factory()).get("/members").status_code == 403


@pytest.mark.parametrize("row_count", [1, 50])
def test_member_list_runs_two_queries(approver, row_count, django_assert_num_queries):
    RequesterFactory.create_batch(row_count - 1, organisation=approver.organisation)
    client = create_client(approver)

    with django_assert_num_queries(2):
        assert len(client.get("/members").json()["results"]) == row_count


def test_coordinator_lists_the_users_of_one_vendor():
    vendor_id = VendorUserFactory(name="Vic").vendor_id
    VendorUserFactory()

    assert list_member_names(CoordinatorFactory(), vendorId=vendor_id) == ["Vic"]


def test_coordinator_lists_coordinators():
    VendorUserFactory()
    coordinator = CoordinatorFactory(name="Cleo")

    assert list_member_names(coordinator, role="coordinator") == ["Cleo"]


def test_promotion_applies_to_the_next_call(approver, requester):
    client = create_client(requester)

    update_member(approver, requester, role="approver")

    assert client.get("/members").status_code == 200


def test_member_cannot_be_given_a_role_outside_the_restaurant(approver, requester):
    assert update_member(approver, requester, role="coordinator").status_code == 400


def test_last_approver_cannot_be_demoted(approver):
    response = update_member(approver, approver, role="requester")

    assert get_error(response) == (409, "last_approver")
    assert User.objects.get().role == "approver"


def test_last_approver_cannot_be_removed(approver, requester):
    assert get_error(remove_member(approver, approver)) == (409, "last_approver")


def test_last_coordinator_cannot_be_removed():
    coordinator = CoordinatorFactory()

    response = remove_member(coordinator, coordinator)

    assert get_error(response) == (409, "last_coordinator")


def test_next_call_of_a_removed_member_returns_401(approver, requester):
    client = create_client(requester)

    remove_member(approver, requester)

    assert client.get("/me").status_code == 401


def test_removed_member_is_not_listed(approver, requester):
    remove_member(approver, requester)

    assert list_member_names(approver) == ["Ana"]


def test_removal_revokes_the_invites_that_the_member_sent(approver):
    sender = ApproverFactory(organisation=approver.organisation)
    code = create_invite(sender).json()["code"]

    remove_member(approver, sender)

    assert get_error(accept_invite(code)) == (400, "wrong_code")


def test_demotion_revokes_the_invites_that_the_member_sent(approver):
    sender = ApproverFactory(organisation=approver.organisation)
    code = create_invite(sender, role="approver").json()["code"]

    update_member(approver, sender, role="requester")

    assert get_error(accept_invite(code)) == (400, "wrong_code")


def test_coordinator_removes_the_only_user_of_a_vendor():
    assert remove_member(CoordinatorFactory(), VendorUserFactory()).status_code == 204


@pytest.mark.parametrize("user_factory", [ApproverFactory, CoordinatorFactory])
def test_outsider_cannot_remove_a_restaurant_member(user_factory, requester):
    assert remove_member(user_factory(), requester).status_code == 404
