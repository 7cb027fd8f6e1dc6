"""Moves a vendor's open work to another vendor."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.errors import InvalidFieldError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.jobs.enums import JobAction
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import IS_CURRENT
from apps.jobs.services.assignments import replace_vendor
from apps.jobs.workflow.table import TRANSITIONS
from apps.maintenance.models import MaintenancePlan
from apps.maintenance.plans.services import update_plan
from apps.vendor_preferences.models import PreferenceKind
from apps.vendors.models import Vendor

# A job takes about 30 queries, and stays locked until its whole batch commits.
BATCH_SIZE = 10


@dataclass(frozen=True)
class Transfer:
    job_count: int
    plan_count: int
    has_more: bool


@transaction.atomic
def transfer_open_work(
    *, user: User, source_vendor_id: UUID, vendor_id: UUID
) -> Transfer:
    """Move up to BATCH_SIZE plans and unstarted jobs that `vendor_id` may take."""
    vendors = Vendor.objects.restrict(user)
    source = get_by_id(vendors, source_vendor_id)
    require_permission(user, Permission.DISPATCH_JOBS)
    target = get_by_id(vendors, vendor_id)
    if target == source or not target.active:
        raise InvalidFieldError("vendor_id", _("Choose another active vendor."))
    has_rates = Exists(
        target.rate_cards.filter(
            category=OuterRef("category"),
            currency=OuterRef("location__organisation__currency"),
        )
    )
    is_blocked = Exists(
        target.preferences.filter(
            kind=PreferenceKind.BLOCKED, organisation=OuterRef("location__organisation")
        )
    )
    is_movable = has_rates & ~is_blocked

    plans = MaintenancePlan.objects.filter(is_movable, vendor=source, ended_at=None)
    plan_ids = plans.order_by("location").values_list("id", flat=True)[:BATCH_SIZE]
    for plan_id in plan_ids:
        update_plan(user=user, plan_id=plan_id, changes={"vendor_id": vendor_id})

    statuses = TRANSITIONS[JobAction.UNASSIGN_VENDOR].targets
    jobs = Job.objects.filter(
        is_movable, IS_CURRENT, vendor=source, status__in=statuses
    )
    locked_jobs = jobs.select_for_update(no_key=True, of=["self"]).order_by("id")
    job_ids = locked_jobs.values_list("id", flat=True)[: BATCH_SIZE - len(plan_ids)]
    reason = _("The vendor's open work was moved.")
    for job_id in job_ids:
        replace_vendor(user=user, job_id=job_id, vendor_id=vendor_id, reason=reason)
    return Transfer(
        job_count=len(job_ids),
        plan_count=len(plan_ids),
        has_more=plans.exists() or jobs.exists(),
    )
