from collections import Counter
from collections.abc import Collection
from functools import lru_cache
from typing import Any

from django.db.models import Case, Count, F, Q, QuerySet, TextField, Value, When
from django.db.models.fields.json import KeyTextTransform
from django.utils.translation import get_language

from apps.accounts.models import User
from apps.common.queries import EqualsAny
from apps.common.roles import Role
from apps.jobs.awaited_steps import build_waiting_filter
from apps.jobs.enums import OFFICE_STEPS, PARTY_BY_NEXT_STEP, JobParty, NextStep
from apps.jobs.listing.filters import build_stalled_filter
from apps.jobs.listing.phones import build_technician_phone
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import IS_CURRENT
from apps.notifications.selectors import build_unread_message_count

_SUMMARY_COLUMNS = (
    "id",
    "job_number",
    "status",
    "next_step",
    "is_repair_quote_pending",
    "urgency",
    "description",
    "location_id",
    "category_id",
    "equipment_id",
    "vendor_id",
    "technician_id",
    "plan_id",
    "due_date",
    "photo_count",
    "preferred_windows",
    "acceptance_deadline",
    "waiting_since",
    "stalls_at",
    "has_payment_notice",
    "return_reason",
    "visit_start",
    "visit_end",
    "expected_arrival_at",
    "parts_expected_on",
    "is_no_charge",
    "is_unrepaired",
    "created_at",
    "updated_at",
)
_COORDINATOR_COLUMNS_BY_ALIAS = {
    "hold_reason": "dispatch_hold_reason",
    "claimant_id": "claimed_by_id",
    "claimant_name": "claimed_by__name",
    "follow_up_time": "follow_up_at",
}
_QUOTED_AMOUNT = Case(When(current_invoice=None, then="amount"))


def get_job_summaries(*, user: User) -> QuerySet[Job, Any]:
    """Return the jobs visible to `user` as the flat rows of JobSummarySerializer."""
    rows = _select_summary_columns(
        language=get_language(),
        is_coordinator=user.role == Role.COORDINATOR,
        is_technician=user.is_technician,
        waiting_filter=build_waiting_filter(user),
    )
    return rows.restrict(user).annotate(
        unread_message_count=build_unread_message_count(user=user)
    )


def get_job_summaries_by_number(
    *, user: User, job_numbers: Collection[int]
) -> dict[int, dict[str, Any]]:
    if not job_numbers:
        return {}
    rows = get_job_summaries(user=user).filter(EqualsAny(F("job_number"), job_numbers))
    return {row["job_number"]: row for row in rows}


@lru_cache
def _select_summary_columns(
    *, language: str, is_coordinator: bool, is_technician: bool, waiting_filter: Q
) -> Any:
    """Cache the unevaluated query, whose construction is a fifth of a list's time."""
    return Job.objects.values(
        *_SUMMARY_COLUMNS,
        is_waiting_for_me=waiting_filter,
        org_id=F("organisation_id"),
        organisation_name=F("organisation__name"),
        currency=F("organisation__currency"),
        location_name=F("location__name"),
        street=F("location__street") if is_coordinator else Value("", TextField()),
        city=F("location__city"),
        postcode=F("location__postcode"),
        timezone=F("location__timezone"),
        category_name=KeyTextTransform(language, "category__names"),
        equipment_label=F("equipment__label"),
        vendor_name=F("vendor__name"),
        technician_name=F("technician__name"),
        technician_phone=build_technician_phone(),
        hourly_rate=F("assignment__hourly_rate"),
        after_hours_rate=F("assignment__after_hours_rate"),
        trip_fee=F("assignment__trip_fee"),
        visible_amount=_QUOTED_AMOUNT if is_technician else F("amount"),
        queue_note=F("return_note") if is_coordinator else Value("", TextField()),
        **{
            alias: F(column) if is_coordinator else Value(None, TextField())
            for alias, column in _COORDINATOR_COLUMNS_BY_ALIAS.items()
        },
    )


def count_current_jobs(*, user: User) -> dict[str, int]:
    excluded_steps = (
        NextStep.START_VISIT,
        *(OFFICE_STEPS if user.is_technician else ()),
    )
    vendor_steps = [
        next_step
        for next_step, party in PARTY_BY_NEXT_STEP.items()
        if party == JobParty.VENDOR and next_step not in excluded_steps
    ]
    rows = (
        Job.objects.restrict(user)
        .filter(IS_CURRENT)
        .values_list("next_step")
        .annotate(
            job_count=Count("*"),
            stalled_count=Count("next_step", filter=build_stalled_filter()),
        )
    )
    count_by_step = Counter({next_step: job_count for next_step, job_count, _ in rows})
    return {
        "unassigned_count": count_by_step[NextStep.ASSIGN_VENDOR],
        "awaiting_count": count_by_step[NextStep.ACCEPT_ASSIGNMENT],
        "stalled_count": sum(stalled_count for _, _, stalled_count in rows),
        "vendor_action_count": sum(count_by_step[step] for step in vendor_steps),
    }
