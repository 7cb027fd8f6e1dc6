from rest_framework import serializers

from apps.common.fields import CurrencyInputField, MoneyField, MoneyInputField
from apps.organisations.serializers.regions import CountryInputField


class OrganisationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    country = serializers.CharField()
    currency = serializers.CharField()
    tax_id = serializers.CharField()
    approval_limit = MoneyField()
    emergency_approval_limit = MoneyField(allow_null=True)
    is_suspended = serializers.BooleanField()
    is_closed = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class OrganisationSummarySerializer(OrganisationSerializer):
    location_count = serializers.IntegerField()


class BaseOrganisationInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    approval_limit = MoneyInputField(required=False)


class OrganisationInputSerializer(BaseOrganisationInputSerializer):
    tax_id = serializers.CharField(max_length=40, required=False, allow_blank=True)
    emergency_approval_limit = MoneyInputField(required=False, allow_null=True)


class NewOrganisationInputSerializer(BaseOrganisationInputSerializer):
    country = CountryInputField(max_length=2)
    currency = CurrencyInputField()
