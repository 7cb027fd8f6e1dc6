from django.db import models


class Role(models.TextChoices):
    REQUESTER = "requester"
    APPROVER = "approver"
    VENDOR = "vendor"
    COORDINATOR = "coordinator"


class AccessLevel(models.TextChoices):
    """Narrows the role of an approver (the first three) or of a vendor user."""

    OWNER = "owner"
    MANAGER = "manager"
    BOOKKEEPER = "bookkeeper"
    OFFICE = "office"
    TECHNICIAN = "technician"


RESTAURANT_ROLES = (Role.REQUESTER, Role.APPROVER)

_DEFAULT_ACCESS_LEVELS: dict[str, AccessLevel] = {
    Role.APPROVER: AccessLevel.OWNER,
    Role.VENDOR: AccessLevel.OFFICE,
}


def get_default_access_level(role: str) -> AccessLevel | None:
    return _DEFAULT_ACCESS_LEVELS.get(role)
