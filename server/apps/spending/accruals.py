"""An accrual is work finished by a date whose invoice was not approved by that date.

For any date, a job finished by then is in either its accruals or the spending up to
it. A waived job costs nothing, and is in neither.
"""

from typing import Any

from django.db.models import Count, F, QuerySet, Sum, TextField
from django.db.models.fields.json import KeyTextTransform
from django.db.models.functions import Coalesce
from django.utils.translation import get_language

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.money import ZERO
from apps.common.permissions import Permission, require_permission
from apps.jobs.enums import QuoteStatus
from apps.jobs.listing.local_dates import build_local_date
from apps.jobs.models import Job
from apps.organisations.selectors import get_own_organisation
from apps.spending.filters import AccrualFilterSet

ACCRUAL_ORDER_KEY = ("finished_on", "job_number")


def get_accrual_rows(*, user: User, filters: FilterValues) -> QuerySet[Job, Any]:
    """Return the accruals at the end of `filters["date_to"]`."""
    return _get_accrued_jobs(user, filters).values(
        "job_number",
        "category_id",
        "status",
        "finished_on",
        "spent_on",
        job_id=F("id"),
        quoted_total=F("quotes__total"),
        currency=F("organisation__currency"),
        invoice_number=F("current_invoice__invoice_number"),
        title=Coalesce(
            "equipment__label",
            KeyTextTransform(get_language(), "category__names"),
            output_field=TextField(),
        ),
        job_updated_at=F("updated_at"),
        category_group=F("category__group"),
        vendor_name=F("vendor__name"),
        location_name=F("location__name"),
    )


def get_accrual_totals(*, user: User, filters: FilterValues) -> dict[str, Any]:
    totals = _get_accrued_jobs(user, filters).aggregate(
        job_count=Count("*"), total=Sum("quotes__total", default=ZERO)
    )
    return {**totals, "currency": get_own_organisation(user=user).currency}


def _get_accrued_jobs(user: User, filters: FilterValues) -> QuerySet[Any]:
    """Return the jobs, each joined to its one approved quote as `quotes`."""
    require_permission(user, Permission.VIEW_SPENDING)
    # A job that was closed unrepaired may have no `work_finished_at`.
    finished_on = build_local_date(Coalesce("work_finished_at", "completed_at"))
    return (
        Job.objects.restrict(user)
        .annotate(finished_on=finished_on)
        .filter(
            AccrualFilterSet.build_condition(filters, user),
            quotes__status=QuoteStatus.APPROVED,
        )
    )
