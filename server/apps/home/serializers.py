from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField
from apps.common.sockets import ChangeTopic
from apps.home.setup_steps import SetupStepName
from apps.jobs.enums import NextStep
from apps.jobs.listing.serializers import JobSummarySerializer, VisitSerializer
from apps.jobs.serializers.detail import ContactSerializer
from apps.maintenance.recommendations.serializers import RecommendationSerializer


class HomeQuerySerializer(serializers.Serializer):
    location_id = serializers.UUIDField(required=False)


class HomeChangesQuerySerializer(HomeQuerySerializer):
    next_step = serializers.ListField(
        source="next_steps",
        child=EnumField(NextStep),
        min_length=1,
        max_length=len(NextStep),
        help_text="The `scope.nextSteps` of the socket events to apply.",
    )
    topic = serializers.ListField(
        source="topics",
        child=EnumField(ChangeTopic),
        required=False,
        max_length=len(ChangeTopic),
        help_text="Their `scope.topics`.",
    )


class JobGroupSerializer(serializers.Serializer):
    next_step = EnumField(NextStep)
    step_index = serializers.IntegerField(help_text="The sort key of `nextStep`.")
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


class HomeChangesSerializer(serializers.Serializer):
    """Each field replaces that of Home. An absent one is unchanged."""

    emergencies = EmergencySerializer(many=True, required=False)
    emergency_count = serializers.IntegerField(required=False)
    groups = JobGroupSerializer(
        many=True, help_text="Replaces only the groups of the requested `nextStep`."
    )
    visits = VisitSerializer(many=True, required=False)
    recommendations = RecommendationSerializer(many=True, required=False)
    has_jobs = serializers.BooleanField()


class SetupStepSerializer(serializers.Serializer):
    name = EnumField(SetupStepName)
    is_done = serializers.BooleanField()


class SetupSerializer(serializers.Serializer):
    steps = SetupStepSerializer(
        many=True,
        help_text="The caller's steps. Empty from 30 days after the first job.",
    )
