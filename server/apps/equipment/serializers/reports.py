from typing import Any

from rest_framework import serializers

from apps.common.fields import MoneyField
from apps.equipment.serializers.self_checks import SelfCheckFixSerializer
from apps.files.serializers import PhotoSerializer
from apps.jobs.listing.serializers import JobSummarySerializer


class OpenJobSerializer(serializers.Serializer):
    job_id = serializers.UUIDField(source="id")
    job_number = serializers.IntegerField()
    description = serializers.CharField()
    created_at = serializers.DateTimeField()


class RecentRepairSerializer(serializers.Serializer):
    job_id = serializers.UUIDField(source="id")
    job_number = serializers.IntegerField()
    vendor_name = serializers.CharField()
    completed_at = serializers.DateTimeField(
        source="work_finished_at", help_text="When the vendor finished the work."
    )
    amount = MoneyField(allow_null=True)
    guaranteed_until = serializers.DateTimeField(
        source="valid_guarantee_end",
        allow_null=True,
        help_text="Null unless the repair's guarantee covers the request.",
    )


class EquipmentWarningsSerializer(serializers.Serializer):
    equipment_id = serializers.UUIDField()
    open_job = OpenJobSerializer(allow_null=True)
    warranty_ends_on = serializers.DateField(
        allow_null=True, help_text="Null unless the warranty applies."
    )
    recent_repair = RecentRepairSerializer(allow_null=True)


class ReplacementAdviceSerializer(serializers.Serializer):
    age_years = serializers.IntegerField()
    service_life_years = serializers.IntegerField()
    repair_total = MoneyField(help_text="Approved in the last 12 months.")
    quote_total = MoneyField()
    total = MoneyField()
    replacement_cost = MoneyField()
    cost_fraction = serializers.FloatField(help_text="total / replacementCost")


class EquipmentJobSerializer(JobSummarySerializer):
    work_note = serializers.CharField(allow_null=True)

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        summary = super().to_representation(instance)
        return {**summary, "work_note": instance["work_note"]}


class EquipmentHistorySerializer(serializers.Serializer):
    currency = serializers.CharField()
    timezone = serializers.CharField()
    job_count = serializers.IntegerField()
    repair_count = serializers.IntegerField()
    total_spent = MoneyField()
    advice = ReplacementAdviceSerializer(allow_null=True)
    jobs = EquipmentJobSerializer(many=True, help_text="The latest 30.")
    self_check_fixes = SelfCheckFixSerializer(many=True, help_text="The latest 30.")


class WorkNoteSerializer(serializers.Serializer):
    visit_start = serializers.DateTimeField()
    category_name = serializers.CharField()
    text = serializers.CharField()


class ServiceRecordSerializer(serializers.Serializer):
    installed_on = serializers.DateField(allow_null=True)
    warranty_ends_on = serializers.DateField(allow_null=True)
    data_plate_photo = PhotoSerializer(source="data_plate_photo_id", allow_null=True)
    work_notes = WorkNoteSerializer(many=True)


class JobEquipmentReportSerializer(serializers.Serializer):
    warnings = EquipmentWarningsSerializer()
    advice = ReplacementAdviceSerializer(
        allow_null=True, help_text="For the pending quote. Never for a vendor."
    )
    service_record = ServiceRecordSerializer(
        allow_null=True, help_text="For the vendor, from acceptance until completion."
    )
