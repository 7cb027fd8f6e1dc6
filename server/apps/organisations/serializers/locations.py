from decimal import Decimal
from typing import Any

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from apps.common.edits import ExpectedValuesField
from apps.common.fields import PhoneInputField, TaxRateField
from apps.common.postcodes import normalize_postcode
from apps.organisations.serializers.regions import TimeZoneInputField


class PostcodeInputField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_postcode(super().to_internal_value(data))


class CoordinateInputField(serializers.DecimalField):
    """Degrees within ±`limit`, at any precision. The column rounds them."""

    def __init__(self, *, limit: int, **kwargs: Any) -> None:
        super().__init__(
            max_digits=30,
            decimal_places=None,
            min_value=Decimal(-limit),
            max_value=Decimal(limit),
            coerce_to_string=False,
            **kwargs,
        )


class TaxRateInputField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_digits=10,
            decimal_places=5,
            min_value=Decimal(0),
            max_value=Decimal("0.99999"),
            error_messages={"max_value": _("Enter a tax rate below 100 percent.")},
            help_text="A fraction, such as 0.08875. Only a coordinator may set it.",
            **kwargs,
        )


class LocationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    org_id = serializers.UUIDField(source="organisation_id")
    name = serializers.CharField()
    street = serializers.CharField()
    city = serializers.CharField()
    postcode = serializers.CharField()
    lat = serializers.FloatField(allow_null=True)
    lng = serializers.FloatField(allow_null=True)
    timezone = serializers.CharField()
    phone = serializers.CharField()
    access_notes = serializers.CharField()
    tax_rate = TaxRateField()
    is_tax_rate_set = serializers.BooleanField()
    is_labour_taxed = serializers.BooleanField()
    is_archived = serializers.BooleanField()
    equipment_count = serializers.IntegerField(
        required=False, help_text="The equipment in use. Only a list's rows have it."
    )


class LocationDetailsInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    street = serializers.CharField(max_length=200)
    city = serializers.CharField(max_length=120)
    postcode = PostcodeInputField(max_length=12)
    lat = CoordinateInputField(limit=90, required=False, allow_null=True)
    lng = CoordinateInputField(limit=180, required=False, allow_null=True)
    timezone = TimeZoneInputField(max_length=64)
    phone = PhoneInputField(required=False, allow_blank=True)
    access_notes = serializers.CharField(
        required=False, allow_blank=True, max_length=1000
    )


class TaxedLocationInputSerializer(LocationDetailsInputSerializer):
    tax_rate = TaxRateInputField(required=False)
    is_labour_taxed = serializers.BooleanField(
        required=False, help_text="Only a coordinator may set it."
    )


class NewLocationInputSerializer(TaxedLocationInputSerializer):
    org_id = serializers.UUIDField(required=False)


class LocationInputSerializer(TaxedLocationInputSerializer):
    is_archived = serializers.BooleanField()


class BulkTaxRateInputSerializer(serializers.Serializer):
    location_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=1000
    )
    tax_rate = TaxRateInputField()
    is_labour_taxed = serializers.BooleanField(
        required=False, help_text="Without it, each location keeps its setting."
    )
    expected_values = ExpectedValuesField("locations")
