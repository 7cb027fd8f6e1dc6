from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

MAX_NOTE_LENGTH = 2000


class NoteSubjectSerializer(serializers.Serializer):
    job_id = serializers.UUIDField(required=False)
    org_id = serializers.UUIDField(required=False)
    vendor_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs.keys() & {"job_id", "org_id", "vendor_id"}) != 1:
            message = _("Choose one job, restaurant or vendor.")
            raise serializers.ValidationError({"job_id": message})
        return attrs


class CoordinatorNoteInputSerializer(NoteSubjectSerializer):
    text = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class CoordinatorNoteSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField(allow_null=True)
    org_id = serializers.UUIDField(source="organisation_id", allow_null=True)
    vendor_id = serializers.UUIDField(allow_null=True)
    text = serializers.CharField()
    author_name = serializers.CharField(source="author.name")
    created_at = serializers.DateTimeField()
