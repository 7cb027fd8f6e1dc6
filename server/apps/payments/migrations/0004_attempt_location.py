import django.db.models.deletion
from django.db import migrations, models

# PostgreSQL cannot alter a table while checks of its foreign keys are deferred.
BACKFILL_SQL = """
    SET CONSTRAINTS ALL IMMEDIATE;
    UPDATE payments_paymentattempt SET location_id = jobs_job.location_id
    FROM jobs_job WHERE jobs_job.id = payments_paymentattempt.job_id
"""


def build_location_field(*, null: bool) -> models.ForeignKey:
    return models.ForeignKey(
        db_index=False,
        null=null,
        on_delete=django.db.models.deletion.PROTECT,
        related_name="+",
        to="organisations.location",
    )


class Migration(migrations.Migration):
    dependencies = [("payments", "0003_actor_name")]

    operations = [
        migrations.RemoveIndex("paymentattempt", "attempt_receipts"),
        migrations.AddField(
            "paymentattempt", "location", build_location_field(null=True)
        ),
        migrations.RunSQL(BACKFILL_SQL, migrations.RunSQL.noop),
        migrations.AlterField(
            "paymentattempt", "location", build_location_field(null=False)
        ),
        migrations.AddIndex(
            "paymentattempt",
            models.Index(
                condition=models.Q(("status", "succeeded")),
                fields=["organisation", "resolved_at", "id"],
                include=("location",),
                name="attempt_receipts",
            ),
        ),
    ]
