from apps.accounts.tests.clients import create_client
from apps.notifications.models import InboxEntry


def get_notified_roles(kind):
    entries = InboxEntry.objects.filter(notification__kind=kind)
    return sorted(entries.values_list("user__role", flat=True))


def list_notifications(user):
    return create_client(user).get("/notifications").json()["results"]


def list_kinds(user):
    return [notification["kind"] for notification in list_notifications(user)]


def get_unread_counts(user, **query):
    return create_client(user).get("/me/unread-counts", query).json()


def set_preference(user, topic, channel, *, is_enabled):
    body = {"topic": topic, "channel": channel, "isEnabled": is_enabled}
    return create_client(user).post("/me/notification-settings", body).json()
