from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import format_currency
from django.utils.translation import get_language

CENT = Decimal("0.01")
ZERO = Decimal("0.00")
MAX_AMOUNT = Decimal("999999999.99")


def round_money(amount: Decimal) -> Decimal:
    """Round `amount` to cents, with a tie away from zero. It never returns -0.00."""
    return amount.quantize(CENT, rounding=ROUND_HALF_UP) or ZERO


def format_money(amount: Decimal, currency: str) -> str:
    """Format `amount` for e-mails, notifications and PDFs in the active language."""
    return format_currency(
        amount, currency, locale=f"{get_language()}_US", currency_digits=False
    )
