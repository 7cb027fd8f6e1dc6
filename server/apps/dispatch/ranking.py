"""Ranks the vendors that are assignable to a job. docs/vendors.md has the formula."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from apps.jobs.pricing.rates import ApplicableRate
from apps.vendors.models import calculate_rating

RATING_WEIGHT = 0.5
ACCEPTANCE_WEIGHT = 0.3
PRICE_WEIGHT = 0.2

# Every record starts with PRIOR_COUNT average results, so that one early result
# does not decide a vendor's rank.
PRIOR_COUNT = 3
PRIOR_RATING = 4.0
PRIOR_ACCEPTANCE_RATE = 0.8

MAX_RATING = 5
TYPICAL_VISIT_HOURS = 2


@dataclass
class Match:
    vendor_id: UUID
    name: str
    phone: str
    hourly_rate: Decimal
    after_hours_rate: Decimal
    applicable_rate: ApplicableRate
    trip_fee: Decimal
    currency: str
    rating_sum: int
    rating_count: int
    accepted_count: int
    unaccepted_count: int
    acceptance_seconds_sum: int
    accepts_emergencies: bool
    unavailable_until: date | None
    insurance_expires_on: date | None
    # Whether it matches `build_availability_filter` and `build_coverage_filter`.
    is_available: bool
    covers_location: bool
    is_in_area: bool
    has_users: bool
    is_callback_vendor: bool
    is_preferred: bool
    is_location_preference: bool
    is_blocked: bool
    # Why this vendor's latest assignment to the same job ended.
    return_reason: str | None

    @property
    def rating(self) -> float:
        return calculate_rating(self.rating_sum, self.rating_count)

    @property
    def offer_count(self) -> int:
        return self.accepted_count + self.unaccepted_count

    @property
    def mean_acceptance_seconds(self) -> int | None:
        if not self.accepted_count:
            return None
        return self.acceptance_seconds_sum // self.accepted_count

    @property
    def visit_price(self) -> Decimal:
        return self.trip_fee + TYPICAL_VISIT_HOURS * self.applicable_rate.amount

    @property
    def is_eligible(self) -> bool:
        return self.is_available and self.covers_location


def rank_matches(matches: Sequence[Match]) -> list[Match]:
    lowest_price = min(
        (match.visit_price for match in matches if match.visit_price),
        default=Decimal(0),
    )
    return sorted(
        matches,
        key=lambda match: (
            match.is_blocked,
            not match.is_available,
            not match.is_callback_vendor,
            not match.is_location_preference,
            not match.is_preferred,
            not match.is_in_area,
            -calculate_score(match, lowest_price),
            match.name,
        ),
    )


def calculate_score(match: Match, lowest_price: Decimal) -> float:
    """Return a score from 0 to 1. `lowest_price` is the least `visit_price` listed."""
    rating = _calculate_smoothed_mean(
        match.rating_sum, match.rating_count, PRIOR_RATING
    )
    acceptance_rate = _calculate_smoothed_mean(
        match.accepted_count, match.offer_count, PRIOR_ACCEPTANCE_RATE
    )
    price_ratio = float(lowest_price / match.visit_price) if match.visit_price else 1
    return (
        RATING_WEIGHT * rating / MAX_RATING
        + ACCEPTANCE_WEIGHT * acceptance_rate
        + PRICE_WEIGHT * price_ratio
    )


def _calculate_smoothed_mean(total: int, count: int, prior: float) -> float:
    return (total + PRIOR_COUNT * prior) / (count + PRIOR_COUNT)
