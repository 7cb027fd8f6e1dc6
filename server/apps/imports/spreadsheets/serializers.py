from rest_framework import serializers


class ImportInputSerializer(serializers.Serializer):
    file = serializers.FileField()
    dry_run = serializers.BooleanField(default=False)


class ImportRowErrorSerializer(serializers.Serializer):
    row_number = serializers.IntegerField()
    message = serializers.CharField()


class ImportPreviewItemSerializer(serializers.Serializer):
    row_number = serializers.IntegerField()
    title = serializers.CharField()
    details = serializers.ListField(child=serializers.CharField())
    is_new = serializers.BooleanField()


class ImportReportSerializer(serializers.Serializer):
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    preview = ImportPreviewItemSerializer(many=True)
    ignored_headings = serializers.ListField(child=serializers.CharField())

    def get_fields(self) -> dict[str, serializers.Field]:
        # A declared attribute named `errors` would hide `Serializer.errors`.
        return {**super().get_fields(), "errors": ImportRowErrorSerializer(many=True)}
