"""Querysets, socket groups and recipients all derive from `User.access_scope`."""

from dataclasses import dataclass
from typing import TYPE_CHECKING, Any, Self, TypeVar
from uuid import UUID

from django.db.models import Model, Q, QuerySet

from apps.common.errors import ForbiddenError

if TYPE_CHECKING:
    from apps.accounts.models import User

ModelT = TypeVar("ModelT", bound=Model)

COORDINATORS_GROUP = "coordinators"


@dataclass(frozen=True)
class Ownership:
    """The parties that one record belongs to."""

    # None for a record of no restaurant.
    organisation_id: UUID | None
    # None for a record of the whole organisation.
    location_id: UUID | None = None
    vendor_id: UUID | None = None
    technician_id: UUID | None = None

    def get_socket_groups(self) -> list[str]:
        """Return one group for each AccessScope that includes a location's record."""
        ids_by_party = {
            "organisation": self.organisation_id,
            "location": self.location_id,
            "vendor": self.vendor_id,
            "technician": self.technician_id,
        }
        groups = [f"{party}.{pk}" for party, pk in ids_by_party.items() if pk]
        return [*groups, COORDINATORS_GROUP]


@dataclass(frozen=True, kw_only=True)
class AccessPaths:
    """A model's lookup paths to the parties of its rows."""

    # None makes the model forbidden to restaurant users.
    organisation: str | None = None
    # None for a model whose rows belong to the whole organisation.
    location: str | None = None
    # None makes the model forbidden to vendor users.
    vendor: str | None = None
    # None makes the model forbidden to technicians.
    technician: str | None = None
    # A vendor loses access to a row when this assignment ends.
    assignment: str | None = None


LOCATION_RECORD_PATHS = AccessPaths(
    organisation="location__organisation", location="location"
)
JOB_RECORD_PATHS = AccessPaths(
    organisation="job__organisation",
    location="job__location",
    vendor="assignment__vendor",
    technician="job__technician",
    assignment="assignment",
)


@dataclass(frozen=True, kw_only=True)
class AccessScope:
    """The records that one user may see. The default scope includes none."""

    is_unrestricted: bool = False
    vendor_id: UUID | None = None
    # Narrows `vendor_id` to the jobs of this user. None for an office user.
    technician_id: UUID | None = None
    organisation_id: UUID | None = None
    # None for every location of the organisation.
    location_ids: frozenset[UUID] | None = None

    def includes(self, ownership: Ownership) -> bool:
        if self.is_unrestricted:
            return True
        if self.technician_id and ownership.technician_id != self.technician_id:
            return False
        if self.vendor_id:
            return ownership.vendor_id == self.vendor_id
        if ownership.organisation_id is None:
            return False
        return ownership.organisation_id == self.organisation_id and (
            self.location_ids is None
            or ownership.location_id is None
            or ownership.location_id in self.location_ids
        )

    def get_socket_groups(self) -> list[str]:
        if self.is_unrestricted:
            return [COORDINATORS_GROUP]
        if self.technician_id:
            return [f"technician.{self.technician_id}"]
        if self.vendor_id:
            return [f"vendor.{self.vendor_id}"]
        if self.location_ids is None:
            return [f"organisation.{self.organisation_id}"]
        return [f"location.{location_id}" for location_id in self.location_ids]

    def build_filter(self, paths: AccessPaths) -> Q:
        """Match the included rows. Raises ForbiddenError if `paths` lacks the party."""
        if self.is_unrestricted:
            return Q()
        if self.vendor_id and paths.vendor:
            row_filter = Q((paths.vendor, self.vendor_id))
            if self.technician_id:
                if paths.technician is None:
                    raise ForbiddenError
                row_filter &= Q((paths.technician, self.technician_id))
            if paths.assignment:
                row_filter &= Q((f"{paths.assignment}__ended_at", None))
            return row_filter
        if self.organisation_id and paths.organisation:
            row_filter = Q((paths.organisation, self.organisation_id))
            if paths.location:
                row_filter &= self.build_location_filter(paths.location)
            return row_filter
        raise ForbiddenError

    def build_location_filter(self, path: str, *, allow_null: bool = False) -> Q:
        """Apply only `location_ids`, to the location at the lookup `path`."""
        if self.location_ids is None:
            return Q()
        is_included = Q((f"{path}__in", self.location_ids))
        return is_included | Q((path, None)) if allow_null else is_included


class RestrictedQuerySet(QuerySet[ModelT]):
    """The queryset of a model that declares `access_paths`."""

    model: Any

    def restrict(self, user: "User") -> Self:
        """Keep the rows that `user` may see, archived ones included."""
        return self.filter(user.access_scope.build_filter(self.model.access_paths))
