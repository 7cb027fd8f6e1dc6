from django.core.mail import EmailMessage
from django.core.mail.backends import console


class TextConsoleBackend(console.EmailBackend):
    """Prints each e-mail without its HTML part, which would fill the terminal."""

    def write_message(self, message: EmailMessage) -> None:
        recipients = ", ".join(message.to)
        self.stream.write(
            f"E-mail to {recipients}: {message.subject}\n{message.body}\n"
        )
