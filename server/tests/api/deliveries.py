"""Records what a write sends besides its response."""

from contextlib import contextmanager
from dataclasses import dataclass, field
from unittest.mock import patch

from channels.layers import InMemoryChannelLayer

from apps.common.sockets import get_user_group
from apps.mail.models import QueuedEmail
from tests.api.table import CALLS
from tests.api.transport import roll_back_changes, send_without_rollback

WRITE_CALLS = [call for call in CALLS if call.method != "GET" and not call.is_public]


@dataclass
class Deliveries:
    # Each `(group, message)`. Every notification has one, so these cover push too.
    socket_messages: list = field(default_factory=list)
    emails: list = field(default_factory=list)

    def get_socket_text(self, user):
        groups = {get_user_group(user.id), *user.access_scope.get_socket_groups()}
        return " ".join(
            str(message) for group, message in self.socket_messages if group in groups
        )

    def get_email_text(self, user):
        return " ".join(
            str(email) for email in self.emails if email["recipient"] == user.email
        )

    def is_notified(self, user):
        return "notification_created" in self.get_socket_text(user)


@contextmanager
def record_deliveries():
    """Yield the block's Deliveries, which are complete once it is rolled back."""
    deliveries = Deliveries()

    async def record_message(layer, group, message):
        deliveries.socket_messages.append((group, message))

    with (
        roll_back_changes(),
        patch.object(InMemoryChannelLayer, "group_send", record_message),
        # Nothing commits, so a message is sent at once.
        patch("apps.common.sockets.publish_after_commit", lambda publish: publish()),
    ):
        QueuedEmail.objects.all().delete()
        yield deliveries
        deliveries.emails += QueuedEmail.objects.values()


def record_write_deliveries(dataset, clients):
    """Make each write of the table, and return the Deliveries by call."""
    deliveries_by_call = {}
    for call in WRITE_CALLS:
        role = call.roles[0]
        values = dataset.get_placeholder_values(role)
        with record_deliveries() as deliveries:
            send_without_rollback(clients[role], call.fill_placeholders(values))
        deliveries_by_call[call] = deliveries
    return deliveries_by_call
