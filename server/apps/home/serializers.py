from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField
from apps.jobs.enums import NextStep
from apps.jobs.listing.serializers import JobSummarySerializer, VisitSerializer
from apps.maintenance.recommendations.serializers import RecommendationSerializer


class HomeQuerySerializer(serializers.Serializer):
    location_id = serializers.UUIDField(required=False)


class JobGroupSerializer(serializers.Serializer):
    next_step = EnumField(NextStep)
    job_count = serializers.IntegerField()
    total = MoneyField()
    jobs = JobSummarySerializer(many=True, help_text="The most urgent few.")


class HomeSerializer(serializers.Serializer):
    groups = JobGroupSerializer(many=True)
    visits = VisitSerializer(many=True, help_text="The first few of the next 14 days.")
    recommendations = RecommendationSerializer(
        many=True, help_text="The first few open ones, by priority."
    )
    has_jobs = serializers.BooleanField(help_text="True with past jobs too.")
