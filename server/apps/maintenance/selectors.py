from django.db.models import QuerySet

from apps.maintenance.models import KitchenProfile, MaintenancePlan
from apps.organisations.models import Location


def get_running_plans() -> QuerySet[MaintenancePlan]:
    """Return the active plans whose location and equipment are in use."""
    plans = MaintenancePlan.objects.filter(active=True, location__is_archived=False)
    return plans.exclude(equipment__is_archived=True)


def find_kitchen_profile(location: Location) -> KitchenProfile | None:
    return KitchenProfile.objects.filter(location=location).first()
