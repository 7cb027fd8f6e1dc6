"""Fields for files that are already serialized, because their URLs need the request."""

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.files.serializers import AttachmentSerializer, PhotoSerializer


@extend_schema_field(PhotoSerializer(many=True))
class PhotosField(serializers.ListField):
    pass


@extend_schema_field(AttachmentSerializer(many=True))
class AttachmentsField(serializers.ListField):
    pass
