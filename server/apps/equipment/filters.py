from django.db.models import Q

from apps.common.filters import FilterSet, VisibleIdFilter
from apps.common.pagination import PageQuerySerializer
from apps.organisations.filters import create_archive_filter
from apps.organisations.models import Location, Organisation


class EquipmentFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "org_id": VisibleIdFilter(Organisation, "location__organisation"),
        "location_id": VisibleIdFilter(Location, "location"),
        "include_archived": create_archive_filter(
            Q(is_archived=False, location__is_archived=False)
        ),
    }


class EquipmentWarningsFilterSet(FilterSet):
    filters = {"location_id": VisibleIdFilter(Location, "location")}
