"""Serializer fields that implement the API's conventions."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any

from babel.numbers import is_currency
from django.db.models import TextChoices
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from apps.common.money import MAX_AMOUNT, ZERO, round_money
from apps.common.phones import normalize_phone

# Leaves room for date arithmetic and time zone conversion at both ends.
SUPPORTED_YEARS = range(1900, 2200)
UNSUPPORTED_YEAR_MESSAGE = _("Choose a date between 1900 and 2199.")


class MoneyField(serializers.DecimalField):
    """An amount in a response."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=16, decimal_places=2, **kwargs)


class MoneyInputField(MoneyField):
    """An amount in a request: from `min_value` to MAX_AMOUNT."""

    default_error_messages = dict.fromkeys(
        ["max_value", "max_whole_digits"], _("Enter 999,999,999.99 or less.")
    )

    def __init__(self, *, min_value: Decimal = ZERO, **kwargs: Any) -> None:
        super().__init__(min_value=min_value, max_value=MAX_AMOUNT, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        # Converts -0.00 to 0.00.
        return round_money(super().to_internal_value(data))


class TaxRateField(serializers.DecimalField):
    """A fraction in a response, such as 0.08875."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=6, decimal_places=5, **kwargs)


class CurrencyInputField(serializers.CharField):
    """An ISO 4217 code, in upper case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=3, **kwargs)

    def to_internal_value(self, data: str) -> str:
        currency = super().to_internal_value(data).upper()
        if not is_currency(currency):
            raise serializers.ValidationError(_("Use a currency code such as USD."))
        return currency


class DateTimeInputField(serializers.DateTimeField):
    """A time in a request. DRF's own field reads a time without an offset as UTC."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError(
                _("Add a UTC offset to the time, such as Z or -05:00.")
            )
        if value.year not in SUPPORTED_YEARS:
            raise serializers.ValidationError(UNSUPPORTED_YEAR_MESSAGE)
        return super().enforce_timezone(value)


class DateInputField(serializers.DateField):
    def to_internal_value(self, value: date | str) -> date:
        parsed_date = super().to_internal_value(value)
        if parsed_date.year not in SUPPORTED_YEARS:
            raise serializers.ValidationError(UNSUPPORTED_YEAR_MESSAGE)
        return parsed_date


class EmailInputField(serializers.EmailField):
    """An e-mail address, trimmed and in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class PhoneInputField(serializers.CharField):
    """A phone number with its separators as typed, and any extension as " x12"."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=30, **kwargs)

    def to_internal_value(self, data: str) -> str:
        phone = normalize_phone(super().to_internal_value(data))
        if phone is None:
            raise serializers.ValidationError(
                _("Enter one phone number with its area code.")
            )
        return phone


class EnumField(serializers.ChoiceField):
    """A choice that the OpenAPI file lists once, under the name of `enum_class`."""

    def __init__(self, enum_class: type[TextChoices], **kwargs: Any) -> None:
        self.enum_class = enum_class
        super().__init__(choices=enum_class.values, **kwargs)
