from typing import Any

import django.db.models.deletion
from django.db import migrations, models

SNAPSHOT_FIELDS = [
    "vendor_name",
    "vendor_address",
    "vendor_tax_id",
    "vendor_phone",
    "payment_instructions",
    "organisation_name",
    "organisation_tax_id",
    "location_name",
    "location_address",
    "timezone",
    "equipment_label",
]
DATE_FIELDS = ["issued_on", "service_date", "due_on"]

# A table with deferred constraint checks cannot be altered in the same transaction.
BACKFILL_SQL = r"""
    SET CONSTRAINTS ALL IMMEDIATE;

    UPDATE jobs_invoice AS invoice SET
        vendor_id = vendor.id,
        invoice_number = 'PL-' || job.job_number,
        normalized_number = 'pl-' || job.job_number,
        issued_on = timezone(location.timezone, invoice.created_at)::date,
        due_on = timezone(location.timezone, invoice.created_at)::date
            + vendor.payment_terms_days,
        service_date = timezone(
            location.timezone,
            coalesce(visit.worked_at, job.completed_at, invoice.created_at)
        )::date,
        vendor_name = vendor.name,
        vendor_phone = vendor.phone,
        payment_instructions = vendor.payment_instructions,
        organisation_name = organisation.name,
        location_name = location.name,
        location_address =
            location.street || E'\n' || location.city || ' ' || location.postcode,
        timezone = location.timezone,
        equipment_label = coalesce(equipment.label, '')
    FROM jobs_assignment AS assignment
    JOIN vendors_vendor AS vendor ON vendor.id = assignment.vendor_id
    JOIN jobs_job AS job ON job.id = assignment.job_id
    JOIN organisations_organisation AS organisation
        ON organisation.id = job.organisation_id
    JOIN organisations_location AS location ON location.id = job.location_id
    LEFT JOIN organisations_equipment AS equipment ON equipment.id = job.equipment_id
    LEFT JOIN (
        SELECT job_id, max(coalesce(finished_at, started_at)) AS worked_at
        FROM jobs_appointment GROUP BY job_id
    ) AS visit ON visit.job_id = job.id
    WHERE assignment.id = invoice.assignment_id;
"""


def build_vendor_field(*, null: bool) -> "models.ForeignKey[Any, Any]":
    return models.ForeignKey(
        db_index=False,
        null=null,
        on_delete=django.db.models.deletion.PROTECT,
        related_name="+",
        to="vendors.vendor",
    )


class Migration(migrations.Migration):
    dependencies = [
        ("files", "0001_initial"),
        ("jobs", "0018_quote_evidence"),
        ("organisations", "0006_tax_id"),
        ("vendors", "0005_business_details"),
    ]

    operations = [
        migrations.AddField("invoice", "vendor", build_vendor_field(null=True)),
        migrations.AddField(
            "invoice", "invoice_number", models.CharField(default="", max_length=21)
        ),
        migrations.AddField(
            "invoice", "normalized_number", models.TextField(default="")
        ),
        migrations.AddField(
            "invoice", "has_new_number", models.BooleanField(default=False)
        ),
        *(
            migrations.AddField("invoice", name, models.TextField(default=""))
            for name in SNAPSHOT_FIELDS
        ),
        *(
            migrations.AddField("invoice", name, models.DateField(null=True))
            for name in DATE_FIELDS
        ),
        migrations.RunSQL(BACKFILL_SQL, migrations.RunSQL.noop),
        migrations.AlterField("invoice", "vendor", build_vendor_field(null=False)),
        *(
            migrations.AlterField("invoice", name, models.DateField())
            for name in DATE_FIELDS
        ),
        migrations.AddField(
            "invoice",
            "document",
            models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="invoices",
                to="files.upload",
            ),
        ),
        migrations.AddConstraint(
            "invoice",
            models.UniqueConstraint(
                condition=models.Q(("superseded_at__isnull", True)),
                fields=("vendor", "normalized_number"),
                name="invoice_number_unique",
            ),
        ),
        migrations.AddIndex(
            "invoice",
            models.Index(
                condition=models.Q(("has_new_number", True)),
                fields=["vendor", "created_at"],
                name="invoice_new_numbers",
            ),
        ),
    ]
