from typing import TYPE_CHECKING
from uuid import UUID

from django.db.models import QuerySet

from apps.change_log.models import ChangeKind, ChangeLogEntry
from apps.common.permissions import Permission, require_permission

if TYPE_CHECKING:
    from apps.accounts.models import User


def get_change_log(*, user: "User") -> QuerySet[ChangeLogEntry]:
    require_permission(user, Permission.MANAGE_ORGANISATION)
    return ChangeLogEntry.objects.restrict(user).select_related("actor", "member")


def find_last_actor_id(*, organisation_id: UUID, kind: ChangeKind) -> UUID | None:
    entries = ChangeLogEntry.objects.filter(organisation_id=organisation_id, kind=kind)
    return entries.order_by("created_at").values_list("actor_id", flat=True).last()
