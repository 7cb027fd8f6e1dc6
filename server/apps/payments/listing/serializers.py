from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.models import get_display_name
from apps.catalog.models import CategoryGroup
from apps.common.fields import EnumField, MoneyField
from apps.jobs.enums import InvoiceStatus, JobAction
from apps.jobs.models.priced_documents import PaymentNotice
from apps.jobs.serializers.invoice_states import (
    PaymentNoticeSerializer,
    ReviewReasonSerializer,
)
from apps.jobs.serializers.priced_documents import PendingPaymentSerializer
from apps.payments.listing.payables import MAX_INVOICES_PER_VENDOR
from apps.payments.serializers import InvoiceRowSerializer


class InvoiceSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField(source="invoice.id")
    status = EnumField(InvoiceStatus, source="invoice.status")
    invoice_number = serializers.CharField(source="invoice.invoice_number")
    total = MoneyField(source="invoice.total")
    currency = serializers.CharField(source="job.organisation.currency")
    issued_on = serializers.DateField(source="invoice.issued_on")
    service_date = serializers.DateField(source="invoice.service_date")
    due_on = serializers.DateField(source="invoice.due_on")
    needs_review = serializers.BooleanField()
    review_reasons = ReviewReasonSerializer(many=True)
    payment_notice = PaymentNoticeSerializer(
        source="invoice.payment_notice", allow_null=True
    )
    pending_payment = PendingPaymentSerializer(allow_null=True)
    payment_ref = serializers.CharField(source="invoice.payment_ref")
    paid_at = serializers.DateTimeField(source="invoice.paid_at", allow_null=True)
    waived_at = serializers.DateTimeField(source="invoice.waived_at", allow_null=True)
    allowed_actions = serializers.ListField(
        child=EnumField(JobAction), help_text="The job's, for the caller."
    )
    job_id = serializers.UUIDField(source="job.id")
    job_number = serializers.IntegerField(source="job.job_number")
    job_updated_at = serializers.DateTimeField(source="job.updated_at")
    title = serializers.CharField()
    category_id = serializers.UUIDField(source="job.category_id")
    category_group = EnumField(CategoryGroup, source="job.category.group")
    vendor_id = serializers.UUIDField(source="job.vendor_id")
    vendor_name = serializers.CharField(source="job.assignment.vendor.name")
    org_id = serializers.UUIDField(source="job.organisation_id")
    organisation_name = serializers.CharField(source="job.organisation.name")
    location_id = serializers.UUIDField(source="job.location_id")
    location_name = serializers.CharField(source="job.location.name")
    timezone = serializers.CharField(source="job.location.timezone")


class InvoiceTotalSerializer(serializers.Serializer):
    currency = serializers.CharField()
    invoice_count = serializers.IntegerField()
    total = MoneyField()


class PayableInvoiceSerializer(InvoiceRowSerializer):
    vendor_id = serializers.UUIDField()
    invoice_number = serializers.CharField()
    approved_on = serializers.DateField(source="spent_on")
    due_on = serializers.DateField(source="invoice_due_on")
    payment_notice = serializers.SerializerMethodField()
    pending_card_id = serializers.CharField(allow_null=True)
    pending_card_last4 = serializers.CharField(
        allow_null=True, help_text="Set while a card payment's outcome is unknown."
    )

    @extend_schema_field(PaymentNoticeSerializer(allow_null=True))
    def get_payment_notice(self, row: dict[str, Any]) -> dict[str, Any] | None:
        if row["payment_sent_at"] is None:
            return None
        notice = PaymentNotice(
            sent_at=row["payment_sent_at"],
            sender_name=get_display_name(row["payment_sender_name"]),
            reference=row["payment_sent_reference"],
        )
        return PaymentNoticeSerializer(notice).data


class PayableInvoicePageSerializer(serializers.Serializer):
    """`invoiceCount` and `total` cover every page."""

    results = PayableInvoiceSerializer(many=True)
    next = serializers.URLField(allow_null=True)
    invoice_count = serializers.IntegerField()
    total = MoneyField()


class PayableVendorSerializer(serializers.Serializer):
    vendor_id = serializers.UUIDField()
    vendor_name = serializers.CharField()
    payment_instructions = serializers.CharField()
    invoice_count = serializers.IntegerField()
    total = MoneyField()
    overdue_total = MoneyField()
    earliest_due_on = serializers.DateField()
    invoices = PayableInvoiceSerializer(
        many=True, help_text=f"The {MAX_INVOICES_PER_VENDOR} that are due first."
    )


class PayableVendorPageSerializer(InvoiceTotalSerializer):
    """Totals cover every page. Only `sent*` count invoices with a payment notice."""

    results = PayableVendorSerializer(many=True)
    next = serializers.URLField(allow_null=True)
    overdue_total = MoneyField()
    sent_count = serializers.IntegerField()
    sent_total = MoneyField()


class OwedTotalSerializer(InvoiceTotalSerializer):
    """Submitted and approved invoices. The three aging totals add up to `total`."""

    not_due_total = MoneyField()
    recently_overdue_total = MoneyField(help_text="1 to 30 days overdue.")
    long_overdue_total = MoneyField(help_text="Over 30 days overdue.")
    unapproved_count = serializers.IntegerField(help_text="Part of invoiceCount.")
    unapproved_total = MoneyField(help_text="Part of total.")


class ReceivablesSerializer(serializers.Serializer):
    """Each list has one item for a currency, in descending order of invoiceCount."""

    to_send_count = serializers.IntegerField(
        help_text="Jobs whose nextStep is submit_invoice or revise_invoice."
    )
    owed = OwedTotalSerializer(many=True)
    recently_paid = InvoiceTotalSerializer(many=True, help_text="In the last 30 days.")
