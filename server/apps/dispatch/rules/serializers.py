from rest_framework import serializers

from apps.common.fields import EnumField
from apps.jobs.enums import Urgency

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
