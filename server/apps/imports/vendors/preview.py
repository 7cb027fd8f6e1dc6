from collections import defaultdict
from collections.abc import Iterator, Sequence
from functools import partial
from uuid import UUID

from django.utils.translation import gettext as _

from apps.common.money import format_money
from apps.imports.spreadsheets.reports import PreviewItem, ValueChange, build_preview
from apps.imports.vendors import columns
from apps.imports.vendors.reader import CONTACT_COLUMNS, PricedCategory, VendorRecord
from apps.vendors.models import RateCard

MAX_SHOWN_POSTCODE_COUNT = 6
MAX_SHOWN_CATEGORY_COUNT = 3

PRICE_COLUMNS = {
    "hourly_rate": columns.HOURLY_RATE,
    "after_hours_rate": columns.AFTER_HOURS_RATE,
    "trip_fee": columns.TRIP_FEE,
}

# Keyed by vendor ID.
StoredRateCards = dict[UUID, list[RateCard]]


def build_vendor_preview(records: Sequence[VendorRecord]) -> list[PreviewItem]:
    """Compare `records` with the stored vendors, so call this before saving them."""
    vendor_ids = [record.vendor.id for record in records if not record.is_new]
    rate_cards: StoredRateCards = defaultdict(list)
    for rate_card in RateCard.objects.filter(vendor__in=vendor_ids):
        rate_cards[rate_card.vendor_id].append(rate_card)
    return build_preview(records, partial(_build_item, rate_cards=rate_cards))


def _build_item(record: VendorRecord, *, rate_cards: StoredRateCards) -> PreviewItem:
    priced_categories = {
        (priced_category.choice.name, priced_category.prices): priced_category
        for priced_category in record.priced_categories.values()
    }
    category_lines = [
        _describe_category(priced_category)
        for priced_category in priced_categories.values()
    ]
    details = [
        ", ".join(_truncate_list(sorted(record.postcodes), MAX_SHOWN_POSTCODE_COUNT)),
        *_truncate_list(category_lines, MAX_SHOWN_CATEGORY_COUNT),
    ]
    if not record.vendor.active:
        details.append(_("Archived, and stays archived"))
    return PreviewItem(
        row_number=record.first_row_number,
        title=record.vendor.name,
        details=details,
        is_new=record.is_new,
        changes=[
            *_list_price_changes(record, rate_cards[record.vendor.id]),
            *_list_contact_changes(record),
        ],
    )


def _list_price_changes(
    record: VendorRecord, rate_cards: Sequence[RateCard]
) -> Iterator[ValueChange]:
    """Yield each replaced price once, naming the categories that share it."""
    for field_name, column in PRICE_COLUMNS.items():
        names_by_change = defaultdict(list)
        for card in rate_cards:
            item = record.priced_categories.get((card.category_id, card.currency))
            if item is None:
                continue
            old_price = getattr(card, field_name)
            new_price = getattr(item.prices, field_name)
            if old_price != new_price:
                name = item.choice.get_category_name(card.category_id)
                names_by_change[old_price, new_price, card.currency].append(name)
        for (old_price, new_price, currency), names in sorted(names_by_change.items()):
            shown_names = _truncate_list(sorted(names), MAX_SHOWN_CATEGORY_COUNT)
            yield ValueChange(
                f"{column.label} ({', '.join(shown_names)})",
                format_money(old_price, currency),
                format_money(new_price, currency),
            )


def _list_contact_changes(record: VendorRecord) -> Iterator[ValueChange]:
    for field_name, new_value in record.contact_values.items():
        old_value = getattr(record.vendor, field_name)
        if old_value not in ("", new_value):
            label = str(CONTACT_COLUMNS[field_name].label)
            yield ValueChange(label, old_value, new_value)


def _describe_category(priced_category: PricedCategory) -> str:
    prices = priced_category.prices
    return _(
        "%(service)s: %(hourly)s/h, %(after_hours)s/h after hours, %(trip)s trip"
    ) % {
        "service": priced_category.choice.name,
        "hourly": format_money(prices.hourly_rate, prices.currency),
        "after_hours": format_money(prices.after_hours_rate, prices.currency),
        "trip": format_money(prices.trip_fee, prices.currency),
    }


def _truncate_list(entries: Sequence[str], max_count: int) -> list[str]:
    if len(entries) <= max_count:
        return list(entries)
    remainder = _("and %(count)d more") % {"count": len(entries) - max_count}
    return [*entries[:max_count], remainder]
