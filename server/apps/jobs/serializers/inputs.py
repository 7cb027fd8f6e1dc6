from datetime import timedelta
from decimal import Decimal
from typing import Any

from django.db import models
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from apps.common.edits import ExpectedValuesField
from apps.common.fields import (
    DateInputField,
    DateTimeInputField,
    EnumField,
    MoneyInputField,
)
from apps.common.money import MAX_AMOUNT
from apps.common.text import normalize_text
from apps.jobs.enums import LineKind, Urgency
from apps.jobs.models.priced_documents import MAX_NUMBER_LENGTH
from apps.jobs.periods import Period
from apps.jobs.pricing.lines import Line

MAX_PHOTO_COUNT = 6
MAX_CERTIFICATE_COUNT = 3
MAX_SLOT_COUNT = 5
MAX_WINDOW_COUNT = 10
MAX_LINE_COUNT = 100
MAX_NOTE_LENGTH = 1000
MAX_GUARANTEE_DAYS = 3650
# Long enough for one appointment that spans a week's nights.
MAX_PERIOD_DURATION = timedelta(days=8)


class AssignmentDecision(models.TextChoices):
    ACCEPT = "accept"
    REJECT = "reject"


class QuoteDecision(models.TextChoices):
    APPROVE = "approve"
    DECLINE = "decline"


class CompletionDecision(models.TextChoices):
    CONFIRM = "confirm"
    REJECT = "reject"


class InvoiceDecision(models.TextChoices):
    APPROVE = "approve"
    DISPUTE = "dispute"


class NoteField(serializers.CharField):
    """A reason or note. The action's service decides whether it may be blank."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NOTE_LENGTH, allow_blank=True, **kwargs)


class UploadIdsField(serializers.ListField):
    child = serializers.UUIDField()
    default_error_messages = {"max_length": _("Attach {max_length} files at most.")}


class PeriodInputSerializer(serializers.Serializer):
    start = DateTimeInputField()
    end = DateTimeInputField()

    def validate(self, attrs: dict[str, Any]) -> Period:
        # PATCH makes the fields of a nested serializer optional too.
        if attrs.keys() != {"start", "end"}:
            raise serializers.ValidationError(_("Give both a start and an end."))
        period = Period(**attrs)
        if period.end <= period.start:
            raise serializers.ValidationError(_("The end must be after the start."))
        if period.duration > MAX_PERIOD_DURATION:
            raise serializers.ValidationError(_("A time can span 8 days at most."))
        return period


class LineInputSerializer(serializers.Serializer):
    kind = EnumField(LineKind)
    description = serializers.CharField(max_length=200)
    qty = serializers.DecimalField(
        max_digits=6, decimal_places=2, min_value=Decimal("0.01")
    )
    unit_price = MoneyInputField(
        min_value=-MAX_AMOUNT,
        help_text="Negative only on an `other` line, for a discount or credit.",
    )
    is_after_hours = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> Line:
        if attrs["unit_price"] < 0 and attrs["kind"] != LineKind.OTHER:
            message = _("Enter 0 or more. A discount goes on an Other line.")
            raise serializers.ValidationError({"unit_price": message})
        if attrs["kind"] != LineKind.LABOUR:
            attrs["is_after_hours"] = False
        return Line(**attrs)


class RequestInputSerializer(serializers.Serializer):
    category_id = serializers.UUIDField()
    equipment_id = serializers.UUIDField(required=False, allow_null=True)
    description = serializers.CharField(
        min_length=10,
        max_length=1000,
        error_messages={
            "min_length": _("Describe the problem in at least 10 characters."),
            "max_length": _("Describe the problem in at most 1,000 characters."),
        },
    )
    photo_ids = UploadIdsField(required=False, max_length=MAX_PHOTO_COUNT)
    preferred_windows = serializers.ListSerializer[Period](
        child=PeriodInputSerializer(), required=False, max_length=MAX_WINDOW_COUNT
    )


class JobInputSerializer(RequestInputSerializer):
    client_id = serializers.UUIDField(required=False)
    location_id = serializers.UUIDField()
    urgency = EnumField(Urgency)
    recommendation_id = serializers.UUIDField(required=False, allow_null=True)
    unverified_equipment_id = serializers.UUIDField(
        required=False,
        help_text="Replaces a null `equipmentId` if it is in use at the location.",
    )


class UrgencyInputSerializer(serializers.Serializer):
    urgency = EnumField(Urgency)
    expected_values = ExpectedValuesField("urgency")


class ReasonInputSerializer(serializers.Serializer):
    reason = NoteField()


class AssignmentInputSerializer(serializers.Serializer):
    vendor_id = serializers.UUIDField()


class ReplacementInputSerializer(AssignmentInputSerializer):
    reason = NoteField()


class ReassignmentInputSerializer(ReasonInputSerializer):
    expected_values = ExpectedValuesField("vendor_id")


class AssignmentDecisionInputSerializer(serializers.Serializer):
    decision = EnumField(AssignmentDecision)
    reason = NoteField(required=False)


class TechnicianInputSerializer(serializers.Serializer):
    user_id = serializers.UUIDField(
        source="technician_id",
        allow_null=True,
        help_text="Any user of the job's vendor. Null removes the technician.",
    )
    expected_values = ExpectedValuesField("technician_id")


class CallOutQuerySerializer(serializers.Serializer):
    date = DateInputField(
        required=False, help_text="Lists the windows of this day at the location."
    )


class CallOutInputSerializer(serializers.Serializer):
    arrival_window = PeriodInputSerializer()


class LinesInputSerializer(serializers.Serializer):
    client_id = serializers.UUIDField(required=False)
    lines = serializers.ListSerializer[Line](
        child=LineInputSerializer(),
        min_length=1,
        max_length=MAX_LINE_COUNT,
        error_messages={
            "min_length": _("Add at least one line."),
            "max_length": _("Use {max_length} lines at most."),
        },
    )
    expected_values = ExpectedValuesField(
        "latest_quote_id", "approved_quote_id", "latest_invoice_id"
    )


class QuoteInputSerializer(LinesInputSerializer):
    diagnosis = serializers.CharField(required=False, allow_blank=True, max_length=2000)
    photo_ids = UploadIdsField(
        required=False,
        max_length=MAX_PHOTO_COUNT,
        help_text="The caller's uploads, or photos of the vendor's quotes and visits "
        "on this job.",
    )
    guarantee_days = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_GUARANTEE_DAYS,
        help_text="0 for none. A change order defaults to the approved quote's.",
    )


class InvoiceInputSerializer(LinesInputSerializer):
    invoice_number = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_NUMBER_LENGTH,
        help_text="By default the revised invoice's number, or else `PL-<job number>`.",
    )
    document_id = serializers.UUIDField(
        required=False,
        help_text="The caller's uploaded PDF, or that of the job's earlier invoice. "
        "A revision has no PDF unless it names one.",
    )

    def validate_invoice_number(self, value: str) -> str:
        # Pasted text can hold line breaks and invisible characters.
        words = ("".join(filter(str.isprintable, word)) for word in value.split())
        number = " ".join(filter(None, words))
        if number and not any(map(str.isalnum, normalize_text(number))):
            raise serializers.ValidationError(_("Include a letter or a digit."))
        return number


class QuoteDecisionInputSerializer(serializers.Serializer):
    quote_id = serializers.UUIDField()
    decision = EnumField(QuoteDecision)
    reason = NoteField(required=False)
    replaces_vendor = serializers.BooleanField(
        required=False,
        help_text="With `decline`: returns a `quoted` job to the queue. For a repair "
        "quote, closes the job unrepaired and creates its `replacementJobId`.",
    )


class SlotsInputSerializer(serializers.Serializer):
    slots = serializers.ListSerializer[Period](
        child=PeriodInputSerializer(),
        min_length=1,
        max_length=MAX_SLOT_COUNT,
        error_messages={
            "min_length": _("Offer at least one time."),
            "max_length": _("Offer {max_length} times at most."),
        },
    )
    expected_values = ExpectedValuesField("slots")


class OverlapQuerySerializer(serializers.Serializer):
    start = DateTimeInputField()
    end = DateTimeInputField()
    is_same_technician_only = serializers.BooleanField(
        default=False,
        help_text="Lists only the visits of the job's technician. If that is the "
        "caller or nobody, they are the caller's and the unassigned ones.",
    )


class RescheduleInputSerializer(ReasonInputSerializer):
    appointment_id = serializers.UUIDField(required=False)


class MissedVisitInputSerializer(serializers.Serializer):
    note = NoteField(required=False)


class ArrivalEstimateInputSerializer(serializers.Serializer):
    expected_arrival_at = DateTimeInputField(help_text="Within the next 24 hours.")


class VisitStartInputSerializer(serializers.Serializer):
    occurred_at = DateTimeInputField(
        required=False,
        help_text="The time on the phone: from the acceptance to 5 minutes ahead.",
    )


class VisitReportInputSerializer(VisitStartInputSerializer):
    note = serializers.CharField(
        max_length=2000, error_messages={"blank": _("Describe what you did.")}
    )
    is_work_finished = serializers.BooleanField()
    parts_expected_on = DateInputField(
        required=False, help_text="Only when `isWorkFinished` is false."
    )
    photo_ids = UploadIdsField(required=False, max_length=MAX_PHOTO_COUNT)
    certificate_ids = UploadIdsField(required=False, max_length=MAX_CERTIFICATE_COUNT)


class VisitTimeInputSerializer(serializers.Serializer):
    worked_period = PeriodInputSerializer()
    expected_values = ExpectedValuesField("worked_period")


class CompletionDecisionInputSerializer(serializers.Serializer):
    decision = EnumField(CompletionDecision)
    reason = NoteField(required=False)


class InvoiceDecisionInputSerializer(serializers.Serializer):
    invoice_id = serializers.UUIDField()
    decision = EnumField(InvoiceDecision)
    note = NoteField(required=False)
    expected_values = ExpectedValuesField("needs_review")


class RatingInputSerializer(serializers.Serializer):
    rating = serializers.IntegerField(min_value=1, max_value=5)
    note = NoteField(required=False)
