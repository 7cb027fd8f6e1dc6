"""The indexes of `Job`, and the expressions that a query must repeat to use them."""

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models

from apps.jobs.enums import JobStatus, NextStep, Urgency

# A query needs this condition, or a `next_step`, to use the `job_current_*` indexes.
IS_CURRENT = ~models.Q(next_step=NextStep.NONE)
IS_UNCLAIMED_IN_QUEUE = models.Q(next_step=NextStep.ASSIGN_VENDOR, claimed_by=None)
HAS_INVOICE = models.Q(current_invoice__isnull=False)
HAS_UNPAID_INVOICE = models.Q(invoice_due_on__isnull=False)
_HAS_TECHNICIAN = models.Q(technician__isnull=False)
_IS_CANCELLED = models.Q(status=JobStatus.CANCELLED)

URGENCY_RANK = models.Case(
    *(
        models.When(urgency=value, then=rank)
        for rank, value in enumerate(Urgency.values)
    )
)

JOB_INDEXES = [
    *(
        models.Index(
            fields=[*prefix, "created_at", "job_number"],
            condition=condition,
            name=name,
        )
        for name, prefix, condition in (
            ("job_created", [], None),
            ("job_organisation_created", ["organisation"], None),
            ("job_vendor_created", ["vendor"], None),
            ("job_technician_created", ["vendor", "technician"], _HAS_TECHNICIAN),
            ("job_location_created", ["location"], None),
            ("job_category_created", ["category"], None),
            ("job_organisation_location", ["organisation", "location"], None),
            ("job_organisation_urgency", ["organisation", "urgency"], None),
            ("job_organisation_cancelled", ["organisation"], _IS_CANCELLED),
            ("job_vendor_cancelled", ["vendor"], _IS_CANCELLED),
            ("job_current_created", [], IS_CURRENT),
            ("job_current_organisation", ["organisation"], IS_CURRENT),
            ("job_current_vendor", ["vendor"], IS_CURRENT),
            ("job_current_technician", ["technician"], IS_CURRENT & _HAS_TECHNICIAN),
        )
    ),
    models.Index(
        fields=["organisation", "vendor", "created_at", "job_number"],
        include=["id", "category", "completed_at", "rating"],
        name="job_organisation_vendor",
    ),
    models.Index(
        URGENCY_RANK,
        "waiting_since",
        "job_number",
        condition=IS_CURRENT,
        name="job_current_urgent",
    ),
    models.Index(
        "next_step",
        URGENCY_RANK,
        "waiting_since",
        "job_number",
        condition=IS_CURRENT,
        include=["stalls_at"],
        name="job_current_step",
    ),
    *(
        models.Index(
            *prefix,
            URGENCY_RANK,
            "waiting_since",
            "job_number",
            "stalls_at",
            condition=models.Q(stalls_at__isnull=False),
            name=name,
        )
        for name, prefix in (
            ("job_stalled_urgent", []),
            ("job_stalled_organisation", ["organisation"]),
        )
    ),
    GinIndex(
        "organisation",
        "vendor",
        OpClass("search_text", "gin_trgm_ops"),
        # In kB. Every search reads the whole list of pending entries.
        gin_pending_list_limit=256,
        name="job_search",
    ),
    models.Index(fields=["updated_at", "id"], name="job_updated"),
    models.Index(
        fields=["organisation", "updated_at", "id"],
        name="job_organisation_updated",
    ),
    models.Index(fields=["vendor", "updated_at", "id"], name="job_vendor_updated"),
    models.Index(
        fields=["vendor", "technician", "updated_at", "id"],
        condition=_HAS_TECHNICIAN,
        name="job_technician_updated",
    ),
    models.Index(
        fields=["created_at"],
        condition=IS_UNCLAIMED_IN_QUEUE,
        name="job_unclaimed_in_queue",
    ),
    models.Index(
        "claimed_by",
        URGENCY_RANK,
        "waiting_since",
        "job_number",
        condition=models.Q(claimed_by__isnull=False),
        name="job_claimed",
    ),
    models.Index(
        fields=["follow_up_at"],
        condition=models.Q(follow_up_recipient__isnull=False),
        name="job_follow_up_unreminded",
    ),
    models.Index(
        fields=["acceptance_deadline"],
        condition=models.Q(next_step=NextStep.ACCEPT_ASSIGNMENT),
        name="job_unaccepted_deadline",
    ),
    models.Index(
        fields=["stalls_at"],
        condition=models.Q(is_stall_reminded=False, stalls_at__isnull=False),
        name="job_stall_unreminded",
    ),
    models.Index(
        fields=["invoice_reminder_at"],
        condition=models.Q(invoice_reminder_at__isnull=False),
        name="job_invoice_reminder",
    ),
    models.Index(
        fields=["escalation_stage_count", "unanswered_since"],
        condition=models.Q(unanswered_since__isnull=False),
        name="job_unanswered",
    ),
    models.Index(
        fields=["organisation", "spent_on"],
        condition=models.Q(spent_on__isnull=False),
        include=[
            "amount",
            "due_date",
            "location",
            "category",
            "vendor",
            "equipment",
        ],
        name="job_spending",
    ),
    models.Index(
        fields=["vendor", "spent_on"],
        condition=models.Q(spent_on__isnull=False),
        include=["amount", "organisation"],
        name="job_vendor_spending",
    ),
    models.Index(
        fields=["organisation", "spent_on", "job_number"],
        condition=models.Q(status=JobStatus.INVOICE_APPROVED),
        name="job_payable",
    ),
    *(
        models.Index(
            fields=[*prefix, "invoice_due_on", "job_number"],
            condition=HAS_UNPAID_INVOICE,
            name=name,
        )
        for name, prefix in (
            ("job_unpaid", []),
            ("job_unpaid_organisation", ["organisation"]),
            ("job_unpaid_vendor", ["vendor"]),
        )
    ),
    *(
        models.Index(
            fields=[*prefix, "waiting_since", "job_number"],
            condition=HAS_INVOICE,
            include=["location", "status", "invoice_due_on"],
            name=name,
        )
        for name, prefix in (
            ("job_invoiced", []),
            ("job_invoiced_organisation", ["organisation"]),
            ("job_invoiced_vendor", ["vendor"]),
        )
    ),
    models.Index(
        fields=["location", "category", "work_finished_at"],
        condition=models.Q(completed_at__isnull=False, is_unrepaired=False),
        name="job_service_history",
    ),
    models.Index(fields=["equipment", "completed_at"], name="job_equipment_completed"),
    models.Index(
        fields=["equipment", "guaranteed_until"],
        condition=models.Q(guaranteed_until__isnull=False),
        name="job_equipment_guaranteed",
    ),
]
