from typing import Any

from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField, TaxRateField
from apps.files.serializers import AttachmentSerializer, PhotoSerializer
from apps.jobs.enums import InvoiceStatus, LineKind, QuoteStatus
from apps.jobs.serializers.appointments import PeriodSerializer
from apps.jobs.serializers.invoice_states import (
    PaymentNoticeSerializer,
    ReviewReasonSerializer,
)
from apps.vendors.serializers import RatesSerializer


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
    is_reported_late = serializers.BooleanField(
        help_text="A visit's start or finish arrived over 15 minutes late."
    )
    trip_count = QuantityField()
    visit_count = serializers.IntegerField()
    has_extra_trips = serializers.BooleanField()
    above_rate_card_amount = MoneyField()


class VisitTotalsSerializer(serializers.Serializer):
    visit_count = serializers.IntegerField()
    on_site_minutes = serializers.IntegerField()
    billable_minutes = serializers.IntegerField()


class InvoiceBasisSerializer(serializers.Serializer):
    rates = RatesSerializer(
        help_text="afterHoursRate is hourlyRate unless a visit had after-hours time."
    )
    visit_totals = VisitTotalsSerializer()
    declined_totals = serializers.ListField(
        child=MoneyField(), help_text="Those above the approved quote."
    )


class ApplicableRateSerializer(serializers.Serializer):
    amount = MoneyField()
    is_after_hours = serializers.BooleanField()


class PricedDocumentSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="document.id")
    job_id = serializers.UUIDField(source="document.job_id")
    lines = LineSerializer(source="document.lines", many=True)
    subtotal = MoneyField(source="document.subtotal")
    tax_rate = TaxRateField(source="document.tax_rate")
    is_labour_taxed = serializers.BooleanField(source="document.is_labour_taxed")
    tax = MoneyField(source="document.tax")
    total = MoneyField(source="document.total")
    comparison = QuoteComparisonSerializer(
        allow_null=True,
        help_text="How an invoice or a change order differs from the approved quote.",
    )
    created_at = serializers.DateTimeField(source="document.created_at")


class QuoteSerializer(PricedDocumentSerializer):
    status = EnumField(QuoteStatus, source="document.status")
    decided_by = serializers.CharField(
        allow_null=True, help_text='A user ID, or "auto".'
    )
    decided_at = serializers.DateTimeField(
        source="document.decided_at", allow_null=True
    )
    decline_reason = serializers.CharField(source="document.decline_reason")
    call_out_appointment_id = serializers.UUIDField(
        source="document.call_out_appointment_id",
        allow_null=True,
        help_text="The slot that approving this quote confirms.",
    )
    is_repair_quote = serializers.BooleanField(
        help_text="Whether it follows an approved call-out, whose total it replaces."
    )
    author_name = serializers.CharField(help_text="Empty for a deleted account.")
    diagnosis = serializers.CharField(source="document.diagnosis")
    photos = PhotoSerializer(many=True)
    guarantee_days = serializers.IntegerField(
        source="document.guarantee_days", allow_null=True
    )


class PendingPaymentSerializer(serializers.Serializer):
    """A card payment with an unknown outcome. Its fields are empty for a non-payer."""

    card_id = serializers.CharField()
    card_brand = serializers.CharField()
    card_last4 = serializers.CharField()


class InvoiceSerializer(PricedDocumentSerializer):
    status = EnumField(InvoiceStatus, source="document.status")
    invoice_number = serializers.CharField(source="document.invoice_number")
    issued_on = serializers.DateField(source="document.issued_on")
    service_date = serializers.DateField(source="document.service_date")
    due_on = serializers.DateField(source="document.due_on")
    payment_terms_days = serializers.IntegerField(source="document.payment_terms_days")
    document_id = serializers.UUIDField(source="document.document_id", allow_null=True)
    document = AttachmentSerializer(
        source="document.document", allow_null=True, help_text="The vendor's own PDF."
    )
    vendor_name = serializers.CharField(source="document.vendor_name")
    vendor_address = serializers.CharField(source="document.vendor_address")
    vendor_tax_id = serializers.CharField(source="document.vendor_tax_id")
    organisation_name = serializers.CharField(source="document.organisation_name")
    organisation_tax_id = serializers.CharField(source="document.organisation_tax_id")
    location_name = serializers.CharField(source="document.location_name")
    location_address = serializers.CharField(source="document.location_address")
    is_flagged = serializers.BooleanField(source="document.is_flagged")
    needs_review = serializers.BooleanField()
    review_reasons = ReviewReasonSerializer(many=True)
    audit = InvoiceAuditSerializer()
    declined_total = MoneyField(
        allow_null=True,
        help_text="The total of a declined quote that this invoice equals or exceeds.",
    )
    dispute_note = serializers.CharField(source="document.dispute_note")
    approval_note = serializers.CharField()
    pending_payment = PendingPaymentSerializer(allow_null=True)
    payment_notice = PaymentNoticeSerializer(
        source="document.payment_notice", allow_null=True
    )
    payment_ref = serializers.CharField(source="document.payment_ref")
    approved_at = serializers.DateTimeField(
        source="document.approved_at", allow_null=True
    )
    paid_at = serializers.DateTimeField(source="document.paid_at", allow_null=True)
    waived_at = serializers.DateTimeField(source="document.waived_at", allow_null=True)
    superseded_at = serializers.DateTimeField(
        source="document.superseded_at", allow_null=True
    )


class InvoiceNumberSuggestionSerializer(serializers.Serializer):
    invoice_number = serializers.CharField(
        allow_null=True, help_text="Null until the vendor has used its own number."
    )


class CallOutOptionSerializer(serializers.Serializer):
    arrival_window = PeriodSerializer()
    is_preferred = serializers.BooleanField(
        help_text="Whether it is one of the job's preferredWindows."
    )
    lines = LineSerializer(many=True)
    tax = MoneyField(source="totals.tax")
    total = MoneyField(source="totals.total")
