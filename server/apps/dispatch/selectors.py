from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet, Sum

from apps.accounts.models import User
from apps.accounts.selectors import build_office_user_check
from apps.common.money import ZERO
from apps.common.permissions import (
    Permission,
    require_permission,
)
from apps.common.queries import get_by_id
from apps.dispatch.eligibility import (
    build_availability_filter,
    build_coverage_filter,
    get_job_preferences,
)
from apps.dispatch.ranking import Match, rank_matches
from apps.jobs.callbacks import find_callback_repair
from apps.jobs.enums import UNPAID_STATUSES, ReturnReason
from apps.jobs.listing.filters import build_status_filter
from apps.jobs.models import Job
from apps.jobs.pricing.rates import get_applicable_rate
from apps.vendor_preferences.selectors import ApplicablePreferences
from apps.vendors.filters import build_vendor_search
from apps.vendors.models import RateCard, Vendor
from apps.vendors.selectors import (
    build_local_rate_card_filter,
    get_assignable_rate_cards,
)

MAX_MATCH_COUNT = 20


@dataclass(frozen=True)
class JobMatches:
    matches: list[Match]
    is_first_job: bool
    is_tax_rate_set: bool
    unpaid_invoice_count: int
    unpaid_invoice_total: Decimal


def get_job_matches(
    *, user: User, job_id: UUID, search: str = "", all_areas: bool = False
) -> JobMatches:
    require_permission(user, Permission.DISPATCH_JOBS)
    jobs = Job.objects.restrict(user)
    job = get_by_id(jobs.select_related("organisation", "location", "category"), job_id)

    matches = _get_matches(job, search, all_areas=all_areas)

    organisation_jobs = jobs.filter(organisation_id=job.organisation_id)
    earlier_jobs = organisation_jobs.filter(created_at__lt=job.created_at)
    unpaid = organisation_jobs.filter(build_status_filter(UNPAID_STATUSES)).aggregate(
        count=Count("*"), total=Sum("amount", default=ZERO)
    )
    return JobMatches(
        matches=rank_matches(matches)[:MAX_MATCH_COUNT],
        is_first_job=not earlier_jobs.exists(),
        is_tax_rate_set=job.location.is_tax_rate_set,
        unpaid_invoice_count=unpaid["count"],
        unpaid_invoice_total=unpaid["total"],
    )


def _get_matches(job: Job, search: str, *, all_areas: bool) -> list[Match]:
    """Without `all_areas`, list other areas only if no local vendor is available."""
    preferences = get_job_preferences(job)
    callback = find_callback_repair(job)
    callback_vendor_id = callback.vendor_id if callback else None
    rate_cards = get_assignable_rate_cards(
        category_id=job.category_id, currency=job.organisation.currency
    )
    if search:
        vendors = Vendor.objects.filter(build_vendor_search(search))
        rate_cards = rate_cards.filter(vendor__in=vendors)
    if not all_areas:
        local_rate_cards = rate_cards.filter(
            build_coverage_filter(job, preferences) | Q(vendor_id=callback_vendor_id)
        )
        matches = build_matches(
            job, local_rate_cards, preferences, callback_vendor_id=callback_vendor_id
        )
        if any(match.is_available for match in matches):
            return matches
    return build_matches(
        job, rate_cards, preferences, callback_vendor_id=callback_vendor_id
    )


def build_matches(
    job: Job,
    rate_cards: QuerySet[RateCard],
    preferences: ApplicablePreferences,
    *,
    callback_vendor_id: UUID | None,
) -> list[Match]:
    """Return a Match for each of `rate_cards`, except that of the vendor of `job`."""
    rows = rate_cards.values(
        "vendor_id",
        "hourly_rate",
        "after_hours_rate",
        "trip_fee",
        "currency",
        name=F("vendor__name"),
        phone=F("vendor__phone"),
        rating_sum=F("vendor__rating_sum"),
        rating_count=F("vendor__rating_count"),
        accepted_count=F("vendor__accepted_count"),
        unaccepted_count=F("vendor__unaccepted_count"),
        acceptance_seconds_sum=F("vendor__acceptance_seconds_sum"),
        accepts_emergencies=F("vendor__accepts_emergencies"),
        unavailable_until=F("vendor__unavailable_until"),
        insurance_expires_on=F("vendor__insurance_expires_on"),
        is_available=build_availability_filter(job, preferences),
        covers_location=build_coverage_filter(job, preferences),
        is_in_area=build_local_rate_card_filter(job.location.postcode),
        has_users=build_office_user_check(),
    )
    return_reasons = dict.fromkeys(
        job.declined_vendor_ids, ReturnReason.REQUESTED
    ) | dict(
        job.assignments.order_by("created_at").values_list("vendor_id", "end_reason")
    )
    return [
        Match(
            **row,
            applicable_rate=get_applicable_rate(
                hourly_rate=row["hourly_rate"],
                after_hours_rate=row["after_hours_rate"],
                urgency=job.urgency,
                # A change of vendor withdraws any booked visit.
                visit_start=None,
                zone=job.location.zone,
            ),
            is_callback_vendor=row["vendor_id"] == callback_vendor_id,
            is_preferred=preferences.is_preferred(row["vendor_id"]),
            is_location_preference=row["vendor_id"] == preferences.location_vendor_id,
            is_blocked=row["vendor_id"] in preferences.blocked_vendor_ids,
            return_reason=return_reasons.get(row["vendor_id"]),
        )
        for row in rows
        if row["vendor_id"] != job.vendor_id
    ]
