from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.utils import timezone

SKIP_PAST_REMINDERS_SQL = """
    UPDATE jobs_invoice AS invoice
    SET reminded_on = timezone(location.timezone, %s::timestamptz)::date
    FROM jobs_job AS job
    JOIN organisations_location AS location ON location.id = job.location_id
    WHERE invoice.id = job.current_invoice_id AND job.status <> 'paid'
"""

# Repeats `get_invoice_reminder_time`.
SCHEDULE_REMINDERS_SQL = """
    UPDATE jobs_job AS job SET invoice_reminder_at = timezone(
        location.timezone,
        CASE
            WHEN reminded_on < due_on - 3 THEN due_on - 3
            WHEN reminded_on <= due_on THEN due_on + 1
            ELSE due_on + 1 + ((reminded_on - due_on - 1) / 7 + 1) * 7
        END::timestamp
    )
    FROM jobs_invoice AS invoice, organisations_location AS location
    WHERE invoice.id = job.current_invoice_id
        AND location.id = job.location_id
        AND job.status IN ('invoiced', 'invoice_approved')
"""

POSTPONE_STALLS_SQL = """
    UPDATE jobs_job AS job SET
        is_stall_reminded = true,
        stalls_at =
            greatest(stalls_at, timezone(location.timezone, (due_on + 1)::timestamp))
    FROM jobs_invoice AS invoice, organisations_location AS location
    WHERE invoice.id = job.current_invoice_id
        AND location.id = job.location_id
        AND job.status = 'invoice_approved'
"""


def schedule_reminders(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Give each unpaid invoice only the reminders whose dates are still ahead."""
    schema_editor.execute(SKIP_PAST_REMINDERS_SQL, [timezone.now().isoformat()])
    schema_editor.execute(SCHEDULE_REMINDERS_SQL)
    schema_editor.execute(POSTPONE_STALLS_SQL)


class Migration(migrations.Migration):
    dependencies = [("jobs", "0022_mark_repair_quotes")]

    operations = [
        migrations.AddField(
            "invoice",
            "is_payment_recorded",
            models.BooleanField(db_default=False, default=False),
        ),
        migrations.AddField("invoice", "reminded_on", models.DateField(null=True)),
        migrations.AddField(
            "job", "invoice_reminder_at", models.DateTimeField(null=True)
        ),
        migrations.AlterField(
            "jobevent",
            "kind",
            models.CharField(
                choices=[
                    ("job_submitted", "Job Submitted"),
                    ("request_updated", "Request Updated"),
                    ("urgency_changed", "Urgency Changed"),
                    ("due_date_changed", "Due Date Changed"),
                    ("vendor_assigned", "Vendor Assigned"),
                    ("assignment_accepted", "Assignment Accepted"),
                    ("assignment_rejected", "Assignment Rejected"),
                    ("vendor_unassigned", "Vendor Unassigned"),
                    ("reassignment_requested", "Reassignment Requested"),
                    ("assignment_expired", "Assignment Expired"),
                    ("technician_assigned", "Technician Assigned"),
                    ("technician_removed", "Technician Removed"),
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
                    ("arrival_estimate_sent", "Arrival Estimate Sent"),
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
                    ("payment_notice_sent", "Payment Notice Sent"),
                    ("payment_notice_withdrawn", "Payment Notice Withdrawn"),
                    ("payment_recorded", "Payment Recorded"),
                    ("payment_reversed", "Payment Reversed"),
                    ("payment_waived", "Payment Waived"),
                    ("job_cancelled", "Job Cancelled"),
                    ("vendor_rated", "Vendor Rated"),
                ],
                max_length=24,
            ),
        ),
        migrations.AddIndex(
            "job",
            models.Index(
                condition=models.Q(("invoice_reminder_at__isnull", False)),
                fields=["invoice_reminder_at"],
                name="job_invoice_reminder",
            ),
        ),
        migrations.RunPython(schedule_reminders, migrations.RunPython.noop),
    ]
