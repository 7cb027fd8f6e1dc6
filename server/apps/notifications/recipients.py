from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q

from apps.accounts.models import User
from apps.common.access import Ownership
from apps.notifications.models import MutedTopic, Notification


@dataclass(frozen=True)
class Recipient:
    id: UUID
    # Empty for a user without a verified address.
    email: str
    role: str
    language: str
    muted_channels: Sequence[str]


def get_recipients(
    *, notification: Notification, users: Q, ownership: Ownership
) -> list[Recipient]:
    """Return the `users` with access to `ownership`, except `notification.actor`."""
    muted_topics = MutedTopic.objects.filter(
        user=OuterRef("id"), topic=notification.topic
    )
    candidates = User.objects.filter(users).annotate(
        muted_channels=ArraySubquery(muted_topics.values("channel"))
    )
    return [
        Recipient(
            user.id, user.verified_email, user.role, user.language, user.muted_channels
        )
        for user in candidates.list_with_access(ownership)
        if user.id != notification.actor_id
    ]
