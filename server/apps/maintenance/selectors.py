from uuid import UUID

from django.db.models import QuerySet

from apps.accounts.models import User
from apps.common.queries import get_by_id
from apps.maintenance.models import KitchenProfile, MaintenancePlan
from apps.organisations.models import Location
from apps.organisations.selectors import get_visible_locations


def get_location(*, user: User, location_id: UUID) -> Location:
    locations = get_visible_locations(user=user).select_related("organisation")
    return get_by_id(locations, location_id)


def get_listed_locations(
    *, user: User, location_id: UUID | None = None
) -> QuerySet[Location]:
    """Return the location that a list is filtered by, else every unarchived one."""
    locations = get_visible_locations(user=user)
    if location_id:
        return locations.filter(pk=get_by_id(locations, location_id).pk)
    return locations.filter(is_archived=False)


def get_running_plans() -> QuerySet[MaintenancePlan]:
    """Return the active plans whose location and equipment are in use."""
    plans = MaintenancePlan.objects.filter(active=True, location__is_archived=False)
    return plans.exclude(equipment__is_archived=True)


def find_kitchen_profile(location: Location) -> KitchenProfile | None:
    return KitchenProfile.objects.filter(location=location).first()
