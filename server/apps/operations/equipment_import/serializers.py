from rest_framework import serializers

from apps.common.spreadsheets.serializers import ImportInputSerializer


class EquipmentImportInputSerializer(ImportInputSerializer):
    location_id = serializers.UUIDField()
