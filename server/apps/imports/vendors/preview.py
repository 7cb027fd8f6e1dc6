from collections.abc import Sequence

from django.utils.translation import gettext as _

from apps.common.money import format_money
from apps.imports.spreadsheets.reports import PreviewItem
from apps.imports.vendors.reader import PricedCategory, VendorRecord

MAX_SHOWN_POSTCODE_COUNT = 6
MAX_SHOWN_CATEGORY_COUNT = 3


def build_preview_item(record: VendorRecord) -> PreviewItem:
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
    )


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
