from collections.abc import Collection, Sequence
from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from apps.accounts.models import User
from apps.common.access import Ownership
from apps.common.errors import ConflictError, InvalidFieldError
from apps.common.permissions import Permission, require_permission
from apps.common.queries import get_by_id, save_changes
from apps.common.rate_limits import RateLimit, consume_write_limit
from apps.common.text import normalize_text
from apps.notifications.models import Notification
from apps.notifications.services import send_notification
from apps.vendor_preferences.events import broadcast_change
from apps.vendor_preferences.models import SuggestionStatus, VendorSuggestion
from apps.vendor_preferences.preferences.selectors import (
    get_offered_groups,
    get_owned_organisation,
)
from apps.vendor_preferences.preferences.services import (
    lock_preferences,
    require_active_vendor,
    set_preferred_vendor,
)
from apps.vendor_preferences.selectors import require_unblocked_vendor
from apps.vendor_preferences.suggestions.selectors import get_suggestion
from apps.vendors.models import Vendor
from apps.vendors.services import create_vendor, set_rates

SUGGESTION_BY_ORGANISATION = RateLimit(
    "vendor_suggestion_by_organisation", 50, timedelta(hours=1)
)


@transaction.atomic
def create_suggestion(
    *,
    user: User,
    name: str,
    category_groups: Sequence[str],
    phone: str = "",
    email: str = "",
    note: str = "",
) -> VendorSuggestion:
    organisation = get_owned_organisation(user)
    lock_preferences(organisation.id)
    pending = organisation.vendor_suggestions.filter(status=SuggestionStatus.PENDING)
    pending_names = pending.values_list("name", flat=True)
    if normalize_text(name) in map(normalize_text, pending_names):
        message = _("You already added this vendor. We'll tell you when they're ready.")
        raise InvalidFieldError("name", message, code="duplicate_suggestion")
    consume_write_limit(SUGGESTION_BY_ORGANISATION, key=str(organisation.id))
    suggestion = organisation.vendor_suggestions.create(
        author=user,
        name=name,
        category_groups=list(dict.fromkeys(category_groups)),
        phone=phone,
        email=email,
        note=note,
    )
    _publish_change("vendor_suggested", suggestion, actor=user, excerpt=name)
    return get_suggestion(user=user, suggestion_id=suggestion.id)


@transaction.atomic
def delete_suggestion(*, user: User, suggestion_id: UUID) -> None:
    """Withdraw a pending suggestion, or dismiss a declined one."""
    require_permission(user, Permission.MANAGE_ORGANISATION)
    suggestion = _lock_suggestion(user, suggestion_id)
    if suggestion.status == SuggestionStatus.LINKED:
        raise ConflictError(
            "suggestion_decided", _("This vendor is already one of your vendors.")
        )
    suggestion.delete()
    broadcast_change(suggestion.organisation_id)


@transaction.atomic
def link_suggestion(
    *, user: User, suggestion_id: UUID, vendor_id: UUID
) -> VendorSuggestion:
    suggestion = _lock_pending_suggestion(user, suggestion_id)
    vendor = get_by_id(Vendor.objects.restrict(user), vendor_id)
    require_active_vendor(vendor)
    require_unblocked_vendor(
        organisation_id=suggestion.organisation_id, vendor_id=vendor.id
    )
    _link_vendor(user, suggestion, vendor, error_field="vendor_id")
    return suggestion


@transaction.atomic
def create_suggested_vendor(
    *,
    user: User,
    suggestion_id: UUID,
    category_ids: Collection[UUID],
    hourly_rate: Decimal,
    after_hours_rate: Decimal,
    trip_fee: Decimal,
    **profile: Any,
) -> VendorSuggestion:
    """Create and link a vendor. `profile` is passed to `create_vendor`."""
    suggestion = _lock_pending_suggestion(user, suggestion_id)
    vendor = create_vendor(user=user, category_ids=category_ids, **profile)
    set_rates(
        user=user,
        vendor_id=vendor.id,
        category_ids=category_ids,
        currency=suggestion.organisation.currency,
        hourly_rate=hourly_rate,
        after_hours_rate=after_hours_rate,
        trip_fee=trip_fee,
    )
    _link_vendor(user, suggestion, vendor, error_field="category_ids")
    return suggestion


@transaction.atomic
def decline_suggestion(
    *, user: User, suggestion_id: UUID, reason: str
) -> VendorSuggestion:
    suggestion = _lock_pending_suggestion(user, suggestion_id)
    _record_decision(suggestion, SuggestionStatus.DECLINED, decline_reason=reason)
    excerpt = f"{suggestion.name}: {reason}"
    _publish_change(
        "vendor_suggestion_declined", suggestion, actor=user, excerpt=excerpt
    )
    return suggestion


def _lock_suggestion(user: User, suggestion_id: UUID) -> VendorSuggestion:
    """Lock the organisation's preferences, then reload `suggestion_id`."""
    suggestion = get_by_id(VendorSuggestion.objects.restrict(user), suggestion_id)
    lock_preferences(suggestion.organisation_id)
    return get_suggestion(user=user, suggestion_id=suggestion_id)


def _lock_pending_suggestion(user: User, suggestion_id: UUID) -> VendorSuggestion:
    require_permission(user, Permission.MANAGE_VENDORS)
    suggestion = _lock_suggestion(user, suggestion_id)
    if suggestion.status != SuggestionStatus.PENDING:
        raise ConflictError(
            "suggestion_decided", _("This suggestion has already been answered.")
        )
    return suggestion


def _link_vendor(
    user: User, suggestion: VendorSuggestion, vendor: Vendor, *, error_field: str
) -> None:
    """Make `vendor` preferred for each group of `suggestion` that it offers."""
    groups = get_offered_groups(vendor).intersection(suggestion.category_groups)
    if not groups:
        raise InvalidFieldError(
            error_field,
            _("This vendor offers none of the services that the restaurant named."),
        )
    for group in sorted(groups):
        set_preferred_vendor(suggestion.organisation, vendor, group)
    _record_decision(suggestion, SuggestionStatus.LINKED, vendor=vendor)
    _publish_change(
        "vendor_suggestion_linked", suggestion, actor=user, excerpt=vendor.name
    )


def _record_decision(suggestion: VendorSuggestion, status: str, **columns: Any) -> None:
    save_changes(
        suggestion, {"status": status, "decided_at": timezone.now(), **columns}
    )


def _publish_change(
    kind: str, suggestion: VendorSuggestion, *, actor: User, excerpt: str
) -> None:
    """Send the notification `kind`, and refresh open apps."""
    organisation = suggestion.organisation
    send_notification(
        notification=Notification(
            kind=kind, actor=actor, organisation=organisation, excerpt=excerpt
        ),
        ownership=Ownership(organisation.id),
    )
    broadcast_change(organisation.id)
