"""Merges the rows of a vendor spreadsheet into one record for each vendor."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from decimal import Decimal
from functools import partial
from uuid import UUID

from babel.numbers import get_territory_currencies
from django.utils.translation import gettext as _

from apps.common.errors import TooLargeError
from apps.common.fields import CurrencyInputField
from apps.imports.category_names import CategoryChoice, CategoryIndex
from apps.imports.spreadsheets.columns import normalize_name
from apps.imports.spreadsheets.files import Cell
from apps.imports.spreadsheets.rows import InvalidRowError, Row
from apps.imports.spreadsheets.values import (
    parse_amount,
    parse_entries,
    parse_postcodes,
    parse_text,
    split_list,
)
from apps.imports.vendors import columns
from apps.vendors.models import MAX_POSTCODE_COUNT, Vendor
from apps.vendors.serializers import VendorInputSerializer

# One row can name whole groups, so the row limit alone doesn't bound the work.
MAX_RATE_CARD_COUNT = 30_000

CONTACT_COLUMNS = {
    "phone": columns.PHONE,
    "dispatch_email": columns.DISPATCH_EMAIL,
    "payment_instructions": columns.PAYMENT_INSTRUCTIONS,
}


@dataclass(frozen=True)
class Prices:
    hourly_rate: Decimal
    after_hours_rate: Decimal
    trip_fee: Decimal
    currency: str


@dataclass(frozen=True)
class PricedCategory:
    row_number: int
    choice: CategoryChoice
    prices: Prices


@dataclass
class VendorRecord:
    first_row_number: int
    # Unsaved when `is_new`.
    vendor: Vendor
    is_new: bool
    postcodes: set[str]
    contact_values: dict[str, str] = field(default_factory=dict)
    # Keyed by category ID and currency.
    priced_categories: dict[tuple[UUID, str], PricedCategory] = field(
        default_factory=dict
    )

    def add_postcodes(self, postcodes: Iterable[str]) -> None:
        self.postcodes.update(postcodes)
        if len(self.postcodes) > MAX_POSTCODE_COUNT:
            raise InvalidRowError(_("A vendor can serve at most 2,000 ZIP codes."))

    def add_contact_value(self, field_name: str, value: str) -> None:
        if self.contact_values.setdefault(field_name, value) != value:
            raise InvalidRowError(
                _("“%(column)s” differs from an earlier row of this vendor.")
                % {"column": CONTACT_COLUMNS[field_name].label}
            )

    def add_category(self, priced_category: PricedCategory) -> None:
        """Add `priced_category`. A category's own row overrides its group's row."""
        choice, prices = priced_category.choice, priced_category.prices
        for category in choice.categories:
            key = (category.id, prices.currency)
            earlier = self.priced_categories.setdefault(key, priced_category)
            if earlier.choice.is_group != choice.is_group:
                self.priced_categories[key] = (
                    earlier if choice.is_group else priced_category
                )
            elif earlier.prices != prices:
                raise InvalidRowError(
                    _("Row %(row)d gives this vendor other rates for “%(service)s”.")
                    % {"row": earlier.row_number, "service": choice.name}
                )


class VendorReader:
    def __init__(self, *, existing_vendors: Iterable[Vendor], country: str) -> None:
        self.records: dict[str, VendorRecord] = {}
        self._country = country
        self._default_currency = get_territory_currencies(country)[0]
        self._category_index = CategoryIndex(includes_groups=True)
        self._rate_card_count = 0
        input_fields = {
            **VendorInputSerializer().fields,
            "currency": CurrencyInputField(),
        }
        self._text_parsers = {
            field_name: partial(parse_text, field=input_field)
            for field_name, input_field in input_fields.items()
        }
        self._existing_vendors = defaultdict(list)
        for vendor in existing_vendors:
            self._existing_vendors[normalize_name(vendor.name)].append(vendor)

    def read_row(self, row: Row) -> None:
        record = row.parse_required(columns.NAME, partial(self._get_record, row=row))
        choices = row.parse_required(columns.CATEGORIES, self._parse_categories)
        currency = (
            row.parse_optional(columns.CURRENCY, self._text_parsers["currency"])
            or self._default_currency
        )
        postcodes = self._parse_postcodes(row, record, currency)
        prices = self._parse_prices(row, currency)
        contact_values = {
            field_name: value
            for field_name, column in CONTACT_COLUMNS.items()
            if (value := row.parse_optional(column, self._text_parsers[field_name]))
        }
        if record is None:
            return
        with row.collect_errors():
            record.add_postcodes(postcodes)
        for field_name, value in contact_values.items():
            with row.collect_errors():
                record.add_contact_value(field_name, value)
        if choices and prices:
            for choice in choices:
                self._count_rate_cards(choice)
                with row.collect_errors():
                    record.add_category(PricedCategory(row.number, choice, prices))

    def _get_record(self, name_cell: Cell, *, row: Row) -> VendorRecord:
        name = self._text_parsers["name"](name_cell)
        key = normalize_name(name)
        if key not in self.records:
            stored_vendors = self._existing_vendors[key]
            if len(stored_vendors) > 1:
                raise InvalidRowError(
                    _("More than one vendor is named “%(name)s”. Rename one first.")
                    % {"name": name}
                )
            vendor = stored_vendors[0] if stored_vendors else Vendor(name=name)
            self.records[key] = VendorRecord(
                first_row_number=row.number,
                vendor=vendor,
                is_new=not stored_vendors,
                postcodes=set(vendor.service_area_postcodes),
            )
        return self.records[key]

    def _parse_prices(self, row: Row, currency: str) -> Prices | None:
        parser = partial(parse_amount, currency=currency)
        hourly_rate = row.parse_required(columns.HOURLY_RATE, parser)
        after_hours_rate = row.parse_required(columns.AFTER_HOURS_RATE, parser)
        trip_fee = row.parse_required(columns.TRIP_FEE, parser)
        if hourly_rate is None or after_hours_rate is None or trip_fee is None:
            return None
        return Prices(hourly_rate, after_hours_rate, trip_fee, currency)

    def _parse_postcodes(
        self, row: Row, record: VendorRecord | None, currency: str
    ) -> list[str]:
        # A national currency's ISO 4217 code starts with its country's code.
        country = self._country if currency == self._default_currency else currency[:2]
        parser = partial(parse_postcodes, country=country)
        if record and record.is_new and row.number == record.first_row_number:
            return row.parse_required(columns.POSTCODES, parser) or []
        return row.parse_optional(columns.POSTCODES, parser) or []

    def _parse_categories(self, cell: Cell) -> list[CategoryChoice]:
        names: list[str] = []
        for entry in split_list(str(cell)) or [str(cell)]:
            # A few names contain a comma, as "Fence, deck and railing repair" does.
            if names and self._category_index.has_name(f"{names[-1]}, {entry}"):
                names[-1] += f", {entry}"
            else:
                names.append(entry)
        return parse_entries(names, self._category_index.get_choice)

    def _count_rate_cards(self, choice: CategoryChoice) -> None:
        self._rate_card_count += len(choice.categories)
        if self._rate_card_count > MAX_RATE_CARD_COUNT:
            raise TooLargeError(
                "spreadsheet_too_large",
                _(
                    "This file sets more than 30,000 rates. "
                    "Split it into several files."
                ),
            )
