from django.db.models import QuerySet

from apps.accounts.models import User
from apps.common.filters import FilterValues
from apps.equipment.filters import EquipmentFilterSet
from apps.organisations.models import Equipment


def get_listed_equipment(*, user: User, filters: FilterValues) -> QuerySet[Equipment]:
    return (
        Equipment.objects.restrict(user)
        .filter(EquipmentFilterSet.build_condition(filters, user))
        .select_related("category")
        .defer("category__keywords")
    )
