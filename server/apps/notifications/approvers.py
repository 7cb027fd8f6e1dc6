"""Which of a location's approvers belong to an audience."""

from collections.abc import Sequence
from decimal import Decimal

from apps.accounts.models import UserT
from apps.common.roles import AccessLevel
from apps.notifications.audiences import Audience


def select_approvers(
    users: Sequence[UserT], *, audience: Audience, total: Decimal | None
) -> list[UserT]:
    """Return the approvers of `audience`, with the owners last.

    `users` must hold every approver with access to the location, the actor included,
    since an absent level falls back to the owners. `total` is the job's amount.
    """
    owners = _filter_by_level(users, AccessLevel.OWNER)
    managers = _filter_by_level(users, AccessLevel.MANAGER)
    bookkeepers = _filter_by_level(users, AccessLevel.BOOKKEEPER)
    managers_within_limit = [
        manager
        for manager in managers
        if total is None or manager.is_within_spending_limit(total)
    ]
    members_by_audience = {
        Audience.DECIDERS: managers_within_limit or owners,
        Audience.MANAGERS: managers or owners,
        Audience.PAYERS: bookkeepers or owners,
        Audience.BOOKKEEPERS: bookkeepers,
        Audience.OWNERS: owners,
    }
    selected = {user for part in audience for user in members_by_audience.get(part, [])}
    return [user for user in (*managers, *bookkeepers, *owners) if user in selected]


def _filter_by_level(users: Sequence[UserT], level: AccessLevel) -> list[UserT]:
    return [user for user in users if user.access_level == level]
