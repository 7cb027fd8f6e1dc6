from dataclasses import dataclass
from decimal import Decimal
from statistics import median
from uuid import UUID

from apps.accounts.selectors import build_office_user_check
from apps.common.money import round_money
from apps.maintenance.tailoring.suggestion import Suggestion
from apps.organisations.models import Location
from apps.vendor_preferences.selectors import build_unblocked_filter
from apps.vendors.models import RateCard
from apps.vendors.selectors import get_local_rate_cards


@dataclass(frozen=True)
class Estimate:
    # One visit before parts and tax. None when no local vendor has rates.
    cost: Decimal | None = None
    vendor_id: UUID | None = None


def price_visit(suggestion: Suggestion, rate_card: RateCard) -> Estimate:
    return Estimate(_compute_cost(suggestion, rate_card), rate_card.vendor_id)


def estimate_visit(
    suggestion: Suggestion, location: Location, category_id: UUID
) -> Estimate:
    """Price a recurring `suggestion` at the best-rated vendor, else at the median."""
    rate_cards = get_local_rate_cards(
        category_id=category_id,
        currency=location.organisation.currency,
        postcode=location.postcode,
    ).filter(build_unblocked_filter(location.organisation_id))
    costs = {
        card: _compute_cost(suggestion, card)
        for card in rate_cards.select_related("vendor").annotate(
            has_users=build_office_user_check()
        )
    }
    if not costs:
        return Estimate()
    if not suggestion.is_recurring:
        return Estimate(round_money(median(costs.values())))
    # A vendor without an office user can't accept the plan's jobs, so it comes last.
    best_card = max(
        costs,
        key=lambda card: (card.has_users, card.vendor.rating, -costs[card], card.id),
    )
    return price_visit(suggestion, best_card)


def _compute_cost(suggestion: Suggestion, rate_card: RateCard) -> Decimal:
    return rate_card.trip_fee + suggestion.labour_hours * rate_card.hourly_rate
