from rest_framework import serializers

from apps.imports.spreadsheets.serializers import ImportInputSerializer


class LocationImportInputSerializer(ImportInputSerializer):
    org_id = serializers.UUIDField(
        source="organisation_id",
        required=False,
        help_text="Required of a coordinator.",
    )
