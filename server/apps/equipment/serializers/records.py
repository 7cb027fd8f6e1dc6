from rest_framework import serializers

from apps.catalog.models import CategoryGroup
from apps.common.fields import DateInputField, EnumField, MoneyField, MoneyInputField
from apps.files.serializers import PhotoSerializer


class EquipmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    location_id = serializers.UUIDField()
    category_id = serializers.UUIDField()
    category_name = serializers.CharField(source="category.name")
    category_group = EnumField(CategoryGroup, source="category.group")
    area = serializers.CharField()
    make = serializers.CharField()
    model = serializers.CharField()
    serial = serializers.CharField()
    installed_on = serializers.DateField(allow_null=True)
    warranty_ends_on = serializers.DateField(allow_null=True)
    replacement_cost = MoneyField(allow_null=True)
    data_plate_photo = PhotoSerializer(source="data_plate_photo_id", allow_null=True)
    is_archived = serializers.BooleanField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # A declared attribute named `label` would clash with `Field.label`.
        return {**super().get_fields(), "label": serializers.CharField()}


class EquipmentDetailsInputSerializer(serializers.Serializer):
    category_id = serializers.UUIDField()
    area = serializers.CharField(required=False, allow_blank=True, max_length=120)
    make = serializers.CharField(required=False, allow_blank=True, max_length=120)
    model = serializers.CharField(required=False, allow_blank=True, max_length=120)
    serial = serializers.CharField(required=False, allow_blank=True, max_length=120)
    installed_on = DateInputField(required=False, allow_null=True)
    warranty_ends_on = DateInputField(required=False, allow_null=True)
    replacement_cost = MoneyInputField(required=False, allow_null=True)
    data_plate_photo_id = serializers.UUIDField(required=False, allow_null=True)

    def get_fields(self) -> dict[str, serializers.Field]:
        return {**super().get_fields(), "label": serializers.CharField(max_length=120)}


class NewEquipmentInputSerializer(EquipmentDetailsInputSerializer):
    location_id = serializers.UUIDField()


class EquipmentInputSerializer(NewEquipmentInputSerializer):
    is_archived = serializers.BooleanField()
