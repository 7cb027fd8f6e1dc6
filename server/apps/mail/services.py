from collections.abc import Sequence

from django.conf import settings

from apps.common.publishing import publish_after_commit
from apps.mail.models import QueuedEmail
from apps.mail.tasks import run_email_delivery


def send_email(
    *,
    recipient: str,
    subject: str,
    paragraphs: Sequence[str],
    code: str = "",
    link_label: str = "",
    link_path: str = "",
    is_urgent: bool = False,
) -> None:
    """Send an e-mail in the active language once the transaction commits.

    All text is plain. `code` is shown prominently, and `link_label` is a button
    that opens `link_path` in the app.
    """
    email = QueuedEmail(
        recipient=recipient,
        subject=subject,
        paragraphs=list(paragraphs),
        code=code,
        link_label=link_label,
        link_path=link_path,
        is_urgent=is_urgent,
    )
    send_emails(emails=[email])


def send_emails(*, emails: Sequence[QueuedEmail]) -> None:
    """Store the unsaved `emails` in one query and deliver them after commit."""
    if not emails:
        return
    for email in emails:
        if email.digest_subject:
            email.retry_at = email.created_at + settings.EMAIL_DIGEST_DELAY
    QueuedEmail.objects.bulk_create(emails)
    # Without retries, an unreachable broker does not delay the response. Beat's next
    # task delivers the stored rows instead.
    publish_after_commit(lambda: run_email_delivery.apply_async(retry=False))


def discard_emails(*, recipient: str) -> None:
    """Delete the undelivered e-mails to `recipient`, for account deletion."""
    QueuedEmail.objects.filter(recipient=recipient).delete()
