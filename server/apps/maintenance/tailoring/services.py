from typing import Any
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
    require_fields,
)
from apps.common.errors import NotFoundError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import save_changes
from apps.jobs.services.references import get_active_location
from apps.maintenance.enums import RuleKey
from apps.maintenance.events import broadcast_change
from apps.maintenance.intervals import RULE_DEFAULTS, Rule, get_rules
from apps.maintenance.models import KitchenProfile, RuleInterval
from apps.maintenance.selectors import find_kitchen_profile, lock_location
from apps.maintenance.tailoring.profile_changes import (
    withdraw_contradicted_recommendations,
)
from apps.maintenance.tailoring.refresh import refresh_recommendations

ANSWER_NAMES = (
    "cooking_volume",
    "cooking_fuel",
    "has_hood",
    "grease_trap",
    "water_hardness",
)


@transaction.atomic
def save_kitchen_profile(
    *,
    user: User,
    location_id: UUID,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
    **answers: Any,
) -> KitchenProfile:
    location = get_active_location(user, location_id)
    require_permission(user, Permission.MANAGE_MAINTENANCE)
    # The location is locked because the profile's row may not exist yet.
    lock_location(location.id)
    old_profile = find_kitchen_profile(location)
    old_answers = {name: getattr(old_profile, name, None) for name in ANSWER_NAMES}
    require_expected_values(location, expected_values, answers, **old_answers)
    if old_profile is None:
        require_fields(answers, *ANSWER_NAMES)
    profile, _is_new = KitchenProfile.objects.update_or_create(
        location=location, defaults=answers
    )
    withdraw_contradicted_recommendations(old_profile, profile)
    refresh_recommendations(location=location)
    broadcast_change(location)
    return profile


@transaction.atomic
def set_rule_interval(
    *,
    user: User,
    key: str,
    every_days: int,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> Rule:
    """Set the interval of rule `key`. It applies from the next refresh."""
    require_permission(user, Permission.TAILOR_MAINTENANCE)
    if key not in RuleKey.values:
        raise NotFoundError
    _slug, default_days = RULE_DEFAULTS[RuleKey(key)]
    interval, _is_new = RuleInterval.objects.select_for_update().get_or_create(
        key=key, defaults={"every_days": default_days}
    )
    changes = {"every_days": every_days}
    require_expected_values(interval, expected_values, changes)
    save_changes(interval, changes)
    return get_rules()[RuleKey(key)]
