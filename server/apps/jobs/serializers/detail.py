from rest_framework import serializers

from apps.catalog.models import CategoryGroup
from apps.common.fields import EnumField, MoneyField, TaxRateField
from apps.common.requests import get_user
from apps.common.roles import Role
from apps.files.serializers import FileUrlField, PhotoSerializer
from apps.jobs.enums import (
    DispatchHoldReason,
    DispatchReason,
    JobAction,
    JobEventKind,
    JobParty,
    JobStatus,
    NextStep,
    ReturnReason,
    Urgency,
)
from apps.jobs.serializers.appointments import AppointmentSerializer, PeriodSerializer
from apps.jobs.serializers.priced_documents import (
    InvoiceBasisSerializer,
    InvoiceSerializer,
    LineSerializer,
    QuoteSerializer,
)
from apps.vendors.models import Vendor
from apps.vendors.serializers import RatesSerializer, VendorRatingSerializer


class JobLocationSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="location.id")
    name = serializers.CharField(source="location.name")
    street = serializers.CharField(source="location.street")
    city = serializers.CharField(source="location.city")
    postcode = serializers.CharField(source="location.postcode")
    timezone = serializers.CharField(source="location.timezone")
    phone = serializers.CharField()
    access_notes = serializers.CharField()


class JobCategorySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    slug = serializers.CharField()
    name = serializers.CharField()
    group = EnumField(CategoryGroup)
    icon = serializers.CharField()
    is_repair = serializers.BooleanField()


class JobEquipmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    area = serializers.CharField()
    make = serializers.CharField()
    model = serializers.CharField()
    serial = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # A declared attribute named `label` would clash with `Field.label`.
        return {**super().get_fields(), "label": serializers.CharField()}


class JobVendorSerializer(VendorRatingSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    phone = serializers.CharField()
    payment_instructions = serializers.SerializerMethodField()

    def get_payment_instructions(self, vendor: Vendor) -> str:
        """Empty for a technician."""
        user = get_user(self.context["request"])
        return "" if user.is_technician else vendor.payment_instructions


class ContactSerializer(serializers.Serializer):
    name = serializers.CharField()
    phone = serializers.CharField()


class DeciderSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    phone = serializers.CharField()


class JobEventSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    kind = EnumField(JobEventKind)
    at = serializers.DateTimeField(source="created_at")
    occurred_at = serializers.DateTimeField(
        allow_null=True,
        help_text="When a visit started or finished, if its report gave the time.",
    )
    actor_id = serializers.UUIDField(allow_null=True)
    actor_name = serializers.CharField()
    actor_role = EnumField(Role, allow_null=True)
    vendor_name = serializers.CharField(allow_null=True)
    technician_id = serializers.UUIDField(allow_null=True)
    technician_name = serializers.CharField(
        allow_null=True,
        help_text="The job's technician after the event, or else the one it removed.",
    )
    note = serializers.CharField()
    amount = MoneyField(allow_null=True)
    visit_start = serializers.DateTimeField(
        allow_null=True, help_text="For `arrival_estimate_sent`, the estimate."
    )
    parts_expected_on = serializers.DateField(allow_null=True)
    is_repair_quote = serializers.BooleanField(
        help_text="Whether a `change_order_submitted` follows an approved call-out."
    )
    urgency = EnumField(Urgency, allow_null=True)
    dispatch_reason = EnumField(
        DispatchReason,
        allow_null=True,
        help_text="For a `vendor_assigned` that a rule made. Null for a vendor.",
    )
    advance_approver_name = serializers.CharField(
        allow_null=True,
        help_text="For a `quote_auto_approved` under the emergency limit: the owner "
        "who set it. Null for a vendor.",
    )


class JobDetailSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="job.id")
    job_number = serializers.IntegerField(source="job.job_number")
    org_id = serializers.UUIDField(source="job.organisation_id")
    organisation_name = serializers.CharField(source="job.organisation.name")
    location_id = serializers.UUIDField(source="job.location_id")
    location = JobLocationSerializer()
    category_id = serializers.UUIDField(source="job.category_id")
    category = JobCategorySerializer(source="job.category")
    equipment_id = serializers.UUIDField(source="job.equipment_id", allow_null=True)
    equipment = JobEquipmentSerializer(source="job.equipment", allow_null=True)
    description = serializers.CharField(source="job.description")
    urgency = EnumField(Urgency, source="job.urgency")
    photo_urls = serializers.ListField(source="photos", child=FileUrlField())
    photos = PhotoSerializer(many=True)
    preferred_windows = PeriodSerializer(source="job.preferred_windows", many=True)
    plan_id = serializers.UUIDField(source="job.plan_id", allow_null=True)
    due_date = serializers.DateField(source="job.due_date", allow_null=True)
    created_by = serializers.UUIDField(source="job.created_by_id", allow_null=True)
    author = ContactSerializer(allow_null=True)
    created_at = serializers.DateTimeField(source="job.created_at")
    updated_at = serializers.DateTimeField(source="job.updated_at")

    status = EnumField(JobStatus, source="job.status")
    next_step = EnumField(NextStep, source="job.next_step")
    is_repair_quote_pending = serializers.BooleanField(
        source="job.is_repair_quote_pending"
    )
    waits_for = EnumField(JobParty, source="job.waits_for")
    is_waiting_for_me = serializers.BooleanField(
        help_text="Whether the caller's permissions and limit cover `nextStep`."
    )
    waits_for_contact = ContactSerializer(
        allow_null=True,
        help_text="Only for an emergency, or work unconfirmed for 3 days.",
    )
    deciders = DeciderSerializer(
        many=True,
        help_text="Up to 3 members who can approve or pay what is pending. Empty if "
        "the caller can, or is not a member of the restaurant.",
    )
    waiting_since = serializers.DateTimeField(source="job.waiting_since")
    stalls_at = serializers.DateTimeField(source="job.stalls_at", allow_null=True)
    support_phone = serializers.CharField()
    allowed_actions = serializers.ListField(child=EnumField(JobAction))
    can_send_call_out = serializers.BooleanField()
    is_vendor_unresponsive = serializers.BooleanField(
        help_text="Whether an emergency has gone unaccepted for 15 minutes."
    )
    return_reason = EnumField(ReturnReason, source="job.return_reason", allow_null=True)
    return_note = serializers.CharField()
    dispatch_hold_reason = EnumField(
        DispatchHoldReason, allow_null=True, help_text="Null except for a coordinator."
    )
    claimed_by_id = serializers.UUIDField(
        source="claimed_by.id",
        allow_null=True,
        help_text="Null except for a coordinator.",
    )
    claimed_by_name = serializers.CharField(
        source="claimed_by.name",
        allow_null=True,
        help_text="Null except for a coordinator.",
    )
    follow_up_at = serializers.DateTimeField(
        allow_null=True, help_text="Null except for a coordinator."
    )
    visit_start = serializers.DateTimeField(source="job.visit_start", allow_null=True)
    visit_end = serializers.DateTimeField(source="job.visit_end", allow_null=True)
    expected_arrival_at = serializers.DateTimeField(
        source="job.expected_arrival_at", allow_null=True
    )
    arrival_estimate_sent_at = serializers.DateTimeField(
        source="job.arrival_estimate_sent_at", allow_null=True
    )
    parts_expected_on = serializers.DateField(
        source="job.parts_expected_on", allow_null=True
    )
    work_finished_at = serializers.DateTimeField(
        source="job.work_finished_at", allow_null=True
    )
    completed_at = serializers.DateTimeField(source="job.completed_at", allow_null=True)
    is_unrepaired = serializers.BooleanField(source="job.is_unrepaired")
    replacement_job_id = serializers.UUIDField(
        allow_null=True,
        help_text="The job that `replacesVendor` created. Null for a vendor.",
    )
    is_no_charge = serializers.BooleanField(source="job.is_no_charge")
    rating = serializers.IntegerField(allow_null=True)

    vendor_id = serializers.UUIDField(source="job.vendor_id", allow_null=True)
    vendor = JobVendorSerializer(source="job.assignment.vendor", allow_null=True)
    technician_id = serializers.UUIDField(source="job.technician_id", allow_null=True)
    technician_name = serializers.CharField(
        source="job.technician.display_name", allow_null=True
    )
    technician_phone = serializers.CharField(
        source="job.technician_phone",
        help_text="The technician's phone while the job is open, or else the vendor's. "
        "Empty without a vendor.",
    )
    acceptance_deadline = serializers.DateTimeField(
        source="job.acceptance_deadline", allow_null=True
    )
    accepted_at = serializers.DateTimeField(source="job.accepted_at", allow_null=True)
    rate_card = RatesSerializer(source="job.assignment", allow_null=True)
    currency = serializers.CharField(source="job.organisation.currency")
    tax_rate = TaxRateField(source="job.location.tax_rate")
    is_labour_taxed = serializers.BooleanField(source="job.location.is_labour_taxed")
    amount = MoneyField(allow_null=True)
    default_lines = LineSerializer(many=True)
    invoice_basis = InvoiceBasisSerializer(
        allow_null=True,
        help_text="What an invoice is checked against. Null until a visit finishes.",
    )

    quotes = QuoteSerializer(many=True)
    invoices = InvoiceSerializer(many=True)
    appointments = AppointmentSerializer(many=True)
    events = JobEventSerializer(many=True)
