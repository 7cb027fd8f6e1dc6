from typing import Any

from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField, TaxRateField
from apps.jobs.enums import InvoiceStatus, LineKind, QuoteStatus
from apps.jobs.serializers.appointments import PeriodSerializer


class QuantityField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=10, decimal_places=2, **kwargs)


class LineSerializer(serializers.Serializer):
    kind = EnumField(LineKind)
    description = serializers.CharField()
    qty = QuantityField()
    unit_price = MoneyField()
    amount = MoneyField()
    is_after_hours = serializers.BooleanField()
    is_above_rate_card = serializers.BooleanField()
    agreed_rate = MoneyField(allow_null=True)


class LineChangeSerializer(serializers.Serializer):
    kind = EnumField(LineKind)
    description = serializers.CharField()
    quoted = LineSerializer(allow_null=True, help_text="Null for an added line.")
    current = LineSerializer(allow_null=True, help_text="Null for a removed line.")
    amount_difference = MoneyField()


class QuoteComparisonSerializer(serializers.Serializer):
    quoted_total = MoneyField()
    total_difference = MoneyField()
    percent_difference = serializers.DecimalField(
        max_digits=16, decimal_places=1, allow_null=True
    )
    tax_difference = MoneyField()
    line_changes = LineChangeSerializer(many=True)


class InvoiceAuditSerializer(serializers.Serializer):
    billed_hours = QuantityField()
    on_site_minutes = serializers.IntegerField()
    is_over_time_on_site = serializers.BooleanField()
    is_time_edited = serializers.BooleanField()
    trip_count = QuantityField()
    visit_count = serializers.IntegerField()
    has_extra_trips = serializers.BooleanField()
    above_rate_card_amount = MoneyField()


class PricedDocumentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    lines = LineSerializer(many=True)
    subtotal = MoneyField()
    tax_rate = TaxRateField()
    tax = MoneyField()
    total = MoneyField()
    comparison = QuoteComparisonSerializer(
        allow_null=True,
        help_text="How an invoice or a change order differs from the approved quote.",
    )
    created_at = serializers.DateTimeField()


class QuoteSerializer(PricedDocumentSerializer):
    status = EnumField(QuoteStatus)
    decided_by = serializers.CharField(
        allow_null=True, help_text='A user ID, or "auto".'
    )
    decided_at = serializers.DateTimeField(allow_null=True)
    decline_reason = serializers.CharField()
    call_out_appointment_id = serializers.UUIDField(
        allow_null=True, help_text="The slot that approving this quote confirms."
    )


class InvoiceSerializer(PricedDocumentSerializer):
    status = EnumField(InvoiceStatus)
    is_flagged = serializers.BooleanField()
    audit = InvoiceAuditSerializer()
    dispute_note = serializers.CharField()
    approval_note = serializers.CharField()
    payment_ref = serializers.CharField()
    approved_at = serializers.DateTimeField(allow_null=True)
    paid_at = serializers.DateTimeField(allow_null=True)
    waived_at = serializers.DateTimeField(allow_null=True)
    superseded_at = serializers.DateTimeField(allow_null=True)


class CallOutOptionSerializer(serializers.Serializer):
    arrival_window = PeriodSerializer()
    lines = LineSerializer(many=True)
    tax = MoneyField(source="totals.tax")
    total = MoneyField(source="totals.total")
