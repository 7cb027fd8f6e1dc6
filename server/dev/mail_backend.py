import sys
from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends import locmem


class PrintingMemoryBackend(locmem.EmailBackend):
    """Stores each e-mail for `/dev/emails`, and prints it without its HTML part."""

    def send_messages(self, messages: Sequence[EmailMessage]) -> int:
        for message in messages:
            recipients = ", ".join(message.to)
            sys.stdout.write(
                f"E-mail to {recipients}: {message.subject}\n{message.body}\n"
            )
        sys.stdout.flush()
        return super().send_messages(messages)
