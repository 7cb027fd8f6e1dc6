"""The approved, unpaid invoices within the reader's spending limit."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from django.db.models import Count, F, Min, OuterRef, Q, QuerySet, Subquery, Window
from django.db.models.functions import RowNumber

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.permissions import Permission, require_permission
from apps.jobs.enums import InvoiceStatus
from apps.jobs.models import Job
from apps.payments.listing.aging import build_overdue_filter, sum_amounts
from apps.payments.listing.filters import (
    PayableInvoiceFilterSet,
    build_invoice_status_filter,
)
from apps.payments.models import AttemptStatus, PaymentAttempt
from apps.payments.selectors import build_row_columns

DUE_ORDER_KEY = ("invoice_due_on", "job_number")
MAX_INVOICES_PER_VENDOR = 5

_IS_SENT = Q(has_payment_notice=True)


def get_payable_invoice_rows(
    *, user: User, filters: FilterValues
) -> QuerySet[Job, Any]:
    pending_attempts = PaymentAttempt.objects.filter(
        invoice=OuterRef("current_invoice"), status=AttemptStatus.PENDING
    )
    return _get_payable_jobs(user, filters).values(
        "job_number",
        "category_id",
        "vendor_id",
        "amount",
        "spent_on",
        "invoice_due_on",
        job_id=F("id"),
        invoice_id=F("current_invoice_id"),
        invoice_number=F("current_invoice__invoice_number"),
        payment_sent_at=F("current_invoice__payment_sent_at"),
        payment_sender_name=F("current_invoice__payment_sent_by__name"),
        payment_sent_reference=F("current_invoice__payment_sent_reference"),
        currency=F("organisation__currency"),
        pending_card_last4=Subquery(pending_attempts.values("card_last4")),
        pending_card_id=Subquery(pending_attempts.values("card_id")),
        **build_row_columns(job_prefix="", invoice_prefix="current_invoice__"),
    )


def get_payable_totals(*, user: User, filters: FilterValues) -> dict[str, Any]:
    """Total all rows of `get_payable_invoice_rows`."""
    return _get_payable_jobs(user, filters).aggregate(
        invoice_count=Count("*"), total=sum_amounts()
    )


def get_payable_vendor_rows(*, user: User, filters: FilterValues) -> QuerySet[Job, Any]:
    """Group the invoices without a payment notice by vendor."""
    return (
        _get_payable_jobs(user, filters)
        .exclude(_IS_SENT)
        .values(
            "vendor_id",
            vendor_name=F("vendor__name"),
            payment_instructions=F("vendor__payment_instructions"),
        )
        .annotate(
            invoice_count=Count("*"),
            total=sum_amounts(),
            overdue_total=sum_amounts(build_overdue_filter()),
            earliest_due_on=Min("invoice_due_on"),
        )
    )


def add_first_invoices(
    *, user: User, filters: FilterValues, vendors: Sequence[dict[str, Any]]
) -> list[dict[str, Any]]:
    """Add to each row of `vendors` its MAX_INVOICES_PER_VENDOR earliest invoices."""
    rows = (
        get_payable_invoice_rows(user=user, filters=filters)
        .filter(~_IS_SENT, vendor__in=[vendor["vendor_id"] for vendor in vendors])
        .annotate(
            row_number=Window(
                RowNumber(), partition_by="vendor_id", order_by=DUE_ORDER_KEY
            )
        )
        .filter(row_number__lte=MAX_INVOICES_PER_VENDOR)
    )
    rows_by_vendor_id = defaultdict(list)
    for row in rows.order_by("row_number"):
        rows_by_vendor_id[row["vendor_id"]].append(row)
    return [
        {**vendor, "invoices": rows_by_vendor_id[vendor["vendor_id"]]}
        for vendor in vendors
    ]


def get_payable_vendor_totals(*, user: User, filters: FilterValues) -> dict[str, Any]:
    """Total all rows of `get_payable_vendor_rows`, and the invoices that they omit."""
    return _get_payable_jobs(user, filters).aggregate(
        invoice_count=Count("id", filter=~_IS_SENT),
        total=sum_amounts(~_IS_SENT),
        overdue_total=sum_amounts(~_IS_SENT & build_overdue_filter()),
        sent_count=Count("id", filter=_IS_SENT),
        sent_total=sum_amounts(_IS_SENT),
    )


def _get_payable_jobs(user: User, filters: FilterValues) -> QuerySet[Job]:
    require_permission(user, Permission.VIEW_SPENDING)
    return Job.objects.restrict(user).filter(
        build_invoice_status_filter([InvoiceStatus.APPROVED]),
        user.build_spending_limit_filter("amount"),
        PayableInvoiceFilterSet.build_condition(filters, user),
    )
