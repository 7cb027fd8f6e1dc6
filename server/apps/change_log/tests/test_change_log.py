import pytest

from apps.accounts.tests.calls import (
    accept_invite,
    create_invite,
    remove_member,
    update_member,
)
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    PASSWORD,
    ApproverFactory,
    BookkeeperFactory,
    ManagerFactory,
)
from apps.payments.tests.scenario import add_card

pytestmark = pytest.mark.django_db


@pytest.fixture
def owner():
    return ApproverFactory(name="Dana", organisation__approval_limit=100)


@pytest.fixture
def manager(owner):
    return ManagerFactory(
        name="Gina", organisation=owner.organisation, spending_limit=500
    )


@pytest.fixture
def bookkeeper(owner):
    return BookkeeperFactory(name="Walter", organisation=owner.organisation)


def list_entries(user):
    return create_client(user).get("/change-log").json()["results"]


def list_values(user, *field_names):
    return [tuple(entry[name] for name in field_names) for entry in list_entries(user)]


def open_card_form(user):
    create_client(user).post("/cards/setup")


def save_card(user, last4="4242"):
    open_card_form(user)
    return add_card(user.organisation, last4)


def test_limit_change_is_logged_with_both_amounts(owner):
    create_client(owner).patch("/organisation", {"approvalLimit": "250"})

    assert list_values(owner, "kind", "actorName", "oldLimit", "newLimit") == [
        ("approval_limit_changed", "Dana", "100.00", "250.00")
    ]


def test_unchanged_limit_is_not_logged(owner):
    create_client(owner).patch("/organisation", {"name": "Rye", "approvalLimit": "100"})

    assert list_entries(owner) == []


def test_access_change_is_logged_with_both_values(owner, manager):
    update_member(owner, manager, spendingLimit="900")

    [entry] = list_entries(owner)
    assert entry["oldAccess"]["spendingLimit"] == "500.00"
    assert entry["newAccess"]["spendingLimit"] == "900.00"


def test_repeated_access_change_is_logged_once(owner, manager):
    update_member(owner, manager, spendingLimit="900")
    update_member(owner, manager, spendingLimit="900")

    assert list_values(owner, "actorName", "memberName") == [("Dana", "Gina")]


def test_new_member_is_logged_with_the_sender_of_their_invite(owner, manager):
    accept_invite(create_invite(manager).json()["code"], name="Ana")

    assert list_values(owner, "kind", "actorName", "memberName") == [
        ("member_joined", "Gina", "Ana")
    ]


def test_removal_is_logged(owner, manager):
    remove_member(owner, manager)

    assert list_values(owner, "kind", "memberName") == [("member_removed", "Gina")]


def test_deleted_account_is_logged_without_its_name(owner, manager):
    create_client(manager).post("/me/deletion", {"password": PASSWORD})

    assert list_values(owner, "kind", "memberName") == [("member_left", "Former user")]


def test_each_new_card_is_logged_with_the_member_who_saved_it(owner, bookkeeper):
    add_card(owner.organisation, "0000")
    save_card(owner, "1111")
    save_card(bookkeeper, "2222")

    assert list_values(owner, "actorName", "card") == [
        ("Walter", {"brand": "Visa", "last4": "2222"}),
        ("Dana", {"brand": "Visa", "last4": "1111"}),
    ]


def test_new_card_names_nobody_if_two_members_had_the_form_open(owner, bookkeeper):
    open_card_form(owner)
    save_card(bookkeeper)

    assert list_values(owner, "kind", "actorName") == [("card_added", None)]


def test_new_card_is_logged_once(owner):
    save_card(owner)
    list_entries(owner)

    assert len(list_entries(owner)) == 1


def test_card_removed_before_the_log_is_read_leaves_both_entries(owner, bookkeeper):
    create_client(bookkeeper).delete(f"/cards/{save_card(bookkeeper).id}")

    assert list_values(owner, "kind", "actorName") == [
        ("card_removed", "Walter"),
        ("card_added", "Walter"),
    ]


def test_log_is_readable_without_a_gateway(owner, settings):
    open_card_form(owner)
    settings.PAYMENT_GATEWAY = ""

    assert list_entries(owner) == []


def test_log_omits_other_organisations(owner, manager):
    remove_member(owner, manager)

    assert list_entries(ApproverFactory()) == []


@pytest.mark.parametrize("user_factory", [ManagerFactory, BookkeeperFactory])
def test_log_is_for_owners_only(user_factory):
    assert create_client(user_factory()).get("/change-log").status_code == 403
