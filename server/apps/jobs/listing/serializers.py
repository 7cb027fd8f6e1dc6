from typing import Any

from rest_framework import serializers

from apps.accounts.models import get_optional_display_name
from apps.common.fields import DateTimeInputField, EnumField, MoneyField
from apps.jobs.enums import (
    AppointmentStage,
    DispatchHoldReason,
    JobParty,
    JobStatus,
    NextStep,
    ReturnReason,
    Urgency,
)
from apps.jobs.listing.enums import JobOrdering
from apps.jobs.listing.filters import JobFilterSet
from apps.jobs.listing.rows import serialize_job_summary
from apps.jobs.serializers.appointments import PeriodSerializer
from apps.jobs.serializers.priced_documents import ApplicableRateSerializer

TECHNICIAN_PHONE_HELP_TEXT = (
    "The technician's phone while the job is open, or else the vendor's."
)


class JobQuerySerializer(JobFilterSet):
    updated_since = DateTimeInputField(required=False)
    ordering = EnumField(JobOrdering, default=JobOrdering.NEWEST.value)


# The fields only declare the schema. `serialize_job_summary` builds the values.
class JobSummarySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job_number = serializers.IntegerField()
    status = EnumField(JobStatus)
    next_step = EnumField(NextStep)
    is_repair_quote_pending = serializers.BooleanField(
        help_text="Whether the pending change order follows an approved call-out."
    )
    waits_for = EnumField(JobParty, read_only=True)
    is_waiting_for_me = serializers.BooleanField(
        help_text="Whether the caller's permissions and limit cover `nextStep`."
    )
    urgency = EnumField(Urgency)
    description = serializers.CharField()
    org_id = serializers.UUIDField()
    organisation_name = serializers.CharField()
    currency = serializers.CharField()
    location_id = serializers.UUIDField()
    location_name = serializers.CharField()
    street = serializers.CharField(help_text="Empty except for a coordinator.")
    city = serializers.CharField()
    postcode = serializers.CharField()
    timezone = serializers.CharField()
    category_id = serializers.UUIDField()
    category_name = serializers.CharField()
    equipment_id = serializers.UUIDField(allow_null=True)
    equipment_label = serializers.CharField(allow_null=True)
    vendor_id = serializers.UUIDField(allow_null=True)
    vendor_name = serializers.CharField(allow_null=True)
    technician_id = serializers.UUIDField(allow_null=True)
    technician_name = serializers.CharField(allow_null=True)
    technician_phone = serializers.CharField(help_text=TECHNICIAN_PHONE_HELP_TEXT)
    hourly_rate = MoneyField(allow_null=True)
    applicable_rate = ApplicableRateSerializer(
        allow_null=True,
        read_only=True,
        help_text="The hourly rate at which the visit is expected to start. "
        "Null without a vendor, and once work has started.",
    )
    trip_fee = MoneyField(allow_null=True)
    plan_id = serializers.UUIDField(allow_null=True)
    due_date = serializers.DateField(allow_null=True)
    photo_count = serializers.IntegerField()
    preferred_windows = PeriodSerializer(many=True)
    acceptance_deadline = serializers.DateTimeField(allow_null=True)
    waiting_since = serializers.DateTimeField()
    stalls_at = serializers.DateTimeField(allow_null=True)
    return_reason = EnumField(ReturnReason, allow_null=True)
    return_note = serializers.CharField(source="queue_note")
    dispatch_hold_reason = EnumField(
        DispatchHoldReason, allow_null=True, help_text="Null except for a coordinator."
    )
    claimed_by_id = serializers.UUIDField(
        source="claimant_id",
        allow_null=True,
        help_text="Null except for a coordinator.",
    )
    claimed_by_name = serializers.CharField(
        source="claimant_name",
        allow_null=True,
        help_text="Null except for a coordinator.",
    )
    follow_up_at = serializers.DateTimeField(
        source="follow_up_time",
        allow_null=True,
        help_text="Null except for a coordinator.",
    )
    visit_start = serializers.DateTimeField(allow_null=True)
    visit_end = serializers.DateTimeField(allow_null=True)
    expected_arrival_at = serializers.DateTimeField(allow_null=True)
    parts_expected_on = serializers.DateField(allow_null=True)
    amount = MoneyField(source="visible_amount", allow_null=True)
    is_no_charge = serializers.BooleanField()
    is_unrepaired = serializers.BooleanField()
    unread_message_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()

    def to_representation(self, instance: dict[str, Any]) -> dict[str, Any]:
        return serialize_job_summary(instance)


class JobPageSerializer(serializers.Serializer):
    results = JobSummarySerializer(many=True)
    next = serializers.URLField(allow_null=True)
    removed_ids = serializers.ListField(
        child=serializers.UUIDField(),
        help_text="With updatedSince: jobs that are no longer visible or no longer "
        "match the filters.",
    )
    synced_at = serializers.DateTimeField(
        help_text="The first page's value is the next call's updatedSince."
    )


class JobCountsSerializer(serializers.Serializer):
    unassigned_count = serializers.IntegerField()
    awaiting_count = serializers.IntegerField()
    stalled_count = serializers.IntegerField()
    vendor_action_count = serializers.IntegerField()


class VisitSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    job_number = serializers.IntegerField()
    job_updated_at = serializers.DateTimeField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    stage = EnumField(AppointmentStage)
    early_until = serializers.DateTimeField(
        help_text="A start before this time is early, and notifies the restaurant."
    )
    expected_arrival_at = serializers.DateTimeField(
        allow_null=True, help_text="Null unless the technician is on the way."
    )
    started_at = serializers.DateTimeField(allow_null=True)
    finished_at = serializers.DateTimeField(allow_null=True)
    is_work_finished = serializers.BooleanField()
    technician_id = serializers.UUIDField(
        source="technician_user_id",
        allow_null=True,
        help_text="The job's technician, or who made the visit once it has finished.",
    )
    technician_name = serializers.SerializerMethodField()
    technician_phone = serializers.CharField(help_text=TECHNICIAN_PHONE_HELP_TEXT)
    parts_expected_on = serializers.DateField(allow_null=True)
    return_visit_note = serializers.CharField(
        allow_null=True,
        help_text="For an unfinished return visit: the previous visit's note, or why "
        "the restaurant reported the work as not fixed.",
    )
    urgency = EnumField(Urgency)
    due_date = serializers.DateField(allow_null=True)
    category_id = serializers.UUIDField()
    category_name = serializers.CharField()
    equipment_id = serializers.UUIDField(allow_null=True)
    equipment_label = serializers.CharField(allow_null=True)
    vendor_name = serializers.CharField()
    organisation_name = serializers.CharField()
    location_id = serializers.UUIDField()
    location_name = serializers.CharField()
    street = serializers.CharField()
    city = serializers.CharField()
    postcode = serializers.CharField()
    timezone = serializers.CharField()
    phone = serializers.CharField()
    access_notes = serializers.CharField()

    def get_technician_name(self, row: dict[str, Any]) -> str | None:
        return get_optional_display_name(row["technician_name"])
