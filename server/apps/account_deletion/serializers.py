from rest_framework import serializers

from apps.accounts.serializers.credentials import PasswordInputField
from apps.common.fields import MoneyField
from apps.common.idempotency import ClientIdInputSerializer


class AccountDeletionInputSerializer(ClientIdInputSerializer):
    password = PasswordInputField()


class VendorBalanceSerializer(serializers.Serializer):
    vendor_name = serializers.CharField()
    invoice_count = serializers.IntegerField()
    total = MoneyField()


class DeletionPreviewSerializer(serializers.Serializer):
    is_last_member = serializers.BooleanField()
    unpaid_total = MoneyField()
    balances = VendorBalanceSerializer(many=True)
    uninvoiced_job_count = serializers.IntegerField()
