from collections.abc import Collection, Mapping
from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, F, Q, Sum
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import ForbiddenError
from apps.common.money import ZERO
from apps.common.permissions import Permission
from apps.common.queries import build_residual_filter
from apps.common.sockets import ChangeTopic
from apps.home.emergencies import list_newest_emergencies, summarize_emergencies
from apps.jobs.awaited_steps import build_waiting_filter
from apps.jobs.enums import NextStep
from apps.jobs.listing.selectors import get_job_summaries_by_number
from apps.jobs.listing.visits import VISIT_ORDER_KEY, get_visits
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import IS_CURRENT, URGENCY_RANK
from apps.maintenance.enums import RecommendationStatus
from apps.maintenance.recommendations.selectors import (
    RECOMMENDATION_ORDER_KEY,
    get_recommendation_rows,
)

VISIT_HORIZON = timedelta(days=14)
MAX_VISIT_COUNT = 4
MAX_JOBS_PER_GROUP = 3
MAX_RECOMMENDATION_COUNT = 3


def get_home(*, user: User, location_id: UUID | None = None) -> dict[str, Any]:
    return get_home_changes(
        user=user,
        location_id=location_id,
        next_steps=NextStep.values,
        topics=ChangeTopic.values,
    )


def get_home_changes(
    *,
    user: User,
    next_steps: Collection[str],
    topics: Collection[str] = (),
    location_id: UUID | None = None,
) -> dict[str, Any]:
    """Return Home's groups for `next_steps`, and the fields that `topics` can alter."""
    if user.organisation_id is None:
        raise ForbiddenError
    includes_emergencies = ChangeTopic.EMERGENCIES in topics
    # Unfiltered, so that a remembered `location_id` hides no emergency.
    emergencies = list_newest_emergencies(user=user) if includes_emergencies else []
    is_at_location = Q(location_id=location_id) if location_id else Q()
    is_at_step = build_residual_filter(Q(next_step__in=next_steps))
    groups = _group_by_next_step(is_at_location & is_at_step, user=user)
    job_numbers = [
        *(job.job_number for job in emergencies),
        *(number for group in groups for number in group["first_job_numbers"]),
    ]
    summary_by_number = get_job_summaries_by_number(user=user, job_numbers=job_numbers)
    for group in groups:
        group["jobs"] = [
            summary_by_number[number] for number in group["first_job_numbers"]
        ]
    jobs = Job.objects.restrict(user).filter(is_at_location)
    home = {"groups": groups, "has_jobs": bool(groups) or jobs.exists()}
    if includes_emergencies:
        home |= summarize_emergencies(emergencies, summary_by_number, user=user)
    if ChangeTopic.VISITS in topics:
        home["visits"] = _get_upcoming_visits(user=user, location_id=location_id)
    if ChangeTopic.MAINTENANCE in topics:
        home["recommendations"] = _get_new_recommendations(
            user=user, location_id=location_id
        )
    return home


def _group_by_next_step(condition: Q, *, user: User) -> list[dict[str, Any]]:
    """Return each step's count, total and most urgent jobs that match `condition`.

    A step has two groups if the limit of `user` covers only some of its jobs.
    """
    rows = _select_group_columns(build_waiting_filter(user))
    rows = rows.restrict(user).filter(condition)
    groups = [
        {**row, "step_index": NextStep.values.index(row["next_step"])} for row in rows
    ]
    return sorted(groups, key=_get_group_sort_key)


@lru_cache
def _select_group_columns(waiting_filter: Q) -> Any:
    """Cache the unevaluated query, which is slow to construct."""
    return (
        Job.objects.filter(IS_CURRENT)
        .values("next_step", is_waiting_for_me=waiting_filter)
        .alias(
            job_numbers=ArrayAgg("job_number", order_by=(URGENCY_RANK, "waiting_since"))
        )
        .annotate(
            job_count=Count("*"),
            total=Sum("amount", default=ZERO),
            first_job_numbers=F("job_numbers")[:MAX_JOBS_PER_GROUP],
        )
    )


def _get_group_sort_key(group: Mapping[str, Any]) -> tuple[int, bool]:
    return group["step_index"], not group["is_waiting_for_me"]


def _get_new_recommendations(
    *, user: User, location_id: UUID | None
) -> list[dict[str, Any]]:
    if not user.has_permission(Permission.DECIDE_RECOMMENDATIONS):
        return []
    recommendations = get_recommendation_rows(user=user).filter(
        status=RecommendationStatus.OPEN, location__is_archived=False
    )
    if location_id:
        recommendations = recommendations.filter(location_id=location_id)
    rows = recommendations.order_by(*RECOMMENDATION_ORDER_KEY)
    return list(rows[:MAX_RECOMMENDATION_COUNT])


def _get_upcoming_visits(
    *, user: User, location_id: UUID | None
) -> list[dict[str, Any]]:
    now = timezone.now()
    visits = get_visits(user=user, filters={"location_id": location_id}).filter(
        Q(end__gte=now)
        | Q(started_at__isnull=False)
        | Q(job__expected_arrival_at__isnull=False),
        start__lt=now + VISIT_HORIZON,
    )
    # Nulls sort last, so MAX_VISIT_COUNT drops the visits without an estimate first.
    visits = visits.order_by("job__expected_arrival_at", *VISIT_ORDER_KEY)
    return list(visits[:MAX_VISIT_COUNT])
