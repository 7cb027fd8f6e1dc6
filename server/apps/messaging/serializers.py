from typing import Any

from rest_framework import serializers

from apps.accounts.models import get_display_name
from apps.files.serializers import PhotoSerializer
from apps.files.signing import build_file_url
from apps.messaging.models import MAX_TEXT_LENGTH


class MessageAudienceSerializer(serializers.Serializer):
    """The job's vendor as the author saw it. A mismatch is a 409 `vendor_changed`."""

    vendor_id = serializers.UUIDField(allow_null=True)


class MessageInputSerializer(serializers.Serializer):
    client_id = serializers.UUIDField(required=False)
    text = serializers.CharField(
        max_length=MAX_TEXT_LENGTH, allow_blank=True, required=False
    )
    photo_id = serializers.UUIDField(required=False, allow_null=True)
    is_shared_with_vendor = serializers.BooleanField(
        required=False,
        help_text="Lets a vendor that accepts the job read this message. Applies "
        "before the first assignment, or with a null `expectedValues.vendorId`.",
    )
    expected_values = MessageAudienceSerializer(required=False)


class MessageReadInputSerializer(serializers.Serializer):
    last_message_id = serializers.UUIDField()


class MessageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    client_id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author_name = serializers.SerializerMethodField()
    author_company = serializers.CharField()
    text = serializers.CharField()
    photo = PhotoSerializer(source="photo_id", allow_null=True)
    photo_url = serializers.SerializerMethodField()
    sent_at = serializers.DateTimeField(source="created_at")

    def get_author_name(self, row: dict[str, Any]) -> str:
        return get_display_name(row["author_name"])

    def get_photo_url(self, row: dict[str, Any]) -> str | None:
        photo_id = row["photo_id"]
        return photo_id and build_file_url(self.context["request"], photo_id)
