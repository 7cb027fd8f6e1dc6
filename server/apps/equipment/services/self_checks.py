import uuid
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.errors import ClientIdConflictError
from apps.common.queries import get_by_id
from apps.organisations.models import Equipment, SelfCheckFix


@transaction.atomic
def record_self_check_fix(
    *,
    user: User,
    equipment_id: UUID,
    self_check: str,
    description: str = "",
    client_id: UUID | None = None,
) -> tuple[SelfCheckFix, bool]:
    """Return the record, and whether it is new rather than a replayed `client_id`."""
    content = {
        "equipment": get_by_id(Equipment.objects.restrict(user), equipment_id),
        "self_check": self_check,
        "description": description,
    }
    fix, is_new = SelfCheckFix.objects.get_or_create(
        created_by=user, client_id=client_id or uuid.uuid4(), defaults=content
    )
    if any(getattr(fix, name) != value for name, value in content.items()):
        raise ClientIdConflictError(fix.id)
    return fix, is_new
