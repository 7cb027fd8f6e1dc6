from rest_framework import serializers

from apps.common.fields import EnumField
from apps.jobs.enums import AppointmentStage, AppointmentStatus
from apps.jobs.serializers.files import AttachmentsField, PhotosField


class PeriodSerializer(serializers.Serializer):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()


class AppointmentSerializer(PeriodSerializer):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    status = EnumField(AppointmentStatus)
    stage = EnumField(AppointmentStage)
    is_after_hours = serializers.BooleanField()
    is_preferred = serializers.BooleanField(
        help_text="Lies within one of the job's preferredWindows."
    )
    early_until = serializers.DateTimeField(
        help_text="A start before this time is early, and the restaurant is told."
    )
    withdrawn_at = serializers.DateTimeField(allow_null=True)
    started_at = serializers.DateTimeField(allow_null=True)
    finished_at = serializers.DateTimeField(allow_null=True)
    is_time_edited = serializers.BooleanField()
    work_note = serializers.CharField()
    is_work_finished = serializers.BooleanField()
    photos = PhotosField()
    certificates = AttachmentsField()


class OverlappingVisitSerializer(PeriodSerializer):
    job_id = serializers.UUIDField()
    job_number = serializers.IntegerField(source="job.job_number")
    location_name = serializers.CharField(source="job.location.name")
