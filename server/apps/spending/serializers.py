from datetime import date
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from apps.catalog.models import CategoryGroup
from apps.common.fields import DateInputField, EnumField, MoneyField
from apps.jobs.enums import JobStatus
from apps.spending.breakdowns import SpendingDimension
from apps.spending.filters import SpendingFilterSet
from apps.spending.selectors import list_first_days

MAX_MONTH_COUNT = 60


class PeriodQuerySerializer(SpendingFilterSet):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("date_from", date.min) > attrs.get("date_to", date.max):
            raise serializers.ValidationError(
                {"date_to": _("Choose an end date on or after the start date.")}
            )
        return attrs


class SpendingQuerySerializer(PeriodQuerySerializer):
    date_from = DateInputField()
    date_to = DateInputField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(list_first_days(attrs["date_from"], attrs["date_to"])) > MAX_MONTH_COUNT:
            message = _("Choose a period of at most %(count)s months.")
            raise serializers.ValidationError(
                {"date_to": message % {"count": MAX_MONTH_COUNT}}
            )
        return super().validate(attrs)


class BreakdownQuerySerializer(PeriodQuerySerializer):
    dimension = EnumField(SpendingDimension)


class SpendingTotalSerializer(serializers.Serializer):
    total = MoneyField()
    job_count = serializers.IntegerField()


class MonthSpendingSerializer(SpendingTotalSerializer):
    first_day = serializers.DateField()
    planned_total = MoneyField()


class SpendingSerializer(SpendingTotalSerializer):
    planned_total = MoneyField()
    unpaid_total = MoneyField(help_text="The part of total that is not paid yet.")
    currency = serializers.CharField()
    months = MonthSpendingSerializer(many=True)


class BreakdownRowSerializer(SpendingTotalSerializer):
    key = serializers.CharField(
        allow_null=True,
        help_text="An ID, a category group, `planned` or `unplanned`. "
        "Null for the jobs without equipment.",
    )
    name = serializers.CharField()


class AccrualSerializer(serializers.Serializer):
    job_id = serializers.UUIDField()
    job_number = serializers.IntegerField()
    job_updated_at = serializers.DateTimeField()
    status = EnumField(JobStatus)
    title = serializers.CharField()
    category_id = serializers.UUIDField()
    category_group = EnumField(CategoryGroup)
    vendor_name = serializers.CharField()
    location_name = serializers.CharField()
    finished_on = serializers.DateField()
    quoted_total = MoneyField()
    currency = serializers.CharField()
    invoice_number = serializers.CharField(allow_null=True)
    approved_on = serializers.DateField(
        source="spent_on", allow_null=True, help_text="After dateTo, if set."
    )


class AccrualPageSerializer(SpendingTotalSerializer):
    """`jobCount` and `total` cover every page."""

    results = AccrualSerializer(many=True)
    next = serializers.URLField(allow_null=True)
    currency = serializers.CharField()
