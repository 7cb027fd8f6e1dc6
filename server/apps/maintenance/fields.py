from typing import Any

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from apps.maintenance.models import MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS


class IntervalInputField(serializers.IntegerField):
    default_error_messages = dict.fromkeys(
        ("invalid", "min_value", "max_value"),
        _("Enter a whole number of days from 7 to 365."),
    )

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            min_value=MIN_INTERVAL_DAYS, max_value=MAX_INTERVAL_DAYS, **kwargs
        )
