from collections.abc import Collection, Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from typing import TYPE_CHECKING, Any
from uuid import UUID

from django.db import connection, transaction
from django.utils.translation import gettext as _

from apps.catalog.models import ServiceCategory
from apps.common.edits import (
    NO_EXPECTED_VALUES,
    ExpectedValues,
    require_expected_values,
    require_fields,
)
from apps.common.errors import ConflictError, InvalidFieldError, NotFoundError
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.postcodes import normalize_area_postcode
from apps.common.queries import get_by_id, require_unchanged, save_changes
from apps.common.text import normalize_text
from apps.jobs.renames import propagate_rename
from apps.maintenance.triggers import handle_vendor_changes
from apps.vendors.models import DEFAULT_PAYMENT_TERMS_DAYS, RateCard, Vendor

if TYPE_CHECKING:
    from apps.accounts.models import User

BATCH_SIZE = 1000
RATE_NAMES = ("hourly_rate", "after_hours_rate", "trip_fee")
# What a vendor's own users may change. MANAGE_VENDORS covers every field.
PERMISSIONS_BY_OWN_FIELD = {
    "accepts_emergencies": Permission.SET_AVAILABILITY,
    "unavailable_until": Permission.SET_AVAILABILITY,
    "payment_terms_days": Permission.SUBMIT_INVOICES,
    "billing_address": Permission.SUBMIT_INVOICES,
    "tax_id": Permission.SUBMIT_INVOICES,
}


@transaction.atomic
def create_vendor(
    *,
    user: "User",
    name: str,
    category_ids: Collection[UUID],
    service_area_postcodes: Iterable[str],
    active: bool = True,
    phone: str = "",
    dispatch_email: str = "",
    payment_instructions: str = "",
    payment_terms_days: int = DEFAULT_PAYMENT_TERMS_DAYS,
    billing_address: str = "",
    tax_id: str = "",
    accepts_emergencies: bool = True,
    unavailable_until: date | None = None,
    insurance_expires_on: date | None = None,
) -> Vendor:
    require_permission(user, Permission.MANAGE_VENDORS)
    _require_categories(category_ids)
    lock_vendor_names()
    _require_unused_name(name)
    vendor = Vendor.objects.create(
        name=name,
        normalized_name=normalize_text(name),
        service_area_postcodes=build_service_area(service_area_postcodes),
        active=active,
        phone=phone,
        dispatch_email=dispatch_email,
        payment_instructions=payment_instructions,
        payment_terms_days=payment_terms_days,
        billing_address=billing_address,
        tax_id=tax_id,
        accepts_emergencies=accepts_emergencies,
        unavailable_until=unavailable_until,
        insurance_expires_on=insurance_expires_on,
    )
    _add_categories((vendor.id, category_id) for category_id in category_ids)
    return vendor


@transaction.atomic
def update_vendor(
    *,
    user: "User",
    vendor_id: UUID,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> Vendor:
    """Apply `changes`. Removing a category deletes its rate cards, not jobs' copies."""
    if "name" in changes:
        lock_vendor_names()
    vendors = Vendor.objects.restrict(user).select_for_update(no_key=True)
    vendor = get_by_id(vendors, vendor_id)
    own_fields = {
        name
        for name, permission in PERMISSIONS_BY_OWN_FIELD.items()
        if user.has_permission(permission)
    }
    if not own_fields or changes.keys() - own_fields:
        require_permission(user, Permission.MANAGE_VENDORS)
    columns = dict(changes)
    if "name" in columns:
        columns["normalized_name"] = normalize_text(columns["name"])
        if columns["normalized_name"] != vendor.normalized_name:
            _require_unused_name(columns["name"])
    if "service_area_postcodes" in columns:
        columns["service_area_postcodes"] = build_service_area(
            columns["service_area_postcodes"]
        )
    if expected_values:
        current_ids = list(vendor.categories.values_list("id", flat=True))
        require_expected_values(
            vendor, expected_values, columns, category_ids=current_ids
        )
    if "category_ids" in columns:
        category_ids = columns.pop("category_ids")
        _require_categories(category_ids)
        vendor.categories.set(category_ids)
        vendor.rate_cards.exclude(category_id__in=category_ids).delete()
    old_name = vendor.name
    save_changes(vendor, columns)
    if changes.keys() & {"active", "category_ids"}:
        handle_vendor_changes([vendor.id])
    if vendor.name != old_name:
        propagate_rename(vendor.jobs.all())
    return vendor


def lock_vendor_names() -> None:
    """Serialize name checks. Stored duplicates prevent a unique constraint."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('vendor_import'))")


def build_service_area(postcodes: Iterable[str]) -> list[str]:
    """Return `postcodes` normalized and deduplicated, in their given order."""
    return list(dict.fromkeys(map(normalize_area_postcode, postcodes)))


@transaction.atomic
def create_rate_card(
    *,
    user: "User",
    vendor_id: UUID,
    category_id: UUID,
    hourly_rate: Decimal,
    after_hours_rate: Decimal,
    trip_fee: Decimal,
    currency: str,
) -> RateCard:
    rate_card = RateCard(
        vendor=_lock_vendor(user, vendor_id),
        category_id=category_id,
        hourly_rate=hourly_rate,
        after_hours_rate=after_hours_rate,
        trip_fee=trip_fee,
        currency=currency,
    )
    _require_categories([category_id])
    _require_unique_currency(rate_card, currency)
    upsert_rate_cards([rate_card])
    return rate_card


@transaction.atomic
def update_rate_card(
    *,
    user: "User",
    rate_card_id: UUID,
    changes: Mapping[str, Any],
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
) -> RateCard:
    rate_card = _lock_rate_card(user, rate_card_id)
    require_expected_values(rate_card, expected_values, changes)
    require_unchanged(rate_card, changes, "vendor_id", "category_id")
    if "currency" in changes:
        _require_unique_currency(rate_card, changes["currency"])
    handle_vendor_changes([rate_card.vendor_id])
    return save_changes(rate_card, changes)


@transaction.atomic
def delete_rate_card(*, user: "User", rate_card_id: UUID) -> None:
    rate_card = _lock_rate_card(user, rate_card_id)
    rate_card.delete()
    handle_vendor_changes([rate_card.vendor_id])


@transaction.atomic
def delete_rate_cards(*, user: "User", rate_card_ids: Collection[UUID]) -> None:
    require_permission(user, Permission.MANAGE_VENDORS)
    rate_cards = RateCard.objects.restrict(user).filter(pk__in=rate_card_ids)
    for vendor_id in sorted(set(rate_cards.values_list("vendor_id", flat=True))):
        _lock_vendor(user, vendor_id)
    if rate_cards.count() < len(set(rate_card_ids)):
        raise NotFoundError
    rate_cards.delete()


@transaction.atomic
def set_rates(
    *,
    user: "User",
    vendor_id: UUID,
    category_ids: Collection[UUID],
    currency: str,
    expected_values: ExpectedValues = NO_EXPECTED_VALUES,
    **rates: Decimal,
) -> None:
    """Set `rates` on the vendor's new or existing card for each of `category_ids`."""
    vendor = _lock_vendor(user, vendor_id)
    _require_categories(category_ids)
    cards = vendor.rate_cards.filter(category_id__in=category_ids, currency=currency)
    old_rows = {
        row["category_id"]: row for row in cards.values("category_id", *RATE_NAMES)
    }
    new_rows = [
        {**old_rows.get(category_id, {}), "category_id": category_id, **rates}
        for category_id in set(category_ids)
    ]
    require_expected_values(
        vendor,
        expected_values,
        {"rate_cards": new_rows} if rates else {},
        rate_cards=list(old_rows.values()),
    )
    if len(new_rows) > len(old_rows):
        require_fields(rates, *RATE_NAMES)
    upsert_rate_cards(
        [RateCard(vendor=vendor, currency=currency, **row) for row in new_rows]
    )


def upsert_rate_cards(rate_cards: Sequence[RateCard]) -> None:
    """Store `rate_cards` and add each one's category to its vendor."""
    RateCard.objects.bulk_create(
        rate_cards,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["vendor", "category", "currency"],
        update_fields=["hourly_rate", "after_hours_rate", "trip_fee"],
    )
    _add_categories((card.vendor_id, card.category_id) for card in rate_cards)
    handle_vendor_changes({card.vendor_id for card in rate_cards})


def _add_categories(vendor_and_category_ids: Iterable[tuple[UUID, UUID]]) -> None:
    link_model = Vendor.categories.through
    link_model.objects.bulk_create(
        [
            link_model(vendor_id=vendor_id, servicecategory_id=category_id)
            for vendor_id, category_id in vendor_and_category_ids
        ],
        batch_size=BATCH_SIZE,
        ignore_conflicts=True,
    )


def _lock_vendor(user: "User", vendor_id: UUID) -> Vendor:
    require_permission(user, Permission.MANAGE_VENDORS)
    vendors = Vendor.objects.restrict(user).select_for_update(no_key=True)
    return get_by_id(vendors, vendor_id)


def _lock_rate_card(user: "User", rate_card_id: UUID) -> RateCard:
    """Lock the vendor of `rate_card_id`, then reload and return the rate card."""
    rate_cards = RateCard.objects.restrict(user)
    _lock_vendor(user, get_by_id(rate_cards, rate_card_id).vendor_id)
    return get_by_id(rate_cards, rate_card_id)


def _require_unused_name(name: str) -> None:
    if Vendor.objects.filter(normalized_name=normalize_text(name)).exists():
        message = _("A vendor already has that name. Edit or restore it instead.")
        raise InvalidFieldError("name", message, code="vendor_name_taken")


def _require_categories(category_ids: Collection[UUID]) -> None:
    found_count = ServiceCategory.objects.filter(pk__in=category_ids).count()
    if found_count < len(set(category_ids)):
        raise NotFoundError


def _require_unique_currency(rate_card: RateCard, currency: str) -> None:
    duplicates = RateCard.objects.exclude(pk=rate_card.pk).filter(
        vendor_id=rate_card.vendor_id,
        category_id=rate_card.category_id,
        currency=currency,
    )
    if duplicates.exists():
        raise ConflictError(
            "rate_card_exists",
            _("This vendor already has rates for that service. Edit those instead."),
        )
