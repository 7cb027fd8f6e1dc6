from rest_framework import serializers

from apps.common.fields import EnumField
from apps.files.serializers import AttachmentSerializer, PhotoSerializer
from apps.jobs.enums import AppointmentStage, AppointmentStatus


class PeriodSerializer(serializers.Serializer):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()


class AppointmentSerializer(serializers.Serializer):
    start = serializers.DateTimeField(source="appointment.start")
    end = serializers.DateTimeField(source="appointment.end")
    id = serializers.UUIDField(source="appointment.id")
    job_id = serializers.UUIDField(source="appointment.job_id")
    status = EnumField(AppointmentStatus, source="appointment.status")
    stage = EnumField(AppointmentStage, source="appointment.stage")
    is_after_hours = serializers.BooleanField()
    is_preferred = serializers.BooleanField(
        help_text="Lies within one of the job's preferredWindows."
    )
    early_until = serializers.DateTimeField(
        source="appointment.early_until",
        help_text="A start before this time is early, and the restaurant is told.",
    )
    withdrawn_at = serializers.DateTimeField(
        source="appointment.withdrawn_at", allow_null=True
    )
    technician_id = serializers.UUIDField(
        source="appointment.technician_id",
        allow_null=True,
        help_text="Who made the visit. Null until it starts.",
    )
    technician_name = serializers.CharField(
        source="appointment.technician.display_name", allow_null=True
    )
    started_at = serializers.DateTimeField(
        source="appointment.started_at", allow_null=True
    )
    finished_at = serializers.DateTimeField(
        source="appointment.finished_at", allow_null=True
    )
    is_time_edited = serializers.BooleanField(source="appointment.is_time_edited")
    is_reported_late = serializers.BooleanField(
        source="appointment.is_reported_late",
        help_text="Its start or finish arrived over 15 minutes after `occurredAt`.",
    )
    work_note = serializers.CharField(source="appointment.work_note")
    is_work_finished = serializers.BooleanField(source="appointment.is_work_finished")
    photos = PhotoSerializer(many=True)
    certificates = AttachmentSerializer(many=True)


class OverlappingVisitSerializer(PeriodSerializer):
    job_id = serializers.UUIDField()
    job_number = serializers.IntegerField(source="job.job_number")
    location_name = serializers.CharField(source="job.location.name")
    technician_id = serializers.UUIDField(source="job.technician_id", allow_null=True)
    technician_name = serializers.CharField(
        source="job.technician.display_name", allow_null=True
    )
