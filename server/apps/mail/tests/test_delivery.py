from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import patch

import pytest
import time_machine
from django.core.mail.backends.locmem import EmailBackend
from django.db import transaction
from django.utils import timezone, translation

from apps.mail import delivery
from apps.mail.delivery import delete_old_bounces, deliver_queued_emails
from apps.mail.models import BouncedEmail, QueuedEmail
from apps.mail.services import discard_emails, send_email, send_emails
from apps.mail.tasks import run_email_delivery

pytestmark = pytest.mark.django_db

EMAIL = {"recipient": "ana@example.com", "subject": "Hello", "paragraphs": ["Welcome."]}


@pytest.fixture
def commit_email(django_capture_on_commit_callbacks):
    def commit_email(**overrides):
        with django_capture_on_commit_callbacks(execute=True):
            send_email(**{**EMAIL, **overrides})

    return commit_email


def fail_delivery(*outcomes):
    return patch.object(EmailBackend, "send_messages", side_effect=outcomes)


def build_recipient_error(status):
    return SMTPRecipientsRefused({EMAIL["recipient"]: (status, b"Refused")})


def test_email_is_sent_after_commit(commit_email, mailoutbox):
    commit_email()

    assert [(email.to, email.subject) for email in mailoutbox] == [
        (["ana@example.com"], "Hello")
    ]


def test_sent_email_leaves_no_address_in_the_database(commit_email):
    commit_email()

    assert not QueuedEmail.objects.exists()


def test_rolled_back_email_is_never_sent(mailoutbox):
    with transaction.atomic():
        send_email(**EMAIL)
        transaction.set_rollback(True)

    deliver_queued_emails()

    assert mailoutbox == []


def test_code_and_link_are_in_both_parts(commit_email, mailoutbox):
    commit_email(code="ABCD-1234", link_label="Join", link_path="invite?code=ABCD")

    for part in (mailoutbox[0].body, mailoutbox[0].alternatives[0].content):
        assert "ABCD-1234" in part
        assert "http://127.0.0.1:8000/open/invite#code=ABCD" in part


def test_html_part_escapes_user_text(commit_email, mailoutbox):
    commit_email(subject="<i>Al's</i>", paragraphs=["<b>Fish & chips</b>"])

    html = mailoutbox[0].alternatives[0].content
    assert "&lt;b&gt;Fish &amp; chips&lt;/b&gt;" in html
    assert "<i>" not in html


def test_text_part_keeps_user_text_unchanged(commit_email, mailoutbox):
    commit_email(paragraphs=["Al's <Fish & chips>"])

    assert "Al's <Fish & chips>" in mailoutbox[0].body


def test_line_break_in_subject_adds_no_header(commit_email, mailoutbox):
    commit_email(subject="Cafe\r\nBcc: other@example.com")

    assert mailoutbox[0].subject == "Cafe Bcc: other@example.com"


def test_template_uses_the_language_active_when_queued(mailoutbox):
    with translation.override("es"):
        send_email(**EMAIL)

    deliver_queued_emails()

    assert "Reparaciones y mantenimiento" in mailoutbox[0].body


def test_email_is_sent_once_after_a_broker_outage(commit_email, mailoutbox):
    with patch.object(run_email_delivery, "apply_async", side_effect=OSError):
        commit_email()

    deliver_queued_emails()
    deliver_queued_emails()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    "error",
    [ConnectionRefusedError(), build_recipient_error(450), SMTPDataError(554, b"No")],
)
def test_email_is_sent_after_a_temporary_failure(commit_email, mailoutbox, error):
    with fail_delivery(error):
        commit_email()

    with time_machine.travel(timezone.now() + timedelta(minutes=1)):
        deliver_queued_emails()

    assert len(mailoutbox) == 1


def test_permanently_rejected_email_is_not_retried(commit_email):
    with fail_delivery(build_recipient_error(550)):
        commit_email()

    assert not QueuedEmail.objects.exists()


def test_failing_email_does_not_block_the_next():
    send_email(**EMAIL)
    send_email(**{**EMAIL, "recipient": "ben@example.com"})

    with fail_delivery(ConnectionResetError(), 1):
        deliver_queued_emails()

    assert QueuedEmail.objects.get().recipient == "ana@example.com"


def test_email_queued_for_over_a_week_is_discarded(mailoutbox):
    send_email(**EMAIL)
    QueuedEmail.objects.update(created_at=timezone.now() - timedelta(days=8))

    deliver_queued_emails()

    assert (mailoutbox, QueuedEmail.objects.count()) == ([], 0)


def test_discarded_email_is_never_sent(mailoutbox):
    send_email(**EMAIL)

    discard_emails(recipient=EMAIL["recipient"])
    deliver_queued_emails()

    assert mailoutbox == []


def test_permanently_rejected_email_is_recorded_as_bounced():
    send_email(**EMAIL)
    email_id = QueuedEmail.objects.get().id

    with fail_delivery(build_recipient_error(550)):
        deliver_queued_emails()

    assert BouncedEmail.objects.get().id == email_id


def test_only_old_bounces_are_deleted():
    BouncedEmail.objects.create(created_at=timezone.now() - timedelta(days=91))
    recent_bounce = BouncedEmail.objects.create()

    delete_old_bounces()

    assert BouncedEmail.objects.get() == recent_bounce


def test_retry_delay_doubles_after_each_failure():
    send_email(**EMAIL)
    start_time = timezone.now()
    attempt_minutes = []

    for minute in range(16):
        with (
            time_machine.travel(start_time + timedelta(minutes=minute), tick=False),
            fail_delivery(SMTPDataError(554, b"No")) as send_messages,
        ):
            deliver_queued_emails()
        attempt_minutes += [minute] * send_messages.call_count

    assert attempt_minutes == [0, 1, 3, 7, 15]


def test_urgent_email_is_sent_before_older_ones(mailoutbox):
    send_email(**EMAIL)
    send_email(**{**EMAIL, "subject": "Gas leak"}, is_urgent=True)

    deliver_queued_emails()

    assert [email.subject for email in mailoutbox] == ["Gas leak", "Hello"]


@pytest.mark.parametrize(
    ("deliver", "expected_count"),
    [(deliver_queued_emails, 1), (run_email_delivery.delay, 3)],
    ids=["one run", "task"],
)
def test_run_ends_at_its_time_budget_and_the_task_starts_another(
    mailoutbox, monkeypatch, deliver, expected_count
):
    monkeypatch.setattr(delivery, "TIME_BUDGET_SECONDS", 0)
    for _ in range(3):
        send_email(**EMAIL)

    deliver()

    assert len(mailoutbox) == expected_count


def test_failed_digest_keeps_each_of_its_emails(settings):
    settings.EMAIL_DIGEST_DELAY = timedelta(minutes=2)
    send_emails(
        emails=[QueuedEmail(**EMAIL, digest_subject="{count} paid") for _ in range(2)]
    )

    with time_machine.travel(timedelta(minutes=3)), fail_delivery(OSError()):
        deliver_queued_emails()

    assert [email.failure_count for email in QueuedEmail.objects.all()] == [1, 1]
