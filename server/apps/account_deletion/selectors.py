from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Count, Sum

from apps.accounts.models import User
from apps.accounts.selectors import get_team_members
from apps.common.money import ZERO
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.jobs.enums import UNPAID_STATUSES, JobStatus
from apps.jobs.listing.filters import build_status_filter
from apps.jobs.models import Job

UNINVOICED_STATUSES = (JobStatus.IN_PROGRESS, JobStatus.COMPLETED)


@dataclass(frozen=True)
class VendorBalance:
    vendor_name: str
    invoice_count: int
    total: Decimal


@dataclass(frozen=True)
class DeletionPreview:
    """What an organisation owes, and whether deleting one account would close it."""

    is_last_member: bool
    balances: list[VendorBalance]
    uninvoiced_job_count: int

    @property
    def unpaid_total(self) -> Decimal:
        return sum((balance.total for balance in self.balances), ZERO)


def get_deletion_preview(*, user: User) -> DeletionPreview:
    require_permission(user, Permission.MANAGE_ORGANISATION)
    jobs = Job.objects.restrict(user)
    rows = (
        jobs.filter(build_status_filter(UNPAID_STATUSES))
        .values("vendor")
        .annotate(invoice_count=Count("*"), total=Sum("amount"))
        .values_list("vendor__name", "invoice_count", "total")
        .order_by("-total")
    )
    uninvoiced_jobs = jobs.filter(build_status_filter(UNINVOICED_STATUSES))
    return DeletionPreview(
        is_last_member=not get_team_members(member=user).exclude(id=user.id).exists(),
        balances=[VendorBalance(*row) for row in rows],
        uninvoiced_job_count=uninvoiced_jobs.count(),
    )
