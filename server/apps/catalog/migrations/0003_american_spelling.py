from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

ENGLISH_NAME_BY_SLUG = {
    "ice-machine-cleaning": "Ice machine descale and sanitize",
    "damage-restoration": "Water, fire and mold cleanup",
}

# The scheduler rebuilds the `search_text` of each queued job.
QUEUE_JOBS_SQL = """
    INSERT INTO jobs_outdatedjob (job_id)
    SELECT id FROM jobs_job WHERE category_id = %s ORDER BY updated_at
"""


def rename_categories(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    categories = apps.get_model("catalog", "ServiceCategory").objects
    for category in categories.filter(slug__in=ENGLISH_NAME_BY_SLUG):
        # As a keyword, the old name still matches in search and in imported files.
        category.keywords["en"].append(category.names["en"])
        category.names["en"] = ENGLISH_NAME_BY_SLUG[category.slug]
        category.save(update_fields=["names", "keywords"])
        schema_editor.execute(QUEUE_JOBS_SQL, [category.id])


class Migration(migrations.Migration):
    dependencies = [
        ("catalog", "0002_categories"),
        ("jobs", "0005_outdated_job"),
    ]

    operations = [migrations.RunPython(rename_categories, migrations.RunPython.noop)]
