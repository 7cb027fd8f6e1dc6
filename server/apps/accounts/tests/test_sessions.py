from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import Session
from apps.accounts.services.sessions import delete_expired_sessions
from apps.accounts.tests.calls import EMAIL, get_error, get_profile, sign_in
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def user(db):
    return RequesterFactory(email=EMAIL)


def refresh_access_token(refresh_token):
    return create_client().post("/auth/refresh", {"refreshToken": refresh_token})


def sign_out(refresh_token):
    return create_client().post("/auth/signout", {"refreshToken": refresh_token})


def test_sign_in_ignores_case_and_spaces_in_the_address(user):
    assert sign_in(" Ana@EXAMPLE.com ").json()["user"]["id"] == str(user.id)


def test_wrong_password_is_rejected():
    assert get_error(sign_in(EMAIL, "wrong")) == (401, "wrong_credentials")


def test_unknown_address_returns_the_same_error_as_a_wrong_password():
    assert sign_in("nobody@example.com").json() == sign_in(EMAIL, "wrong").json()


def test_sign_in_of_a_removed_member_returns_a_specific_error():
    removed_user = RequesterFactory(is_active=False)

    assert get_error(sign_in(removed_user.email)) == (401, "member_removed")


def test_access_token_expires(time_machine):
    session = sign_in(EMAIL).json()
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    assert get_profile(session["accessToken"]).status_code == 401


def test_refresh_replaces_an_expired_access_token(time_machine):
    session = sign_in(EMAIL).json()
    time_machine.move_to(timezone.now() + timedelta(days=8))

    access_token = refresh_access_token(session["refreshToken"]).json()["accessToken"]

    assert get_profile(access_token).status_code == 200


def test_refresh_token_is_not_an_access_token():
    assert get_profile(sign_in(EMAIL).json()["refreshToken"]).status_code == 401


def test_sign_out_revokes_both_tokens():
    session = sign_in(EMAIL).json()

    sign_out(session["refreshToken"])

    assert get_profile(session["accessToken"]).status_code == 401
    assert refresh_access_token(session["refreshToken"]).status_code == 401


def test_sign_out_keeps_the_sessions_of_other_devices():
    other_session = sign_in(EMAIL).json()

    sign_out(sign_in(EMAIL).json()["refreshToken"])

    assert get_profile(other_session["accessToken"]).status_code == 200


def test_repeated_sign_out_succeeds():
    refresh_token = sign_in(EMAIL).json()["refreshToken"]
    sign_out(refresh_token)

    assert sign_out(refresh_token).status_code == 204


def test_cleanup_deletes_only_expired_sessions(user):
    Session.objects.create(user=user, created_at=timezone.now() - timedelta(days=181))
    live_session = Session.objects.create(user=user)

    delete_expired_sessions()

    assert Session.objects.get() == live_session
