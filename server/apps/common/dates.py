from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_skeleton
from django.utils.translation import get_language

MONTH_FIRST_COUNTRIES = {"AS", "FM", "GU", "MH", "MP", "PA", "PH", "PR", "US", "VI"}


def format_long_date(value: date) -> str:
    """Format `value` as "January 8, 2027" in the active language."""
    return format_date(value, "long", locale=get_language())


def format_day_and_time(instant: datetime, zone: ZoneInfo) -> str:
    """Format `instant` in `zone` as "Mon, Jan 11, 9:00 AM" in the active language."""
    return ", ".join(
        format_skeleton(skeleton, instant, zone, locale=f"{get_language()}_US")
        for skeleton in ("MMMEd", "hm")
    )
