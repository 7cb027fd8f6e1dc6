"""An approver's decisions on a published recommendation."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ConflictError, InvalidFieldError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id, save_changes
from apps.jobs.services.requests import create_job
from apps.jobs.workflow.state import JobState
from apps.maintenance.enums import (
    UNDECIDED_STATUSES,
    RecommendationDecision,
    RecommendationStatus,
)
from apps.maintenance.events import broadcast_change
from apps.maintenance.models import MaintenancePlan, Recommendation
from apps.maintenance.plan_requests.services import fulfill_plan_request
from apps.maintenance.plans.uniqueness import get_equivalent_plans, require_no_plans
from apps.maintenance.recommendations.selectors import lock_recommendation
from apps.maintenance.recommendations.statuses import require_status, set_status
from apps.maintenance.selectors import find_vendor_rate_card, lock_location
from apps.organisations.models import Location

SNOOZE_DURATION = timedelta(days=30)


@transaction.atomic
def decide_recommendation(
    *,
    user: User,
    recommendation_id: UUID,
    decision: str,
    first_due_date: date | None = None,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> None:
    recommendations = Recommendation.objects.restrict(user)
    lock_location(get_by_id(recommendations, recommendation_id).location_id)
    recommendation = lock_recommendation(user=user, recommendation_id=recommendation_id)
    require_permission(user, Permission.DECIDE_RECOMMENDATIONS)
    require_expected_values(recommendation, expected_values)
    match decision:
        case RecommendationDecision.ACCEPT:
            _accept_recommendation(user, recommendation, first_due_date)
        case RecommendationDecision.SNOOZE:
            _snooze_recommendation(recommendation)
        case RecommendationDecision.DISMISS:
            _dismiss_recommendation(recommendation)
        case RecommendationDecision.REOPEN:
            _reopen_recommendation(recommendation)
    broadcast_change(recommendation.location)


@transaction.atomic
def create_recommended_job(
    *, user: User, recommendation_id: UUID, **request: Any
) -> tuple[JobState, bool]:
    """Call `create_job`, and link the job if `recommendation_id` still needs one.

    `request` may be queued offline for days, so a later decision doesn't reject it.
    """
    recommendation = lock_recommendation(user=user, recommendation_id=recommendation_id)
    state, is_new = create_job(user=user, **request)
    is_acceptance = (
        user.has_permission(Permission.DECIDE_RECOMMENDATIONS)
        and recommendation.status in UNDECIDED_STATUSES
    )
    needs_job = is_acceptance or recommendation.is_request_pending
    if needs_job and state.job.location_id == recommendation.location_id:
        save_changes(recommendation, {"job": state.job})
        set_status(recommendation, RecommendationStatus.ACCEPTED)
        broadcast_change(state.job.location)
    return state, is_new


def reopen_snoozed_recommendations() -> None:
    """Reopen the recommendations whose local `snooze_until` date has arrived."""
    snoozed = Recommendation.objects.filter(status=RecommendationStatus.SNOOZED)
    for zone_name in snoozed.values_list("location__timezone", flat=True).distinct():
        today = timezone.localdate(timezone=ZoneInfo(zone_name))
        # With a join, the UPDATE would not recheck `status` after waiting for a lock.
        locations = Location.objects.filter(timezone=zone_name)
        due = snoozed.filter(location__in=locations, snooze_until__lte=today)
        due_locations = list(locations.filter(id__in=due.values("location")))
        due.update(status=RecommendationStatus.OPEN, snooze_until=None)
        for location in due_locations:
            broadcast_change(location)


def _accept_recommendation(
    user: User, recommendation: Recommendation, first_due_date: date | None
) -> None:
    require_status(recommendation, *UNDECIDED_STATUSES)
    if recommendation.every_days:
        plan = _create_plan(recommendation, first_due_date)
        save_changes(recommendation, {"plan": plan})
        fulfill_plan_request(user=user, plan=plan)
    set_status(recommendation, RecommendationStatus.ACCEPTED)


def _snooze_recommendation(recommendation: Recommendation) -> None:
    require_status(recommendation, RecommendationStatus.OPEN)
    snooze_until = recommendation.location.get_local_date() + SNOOZE_DURATION
    set_status(recommendation, RecommendationStatus.SNOOZED, snooze_until=snooze_until)


def _dismiss_recommendation(recommendation: Recommendation) -> None:
    if not recommendation.is_request_pending:
        require_status(recommendation, *UNDECIDED_STATUSES)
    set_status(recommendation, RecommendationStatus.DISMISSED)


def _reopen_recommendation(recommendation: Recommendation) -> None:
    require_status(
        recommendation, RecommendationStatus.SNOOZED, RecommendationStatus.DISMISSED
    )
    set_status(recommendation, RecommendationStatus.OPEN)


def _create_plan(
    recommendation: Recommendation, first_due_date: date | None
) -> MaintenancePlan:
    location = recommendation.location
    vendor, every_days = recommendation.vendor, recommendation.every_days
    assert vendor, "a published recurring recommendation has a vendor"
    assert every_days, "a recurring recommendation has every_days"
    if first_due_date is None or first_due_date < location.get_local_date():
        raise InvalidFieldError(
            "first_due_date", _("Choose today or a later date for the first visit.")
        )
    plan = MaintenancePlan(
        location=location,
        category=recommendation.category,
        vendor=vendor,
        equipment=recommendation.equipment,
        description=recommendation.title,
        every_days=every_days,
        next_due=first_due_date,
    )
    if plan.is_archived:
        raise ConflictError(
            "plan_archived", _("This location or equipment is no longer in use.")
        )
    if find_vendor_rate_card(recommendation) is None:
        raise ConflictError(
            "vendor_not_assignable",
            _("This vendor no longer offers the service. Call us for another one."),
        )
    require_no_plans(get_equivalent_plans(plan))
    plan.save()
    return plan
