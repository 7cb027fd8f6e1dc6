from django.db import models


class NotificationTopic(models.TextChoices):
    """A group of kinds that a user enables or disables together."""

    JOBS = "jobs"
    QUOTES = "quotes"
    VISITS = "visits"
    INVOICES = "invoices"
    MESSAGES = "messages"
    REMINDERS = "reminders"
    MAINTENANCE = "maintenance"


# The topics whose every notification is e-mailed at once during an emergency.
EMERGENCY_TOPICS = frozenset(
    {
        NotificationTopic.JOBS,
        NotificationTopic.QUOTES,
        NotificationTopic.VISITS,
        NotificationTopic.REMINDERS,
    }
)


class NotificationChannel(models.TextChoices):
    # Also covers the banner inside the app.
    PUSH = "push"
    EMAIL = "email"


class JobTab(models.TextChoices):
    QUOTE = "quote"
    SCHEDULE = "schedule"
    INVOICE = "invoice"
    MESSAGES = "messages"


TAB_BY_TOPIC: dict[str, JobTab] = {
    NotificationTopic.QUOTES: JobTab.QUOTE,
    NotificationTopic.VISITS: JobTab.SCHEDULE,
    NotificationTopic.INVOICES: JobTab.INVOICE,
    NotificationTopic.MESSAGES: JobTab.MESSAGES,
}
