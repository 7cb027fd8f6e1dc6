"""Publishes to open WebSockets after commit. A failure never fails the write."""

import asyncio
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import models
from rest_framework import serializers

from apps.common.access import COORDINATORS_GROUP, Ownership
from apps.common.event_log import record_events
from apps.common.fields import EnumField
from apps.common.publishing import publish_after_commit
from apps.common.renderers import CamelCaseRenderer

# The channel layer sends under one lock, so its own timeouts would accumulate.
SEND_TIMEOUT_SECONDS = 2


class SocketEventType(models.TextChoices):
    JOB_CHANGED = "job_changed"
    MESSAGE_CREATED = "message_created"
    MESSAGE_RECEIVED = "message_received"
    NOTIFICATION_CREATED = "notification_created"
    UNREAD_CHANGED = "unread_changed"
    MAINTENANCE_CHANGED = "maintenance_changed"
    VENDOR_PREFERENCES_CHANGED = "vendor_preferences_changed"
    VENDOR_TEAM_CHANGED = "vendor_team_changed"
    DISPATCH_RULES_CHANGED = "dispatch_rules_changed"
    COORDINATOR_NOTES_CHANGED = "coordinator_notes_changed"
    NAMES_CHANGED = "names_changed"
    ACCOUNT_CHANGED = "account_changed"
    PONG = "pong"


class ChangeTopic(models.TextChoices):
    """A group of responses that only some changes to a job can alter."""

    COUNTS = "counts"
    DISPATCH = "dispatch"
    DISPATCH_SUMMARY = "dispatch_summary"
    EMERGENCIES = "emergencies"
    EQUIPMENT = "equipment"
    INVOICES = "invoices"
    MAINTENANCE = "maintenance"
    VISITS = "visits"


@dataclass(frozen=True)
class ChangeScope:
    """Derives from a job's list row, so send it only to users who see that row."""

    location_id: UUID
    equipment_id: UUID | None
    next_steps: tuple[str, ...]
    topics: tuple[ChangeTopic, ...]


@dataclass(frozen=True)
class SocketEvent:
    """Carries no content, so that all of it passes the REST visibility rules."""

    type: SocketEventType
    job_id: UUID | None = None
    notification_id: UUID | None = None
    scope: ChangeScope | None = None


@dataclass(frozen=True, kw_only=True)
class ResumeReply(SocketEvent):
    type: SocketEventType = SocketEventType.PONG
    idle_seconds: int


class ChangeScopeSerializer(serializers.Serializer):
    location_id = serializers.UUIDField()
    equipment_id = serializers.UUIDField(
        allow_null=True, help_text="With the topic `equipment`, null means any."
    )
    next_steps = serializers.ListField(
        child=serializers.CharField(),
        help_text="The job's `nextStep` before and after the change, in any order.",
    )
    topics = serializers.ListField(
        child=EnumField(ChangeTopic),
        help_text="What may have changed besides the job and its list row.",
    )


class SocketEventSerializer(serializers.Serializer):
    type = EnumField(SocketEventType)
    job_id = serializers.UUIDField(allow_null=True)
    notification_id = serializers.UUIDField(allow_null=True)
    scope = ChangeScopeSerializer(
        allow_null=True, help_text="Limits what a job's event can have changed."
    )
    idle_seconds = serializers.IntegerField(
        required=False,
        help_text="Only in the `pong` to a `resume` frame: the user has had no event "
        "for at least this long.",
    )


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


# Consecutive calls serialize the same event, once for each group.
@lru_cache(maxsize=8)
def render_event(event: SocketEvent) -> str:
    return CamelCaseRenderer().render(SocketEventSerializer(event).data).decode()


def publish_events(events: Sequence[tuple[str, SocketEvent]]) -> None:
    """Send each `(group, event)` pair of `events` once the transaction commits."""
    _send_after_commit(
        [
            (group, {"type": "send_event", "text": render_event(event)})
            for group, event in events
        ]
    )


def publish_record_event(ownership: Ownership, event: SocketEvent) -> None:
    """Send `event` after commit to each user whose scope includes `ownership`."""
    publish_events([(group, event) for group in ownership.get_socket_groups()])


def publish_coordinator_event(event: SocketEvent) -> None:
    publish_events([(COORDINATORS_GROUP, event)])


def close_signed_out_sockets(*, user_id: UUID) -> None:
    """After commit, close each socket of `user_id` whose Session no longer exists."""
    _send_after_commit([(get_user_group(user_id), {"type": "check_session"})])


def publish_account_change(*, user_ids: Iterable[UUID]) -> None:
    """After commit, regroup the sockets of `user_ids` and send `account_changed`."""
    _send_after_commit(
        [(get_user_group(user_id), {"type": "reload_account"}) for user_id in user_ids]
    )


def _send_after_commit(messages: Sequence[tuple[str, dict[str, Any]]]) -> None:
    async def send_messages() -> None:
        for group, message in messages:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, message)

    def publish_messages() -> None:
        record_events(group for group, _ in messages)
        async_to_sync(send_messages)()

    publish_after_commit(publish_messages)
