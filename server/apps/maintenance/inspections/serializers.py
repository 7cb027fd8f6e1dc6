from rest_framework import serializers

from apps.common.fields import DateInputField, EnumField
from apps.files.serializers import AttachmentSerializer
from apps.jobs.serializers.inputs import MAX_CERTIFICATE_COUNT, UploadIdsField
from apps.maintenance.enums import InspectionStatus


class ExternalServiceInputSerializer(serializers.Serializer):
    category_id = serializers.UUIDField()
    done_on = DateInputField()
    provider_name = serializers.CharField(max_length=120)
    certificate_ids = UploadIdsField(required=False, max_length=MAX_CERTIFICATE_COUNT)


class DueServiceSerializer(serializers.Serializer):
    category_slug = serializers.CharField(source="rule.category_slug")
    status = EnumField(InspectionStatus)
    next_due_on = serializers.DateField(allow_null=True)


class InspectionSummarySerializer(serializers.Serializer):
    location_id = serializers.UUIDField(source="location.id")
    location_name = serializers.CharField(source="location.name")
    org_id = serializers.UUIDField(source="location.organisation_id")
    timezone = serializers.CharField(source="location.timezone")
    has_profile = serializers.BooleanField()
    required_count = serializers.IntegerField()
    up_to_date_count = serializers.IntegerField(help_text="Includes those due soon.")
    overdue_count = serializers.IntegerField()
    due_services = DueServiceSerializer(
        source="due_states", many=True, help_text="Overdue, due soon or never recorded."
    )
    is_review_pending = serializers.BooleanField(
        help_text="The location has a kitchen profile, and draft recommendations."
    )


class ServiceEntrySerializer(serializers.Serializer):
    id = serializers.UUIDField(help_text="Of the job, else of the external service.")
    job_number = serializers.IntegerField(
        allow_null=True, help_text="Null for a service done outside Pilotlight."
    )
    done_on = serializers.DateField()
    provider_name = serializers.CharField()
    certificates = AttachmentSerializer(many=True)


class InspectionItemSerializer(serializers.Serializer):
    category_id = serializers.UUIDField(source="category.id")
    category_name = serializers.CharField(source="category.name")
    status = EnumField(InspectionStatus, source="state.status")
    every_days = serializers.IntegerField(source="state.rule.every_days")
    last_done_on = serializers.DateField(source="state.last_done_on", allow_null=True)
    next_due_on = serializers.DateField(source="state.next_due_on", allow_null=True)
    open_job_id = serializers.UUIDField(allow_null=True)
    plan_id = serializers.UUIDField(allow_null=True)
    entries = ServiceEntrySerializer(many=True, help_text="3 years, newest first.")


class InspectionRecordSerializer(serializers.Serializer):
    summary = InspectionSummarySerializer()
    items = InspectionItemSerializer(many=True)
