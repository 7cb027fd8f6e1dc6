from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField
from apps.dispatch.outlook.selectors import DispatchOutcome


class DispatchOutlookSerializer(serializers.Serializer):
    outcome = EnumField(
        DispatchOutcome,
        allow_null=True,
        help_text="Who will choose the vendor. Null unless the job is `submitted`.",
    )


class CoverageSerializer(serializers.Serializer):
    is_served = serializers.BooleanField(
        help_text="Whether a local or preferred vendor has rates for the category."
    )


class CallOutEstimateSerializer(serializers.Serializer):
    """The trip fee and one after-hours hour, with tax. Null without a local vendor."""

    lowest_total = MoneyField(allow_null=True)
    highest_total = MoneyField(allow_null=True)
