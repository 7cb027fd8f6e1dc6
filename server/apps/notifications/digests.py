from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from django.utils import translation
from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise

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

    def format_line(self, role: str) -> str:
        return f"{self.content.format_title()} · {self.content.format_subtitle(role)}"


class Digest:
    """Collects notifications, so that each recipient gets one alert and one e-mail.

    `subject`, which contains {count}, is for an e-mail of several notifications.
    """

    def __init__(self, subject: StrOrPromise) -> None:
        self.subject = subject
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
        first_entry = entries[0]
        if len(entries) == 1:
            return build_email(first_entry.content, addressee, first_entry.list_details)
        with translation.override(addressee.language):
            return QueuedEmail(
                recipient=addressee.email,
                subject=self.subject.format(count=len(entries)),
                paragraphs=[entry.format_line(addressee.role) for entry in entries],
                link_label=_("Open the first one"),
                link_path=first_entry.content.link_path,
            )
