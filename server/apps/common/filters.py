"""List filters, each declared once with its query parameter and its condition.

django-filter validates with Django's forms, which ignore an invalid boolean and accept
ambiguous dates. These filters use the API's own serializer fields.
"""

from collections.abc import Callable, Mapping
from copy import deepcopy
from typing import TYPE_CHECKING, Any, ClassVar

from django.db.models import Q
from rest_framework import serializers

from apps.common.queries import get_by_id

if TYPE_CHECKING:
    from apps.accounts.models import User

# Validated query parameters by name, as `parse_query` returns them.
FilterValues = Mapping[str, Any]


class Filter:
    """`lookup` is an ORM lookup, or a function from `field`'s value to a condition."""

    def __init__(
        self, field: serializers.Field, lookup: str | Callable[[Any], Q]
    ) -> None:
        self.field = field
        self.lookup = lookup

    def build_condition(self, value: Any, user: "User") -> Q:
        """Match `value`, or every row if it is None."""
        if value is None:
            return Q()
        return self.lookup(value) if callable(self.lookup) else Q((self.lookup, value))


class VisibleIdFilter(Filter):
    """Filters by an ID of `model`. Raises NotFoundError if the user cannot see it."""

    def __init__(self, model: type[Any], lookup: str | Callable[[Any], Q]) -> None:
        super().__init__(serializers.UUIDField(required=False), lookup)
        self.model = model

    def build_condition(self, value: Any, user: "User") -> Q:
        if value is not None:
            get_by_id(self.model.objects.restrict(user).only("pk"), value)
        return super().build_condition(value, user)


class FilterSet(serializers.Serializer):
    """A query serializer that has a field for each of its `filters`."""

    filters: ClassVar[Mapping[str, Filter]]

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {name: deepcopy(item.field) for name, item in self.filters.items()}
        return fields | super().get_fields()

    @classmethod
    def build_condition(cls, values: FilterValues, user: "User") -> Q:
        condition = Q()
        for name, item in cls.filters.items():
            condition &= item.build_condition(values.get(name), user)
        return condition
