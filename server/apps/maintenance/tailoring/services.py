from typing import Any
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.errors import NotFoundError
from apps.common.roles import Role, require_role
from apps.jobs.services.references import get_active_location
from apps.maintenance.enums import RuleKey
from apps.maintenance.events import broadcast_change
from apps.maintenance.intervals import Rule, get_rules
from apps.maintenance.models import KitchenProfile, RuleInterval
from apps.maintenance.tailoring.drafts import refresh_drafts


@transaction.atomic
def save_kitchen_profile(
    *, user: User, location_id: UUID, **answers: Any
) -> KitchenProfile:
    location = get_active_location(user, location_id)
    require_role(user, Role.APPROVER, Role.COORDINATOR)
    profile, _is_new = KitchenProfile.objects.update_or_create(
        location=location, defaults=answers
    )
    refresh_drafts(location=location)
    broadcast_change(location)
    return profile


def set_rule_interval(*, user: User, key: str, every_days: int) -> Rule:
    """Set the interval of rule `key`. Drafts change at their next refresh."""
    require_role(user, Role.COORDINATOR)
    if key not in RuleKey.values:
        raise NotFoundError
    RuleInterval.objects.update_or_create(key=key, defaults={"every_days": every_days})
    return get_rules()[RuleKey(key)]
