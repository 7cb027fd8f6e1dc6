"""Publishes to open WebSockets after commit. A failure never fails the write."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import models, transaction
from djangorestframework_camel_case.render import CamelCaseJSONRenderer
from rest_framework import serializers

from apps.common.fields import EnumField

COORDINATORS_GROUP = "coordinators"


class SocketEventType(models.TextChoices):
    JOB_CHANGED = "job_changed"
    MESSAGE_CREATED = "message_created"
    NOTIFICATION_CREATED = "notification_created"
    UNREAD_CHANGED = "unread_changed"
    MAINTENANCE_CHANGED = "maintenance_changed"
    PONG = "pong"


@dataclass(frozen=True)
class SocketEvent:
    """Carries only IDs, so that all content passes the REST visibility rules."""

    type: SocketEventType
    job_id: UUID | None = None
    notification_id: UUID | None = None


class SocketEventSerializer(serializers.Serializer):
    type = EnumField(SocketEventType)
    job_id = serializers.UUIDField(allow_null=True)
    notification_id = serializers.UUIDField(allow_null=True)


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_company_group(company_id: UUID) -> str:
    """Return the group of every user of one organisation or vendor."""
    return f"company.{company_id}"


# One event goes to many groups in a row.
@lru_cache(maxsize=8)
def render_event(event: SocketEvent) -> str:
    return CamelCaseJSONRenderer().render(SocketEventSerializer(event).data).decode()


def publish_events(events: Sequence[tuple[str, SocketEvent]]) -> None:
    """Send each `(group, event)` pair once the transaction commits."""
    _send_after_commit(
        [
            (group, {"type": "send_event", "text": render_event(event)})
            for group, event in events
        ]
    )


def close_signed_out_sockets(*, user_id: UUID) -> None:
    """After commit, close each socket of the user whose Session no longer exists."""
    _send_after_commit([(get_user_group(user_id), {"type": "check_session"})])


def _send_after_commit(messages: Sequence[tuple[str, dict[str, Any]]]) -> None:
    async def send_messages() -> None:
        for group, message in messages:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)

    transaction.on_commit(lambda: async_to_sync(send_messages)(), robust=True)
