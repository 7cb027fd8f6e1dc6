from typing import TYPE_CHECKING
from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from apps.common.errors import ForbiddenError
from apps.common.filters import FilterValues
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.organisations.filters import LocationFilterSet, OrganisationFilterSet
from apps.organisations.models import Equipment, Location, Organisation

if TYPE_CHECKING:
    from apps.accounts.models import User


def get_own_organisation(*, user: "User") -> Organisation:
    if user.organisation is None:
        raise ForbiddenError
    return user.organisation


def get_location(*, user: "User", location_id: UUID) -> Location:
    """Return `location_id` with its organisation, if it is visible to `user`."""
    locations = Location.objects.restrict(user).select_related("organisation")
    return get_by_id(locations, location_id)


def get_listed_locations(*, user: "User", filters: FilterValues) -> QuerySet[Location]:
    """Return the locations matching `filters`, with the active `equipment_count`."""
    equipment_counts = (
        Equipment.objects.filter(location=OuterRef("id"), is_archived=False)
        .values("location")
        .annotate(count=Count("*"))
        .values("count")
    )
    return (
        Location.objects.restrict(user)
        .filter(LocationFilterSet.build_condition(filters, user))
        .annotate(equipment_count=Coalesce(Subquery(equipment_counts), 0))
    )


def search_organisations(
    *, user: "User", filters: FilterValues
) -> QuerySet[Organisation]:
    """Return the organisations matching `filters`, with the active `location_count`."""
    require_permission(user, Permission.MANAGE_RESTAURANTS)
    organisations = (
        Organisation.objects.restrict(user)
        .filter(OrganisationFilterSet.build_condition(filters, user))
        .defer("search_text")
    )
    # A subquery runs only for one page of rows, where a join would group them all.
    location_counts = (
        Location.objects.filter(organisation=OuterRef("id"), is_archived=False)
        .values("organisation")
        .annotate(count=Count("*"))
        .values("count")
    )
    return organisations.annotate(location_count=Coalesce(Subquery(location_counts), 0))
