from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import ConflictError
from apps.common.permissions import Permission, require_permission
from apps.common.queries import save_changes
from apps.common.rate_limits import RateLimit, consume_write_limit
from apps.jobs.services.references import get_active_category, get_active_location
from apps.maintenance.enums import PlanRequestStatus
from apps.maintenance.events import broadcast_change
from apps.maintenance.models import MaintenancePlan, PlanRequest
from apps.maintenance.plan_requests.selectors import lock_plan_request
from apps.maintenance.plans.uniqueness import require_no_plans
from apps.maintenance.selectors import lock_location
from apps.notifications.models import Notification
from apps.notifications.services import send_notification

PLAN_REQUEST_BY_ORGANISATION = RateLimit(
    "plan_request_by_organisation", 200, timedelta(hours=1)
)


@transaction.atomic
def create_plan_request(
    *,
    user: User,
    location_id: UUID,
    category_id: UUID,
    every_days: int | None = None,
    note: str = "",
) -> PlanRequest:
    """Ask the coordinators for a plan. Replaces a declined request for the same."""
    location = get_active_location(user, location_id)
    require_permission(user, Permission.DECIDE_RECOMMENDATIONS)
    category = get_active_category(category_id)
    lock_location(location.id)
    require_no_plans(
        location.plans.filter(category=category, equipment=None, ended_at=None)
    )
    earlier_requests = location.plan_requests.filter(category=category)
    if earlier_requests.filter(status=PlanRequestStatus.PENDING).exists():
        raise ConflictError(
            "duplicate_plan_request",
            _("This plan was already requested. We'll tell you when it's ready."),
        )
    consume_write_limit(PLAN_REQUEST_BY_ORGANISATION, key=str(location.organisation_id))
    earlier_requests.filter(status=PlanRequestStatus.DECLINED).delete()
    plan_request = location.plan_requests.create(
        category=category, every_days=every_days, note=note
    )
    _publish_change("plan_requested", plan_request, actor=user, detail=note)
    return plan_request


@transaction.atomic
def delete_plan_request(*, user: User, plan_request_id: UUID) -> None:
    """Withdraw a pending request, or dismiss a declined one."""
    plan_request = lock_plan_request(user=user, plan_request_id=plan_request_id)
    require_permission(user, Permission.DECIDE_RECOMMENDATIONS)
    if plan_request.status == PlanRequestStatus.FULFILLED:
        raise ConflictError(
            "plan_request_decided",
            _("This plan is already set up. You can pause or end it under Plans."),
        )
    plan_request.delete()
    broadcast_change(plan_request.location)


@transaction.atomic
def decline_plan_request(
    *, user: User, plan_request_id: UUID, reason: str
) -> PlanRequest:
    require_permission(user, Permission.TAILOR_MAINTENANCE)
    plan_request = lock_plan_request(user=user, plan_request_id=plan_request_id)
    if plan_request.status != PlanRequestStatus.PENDING:
        raise ConflictError(
            "plan_request_decided", _("This request has already been answered.")
        )
    save_changes(
        plan_request, {"status": PlanRequestStatus.DECLINED, "decline_reason": reason}
    )
    _publish_change("plan_request_declined", plan_request, actor=user, detail=reason)
    return plan_request


def fulfill_plan_request(*, user: User, plan: MaintenancePlan) -> None:
    """Close the pending request that `plan` answers. The caller locks the location."""
    plan_request = plan.location.plan_requests.filter(
        category=plan.category_id, status=PlanRequestStatus.PENDING
    ).first()
    if plan_request:
        save_changes(plan_request, {"status": PlanRequestStatus.FULFILLED})
        _publish_change("plan_request_fulfilled", plan_request, actor=user)


def _publish_change(
    kind: str, plan_request: PlanRequest, *, actor: User, detail: str = ""
) -> None:
    """Send the notification `kind` in each language, and refresh open apps."""
    location = plan_request.location
    for language, _name in settings.LANGUAGES:
        category_name = plan_request.category.names[language]
        send_notification(
            notification=Notification(
                kind=kind,
                actor=actor,
                organisation=location.organisation,
                location=location,
                excerpt=f"{category_name}: {detail}" if detail else category_name,
            ),
            ownership=location.ownership,
            language=language,
        )
    broadcast_change(location)
