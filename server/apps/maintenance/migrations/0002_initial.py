import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("catalog", "0002_categories"),
        ("files", "0001_initial"),
        ("maintenance", "0001_initial"),
        ("organisations", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="KitchenProfile",
            fields=[
                (
                    "location",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="organisations.location",
                    ),
                ),
                (
                    "cooking_volume",
                    models.CharField(
                        choices=[
                            ("low", "Low"),
                            ("moderate", "Moderate"),
                            ("high", "High"),
                        ],
                        max_length=12,
                    ),
                ),
                (
                    "cooking_fuel",
                    models.CharField(
                        choices=[
                            ("gas", "gas"),
                            ("electric", "electricity"),
                            ("solid", "wood or charcoal"),
                        ],
                        max_length=12,
                    ),
                ),
                ("has_hood", models.BooleanField()),
                (
                    "grease_trap",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("under_sink", "Under Sink"),
                            ("interceptor", "Interceptor"),
                        ],
                        max_length=12,
                    ),
                ),
                (
                    "water_hardness",
                    models.CharField(
                        choices=[
                            ("hard", "Hard"),
                            ("soft", "Soft"),
                            ("unknown", "Unknown"),
                        ],
                        max_length=12,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Recommendation",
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
                ("titles", models.JSONField()),
                ("reasons", models.JSONField()),
                (
                    "est_cost",
                    models.DecimalField(decimal_places=2, max_digits=12, null=True),
                ),
                (
                    "priority",
                    models.CharField(
                        choices=[
                            ("high", "High"),
                            ("medium", "Medium"),
                            ("low", "Low"),
                        ],
                        max_length=6,
                    ),
                ),
                ("every_days", models.PositiveSmallIntegerField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("open", "Open"),
                            ("accepted", "Accepted"),
                            ("snoozed", "Snoozed"),
                            ("dismissed", "Dismissed"),
                            ("draft", "Draft"),
                            ("discarded", "Discarded"),
                        ],
                        max_length=10,
                    ),
                ),
                ("snooze_until", models.DateField(null=True)),
                (
                    "status_changed_at",
                    models.DateTimeField(default=django.utils.timezone.now),
                ),
                ("is_edited", models.BooleanField(default=False)),
            ],
        ),
        migrations.CreateModel(
            name="RuleInterval",
            fields=[
                (
                    "key",
                    models.CharField(max_length=40, primary_key=True, serialize=False),
                ),
                ("every_days", models.PositiveSmallIntegerField()),
            ],
        ),
        migrations.AddField(
            model_name="externalservice",
            name="category",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="catalog.servicecategory",
            ),
        ),
        migrations.AddField(
            model_name="externalservice",
            name="certificates",
            field=models.ManyToManyField(related_name="+", to="files.upload"),
        ),
        migrations.AddField(
            model_name="externalservice",
            name="location",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="external_services",
                to="organisations.location",
            ),
        ),
        migrations.AddField(
            model_name="externalservice",
            name="recorded_by",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.CreateModel(
            name="MaintenancePlan",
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
                ("description", models.TextField(blank=True)),
                ("every_days", models.PositiveSmallIntegerField()),
                ("next_due", models.DateField()),
                ("active", models.BooleanField(default=True)),
                (
                    "category",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="catalog.servicecategory",
                    ),
                ),
                (
                    "equipment",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="plans",
                        to="organisations.equipment",
                    ),
                ),
                (
                    "location",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="plans",
                        to="organisations.location",
                    ),
                ),
            ],
        ),
    ]
