from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.fields import BooleanField, UUIDField

from apps.common.errors import InvalidFieldError
from apps.common.fields import DateTimeInputField
from apps.common.filters import Filter, FilterSet, FilterValues
from apps.jobs.models.appointment import IS_UNFINISHED_VISIT

# Finished visits are sorted after they are read, so their count must be bounded.
MAX_FINISHED_PERIOD = timedelta(days=31)


def _build_technician_filter(technician_id: UUID | None) -> Q:
    return Q(finished_at=None, job__technician=technician_id) | Q(
        finished_at__isnull=False, technician=technician_id
    )


def _build_has_technician_filter(has_technician: bool) -> Q:
    is_unassigned = _build_technician_filter(None)
    return ~is_unassigned if has_technician else is_unassigned


class VisitFilterSet(FilterSet):
    filters = {
        "location_id": Filter(UUIDField(required=False), "job__location"),
        "technician_id": Filter(UUIDField(required=False), _build_technician_filter),
        "has_technician": Filter(
            BooleanField(required=False, allow_null=True), _build_has_technician_filter
        ),
    }

    # `build_period_filter` applies these three together.
    period_start = DateTimeInputField(
        required=False, help_text="Excludes the unfinished visits that end before it."
    )
    period_end = DateTimeInputField(
        required=False,
        help_text="Excludes the visits that start, or were finished, from then on.",
    )
    finished_since = DateTimeInputField(
        required=False,
        help_text="Adds the visits finished from then until `periodEnd`, for up to "
        "31 days.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        now = timezone.now()
        since, until = (
            attrs.get("finished_since"),
            min(attrs.get("period_end", now), now),
        )
        if since and until - since > MAX_FINISHED_PERIOD:
            raise InvalidFieldError(
                "finished_since", _("List finished visits for 31 days at most.")
            )
        return attrs


def build_period_filter(filters: FilterValues) -> Q:
    """Match unfinished and finished visits separately, so each uses its own index."""
    is_unfinished_match, is_finished_match = IS_UNFINISHED_VISIT, Q()
    if start := filters.get("period_start"):
        ends_after_start = Q(end__gt=start)
        if start <= timezone.now():
            # A started visit lasts until now, whatever its booked end.
            ends_after_start |= Q(started_at__isnull=False)
        is_unfinished_match &= ends_after_start
    if end := filters.get("period_end"):
        is_unfinished_match &= Q(start__lt=end) | Q(started_at__lt=end)
        is_finished_match &= Q(finished_at__lt=end)
    if since := filters.get("finished_since"):
        return is_unfinished_match | (is_finished_match & Q(finished_at__gte=since))
    return is_unfinished_match
