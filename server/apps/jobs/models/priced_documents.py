from dataclasses import dataclass, replace
from datetime import datetime
from typing import TYPE_CHECKING

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from apps.accounts.models import User, get_display_name
from apps.common.access import JOB_RECORD_PATHS, RestrictedQuerySet
from apps.common.models import BaseModel
from apps.files.models import Upload
from apps.jobs.enums import InvoiceStatus, QuoteStatus
from apps.jobs.models.appointment import Appointment
from apps.jobs.models.assignment import Assignment
from apps.jobs.models.invoice_snapshot import InvoiceSnapshot
from apps.jobs.models.job import Job
from apps.jobs.pricing.lines import Line
from apps.vendors.models import Vendor

if TYPE_CHECKING:
    from apps.payments.models import PaymentAttempt

DEFAULT_NUMBER_PREFIX = "PL-"
# The limit of a bill number in QuickBooks.
MAX_NUMBER_LENGTH = 21


class PricedDocument(BaseModel):
    """The base of Quote and Invoice. Lines and totals are immutable."""

    assignment = models.ForeignKey(
        Assignment, models.PROTECT, related_name="+", db_index=False
    )
    created_by = models.ForeignKey(
        User, models.PROTECT, related_name="+", db_index=False
    )
    client_id = models.UUIDField(null=True)
    # Lines are only ever read with their document, so they need no table.
    stored_lines = models.JSONField(encoder=DjangoJSONEncoder)
    subtotal = models.DecimalField(max_digits=12, decimal_places=2)
    tax_rate = models.DecimalField(max_digits=6, decimal_places=5)
    is_labour_taxed = models.BooleanField(default=True, db_default=True)
    tax = models.DecimalField(max_digits=12, decimal_places=2)
    total = models.DecimalField(max_digits=12, decimal_places=2)

    class Meta:
        abstract = True

    @property
    def lines(self) -> list[Line]:
        return [Line.from_dict(values) for values in self.stored_lines]


class Quote(PricedDocument):
    job = models.ForeignKey(Job, models.PROTECT, related_name="quotes")
    status = models.CharField(
        max_length=10, choices=QuoteStatus, default=QuoteStatus.PENDING
    )
    # For a change order: the quote that was approved when it was sent.
    base_quote = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="+", db_index=False
    )
    # For a call-out: the arrival window that approval confirms.
    call_out_appointment = models.ForeignKey(
        Appointment, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # Null with `decided_at` set means an automatic approval.
    decided_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    decided_at = models.DateTimeField(null=True)
    decline_reason = models.TextField(blank=True)
    diagnosis = models.TextField(blank=True, default="", db_default="")
    photo_count = models.PositiveSmallIntegerField(default=0, db_default=0)
    # Counted from the job's `work_finished_at`.
    guarantee_days = models.PositiveSmallIntegerField(null=True)

    access_paths = JOB_RECORD_PATHS
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["job", "status"],
                condition=models.Q(
                    status__in=[QuoteStatus.PENDING, QuoteStatus.APPROVED]
                ),
                name="quote_one_pending_one_approved",
            )
        ]

    @property
    def is_auto_approved(self) -> bool:
        return self.decided_at is not None and self.decided_by_id is None

    @property
    def is_call_out(self) -> bool:
        return self.call_out_appointment_id is not None


@dataclass(frozen=True)
class PaymentNotice:
    sent_at: datetime
    sender_name: str
    reference: str


class Invoice(PricedDocument, InvoiceSnapshot):
    job = models.ForeignKey(Job, models.PROTECT, related_name="invoices")
    vendor = models.ForeignKey(Vendor, models.PROTECT, related_name="+", db_index=False)
    invoice_number = models.CharField(max_length=MAX_NUMBER_LENGTH, default="")
    # `normalize_text(invoice_number)`.
    normalized_number = models.TextField(default="")
    # False for a default number, and for one that a revision kept.
    has_new_number = models.BooleanField(default=False)
    # Dates at the location. A revision is issued anew, so its terms start again.
    issued_on = models.DateField()
    service_date = models.DateField()
    due_on = models.DateField()
    # The vendor's own PDF.
    document = models.ForeignKey(
        Upload, models.PROTECT, null=True, related_name="invoices"
    )
    status = models.CharField(
        max_length=10, choices=InvoiceStatus, default=InvoiceStatus.SUBMITTED
    )
    is_flagged = models.BooleanField(default=False)
    dispute_note = models.TextField(blank=True)
    # Never shown to the vendor.
    approval_note = models.TextField(blank=True)
    approved_at = models.DateTimeField(null=True)
    # The payer's notice that a check or transfer was sent.
    payment_sent_at = models.DateTimeField(null=True)
    payment_sent_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    payment_sent_reference = models.CharField(
        max_length=200, blank=True, default="", db_default=""
    )
    paid_at = models.DateTimeField(null=True)
    payment_ref = models.CharField(max_length=200, blank=True)
    # True while the invoice is paid by a check or transfer.
    is_payment_recorded = models.BooleanField(default=False, db_default=False)
    # The location's date of the last reminder. Earlier reminder dates are skipped.
    reminded_on = models.DateField(null=True)
    waived_at = models.DateTimeField(null=True)
    superseded_at = models.DateTimeField(null=True)

    access_paths = replace(JOB_RECORD_PATHS, technician=None)
    objects = RestrictedQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["job"],
                condition=models.Q(superseded_at__isnull=True),
                name="invoice_one_current",
            ),
            models.UniqueConstraint(
                fields=["vendor", "normalized_number"],
                condition=models.Q(superseded_at__isnull=True),
                name="invoice_number_unique",
            ),
        ]
        indexes = [
            models.Index(
                fields=["vendor", "created_at"],
                condition=models.Q(has_new_number=True),
                name="invoice_new_numbers",
            )
        ]

    @property
    def has_default_number(self) -> bool:
        return self.invoice_number.startswith(DEFAULT_NUMBER_PREFIX)

    @property
    def payment_terms_days(self) -> int:
        return (self.due_on - self.issued_on).days

    @property
    def has_payment_notice(self) -> bool:
        return self.status == InvoiceStatus.APPROVED and bool(self.payment_sent_at)

    @property
    def payment_notice(self) -> PaymentNotice | None:
        if not (self.has_payment_notice and self.payment_sent_at):
            return None
        assert self.payment_sent_by, f"invoice {self.id} has no payment_sent_by"
        return PaymentNotice(
            sent_at=self.payment_sent_at,
            sender_name=get_display_name(self.payment_sent_by.name),
            reference=self.payment_sent_reference,
        )

    def find_pending_attempt(self) -> "PaymentAttempt | None":
        """Return the card payment whose outcome is not known yet, if there is one."""
        if self.status != InvoiceStatus.APPROVED:
            return None
        return self.payment_attempts.filter(resolved_at=None).first()
