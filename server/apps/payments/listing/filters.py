from collections.abc import Collection

from django.db import models
from django.db.models import Q
from rest_framework.fields import BooleanField, ListField, UUIDField

from apps.common.fields import CurrencyInputField, EnumField
from apps.common.filters import Filter, FilterSet
from apps.common.pagination import PageQuerySerializer
from apps.jobs.enums import InvoiceStatus, JobStatus
from apps.jobs.listing.filters import WaitingFilter
from apps.jobs.models.job_indexes import HAS_UNPAID_INVOICE

JOB_STATUS_BY_INVOICE_STATUS: dict[str, JobStatus] = {
    InvoiceStatus.SUBMITTED: JobStatus.INVOICED,
    InvoiceStatus.DISPUTED: JobStatus.DISPUTED,
    InvoiceStatus.APPROVED: JobStatus.INVOICE_APPROVED,
    InvoiceStatus.PAID: JobStatus.PAID,
}

_LOCATION_FILTER = Filter(UUIDField(required=False), "location")
_VENDOR_FILTER = Filter(UUIDField(required=False), "vendor")
_PAYMENT_NOTICE_FILTER = Filter(
    BooleanField(required=False, allow_null=True), "has_payment_notice"
)


class PayableOrdering(models.TextChoices):
    APPROVED_ON = "approved_on"
    DUE_ON = "due_on"


def are_all_unpaid(statuses: Collection[str]) -> bool:
    """Empty `statuses` stand for every status."""
    return bool(statuses) and InvoiceStatus.PAID not in statuses


def build_invoice_status_filter(statuses: Collection[str]) -> Q:
    """Match the jobs whose current invoice has one of `statuses`."""
    has_status = Q(
        status__in=[JOB_STATUS_BY_INVOICE_STATUS[status] for status in statuses]
    )
    return has_status & HAS_UNPAID_INVOICE if are_all_unpaid(statuses) else has_status


class InvoiceFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "status": Filter(
            ListField(
                child=EnumField(InvoiceStatus),
                required=False,
                max_length=len(InvoiceStatus),
                help_text="If it excludes `paid`, the earliest dueOn is first. "
                "Otherwise the latest change of status is.",
            ),
            build_invoice_status_filter,
        ),
        "org_id": Filter(UUIDField(required=False), "organisation"),
        "location_id": _LOCATION_FILTER,
        "vendor_id": _VENDOR_FILTER,
        "currency": Filter(
            CurrencyInputField(required=False), "organisation__currency"
        ),
        "has_payment_notice": _PAYMENT_NOTICE_FILTER,
        "is_waiting_for_me": WaitingFilter(),
    }


class ApprovalSummaryFilterSet(FilterSet):
    filters = {"location_id": _LOCATION_FILTER}


class PayableVendorFilterSet(FilterSet, PageQuerySerializer):
    filters = {"location_id": _LOCATION_FILTER, "vendor_id": _VENDOR_FILTER}


class PayableInvoiceFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        **PayableVendorFilterSet.filters,
        "has_payment_notice": _PAYMENT_NOTICE_FILTER,
    }
    ordering = EnumField(PayableOrdering, default=PayableOrdering.APPROVED_ON)
