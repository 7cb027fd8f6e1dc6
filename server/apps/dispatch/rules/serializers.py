from rest_framework import serializers

from apps.common.fields import EnumField
from apps.jobs.enums import Urgency
from apps.organisations.serializers.regions import TimeZoneInputField

MAX_DELAY_MINUTES = 7 * 24 * 60


class DispatchRuleInputSerializer(serializers.Serializer):
    delay_minutes = serializers.IntegerField(
        min_value=0,
        max_value=MAX_DELAY_MINUTES,
        allow_null=True,
        help_text="From the request until the best match is assigned. Null is never.",
    )


class DispatchRuleSerializer(DispatchRuleInputSerializer):
    urgency = EnumField(Urgency)


class DispatchSummaryQuerySerializer(serializers.Serializer):
    day_count = serializers.IntegerField(
        min_value=1, max_value=7, default=1, help_text="Includes today."
    )
    timezone = TimeZoneInputField(default="UTC")


class DispatchSummarySerializer(serializers.Serializer):
    job_count = serializers.IntegerField(help_text="Excludes the jobs of plans.")
    dispatched_count = serializers.IntegerField(
        help_text="The jobs whose current assignment a rule made."
    )
