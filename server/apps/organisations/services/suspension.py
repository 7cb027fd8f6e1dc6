from typing import TYPE_CHECKING
from uuid import UUID

from django.db import transaction
from django.utils.translation import gettext as _

from apps.common.errors import ForbiddenError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import save_changes
from apps.common.sockets import publish_account_change
from apps.common.support import add_support_phone
from apps.organisations.models import Organisation
from apps.organisations.services.organisations import lock_organisation

if TYPE_CHECKING:
    from apps.accounts.models import User


@transaction.atomic
def set_suspension(*, user: "User", organisation_id: UUID, is_suspended: bool) -> None:
    require_permission(user, Permission.MANAGE_RESTAURANTS)
    organisation = lock_organisation(user=user, organisation_id=organisation_id)
    save_changes(organisation, {"is_suspended": is_suspended})
    members = organisation.members.filter(is_active=True)
    publish_account_change(user_ids=members.values_list("id", flat=True))


def require_unsuspended(organisation: Organisation) -> None:
    if organisation.is_suspended:
        message = _("This restaurant's account is suspended. Call Pilotlight support.")
        raise ForbiddenError("organisation_suspended", add_support_phone(message))
