import asyncio

import pytest
from aiosmtpd.controller import Controller

from apps.common.tests.processes import HOST, find_free_port
from apps.mail.delivery import deliver_queued_emails
from apps.mail.services import send_email

REJECTED_RECIPIENT = "rejected@example.com"


class RejectingHandler:
    """Replies 554 to the data of REJECTED_RECIPIENT's e-mail, and disconnects."""

    def __init__(self):
        self.recipients = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if envelope.rcpt_tos == [REJECTED_RECIPIENT]:
            asyncio.get_running_loop().call_soon(server.transport.close)
            return "554 Message rejected"
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def smtp_handler(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = HOST, find_free_port()
    controller = Controller(RejectingHandler(), HOST, settings.EMAIL_PORT)
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.mark.django_db
def test_email_after_a_closed_connection_is_sent_in_the_same_run(smtp_handler):
    for recipient in (REJECTED_RECIPIENT, "ben@example.com"):
        send_email(recipient=recipient, subject="Hello", paragraphs=["Welcome."])

    deliver_queued_emails()

    assert smtp_handler.recipients == ["ben@example.com"]
