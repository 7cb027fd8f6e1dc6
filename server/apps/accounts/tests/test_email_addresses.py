import pytest
from django.utils import timezone

from apps.accounts.models import EmailVerificationCode, User
from apps.accounts.tests.calls import (
    EMAIL,
    accept_invite,
    create_invite,
    get_error,
    sign_in,
    sign_up,
)
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, ApproverFactory, CoordinatorFactory
from apps.common.queries import save_changes
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import BouncedEmail, QueuedEmail

pytestmark = pytest.mark.django_db

NEW_EMAIL = "ana.ruiz@example.com"


@pytest.fixture
def new_user():
    sign_up()
    return User.objects.get(email=EMAIL)


def get_last_email(recipient):
    return QueuedEmail.objects.filter(recipient=recipient).latest("created_at")


def enter_code(user, code):
    return create_client(user).post("/me/email/verification", {"code": code})


def request_change(user, password=PASSWORD):
    body = {"email": NEW_EMAIL, "password": password}
    return create_client(user).post("/me/email", body)


def change_email(user):
    request_change(user)
    return enter_code(user, get_last_email(NEW_EMAIL).code)


def request_reset_email():
    create_client().post("/auth/reset-code", {"email": EMAIL})
    return get_last_email(EMAIL)


def reset_password(code, email=EMAIL):
    body = {"email": email, "code": code, "password": "lowboy hinge 77"}
    return create_client().post("/auth/password-reset", body)


def verify_as_coordinator(user, email):
    path = f"/unverified-users/{user.id}/verification"
    return create_client(CoordinatorFactory()).post(path, {"email": email})


def release_as_coordinator(user):
    path = f"/unverified-users/{user.id}/email"
    return create_client(CoordinatorFactory()).delete(path)


def test_sign_up_is_unverified():
    assert sign_up().json()["user"]["isEmailVerified"] is False


def test_sign_up_code_verifies_the_address(new_user):
    assert enter_code(new_user, get_last_email(EMAIL).code).json()["isEmailVerified"]


def test_repeated_verification_succeeds(new_user):
    code = get_last_email(EMAIL).code
    enter_code(new_user, code)

    assert enter_code(new_user, code).status_code == 200


def test_resent_code_replaces_the_first(new_user):
    first_code = get_last_email(EMAIL).code

    create_client(new_user).post("/me/email/code")

    assert get_error(enter_code(new_user, first_code)) == (400, "wrong_code")


def test_expired_code_is_rejected(new_user):
    EmailVerificationCode.objects.update(expires_at=timezone.now())

    response = enter_code(new_user, get_last_email(EMAIL).code)

    assert get_error(response) == (400, "expired_code")


@pytest.mark.parametrize("is_verified", [True, False])
def test_invited_user_is_verified_only_if_the_sender_is(is_verified):
    code = create_invite(ApproverFactory(is_email_verified=is_verified)).json()["code"]

    assert accept_invite(code).json()["user"]["isEmailVerified"] is is_verified


def test_invite_of_an_unverified_user_has_a_fixed_subject(new_user):
    create_invite(new_user, email=NEW_EMAIL)

    assert get_last_email(NEW_EMAIL).subject == "You're invited to Pilotlight"


def test_pending_invite_names_its_sender(new_user):
    create_invite(new_user, email=NEW_EMAIL)

    [invite] = create_client(new_user).get("/invites").json()["results"]

    assert (invite["senderName"], invite["isBounced"]) == ("Ana Ruiz", False)


def test_pending_invite_shows_a_bounce(new_user):
    create_invite(new_user, email=NEW_EMAIL)
    BouncedEmail.objects.create(id=get_last_email(NEW_EMAIL).id)

    [invite] = create_client(new_user).get("/invites").json()["results"]

    assert invite["isBounced"]


def test_unverified_user_is_notified_of_a_job_without_an_email():
    scenario = JobScenario()
    approver = save_changes(scenario.approver, {"is_email_verified": False})

    scenario.advance_to("quoted")

    assert approver.inbox_entries.filter(notification__kind="quote_submitted").exists()
    assert not QueuedEmail.objects.filter(recipient=approver.email).exists()


def test_unverified_user_resets_the_password_of_an_empty_organisation(new_user):
    assert reset_password(request_reset_email().code).status_code == 200


def test_unverified_reset_gives_the_support_phone_after_access_notes(
    new_user, settings
):
    new_user.organisation.locations.update(access_notes="Alarm code 4471")

    email = request_reset_email()

    assert email.code == ""
    assert settings.SUPPORT_PHONE in email.paragraphs[-1]


def test_unverified_reset_code_is_rejected_after_the_first_job(new_user):
    code = request_reset_email().code

    JobScenario(location=new_user.organisation.locations.get())

    assert get_error(reset_password(code)) == (400, "email_unverified")


def test_change_requires_the_password(new_user):
    assert get_error(request_change(new_user, "wrong")) == (400, "wrong_password")


def test_change_is_pending_until_its_code_is_entered(new_user):
    profile = request_change(new_user).json()

    assert (profile["email"], profile["pendingEmail"]) == (EMAIL, NEW_EMAIL)


def test_code_of_the_new_address_applies_the_change(new_user):
    profile = change_email(new_user).json()

    assert (profile["email"], profile["pendingEmail"]) == (NEW_EMAIL, None)


def test_code_of_the_old_address_does_not_verify_the_new_one(new_user):
    request_change(new_user)

    response = enter_code(new_user, get_last_email(EMAIL).code)

    assert get_error(response) == (400, "wrong_code")


def test_code_of_a_cancelled_change_does_not_verify_the_old_address(new_user):
    request_change(new_user)
    create_client(new_user).delete("/me/pending-email")

    response = enter_code(new_user, get_last_email(NEW_EMAIL).code)

    assert get_error(response) == (400, "wrong_code")


@pytest.mark.parametrize("is_verified", [True, False])
def test_change_notifies_the_old_address_only_if_verified(is_verified):
    change_email(ApproverFactory(email=EMAIL, is_email_verified=is_verified))

    assert QueuedEmail.objects.filter(recipient=EMAIL).exists() is is_verified


def test_change_revokes_the_reset_code_of_the_old_address(new_user):
    code = request_reset_email().code

    change_email(new_user)

    assert get_error(reset_password(code, NEW_EMAIL)) == (400, "wrong_code")


def test_change_to_a_taken_address_is_rejected(new_user):
    ApproverFactory(email=NEW_EMAIL)

    assert get_error(request_change(new_user)) == (400, "email_taken")


def test_address_taken_before_the_code_is_entered_is_rejected(new_user):
    request_change(new_user)
    ApproverFactory(email=NEW_EMAIL)

    response = enter_code(new_user, get_last_email(NEW_EMAIL).code)

    assert get_error(response) == (400, "email_taken")


def test_removed_member_keeps_their_name_when_the_address_signs_up():
    scenario = JobScenario()
    client = create_client(scenario.approver)
    client.delete(f"/members/{scenario.requester.id}")

    assert sign_up(email=scenario.requester.email).status_code == 201

    [event] = client.get(scenario.url).json()["events"]
    assert event["actorName"] == scenario.requester.name


def test_coordinator_finds_unverified_users_by_restaurant(new_user):
    ApproverFactory(organisation=new_user.organisation)
    ApproverFactory(is_email_verified=False)

    page = create_client(CoordinatorFactory()).get("/unverified-users?search=ember")

    assert [user["email"] for user in page.json()["results"]] == [EMAIL]


@pytest.mark.parametrize("email", [EMAIL, NEW_EMAIL])
def test_coordinator_verifies_the_current_or_a_corrected_address(new_user, email):
    verify_as_coordinator(new_user, email)

    assert sign_in(email).json()["user"]["isEmailVerified"]


def test_released_address_can_sign_up(new_user):
    release_as_coordinator(new_user)

    assert sign_up().status_code == 201


def test_user_adds_an_address_after_a_release(new_user):
    release_as_coordinator(new_user)

    assert change_email(new_user).json()["email"] == NEW_EMAIL


def test_coordinator_cannot_release_a_verified_address():
    assert release_as_coordinator(ApproverFactory()).status_code == 404


def test_coordinator_cannot_change_a_verified_address():
    assert verify_as_coordinator(ApproverFactory(), NEW_EMAIL).status_code == 404
