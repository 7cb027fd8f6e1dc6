"""The changes to a vendor that also involve jobs."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.common.queries import get_by_id
from apps.jobs.search import replace_search_name
from apps.vendors.models import Vendor
from apps.vendors.selectors import get_visible_vendors
from apps.vendors.services import update_vendor


@transaction.atomic
def update_vendor_and_jobs(
    *, user: User, vendor_id: UUID, changes: Mapping[str, Any]
) -> Vendor:
    """Apply `changes`, and make the vendor's jobs searchable by its new name."""
    old_name = get_by_id(get_visible_vendors(user=user), vendor_id).name
    vendor = update_vendor(user=user, vendor_id=vendor_id, changes=changes)
    replace_search_name(vendor.jobs.all(), old_name=old_name, new_name=vendor.name)
    return vendor
