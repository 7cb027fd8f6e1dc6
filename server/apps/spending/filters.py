from apps.common.fields import DateInputField
from apps.common.filters import Filter, FilterSet, VisibleIdFilter
from apps.organisations.models import Location


class SpendingFilterSet(FilterSet):
    filters = {
        "date_from": Filter(DateInputField(required=False), "spent_on__gte"),
        "date_to": Filter(DateInputField(required=False), "spent_on__lte"),
        "location_id": VisibleIdFilter(Location, "location"),
    }
