from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from apps.mail.digests import merge_emails
from apps.mail.models import QueuedEmail
from apps.mail.services import send_emails
from apps.notifications.content import NotificationContent, get_content
from apps.notifications.emails import (
    Addressee,
    ListDetails,
    build_email,
    get_addressees,
)
from apps.notifications.models import Notification
from apps.notifications.recipients import Recipient


class DigestEntry(NamedTuple):
    content: NotificationContent
    list_details: ListDetails | None


class Digest:
    """Collects notifications, so that each recipient gets one alert and one e-mail."""

    def __init__(self) -> None:
        self.recipient_ids: set[UUID] = set()
        self._entries: dict[Addressee, list[DigestEntry]] = defaultdict(list)

    def add_notification(
        self,
        notification: Notification,
        recipients: Sequence[Recipient],
        list_details: ListDetails | None,
    ) -> None:
        self.recipient_ids.update(recipient.id for recipient in recipients)
        entry = DigestEntry(get_content(notification.id), list_details)
        for addressee in get_addressees(recipients, dispatch_email=""):
            self._entries[addressee].append(entry)

    def send_emails(self) -> None:
        send_emails(
            emails=[self._build_email(addressee) for addressee in self._entries]
        )

    def _build_email(self, addressee: Addressee) -> QueuedEmail:
        entries = self._entries[addressee]
        # A digest omits the details, whose queries would be wasted.
        list_details = entries[0].list_details if len(entries) == 1 else None
        return merge_emails(
            [build_email(entry.content, addressee, list_details) for entry in entries]
        )
