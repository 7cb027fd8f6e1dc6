from collections.abc import Mapping
from itertools import chain, islice
from typing import Any

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.utils import translation

from apps.common.text import normalize_text

BATCH_SIZE = 2000
UPDATE_SQL = """
    UPDATE jobs_job SET search_text = batch.search_text
    FROM unnest(%s::uuid[], %s::text[]) AS batch (id, search_text)
    WHERE jobs_job.id = batch.id
"""


def rebuild_vendors(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for vendor in apps.get_model("vendors", "Vendor").objects.iterator():
        vendor.normalized_name = normalize_text(vendor.name)
        vendor.save(update_fields=["normalized_name"])


def rebuild_organisations(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for organisation in apps.get_model("organisations", "Organisation").objects.all():
        addresses = organisation.locations.values_list(
            "name", "street", "city", "postcode"
        )
        text = " ".join(chain([organisation.name], *addresses))
        organisation.search_text = normalize_text(text)
        organisation.save(update_fields=["search_text"])


def build_category_text(category: Any) -> str:
    group_name = category.get_group_display()
    with translation.override("es"):
        group_names = [group_name, translation.gettext(group_name)]
    return " ".join([*category.names.values(), *group_names])


def build_job_text(job: Mapping[str, Any], category_text: str) -> str:
    values = [
        f"{job['organisation__name']} {job['location__name']}",
        f"#{job['job_number']}",
        job["description"],
        category_text,
        job["equipment__label"],
        job["vendor__name"],
    ]
    return "\n".join(normalize_text(value) for value in values if value is not None)


def rebuild_jobs(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    category_texts = {
        category.id: build_category_text(category)
        for category in apps.get_model("catalog", "ServiceCategory").objects.all()
    }
    jobs = apps.get_model("jobs", "Job").objects.values(
        "id",
        "job_number",
        "description",
        "category",
        "organisation__name",
        "location__name",
        "equipment__label",
        "vendor__name",
    )
    rows = jobs.iterator(chunk_size=BATCH_SIZE)
    while batch := list(islice(rows, BATCH_SIZE)):
        texts = [build_job_text(job, category_texts[job["category"]]) for job in batch]
        schema_editor.execute(UPDATE_SQL, [[job["id"] for job in batch], texts])


class Migration(migrations.Migration):
    # Each batch commits, so that no job stays locked. A second run is harmless.
    atomic = False

    dependencies = [
        ("jobs", "0006_due_date_changed_event"),
        ("vendors", "0002_rename_normalized_name"),
    ]

    operations = [
        migrations.RunPython(rebuild_vendors, migrations.RunPython.noop),
        migrations.RunPython(rebuild_organisations, migrations.RunPython.noop),
        migrations.RunPython(rebuild_jobs, migrations.RunPython.noop),
    ]
