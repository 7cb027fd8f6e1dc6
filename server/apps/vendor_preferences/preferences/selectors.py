from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Avg, Count, OuterRef, Prefetch, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce

from apps.accounts.models import User
from apps.common.permissions import Permission, require_permission
from apps.organisations.models import Organisation
from apps.vendor_preferences.models import VendorPreference
from apps.vendors.models import Vendor


def get_owned_organisation(user: User) -> Organisation:
    require_permission(user, Permission.MANAGE_ORGANISATION)
    assert user.organisation, "MANAGE_ORGANISATION implies an organisation"
    return user.organisation


def get_preferences(*, user: User) -> QuerySet[VendorPreference]:
    preferences = get_owned_organisation(user).vendor_preferences
    return preferences.exclude(location__is_archived=True).select_related("location")


def get_known_vendors(
    organisation: Organisation, *ended_assignment_filters: Q
) -> QuerySet[Vendor]:
    """Return the vendors of the assignments, suggestions and preferences."""
    former_vendors = Vendor.objects.filter(
        *ended_assignment_filters,
        assignments__ended_at__isnull=False,
        assignments__job__organisation=organisation,
    )
    vendor_ids = organisation.jobs.values("vendor").union(
        former_vendors.values("pk"),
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
    own_jobs = organisation.jobs.filter(vendor=OuterRef("pk"))
    figures = own_jobs.values("vendor").annotate(
        job_count=Count("completed_at"), mean_rating=Avg("rating")
    )
    job_groups = (
        own_jobs.values("category__group").order_by("category__group").distinct()
    )
    preferences = get_preferences(user=user).order_by("created_at", "id")
    return (
        get_known_vendors(organisation, Q(assignments__accepted_at__isnull=False))
        .only("name", "normalized_name", "phone", "active")
        .annotate(
            job_count=Coalesce(Subquery(figures.values("job_count")), 0),
            own_rating=Subquery(figures.values("mean_rating")),
            job_category_groups=ArraySubquery(job_groups),
            category_groups=ArraySubquery(offered_groups),
        )
        .prefetch_related(Prefetch("preferences", preferences, "own_preferences"))
    )


def get_offered_groups(vendor: Vendor) -> set[str]:
    return set(vendor.categories.values_list("group", flat=True))
