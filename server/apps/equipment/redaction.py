"""Removes a vendor's name and prices from a work note that another vendor reads."""

import re
from decimal import Decimal

from apps.common.text import normalize_text
from apps.jobs.models import Appointment

NUMBER = r"\d(?:[\d.,]{0,12}\d)?"
CURRENCY = (
    r"[$€£¥]|(?<![a-z])(?:usd|cad|mxn|eur|gbp|dollars|dólares|pesos|euros)(?![a-z])"
)
PRICE = re.compile(rf"(?:{CURRENCY}) ?{NUMBER}|{NUMBER} ?(?:{CURRENCY})(?! ?\d)", re.I)
# A whole word or number, so that "R-404A" and "38°F" contain no price.
TOKEN = re.compile(rf"{NUMBER}(?![\w°])|\w+°?")
REDACTION = "[…]"
# Shorter words, such as "and" or "de", identify a vendor only at the start of its name.
MIN_NAME_WORD_LENGTH = 4
# A smaller number is more likely a count.
MIN_BARE_PRICE = 10


def redact_note(visit: Appointment) -> str:
    private_tokens = _get_name_words(visit) | _get_price_spellings(visit)

    def redact_token(match: re.Match[str]) -> str:
        token = normalize_text(match[0]).replace(",", ".")
        return REDACTION if token in private_tokens else match[0]

    full_name = re.compile(rf"(?<!\w){re.escape(visit.vendor.name)}(?!\w)", re.I)
    note = PRICE.sub(REDACTION, full_name.sub(REDACTION, visit.work_note))
    return TOKEN.sub(redact_token, note)


def _get_name_words(visit: Appointment) -> set[str]:
    """Return the words of the vendor's name, except those of the category's name."""
    name_words = {
        word
        for index, word in enumerate(_split_words(visit.vendor.name))
        if index == 0 or len(word) >= MIN_NAME_WORD_LENGTH
    }
    return name_words - set(_split_words(" ".join(visit.job.category.names.values())))


def _split_words(text: str) -> list[str]:
    return re.findall(r"\w+", normalize_text(text))


def _get_price_spellings(visit: Appointment) -> set[str]:
    """Return each price of the job of `visit`, with "." for either separator."""
    return {
        format(spelled_price, format_spec).replace(",", ".")
        for price in _list_prices(visit)
        if price >= MIN_BARE_PRICE
        for spelled_price in (price, price.normalize())
        for format_spec in ("f", ",f")
    }


def _list_prices(visit: Appointment) -> list[Decimal]:
    rates, job = visit.assignment, visit.job
    prices = [rates.hourly_rate, rates.after_hours_rate, rates.trip_fee]
    for document in (*job.quotes.all(), *job.invoices.all()):
        prices += [document.subtotal, document.total]
        for line in document.lines:
            prices += [abs(line.unit_price), abs(line.amount)]
    return prices
