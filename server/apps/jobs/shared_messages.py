from collections.abc import Iterable
from uuid import UUID

from django.utils import timezone

from apps.accounts.models import User
from apps.common.sockets import (
    SocketEvent,
    SocketEventType,
    get_user_group,
    publish_events,
    publish_record_event,
)
from apps.jobs.change_scopes import build_row_event
from apps.jobs.models import Assignment, Job
from apps.notifications.models import UNREAD_EMAIL_DELAY, UnreadMessage


def publish_unread_message(job: Job, user_ids: Iterable[UUID]) -> None:
    """Send `message_received` to `user_ids`, whose unread count of `job` has grown."""
    event = build_row_event(job, event_type=SocketEventType.MESSAGE_RECEIVED)
    publish_events([(get_user_group(user_id), event) for user_id in user_ids])


def deliver_shared_messages(job: Job, assignment: Assignment) -> None:
    """Make the shared messages of `job` unread for the vendor that just accepted it."""
    shared_messages = job.messages.filter(is_shared_with_vendor=True)
    sent_times = shared_messages.values_list("created_at", flat=True)
    if not sent_times:
        return
    ownership = job.get_ownership(assignment)
    users = User.objects.filter(vendor=assignment.vendor_id).list_with_access(ownership)
    email_due_at = timezone.now() + UNREAD_EMAIL_DELAY
    UnreadMessage.objects.bulk_create(
        UnreadMessage(
            user=user,
            job=job,
            assignment=assignment,
            sent_at=sent_at,
            email_due_at=email_due_at,
        )
        for user in users
        for sent_at in sent_times
    )
    event = SocketEvent(SocketEventType.MESSAGE_CREATED, job_id=job.id)
    publish_record_event(ownership, event)
    publish_unread_message(job, [user.id for user in users])


def deliver_earlier_messages(job: Job, technician: User) -> None:
    """Make the thread of `job` unread for a `technician` who could not read it yet."""
    if not technician.is_technician:
        return
    # Rows remain from an earlier period on the same job.
    technician.unread_messages.filter(job=job).delete()
    messages = job.messages.restrict(technician).exclude(author=technician)
    UnreadMessage.objects.bulk_create(
        UnreadMessage(
            user=technician, job=job, assignment=job.assignment, sent_at=sent_at
        )
        for sent_at in messages.values_list("created_at", flat=True)
    )
