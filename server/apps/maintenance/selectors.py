from uuid import UUID

from django.db.models import Q, QuerySet

from apps.accounts.models import User
from apps.common.queries import get_by_id
from apps.maintenance.models import KitchenProfile, MaintenancePlan
from apps.organisations.models import Location


def build_location_filter(*, user: User, location_id: UUID | None = None) -> Q:
    """Match the rows of `location_id`, or if None of every unarchived location."""
    if location_id:
        return Q(location=get_by_id(Location.objects.restrict(user), location_id))
    return Q(location__is_archived=False)


def get_running_plans() -> QuerySet[MaintenancePlan]:
    """Return the active plans whose location and equipment are in use."""
    plans = MaintenancePlan.objects.filter(active=True, location__is_archived=False)
    return plans.exclude(equipment__is_archived=True)


def find_kitchen_profile(location: Location) -> KitchenProfile | None:
    return KitchenProfile.objects.filter(location=location).first()
