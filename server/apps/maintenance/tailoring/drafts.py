from collections.abc import Sequence
from datetime import timedelta

from django.utils import timezone

from apps.maintenance.enums import EDITABLE_STATUSES, RecommendationStatus
from apps.maintenance.filters import IS_DRAFT
from apps.maintenance.models import Recommendation
from apps.maintenance.tailoring.proposals import Proposal
from apps.organisations.models import Organisation

REJECTED_STATUSES = (RecommendationStatus.DISMISSED, RecommendationStatus.DISCARDED)


def needs_draft(proposal: Proposal, recommendations: Sequence[Recommendation]) -> bool:
    """Return False if `proposal` is recommended or was rejected within its interval."""
    cutoff = timezone.now() - timedelta(days=proposal.rule.every_days)
    return not any(
        other.status in EDITABLE_STATUSES
        or other.is_request_pending
        or (other.status in REJECTED_STATUSES and other.status_changed_at > cutoff)
        for other in recommendations
        if other.category_id == proposal.category_id
    )


def create_draft(proposal: Proposal) -> None:
    Recommendation.objects.create(
        location=proposal.location,
        category_id=proposal.category_id,
        status=RecommendationStatus.DRAFT,
        **proposal.build_values(),
    )


def delete_drafts(*, organisation: Organisation) -> None:
    Recommendation.objects.filter(
        IS_DRAFT, location__organisation=organisation
    ).delete()
