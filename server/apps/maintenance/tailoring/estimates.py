from dataclasses import dataclass
from decimal import Decimal
from statistics import median
from uuid import UUID

from django.db.models import Exists, OuterRef

from apps.accounts.models import User
from apps.common.money import round_money
from apps.maintenance.tailoring.suggestion import Suggestion
from apps.organisations.models import Location
from apps.vendors.models import Vendor
from apps.vendors.selectors import get_local_rate_cards


@dataclass(frozen=True)
class Estimate:
    # One visit before parts and tax. None when no local vendor has rates.
    cost: Decimal | None = None
    vendor: Vendor | None = None


def estimate_visit(
    suggestion: Suggestion, location: Location, category_id: UUID
) -> Estimate:
    """Price a recurring `suggestion` at the best-rated vendor, else at the median."""
    rate_cards = get_local_rate_cards(
        category_id=category_id,
        currency=location.organisation.currency,
        postcode=location.postcode,
    )
    active_users = User.objects.filter(vendor=OuterRef("vendor"), is_active=True)
    costs = {
        card: card.trip_fee + suggestion.labour_hours * card.hourly_rate
        for card in rate_cards.select_related("vendor").annotate(
            has_users=Exists(active_users)
        )
    }
    if not costs:
        return Estimate()
    if not suggestion.is_recurring:
        return Estimate(round_money(median(costs.values())))
    # A vendor without users can't accept the plan's jobs, so it comes last.
    best_card = max(
        costs,
        key=lambda card: (card.has_users, card.vendor.rating, -costs[card], card.id),
    )
    return Estimate(costs[best_card], best_card.vendor)
