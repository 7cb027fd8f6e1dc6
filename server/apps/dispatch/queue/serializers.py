from rest_framework import serializers

from apps.common.edits import ExpectedValuesField
from apps.common.fields import DateTimeInputField


class ClaimInputSerializer(serializers.Serializer):
    expected_values = ExpectedValuesField("claimed_by_id")


class FollowUpInputSerializer(serializers.Serializer):
    follow_up_at = DateTimeInputField(
        required=False,
        allow_null=True,
        help_text="When to remind the caller. Null or absent clears the follow-up.",
    )
    expected_values = ExpectedValuesField("follow_up_at")
