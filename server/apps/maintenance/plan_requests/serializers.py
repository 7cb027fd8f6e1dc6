from rest_framework import serializers

from apps.common.fields import EnumField
from apps.maintenance.enums import PlanRequestStatus
from apps.maintenance.fields import IntervalInputField


class PlanRequestInputSerializer(serializers.Serializer):
    location_id = serializers.UUIDField()
    category_id = serializers.UUIDField()
    every_days = IntervalInputField(
        required=False, allow_null=True, help_text="Null lets the coordinator choose."
    )
    note = serializers.CharField(required=False, allow_blank=True, max_length=1000)


class PlanRequestDeclineInputSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=500)


class PlanRequestSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    organisation_name = serializers.CharField(source="location.organisation.name")
    location_id = serializers.UUIDField()
    location_name = serializers.CharField(source="location.name")
    category_id = serializers.UUIDField()
    category_name = serializers.CharField(source="category.name")
    every_days = serializers.IntegerField(allow_null=True)
    note = serializers.CharField()
    status = EnumField(PlanRequestStatus)
    decline_reason = serializers.CharField()
    created_at = serializers.DateTimeField()
