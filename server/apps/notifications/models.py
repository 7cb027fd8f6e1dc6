from django.db import models

from apps.accounts.models import Session, User
from apps.common.models import BaseModel
from apps.notifications.enums import NotificationChannel, NotificationTopic
from apps.organisations.models import Location, Organisation


class Notification(BaseModel):
    """Holds no name or wording. Both are looked up when it is read."""

    # A NotificationKind. As `choices`, each change of a title would be a migration.
    kind = models.CharField(max_length=30)
    topic = models.CharField(max_length=12, choices=NotificationTopic)
    actor = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, related_name="+", db_index=False
    )
    location = models.ForeignKey(
        Location, models.CASCADE, null=True, related_name="+", db_index=False
    )
    # Null when the recipients have lost access to the job that `job_number` names.
    job = models.ForeignKey("jobs.Job", models.PROTECT, null=True, related_name="+")
    job_number = models.PositiveIntegerField(null=True)
    amount = models.DecimalField(max_digits=12, decimal_places=2, null=True)
    visit_start = models.DateTimeField(null=True)
    # The start of a user's text: a description, a reason or a message.
    excerpt = models.TextField(blank=True)


class InboxEntry(models.Model):
    """Lists one notification behind one user's bell."""

    notification = models.ForeignKey(
        Notification, models.CASCADE, related_name="entries"
    )
    user = models.ForeignKey(
        User, models.CASCADE, related_name="inbox_entries", db_index=False
    )
    # Equal to the notification's, so that one index orders a user's list.
    created_at = models.DateTimeField()
    is_read = models.BooleanField(default=False)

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


class UnreadMessage(models.Model):
    """A chat message that the user was told of. Reading it deletes the row."""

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

    class Meta:
        indexes = [
            models.Index(
                fields=["user", "job", "assignment"], name="unread_message_by_job"
            )
        ]


class MutedTopic(models.Model):
    """Turns one channel of one topic off. Everything is on without a row."""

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
    """A push token. It ends with its session, so a signed-out phone gets no push."""

    session = models.ForeignKey(Session, models.CASCADE, related_name="devices")
    push_token = models.CharField(max_length=512, unique=True)
