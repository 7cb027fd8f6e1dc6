from django.contrib.postgres.aggregates import ArrayAgg
from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import (
    Avg,
    Count,
    FilteredRelation,
    OuterRef,
    Prefetch,
    Q,
    QuerySet,
)

from apps.accounts.models import User
from apps.common.permissions import Permission, require_permission
from apps.organisations.models import Organisation
from apps.vendor_preferences.models import VendorPreference
from apps.vendors.models import Vendor

_IS_ACCEPTED_OR_CURRENT = Q(assignments__accepted_at__isnull=False) | Q(
    assignments__ended_at=None
)


def get_owned_organisation(user: User) -> Organisation:
    require_permission(user, Permission.MANAGE_ORGANISATION)
    assert user.organisation, "MANAGE_ORGANISATION implies an organisation"
    return user.organisation


def get_preferences(*, user: User) -> QuerySet[VendorPreference]:
    preferences = get_owned_organisation(user).vendor_preferences
    return preferences.exclude(location__is_archived=True).select_related("location")


def get_known_vendors(
    organisation: Organisation, *assignment_filters: Q
) -> QuerySet[Vendor]:
    """Return the vendors of the assignments, suggestions and preferences."""
    jobs = organisation.jobs.filter(*assignment_filters)
    vendor_ids = jobs.values("assignments__vendor").union(
        organisation.vendor_suggestions.values("vendor"),
        organisation.vendor_preferences.values("vendor"),
    )
    return Vendor.objects.filter(pk__in=vendor_ids)


def get_organisation_vendors(*, user: User) -> QuerySet[Vendor]:
    """Return the known vendors with their figures, except any that never accepted."""
    organisation = get_owned_organisation(user)
    offered_groups = (
        Vendor.categories.through.objects.filter(vendor=OuterRef("pk"))
        .values("servicecategory__group")
        .order_by("servicecategory__group")
        .distinct()
    )
    preferences = get_preferences(user=user).order_by("created_at", "id")
    return (
        get_known_vendors(organisation, _IS_ACCEPTED_OR_CURRENT)
        .only("name", "normalized_name", "phone", "active")
        .annotate(
            own_jobs=FilteredRelation(
                "jobs", condition=Q(jobs__organisation=organisation)
            ),
            job_count=Count("own_jobs", filter=Q(own_jobs__completed_at__isnull=False)),
            own_rating=Avg("own_jobs__rating"),
            job_category_groups=ArrayAgg(
                "own_jobs__category__group",
                filter=Q(own_jobs__isnull=False),
                distinct=True,
                default=[],
            ),
            category_groups=ArraySubquery(offered_groups),
        )
        .prefetch_related(Prefetch("preferences", preferences, "own_preferences"))
    )


def get_offered_groups(vendor: Vendor) -> set[str]:
    return set(vendor.categories.values_list("group", flat=True))
