from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ConflictError, ForbiddenError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import require_unchanged, save_changes
from apps.jobs.services.references import (
    get_active_category,
    get_active_equipment,
    get_active_location,
    get_rate_card,
)
from apps.maintenance.enums import UNDECIDED_STATUSES, RecommendationStatus
from apps.maintenance.events import broadcast_change
from apps.maintenance.models import MaintenancePlan
from apps.maintenance.plan_requests.services import fulfill_plan_request
from apps.maintenance.plans.schedule import (
    apply_interval_change,
    move_next_visit,
    set_next_due,
    skip_past_dates,
)
from apps.maintenance.plans.selectors import get_plan, lock_plan
from apps.maintenance.plans.uniqueness import get_equivalent_plans, require_no_plans
from apps.maintenance.recommendations.statuses import set_status
from apps.maintenance.selectors import lock_location
from apps.maintenance.tailoring.refresh import refresh_recommendations
from apps.organisations.models import Organisation

RESUMPTION_FIELDS = {"active", "next_due"}


@transaction.atomic
def create_plan(
    *,
    user: User,
    location_id: UUID,
    category_id: UUID,
    vendor_id: UUID,
    every_days: int,
    next_due: date,
    description: str = "",
    equipment_id: UUID | None = None,
    active: bool = True,
) -> MaintenancePlan:
    require_permission(user, Permission.TAILOR_MAINTENANCE)
    location = get_active_location(user, location_id)
    lock_location(location.id)
    plan = MaintenancePlan.objects.create(
        location=location,
        category=get_active_category(category_id),
        vendor=get_rate_card(
            user, vendor_id, category_id, location.organisation
        ).vendor,
        equipment=get_active_equipment(user, location, equipment_id),
        description=description,
        every_days=every_days,
        next_due=next_due,
        active=active,
    )
    require_no_plans(get_equivalent_plans(plan))
    _link_recommendations(plan)
    fulfill_plan_request(user=user, plan=plan)
    refresh_recommendations(location=location)
    broadcast_change(location)
    return get_plan(user=user, plan_id=plan.id)


@transaction.atomic
def update_plan(
    *,
    user: User,
    plan_id: UUID,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> MaintenancePlan:
    """Apply `changes`. An approver may only pause, or resume from a date."""
    plan = lock_plan(user=user, plan_id=plan_id)
    require_permission(user, Permission.MANAGE_MAINTENANCE)
    approver_fields = RESUMPTION_FIELDS if changes.get("active") else {"active"}
    can_edit_terms = user.has_permission(Permission.TAILOR_MAINTENANCE)
    if not can_edit_terms and changes.keys() - approver_fields:
        raise ForbiddenError(
            message=_("You can pause or resume a plan. Call us to change it.")
        )
    require_expected_values(plan, expected_values, changes)
    if plan.ended_at:
        raise ConflictError("plan_ended", _("This plan has ended."))
    require_unchanged(plan, changes, "location_id")
    new_values = {
        name: value for name, value in changes.items() if value != getattr(plan, name)
    }
    _validate_references(user, plan, new_values)
    _apply_changes(user, plan, new_values)
    if new_values.keys() & {"category_id", "equipment_id"}:
        require_no_plans(get_equivalent_plans(plan))
        refresh_recommendations(location=plan.location)
    elif new_values.get("active"):
        require_no_plans(get_equivalent_plans(plan).filter(active=True))
    broadcast_change(plan.location)
    return get_plan(user=user, plan_id=plan_id)


@transaction.atomic
def end_plan(*, user: User, plan_id: UUID) -> MaintenancePlan:
    """End `plan_id` permanently. Its existing jobs are unchanged."""
    plan = lock_plan(user=user, plan_id=plan_id)
    require_permission(user, Permission.MANAGE_MAINTENANCE)
    if plan.ended_at is None:
        save_changes(plan, {"active": False, "ended_at": timezone.now()})
        broadcast_change(plan.location)
    return plan


def stop_plans(*, organisation: Organisation) -> None:
    plans = MaintenancePlan.objects.filter(location__organisation=organisation)
    plans.update(active=False)


def _apply_changes(
    user: User, plan: MaintenancePlan, new_values: Mapping[str, Any]
) -> None:
    old_every_days = plan.every_days
    columns = dict(new_values)
    next_visit_due = columns.pop("next_visit_due", None)
    next_due = columns.pop("next_due", None)
    save_changes(plan, columns)
    if next_visit_due:
        move_next_visit(user, plan, next_visit_due, field_name="next_visit_due")
    elif next_due:
        set_next_due(user, plan, next_due)
    elif "every_days" in columns:
        apply_interval_change(plan, old_every_days)
    if columns.get("active"):
        skip_past_dates(plan)


def _link_recommendations(plan: MaintenancePlan) -> None:
    """Close the recommendations that duplicate `plan`, so that none is accepted."""
    offers = plan.location.recommendations.filter(
        status__in=UNDECIDED_STATUSES,
        category=plan.category,
        equipment=plan.equipment,
        every_days__isnull=False,
    )
    for recommendation in offers.select_for_update():
        save_changes(recommendation, {"plan": plan})
        set_status(recommendation, RecommendationStatus.ACCEPTED)


def _validate_references(
    user: User, plan: MaintenancePlan, new_values: Mapping[str, Any]
) -> None:
    """Validate only `new_values`, so that a plan with an inactive vendor can pause."""
    category_id = new_values.get("category_id", plan.category_id)
    vendor_id = new_values.get("vendor_id", plan.vendor_id)
    if "category_id" in new_values:
        get_active_category(category_id)
    if "category_id" in new_values or "vendor_id" in new_values:
        get_rate_card(user, vendor_id, category_id, plan.location.organisation)
    if "equipment_id" in new_values:
        get_active_equipment(user, plan.location, new_values["equipment_id"])
