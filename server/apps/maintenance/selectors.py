from uuid import UUID

from django.db.models import QuerySet

from apps.jobs.services.references import find_rate_card
from apps.maintenance.models import KitchenProfile, MaintenancePlan, Recommendation
from apps.organisations.models import Location
from apps.vendors.models import RateCard


def get_running_plans() -> QuerySet[MaintenancePlan]:
    """Return the active plans whose location and equipment are in use."""
    plans = MaintenancePlan.objects.filter(active=True, location__is_archived=False)
    return plans.exclude(equipment__is_archived=True)


def lock_location(location_id: UUID) -> None:
    """Serialize changes to the plans and recommendations of `location_id`.

    Call it before locking a plan, a recommendation or a job.
    """
    Location.objects.select_for_update(no_key=True).filter(pk=location_id).exists()


def find_kitchen_profile(location: Location) -> KitchenProfile | None:
    return KitchenProfile.objects.filter(location=location).first()


def find_vendor_rate_card(recommendation: Recommendation) -> RateCard | None:
    """Return None if `recommendation` has no vendor, or an unassignable one."""
    if recommendation.vendor_id is None:
        return None
    organisation = recommendation.location.organisation
    return find_rate_card(
        recommendation.vendor_id, recommendation.category_id, organisation
    )
