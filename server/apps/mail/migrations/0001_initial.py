import uuid

import django.contrib.postgres.fields
import django.utils.timezone
import django.utils.translation
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="QueuedEmail",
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
                ("recipient", models.EmailField(max_length=254)),
                ("subject", models.TextField()),
                (
                    "paragraphs",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), size=None
                    ),
                ),
                ("code", models.CharField(blank=True, max_length=40)),
                ("link_label", models.TextField(blank=True)),
                ("link_path", models.TextField(blank=True)),
                (
                    "language",
                    models.CharField(
                        default=django.utils.translation.get_language, max_length=2
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
