from rest_framework import serializers

from apps.catalog.models import CategoryGroup
from apps.common.fields import EnumField, MoneyField, TaxRateField
from apps.common.roles import Role
from apps.jobs.enums import (
    JobAction,
    JobEventKind,
    JobParty,
    JobStatus,
    NextStep,
    ReturnReason,
    Urgency,
)
from apps.jobs.serializers.appointments import AppointmentSerializer, PeriodSerializer
from apps.jobs.serializers.files import PhotosField
from apps.jobs.serializers.priced_documents import (
    InvoiceSerializer,
    LineSerializer,
    QuoteSerializer,
)
from apps.vendors.serializers import RatesSerializer


class JobLocationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    street = serializers.CharField()
    city = serializers.CharField()
    postcode = serializers.CharField()
    timezone = serializers.CharField()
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


class JobVendorSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    phone = serializers.CharField()
    rating = serializers.FloatField()
    rating_count = serializers.IntegerField()
    payment_instructions = serializers.CharField()


class ContactSerializer(serializers.Serializer):
    name = serializers.CharField()
    phone = serializers.CharField()


class JobEventSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job_id = serializers.UUIDField()
    kind = EnumField(JobEventKind)
    at = serializers.DateTimeField(source="created_at")
    actor_id = serializers.UUIDField(allow_null=True)
    actor_name = serializers.CharField()
    actor_role = EnumField(Role, allow_null=True)
    vendor_name = serializers.CharField(allow_null=True)
    note = serializers.CharField()
    amount = MoneyField(allow_null=True)
    visit_start = serializers.DateTimeField(allow_null=True)
    urgency = EnumField(Urgency, allow_null=True)


class JobDetailSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    job_number = serializers.IntegerField()
    org_id = serializers.UUIDField(source="organisation_id")
    organisation_name = serializers.CharField(source="organisation.name")
    location_id = serializers.UUIDField()
    location = JobLocationSerializer()
    category_id = serializers.UUIDField()
    category = JobCategorySerializer()
    equipment_id = serializers.UUIDField(allow_null=True)
    equipment = JobEquipmentSerializer(allow_null=True)
    description = serializers.CharField()
    urgency = EnumField(Urgency)
    photo_urls = serializers.ListField(child=serializers.URLField())
    photos = PhotosField()
    preferred_windows = PeriodSerializer(many=True)
    plan_id = serializers.UUIDField(allow_null=True)
    due_date = serializers.DateField(allow_null=True)
    created_by = serializers.UUIDField(source="created_by_id", allow_null=True)
    author = ContactSerializer(allow_null=True)
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()

    status = EnumField(JobStatus)
    next_step = EnumField(NextStep)
    waits_for = EnumField(JobParty)
    waits_for_contact = ContactSerializer(
        allow_null=True, help_text="Only for an emergency."
    )
    waiting_since = serializers.DateTimeField()
    stalls_at = serializers.DateTimeField(allow_null=True)
    support_phone = serializers.CharField()
    allowed_actions = serializers.ListField(child=EnumField(JobAction))
    can_send_call_out = serializers.BooleanField()
    return_reason = EnumField(ReturnReason, allow_null=True)
    return_note = serializers.CharField()
    visit_start = serializers.DateTimeField(allow_null=True)
    visit_end = serializers.DateTimeField(allow_null=True)
    completed_at = serializers.DateTimeField(allow_null=True)
    is_unrepaired = serializers.BooleanField()
    is_no_charge = serializers.BooleanField()
    rating = serializers.IntegerField(allow_null=True)

    vendor_id = serializers.UUIDField(allow_null=True)
    vendor = JobVendorSerializer(allow_null=True)
    acceptance_deadline = serializers.DateTimeField(allow_null=True)
    accepted_at = serializers.DateTimeField(allow_null=True)
    rate_card = RatesSerializer(allow_null=True)
    currency = serializers.CharField(source="organisation.currency")
    tax_rate = TaxRateField(source="location.tax_rate")
    amount = MoneyField(allow_null=True)
    default_lines = LineSerializer(many=True)

    quotes = QuoteSerializer(many=True)
    invoices = InvoiceSerializer(many=True)
    appointments = AppointmentSerializer(many=True)
    events = JobEventSerializer(many=True)
