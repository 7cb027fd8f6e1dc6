import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.core.mail import EmailMultiAlternatives, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone, translation

from apps.mail.models import QueuedEmail

logger = logging.getLogger(__name__)

# Matches the lifetime of an invite code, the longest-lived content of any e-mail.
MAX_QUEUE_TIME = timedelta(days=7)
MIN_PERMANENT_SMTP_STATUS = 500


def deliver_queued_emails() -> None:
    """Deliver the e-mails still queued after an outage of Redis or the mail server."""
    QueuedEmail.objects.filter(created_at__lt=timezone.now() - MAX_QUEUE_TIME).delete()
    deliver_emails(QueuedEmail.objects.all())


def deliver_emails(emails: QuerySet[QueuedEmail]) -> None:
    """Send `emails` oldest first. One that fails stays queued for the next call."""
    email_ids = list(emails.order_by("created_at").values_list("id", flat=True))
    if not email_ids:
        return
    with get_connection() as connection:
        for email_id in email_ids:
            try:
                _deliver_email(email_id, connection)
            except (OSError, ValueError) as error:
                # The error's text can contain the recipient's address.
                logger.warning("E-mail %s failed: %s", email_id, type(error).__name__)


@transaction.atomic
def _deliver_email(email_id: UUID, connection: BaseEmailBackend) -> None:
    # The row lock prevents a task and the scheduler from both sending it.
    unlocked_emails = QueuedEmail.objects.select_for_update(skip_locked=True)
    email = unlocked_emails.filter(id=email_id).first()
    if email is None:
        return
    try:
        connection.send_messages([_render_email(email)])
    except SMTPRecipientsRefused as error:
        [(status, _reason)] = error.recipients.values()
        if status < MIN_PERMANENT_SMTP_STATUS:
            raise
        logger.warning("E-mail %s was rejected with SMTP status %d", email_id, status)
    email.delete()


def _render_email(email: QueuedEmail) -> EmailMultiAlternatives:
    with translation.override(email.language):
        text = render_to_string("mail/email.txt", {"email": email})
        html = render_to_string("mail/email.html", {"email": email})
    # A line break in a name would otherwise end the header.
    subject = " ".join(email.subject.split())
    message = EmailMultiAlternatives(subject, text, to=[email.recipient])
    message.attach_alternative(html, "text/html")
    return message
