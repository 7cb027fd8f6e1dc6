from apps.common.fields import EnumField
from apps.common.filters import Filter, FilterSet, VisibleIdFilter
from apps.common.pagination import PageQuerySerializer
from apps.common.roles import Role
from apps.vendors.models import Vendor


class TeamFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "role": Filter(EnumField(Role, required=False), "role"),
        "vendor_id": VisibleIdFilter(Vendor, "vendor"),
    }
