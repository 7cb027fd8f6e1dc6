import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("catalog", "0003_american_spelling"),
        ("jobs", "0011_claim_unassigned_jobs"),
        ("maintenance", "0005_plan_request"),
        ("organisations", "0003_suspension_and_closing"),
        ("vendors", "0003_dispatch_rules"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="job",
            name="follow_up_recipient",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                models.F("claimed_by"),
                models.Case(
                    models.When(then=0, urgency="emergency"),
                    models.When(then=1, urgency="within_48h"),
                    models.When(then=2, urgency="flexible"),
                ),
                models.F("waiting_since"),
                models.F("job_number"),
                condition=models.Q(("claimed_by__isnull", False)),
                name="job_claimed",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("follow_up_recipient__isnull", False)),
                fields=["follow_up_at"],
                name="job_follow_up_unreminded",
            ),
        ),
    ]
