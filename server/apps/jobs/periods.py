from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from django.core.serializers.json import DjangoJSONEncoder
from django.utils import timezone

STANDARD_HOURS_START = time(7)
STANDARD_HOURS_END = time(19)
ONE_DAY = timedelta(days=1)
ARRIVAL_STEP_MINUTES = 15


def get_earliest_arrival() -> datetime:
    """Return the next quarter hour."""
    now = timezone.now().replace(second=0, microsecond=0)
    return now + timedelta(minutes=-now.minute % ARRIVAL_STEP_MINUTES)


def is_after_hours(instant: datetime, zone: ZoneInfo) -> bool:
    local_time = instant.astimezone(zone).time()
    return not STANDARD_HOURS_START <= local_time < STANDARD_HOURS_END


@dataclass(frozen=True, order=True)
class Period:
    start: datetime
    end: datetime

    @classmethod
    def from_iso_strings(cls, *, start: str, end: str) -> Self:
        return cls(datetime.fromisoformat(start), datetime.fromisoformat(end))

    def to_iso_strings(self) -> dict[str, str]:
        encode = DjangoJSONEncoder().default
        return {
            "start": encode(self.start.astimezone(UTC)),
            "end": encode(self.end.astimezone(UTC)),
        }

    @property
    def duration(self) -> timedelta:
        # Subtracting two times of one zone would ignore a daylight-saving change.
        return self.end.astimezone(UTC) - self.start.astimezone(UTC)

    def get_overlap(self, other: "Period") -> timedelta:
        overlap = Period(max(self.start, other.start), min(self.end, other.end))
        return max(overlap.duration, timedelta(0))

    def get_standard_time(self, zone: ZoneInfo) -> timedelta:
        """Return the duration of the period between 07:00 and 19:00 in `zone`."""
        standard_time = timedelta(0)
        day = self.start.astimezone(zone).date()
        while day <= self.end.astimezone(zone).date():
            standard_hours = Period(
                datetime.combine(day, STANDARD_HOURS_START, zone),
                datetime.combine(day, STANDARD_HOURS_END, zone),
            )
            standard_time += self.get_overlap(standard_hours)
            day += ONE_DAY
        return standard_time

    def has_after_hours_time(self, zone: ZoneInfo) -> bool:
        return self.get_standard_time(zone) < self.duration
