from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField
from apps.jobs.enums import ReturnReason
from apps.jobs.serializers.priced_documents import ApplicableRateSerializer
from apps.vendors.serializers import RatesSerializer


class MatchQuerySerializer(serializers.Serializer):
    search = serializers.CharField(max_length=120, allow_blank=True, default="")
    all_areas = serializers.BooleanField(default=False)


class VendorMatchSerializer(RatesSerializer):
    vendor_id = serializers.UUIDField()
    name = serializers.CharField()
    phone = serializers.CharField()
    applicable_rate = ApplicableRateSerializer()
    rating = serializers.FloatField()
    rating_count = serializers.IntegerField()
    accepted_count = serializers.IntegerField()
    unaccepted_count = serializers.IntegerField()
    mean_acceptance_seconds = serializers.IntegerField(allow_null=True)
    accepts_emergencies = serializers.BooleanField()
    unavailable_until = serializers.DateField(allow_null=True)
    insurance_expires_on = serializers.DateField(allow_null=True)
    is_eligible = serializers.BooleanField(
        help_text="Whether a dispatch rule may assign this vendor."
    )
    is_preferred = serializers.BooleanField()
    is_blocked = serializers.BooleanField()
    is_in_area = serializers.BooleanField()
    has_users = serializers.BooleanField()
    is_callback_vendor = serializers.BooleanField()
    return_reason = EnumField(ReturnReason, allow_null=True)


class JobMatchesSerializer(serializers.Serializer):
    matches = VendorMatchSerializer(many=True)
    is_first_job = serializers.BooleanField()
    is_tax_rate_set = serializers.BooleanField()
    unpaid_invoice_count = serializers.IntegerField()
    unpaid_invoice_total = MoneyField()


class TransferInputSerializer(serializers.Serializer):
    vendor_id = serializers.UUIDField(help_text="The vendor that receives the work.")


class TransferSerializer(serializers.Serializer):
    job_count = serializers.IntegerField()
    plan_count = serializers.IntegerField()
    has_more = serializers.BooleanField(
        help_text="While true, call again with a new `clientId`."
    )
