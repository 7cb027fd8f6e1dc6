from datetime import timedelta
from typing import Self

from django.db import models

from apps.accounts.models import Session, User
from apps.common.access import JOB_RECORD_PATHS
from apps.common.models import BaseModel
from apps.common.queries import build_residual_filter
from apps.notifications.enums import NotificationChannel, NotificationTopic
from apps.organisations.models import Location, Organisation
from apps.vendors.models import Vendor

UNREAD_EMAIL_DELAY = timedelta(minutes=10)


def _build_scope_filter(user: User, prefix: str = "") -> models.Q:
    """Match the notifications, at the lookup `prefix`, that `user` may still read."""
    if not user.is_technician:
        scope = user.access_scope
        return scope.build_location_filter(f"{prefix}location", allow_null=True)
    is_own_job = models.Q((f"{prefix}job__technician", user.id))
    is_unlinked = models.Q((f"{prefix}job", None))
    is_invoice = models.Q((f"{prefix}topic", NotificationTopic.INVOICES))
    return (is_own_job | is_unlinked) & ~is_invoice


class NotificationQuerySet(models.QuerySet["Notification"]):
    def restrict(self, user: User) -> Self:
        """Keep what `user` received, except what has since left their scope."""
        # The separate call joins the inbox, whose index orders the list, first.
        received = self.filter(entries__user=user)
        return received.filter(build_residual_filter(_build_scope_filter(user)))


class Notification(BaseModel):
    """Stores no name or text. Both are resolved when it is read."""

    # A key of NOTIFICATION_TYPES. With `choices`, each new kind would be a migration.
    kind = models.CharField(max_length=30)
    topic = models.CharField(max_length=12, choices=NotificationTopic)
    actor = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # A notification is about either an organisation or a vendor.
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, null=True, related_name="+", db_index=False
    )
    vendor = models.ForeignKey(
        Vendor, models.PROTECT, null=True, related_name="+", db_index=False
    )
    location = models.ForeignKey(
        Location, models.CASCADE, null=True, related_name="+", db_index=False
    )
    # Null when the recipients have lost access to the job that `job_number` names.
    job = models.ForeignKey("jobs.Job", models.PROTECT, null=True, related_name="+")
    job_number = models.PositiveIntegerField(null=True)
    invoice_number = models.TextField(blank=True, default="")
    amount = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    visit_start = models.DateTimeField(null=True)
    due_on = models.DateField(null=True)
    # The start of a user's text: a description, a reason or a message.
    excerpt = models.TextField(blank=True)

    objects = NotificationQuerySet.as_manager()


class InboxEntryQuerySet(models.QuerySet["InboxEntry"]):
    def restrict(self, user: User) -> Self:
        is_in_scope = _build_scope_filter(user, "notification__")
        return self.filter(build_residual_filter(is_in_scope), user=user)


class InboxEntry(models.Model):
    """One notification in one user's inbox."""

    notification = models.ForeignKey(
        Notification, models.CASCADE, related_name="entries"
    )
    user = models.ForeignKey(
        User, models.CASCADE, related_name="inbox_entries", db_index=False
    )
    # Equal to the notification's, so that one index orders a user's list.
    created_at = models.DateTimeField()
    is_read = models.BooleanField(default=False)

    objects = InboxEntryQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(
                fields=["user", "created_at", "notification"], name="inbox_entry_order"
            ),
            models.Index(
                fields=["user"],
                condition=models.Q(is_read=False),
                name="inbox_entry_unread",
            ),
        ]


class UnreadMessageQuerySet(models.QuerySet["UnreadMessage"]):
    def restrict(self, user: User) -> Self:
        scope = user.access_scope
        if scope.vendor_id:
            return self.filter(scope.build_filter(JOB_RECORD_PATHS), user=user)
        # `user` implies the organisation, which saves each job list a join.
        return self.filter(scope.build_location_filter("job__location"), user=user)


class UnreadMessage(models.Model):
    """A chat message that the user was notified of. Reading it deletes the row."""

    user = models.ForeignKey(
        User, models.CASCADE, related_name="unread_messages", db_index=False
    )
    job = models.ForeignKey(
        "jobs.Job", models.PROTECT, related_name="+", db_index=False
    )
    assignment = models.ForeignKey(
        "jobs.Assignment", models.PROTECT, null=True, related_name="+", db_index=False
    )
    sent_at = models.DateTimeField()
    # Null once handled, and for the rows of release 1.0.0, which are never e-mailed.
    email_due_at = models.DateTimeField(null=True)
    # While one of its rows has this set, the thread is not e-mailed to `user` again.
    is_emailed = models.BooleanField(default=False, db_default=False)

    objects = UnreadMessageQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(
                fields=["user", "job", "assignment"], name="unread_message_by_job"
            ),
            models.Index(
                fields=["email_due_at"],
                condition=models.Q(email_due_at__isnull=False),
                name="unread_message_email_due",
            ),
        ]


class MutedTopic(models.Model):
    """Disables one channel of one topic. Without a row, the channel is enabled."""

    user = models.ForeignKey(
        User, models.CASCADE, related_name="muted_topics", db_index=False
    )
    topic = models.CharField(max_length=12, choices=NotificationTopic)
    channel = models.CharField(max_length=5, choices=NotificationChannel)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "topic", "channel"], name="muted_topic_unique"
            )
        ]


class Device(models.Model):
    """A push token. It is deleted with its session, so sign-out stops pushes."""

    session = models.ForeignKey(Session, models.CASCADE, related_name="devices")
    push_token = models.CharField(max_length=512, unique=True)
