from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Case, Count, F, QuerySet, Sum, Value, When
from django.db.models.expressions import Combinable
from django.db.models.functions import Coalesce, Concat
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from apps.accounts.models import User
from apps.catalog.models import CategoryGroup
from apps.common.filters import FilterValues
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.jobs.models import Job
from apps.organisations.models import Equipment, Location
from apps.spending.selectors import get_spending_jobs
from apps.vendors.models import Vendor


class SpendingDimension(models.TextChoices):
    SERVICE = "service"
    LOCATION = "location"
    VENDOR = "vendor"
    EQUIPMENT = "equipment"
    PLANNING = "planning"


# The key of the jobs without equipment, since a page's cursor cannot hold null.
NO_EQUIPMENT_KEY = UUID(int=0)

KEY_EXPRESSIONS: dict[str, Combinable] = {
    SpendingDimension.SERVICE: F("category__group"),
    SpendingDimension.LOCATION: F("location_id"),
    SpendingDimension.VENDOR: F("vendor_id"),
    SpendingDimension.EQUIPMENT: Coalesce(
        "equipment_id", Value(NO_EQUIPMENT_KEY), output_field=models.UUIDField()
    ),
    SpendingDimension.PLANNING: Case(
        When(due_date__isnull=False, then=Value("planned")), default=Value("unplanned")
    ),
}

FIXED_NAMES: dict[object, StrOrPromise] = {
    **dict(CategoryGroup.choices),
    NO_EQUIPMENT_KEY: _("No equipment"),
    "planned": _("Planned"),
    "unplanned": _("Unplanned"),
}

NAME_QUERYSETS: dict[str, QuerySet[Any, Any]] = {
    SpendingDimension.LOCATION: Location.objects.values_list("id", "name"),
    SpendingDimension.VENDOR: Vendor.objects.values_list("id", "name"),
    SpendingDimension.EQUIPMENT: Equipment.objects.values_list(
        "id", Concat("label", Value(" · "), "location__name")
    ),
}


def get_breakdown_rows(
    *, user: User, dimension: str, filters: FilterValues
) -> QuerySet[Job, Any]:
    """Total the jobs by `dimension`. `filters` are passed to `get_spending_jobs`."""
    require_permission(user, Permission.VIEW_SPENDING)
    jobs = get_spending_jobs(user=user, filters=filters)
    return jobs.values(key=KEY_EXPRESSIONS[dimension]).annotate(
        total=Sum("amount"), job_count=Count("*")
    )


def add_names(
    *, rows: Sequence[dict[str, Any]], dimension: str
) -> list[dict[str, Any]]:
    """Add names to a page of `rows`. A join in the sum would read every job's name."""
    names = dict(FIXED_NAMES)
    if dimension in NAME_QUERYSETS:
        keys = [row["key"] for row in rows]
        names.update(NAME_QUERYSETS[dimension].filter(id__in=keys))
    return [
        {
            **row,
            "key": None if row["key"] == NO_EQUIPMENT_KEY else row["key"],
            "name": names[row["key"]],
        }
        for row in rows
    ]
