from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def backfill_access_levels(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for model_name in ("User", "Invite"):
        rows = apps.get_model("accounts", model_name).objects
        rows.filter(role="approver").update(access_level="owner")
        rows.filter(role="vendor").update(access_level="office")


class Migration(migrations.Migration):
    dependencies = [("accounts", "0006_access_levels")]

    operations = [
        migrations.RunPython(backfill_access_levels, migrations.RunPython.noop)
    ]
