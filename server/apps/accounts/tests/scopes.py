from dataclasses import replace
from unittest.mock import patch

from apps.accounts.models import User


def limit_to_location(member, location):
    """Return a patch of `User.access_scope` that limits `member` to `location`."""
    get_full_scope = User.access_scope.fget

    def get_scope(user):
        scope = get_full_scope(user)
        if user.id != member.id:
            return scope
        return replace(scope, location_ids=frozenset([location.id]))

    return patch.object(User, "access_scope", property(get_scope))
