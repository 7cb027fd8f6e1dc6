from typing import TYPE_CHECKING

from django.db.models import QuerySet

from apps.change_log.models import ChangeLogEntry
from apps.common.permissions import Permission, require_permission

if TYPE_CHECKING:
    from apps.accounts.models import User


def get_change_log(*, user: "User") -> QuerySet[ChangeLogEntry]:
    require_permission(user, Permission.MANAGE_ORGANISATION)
    return ChangeLogEntry.objects.restrict(user).select_related("actor", "member")
