"""The parts of an invoice that a job's detail and the invoice lists share."""

from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField
from apps.jobs.pricing.review import ReviewReasonKind


class ReviewReasonSerializer(serializers.Serializer):
    """Each value is null except for the kinds that its description names."""

    kind = EnumField(ReviewReasonKind)
    amount = MoneyField(
        allow_null=True,
        help_text="over_quote, above_rate_card: the excess. declined_total: the total.",
    )
    percent = serializers.DecimalField(
        max_digits=16,
        decimal_places=1,
        allow_null=True,
        help_text="over_quote, unless the quote's total is 0.",
    )
    day_count = serializers.IntegerField(
        allow_null=True, help_text="recent_repair: from that repair to the request."
    )
    job_number = serializers.IntegerField(
        allow_null=True, help_text="recent_repair, other_open_job: the other job."
    )
    warranty_ends_on = serializers.DateField(
        allow_null=True, help_text="under_warranty"
    )


class PaymentNoticeSerializer(serializers.Serializer):
    """A check or transfer that was sent, and that the vendor has not recorded."""

    sent_at = serializers.DateTimeField()
    sender_name = serializers.CharField()
    reference = serializers.CharField()
