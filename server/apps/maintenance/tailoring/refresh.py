"""Synchronizes drafts and undecided recommendations with each location's facts."""

from django.db import transaction
from django.db.models import Exists, OuterRef

from apps.accounts.models import User
from apps.common.failures import isolate_failure
from apps.common.queries import save_changes
from apps.maintenance.enums import UNDECIDED_STATUSES, RecommendationStatus
from apps.maintenance.events import broadcast_change
from apps.maintenance.history import IS_OPEN_JOB
from apps.maintenance.models import Recommendation
from apps.maintenance.plans.uniqueness import get_equivalent_plans
from apps.maintenance.recommendations.statuses import set_status
from apps.maintenance.selectors import find_vendor_rate_card, lock_location
from apps.maintenance.tailoring.drafts import create_draft, needs_draft
from apps.maintenance.tailoring.proposals import Proposal, build_proposals
from apps.organisations.models import Location

# A coordinator's edits of these fields hold for only one rule, or only one vendor.
RULE_SPECIFIC_FIELDS = {"reasons", "every_days"}
VENDOR_SPECIFIC_FIELDS = {"vendor_id", "est_cost"}


def refresh_all_recommendations() -> None:
    members = User.objects.filter(organisation=OuterRef("organisation"), is_active=True)
    locations = Location.objects.filter(Exists(members), is_archived=False)
    for location in locations.select_related("organisation"):
        with isolate_failure("Refresh failed for location %s", location.id):
            refresh_recommendations(location=location)


@transaction.atomic
def refresh_recommendations(*, location: Location) -> None:
    """Update or remove what is recommended for `location`, and create new drafts."""
    lock_location(location.id)
    recommendations = list(location.recommendations.select_for_update())
    proposals = build_proposals(location)
    open_jobs = location.jobs.filter(IS_OPEN_JOB, category__in=proposals)
    requested_ids = set(open_jobs.values_list("category", flat=True))
    # An open job may yet be cancelled, so it withdraws nothing that is published.
    unrequested_proposals = {
        category_id: proposal
        for category_id, proposal in proposals.items()
        if category_id not in requested_ids
    }
    for recommendation in recommendations.copy():
        category_id = recommendation.category_id
        if recommendation.status == RecommendationStatus.DRAFT:
            proposal = unrequested_proposals.get(category_id)
            if not _apply_proposal(recommendation, proposal):
                recommendations.remove(recommendation)
                recommendation.delete()
        elif recommendation.status in UNDECIDED_STATUSES:
            _refresh_published(recommendation, proposals.get(category_id))
    for proposal in unrequested_proposals.values():
        if needs_draft(proposal, recommendations):
            create_draft(proposal)


def _refresh_published(
    recommendation: Recommendation, proposal: Proposal | None
) -> None:
    is_applicable = _apply_proposal(recommendation, proposal)
    if not is_applicable or not _is_acceptable(recommendation):
        set_status(recommendation, RecommendationStatus.WITHDRAWN)
        broadcast_change(recommendation.location)


def _apply_proposal(recommendation: Recommendation, proposal: Proposal | None) -> bool:
    """Update `recommendation` from `proposal`, and return whether it still applies."""
    if recommendation.equipment and recommendation.equipment.is_archived:
        return False
    rate_card = find_vendor_rate_card(recommendation)
    is_vendor_unassignable = recommendation.vendor_id is not None and rate_card is None
    if not recommendation.rule_key:
        # A one-off is matched to a vendor like any request.
        return not (recommendation.every_days and is_vendor_unassignable)
    if proposal is None:
        return False

    edited_fields = set(recommendation.edited_fields)
    is_new_rule = proposal.rule.key != recommendation.rule_key
    if is_new_rule and edited_fields & RULE_SPECIFIC_FIELDS:
        return False
    if is_vendor_unassignable:
        edited_fields -= VENDOR_SPECIFIC_FIELDS

    is_published = recommendation.status != RecommendationStatus.DRAFT
    keeps_vendor = is_published or edited_fields & VENDOR_SPECIFIC_FIELDS
    values = proposal.build_values(rate_card if keeps_vendor else None)
    changes = {
        name: value
        for name, value in values.items()
        if name not in edited_fields and value != getattr(recommendation, name)
    }
    if changes:
        save_changes(recommendation, changes | {"edited_fields": sorted(edited_fields)})
        if is_published:
            broadcast_change(recommendation.location)
    return True


def _is_acceptable(recommendation: Recommendation) -> bool:
    if recommendation.est_cost is None:
        return False
    if recommendation.every_days is None:
        return True
    has_vendor = recommendation.vendor_id is not None
    return has_vendor and not get_equivalent_plans(recommendation).exists()
