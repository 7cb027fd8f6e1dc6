"""What a vendor has to invoice, is owed and was paid.

Payment terms run from an invoice's issue, so it is owed before its approval too. A
disputed invoice waits for the vendor's revision, and counts as one to send.
"""

from datetime import timedelta
from typing import Any

from django.db.models import Count, F, Q, QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.permissions import Permission, require_permission
from apps.jobs.enums import InvoiceStatus, JobStatus, NextStep
from apps.jobs.models import Job
from apps.jobs.models.job_indexes import HAS_INVOICE, IS_CURRENT
from apps.payments.listing.aging import build_overdue_filter, sum_amounts
from apps.payments.listing.filters import build_invoice_status_filter

TO_SEND_STEPS = (NextStep.SUBMIT_INVOICE, NextStep.REVISE_INVOICE)
OWED_STATUSES = (InvoiceStatus.SUBMITTED, InvoiceStatus.APPROVED)
MIN_LONG_OVERDUE_DAY_COUNT = 31
RECENT_PAYMENT_PERIOD = timedelta(days=30)


def get_receivables(*, user: User) -> dict[str, Any]:
    require_permission(user, Permission.SUBMIT_INVOICES)
    jobs = Job.objects.restrict(user)
    paid_jobs = jobs.filter(
        HAS_INVOICE,
        status=JobStatus.PAID,
        is_no_charge=False,
        waiting_since__gte=timezone.now() - RECENT_PAYMENT_PERIOD,
    )
    return {
        "to_send_count": jobs.filter(IS_CURRENT, next_step__in=TO_SEND_STEPS).count(),
        "owed": list(_get_owed_totals(jobs)),
        "recently_paid": list(_sum_by_currency(paid_jobs)),
    }


def _get_owed_totals(jobs: QuerySet[Job]) -> QuerySet[Job, Any]:
    is_overdue = build_overdue_filter()
    is_long_overdue = build_overdue_filter(min_day_count=MIN_LONG_OVERDUE_DAY_COUNT)
    is_unapproved = Q(status=JobStatus.INVOICED)
    owed_jobs = jobs.filter(build_invoice_status_filter(OWED_STATUSES))
    return _sum_by_currency(owed_jobs).annotate(
        not_due_total=sum_amounts(~is_overdue),
        recently_overdue_total=sum_amounts(is_overdue & ~is_long_overdue),
        long_overdue_total=sum_amounts(is_long_overdue),
        unapproved_count=Count("id", filter=is_unapproved),
        unapproved_total=sum_amounts(is_unapproved),
    )


def _sum_by_currency(jobs: QuerySet[Job]) -> QuerySet[Job, Any]:
    return (
        jobs.values(currency=F("organisation__currency"))
        .annotate(invoice_count=Count("*"), total=sum_amounts())
        .order_by("-invoice_count", "currency")
    )
