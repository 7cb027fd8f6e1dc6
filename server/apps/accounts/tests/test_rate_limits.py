import pytest

from apps.accounts import rate_limits
from apps.accounts.tests.calls import (
    EMAIL,
    accept_invite,
    create_invite,
    sign_in,
    sign_up,
)
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, RequesterFactory
from apps.common.tests.rate_limits import exhaust_limit

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def use_production_limits(settings):
    settings.RATE_LIMIT_FACTOR = 1


def assert_is_limited(limit, send_request):
    statuses = [send_request().status_code for _ in range(limit.max_count + 1)]
    assert statuses.index(429) == limit.max_count


def exhaust_sign_in_attempts():
    for _ in range(rate_limits.SIGN_IN_BY_EMAIL_AND_IP.max_count):
        sign_in(EMAIL, "wrong")


def test_sign_in_attempts_are_limited():
    assert_is_limited(rate_limits.SIGN_IN_BY_EMAIL_AND_IP, lambda: sign_in(EMAIL))


def test_forwarded_for_header_does_not_reset_the_limit():
    exhaust_sign_in_attempts()

    response = sign_in(EMAIL, headers={"X-Forwarded-For": "203.0.113.7"})

    assert response.status_code == 429


def test_wrong_passwords_on_one_network_do_not_lock_out_another():
    RequesterFactory(email=EMAIL)
    exhaust_sign_in_attempts()

    assert sign_in(EMAIL, REMOTE_ADDR="203.0.113.7").status_code == 200


def test_successful_sign_in_resets_the_count():
    RequesterFactory(email=EMAIL)
    attempt_count = rate_limits.SIGN_IN_BY_EMAIL_AND_IP.max_count + 1

    assert {sign_in(EMAIL).status_code for _ in range(attempt_count)} == {200}


def test_twenty_staff_behind_one_address_can_each_mistype_twice():
    emails = [user.email for user in RequesterFactory.create_batch(20)]
    for email in emails * 2:
        sign_in(email, "wrong")

    assert {sign_in(email).status_code for email in emails} == {200}


def test_sign_ups_are_limited():
    assert_is_limited(rate_limits.SIGN_UP_BY_IP, sign_up)


def test_code_entries_are_limited():
    assert_is_limited(rate_limits.CODE_ENTRY_BY_EMAIL, lambda: accept_invite("AAAAA"))


def test_reset_emails_are_limited():
    assert_is_limited(
        rate_limits.RESET_REQUEST_BY_EMAIL,
        lambda: create_client().post("/auth/reset-code", {"email": EMAIL}),
    )


def test_invite_attempts_of_a_user_are_limited():
    approver = ApproverFactory()

    assert_is_limited(
        rate_limits.INVITE_BY_USER,
        lambda: create_invite(approver, email=approver.email),
    )


def test_invites_to_one_address_are_limited_across_teams():
    assert_is_limited(
        rate_limits.INVITE_BY_RECIPIENT, lambda: create_invite(ApproverFactory())
    )


def test_invites_of_an_organisation_are_limited():
    approver = ApproverFactory()
    exhaust_limit(rate_limits.INVITE_BY_COMPANY, approver.organisation_id)

    assert create_invite(approver).status_code == 429


def test_invites_of_an_unverified_user_are_limited_at_any_factor(settings):
    settings.RATE_LIMIT_FACTOR = 5
    approver = ApproverFactory(is_email_verified=False)

    assert_is_limited(
        rate_limits.UNVERIFIED_INVITE_BY_USER, lambda: create_invite(approver)
    )


def test_verification_codes_are_limited():
    client = create_client(ApproverFactory(is_email_verified=False))

    assert_is_limited(
        rate_limits.VERIFICATION_CODE_BY_USER, lambda: client.post("/me/email/code")
    )


def test_verification_attempts_are_limited():
    client = create_client(ApproverFactory(is_email_verified=False))

    assert_is_limited(
        rate_limits.CODE_ENTRY_BY_USER,
        lambda: client.post("/me/email/verification", {"code": "wrong"}),
    )


def test_checks_of_the_current_password_are_limited():
    client = create_client(RequesterFactory())
    body = {"currentPassword": "wrong", "newPassword": "lowboy hinge 77"}

    assert_is_limited(
        rate_limits.PASSWORD_CHECK_BY_USER, lambda: client.post("/me/password", body)
    )
