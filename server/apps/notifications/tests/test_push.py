from unittest.mock import patch

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory
from apps.common.access import Ownership
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.notifications.models import Notification
from apps.notifications.services import send_notification
from apps.notifications.tests.calls import list_kinds, set_preference
from dev.push import FakePushService

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario().advance_to(JobStatus.QUOTED)


@pytest.fixture
def approve_quote(scenario, django_capture_on_commit_callbacks):
    """Return a function that approves the quote of `scenario` and lists the pushes."""

    def approve_quote():
        FakePushService.sent_pushes.clear()
        with django_capture_on_commit_callbacks(execute=True):
            scenario.approve_quote()
        return list(FakePushService.sent_pushes)

    return approve_quote


def register_tokens(user, *tokens):
    client = create_client(user)
    for token in tokens:
        assert client.put("/me/device", {"pushToken": token}).status_code == 204


def test_token_is_registered_with_the_provider(django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        register_tokens(RequesterFactory(), "new-phone")

    assert "new-phone" in FakePushService.registered_tokens


def test_push_has_the_title_and_the_link(scenario, approve_quote):
    register_tokens(scenario.vendor_user, "phone")

    [push] = approve_quote()

    assert (push.user_id, push.title, push.link) == (
        scenario.vendor_user.id,
        "Quote approved: $500.00",
        f"pilotlight://jobs/{scenario.job_id}?tab=quote",
    )


def test_push_without_a_job_links_to_its_kind(
    scenario, django_capture_on_commit_callbacks
):
    owner = scenario.approver
    register_tokens(owner, "phone")
    FakePushService.sent_pushes.clear()
    notification = Notification(
        kind="plan_request_declined", organisation=owner.organisation
    )

    with django_capture_on_commit_callbacks(execute=True):
        send_notification(
            notification=notification, ownership=Ownership(owner.organisation_id)
        )

    assert [push.link for push in FakePushService.sent_pushes] == [
        "pilotlight://notifications?kind=plan_request_declined&topic=maintenance"
    ]


def test_push_goes_to_the_latest_token_of_each_session(scenario, approve_quote):
    register_tokens(scenario.vendor_user, "replaced", "phone")
    register_tokens(scenario.vendor_user, "tablet")

    [push] = approve_quote()

    assert sorted(push.tokens) == ["phone", "tablet"]


def test_signed_out_phone_gets_no_push(scenario, approve_quote):
    register_tokens(scenario.vendor_user, "phone")
    scenario.vendor_user.sessions.all().delete()

    assert approve_quote() == []


def test_token_removed_without_a_session_gets_no_push(scenario, approve_quote, client):
    register_tokens(scenario.vendor_user, "phone")
    client.post("/auth/device-removal", {"pushToken": "phone"}, "application/json")

    assert approve_quote() == []


def test_next_user_of_a_phone_takes_over_its_token(scenario, approve_quote):
    register_tokens(scenario.vendor_user, "phone")
    register_tokens(RequesterFactory(), "phone")

    assert approve_quote() == []


def test_muted_topic_sends_no_push(scenario, approve_quote):
    register_tokens(scenario.vendor_user, "phone")
    set_preference(scenario.vendor_user, "quotes", "push", is_enabled=False)

    assert approve_quote() == []


def test_notification_is_listed_without_a_provider(scenario, approve_quote, settings):
    settings.PUSH_SERVICE = ""
    register_tokens(scenario.vendor_user, "phone")

    approve_quote()

    assert list_kinds(scenario.vendor_user)[0] == "quote_approved"


def test_failing_provider_does_not_stop_the_email(scenario, approve_quote, mailoutbox):
    register_tokens(scenario.vendor_user, "phone")
    QueuedEmail.objects.all().delete()

    with patch.object(FakePushService, "send", side_effect=OSError):
        approve_quote()

    assert len(mailoutbox) == 1
