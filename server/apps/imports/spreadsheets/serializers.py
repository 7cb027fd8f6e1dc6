from rest_framework import serializers


class ImportInputSerializer(serializers.Serializer):
    file = serializers.FileField()
    dry_run = serializers.BooleanField(default=False)


class ImportRowErrorSerializer(serializers.Serializer):
    row_number = serializers.IntegerField()
    message = serializers.CharField(help_text="One line for each error of the row.")


class ImportValueChangeSerializer(serializers.Serializer):
    name = serializers.CharField(source="label")
    old_value = serializers.CharField()
    new_value = serializers.CharField()


class ImportPreviewItemSerializer(serializers.Serializer):
    row_number = serializers.IntegerField()
    title = serializers.CharField()
    details = serializers.ListField(child=serializers.CharField())
    is_new = serializers.BooleanField()
    changes = ImportValueChangeSerializer(many=True)


class ImportReportSerializer(serializers.Serializer):
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    preview = ImportPreviewItemSerializer(
        many=True, help_text="The first 50 records, and every later one with changes."
    )
    ignored_headings = serializers.ListField(child=serializers.CharField())

    def get_fields(self) -> dict[str, serializers.Field]:
        # A declared attribute named `errors` would hide `Serializer.errors`.
        return {**super().get_fields(), "errors": ImportRowErrorSerializer(many=True)}
