from collections.abc import Mapping
from typing import Any

from django.db import transaction

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import NotFoundError
from apps.common.permissions import Permission, require_permission
from apps.common.queries import save_changes
from apps.common.sockets import SocketEvent, SocketEventType, publish_coordinator_event
from apps.dispatch.models import DispatchRule
from apps.jobs.enums import Urgency

DEFAULT_DELAY_MINUTES: dict[str, int | None] = {
    Urgency.EMERGENCY: 2,
    Urgency.WITHIN_48H: None,
    Urgency.FLEXIBLE: None,
}


def get_delay_minutes_by_urgency() -> dict[str, int | None]:
    stored_delays = DispatchRule.objects.values_list("urgency", "delay_minutes")
    return DEFAULT_DELAY_MINUTES | dict(stored_delays)


def get_dispatch_rules(*, user: User) -> list[DispatchRule]:
    require_permission(user, Permission.DISPATCH_JOBS)
    return [
        DispatchRule(urgency=urgency, delay_minutes=delay_minutes)
        for urgency, delay_minutes in get_delay_minutes_by_urgency().items()
    ]


@transaction.atomic
def update_dispatch_rule(
    *,
    user: User,
    urgency: str,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> DispatchRule:
    require_permission(user, Permission.DISPATCH_JOBS)
    if urgency not in DEFAULT_DELAY_MINUTES:
        raise NotFoundError
    rule, _ = DispatchRule.objects.select_for_update().get_or_create(
        urgency=urgency, defaults={"delay_minutes": DEFAULT_DELAY_MINUTES[urgency]}
    )
    require_expected_values(rule, expected_values, changes)
    publish_coordinator_event(SocketEvent(SocketEventType.DISPATCH_RULES_CHANGED))
    return save_changes(rule, changes)
