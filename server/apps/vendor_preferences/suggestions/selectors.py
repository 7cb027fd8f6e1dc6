from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.common.permissions import Permission, require_permission
from apps.common.queries import get_by_id
from apps.organisations.models import Location
from apps.vendor_preferences.models import VendorSuggestion
from apps.vendor_preferences.suggestions.filters import SuggestionFilterSet


def get_suggestions(*, user: User, filters: FilterValues) -> QuerySet[VendorSuggestion]:
    """Return an owner's suggestions, or all of them for a coordinator."""
    if not user.has_permission(Permission.MANAGE_VENDORS):
        require_permission(user, Permission.MANAGE_ORGANISATION)
    locations = Location.objects.filter(
        organisation=OuterRef("organisation"), is_archived=False
    )
    postcodes = locations.order_by("postcode").values("postcode").distinct()
    return (
        VendorSuggestion.objects.restrict(user)
        .filter(SuggestionFilterSet.build_condition(filters, user))
        .select_related("organisation", "author")
        .annotate(postcodes=ArraySubquery(postcodes))
    )


def get_suggestion(*, user: User, suggestion_id: UUID) -> VendorSuggestion:
    return get_by_id(get_suggestions(user=user, filters={}), suggestion_id)
