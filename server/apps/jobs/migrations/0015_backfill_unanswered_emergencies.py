from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Case, F, When

ESCALATION_STAGE_COUNT = 3


def backfill_unanswered_emergencies(
    apps: Apps, schema_editor: BaseDatabaseSchemaEditor
) -> None:
    """Start the escalation of the emergencies that already await an answer."""
    jobs = apps.get_model("jobs", "Job").objects.filter(
        urgency="emergency",
        next_step__in=[
            "accept_assignment",
            "approve_quote",
            "approve_change_order",
            "confirm_slot",
        ],
        work_finished_at=None,
        completed_at=None,
    )
    jobs.update(
        unanswered_since=F("waiting_since"),
        # The stall reminder follows the last stage, so a reminded job skips them all.
        escalation_stage_count=Case(
            When(is_stall_reminded=True, then=ESCALATION_STAGE_COUNT), default=0
        ),
    )


class Migration(migrations.Migration):
    dependencies = [("jobs", "0014_suspension_hold")]

    operations = [
        migrations.RunPython(backfill_unanswered_emergencies, migrations.RunPython.noop)
    ]
