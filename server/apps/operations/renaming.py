"""Updates that also change the names by which jobs are searched."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from apps.accounts.models import User
from apps.jobs.search import replace_search_name
from apps.organisations.models import Equipment
from apps.organisations.services.equipment import update_equipment
from apps.vendors.models import Vendor
from apps.vendors.services import update_vendor


@transaction.atomic
def update_vendor_and_jobs(
    *, user: User, vendor_id: UUID, changes: Mapping[str, Any]
) -> Vendor:
    old_name = (
        Vendor.objects.filter(id=vendor_id).values_list("name", flat=True).first()
    )
    vendor = update_vendor(user=user, vendor_id=vendor_id, changes=changes)
    replace_search_name(
        vendor.jobs.all(), old_name=old_name or "", new_name=vendor.name
    )
    return vendor


@transaction.atomic
def update_equipment_and_jobs(
    *, user: User, equipment_id: UUID, changes: Mapping[str, Any]
) -> Equipment:
    old_label = (
        Equipment.objects.filter(id=equipment_id)
        .values_list("label", flat=True)
        .first()
    )
    equipment = update_equipment(user=user, equipment_id=equipment_id, changes=changes)
    replace_search_name(
        equipment.jobs.all(), old_name=old_label or "", new_name=equipment.label
    )
    return equipment
