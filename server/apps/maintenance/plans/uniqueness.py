"""A location has one plan for each category and equipment.

This is not a database constraint, because release 1.0.0 stored duplicates.
"""

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from apps.common.errors import ConflictError
from apps.maintenance.models import MaintenancePlan, Recommendation


def get_equivalent_plans(
    record: MaintenancePlan | Recommendation,
) -> QuerySet[MaintenancePlan]:
    """Return the other unended plans for the category and equipment of `record`."""
    return MaintenancePlan.objects.filter(
        location=record.location_id,
        category=record.category_id,
        equipment=record.equipment_id,
        ended_at=None,
    ).exclude(pk=record.pk)


def require_no_plans(equivalent_plans: QuerySet[MaintenancePlan]) -> None:
    if equivalent_plans.exists():
        raise ConflictError(
            "duplicate_plan",
            _(
                "There is already a plan for this service and equipment. Use that "
                "plan, or end it first."
            ),
        )
