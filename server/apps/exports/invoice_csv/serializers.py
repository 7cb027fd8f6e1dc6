from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField
from apps.exports.invoice_csv.filters import ExportPartFilterSet
from apps.exports.invoice_csv.layouts import ExportLayout
from apps.spending.serializers import PeriodQuerySerializer


class ExportSummaryQuerySerializer(PeriodQuerySerializer):
    layout = EnumField(
        ExportLayout,
        default=ExportLayout.STANDARD.value,
        help_text="Vendors and coordinators may use only `standard`.",
    )


class ExportQuerySerializer(ExportSummaryQuerySerializer):
    filters = {**PeriodQuerySerializer.filters, **ExportPartFilterSet.filters}


class ExportTotalSerializer(serializers.Serializer):
    currency = serializers.CharField()
    invoice_count = serializers.IntegerField()
    total = MoneyField()


class ExportPartSerializer(serializers.Serializer):
    job_number_from = serializers.IntegerField()
    job_number_to = serializers.IntegerField()
    invoice_count = serializers.IntegerField()
    total = MoneyField()


class ProgramSummarySerializer(serializers.Serializer):
    date_format = serializers.CharField(help_text="Such as `MM/DD/YYYY`.")
    default_account = serializers.CharField(
        help_text="Applies where the organisation has stored no account."
    )
    parts = ExportPartSerializer(
        many=True, help_text="The ranges whose files are within the program's limits."
    )


class ExportSummarySerializer(serializers.Serializer):
    totals = ExportTotalSerializer(many=True, help_text="One for each currency.")
    program = ProgramSummarySerializer(
        allow_null=True, help_text="Null for the `standard` layout."
    )
