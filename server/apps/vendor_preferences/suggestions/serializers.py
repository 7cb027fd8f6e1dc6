from rest_framework import serializers

from apps.catalog.models import CategoryGroup
from apps.common.fields import (
    EmailInputField,
    EnumField,
    MoneyInputField,
    PhoneInputField,
)
from apps.vendor_preferences.models import SuggestionStatus
from apps.vendors.serializers import VendorInputSerializer


class VendorSuggestionInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    category_groups = serializers.ListField(
        child=EnumField(CategoryGroup), min_length=1, max_length=len(CategoryGroup)
    )
    phone = PhoneInputField(required=False, allow_blank=True)
    email = EmailInputField(required=False, allow_blank=True)
    note = serializers.CharField(required=False, allow_blank=True, max_length=1000)


class SuggestionLinkInputSerializer(serializers.Serializer):
    vendor_id = serializers.UUIDField()


class SuggestedVendorInputSerializer(VendorInputSerializer):
    """The rates apply to each of `categoryIds`, in the organisation's currency."""

    hourly_rate = MoneyInputField()
    after_hours_rate = MoneyInputField()
    trip_fee = MoneyInputField()


class SuggestionDeclineInputSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=500)


class VendorSuggestionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    category_groups = serializers.ListField(child=EnumField(CategoryGroup))
    phone = serializers.CharField()
    email = serializers.CharField()
    note = serializers.CharField()
    status = EnumField(SuggestionStatus)
    vendor_id = serializers.UUIDField(allow_null=True)
    decline_reason = serializers.CharField()
    org_id = serializers.UUIDField(source="organisation_id")
    organisation_name = serializers.CharField(source="organisation.name")
    country = serializers.CharField(source="organisation.country")
    currency = serializers.CharField(source="organisation.currency")
    postcodes = serializers.ListField(
        child=serializers.CharField(), help_text="Of the organisation's locations."
    )
    author_name = serializers.CharField(source="author.display_name", allow_null=True)
    created_at = serializers.DateTimeField()
