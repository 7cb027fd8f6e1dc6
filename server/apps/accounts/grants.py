"""Which access is valid for a member or invite, and who may give it."""

from collections.abc import Mapping
from typing import Any, NewType

from django.utils.translation import gettext as _

from apps.accounts.models import Invite, User
from apps.common.errors import ForbiddenError, InvalidFieldError, NotFoundError
from apps.common.permissions import PERMISSIONS_BY_ACCESS, Permission
from apps.common.roles import (
    RESTAURANT_ROLES,
    AccessLevel,
    Role,
    get_default_access_level,
)
from apps.organisations.models import Location

GRANT_FIELDS = ("role", "access_level", "location_ids", "spending_limit")

# Values of GRANT_FIELDS that have passed `validate_grant_changes`.
GrantChanges = NewType("GrantChanges", dict[str, Any])


def get_grant_values(grant: User | Invite) -> dict[str, Any]:
    return {name: getattr(grant, name) for name in GRANT_FIELDS}


def get_invitable_roles(user: User) -> tuple[Role, ...]:
    """Return the roles of the teams that `user` invites to. `can_manage` narrows it."""
    if user.has_permission(Permission.MANAGE_VENDOR_TEAM):
        return (Role.VENDOR,)
    if not user.has_permission(Permission.MANAGE_MEMBERS):
        return ()
    return RESTAURANT_ROLES if user.organisation_id else (Role.VENDOR, Role.COORDINATOR)


def can_manage(user: User, grant: User | Invite) -> bool:
    """Return whether `user` may give, change or take away the access of `grant`."""
    if not user.is_active or grant.organisation_id != user.organisation_id:
        return False
    if user.has_permission(Permission.MANAGE_ALL_MEMBERS):
        return True
    if user.has_permission(Permission.MANAGE_VENDOR_TEAM):
        # Once an office user has joined, only a coordinator manages them.
        is_manageable = isinstance(grant, Invite) or grant.is_technician
        return grant.vendor_id == user.vendor_id and is_manageable
    is_within_scope = user.location_ids is None or (
        grant.location_ids is not None
        and set(grant.location_ids) <= set(user.location_ids)
    )
    return (
        user.has_permission(Permission.MANAGE_MEMBERS)
        and grant.role == Role.REQUESTER
        and is_within_scope
    )


def require_manageable(user: User, grant: User | Invite) -> None:
    if can_manage(user, grant):
        return
    if user.role == Role.VENDOR:
        message = _("Only Pilotlight can change a role or remove an office user.")
    else:
        message = _("You can manage only staff at your own locations. Ask an owner.")
    raise ForbiddenError(message=message)


def validate_grant_changes(user: User, changes: Mapping[str, Any]) -> GrantChanges:
    """Make `location_ids` sorted and unique, so that equal sets compare equal.

    Raises NotFoundError if `user` cannot see one of them.
    """
    if changes.get("location_ids") is None:
        return GrantChanges(dict(changes))
    location_ids = sorted(set(changes["location_ids"]))
    visible_locations = Location.objects.restrict(user).filter(id__in=location_ids)
    if visible_locations.count() < len(location_ids):
        raise NotFoundError
    return GrantChanges({**changes, "location_ids": location_ids})


def apply_grant_changes(
    *, user: User, grant: User | Invite, changes: GrantChanges
) -> None:
    """Set the GRANT_FIELDS in `changes` without saving, if `user` may give the result.

    An omitted field keeps its value, or is cleared if the new level lacks it.
    """
    grant.access_level = _resolve_access_level(grant, changes)
    grant.role = changes.get("role", grant.role)

    if grant.role in RESTAURANT_ROLES and grant.access_level != AccessLevel.OWNER:
        grant.location_ids = changes.get("location_ids", grant.location_ids)
    elif changes.get("location_ids") is None:
        grant.location_ids = None
    else:
        message = _("Only managers, bookkeepers and staff are limited to locations.")
        raise InvalidFieldError("location_ids", message)

    if grant.access_level == AccessLevel.MANAGER:
        grant.spending_limit = changes.get("spending_limit", grant.spending_limit)
    elif changes.get("spending_limit") is None:
        grant.spending_limit = None
    else:
        raise InvalidFieldError("spending_limit", _("Only a manager has a limit."))

    require_manageable(user, grant)


def _resolve_access_level(
    grant: User | Invite, changes: Mapping[str, Any]
) -> str | None:
    role = changes.get("role", grant.role)
    # Repeating a manager's `role` without a level must not make them an owner.
    kept_level = grant.access_level if role == grant.role else None
    level = changes.get("access_level") or kept_level or get_default_access_level(role)
    if (role, level) not in PERMISSIONS_BY_ACCESS:
        raise InvalidFieldError("access_level", _("That role has no such level."))
    return level
