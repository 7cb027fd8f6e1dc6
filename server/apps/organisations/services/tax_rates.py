from collections.abc import Collection
from decimal import Decimal
from typing import TYPE_CHECKING
from uuid import UUID

from django.db import transaction

from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
)
from apps.common.errors import NotFoundError
from apps.common.permissions import Permission, require_permission
from apps.organisations.services.organisations import lock_organisation

if TYPE_CHECKING:
    from apps.accounts.models import User


@transaction.atomic
def set_tax_rate(
    *,
    user: "User",
    organisation_id: UUID,
    location_ids: Collection[UUID],
    tax_rate: Decimal,
    is_labour_taxed: bool | None = None,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> None:
    """Set `tax_rate`, and any `is_labour_taxed`, on all of `location_ids` or none."""
    require_permission(user, Permission.MANAGE_RESTAURANTS)
    organisation = lock_organisation(user=user, organisation_id=organisation_id)
    locations = organisation.locations.filter(id__in=location_ids)
    stored_rates = list(
        locations.values("id", "tax_rate", "is_tax_rate_set", "is_labour_taxed")
    )
    if len(stored_rates) != len(set(location_ids)):
        raise NotFoundError
    require_expected_values(organisation, expected_values, locations=stored_rates)
    locations.update(tax_rate=tax_rate, is_tax_rate_set=True)
    if is_labour_taxed is not None:
        locations.update(is_labour_taxed=is_labour_taxed)
