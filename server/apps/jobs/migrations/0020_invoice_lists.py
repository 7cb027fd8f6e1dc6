import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

BACKFILL_SQL = """
    UPDATE jobs_job SET invoice_due_on = jobs_invoice.due_on
    FROM jobs_invoice
    WHERE jobs_invoice.id = jobs_job.current_invoice_id
        AND jobs_job.status IN ('invoiced', 'disputed', 'invoice_approved')
"""


class Migration(migrations.Migration):
    dependencies = [
        ("catalog", "0003_american_spelling"),
        ("jobs", "0019_invoice_details"),
        ("maintenance", "0005_plan_request"),
        ("organisations", "0006_tax_id"),
        ("vendors", "0005_business_details"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="invoice",
            name="payment_sent_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="invoice",
            name="payment_sent_by",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="invoice",
            name="payment_sent_reference",
            field=models.CharField(
                blank=True, db_default="", default="", max_length=200
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="has_payment_notice",
            field=models.BooleanField(db_default=False, default=False),
        ),
        migrations.AddField(
            model_name="job",
            name="invoice_due_on",
            field=models.DateField(null=True),
        ),
        migrations.RunSQL(BACKFILL_SQL, migrations.RunSQL.noop),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("invoice_due_on__isnull", False)),
                fields=["invoice_due_on", "job_number"],
                name="job_unpaid",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("invoice_due_on__isnull", False)),
                fields=["organisation", "invoice_due_on", "job_number"],
                name="job_unpaid_organisation",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("invoice_due_on__isnull", False)),
                fields=["vendor", "invoice_due_on", "job_number"],
                name="job_unpaid_vendor",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("current_invoice__isnull", False)),
                fields=["waiting_since", "job_number"],
                include=("location", "status", "invoice_due_on"),
                name="job_invoiced",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("current_invoice__isnull", False)),
                fields=["organisation", "waiting_since", "job_number"],
                include=("location", "status", "invoice_due_on"),
                name="job_invoiced_organisation",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("current_invoice__isnull", False)),
                fields=["vendor", "waiting_since", "job_number"],
                include=("location", "status", "invoice_due_on"),
                name="job_invoiced_vendor",
            ),
        ),
    ]
