from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from rest_framework import serializers

from apps.common.filters import Filter, FilterSet, VisibleIdFilter
from apps.common.pagination import PageQuerySerializer
from apps.common.postcodes import get_covering_area_postcodes
from apps.common.text import normalize_text
from apps.vendors.models import RateCard, Vendor


def build_vendor_search(search: str) -> Q:
    """Match a vendor by every word of `search` in its name, or by a postcode."""
    words = normalize_text(search).split()
    if not words:
        return Q()
    has_every_word = Q(*(("normalized_name__contains", word) for word in words))
    return has_every_word | Q(
        service_area_postcodes__overlap=get_covering_area_postcodes(search)
    )


def _build_replacement_filter(vendor_id: UUID) -> Q:
    """Match the other vendors that have rates for a category of `vendor_id`."""
    rate_cards = RateCard.objects.filter(
        vendor=OuterRef("pk"),
        category__in=Vendor.objects.filter(pk=vendor_id).values("categories"),
    )
    return Q(Exists(rate_cards)) & ~Q(pk=vendor_id)


class VendorFilterSet(FilterSet, PageQuerySerializer):
    filters = {
        "search": Filter(
            serializers.CharField(max_length=120, allow_blank=True, default=""),
            build_vendor_search,
        ),
        "active": Filter(
            serializers.BooleanField(allow_null=True, default=None), "active"
        ),
        "can_replace_id": VisibleIdFilter(Vendor, _build_replacement_filter),
    }


class RateCardFilterSet(FilterSet, PageQuerySerializer):
    filters = {"vendor_id": VisibleIdFilter(Vendor, "vendor")}
