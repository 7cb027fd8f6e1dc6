from typing import Any
from uuid import UUID

from rest_framework import serializers

from apps.common.fields import EnumField
from apps.files.models import Upload, UploadKind
from apps.files.signing import FileVariant, build_file_url, build_thumbnail_url


class UploadInputSerializer(serializers.Serializer):
    file = serializers.FileField()
    client_id = serializers.UUIDField(required=False)


class DownloadQuerySerializer(serializers.Serializer):
    variant = EnumField(FileVariant)
    expires = serializers.IntegerField()
    signature = serializers.CharField(max_length=100)


class FileUrlField(serializers.URLField):
    """Serializes an Upload as its signed URL."""

    def to_representation(self, value: Any) -> str:
        return build_file_url(self.context["request"], value.id)


# Takes an Upload or only its ID, so that `source="photo_id"` needs no join.
class PhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    url = serializers.URLField()
    thumbnail_url = serializers.URLField()

    def to_representation(self, instance: Upload | UUID) -> dict[str, str]:
        upload_id = instance.id if isinstance(instance, Upload) else instance
        request = self.context["request"]
        return {
            "id": str(upload_id),
            "url": build_file_url(request, upload_id),
            "thumbnail_url": build_thumbnail_url(request, upload_id),
        }


class AttachmentSerializer(serializers.Serializer):
    """A photo or a PDF. A PDF has no thumbnail."""

    id = serializers.UUIDField()
    kind = EnumField(UploadKind)
    url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()

    def get_url(self, upload: Upload) -> str:
        return build_file_url(self.context["request"], upload.id)

    def get_thumbnail_url(self, upload: Upload) -> str | None:
        if upload.kind != UploadKind.PHOTO:
            return None
        return build_thumbnail_url(self.context["request"], upload.id)
