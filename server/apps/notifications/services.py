from collections.abc import Container, Sequence
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator

from apps.accounts.models import Session, User
from apps.common.access import Ownership
from apps.common.publishing import publish_after_commit
from apps.common.roles import Role
from apps.common.sockets import (
    SocketEvent,
    SocketEventType,
    get_user_group,
    publish_events,
)
from apps.notifications.audiences import Audience, resolve_audience
from apps.notifications.digests import Digest
from apps.notifications.emails import (
    ListDetails,
    get_email_roles,
    send_notification_emails,
)
from apps.notifications.enums import NotificationChannel
from apps.notifications.models import Device, InboxEntry, MutedTopic, Notification
from apps.notifications.recipients import Recipient, get_recipients
from apps.notifications.registry import NOTIFICATION_TYPES
from apps.notifications.selectors import build_job_entry_filter
from apps.notifications.tasks import register_push_token, send_push

MAX_EXCERPT_LENGTH = 280
NOTIFICATION_LIFETIME = timedelta(days=90)


@transaction.atomic(savepoint=False)
def send_notification(
    *,
    notification: Notification,
    ownership: Ownership,
    dispatch_email: str = "",
    list_email_details: ListDetails | None = None,
    language: str | None = None,
    digest: Digest | None = None,
) -> list[UUID]:
    """Save and send `notification` as its kind defines. Returns the recipients' IDs.

    `dispatch_email` is that of the vendor in `ownership`. `language` limits the
    recipients to those who read it, for an excerpt that is translated. With a `digest`,
    the caller sends the e-mail through it.
    """
    notification_type = NOTIFICATION_TYPES[notification.kind]
    notification.topic = notification_type.topic
    audience = resolve_audience(notification_type.audience, notification)
    recipients = get_recipients(
        notification=notification, audience=audience, ownership=ownership
    )
    if language:
        recipients = [user for user in recipients if user.language == language]
    notification.excerpt = Truncator(notification.excerpt).chars(MAX_EXCERPT_LENGTH)
    notification.save()
    InboxEntry.objects.bulk_create(
        InboxEntry(
            notification=notification,
            user_id=recipient.id,
            created_at=notification.created_at,
        )
        for recipient in recipients
    )
    recipient_ids = [recipient.id for recipient in recipients]
    if digest:
        _send_alerts(notification, recipients, muted_ids=digest.recipient_ids)
        digest.add_notification(notification, recipients, list_email_details)
        return recipient_ids
    _send_alerts(notification, recipients)
    email_roles = get_email_roles(notification)
    is_office_emailed = Audience.OFFICE in audience and Role.VENDOR in email_roles
    send_notification_emails(
        notification=notification,
        recipients=[user for user in recipients if user.role in email_roles],
        dispatch_email=dispatch_email if is_office_emailed else "",
        list_details=list_email_details,
    )
    return recipient_ids


def mark_notifications_read(
    *, user: User, notification_id: UUID | None = None, job_id: UUID | None = None
) -> None:
    """Mark `notification_id`, those of `job_id`, or with neither all notifications.

    A job's message notification stays unread until its messages are read.
    """
    entries = user.inbox_entries.filter(is_read=False)
    if notification_id:
        entries = entries.filter(notification_id=notification_id)
    if job_id:
        entries = entries.filter(build_job_entry_filter(job_id))
    if entries.update(is_read=True):
        event = SocketEvent(SocketEventType.UNREAD_CHANGED)
        publish_events([(get_user_group(user.id), event)])


def set_preference(*, user: User, topic: str, channel: str, is_enabled: bool) -> None:
    if is_enabled:
        user.muted_topics.filter(topic=topic, channel=channel).delete()
    else:
        MutedTopic.objects.get_or_create(user=user, topic=topic, channel=channel)


@transaction.atomic
def register_device(*, session: Session, push_token: str) -> None:
    """Make `push_token` the session's only token, taking it from any other session."""
    session.devices.exclude(push_token=push_token).delete()
    Device.objects.update_or_create(
        push_token=push_token, defaults={"session": session}
    )
    if settings.PUSH_SERVICE:
        publish_after_commit(
            lambda: register_push_token.apply_async((push_token,), retry=False)
        )


def remove_device(*, push_token: str) -> None:
    Device.objects.filter(push_token=push_token).delete()


def delete_old_notifications() -> None:
    cutoff = timezone.now() - NOTIFICATION_LIFETIME
    Notification.objects.filter(created_at__lt=cutoff).only("id").delete()


def _send_alerts(
    notification: Notification,
    recipients: Sequence[Recipient],
    *,
    muted_ids: Container[UUID] = (),
) -> None:
    """Send the push and in-app banner. `recipients` who muted them get only a badge."""
    alerted_ids = {
        recipient.id
        for recipient in recipients
        if NotificationChannel.PUSH not in recipient.muted_channels
        and recipient.id not in muted_ids
    }
    banner = SocketEvent(
        SocketEventType.NOTIFICATION_CREATED, notification_id=notification.id
    )
    badge = SocketEvent(SocketEventType.UNREAD_CHANGED)
    publish_events(
        [
            (get_user_group(user.id), banner if user.id in alerted_ids else badge)
            for user in recipients
        ]
    )
    if settings.PUSH_SERVICE and alerted_ids:
        arguments = (str(notification.id), [str(user_id) for user_id in alerted_ids])
        publish_after_commit(lambda: send_push.apply_async(arguments, retry=False))
