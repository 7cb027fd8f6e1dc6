import logging
import time
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.core.mail import EmailMultiAlternatives, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone, translation

from apps.common.locks import try_advisory_lock
from apps.mail.digests import merge_emails
from apps.mail.models import DELIVERY_ORDER, BouncedEmail, QueuedEmail

logger = logging.getLogger(__name__)

DELIVERY_LOCK_NAME = "email_delivery"
TIME_BUDGET_SECONDS = 10
FIRST_RETRY_DELAY_MINUTES = 1
MAX_RETRY_DELAY_MINUTES = 240
# Matches the lifetime of an invite code, the longest-lived content of any e-mail.
MAX_QUEUE_TIME = timedelta(days=7)
BOUNCE_LIFETIME = timedelta(days=90)
MIN_PERMANENT_SMTP_STATUS = 500


def deliver_queued_emails() -> bool:
    """Send due e-mails for TIME_BUDGET_SECONDS, and return whether to call again.

    Only one call sends at a time, so a slow mail server occupies one worker process.
    """
    with try_advisory_lock(DELIVERY_LOCK_NAME) as is_acquired:
        if not is_acquired:
            return False
        oldest_time = timezone.now() - MAX_QUEUE_TIME
        _mark_bounced(QueuedEmail.objects.filter(created_at__lt=oldest_time))
        if _get_due_emails().exists():
            _send_due_emails()
    # After the release, to include an e-mail whose own task found the lock held.
    return _get_due_emails().exists()


def delete_old_bounces() -> None:
    oldest_time = timezone.now() - BOUNCE_LIFETIME
    BouncedEmail.objects.filter(created_at__lt=oldest_time).delete()


def _get_due_emails() -> QuerySet[QueuedEmail]:
    emails = QueuedEmail.objects.exclude(retry_at__gt=timezone.now())
    return emails.order_by(*DELIVERY_ORDER)


def _send_due_emails() -> None:
    """A failure to connect is raised, and counts against no e-mail."""
    deadline = time.monotonic() + TIME_BUDGET_SECONDS
    with get_connection() as connection:
        # One query for each e-mail lets a new urgent one go next.
        while email := _get_due_emails().first():
            _send_email(email, connection)
            if time.monotonic() >= deadline:
                break


def _send_email(email: QueuedEmail, connection: BaseEmailBackend) -> None:
    emails = _list_mergeable_emails(email)
    # A queryset, because account deletion may delete the rows meanwhile.
    rows = QueuedEmail.objects.filter(id__in=[row.id for row in emails])
    try:
        connection.send_messages([_render_email(merge_emails(emails))])
    except Exception as error:
        # The error's text can contain the recipient's address.
        logger.warning("E-mail %s failed: %s", email.id, type(error).__name__)
        _record_failure(rows, error, failure_count=email.failure_count)
        # The mail server may have closed the connection.
        connection.close()
        connection.open()
    else:
        rows.delete()


def _list_mergeable_emails(email: QueuedEmail) -> list[QueuedEmail]:
    """Return `email`, and those of its digest that were queued while it waited."""
    if not email.digest_subject:
        return [email]
    other_emails = QueuedEmail.objects.filter(
        recipient=email.recipient,
        digest_subject=email.digest_subject,
        created_at__lt=email.retry_at,
    ).exclude(id=email.id)
    return [email, *other_emails.order_by("created_at")]


def _record_failure(
    emails: QuerySet[QueuedEmail], error: Exception, *, failure_count: int
) -> None:
    if _is_recipient_rejected(error):
        _mark_bounced(emails)
        return
    delay_minutes = min(
        FIRST_RETRY_DELAY_MINUTES * 2**failure_count, MAX_RETRY_DELAY_MINUTES
    )
    emails.update(
        failure_count=failure_count + 1,
        retry_at=timezone.now() + timedelta(minutes=delay_minutes),
    )


def _is_recipient_rejected(error: Exception) -> bool:
    """Any other 5xx `error` is retried, since the sending account may be the cause."""
    return isinstance(error, SMTPRecipientsRefused) and all(
        status >= MIN_PERMANENT_SMTP_STATUS for status, _ in error.recipients.values()
    )


def _mark_bounced(emails: QuerySet[QueuedEmail]) -> None:
    bounces = [BouncedEmail(id=pk) for pk in emails.values_list("id", flat=True)]
    if bounces:
        with transaction.atomic():
            BouncedEmail.objects.bulk_create(bounces)
            emails.delete()


def _render_email(email: QueuedEmail) -> EmailMultiAlternatives:
    with translation.override(email.language):
        text = render_to_string("mail/email.txt", {"email": email})
        html = render_to_string("mail/email.html", {"email": email})
    # A line break in a name would otherwise end the header.
    subject = " ".join(email.subject.split())
    message = EmailMultiAlternatives(subject, text, to=[email.recipient])
    message.attach_alternative(html, "text/html")
    return message
