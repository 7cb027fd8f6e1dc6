from collections.abc import Sequence
from dataclasses import dataclass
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
    muted_topics = MutedTopic.objects.filter(
        user=OuterRef("id"), topic=notification.topic
    )
    rows: QuerySet[User, Any] = User.objects.filter(users, is_active=True).values(
        "id",
        "email",
        "role",
        "language",
        muted_channels=ArraySubquery(muted_topics.values("channel")),
    )
    return [
        Recipient(**row)
        for row in rows.order_by("created_at")
        if row["id"] != notification.actor_id
    ]
