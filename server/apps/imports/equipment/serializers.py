from rest_framework import serializers

from apps.imports.spreadsheets.serializers import ImportInputSerializer


class EquipmentImportInputSerializer(ImportInputSerializer):
    location_id = serializers.UUIDField()
