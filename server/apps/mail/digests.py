from collections.abc import Sequence

from django.utils import translation
from django.utils.translation import gettext as _

from apps.mail.models import QueuedEmail


def merge_emails(emails: Sequence[QueuedEmail]) -> QueuedEmail:
    """Return the only one of `emails`, or an unsaved digest with a line for each.

    `emails` have the same `recipient` and `digest_subject`.
    """
    first_email = emails[0]
    if len(emails) == 1:
        return first_email
    with translation.override(first_email.language):
        return QueuedEmail(
            recipient=first_email.recipient,
            subject=first_email.digest_subject.format(count=len(emails)),
            paragraphs=[email.digest_line for email in emails],
            link_label=_("Open the first one"),
            link_path=first_email.link_path,
        )
