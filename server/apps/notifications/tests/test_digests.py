from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import BookkeeperFactory
from apps.jobs.invoice_reminders import send_invoice_reminders
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.mail.tasks import run_email_delivery
from dev.push import FakePushService

pytestmark = pytest.mark.django_db

DIGEST_DELAY = timedelta(minutes=2)


def send_two_notices(scenario):
    for _ in range(2):
        scenario.create_job().advance_to("pay_invoice").send_payment_notice()
        run_email_delivery()


def find_emails(mailoutbox, subject_text):
    return [email for email in mailoutbox if subject_text in email.subject]


@pytest.fixture
def batch_emails(settings, time_machine, mailoutbox):
    settings.EMAIL_DIGEST_DELAY = DIGEST_DELAY
    time_machine.move_to("2027-01-11T14:00:00+00:00", tick=False)
    scenario = JobScenario()
    BookkeeperFactory(organisation=scenario.organisation)
    send_two_notices(scenario)
    time_machine.shift(DIGEST_DELAY)
    run_email_delivery()
    return mailoutbox


def test_digest_sends_one_push(time_machine, django_capture_on_commit_callbacks):
    scenario = JobScenario().advance_to("pay_invoice")
    scenario.create_job().advance_to("pay_invoice")
    time_machine.move_to(timezone.now() + timedelta(days=40))
    create_client(scenario.approver).put("/me/device", {"pushToken": "token"})
    FakePushService.sent_pushes.clear()

    with django_capture_on_commit_callbacks(execute=True):
        send_invoice_reminders()

    assert len(FakePushService.sent_pushes) == 1


def test_batch_of_approvals_sends_the_bookkeeper_one_email(batch_emails):
    [email] = find_emails(batch_emails, "to pay")

    assert email.subject == "2 invoices to pay"


def test_batch_of_notices_sends_one_email_with_each_reference(batch_emails):
    [email] = find_emails(batch_emails, "on its way")

    assert email.body.count("Check 4512") == 2


def test_merged_emails_leave_the_queue(batch_emails):
    assert not QueuedEmail.objects.exists()


def test_each_email_is_sent_at_once_without_a_digest_delay(mailoutbox):
    send_two_notices(JobScenario())

    assert len(find_emails(mailoutbox, "on its way")) == 2
