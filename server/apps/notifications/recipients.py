from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet

from apps.accounts.models import User
from apps.notifications.models import MutedTopic, Notification


@dataclass(frozen=True)
class Recipient:
    id: UUID
    email: str
    role: str
    language: str
    muted_channels: Sequence[str]


def get_recipients(*, notification: Notification, users: Q) -> list[Recipient]:
    """Return the active users who match `users`, except the notification's actor."""
    rows = _get_recipient_rows(notification.topic).filter(users)
    return [Recipient(**row) for row in rows if row["id"] != notification.actor_id]


@cache
def _get_recipient_rows(topic: str) -> QuerySet[User, Any]:
    muted_topics = MutedTopic.objects.filter(user=OuterRef("id"), topic=topic)
    users = User.objects.filter(is_active=True).order_by("created_at")
    return users.values(
        "id",
        "email",
        "role",
        "language",
        muted_channels=ArraySubquery(muted_topics.values("channel")),
    )
