import pytest
from django.core.management import call_command

from apps.accounts.tests.calls import sign_up
from tests.upgrade.release import MANIFEST, USERS, get_job, get_json, post_json

FORMER_USER_KEYS = ["removedMember", "deletedUser"]
ACTIVE_USER_KEYS = [key for key in USERS if key not in FORMER_USER_KEYS]
NEW_PASSWORD = "reach-in-hinge-72"


def refresh_session(user_key):
    return post_json("/auth/refresh", {"refreshToken": USERS[user_key]["refreshToken"]})


def sign_in(user_key):
    body = {"email": USERS[user_key]["email"], "password": MANIFEST["password"]}
    return post_json("/auth/signin", body)


@pytest.mark.parametrize("user_key", ACTIVE_USER_KEYS)
def test_refresh_token_stays_valid(user_key):
    assert refresh_session(user_key).status_code == 200


@pytest.mark.parametrize("user_key", FORMER_USER_KEYS)
def test_former_user_refresh_token_returns_401(user_key):
    assert refresh_session(user_key).status_code == 401


@pytest.mark.parametrize("user_key", ACTIVE_USER_KEYS)
def test_password_stays_valid(user_key):
    assert sign_in(user_key).status_code == 200


@pytest.mark.parametrize("user_key", FORMER_USER_KEYS)
def test_former_user_password_returns_401(user_key):
    assert sign_in(user_key).status_code == 401


@pytest.mark.parametrize("user_key", ACTIVE_USER_KEYS)
def test_existing_user_is_verified(user_key):
    assert get_json(user_key, "/me")["isEmailVerified"]


def test_organisation_with_members_stays_open():
    assert not get_json("approver", "/organisation")["isClosed"]


def test_removed_member_keeps_their_name_when_the_address_signs_up():
    assert sign_up(email=USERS["removedMember"]["email"]).status_code == 201

    assert "Omar Haddad" in [
        event["actorName"] for event in get_job("paidByCheque")["events"]
    ]


def test_invite_code_stays_valid():
    body = MANIFEST["invite"] | {"name": "Noor Aziz", "password": NEW_PASSWORD}

    user = post_json("/auth/invite", body).json()["user"]

    assert (user["role"], user["companyName"]) == ("approver", "Juniper Kitchen")


def test_password_reset_code_stays_valid():
    body = MANIFEST["passwordReset"] | {"password": NEW_PASSWORD}

    assert post_json("/auth/password-reset", body).status_code == 200


def test_scheduler_delivers_queued_email(mailoutbox):
    invite = MANIFEST["invite"]

    call_command("run_scheduler", verbosity=0)

    [email] = [email for email in mailoutbox if email.to == [invite["email"]]]
    assert invite["code"] in email.body


def test_muted_topic_stays_muted():
    preferences = get_json("approver", "/me/notification-settings")["preferences"]

    assert [
        (preference["topic"], preference["channel"])
        for preference in preferences
        if not preference["isEnabled"]
    ] == [("visits", "email")]
