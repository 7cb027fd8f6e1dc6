"""Invites imported vendors, and reports those that got no invite."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef
from django.utils import timezone

from apps.accounts.models import Invite, User
from apps.accounts.services.invites import invite_vendors
from apps.common.errors import NotFoundError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.vendors.models import Vendor


@dataclass(frozen=True)
class InviteReport:
    invited_count: int
    skipped_vendors: list[Vendor]


def invite_imported_vendors(
    *, user: User, vendor_ids: Collection[UUID]
) -> InviteReport:
    require_permission(user, Permission.MANAGE_VENDORS)
    vendors = Vendor.objects.restrict(user).filter(pk__in=vendor_ids)
    if len(vendors) < len(set(vendor_ids)):
        raise NotFoundError
    return InviteReport(
        invited_count=invite_vendors(user=user, vendors=vendors),
        skipped_vendors=list_uninvited_vendors(user=user, vendor_ids=vendor_ids),
    )


def list_uninvited_vendors(*, user: User, vendor_ids: Collection[UUID]) -> list[Vendor]:
    vendors = Vendor.objects.restrict(user).filter(pk__in=vendor_ids)
    return list(vendors.exclude(_build_invite_filter()).order_by("normalized_name"))


def list_invitable_vendor_ids(vendor_ids: Collection[UUID]) -> list[UUID]:
    """Return the vendors with a dispatch address, but no user or valid invite."""
    vendors = (
        Vendor.objects.filter(pk__in=vendor_ids, active=True)
        .exclude(dispatch_email="")
        .exclude(users__is_active=True)
        .exclude(_build_invite_filter())
    )
    return list(vendors.values_list("id", flat=True))


def _build_invite_filter() -> Exists:
    return Exists(
        Invite.objects.filter(
            vendor=OuterRef("pk"), used_at=None, expires_at__gt=timezone.now()
        )
    )
