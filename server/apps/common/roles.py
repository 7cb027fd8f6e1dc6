from typing import TYPE_CHECKING

from django.db import models

from apps.common.errors import ForbiddenError

if TYPE_CHECKING:
    from apps.accounts.models import User


class Role(models.TextChoices):
    REQUESTER = "requester"
    APPROVER = "approver"
    VENDOR = "vendor"
    COORDINATOR = "coordinator"


RESTAURANT_ROLES = (Role.REQUESTER, Role.APPROVER)


def require_role(user: "User", *roles: Role) -> None:
    if user.role not in roles:
        raise ForbiddenError
