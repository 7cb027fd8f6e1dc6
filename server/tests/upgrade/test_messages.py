from apps.mail.models import QueuedEmail
from apps.messaging.unread_emails import send_unread_message_emails
from apps.notifications.models import UnreadMessage


def test_messages_left_unread_are_not_emailed():
    assert UnreadMessage.objects.exists()
    email_count = QueuedEmail.objects.count()

    send_unread_message_emails()

    assert QueuedEmail.objects.count() == email_count
