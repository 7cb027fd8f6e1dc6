from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from apps.accounts.models import User, get_display_name
from apps.common.failures import isolate_failure
from apps.jobs.email_details import list_email_details
from apps.jobs.models import Job
from apps.notifications.audiences import Audience, resolve_audience
from apps.notifications.emails import send_notification_emails
from apps.notifications.models import Notification, UnreadMessage
from apps.notifications.recipients import get_recipients

MAX_MESSAGES_PER_EMAIL = 5


def send_unread_message_emails() -> None:
    """E-mail each thread with a due unread message, once until its user reads it."""
    for job_id in set(_get_due_rows().values_list("job_id", flat=True)):
        with isolate_failure("Unread message e-mail failed for job %s", job_id):
            _email_thread(job_id)


def _get_due_rows() -> QuerySet[UnreadMessage]:
    return UnreadMessage.objects.filter(email_due_at__lte=timezone.now())


@transaction.atomic
def _email_thread(job_id: UUID) -> None:
    job = Job.objects.select_for_update(no_key=True).get(id=job_id)
    due_user_ids = set(_get_due_rows().filter(job=job).values_list("user", flat=True))
    unread_rows = UnreadMessage.objects.filter(job=job, user__in=due_user_ids)
    pending_rows = unread_rows.exclude(email_due_at=None)
    rows_to_email = pending_rows.filter(
        # A vendor cannot read the messages of its ended assignment.
        Q(user__vendor=None) | Q(assignment=job.assignment_id)
    ).exclude(user__in=unread_rows.filter(is_emailed=True).values("user"))
    for sent_times, user_ids in _group_users_by_messages(rows_to_email).items():
        _email_messages(job, sent_times, user_ids)
    pending_rows.update(email_due_at=None, is_emailed=True)


def _group_users_by_messages(
    rows: QuerySet[UnreadMessage],
) -> dict[tuple[datetime, ...], set[UUID]]:
    """Return the user IDs of `rows`, keyed by the `sent_at` values that they share."""
    user_ids_by_times = defaultdict(set)
    times_by_user = rows.values_list("user").annotate(
        sent_times=ArrayAgg("sent_at", order_by="sent_at")
    )
    for user_id, sent_times in times_by_user:
        user_ids_by_times[tuple(sent_times)].add(user_id)
    return user_ids_by_times


def _email_messages(
    job: Job, sent_times: Sequence[datetime], user_ids: Collection[UUID]
) -> None:
    """Send the first message's notification as an e-mail that quotes the others."""
    notifications = Notification.objects.filter(
        job=job, kind="message_received", created_at__in=sent_times
    ).order_by("created_at")
    notification = notifications.first()
    # A shared message can outlive its notification.
    if notification is None:
        return
    later_messages = notifications[1:MAX_MESSAGES_PER_EMAIL]
    quotations = [
        f"{get_display_name(name)}: “{excerpt}”"
        for name, excerpt in later_messages.values_list("actor__name", "excerpt")
        if excerpt
    ]
    participants = get_recipients(
        notification=notification,
        audience=resolve_audience(Audience.THREAD_PARTICIPANTS, notification),
        ownership=job.get_ownership(job.assignment),
    )
    recipients = [user for user in participants if user.id in user_ids]
    has_office_recipient = any(user.is_office_user for user in recipients)
    dispatch_email = (
        job.vendor.dispatch_email if job.vendor and has_office_recipient else ""
    )
    if dispatch_email and _is_read_by_vendor(job, notification.created_at):
        recipients = [user for user in recipients if not user.is_office_user]
        dispatch_email = ""
    send_notification_emails(
        notification=notification,
        recipients=recipients,
        dispatch_email=dispatch_email,
        list_details=lambda role: quotations + list_email_details(job, role),
    )


def _is_read_by_vendor(job: Job, sent_at: datetime) -> bool:
    """Return whether any user of the job's vendor wrote or read that message."""
    unread_row = UnreadMessage.objects.filter(
        user=OuterRef("id"), job=job, sent_at=sent_at
    )
    readers = User.objects.filter(
        ~Exists(unread_row), vendor=job.vendor_id, created_at__lte=sent_at
    )
    return bool(readers.list_with_access(job.get_ownership(job.assignment)))
