from rest_framework import serializers

from apps.common.edits import ExpectedValuesField
from apps.common.fields import DateInputField, EnumField, MoneyField, MoneyInputField
from apps.maintenance.enums import (
    RecommendationDecision,
    RecommendationPriority,
    RecommendationStatus,
    ReviewDecision,
)
from apps.maintenance.fields import IntervalInputField


class RecommendationInputSerializer(serializers.Serializer):
    # Together they fit the 1,000 characters of the request that they pre-fill.
    title = serializers.CharField(max_length=120)
    reason = serializers.CharField(max_length=800)
    est_cost = MoneyInputField()
    priority = EnumField(RecommendationPriority)
    every_days = IntervalInputField(required=False, allow_null=True)
    vendor_id = serializers.UUIDField(required=False, allow_null=True)
    equipment_id = serializers.UUIDField(required=False, allow_null=True)


class NewRecommendationInputSerializer(RecommendationInputSerializer):
    location_id = serializers.UUIDField()
    category_id = serializers.UUIDField()


class RecommendationDecisionInputSerializer(serializers.Serializer):
    decision = EnumField(RecommendationDecision)
    first_due_date = DateInputField(
        required=False, help_text="Required to accept a recurring recommendation."
    )
    expected_values = ExpectedValuesField(*RecommendationInputSerializer().fields)


class ReviewInputSerializer(serializers.Serializer):
    decision = EnumField(ReviewDecision)
    expected_values = ExpectedValuesField(*RecommendationInputSerializer().fields)


class RecommendationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    location_id = serializers.UUIDField()
    location_name = serializers.CharField()
    timezone = serializers.CharField()
    category_id = serializers.UUIDField()
    category_name = serializers.CharField()
    equipment_id = serializers.UUIDField(allow_null=True)
    title = serializers.CharField()
    reason = serializers.CharField()
    est_cost = MoneyField(allow_null=True, help_text="Never null once published.")
    currency = serializers.CharField()
    priority = EnumField(RecommendationPriority)
    every_days = serializers.IntegerField(allow_null=True)
    vendor_id = serializers.UUIDField(allow_null=True)
    vendor_name = serializers.CharField(allow_null=True)
    status = EnumField(RecommendationStatus)
    snooze_until = serializers.DateField(allow_null=True)
    is_request_pending = serializers.BooleanField(
        help_text="Accepted, with no job or plan yet."
    )
    job_id = serializers.UUIDField(allow_null=True)
    plan_id = serializers.UUIDField(allow_null=True)


class DraftCountSerializer(serializers.Serializer):
    location_id = serializers.UUIDField()
    location_name = serializers.CharField()
    organisation_name = serializers.CharField()
    draft_count = serializers.IntegerField()
    high_priority_count = serializers.IntegerField()
