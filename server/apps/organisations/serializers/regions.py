from typing import Any

from django.utils.translation import get_language
from django.utils.translation import gettext as _
from rest_framework import serializers

from apps.organisations.regions import get_countries, get_timezone_codes


class CountryInputField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        code = super().to_internal_value(data).upper()
        if all(country.code != code for country in get_countries(get_language())):
            raise serializers.ValidationError(_("Choose a country, such as US."))
        return code


class TimeZoneInputField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        code = super().to_internal_value(data)
        if code not in get_timezone_codes():
            raise serializers.ValidationError(
                _("Choose a time zone, such as America/New_York.")
            )
        return code


class TimeZoneSerializer(serializers.Serializer):
    code = serializers.CharField()
    city = serializers.CharField()
    name = serializers.CharField()
    keywords = serializers.CharField(help_text="Abbreviations and places, for search.")


class CountrySerializer(serializers.Serializer):
    code = serializers.CharField()
    name = serializers.CharField()
    currency = serializers.CharField()
    timezones = TimeZoneSerializer(many=True)
    default_timezone = serializers.CharField(help_text="The most populous one.")


class CurrencySerializer(serializers.Serializer):
    code = serializers.CharField()
    name = serializers.CharField()


class RegionsSerializer(serializers.Serializer):
    countries = CountrySerializer(many=True)
    currencies = CurrencySerializer(many=True)
