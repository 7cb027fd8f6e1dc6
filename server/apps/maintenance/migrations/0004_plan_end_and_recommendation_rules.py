from typing import Any

from django.apps.registry import Apps
from django.contrib.postgres.fields import ArrayField
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

# For each category slug, the rule keys by a phrase of their English reason. The
# empty phrase matches any reason.
RULE_KEYS = {
    "hood-cleaning": {
        "wood or charcoal": "hood_solid_fuel",
        "high volume": "hood_high_volume",
        "light cooking": "hood_low_volume",
        "": "hood_moderate_volume",
    },
    "fire-suppression-inspection": {"": "fire_suppression"},
    "fire-extinguisher-service": {"": "extinguishers"},
    "grease-trap-cleaning": {
        "under-sink": "grease_under_sink",
        "": "grease_interceptor",
    },
    "grease-line-jetting": {"": "grease_line_jetting"},
    "backflow-test": {"": "backflow"},
    "ice-machine-cleaning": {
        "water is hard": "ice_machine_hard_water",
        "": "ice_machine",
    },
    "water-filter-change": {"": "water_filter"},
    "condenser-coil-cleaning": {
        "coils strain": "condenser_coils_worn",
        "": "condenser_coils",
    },
    "hvac-filter-change": {"": "hvac_filter"},
    "hvac-service": {"": "hvac_service"},
    "cooking-equipment-service": {"": "cooking_tune_up"},
}
TEXT_FIELDS = ["titles", "reasons"]
TERM_FIELDS = ["equipment_id", "est_cost", "every_days", "priority", "vendor_id"]


def list_untranslated_fields(row: Any) -> list[str]:
    """Return the text fields of `row` that a coordinator wrote."""
    return [name for name in TEXT_FIELDS if len(set(getattr(row, name).values())) == 1]


def infer_rules_and_edits(apps: Apps, _: BaseDatabaseSchemaEditor) -> None:
    rows: Any = apps.get_model("maintenance", "Recommendation").objects.filter(
        category__slug__in=RULE_KEYS
    )
    for row in rows.select_related("category").iterator():
        untranslated_fields = list_untranslated_fields(row)
        if row.status != "draft" and untranslated_fields == TEXT_FIELDS:
            continue
        row.rule_key = next(
            key
            for phrase, key in RULE_KEYS[row.category.slug].items()
            if phrase in row.reasons["en"]
        )
        # `is_edited` doesn't say which terms changed, so all of them are kept.
        if row.is_edited:
            row.edited_fields = untranslated_fields + TERM_FIELDS
        row.save(update_fields=["rule_key", "edited_fields"])


class Migration(migrations.Migration):
    dependencies = [("maintenance", "0003_initial")]

    operations = [
        migrations.AddField(
            "maintenanceplan", "ended_at", models.DateTimeField(null=True)
        ),
        migrations.AddField(
            "recommendation", "rule_key", models.CharField(blank=True, max_length=40)
        ),
        migrations.AddField(
            "recommendation",
            "edited_fields",
            ArrayField(models.CharField(max_length=20), default=list),
        ),
        migrations.AlterField(
            "recommendation",
            "status",
            models.CharField(
                choices=[
                    ("open", "Open"),
                    ("accepted", "Accepted"),
                    ("snoozed", "Snoozed"),
                    ("dismissed", "Dismissed"),
                    ("draft", "Draft"),
                    ("discarded", "Discarded"),
                    ("withdrawn", "Withdrawn"),
                ],
                max_length=10,
            ),
        ),
        migrations.RunPython(infer_rules_and_edits, migrations.RunPython.noop),
        migrations.RemoveField("recommendation", "is_edited"),
    ]
