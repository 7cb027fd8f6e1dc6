"""Parsers for one cell. Each raises InvalidRowError instead of guessing."""

import re
import unicodedata
from collections.abc import Callable, Iterable
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from functools import cache, partial
from typing import Any, TypeVar

from babel.numbers import get_currency_symbol
from dateutil import parser as date_parser
from django.utils.translation import gettext as _
from rest_framework import serializers

from apps.common.dates import MONTH_FIRST_COUNTRIES
from apps.common.fields import SUPPORTED_YEARS
from apps.common.money import MAX_AMOUNT, round_money
from apps.common.postcodes import (
    DIGIT_COUNTS_BY_COUNTRY,
    find_postcode_error,
    normalize_area_postcode,
)
from apps.imports.spreadsheets.files import Cell
from apps.imports.spreadsheets.rows import InvalidRowError, quote_value

CURRENCY_SIGN = r"[A-Z]{3}|[A-Z]{0,2}\$|[€£¥]"
AMOUNT = re.compile(
    rf"(?P<prefix>{CURRENCY_SIGN})? ?(?P<number>[.,]?\d[\d.,' ]{{0,20}}?)"
    rf" ?(?P<suffix>{CURRENCY_SIGN})?(?: ?/ ?(?:H|HR|HOUR|HORA))?"
)
NUMBER = re.compile(
    r"(?P<integer_part>\d*|\d{1,3}(?P<separator>[.,' ])\d{3})"
    r"(?:(?!(?P=separator))[.,](?P<fraction>\d+))?"
)
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
# Not ambiguous: a spreadsheet exports 3000 in a dollar format as $3,000.
DOLLAR_THOUSANDS = re.compile(r"(\$ ?[1-9]\d{0,2}),(\d{3})$")

LIST_SEPARATOR = re.compile(r"[,;|/\n]")
SPACE_BETWEEN_NUMBERS = re.compile(r"(?<=\d{4})\s+(?=\d{4})")
MAX_ENTRY_ERROR_COUNT = 5

NUMERIC_DATE = re.compile(r"(?P<first_number>\d{1,2})[/. -]\d{1,2}[/. -]\d")
MAX_DATE_LENGTH = 60
# A date cell that lost its format holds a count of days. This covers 1982 to 2064.
SERIAL_DATE = re.compile(r"[3-5][0-9]{4}")
SERIAL_DATE_EPOCH = date(1899, 12, 30)
# dateutil takes a missing day, month or year from a default, so only a complete date
# gives the same result with both of these.
DATE_DEFAULTS = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 3, tzinfo=UTC))

ValueT = TypeVar("ValueT")


class BilingualDateNames(date_parser.parserinfo):
    JUMP = [*date_parser.parserinfo.JUMP, "de", "del"]
    # The stubs allow at most three names for a month.
    MONTHS: list[Any] = [
        ("Jan", "January", "ene", "enero"),
        ("Feb", "February", "febrero"),
        ("Mar", "March", "marzo"),
        ("Apr", "April", "abr", "abril"),
        ("May", "mayo"),
        ("Jun", "June", "junio"),
        ("Jul", "July", "julio"),
        ("Aug", "August", "ago", "agosto"),
        ("Sep", "Sept", "September", "septiembre"),
        ("Oct", "October", "octubre"),
        ("Nov", "November", "noviembre"),
        ("Dec", "December", "dic", "diciembre"),
    ]


def parse_text(cell: Cell, *, field: serializers.Field) -> str:
    """Return `cell` as one line, validated by the API's `field` for that value."""
    words = unicodedata.normalize("NFC", str(cell)).split()
    try:
        return field.run_validation(" ".join(words))
    except serializers.ValidationError as error:
        reason = next(iter(error.detail))
        raise InvalidRowError(f"{quote_value(cell)}. {reason}") from None


def parse_amount(cell: Cell, *, currency: str) -> Decimal:
    amount = cell if isinstance(cell, Decimal) else _parse_amount_text(cell, currency)
    if not 0 <= amount <= MAX_AMOUNT:
        raise _build_error(_("%(value)s must be between 0 and 999,999,999.99."), cell)
    return round_money(amount)


def restore_leading_zero(cell: Cell, *, country: str) -> str:
    """Repair a postcode such as 02134 or 021341001 that was stored as a number."""
    text = unicodedata.normalize("NFKC", str(cell))
    has_five_digits = DIGIT_COUNTS_BY_COUNTRY.get(country) == 5
    if has_five_digits and re.fullmatch(r"[1-9](\d{3}|\d{7})", text):
        return f"0{text}"
    return text


def parse_postcodes(cell: Cell, *, country: str) -> list[str]:
    text = restore_leading_zero(cell, country=country)
    entries = split_list(SPACE_BETWEEN_NUMBERS.sub(",", text))
    return parse_entries(entries or [text], partial(_parse_postcode, country=country))


def parse_entries(
    entries: Iterable[str], parser: Callable[[str], ValueT]
) -> list[ValueT]:
    """Parse the `entries` of one cell, and report their first errors together."""
    values = []
    messages: list[str] = []
    for entry in entries:
        try:
            values.append(parser(entry))
        except InvalidRowError as error:
            messages.extend(error.args)
        if len(messages) >= MAX_ENTRY_ERROR_COUNT:
            break
    if messages:
        raise InvalidRowError(*messages)
    return values


def parse_date(cell: Cell, *, country: str) -> date:
    """Parse `cell`, reading 01/02/2024 in the day and month order of `country`."""
    text = str(cell)
    if SERIAL_DATE.fullmatch(text):
        return SERIAL_DATE_EPOCH + timedelta(days=int(text))
    numeric_date = NUMERIC_DATE.match(text)
    if numeric_date is None:
        return _parse_complete_date(text, is_day_first=False)
    is_day_first = country not in MONTH_FIRST_COUNTRIES
    parsed_date = _parse_complete_date(text, is_day_first=is_day_first)
    # 14/03/2021 in a month-first country means that the file's 02/01/2019 is misread.
    expected_first_number = parsed_date.day if is_day_first else parsed_date.month
    if int(numeric_date["first_number"]) != expected_first_number:
        raise _build_error(
            _("%(value)s has day and month swapped. Write every date like 2024-03-31."),
            text,
        )
    return parsed_date


def split_list(text: str) -> list[str]:
    return [entry.strip() for entry in LIST_SEPARATOR.split(text) if entry.strip()]


def _parse_postcode(text: str, *, country: str) -> str:
    if message := find_postcode_error(text, country):
        raise InvalidRowError(message)
    return normalize_area_postcode(text)


def _parse_complete_date(text: str, *, is_day_first: bool) -> date:
    names = BilingualDateNames(dayfirst=is_day_first)
    error = _build_error(_("%(value)s is not a date, such as 2024-03-31."), text)
    if len(text) > MAX_DATE_LENGTH:
        raise error
    try:
        first_date, second_date = (
            date_parser.parse(text, names, default=default, ignoretz=True).date()
            for default in DATE_DEFAULTS
        )
    except (ValueError, ArithmeticError):
        raise error from None
    if first_date != second_date or first_date.year not in SUPPORTED_YEARS:
        raise error
    return first_date


def _parse_amount_text(text: str, currency: str) -> Decimal:
    normalized_text = " ".join(unicodedata.normalize("NFKC", text).upper().split())
    amount = AMOUNT.fullmatch(DOLLAR_THOUSANDS.sub(r"\1\2", normalized_text))
    number = NUMBER.fullmatch(amount["number"]) if amount else None
    if amount is None or number is None:
        raise _build_error(_("%(value)s is not an amount, such as 95.50."), text)
    if AMBIGUOUS_NUMBER.fullmatch(amount["number"]):
        raise _build_error(
            _("%(value)s could be thousands or decimals. Write it like 1250 or 1.25."),
            text,
        )
    for sign in filter(None, amount.group("prefix", "suffix")):
        if sign not in _get_currency_signs(currency):
            raise InvalidRowError(
                _("%(value)s is not in %(currency)s.")
                % {"value": quote_value(text), "currency": currency}
            )
    integer_part = re.sub(r"\D", "", number["integer_part"])
    return Decimal(f"{integer_part}.{number['fraction'] or 0}")


@cache
def _get_currency_signs(currency: str) -> set[str]:
    symbol = get_currency_symbol(currency, locale="en")
    # The local symbol is "$" for dollars, and for pesos with no symbol in English.
    if symbol.endswith("$") or symbol == currency:
        return {currency, symbol, "$", f"{currency[:2]}$"}
    return {currency, symbol}


def _build_error(message: str, value: Cell) -> InvalidRowError:
    return InvalidRowError(message % {"value": quote_value(value)})
