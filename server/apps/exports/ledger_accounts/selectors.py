from collections.abc import Mapping

from apps.accounts.models import User
from apps.catalog.models import CategoryGroup
from apps.common.permissions import Permission, require_permission
from apps.exports.models import LedgerAccount

# `general` applies to each category group whose own account is blank.
ACCOUNT_KEYS = ("general", "tax", *CategoryGroup.values)


def get_ledger_accounts(*, user: User) -> dict[str, str]:
    """Return the name or code for each of `ACCOUNT_KEYS`, or an empty string."""
    require_permission(user, Permission.VIEW_SPENDING)
    accounts = LedgerAccount.objects.restrict(user).values_list("key", "name_or_code")
    return dict.fromkeys(ACCOUNT_KEYS, "") | dict(accounts)


def get_group_account(accounts: Mapping[str, str], category_group: str) -> str:
    return accounts[category_group] or accounts["general"]
