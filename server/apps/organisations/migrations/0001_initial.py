import uuid
from decimal import Decimal

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("catalog", "0002_categories"),
        ("files", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Location",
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
                ("name", models.CharField(max_length=120)),
                ("street", models.CharField(max_length=200)),
                ("city", models.CharField(max_length=120)),
                ("postcode", models.CharField(max_length=12)),
                ("lat", models.DecimalField(decimal_places=6, max_digits=8, null=True)),
                ("lng", models.DecimalField(decimal_places=6, max_digits=9, null=True)),
                ("timezone", models.CharField(max_length=64)),
                ("phone", models.CharField(blank=True, max_length=30)),
                ("access_notes", models.TextField(blank=True)),
                (
                    "tax_rate",
                    models.DecimalField(
                        decimal_places=5, default=Decimal("0"), max_digits=6
                    ),
                ),
                ("is_tax_rate_set", models.BooleanField(default=False)),
                ("is_archived", models.BooleanField(default=False)),
            ],
        ),
        migrations.CreateModel(
            name="Equipment",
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
                ("label", models.CharField(max_length=120)),
                ("area", models.CharField(blank=True, max_length=120)),
                ("make", models.CharField(blank=True, max_length=120)),
                ("model", models.CharField(blank=True, max_length=120)),
                ("serial", models.CharField(blank=True, max_length=120)),
                ("installed_on", models.DateField(null=True)),
                ("warranty_ends_on", models.DateField(null=True)),
                (
                    "replacement_cost",
                    models.DecimalField(decimal_places=2, max_digits=10, null=True),
                ),
                ("is_archived", models.BooleanField(default=False)),
                (
                    "category",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="catalog.servicecategory",
                    ),
                ),
                (
                    "data_plate_photo",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="equipment",
                        to="files.upload",
                    ),
                ),
                (
                    "location",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="equipment",
                        to="organisations.location",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Organisation",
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
                ("name", models.CharField(max_length=120)),
                ("country", models.CharField(max_length=2)),
                ("currency", models.CharField(max_length=3)),
                (
                    "approval_limit",
                    models.DecimalField(
                        decimal_places=2, default=Decimal("0.00"), max_digits=10
                    ),
                ),
                ("search_text", models.TextField(blank=True)),
            ],
            options={
                "indexes": [
                    models.Index(fields=["name", "id"], name="organisation_name")
                ],
            },
        ),
        migrations.AddField(
            model_name="location",
            name="organisation",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="locations",
                to="organisations.organisation",
            ),
        ),
        migrations.CreateModel(
            name="SelfCheckFix",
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
                    "self_check",
                    models.CharField(
                        choices=[
                            ("power", "Power"),
                            ("setPoint", "Set Point"),
                            ("defrost", "Defrost"),
                            ("doorSeal", "Door Seal"),
                            ("fanClear", "Fan Clear"),
                            ("iceSwitch", "Ice Switch"),
                            ("binSensor", "Bin Sensor"),
                            ("ventsClear", "Vents Clear"),
                            ("oilLevel", "Oil Level"),
                            ("chemicals", "Chemicals"),
                            ("sprayArms", "Spray Arms"),
                            ("hotWater", "Hot Water"),
                            ("thermostat", "Thermostat"),
                            ("thaw", "Thaw"),
                            ("plunge", "Plunge"),
                        ],
                        max_length=20,
                    ),
                ),
                ("description", models.TextField(blank=True)),
                ("client_id", models.UUIDField()),
                (
                    "created_by",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "equipment",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="self_check_fixes",
                        to="organisations.equipment",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="location",
            index=models.Index(fields=["name", "id"], name="location_name"),
        ),
        migrations.AddConstraint(
            model_name="selfcheckfix",
            constraint=models.UniqueConstraint(
                fields=("created_by", "client_id"),
                name="self_check_fix_client_id_unique",
            ),
        ),
    ]
