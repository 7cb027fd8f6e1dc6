from datetime import date

from django.utils import timezone
from django.utils.translation import gettext as _

from apps.common.errors import ConflictError
from apps.common.queries import save_changes
from apps.maintenance.enums import RecommendationStatus
from apps.maintenance.models import Recommendation


def require_status(
    recommendation: Recommendation, *statuses: RecommendationStatus
) -> None:
    if recommendation.status == RecommendationStatus.WITHDRAWN:
        raise ConflictError("wrong_status", _("This recommendation no longer applies."))
    if recommendation.status not in statuses:
        raise ConflictError(
            "wrong_status", _("Someone has already acted on this recommendation.")
        )


def set_status(
    recommendation: Recommendation,
    status: RecommendationStatus,
    *,
    snooze_until: date | None = None,
) -> None:
    save_changes(
        recommendation,
        {
            "status": status,
            "snooze_until": snooze_until,
            "status_changed_at": timezone.now(),
        },
    )
