import uuid
from collections.abc import Mapping
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import ClientIdConflictError, ConflictError, InvalidFieldError
from apps.common.queries import get_by_id, save_changes
from apps.common.rate_limits import consume_write_limit
from apps.common.sockets import (
    SocketEvent,
    SocketEventType,
    get_user_group,
    publish_events,
    publish_record_event,
)
from apps.files.selectors import get_own_upload
from apps.jobs.models import Job
from apps.jobs.notifications import send_job_notification
from apps.jobs.shared_messages import publish_unread_message
from apps.jobs.workflow.transitions import get_change_time
from apps.messaging import rate_limits
from apps.messaging.models import Message
from apps.notifications.enums import NotificationTopic
from apps.notifications.models import UNREAD_EMAIL_DELAY, InboxEntry, UnreadMessage


@transaction.atomic
def send_message(
    *,
    user: User,
    job_id: UUID,
    text: str = "",
    photo_id: UUID | None = None,
    client_id: UUID | None = None,
    is_shared_with_vendor: bool = False,
    expected_values: Mapping[str, UUID | None] | None = None,
) -> tuple[Message, bool]:
    """Return `(message, is_new)`. `is_new` is False for a repeated `client_id`."""
    jobs = Job.objects.restrict(user).select_for_update(no_key=True)
    job = get_by_id(jobs, job_id)
    if not text and photo_id is None:
        raise InvalidFieldError("text", _("Write a message or add a photo."))
    photo = get_own_upload(user=user, upload_id=photo_id) if photo_id else None
    is_shared = is_shared_with_vendor and _can_share(user, job, expected_values)
    # A queued message can arrive after the assignment, and still awaits its acceptance.
    awaits_acceptance = is_shared and job.accepted_at is None
    message, is_new = Message.objects.get_or_create(
        author=user,
        client_id=client_id or uuid.uuid4(),
        defaults={
            "job": job,
            "assignment_id": None if awaits_acceptance else job.assignment_id,
            "is_shared_with_vendor": is_shared,
            "text": text,
            "photo": photo,
            "created_at": get_change_time(job),
        },
    )
    if (message.job_id, message.text, message.photo_id) != (job_id, text, photo_id):
        raise ClientIdConflictError(message.id)
    has_other_vendor = expected_values and expected_values["vendor_id"] != job.vendor_id
    if is_new and has_other_vendor and not is_shared:
        raise ConflictError(
            "vendor_changed",
            _("The vendor changed after you wrote this. Check it before you send it."),
        )
    if is_new:
        _consume_message_limits(user, job)
        # Puts the job, with its new unread count, in every client's next sync.
        save_changes(job, {"updated_at": message.created_at})
        _broadcast_message(message, job)
    return message, is_new


@transaction.atomic
def mark_messages_read(*, user: User, job_id: UUID, last_message_id: UUID) -> None:
    """Mark the job's messages up to `last_message_id`. Later ones stay unread."""
    job = get_by_id(Job.objects.restrict(user), job_id)
    last_message = get_by_id(job.messages.restrict(user), last_message_id)
    user.unread_messages.filter(job=job, sent_at__lte=last_message.created_at).delete()
    user.inbox_entries.filter(
        notification__job=job,
        notification__topic=NotificationTopic.MESSAGES,
        created_at__lte=last_message.created_at,
    ).update(is_read=True)
    event = SocketEvent(SocketEventType.UNREAD_CHANGED, job_id=job.id)
    publish_events([(get_user_group(user.id), event)])


def _can_share(
    user: User, job: Job, expected_values: Mapping[str, UUID | None] | None
) -> bool:
    """Return whether `user` wrote the message before `job` had a vendor."""
    if user.vendor_id:
        return False
    if expected_values:
        return expected_values["vendor_id"] is None
    return not job.assignments.exists()


def _consume_message_limits(user: User, job: Job) -> None:
    team_key = str(user.company_id or user.role)
    consume_write_limit(rate_limits.MESSAGE_BY_USER, key=str(user.id))
    consume_write_limit(rate_limits.MESSAGE_BY_TEAM_AND_JOB, key=f"{team_key} {job.id}")
    consume_write_limit(rate_limits.MESSAGE_BY_TEAM, key=team_key)


def _broadcast_message(message: Message, job: Job) -> None:
    assignment = job.assignment if message.assignment_id else None
    event = SocketEvent(SocketEventType.MESSAGE_CREATED, job_id=job.id)
    publish_record_event(job.get_ownership(assignment), event)
    recipient_ids = send_job_notification(
        "message_received",
        job,
        assignment,
        actor=message.author,
        excerpt=message.text,
        created_at=message.created_at,
    )
    publish_unread_message(job, recipient_ids)
    # The inbox contains only the latest message of each thread.
    InboxEntry.objects.filter(
        user_id__in=recipient_ids,
        notification__job=job,
        notification__topic=NotificationTopic.MESSAGES,
        created_at__lt=message.created_at,
    ).delete()
    UnreadMessage.objects.bulk_create(
        UnreadMessage(
            user_id=user_id,
            job=job,
            assignment=assignment,
            sent_at=message.created_at,
            email_due_at=message.created_at + UNREAD_EMAIL_DELAY,
        )
        for user_id in recipient_ids
    )
