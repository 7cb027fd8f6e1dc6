import django.contrib.postgres.indexes
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("catalog", "0002_categories"),
        ("files", "0001_initial"),
        ("jobs", "0002_initial"),
        ("maintenance", "0002_initial"),
        ("organisations", "0001_initial"),
        ("vendors", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="appointment",
            name="vendor",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="vendors.vendor",
            ),
        ),
        migrations.AddField(
            model_name="assignment",
            name="rate_card",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="+",
                to="vendors.ratecard",
            ),
        ),
        migrations.AddField(
            model_name="assignment",
            name="vendor",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="assignments",
                to="vendors.vendor",
            ),
        ),
        migrations.AddField(
            model_name="appointment",
            name="assignment",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.assignment",
            ),
        ),
        migrations.AddField(
            model_name="attachment",
            name="appointment",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.appointment",
            ),
        ),
        migrations.AddField(
            model_name="attachment",
            name="upload",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="job_attachments",
                to="files.upload",
            ),
        ),
        migrations.AddField(
            model_name="invoice",
            name="assignment",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.assignment",
            ),
        ),
        migrations.AddField(
            model_name="invoice",
            name="created_by",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="assignment",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.assignment",
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="category",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="jobs",
                to="catalog.servicecategory",
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="created_by",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="current_invoice",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.invoice",
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="equipment",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="jobs",
                to="organisations.equipment",
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="location",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="jobs",
                to="organisations.location",
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="organisation",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="jobs",
                to="organisations.organisation",
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="plan",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="jobs",
                to="maintenance.maintenanceplan",
            ),
        ),
        migrations.AddField(
            model_name="job",
            name="vendor",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="jobs",
                to="vendors.vendor",
            ),
        ),
        migrations.AddField(
            model_name="invoice",
            name="job",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="invoices",
                to="jobs.job",
            ),
        ),
        migrations.AddField(
            model_name="attachment",
            name="job",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="attachments",
                to="jobs.job",
            ),
        ),
        migrations.AddField(
            model_name="assignment",
            name="job",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="assignments",
                to="jobs.job",
            ),
        ),
        migrations.AddField(
            model_name="appointment",
            name="job",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="appointments",
                to="jobs.job",
            ),
        ),
        migrations.AddField(
            model_name="jobevent",
            name="actor",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="jobevent",
            name="assignment",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.assignment",
            ),
        ),
        migrations.AddField(
            model_name="jobevent",
            name="job",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="events",
                to="jobs.job",
            ),
        ),
        migrations.AddField(
            model_name="quote",
            name="assignment",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.assignment",
            ),
        ),
        migrations.AddField(
            model_name="quote",
            name="base_quote",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.quote",
            ),
        ),
        migrations.AddField(
            model_name="quote",
            name="call_out_appointment",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to="jobs.appointment",
            ),
        ),
        migrations.AddField(
            model_name="quote",
            name="created_by",
            field=models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="quote",
            name="decided_by",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddField(
            model_name="quote",
            name="job",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="quotes",
                to="jobs.job",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["created_at", "job_number"], name="job_created"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["organisation", "created_at", "job_number"],
                name="job_organisation_created",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["vendor", "created_at", "job_number"], name="job_vendor_created"
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["location", "created_at", "job_number"],
                name="job_location_created",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["category", "created_at", "job_number"],
                name="job_category_created",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["organisation", "location", "created_at", "job_number"],
                name="job_organisation_location",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["organisation", "vendor", "created_at", "job_number"],
                name="job_organisation_vendor",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("next_step", "none"), _negated=True),
                fields=["created_at", "job_number"],
                name="job_current_created",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("next_step", "none"), _negated=True),
                fields=["organisation", "created_at", "job_number"],
                name="job_current_organisation",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("next_step", "none"), _negated=True),
                fields=["vendor", "created_at", "job_number"],
                name="job_current_vendor",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                models.Case(
                    models.When(then=0, urgency="emergency"),
                    models.When(then=1, urgency="within_48h"),
                    models.When(then=2, urgency="flexible"),
                ),
                models.F("waiting_since"),
                models.F("job_number"),
                condition=models.Q(("next_step", "none"), _negated=True),
                name="job_current_urgent",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                models.F("next_step"),
                models.Case(
                    models.When(then=0, urgency="emergency"),
                    models.When(then=1, urgency="within_48h"),
                    models.When(then=2, urgency="flexible"),
                ),
                models.F("waiting_since"),
                models.F("job_number"),
                condition=models.Q(("next_step", "none"), _negated=True),
                include=("stalls_at",),
                name="job_current_step",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                models.Case(
                    models.When(then=0, urgency="emergency"),
                    models.When(then=1, urgency="within_48h"),
                    models.When(then=2, urgency="flexible"),
                ),
                models.F("waiting_since"),
                models.F("job_number"),
                models.F("stalls_at"),
                condition=models.Q(("stalls_at__isnull", False)),
                name="job_stalled_urgent",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=django.contrib.postgres.indexes.GinIndex(
                models.F("organisation"),
                models.F("vendor"),
                django.contrib.postgres.indexes.OpClass("search_text", "gin_trgm_ops"),
                gin_pending_list_limit=256,
                name="job_search",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["updated_at", "id"], name="job_updated"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["organisation", "updated_at", "id"],
                name="job_organisation_updated",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["vendor", "updated_at", "id"], name="job_vendor_updated"
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("next_step", "accept_assignment")),
                fields=["acceptance_deadline"],
                name="job_unaccepted_deadline",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(
                    ("is_stall_reminded", False), ("stalls_at__isnull", False)
                ),
                fields=["stalls_at"],
                name="job_stall_unreminded",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("spent_on__isnull", False)),
                fields=["organisation", "spent_on"],
                include=(
                    "amount",
                    "due_date",
                    "location",
                    "category",
                    "vendor",
                    "equipment",
                ),
                name="job_spending",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("status", "invoice_approved")),
                fields=["organisation", "spent_on", "job_number"],
                name="job_payable",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(
                    ("completed_at__isnull", False), ("is_unrepaired", False)
                ),
                fields=["location", "category", "work_finished_at"],
                name="job_service_history",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.UniqueConstraint(
                fields=("created_by", "client_id"), name="job_client_id_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.UniqueConstraint(
                condition=models.Q(("plan__isnull", False)),
                fields=("plan", "due_date"),
                name="job_plan_due_date_unique",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(("rating__range", (1, 5))), name="job_rating_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="invoice",
            constraint=models.UniqueConstraint(
                condition=models.Q(("superseded_at__isnull", True)),
                fields=("job",),
                name="invoice_one_current",
            ),
        ),
        migrations.AddIndex(
            model_name="assignment",
            index=models.Index(
                condition=models.Q(("ended_at__isnull", False)),
                fields=["vendor", "ended_at"],
                name="assignment_vendor_ended",
            ),
        ),
        migrations.AddConstraint(
            model_name="assignment",
            constraint=models.UniqueConstraint(
                condition=models.Q(("ended_at__isnull", True)),
                fields=("job",),
                name="assignment_one_current",
            ),
        ),
        migrations.AddIndex(
            model_name="appointment",
            index=models.Index(
                condition=models.Q(
                    ("finished_at", None),
                    ("status", "confirmed"),
                    ("withdrawn_at", None),
                ),
                fields=["organisation", "start", "id"],
                name="visit_organisation_start",
            ),
        ),
        migrations.AddIndex(
            model_name="appointment",
            index=models.Index(
                condition=models.Q(
                    ("finished_at", None),
                    ("status", "confirmed"),
                    ("withdrawn_at", None),
                ),
                fields=["vendor", "start", "id"],
                name="visit_vendor_start",
            ),
        ),
        migrations.AddIndex(
            model_name="appointment",
            index=models.Index(
                condition=models.Q(
                    ("finished_at", None),
                    ("status", "confirmed"),
                    ("withdrawn_at", None),
                ),
                fields=["start", "id"],
                name="visit_start",
            ),
        ),
        migrations.AddConstraint(
            model_name="appointment",
            constraint=models.CheckConstraint(
                condition=models.Q(("end__gt", models.F("start"))),
                name="appointment_ends_after_start",
            ),
        ),
        migrations.AddConstraint(
            model_name="quote",
            constraint=models.UniqueConstraint(
                condition=models.Q(("status__in", ["pending", "approved"])),
                fields=("job", "status"),
                name="quote_one_pending_one_approved",
            ),
        ),
    ]
