from collections.abc import Iterable, Mapping
from typing import Any, TypeVar
from uuid import UUID

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import Case, Lookup, Model, Q, QuerySet, When
from django.db.models.sql.compiler import SQLCompiler
from django.utils.translation import gettext as _

from apps.common.errors import InvalidFieldError, NotFoundError

ModelT = TypeVar("ModelT", bound=Model)
RowT = TypeVar("RowT")


class EqualsAny(Lookup):
    """An `__in` with one array parameter, which compiles faster for many values."""

    prepare_rhs = False

    def as_sql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, tuple[Any, ...]]:
        column, parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s)", (*parameters, list(self.rhs))


def get_by_id(queryset: QuerySet[Any, RowT], object_id: UUID) -> RowT:
    """Return the row of `queryset` with `object_id`, or raise NotFoundError."""
    # `first()` would add an ORDER BY, which is slow to compile for many columns.
    instance = next(iter(queryset.filter(pk=object_id)), None)
    if instance is None:
        raise NotFoundError
    return instance


def get_row_by_id(rows: Iterable[ModelT], row_id: UUID) -> ModelT:
    """Return the item of the loaded `rows` with `row_id`, or raise NotFoundError."""
    for row in rows:
        if row.pk == row_id:
            return row
    raise NotFoundError


def build_residual_filter(condition: Q) -> Q:
    """Match `condition`, but only test it on the rows that other conditions find.

    PostgreSQL can neither estimate it nor use an index for it. That helps where it
    correlates with the other conditions, which PostgreSQL takes to be independent.
    """
    return Q(Case(When(condition, then=True), default=False)) if condition else Q()


def save_changes(instance: ModelT, changes: Mapping[str, Any]) -> ModelT:
    """Set the fields in `changes` and write only their columns."""
    for field_name, value in changes.items():
        setattr(instance, field_name, value)
    instance.save(update_fields=list(changes))
    return instance


def require_unchanged(
    instance: Model, changes: Mapping[str, Any], *field_names: str
) -> None:
    """Raise a field error if `changes` alters any of the immutable `field_names`."""
    for name in field_names:
        if name in changes and changes[name] != getattr(instance, name):
            raise InvalidFieldError(
                name, _("This can't be changed. Add a new record instead.")
            )
