import csv
import uuid
from pathlib import Path

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

LANGUAGES = ("en", "es")

# IDs are derived from slugs, so they are the same in every database.
ID_NAMESPACE = uuid.UUID("6f1d0c52-5a0b-4c55-9d0e-3b8f6c1a7e42")


def create_categories(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    category_model = apps.get_model("catalog", "ServiceCategory")
    with Path(__file__).with_suffix(".tsv").open(encoding="utf-8", newline="") as file:
        category_model.objects.bulk_create(
            category_model(
                id=uuid.uuid5(ID_NAMESPACE, row["slug"]),
                slug=row["slug"],
                group=row["group"],
                position=position,
                icon=row["icon"],
                is_repair=row["is_repair"] == "true",
                service_life_years=row["service_life_years"] or None,
                names={code: row[f"name_{code}"] for code in LANGUAGES},
                keywords={
                    code: row[f"keywords_{code}"].split(";") for code in LANGUAGES
                },
            )
            for position, row in enumerate(csv.DictReader(file, delimiter="\t"))
        )


class Migration(migrations.Migration):
    dependencies = [("catalog", "0001_initial")]

    operations = [migrations.RunPython(create_categories)]
