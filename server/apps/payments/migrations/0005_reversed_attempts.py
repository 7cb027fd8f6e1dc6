from django.db import migrations, models

BACKFILL_SQL = """
    UPDATE jobs_invoice AS invoice SET is_payment_recorded = true
    FROM payments_paymentattempt AS attempt
    WHERE attempt.invoice_id = invoice.id AND attempt.method = 'recorded'
"""


class Migration(migrations.Migration):
    dependencies = [
        ("jobs", "0023_payment_reminders_and_reversals"),
        ("payments", "0004_attempt_location"),
    ]

    operations = [
        migrations.RemoveConstraint(
            "paymentattempt", "attempt_one_pending_or_succeeded"
        ),
        migrations.AlterField(
            "paymentattempt",
            "status",
            models.CharField(
                choices=[
                    ("pending", "Pending"),
                    ("succeeded", "Succeeded"),
                    ("declined", "Declined"),
                    ("reversed", "Reversed"),
                ],
                default="pending",
                max_length=9,
            ),
        ),
        migrations.AddConstraint(
            "paymentattempt",
            models.UniqueConstraint(
                condition=models.Q(("status__in", ["pending", "succeeded"])),
                fields=("invoice",),
                name="attempt_one_pending_or_succeeded",
            ),
        ),
        migrations.RunSQL(BACKFILL_SQL, migrations.RunSQL.noop),
    ]
