import django.db.models.deletion
from django.db import migrations, models

BACKFILL_SQL = """
    UPDATE payments_paymentattempt SET actor_name = accounts_user.name
    FROM accounts_user WHERE accounts_user.id = payments_paymentattempt.created_by_id
"""


class Migration(migrations.Migration):
    dependencies = [("payments", "0002_restored_charges")]

    operations = [
        migrations.AddField(
            "paymentattempt", "actor_name", models.TextField(null=True)
        ),
        migrations.RunSQL(BACKFILL_SQL, migrations.RunSQL.noop),
        migrations.AlterField(
            "paymentattempt",
            "created_by",
            models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="payment_attempts",
                to="accounts.user",
            ),
        ),
    ]
