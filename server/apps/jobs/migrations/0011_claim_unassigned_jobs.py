from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import OuterRef


def claim_unassigned_jobs(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Keep the dispatch rules off the jobs whose vendor a coordinator removed."""
    removals = apps.get_model("jobs", "JobEvent").objects.filter(
        job=OuterRef("pk"), kind="vendor_unassigned"
    )
    jobs = apps.get_model("jobs", "Job").objects.filter(
        next_step="assign_vendor", return_reason="unassigned"
    )
    jobs.update(
        claimed_by=removals.order_by("-created_at").values("actor")[:1],
        dispatch_hold_reason="claimed",
    )


class Migration(migrations.Migration):
    dependencies = [("jobs", "0010_unclaimed_queue_index")]

    operations = [
        migrations.RunPython(claim_unassigned_jobs, migrations.RunPython.noop)
    ]
