from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import F, Func, IntegerField, OuterRef, Q, QuerySet, Subquery

from apps.accounts.models import User
from apps.notifications.content import select_content
from apps.notifications.enums import (
    EMERGENCY_TOPICS,
    NotificationChannel,
    NotificationTopic,
)
from apps.notifications.models import InboxEntry, Notification, UnreadMessage
from apps.notifications.registry import NOTIFICATION_TYPES, NotificationType

# A badge shows "99+" from this count, so counting stops here.
MAX_UNREAD_COUNT = 100


@dataclass(frozen=True)
class Preference:
    topic: NotificationTopic
    channel: NotificationChannel
    is_enabled: bool


@dataclass(frozen=True)
class NotificationSettings:
    preferences: list[Preference]
    dispatch_email: str | None


def get_notification_rows(*, user: User) -> QuerySet[Notification, Any]:
    return select_content(
        Notification.objects.restrict(user),
        is_read=F("entries__is_read"),
        received_at=F("entries__created_at"),
    )


def count_unread_notifications(*, user: User) -> int:
    unread_entries = InboxEntry.objects.restrict(user).filter(is_read=False)
    return unread_entries[:MAX_UNREAD_COUNT].count()


def build_job_entry_filter(job_id: UUID) -> Q:
    """Match the inbox entries of `job_id`, except those of its messages."""
    is_message = Q(notification__topic=NotificationTopic.MESSAGES)
    return Q(notification__job_id=job_id) & ~is_message


def has_unread_job_notifications(*, user: User, job_id: UUID) -> bool:
    entries = user.inbox_entries.filter(build_job_entry_filter(job_id))
    return entries.filter(is_read=False).exists()


def build_unread_message_count(*, user: User) -> Subquery:
    """Return a Job annotation: the number of messages that `user` has not read."""
    unread_messages = UnreadMessage.objects.restrict(user).filter(job=OuterRef("id"))
    # Django's Count would add a GROUP BY, which gives no row instead of 0.
    row_count = Func("job", function="COUNT", output_field=IntegerField())
    return Subquery(unread_messages.values(row_count=row_count))


def get_notification_settings(*, user: User) -> NotificationSettings:
    """Return a preference for each topic and channel that applies to `user`."""
    dispatch_email = user.vendor.dispatch_email if user.vendor else ""
    receives_email = user.is_technician or dispatch_email in ("", user.email)
    muted_pairs = set(user.muted_topics.values_list("topic", "channel"))
    available_pairs = set()
    for notification_type in NOTIFICATION_TYPES.values():
        if notification_type.audience.can_include(user):
            available_pairs.add((notification_type.topic, NotificationChannel.PUSH))
            if receives_email and _can_be_emailed(notification_type, user):
                available_pairs.add(
                    (notification_type.topic, NotificationChannel.EMAIL)
                )
    preferences = [
        Preference(topic, channel, is_enabled=(topic, channel) not in muted_pairs)
        for topic in NotificationTopic
        for channel in NotificationChannel
        if (topic, channel) in available_pairs
    ]
    return NotificationSettings(preferences, None if receives_email else dispatch_email)


def _can_be_emailed(notification_type: NotificationType, user: User) -> bool:
    return (
        user.role in notification_type.email_roles
        or notification_type.topic in EMERGENCY_TOPICS
        or notification_type.topic == NotificationTopic.MESSAGES
    )
