from datetime import timedelta

from django.utils import timezone

from apps.mail.models import QueuedEmail
from apps.notifications.models import InboxEntry, UnreadMessage

UNREAD_AGE = timedelta(minutes=45)


def clean_up_notifications() -> None:
    """Leave only the latest notifications unread, and no e-mail to send."""
    cutoff = timezone.now() - UNREAD_AGE
    InboxEntry.objects.filter(created_at__lt=cutoff).update(is_read=True)
    UnreadMessage.objects.update(email_due_at=None)
    QueuedEmail.objects.all().delete()
