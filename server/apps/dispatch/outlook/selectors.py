"""What a restaurant can expect of dispatch: whether a vendor comes, and its price."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import models
from django.db.models import F, Max, Min, Q, QuerySet

from apps.accounts.models import User
from apps.catalog.models import ServiceCategory
from apps.catalog.selectors import get_categories
from apps.common.money import round_money
from apps.common.permissions import Permission, require_permission
from apps.common.postcodes import get_covering_area_postcodes
from apps.common.queries import get_by_id
from apps.dispatch.engine.evaluation import evaluate_rules
from apps.dispatch.rules.services import get_delay_minutes_by_urgency
from apps.jobs.enums import DispatchHoldReason, JobStatus
from apps.jobs.models import Job
from apps.organisations.models import Location, Organisation
from apps.organisations.selectors import get_location, get_own_organisation
from apps.vendor_preferences.selectors import (
    build_unblocked_filter,
    get_applicable_preferences,
)
from apps.vendors.models import RateCard, Vendor
from apps.vendors.selectors import (
    build_local_rate_card_filter,
    get_assignable_rate_cards,
)


class DispatchOutcome(models.TextChoices):
    """Who will choose the vendor of a queued job."""

    RULE = "rule"
    # A rule, once the caller verifies their e-mail address.
    VERIFICATION_REQUIRED = "verification_required"
    COORDINATOR = "coordinator"
    # A coordinator, who must look outside the area.
    NO_LOCAL_VENDOR = "no_local_vendor"


@dataclass(frozen=True)
class CallOutEstimate:
    lowest_total: Decimal | None
    highest_total: Decimal | None


def predict_dispatch_outcome(*, user: User, job_id: UUID) -> DispatchOutcome | None:
    """Return None if `job_id` is not in the queue."""
    require_permission(user, Permission.REQUEST_WORK)
    jobs = Job.objects.restrict(user)
    job = get_by_id(jobs.select_related("organisation", "location", "category"), job_id)
    if job.status != JobStatus.SUBMITTED:
        return None
    if not job.claimed_by_id:
        evaluation = evaluate_rules(job, get_delay_minutes_by_urgency()[job.urgency])
        if evaluation.is_assignable:
            return DispatchOutcome.RULE
        if (
            evaluation.candidates
            and evaluation.hold_reason == DispatchHoldReason.EMAIL_UNVERIFIED
            and user.has_permission(Permission.MANAGE_ORGANISATION)
        ):
            return DispatchOutcome.VERIFICATION_REQUIRED
    if _has_vendor(job.organisation, job.location, job.category):
        return DispatchOutcome.COORDINATOR
    return DispatchOutcome.NO_LOCAL_VENDOR


def is_location_served(*, user: User, location_id: UUID, category_id: UUID) -> bool:
    require_permission(user, Permission.REQUEST_WORK)
    location = get_location(user=user, location_id=location_id)
    category = get_by_id(get_categories(), category_id)
    return _has_vendor(location.organisation, location, category)


def estimate_night_call_out(*, user: User) -> CallOutEstimate:
    """Price the trip fee and one after-hours hour at the locations of `user`."""
    require_permission(user, Permission.MANAGE_ORGANISATION)
    organisation = get_own_organisation(user=user)
    locations = list(organisation.locations.filter(is_archived=False))
    rate_cards = _get_emergency_rate_cards(organisation, locations)
    tax_rates_by_labour_setting = defaultdict(list)
    for location in locations:
        tax_rates_by_labour_setting[location.is_labour_taxed].append(location.tax_rate)

    subtotal = F("trip_fee") + F("after_hours_rate")
    totals: list[Decimal] = []
    for is_labour_taxed, tax_rates in tax_rates_by_labour_setting.items():
        taxable_amount = subtotal if is_labour_taxed else F("trip_fee")
        bounds = rate_cards.aggregate(
            lowest=Min(subtotal + taxable_amount * min(tax_rates)),
            highest=Max(subtotal + taxable_amount * max(tax_rates)),
        )
        totals += [round_money(total) for total in bounds.values() if total is not None]
    return CallOutEstimate(
        lowest_total=min(totals, default=None), highest_total=max(totals, default=None)
    )


def _has_vendor(
    organisation: Organisation, location: Location, category: ServiceCategory
) -> bool:
    """Return whether a local or preferred vendor, not blocked, offers `category`."""
    preferences = get_applicable_preferences(
        organisation_id=organisation.id,
        location_id=location.id,
        category_group=category.group,
    )
    preferred_ids = [preferences.location_vendor_id, preferences.organisation_vendor_id]
    is_local = build_local_rate_card_filter(location.postcode)
    return (
        get_assignable_rate_cards(
            category_id=category.id, currency=organisation.currency
        )
        .filter(is_local | Q(vendor__in=preferred_ids))
        .exclude(vendor__in=preferences.blocked_vendor_ids)
        .exists()
    )


def _get_emergency_rate_cards(
    organisation: Organisation, locations: list[Location]
) -> QuerySet[RateCard]:
    area_postcodes = {
        area_postcode
        for location in locations
        for area_postcode in get_covering_area_postcodes(location.postcode)
    }
    vendors = Vendor.objects.filter(
        active=True,
        accepts_emergencies=True,
        service_area_postcodes__overlap=list(area_postcodes),
    )
    return RateCard.objects.filter(
        build_unblocked_filter(organisation.id),
        currency=organisation.currency,
        category__is_repair=True,
        # PostgreSQL overestimates the overlap, so a join would read every rate card.
        vendor__in=list(vendors.values_list("id", flat=True)),
    )
