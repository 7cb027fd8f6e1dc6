from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, F, Q, QuerySet, Sum
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import ForbiddenError
from apps.common.money import ZERO
from apps.common.permissions import Permission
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
    if user.organisation_id is None:
        raise ForbiddenError
    jobs = Job.objects.restrict(user)
    # Before the filter, so that a remembered `location_id` hides no emergency.
    emergencies = list_newest_emergencies(jobs)
    if location_id:
        jobs = jobs.filter(location_id=location_id)
    groups = _group_by_next_step(jobs.filter(IS_CURRENT), user=user)
    job_numbers = [
        *(job.job_number for job in emergencies),
        *(number for group in groups for number in group["first_job_numbers"]),
    ]
    summary_by_number = get_job_summaries_by_number(user=user, job_numbers=job_numbers)
    for group in groups:
        group["jobs"] = [
            summary_by_number[number] for number in group["first_job_numbers"]
        ]
    return {
        **summarize_emergencies(emergencies, summary_by_number, user=user),
        "groups": groups,
        "visits": _get_upcoming_visits(user=user, location_id=location_id),
        "recommendations": _get_new_recommendations(user=user, location_id=location_id),
        "has_jobs": bool(groups) or jobs.exists(),
    }


def _group_by_next_step(jobs: QuerySet[Job], *, user: User) -> list[dict[str, Any]]:
    """Return the count, total amount and most urgent of `jobs` for each next step.

    A step has two groups if the limit of `user` covers only some of its jobs.
    """
    groups: QuerySet[Job, Any] = (
        jobs.values("next_step", is_waiting_for_me=build_waiting_filter(user))
        .alias(
            job_numbers=ArrayAgg("job_number", order_by=(URGENCY_RANK, "waiting_since"))
        )
        .annotate(
            job_count=Count("*"),
            total=Sum("amount", default=ZERO),
            first_job_numbers=F("job_numbers")[:MAX_JOBS_PER_GROUP],
        )
    )
    return sorted(groups, key=_get_group_sort_key)


def _get_group_sort_key(group: Mapping[str, Any]) -> tuple[int, bool]:
    return NextStep.values.index(group["next_step"]), not group["is_waiting_for_me"]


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
