from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField
from apps.home.setup_steps import SetupStepName
from apps.jobs.enums import NextStep
from apps.jobs.listing.serializers import JobSummarySerializer, VisitSerializer
from apps.jobs.serializers.detail import ContactSerializer
from apps.maintenance.recommendations.serializers import RecommendationSerializer


class HomeQuerySerializer(serializers.Serializer):
    location_id = serializers.UUIDField(required=False)


class JobGroupSerializer(serializers.Serializer):
    next_step = EnumField(NextStep)
    is_waiting_for_me = serializers.BooleanField()
    job_count = serializers.IntegerField()
    total = MoneyField()
    jobs = JobSummarySerializer(many=True, help_text="The most urgent few.")


class EmergencySerializer(serializers.Serializer):
    job = JobSummarySerializer()
    contact = ContactSerializer(allow_null=True, help_text="Who this user can call.")


class HomeSerializer(serializers.Serializer):
    emergencies = EmergencySerializer(
        many=True, help_text="The newest few of `emergencyCount`."
    )
    emergency_count = serializers.IntegerField(
        help_text="Emergencies whose work is not yet confirmed. Ignores `locationId`."
    )
    groups = JobGroupSerializer(
        many=True, help_text="Current jobs by `nextStep` and `isWaitingForMe`."
    )
    visits = VisitSerializer(many=True, help_text="The first few of the next 14 days.")
    recommendations = RecommendationSerializer(
        many=True, help_text="The first few that the caller can decide, by priority."
    )
    has_jobs = serializers.BooleanField(help_text="True with past jobs too.")


class SetupStepSerializer(serializers.Serializer):
    name = EnumField(SetupStepName)
    is_done = serializers.BooleanField()


class SetupSerializer(serializers.Serializer):
    steps = SetupStepSerializer(
        many=True,
        help_text="The caller's steps. Empty from 30 days after the first job.",
    )
