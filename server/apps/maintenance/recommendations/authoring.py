"""A coordinator writes, edits, publishes and discards recommendations."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import InvalidFieldError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.jobs.services.references import (
    get_active_category,
    get_active_equipment,
    get_active_location,
    get_rate_card,
)
from apps.maintenance.enums import (
    EDITABLE_STATUSES,
    RecommendationStatus,
    ReviewDecision,
)
from apps.maintenance.events import broadcast_change
from apps.maintenance.models import Recommendation
from apps.maintenance.plans.uniqueness import get_equivalent_plans, require_no_plans
from apps.maintenance.recommendations.selectors import lock_recommendation
from apps.maintenance.recommendations.statuses import require_status, set_status
from apps.maintenance.tailoring.refresh import refresh_recommendations
from apps.notifications.models import Notification
from apps.notifications.services import send_notification


@transaction.atomic
def create_recommendation(
    *,
    user: User,
    location_id: UUID,
    category_id: UUID,
    title: str,
    reason: str,
    est_cost: Decimal,
    priority: str,
    every_days: int | None = None,
    vendor_id: UUID | None = None,
    equipment_id: UUID | None = None,
) -> Recommendation:
    """Create and publish a recommendation. `title` and `reason` are not translated."""
    require_permission(user, Permission.TAILOR_MAINTENANCE)
    location = get_active_location(user, location_id)
    recommendation = Recommendation(
        location=location,
        category=get_active_category(category_id),
        equipment_id=equipment_id,
        titles=_copy_to_all_languages(title),
        reasons=_copy_to_all_languages(reason),
        est_cost=est_cost,
        priority=priority,
        every_days=every_days,
        vendor_id=vendor_id,
        status=RecommendationStatus.OPEN,
    )
    _validate_terms(user, recommendation)
    recommendation.save()
    refresh_recommendations(location=location)
    broadcast_change(location)
    _notify_approvers(recommendation)
    return recommendation


@transaction.atomic
def update_recommendation(
    *,
    user: User,
    recommendation_id: UUID,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> None:
    """Apply `changes`. A title or reason that is unchanged keeps its translations."""
    recommendation = _lock_editable_recommendation(user, recommendation_id)
    require_expected_values(recommendation, expected_values, changes)
    new_values = {
        name: value
        for name, value in changes.items()
        if value != getattr(recommendation, name)
    }
    if "title" in new_values:
        new_values["titles"] = _copy_to_all_languages(new_values.pop("title"))
    if "reason" in new_values:
        new_values["reasons"] = _copy_to_all_languages(new_values.pop("reason"))
    for field_name, value in new_values.items():
        setattr(recommendation, field_name, value)
    recommendation.edited_fields = sorted({*recommendation.edited_fields, *new_values})
    _validate_terms(user, recommendation)
    recommendation.save()
    broadcast_change(recommendation.location)


@transaction.atomic
def review_recommendation(
    *,
    user: User,
    recommendation_id: UUID,
    decision: str,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> None:
    """Apply `decision` to a draft. Discarding also withdraws an undecided one."""
    recommendation = _lock_editable_recommendation(user, recommendation_id)
    require_expected_values(recommendation, expected_values)
    if decision == ReviewDecision.DISCARD:
        set_status(recommendation, RecommendationStatus.DISCARDED)
    else:
        require_status(recommendation, RecommendationStatus.DRAFT)
        _validate_terms(user, recommendation)
        set_status(recommendation, RecommendationStatus.OPEN)
        _notify_approvers(recommendation)
    broadcast_change(recommendation.location)


def _lock_editable_recommendation(
    user: User, recommendation_id: UUID
) -> Recommendation:
    recommendation = lock_recommendation(user=user, recommendation_id=recommendation_id)
    require_permission(user, Permission.TAILOR_MAINTENANCE)
    require_status(recommendation, *EDITABLE_STATUSES)
    return recommendation


def _copy_to_all_languages(text: str) -> dict[str, str]:
    return dict.fromkeys(dict(settings.LANGUAGES), text)


def _validate_terms(user: User, recommendation: Recommendation) -> None:
    location, vendor_id = recommendation.location, recommendation.vendor_id
    get_active_equipment(user, location, recommendation.equipment_id)
    if recommendation.est_cost is None:
        raise InvalidFieldError("est_cost", _("Add an estimated cost."))
    if vendor_id:
        get_rate_card(
            user, vendor_id, recommendation.category_id, location.organisation
        )
    elif recommendation.every_days:
        raise InvalidFieldError("vendor_id", _("Choose the vendor for this plan."))
    if recommendation.every_days:
        require_no_plans(get_equivalent_plans(recommendation))


def _notify_approvers(recommendation: Recommendation) -> None:
    location = recommendation.location
    languages = location.organisation.members.values_list("language", flat=True)
    for language in languages.distinct():
        send_notification(
            notification=Notification(
                kind="recommendation_published",
                organisation=location.organisation,
                location=location,
                excerpt=recommendation.titles[language],
            ),
            ownership=location.ownership,
            language=language,
        )
