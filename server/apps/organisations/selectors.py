from typing import TYPE_CHECKING
from uuid import UUID

from django.db.models import Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from apps.common.errors import ForbiddenError
from apps.common.queries import get_by_id
from apps.common.roles import Role, require_role
from apps.common.text import normalize_text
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


def get_listed_locations(
    *, user: "User", organisation_id: UUID | None, include_archived: bool
) -> QuerySet[Location]:
    locations = Location.objects.restrict(user)
    if organisation_id:
        organisation = get_by_id(Organisation.objects.restrict(user), organisation_id)
        locations = locations.filter(organisation=organisation)
    return locations if include_archived else locations.filter(is_archived=False)


def get_listed_equipment(
    *,
    user: "User",
    organisation_id: UUID | None,
    location_id: UUID | None,
    include_archived: bool,
) -> QuerySet[Equipment]:
    equipment = Equipment.objects.restrict(user)
    if organisation_id:
        organisation = get_by_id(Organisation.objects.restrict(user), organisation_id)
        equipment = equipment.filter(location__organisation=organisation)
    if location_id:
        location = get_by_id(Location.objects.restrict(user), location_id)
        equipment = equipment.filter(location=location)
    if not include_archived:
        equipment = equipment.filter(is_archived=False, location__is_archived=False)
    return equipment.select_related("category").defer("category__keywords")


def search_organisations(*, user: "User", search: str = "") -> QuerySet[Organisation]:
    """Return the coordinators' directory, with each active `location_count`.

    Every word of `search` must be in the name or in a location's name or address.
    """
    require_role(user, Role.COORDINATOR)
    organisations = Organisation.objects.restrict(user).defer("search_text")
    for word in normalize_text(search).split():
        organisations = organisations.filter(search_text__contains=word)
    # A subquery runs only for one page of rows, where a join would group them all.
    location_counts = (
        Location.objects.filter(organisation=OuterRef("id"), is_archived=False)
        .values("organisation")
        .annotate(count=Count("*"))
        .values("count")
    )
    return organisations.annotate(location_count=Coalesce(Subquery(location_counts), 0))
