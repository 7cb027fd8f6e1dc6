from django.db.models import Q
from rest_framework import serializers

from apps.common.filters import Filter, FilterSet, VisibleIdFilter
from apps.common.pagination import PageQuerySerializer
from apps.common.text import normalize_text
from apps.organisations.models import Organisation


def _build_organisation_search(search: str) -> Q:
    """Match every word of `search` in the name, or in a location's name or address."""
    words = normalize_text(search).split()
    return Q(*(("search_text__contains", word) for word in words))


def create_archive_filter(is_in_use: Q) -> Filter:
    return Filter(
        serializers.BooleanField(default=False),
        lambda include_archived: Q() if include_archived else is_in_use,
    )


class OrganisationFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "search": Filter(
            serializers.CharField(required=False, allow_blank=True, max_length=120),
            _build_organisation_search,
        )
    }


class LocationFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "org_id": VisibleIdFilter(Organisation, "organisation"),
        "include_archived": create_archive_filter(Q(is_archived=False)),
    }
