from django.db.models import Q
from rest_framework import serializers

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


def _build_user_search(search: str) -> Q:
    return (
        Q(email__icontains=search)
        | Q(name__icontains=search)
        | Q(organisation__name__icontains=search)
    )


class UnverifiedUserFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "search": Filter(
            serializers.CharField(required=False, allow_blank=True, max_length=254),
            _build_user_search,
        )
    }
