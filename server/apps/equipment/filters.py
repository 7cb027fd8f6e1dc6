from django.db.models import Q
from rest_framework.fields import CharField, ListField, UUIDField

from apps.common.filters import Filter, FilterSet, VisibleIdFilter
from apps.common.pagination import PageQuerySerializer
from apps.equipment.search import build_equipment_search
from apps.organisations.filters import create_archive_filter
from apps.organisations.models import Location, Organisation

MAX_EQUIPMENT_ID_COUNT = 50


class EquipmentFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "org_id": VisibleIdFilter(Organisation, "location__organisation"),
        "location_id": VisibleIdFilter(Location, "location"),
        "search": Filter(
            CharField(required=False, allow_blank=True, max_length=120),
            build_equipment_search,
        ),
        "include_archived": create_archive_filter(
            Q(is_archived=False, location__is_archived=False)
        ),
    }


class EquipmentWarningsFilterSet(FilterSet):
    filters = {
        "location_id": VisibleIdFilter(Location, "location"),
        "equipment_ids": Filter(
            ListField(
                child=UUIDField(), required=False, max_length=MAX_EQUIPMENT_ID_COUNT
            ),
            "id__in",
        ),
    }
