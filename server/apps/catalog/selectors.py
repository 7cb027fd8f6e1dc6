from django.db.models import QuerySet

from apps.catalog.models import ServiceCategory


def get_categories() -> QuerySet[ServiceCategory]:
    """Return every category, including archived ones, which past jobs reference."""
    return ServiceCategory.objects.all()


def get_active_categories() -> QuerySet[ServiceCategory]:
    return get_categories().filter(active=True)
