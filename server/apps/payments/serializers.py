from typing import Any

from rest_framework import serializers

from apps.accounts.models import get_display_name
from apps.catalog.models import CategoryGroup
from apps.common.edits import ExpectedValuesField
from apps.common.fields import EnumField, MoneyField
from apps.payments.gateway import Card
from apps.payments.models import PaymentMethod


class PaymentInputSerializer(serializers.Serializer):
    invoice_id = serializers.UUIDField()
    card_id = serializers.CharField(max_length=255)
    idempotency_key = serializers.CharField(max_length=255)


class PaymentNoticeInputSerializer(serializers.Serializer):
    invoice_id = serializers.UUIDField()
    reference = serializers.CharField(max_length=200)


class NoticeWithdrawalInputSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=1000, required=False, allow_blank=True)
    expected_values = ExpectedValuesField("sent_at")


class RecordedPaymentInputSerializer(serializers.Serializer):
    reference = serializers.CharField(
        max_length=200,
        required=False,
        help_text="Required unless the invoice has a payment notice.",
    )


class ReversalInputSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=1000)
    expected_values = ExpectedValuesField("paid_at")


class WaiverInputSerializer(serializers.Serializer):
    note = serializers.CharField(max_length=1000)


class CardSetupSerializer(serializers.Serializer):
    form_url = serializers.URLField()


class CardSerializer(serializers.Serializer):
    id = serializers.CharField()
    brand = serializers.CharField()
    last4 = serializers.CharField()
    expiry_month = serializers.IntegerField()
    expiry_year = serializers.IntegerField()
    is_default = serializers.SerializerMethodField()

    def get_is_default(self, card: Card) -> bool:
        return card.id == self.context["default_card_id"]


class InvoiceRowSerializer(serializers.Serializer):
    invoice_id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    job_number = serializers.IntegerField()
    job_updated_at = serializers.DateTimeField()
    title = serializers.CharField()
    category_id = serializers.UUIDField()
    category_group = EnumField(CategoryGroup)
    vendor_name = serializers.CharField()
    location_name = serializers.CharField()
    timezone = serializers.CharField()
    amount = MoneyField()
    currency = serializers.CharField()


class ReceiptSerializer(InvoiceRowSerializer):
    id = serializers.UUIDField()
    invoice_number = serializers.CharField()
    paid_at = serializers.DateTimeField(source="resolved_at")
    method = EnumField(PaymentMethod)
    card_brand = serializers.CharField()
    card_last4 = serializers.CharField()
    reference = serializers.CharField()
    actor_name = serializers.SerializerMethodField()

    def get_actor_name(self, row: dict[str, Any]) -> str:
        """Who paid by card, or who recorded the payment. Empty if unknown."""
        name = row["actor_name"]
        return "" if name is None else get_display_name(name)
