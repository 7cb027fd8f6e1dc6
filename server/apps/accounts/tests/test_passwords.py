from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.calls import EMAIL, get_error, get_profile, sign_in
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, RequesterFactory
from apps.mail.models import QueuedEmail

pytestmark = pytest.mark.django_db

NEW_PASSWORD = " lowboy hinge 77 "


@pytest.fixture(autouse=True)
def user(db):
    return RequesterFactory(email=EMAIL)


def change_password(client, **fields):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    return client.post("/me/password", body | fields)


def request_reset_code(email=EMAIL):
    create_client().post("/auth/reset-code", {"email": email})
    return QueuedEmail.objects.filter(recipient=email).latest("created_at").code


def reset_password(code, password=NEW_PASSWORD):
    body = {"email": EMAIL, "code": code, "password": password}
    return create_client().post("/auth/password-reset", body)


def test_changed_password_replaces_the_old_one(user):
    change_password(create_client(user))

    assert sign_in(EMAIL, NEW_PASSWORD).status_code == 200
    assert sign_in(EMAIL, PASSWORD).status_code == 401


def test_password_change_ends_only_the_other_sessions(user):
    client, other_client = create_client(user), create_client(user)

    change_password(client)

    assert client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401


def test_wrong_current_password_does_not_return_401(user):
    response = change_password(create_client(user), currentPassword="wrong")

    assert get_error(response) == (400, "wrong_password")


def test_weak_new_password_is_rejected(user):
    response = change_password(create_client(user), newPassword="password")

    assert list(response.json()["fields"]) == ["newPassword"]


def test_reset_code_sets_a_new_password():
    reset_password(request_reset_code())

    assert sign_in(EMAIL, NEW_PASSWORD).status_code == 200


def test_reset_replaces_every_session_with_a_new_one(user):
    old_client = create_client(user)

    session = reset_password(request_reset_code()).json()

    assert old_client.get("/me").status_code == 401
    assert get_profile(session["accessToken"]).status_code == 200


def test_reset_request_for_an_unknown_address_succeeds_without_an_email():
    response = create_client().post("/auth/reset-code", {"email": "no@example.com"})

    assert response.status_code == 204
    assert not QueuedEmail.objects.exists()


def test_reset_code_works_once():
    code = request_reset_code()
    reset_password(code)

    assert get_error(reset_password(code)) == (400, "wrong_code")


def test_new_reset_code_replaces_the_earlier_one():
    earlier_code = request_reset_code()
    request_reset_code()

    assert get_error(reset_password(earlier_code)) == (400, "wrong_code")


def test_reset_code_of_another_user_is_rejected():
    code = request_reset_code(RequesterFactory().email)

    assert get_error(reset_password(code)) == (400, "wrong_code")


def test_reset_code_expires_after_an_hour(time_machine):
    code = request_reset_code()
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert get_error(reset_password(code)) == (400, "expired_code")


def test_weak_password_does_not_consume_the_reset_code():
    code = request_reset_code()
    reset_password(code, "password")

    assert reset_password(code).status_code == 200
