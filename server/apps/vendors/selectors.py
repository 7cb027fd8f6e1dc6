from typing import TYPE_CHECKING
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, IntegerField, OuterRef, Q, QuerySet, Subquery

from apps.common.postcodes import get_covering_area_postcodes
from apps.common.queries import get_by_id
from apps.common.text import normalize_text
from apps.vendors.models import RateCard, Vendor

if TYPE_CHECKING:
    from apps.accounts.models import User


def get_vendor_profiles(
    *, user: "User", search: str = "", active: bool | None = None
) -> QuerySet[Vendor]:
    """Return the vendors visible to `user`, with `category_ids` and `user_count`."""
    vendors = Vendor.objects.restrict(user).filter(build_vendor_search(search))
    if active is not None:
        vendors = vendors.filter(active=active)
    category_links = Vendor.categories.through.objects.filter(vendor=OuterRef("pk"))
    # A subquery, since a GROUP BY here would count every vendor's users for each page.
    user_count = Vendor.objects.filter(pk=OuterRef("pk"), users__is_active=True).values(
        count=Func("pk", function="COUNT", output_field=IntegerField())
    )
    return vendors.annotate(
        category_ids=ArraySubquery(category_links.values("servicecategory")),
        user_count=Subquery(user_count),
    )


def build_vendor_search(search: str) -> Q:
    """Match a vendor by every word of `search` in its name, or by a postcode."""
    words = normalize_text(search).split()
    if not words:
        return Q()
    has_every_word = Q(*(("normalised_name__contains", word) for word in words))
    return has_every_word | Q(
        service_area_postcodes__overlap=get_covering_area_postcodes(search)
    )


def get_listed_rate_cards(
    *, user: "User", vendor_id: UUID | None
) -> QuerySet[RateCard]:
    rate_cards = RateCard.objects.restrict(user)
    if vendor_id:
        vendor = get_by_id(Vendor.objects.restrict(user), vendor_id)
        return rate_cards.filter(vendor=vendor)
    return rate_cards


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
