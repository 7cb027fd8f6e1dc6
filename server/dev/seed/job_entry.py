from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from apps.jobs.enums import LineKind, Urgency
from apps.jobs.periods import Period
from apps.jobs.pricing.lines import Line
from apps.vendors.models import Rates

SEED_ZONE = ZoneInfo("America/New_York")
VISIT_LENGTH = timedelta(hours=3)


@dataclass(frozen=True)
class JobEntry:
    """One job of the files in data/jobs/."""

    location: str
    description: str
    # A key of STEPS_BY_STAGE.
    stage: str = "paid"
    # Either a label at the location, or a category's slug.
    equipment: str = ""
    category: str = ""
    urgency: str = Urgency.WITHIN_48H
    # Keys of DRAWINGS.
    photos: list[str] = field(default_factory=list)
    # The request's age, in either days or hours.
    days_ago: int = 0
    minutes_ago: int = 0

    vendor: str = ""
    # A user's name. By default the vendor's office user makes the visit.
    technician: str = ""
    work: str = ""
    hours: Decimal = Decimal(1)
    # Overrides the vendor's agreed rate.
    hourly_rate: Decimal | None = None
    parts: dict[str, Decimal] = field(default_factory=dict)
    diagnosis: str = ""
    # Keys of DRAWINGS.
    quote_photos: list[str] = field(default_factory=list)
    guarantee_days: int | None = None

    # `visit_day` counts from today. The default is the day after the request.
    visit_day: int | None = None
    visit_hour: int = 8
    # For a visit that is under way whenever the command runs.
    visit_hours_ago: int = 0
    # For a visit later today. Late in the day, it starts in the day's last hour.
    visit_in_hours: int = 0
    # Counts from today.
    parts_day: int = 0
    work_note: str = ""
    rating: int = 5

    # How the invoice differs from the quote.
    billed_hours: Decimal | None = None
    extra_parts: dict[str, Decimal] = field(default_factory=dict)
    discounts: dict[str, Decimal] = field(default_factory=dict)
    # For a rejection, cancellation, dispute, waiver or flagged invoice's approval.
    reason: str = ""
    # For a recorded payment or a payment notice.
    reference: str = ""
    # Each has a `role`, a `text` and optionally a `photo`.
    messages: list[dict[str, str]] = field(default_factory=list)

    def get_request_time(self, now: datetime) -> datetime:
        if self.minutes_ago:
            return now - timedelta(minutes=self.minutes_ago)
        # The description's length spreads the requests over the morning.
        offset = timedelta(minutes=len(self.description))
        return _get_local_time(now, day=-self.days_ago, hour=9) + offset

    def get_visit(self, now: datetime) -> Period:
        this_hour = now.replace(minute=0, second=0, microsecond=0)
        if self.visit_hours_ago:
            start = this_hour - timedelta(hours=self.visit_hours_ago)
        elif self.visit_in_hours:
            last_hour = _get_local_time(now, day=0, hour=23)
            start = min(this_hour + timedelta(hours=self.visit_in_hours), last_hour)
        else:
            day = self.visit_day or 1 - self.days_ago
            start = _get_local_time(now, day=day, hour=self.visit_hour)
        return Period(start, start + VISIT_LENGTH)

    def get_parts_date(self, now: datetime) -> date:
        return _get_local_date(now, day=self.parts_day)

    def build_quote_lines(self, rates: Rates) -> list[Line]:
        return self._build_lines(rates, self.hours, self.parts)

    def build_invoice_lines(self, rates: Rates) -> list[Line]:
        hours = self.billed_hours or self.hours
        return [
            *self._build_lines(rates, hours, self.parts | self.extra_parts),
            *(
                Line(LineKind.OTHER, name, Decimal(1), -Decimal(amount))
                for name, amount in self.discounts.items()
            ),
        ]

    def _build_lines(
        self, rates: Rates, hours: Decimal, parts: dict[str, Decimal]
    ) -> list[Line]:
        hourly_rate = self.hourly_rate or rates.hourly_rate
        return [
            Line(LineKind.LABOUR, self.work, Decimal(hours), Decimal(hourly_rate)),
            *(
                Line(LineKind.PARTS, name, Decimal(1), Decimal(price))
                for name, price in parts.items()
            ),
            Line(LineKind.TRIP, "Trip fee", Decimal(1), rates.trip_fee),
        ]


def _get_local_time(now: datetime, *, day: int, hour: int) -> datetime:
    return datetime.combine(_get_local_date(now, day=day), time(hour), SEED_ZONE)


def _get_local_date(now: datetime, *, day: int) -> date:
    return now.astimezone(SEED_ZONE).date() + timedelta(days=day)
