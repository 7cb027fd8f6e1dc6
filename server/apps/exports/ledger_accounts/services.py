from collections.abc import Mapping

from django.db import transaction

from apps.accounts.models import User
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.permissions import Permission, require_permission
from apps.exports.ledger_accounts.selectors import get_ledger_accounts
from apps.exports.models import LedgerAccount
from apps.organisations.selectors import get_own_organisation
from apps.organisations.services.organisations import lock_organisation


@transaction.atomic
def update_ledger_accounts(
    *,
    user: User,
    changes: Mapping[str, str],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> dict[str, str]:
    require_permission(user, Permission.MANAGE_LEDGER_ACCOUNTS)
    organisation = lock_organisation(
        user=user, organisation_id=get_own_organisation(user=user).id
    )
    accounts = get_ledger_accounts(user=user)
    require_expected_values(organisation, expected_values, changes, **accounts)
    LedgerAccount.objects.bulk_create(
        [
            LedgerAccount(organisation=organisation, key=key, name_or_code=name_or_code)
            for key, name_or_code in changes.items()
        ],
        update_conflicts=True,
        unique_fields=["organisation", "key"],
        update_fields=["name_or_code"],
    )
    return {**accounts, **changes}
