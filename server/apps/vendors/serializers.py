from typing import Any

from rest_framework import serializers

from apps.common.edits import ExpectedValuesField
from apps.common.fields import (
    CurrencyInputField,
    DateInputField,
    EmailInputField,
    MoneyField,
    MoneyInputField,
    PhoneInputField,
)
from apps.common.postcodes import find_postcode_error
from apps.common.requests import get_user
from apps.common.roles import Role
from apps.vendors.models import MAX_POSTCODE_COUNT

MAX_CATEGORY_COUNT = 300
MAX_PAYMENT_TERMS_DAYS = 365


class VendorInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    category_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_CATEGORY_COUNT
    )
    service_area_postcodes = serializers.ListField(
        child=serializers.CharField(),
        max_length=MAX_POSTCODE_COUNT,
    )
    active = serializers.BooleanField(required=False)
    phone = PhoneInputField(required=False, allow_blank=True)
    dispatch_email = EmailInputField(required=False, allow_blank=True)
    payment_instructions = serializers.CharField(
        max_length=1000, required=False, allow_blank=True
    )
    payment_terms_days = serializers.IntegerField(
        min_value=0, max_value=MAX_PAYMENT_TERMS_DAYS, required=False
    )
    billing_address = serializers.CharField(
        max_length=300, required=False, allow_blank=True
    )
    tax_id = serializers.CharField(max_length=40, required=False, allow_blank=True)
    accepts_emergencies = serializers.BooleanField(required=False)
    unavailable_until = DateInputField(required=False, allow_null=True)
    insurance_expires_on = DateInputField(required=False, allow_null=True)
    country = serializers.RegexField(
        r"^[A-Z]{2}$",
        required=False,
        write_only=True,
        help_text="Decides the postcode format, and is not stored.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        country = attrs.pop("country", None)
        errors = {
            str(index): [message]
            for index, postcode in enumerate(attrs.get("service_area_postcodes", []))
            if (message := find_postcode_error(postcode, country))
        }
        if errors:
            raise serializers.ValidationError({"service_area_postcodes": errors})
        return attrs


class VendorRatingSerializer(serializers.Serializer):
    rating = serializers.FloatField(help_text="0 for the vendor's own users.")
    rating_count = serializers.IntegerField(help_text="0 for the vendor's own users.")

    def to_representation(self, instance: Any) -> dict[str, Any]:
        data = super().to_representation(instance)
        # Each change of the mean would reveal one restaurant's private rating.
        if get_user(self.context["request"]).role == Role.VENDOR:
            data.update(rating=0, rating_count=0)
        return data


class VendorSerializer(VendorRatingSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    category_ids = serializers.ListField(child=serializers.UUIDField())
    service_area_postcodes = serializers.ListField(child=serializers.CharField())
    accepted_count = serializers.IntegerField()
    unaccepted_count = serializers.IntegerField()
    user_count = serializers.IntegerField()
    active = serializers.BooleanField()
    phone = serializers.CharField()
    dispatch_email = serializers.CharField()
    payment_instructions = serializers.CharField()
    payment_terms_days = serializers.IntegerField(
        help_text="From an invoice's issue to its due date."
    )
    billing_address = serializers.CharField()
    tax_id = serializers.CharField()
    accepts_emergencies = serializers.BooleanField()
    unavailable_until = serializers.DateField(
        allow_null=True, help_text="The last day of absence."
    )
    insurance_expires_on = serializers.DateField(
        allow_null=True, help_text="The last insured day, if known."
    )


class RatesInputSerializer(serializers.Serializer):
    hourly_rate = MoneyInputField()
    after_hours_rate = MoneyInputField()
    trip_fee = MoneyInputField()
    currency = CurrencyInputField()


class RateCardInputSerializer(RatesInputSerializer):
    vendor_id = serializers.UUIDField()
    category_id = serializers.UUIDField()


class BulkRatesInputSerializer(RatesInputSerializer):
    """An omitted rate stays as it is on each rate card. A new card needs all three."""

    hourly_rate = MoneyInputField(required=False)
    after_hours_rate = MoneyInputField(required=False)
    trip_fee = MoneyInputField(required=False)
    vendor_id = serializers.UUIDField()
    category_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_CATEGORY_COUNT
    )
    expected_values = ExpectedValuesField("rate_cards")


class RatesSerializer(serializers.Serializer):
    hourly_rate = MoneyField()
    after_hours_rate = MoneyField()
    trip_fee = MoneyField()
    currency = serializers.CharField()


class RateCardSerializer(RatesSerializer):
    id = serializers.UUIDField()
    vendor_id = serializers.UUIDField()
    category_id = serializers.UUIDField()


class RateCardIdsInputSerializer(serializers.Serializer):
    rate_card_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=1000
    )
