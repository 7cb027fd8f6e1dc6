from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import VendorUserFactory
from apps.common.queries import save_changes
from apps.mail.models import QueuedEmail
from apps.messaging.services import mark_messages_read
from apps.messaging.tests.calls import list_messages, post_message
from apps.messaging.unread_emails import send_unread_message_emails
from apps.notifications.tests.calls import set_preference

pytestmark = pytest.mark.django_db

DISPATCH_EMAIL = "dispatch@northline.example"


@pytest.fixture
def run_step_after(time_machine):
    def run_step_after(*, minutes):
        time_machine.move_to(timezone.now() + timedelta(minutes=minutes))
        send_unread_message_emails()

    return run_step_after


def list_emails(address):
    emails = QueuedEmail.objects.filter(subject__startswith="Message from")
    return list(emails.filter(recipient=address))


def read_thread(scenario, user):
    last_message_id = list_messages(scenario, user)[0]["id"]
    scenario.run_service(mark_messages_read, user, last_message_id=last_message_id)


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 0), (10, 1)])
def test_unread_message_is_emailed_after_10_minutes(
    scenario, run_step_after, minutes, expected_count
):
    post_message(scenario, scenario.vendor_user)

    run_step_after(minutes=minutes)

    assert len(list_emails(scenario.requester.email)) == expected_count


def test_read_message_is_not_emailed(scenario, run_step_after):
    post_message(scenario, scenario.vendor_user)
    read_thread(scenario, scenario.requester)

    run_step_after(minutes=10)

    assert list_emails(scenario.requester.email) == []


def test_email_quotes_the_later_messages_too(scenario, run_step_after):
    post_message(scenario, scenario.vendor_user, "Hello")
    run_step_after(minutes=5)
    post_message(scenario, scenario.vendor_user, "Which door?")

    run_step_after(minutes=5)

    [email] = list_emails(scenario.requester.email)
    name = scenario.vendor_user.name
    assert email.paragraphs[1:3] == ["“Hello”", f"{name}: “Which door?”"]


def test_unread_thread_is_emailed_once(scenario, run_step_after):
    post_message(scenario, scenario.vendor_user)
    run_step_after(minutes=10)

    post_message(scenario, scenario.vendor_user)
    run_step_after(minutes=10)

    assert len(list_emails(scenario.requester.email)) == 1


def test_thread_is_emailed_again_after_it_was_read(scenario, run_step_after):
    post_message(scenario, scenario.vendor_user)
    run_step_after(minutes=10)
    read_thread(scenario, scenario.requester)

    post_message(scenario, scenario.vendor_user)
    run_step_after(minutes=10)

    assert len(list_emails(scenario.requester.email)) == 2


def test_muted_topic_is_not_emailed(scenario, run_step_after):
    set_preference(scenario.requester, "messages", "email", is_enabled=False)
    post_message(scenario, scenario.vendor_user)

    run_step_after(minutes=10)

    assert list_emails(scenario.requester.email) == []


def test_vendor_that_lost_the_job_is_not_emailed(scenario, run_step_after):
    post_message(scenario, scenario.requester)
    scenario.reject_assignment()

    run_step_after(minutes=10)

    assert list_emails(scenario.vendor_user.email) == []


def test_dispatch_address_gets_one_email_for_all_users(scenario, run_step_after):
    VendorUserFactory(vendor=scenario.vendor)
    save_changes(scenario.vendor, {"dispatch_email": DISPATCH_EMAIL})
    post_message(scenario, scenario.requester)

    run_step_after(minutes=10)

    assert len(list_emails(DISPATCH_EMAIL)) == 1


def test_dispatch_address_gets_none_once_any_user_has_read(scenario, run_step_after):
    colleague = VendorUserFactory(vendor=scenario.vendor)
    save_changes(scenario.vendor, {"dispatch_email": DISPATCH_EMAIL})
    post_message(scenario, scenario.requester)
    read_thread(scenario, colleague)

    run_step_after(minutes=10)

    assert list_emails(DISPATCH_EMAIL) == []


def test_idle_step_makes_one_query(scenario, run_step_after, django_assert_num_queries):
    post_message(scenario, scenario.vendor_user)
    run_step_after(minutes=10)

    with django_assert_num_queries(1):
        send_unread_message_emails()
