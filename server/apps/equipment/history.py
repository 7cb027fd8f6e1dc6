from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.models import Count, OuterRef, Q, Subquery, Sum

from apps.accounts.models import User
from apps.common.money import ZERO
from apps.common.queries import get_by_id
from apps.equipment.advice import ReplacementAdvice, get_replacement_advice
from apps.jobs.listing.selectors import get_job_summaries
from apps.jobs.models import Appointment
from apps.jobs.selectors import IS_COMPLETED_REPAIR
from apps.organisations.models import Equipment, SelfCheckFix

MAX_ENTRY_COUNT = 30


@dataclass(frozen=True)
class EquipmentHistory:
    currency: str
    timezone: str
    job_count: int
    repair_count: int
    # Includes routine work, as the spending report does.
    total_spent: Decimal
    advice: ReplacementAdvice | None
    # The latest MAX_ENTRY_COUNT of each, newest first.
    jobs: list[dict[str, Any]]
    self_check_fixes: list[SelfCheckFix]


def get_equipment_history(*, user: User, equipment_id: UUID) -> EquipmentHistory:
    equipment_list = Equipment.objects.restrict(user)
    equipment = get_by_id(
        equipment_list.select_related("category", "location__organisation"),
        equipment_id,
    )
    totals = equipment.jobs.restrict(user).aggregate(
        job_count=Count("pk"),
        repair_count=Count("pk", filter=IS_COMPLETED_REPAIR),
        total_spent=Sum("amount", filter=Q(spent_on__isnull=False), default=ZERO),
    )
    fixes = equipment.self_check_fixes.select_related("created_by").order_by(
        "-created_at"
    )
    return EquipmentHistory(
        **totals,
        currency=equipment.location.organisation.currency,
        timezone=equipment.location.timezone,
        advice=get_replacement_advice(equipment),
        jobs=_list_jobs(user, equipment),
        self_check_fixes=list(fixes[:MAX_ENTRY_COUNT]),
    )


def _list_jobs(user: User, equipment: Equipment) -> list[dict[str, Any]]:
    final_notes = (
        Appointment.objects.filter(job=OuterRef("pk"), is_work_finished=True)
        .order_by("-finished_at")
        .values("work_note")
    )
    jobs = (
        get_job_summaries(user=user)
        .filter(equipment=equipment)
        .annotate(work_note=Subquery(final_notes[:1]))
    )
    return list(jobs.order_by("-created_at")[:MAX_ENTRY_COUNT])
