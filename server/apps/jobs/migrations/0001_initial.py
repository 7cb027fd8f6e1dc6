import uuid

import django.core.serializers.json
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Appointment",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, editable=False
                    ),
                ),
                ("start", models.DateTimeField()),
                ("end", models.DateTimeField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("proposed", "Proposed"),
                            ("confirmed", "Confirmed"),
                            ("rescheduled", "Rescheduled"),
                            ("missed", "Missed"),
                        ],
                        default="proposed",
                        max_length=11,
                    ),
                ),
                ("withdrawn_at", models.DateTimeField(null=True)),
                ("started_at", models.DateTimeField(null=True)),
                ("finished_at", models.DateTimeField(null=True)),
                ("is_time_edited", models.BooleanField(default=False)),
                ("work_note", models.TextField(blank=True)),
                ("is_work_finished", models.BooleanField(default=False)),
            ],
        ),
        migrations.CreateModel(
            name="Assignment",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, editable=False
                    ),
                ),
                ("hourly_rate", models.DecimalField(decimal_places=2, max_digits=10)),
                (
                    "after_hours_rate",
                    models.DecimalField(decimal_places=2, max_digits=10),
                ),
                ("trip_fee", models.DecimalField(decimal_places=2, max_digits=10)),
                ("currency", models.CharField(max_length=3)),
                ("acceptance_deadline", models.DateTimeField()),
                ("accepted_at", models.DateTimeField(null=True)),
                ("ended_at", models.DateTimeField(null=True)),
                (
                    "end_reason",
                    models.CharField(
                        choices=[
                            ("rejected", "Rejected"),
                            ("expired", "Expired"),
                            ("unassigned", "Unassigned"),
                        ],
                        max_length=10,
                        null=True,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Attachment",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, editable=False
                    ),
                ),
                (
                    "purpose",
                    models.CharField(
                        choices=[
                            ("request_photo", "Request Photo"),
                            ("visit_photo", "Visit Photo"),
                            ("certificate", "Certificate"),
                        ],
                        max_length=13,
                    ),
                ),
                ("position", models.PositiveSmallIntegerField(default=0)),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Invoice",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, editable=False
                    ),
                ),
                ("client_id", models.UUIDField(null=True)),
                (
                    "stored_lines",
                    models.JSONField(
                        encoder=django.core.serializers.json.DjangoJSONEncoder
                    ),
                ),
                ("subtotal", models.DecimalField(decimal_places=2, max_digits=12)),
                ("tax_rate", models.DecimalField(decimal_places=5, max_digits=6)),
                ("tax", models.DecimalField(decimal_places=2, max_digits=12)),
                ("total", models.DecimalField(decimal_places=2, max_digits=12)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("approved", "Approved"),
                            ("disputed", "Disputed"),
                            ("paid", "Paid"),
                        ],
                        default="submitted",
                        max_length=10,
                    ),
                ),
                ("is_flagged", models.BooleanField(default=False)),
                ("dispute_note", models.TextField(blank=True)),
                ("approval_note", models.TextField(blank=True)),
                ("approved_at", models.DateTimeField(null=True)),
                ("paid_at", models.DateTimeField(null=True)),
                ("payment_ref", models.CharField(blank=True, max_length=200)),
                ("waived_at", models.DateTimeField(null=True)),
                ("superseded_at", models.DateTimeField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name="Job",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, editable=False
                    ),
                ),
                ("job_number", models.PositiveIntegerField(unique=True)),
                ("description", models.TextField()),
                (
                    "urgency",
                    models.CharField(
                        choices=[
                            ("emergency", "Emergency"),
                            ("within_48h", "Within 48H"),
                            ("flexible", "Flexible"),
                        ],
                        max_length=10,
                    ),
                ),
                (
                    "preferred_windows",
                    models.JSONField(
                        default=list,
                        encoder=django.core.serializers.json.DjangoJSONEncoder,
                    ),
                ),
                ("photo_count", models.PositiveSmallIntegerField(default=0)),
                ("client_id", models.UUIDField(null=True)),
                ("request_digest", models.CharField(blank=True, max_length=64)),
                ("due_date", models.DateField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("assigned", "Assigned"),
                            ("quoted", "Quoted"),
                            ("quote_approved", "Quote Approved"),
                            ("scheduled", "Scheduled"),
                            ("in_progress", "In Progress"),
                            ("completed", "Completed"),
                            ("invoiced", "Invoiced"),
                            ("invoice_approved", "Invoice Approved"),
                            ("paid", "Paid"),
                            ("cancelled", "Cancelled"),
                            ("disputed", "Disputed"),
                        ],
                        default="submitted",
                        max_length=16,
                    ),
                ),
                (
                    "return_reason",
                    models.CharField(
                        choices=[
                            ("rejected", "Rejected"),
                            ("expired", "Expired"),
                            ("unassigned", "Unassigned"),
                        ],
                        max_length=10,
                        null=True,
                    ),
                ),
                ("return_note", models.TextField(blank=True)),
                ("work_finished_at", models.DateTimeField(null=True)),
                ("completed_at", models.DateTimeField(null=True)),
                ("is_unrepaired", models.BooleanField(default=False)),
                ("is_no_charge", models.BooleanField(default=False)),
                ("rating", models.PositiveSmallIntegerField(null=True)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("acceptance_deadline", models.DateTimeField(null=True)),
                ("accepted_at", models.DateTimeField(null=True)),
                (
                    "next_step",
                    models.CharField(
                        choices=[
                            ("assign_vendor", "Assign Vendor"),
                            ("accept_assignment", "Accept Assignment"),
                            ("submit_quote", "Submit Quote"),
                            ("approve_quote", "Approve Quote"),
                            ("approve_change_order", "Approve Change Order"),
                            ("propose_slots", "Propose Slots"),
                            ("confirm_slot", "Confirm Slot"),
                            ("start_visit", "Start Visit"),
                            ("finish_visit", "Finish Visit"),
                            ("confirm_completion", "Confirm Completion"),
                            ("submit_invoice", "Submit Invoice"),
                            ("approve_invoice", "Approve Invoice"),
                            ("revise_invoice", "Revise Invoice"),
                            ("pay_invoice", "Pay Invoice"),
                            ("none", "None"),
                        ],
                        default="assign_vendor",
                        max_length=20,
                    ),
                ),
                (
                    "waiting_since",
                    models.DateTimeField(default=django.utils.timezone.now),
                ),
                ("stalls_at", models.DateTimeField(null=True)),
                ("is_stall_reminded", models.BooleanField(default=False)),
                ("visit_start", models.DateTimeField(null=True)),
                ("visit_end", models.DateTimeField(null=True)),
                (
                    "amount",
                    models.DecimalField(decimal_places=2, max_digits=12, null=True),
                ),
                ("spent_on", models.DateField(null=True)),
                ("search_text", models.TextField(blank=True)),
            ],
        ),
        migrations.CreateModel(
            name="JobEvent",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, editable=False
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("job_submitted", "Job Submitted"),
                            ("request_updated", "Request Updated"),
                            ("urgency_changed", "Urgency Changed"),
                            ("vendor_assigned", "Vendor Assigned"),
                            ("assignment_accepted", "Assignment Accepted"),
                            ("assignment_rejected", "Assignment Rejected"),
                            ("vendor_unassigned", "Vendor Unassigned"),
                            ("assignment_expired", "Assignment Expired"),
                            ("quote_submitted", "Quote Submitted"),
                            ("change_order_submitted", "Change Order Submitted"),
                            ("quote_approved", "Quote Approved"),
                            ("quote_auto_approved", "Quote Auto Approved"),
                            ("quote_declined", "Quote Declined"),
                            ("slots_proposed", "Slots Proposed"),
                            ("slot_confirmed", "Slot Confirmed"),
                            ("slots_expired", "Slots Expired"),
                            ("reschedule_requested", "Reschedule Requested"),
                            ("visit_missed", "Visit Missed"),
                            ("visit_started", "Visit Started"),
                            ("visit_started_early", "Visit Started Early"),
                            ("work_finished", "Work Finished"),
                            ("return_visit_needed", "Return Visit Needed"),
                            ("visit_time_corrected", "Visit Time Corrected"),
                            ("completion_confirmed", "Completion Confirmed"),
                            ("closed_unrepaired", "Closed Unrepaired"),
                            ("completion_rejected", "Completion Rejected"),
                            ("invoice_submitted", "Invoice Submitted"),
                            ("invoice_approved", "Invoice Approved"),
                            ("invoice_disputed", "Invoice Disputed"),
                            ("invoice_paid", "Invoice Paid"),
                            ("payment_recorded", "Payment Recorded"),
                            ("payment_waived", "Payment Waived"),
                            ("job_cancelled", "Job Cancelled"),
                            ("vendor_rated", "Vendor Rated"),
                        ],
                        max_length=24,
                    ),
                ),
                ("note", models.TextField(blank=True)),
                (
                    "amount",
                    models.DecimalField(decimal_places=2, max_digits=12, null=True),
                ),
                ("visit_start", models.DateTimeField(null=True)),
                (
                    "urgency",
                    models.CharField(
                        choices=[
                            ("emergency", "Emergency"),
                            ("within_48h", "Within 48H"),
                            ("flexible", "Flexible"),
                        ],
                        max_length=10,
                        null=True,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="JobNumberSequence",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True,
                        primary_key=True,
                        serialize=False,
                        verbose_name="ID",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Quote",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, editable=False
                    ),
                ),
                ("client_id", models.UUIDField(null=True)),
                (
                    "stored_lines",
                    models.JSONField(
                        encoder=django.core.serializers.json.DjangoJSONEncoder
                    ),
                ),
                ("subtotal", models.DecimalField(decimal_places=2, max_digits=12)),
                ("tax_rate", models.DecimalField(decimal_places=5, max_digits=6)),
                ("tax", models.DecimalField(decimal_places=2, max_digits=12)),
                ("total", models.DecimalField(decimal_places=2, max_digits=12)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("approved", "Approved"),
                            ("declined", "Declined"),
                            ("superseded", "Superseded"),
                        ],
                        default="pending",
                        max_length=10,
                    ),
                ),
                ("decided_at", models.DateTimeField(null=True)),
                ("decline_reason", models.TextField(blank=True)),
            ],
        ),
    ]
