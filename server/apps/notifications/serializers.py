from typing import Any

from django.db.models import TextChoices
from rest_framework import serializers

from apps.common.fields import EnumField
from apps.notifications.content import NotificationContent
from apps.notifications.enums import JobTab, NotificationChannel, NotificationTopic
from apps.notifications.registry import NOTIFICATION_TYPES

# django-stubs lacks the functional API of enums.
NotificationKind = TextChoices("NotificationKind", list(NOTIFICATION_TYPES))  # type: ignore[call-overload]


class NotificationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = EnumField(NotificationKind)
    topic = EnumField(NotificationTopic)
    title = serializers.CharField()
    subtitle = serializers.CharField()
    excerpt = serializers.CharField()
    job_id = serializers.UUIDField(allow_null=True)
    vendor_id = serializers.UUIDField(
        allow_null=True, help_text="Set when it is about a vendor and not a job."
    )
    tab = EnumField(JobTab, allow_null=True)
    is_read = serializers.BooleanField()
    created_at = serializers.DateTimeField(source="received_at")

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        columns = dict(instance)
        del columns["is_read"], columns["received_at"]
        content = NotificationContent(**columns)
        wording = {
            "title": content.format_title(),
            "subtitle": content.format_subtitle(self.context["request"].user.role),
            "tab": content.tab,
        }
        return super().to_representation({**instance, **wording})


class NotificationReadInputSerializer(serializers.Serializer):
    notification_id = serializers.UUIDField(required=False)
    job_id = serializers.UUIDField(required=False)


class UnreadCountsQuerySerializer(serializers.Serializer):
    job_id = serializers.UUIDField(
        required=False, help_text="Counts this job's messages, not all current jobs'."
    )


class UnreadCountsSerializer(serializers.Serializer):
    notification_count = serializers.IntegerField(help_text="At most 100.")
    message_count = serializers.IntegerField(help_text="At most 100.")
    has_job_notifications = serializers.BooleanField(
        required=False,
        help_text="With `jobId`: whether marking that job's notifications read would "
        "change any.",
    )


class NotificationPreferenceSerializer(serializers.Serializer):
    topic = EnumField(NotificationTopic)
    channel = EnumField(NotificationChannel)
    is_enabled = serializers.BooleanField()


class NotificationSettingsSerializer(serializers.Serializer):
    preferences = NotificationPreferenceSerializer(many=True)
    dispatch_email = serializers.EmailField(
        allow_null=True, help_text="Receives the e-mails in place of this user."
    )


class DeviceInputSerializer(serializers.Serializer):
    push_token = serializers.CharField(max_length=512)
