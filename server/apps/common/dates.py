from datetime import date

from babel.dates import format_date
from django.utils.translation import get_language


def format_long_date(value: date) -> str:
    """Format `value` as "January 8, 2027" in the active language."""
    return format_date(value, "long", locale=get_language())
