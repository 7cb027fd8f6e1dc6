from datetime import date

from django.db.models import Q

from apps.common.fields import DateInputField
from apps.common.filters import Filter, FilterSet, VisibleIdFilter
from apps.jobs.models.job_indexes import IS_CURRENT
from apps.organisations.models import Location


class SpendingFilterSet(FilterSet):
    filters = {
        "date_from": Filter(DateInputField(required=False), "spent_on__gte"),
        "date_to": Filter(DateInputField(required=False), "spent_on__lte"),
        "location_id": VisibleIdFilter(Location, "location"),
    }


def _build_accrued_filter(last_day: date) -> Q:
    is_unapproved = Q(IS_CURRENT, spent_on=None) | Q(spent_on__gt=last_day)
    return is_unapproved & Q(finished_on__lte=last_day)


class AccrualFilterSet(FilterSet):
    filters = {
        "date_to": Filter(DateInputField(), _build_accrued_filter),
        "location_id": VisibleIdFilter(Location, "location"),
    }
