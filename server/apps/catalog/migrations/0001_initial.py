import uuid

import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="ServiceCategory",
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
                ("slug", models.SlugField(max_length=60, unique=True)),
                (
                    "group",
                    models.CharField(
                        choices=[
                            ("refrigeration", "Refrigeration"),
                            ("cooking", "Cooking equipment"),
                            ("kitchen_equipment", "Kitchen equipment"),
                            ("beverage", "Drinks equipment"),
                            ("plumbing", "Plumbing"),
                            ("hvac", "HVAC"),
                            ("electrical", "Electrical"),
                            ("hoods_and_grease", "Hoods and grease"),
                            ("fire_and_security", "Fire and security"),
                            ("cleaning", "Cleaning"),
                            ("building", "Building and furniture"),
                            ("exterior", "Outside areas"),
                            ("pest_and_waste", "Pests and waste"),
                            ("technology", "Technology"),
                            ("other", "Other services"),
                        ],
                        max_length=30,
                    ),
                ),
                ("position", models.PositiveSmallIntegerField(default=0)),
                ("names", models.JSONField()),
                ("keywords", models.JSONField(default=dict)),
                ("icon", models.CharField(blank=True, max_length=30)),
                ("is_repair", models.BooleanField(default=True)),
                ("service_life_years", models.PositiveSmallIntegerField(null=True)),
                ("active", models.BooleanField(default=True)),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
