from typing import TYPE_CHECKING
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, IntegerField, OuterRef, Q, QuerySet, Subquery

from apps.common.filters import FilterValues
from apps.common.postcodes import get_covering_area_postcodes
from apps.vendors.filters import RateCardFilterSet, VendorFilterSet
from apps.vendors.models import RateCard, Vendor

if TYPE_CHECKING:
    from apps.accounts.models import User


def get_vendor_profiles(*, user: "User", filters: FilterValues) -> QuerySet[Vendor]:
    """Return the vendors visible to `user`, with `category_ids` and `user_count`."""
    vendors = Vendor.objects.restrict(user).filter(
        VendorFilterSet.build_condition(filters, user)
    )
    category_links = Vendor.categories.through.objects.filter(vendor=OuterRef("pk"))
    # A subquery, since a GROUP BY here would count every vendor's users for each page.
    user_count = Vendor.objects.filter(pk=OuterRef("pk"), users__is_active=True).values(
        count=Func("pk", function="COUNT", output_field=IntegerField())
    )
    return vendors.annotate(
        category_ids=ArraySubquery(category_links.values("servicecategory")),
        user_count=Subquery(user_count),
    )


def get_listed_rate_cards(*, user: "User", filters: FilterValues) -> QuerySet[RateCard]:
    rate_cards = RateCard.objects.restrict(user)
    return rate_cards.filter(RateCardFilterSet.build_condition(filters, user))


def get_assignable_rate_cards(
    *, category_id: UUID, currency: str
) -> QuerySet[RateCard]:
    """Return each assignable vendor's rate card for `category_id` and `currency`."""
    return RateCard.objects.filter(
        vendor__active=True, category_id=category_id, currency=currency
    )


def get_local_rate_cards(
    *, category_id: UUID, currency: str, postcode: str
) -> QuerySet[RateCard]:
    """Return the assignable rate cards of the vendors that serve `postcode`."""
    rate_cards = get_assignable_rate_cards(category_id=category_id, currency=currency)
    return rate_cards.filter(build_local_rate_card_filter(postcode))


def build_local_rate_card_filter(postcode: str) -> Q:
    area_postcodes = get_covering_area_postcodes(postcode)
    return Q(vendor__service_area_postcodes__overlap=area_postcodes)
