from django.conf import settings
from django.contrib.postgres.operations import AddIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    # A concurrent build lets jobs change meanwhile, and cannot run in a transaction.
    atomic = False

    dependencies = [
        ("catalog", "0003_american_spelling"),
        ("jobs", "0007_rebuild_search_text"),
        ("maintenance", "0004_plan_end_and_recommendation_rules"),
        ("organisations", "0003_suspension_and_closing"),
        ("vendors", "0002_rename_normalized_name"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        AddIndexConcurrently(
            model_name="job",
            index=models.Index(
                fields=["organisation", "urgency", "created_at", "job_number"],
                name="job_organisation_urgency",
            ),
        ),
        AddIndexConcurrently(
            model_name="job",
            index=models.Index(
                condition=models.Q(("status", "cancelled")),
                fields=["organisation", "created_at", "job_number"],
                name="job_organisation_cancelled",
            ),
        ),
    ]
