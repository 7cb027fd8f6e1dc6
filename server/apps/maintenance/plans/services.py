from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import ForbiddenError
from apps.common.queries import require_unchanged, save_changes
from apps.common.roles import Role, require_role
from apps.jobs.services.references import (
    get_active_category,
    get_active_equipment,
    get_active_location,
    get_rate_card,
)
from apps.maintenance.enums import UNDECIDED_STATUSES, RecommendationStatus
from apps.maintenance.events import broadcast_change
from apps.maintenance.models import MaintenancePlan
from apps.maintenance.plans.selectors import get_plan, lock_plan
from apps.maintenance.recommendations.statuses import set_status
from apps.maintenance.tailoring.drafts import refresh_drafts
from apps.organisations.models import Organisation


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
    require_role(user, Role.COORDINATOR)
    location = get_active_location(user, location_id)
    currency = location.organisation.currency
    plan = MaintenancePlan.objects.create(
        location=location,
        category=get_active_category(category_id),
        vendor=get_rate_card(user, vendor_id, category_id, currency).vendor,
        equipment=get_active_equipment(user, location, equipment_id),
        description=description,
        every_days=every_days,
        next_due=next_due,
        active=active,
    )
    refresh_drafts(location=location)
    _link_recommendations(plan)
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
    """Apply `changes` to future jobs. An approver may change only `active`."""
    plan = lock_plan(user=user, plan_id=plan_id)
    require_role(user, Role.APPROVER, Role.COORDINATOR)
    if user.role == Role.APPROVER and changes.keys() - {"active"}:
        raise ForbiddenError(
            message=_("You can pause or resume a plan. Call us to change it.")
        )
    require_expected_values(plan, expected_values, changes)
    require_unchanged(plan, changes, "location_id")
    new_values = {
        name: value for name, value in changes.items() if value != getattr(plan, name)
    }
    _validate_references(user, plan, new_values)
    save_changes(plan, new_values)
    broadcast_change(plan.location)
    return get_plan(user=user, plan_id=plan_id)


def stop_plans(*, organisation: Organisation) -> None:
    plans = MaintenancePlan.objects.filter(location__organisation=organisation)
    plans.update(active=False)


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
        get_rate_card(user, vendor_id, category_id, plan.location.organisation.currency)
    if "equipment_id" in new_values:
        get_active_equipment(user, plan.location, new_values["equipment_id"])
