import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("catalog", "0002_categories"),
        ("jobs", "0003_initial"),
        ("maintenance", "0002_initial"),
        ("organisations", "0001_initial"),
        ("vendors", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="maintenanceplan",
            name="vendor",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="vendors.vendor",
            ),
        ),
        migrations.AddField(
            model_name="recommendation",
            name="category",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="catalog.servicecategory",
            ),
        ),
        migrations.AddField(
            model_name="recommendation",
            name="equipment",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="organisations.equipment",
            ),
        ),
        migrations.AddField(
            model_name="recommendation",
            name="job",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.job",
            ),
        ),
        migrations.AddField(
            model_name="recommendation",
            name="location",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="recommendations",
                to="organisations.location",
            ),
        ),
        migrations.AddField(
            model_name="recommendation",
            name="plan",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="maintenance.maintenanceplan",
            ),
        ),
        migrations.AddField(
            model_name="recommendation",
            name="vendor",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="vendors.vendor",
            ),
        ),
        migrations.AddConstraint(
            model_name="ruleinterval",
            constraint=models.CheckConstraint(
                condition=models.Q(("every_days__range", (7, 365))),
                name="rule_interval",
            ),
        ),
        migrations.AddIndex(
            model_name="maintenanceplan",
            index=models.Index(fields=["-active", "next_due", "id"], name="plan_due"),
        ),
        migrations.AddConstraint(
            model_name="maintenanceplan",
            constraint=models.CheckConstraint(
                condition=models.Q(("every_days__range", (7, 365))),
                name="plan_interval",
            ),
        ),
        migrations.AddIndex(
            model_name="recommendation",
            index=models.Index(
                fields=["location", "status"], name="recommendation_status"
            ),
        ),
        migrations.AddIndex(
            model_name="recommendation",
            index=models.Index(
                condition=models.Q(("status", "snoozed")),
                fields=["snooze_until"],
                name="recommendation_snoozed",
            ),
        ),
        migrations.AddConstraint(
            model_name="recommendation",
            constraint=models.CheckConstraint(
                condition=models.Q(("every_days__range", (7, 365))),
                name="recommendation_interval",
            ),
        ),
        migrations.AddConstraint(
            model_name="recommendation",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status", "draft")),
                fields=("location", "category"),
                name="recommendation_one_draft",
            ),
        ),
    ]
