"""Optimistic concurrency: an edit names the values that its user saw."""

from collections.abc import Mapping
from dataclasses import asdict, is_dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from types import MappingProxyType
from typing import Any, TypedDict
from uuid import UUID

from django.utils.translation import gettext as _
from djangorestframework_camel_case.util import camelize
from rest_framework import serializers
from rest_framework.fields import empty
from rest_framework.request import Request

from apps.common.errors import ConflictError, InvalidFieldError
from apps.common.requests import parse_body

# JSON values by field name.
ExpectedValues = Mapping[str, Any]

NO_EXPECTED_VALUES: ExpectedValues = MappingProxyType({})


class Edit(TypedDict):
    changes: dict[str, Any]
    expected_values: ExpectedValues


class ExpectedValuesField(serializers.DictField):
    """An object whose keys are among `field_names`.

    Its values are not validated, since a stored value may predate a validation rule.
    """

    def __init__(self, *field_names: str) -> None:
        self.field_names = field_names
        keys = ", ".join(f"`{key}`" for key in camelize(dict.fromkeys(field_names)))
        super().__init__(
            required=False, help_text=f"The values that the user saw, of any of {keys}."
        )

    def validate_empty_values(self, data: Any) -> tuple[bool, Any]:
        """Treat null as omitted, also in a body whose parser preserves nulls."""
        return super().validate_empty_values(empty if data is None else data)

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        values = super().to_internal_value(data)
        if values.keys() - self.field_names:
            raise serializers.ValidationError(
                _("Name only the fields that this request can compare.")
            )
        return values


@cache
def build_edit_serializer(
    serializer_class: type[serializers.Serializer],
) -> type[serializers.Serializer]:
    """Return `serializer_class` with `expected_values` for its stored fields."""
    fields = serializer_class().fields.items()
    field = ExpectedValuesField(*(name for name, item in fields if not item.write_only))
    return type(
        serializer_class.__name__, (serializer_class,), {"expected_values": field}
    )


def parse_edit(
    request: Request, serializer_class: type[serializers.Serializer]
) -> Edit:
    """Return the body of a PATCH as the keyword arguments of its service."""
    changes = parse_body(request, build_edit_serializer(serializer_class))
    expected_values = changes.pop("expected_values", NO_EXPECTED_VALUES)
    return {"changes": changes, "expected_values": expected_values}


def require_expected_values(
    record: object,
    expected_values: ExpectedValues,
    changes: Mapping[str, Any] = MappingProxyType({}),
    **current_values: Any,
) -> None:
    """Raise a ConflictError unless the locked `record` has `expected_values`.

    `current_values` supplies the fields that are not attributes of `record`. A field
    that already has its value in `changes` is no conflict, so a retry succeeds.
    """
    conflicting_names = []
    for name, expected in expected_values.items():
        current = (
            current_values[name] if name in current_values else getattr(record, name)
        )
        is_applied = name in changes and _is_match(current, changes[name])
        if not is_applied and not _is_match(current, expected):
            conflicting_names.append(name)
    if conflicting_names:
        raise ConflictError(
            "edit_conflict",
            _("Someone changed this while you had it open. Check it and try again."),
            fields=dict.fromkeys(conflicting_names, _("Someone changed this.")),
        )


def require_fields(changes: Mapping[str, Any], *field_names: str) -> None:
    """Raise a field error unless `changes`, which create a row, have `field_names`."""
    for name in field_names:
        if name not in changes:
            message = serializers.Field.default_error_messages["required"]
            raise InvalidFieldError(name, message)


def _is_match(current: Any, value: Any) -> bool:
    """Return whether `value`, as JSON or as parsed, represents `current`.

    A list's order is ignored, and an object may omit keys.
    """
    if current == value:
        return True
    if is_dataclass(current) and not isinstance(current, type):
        current = asdict(current)
    match current, value:
        case list(), list():
            return len(current) == len(value) and all(
                any(_is_match(item, other) for other in value) for item in current
            )
        case dict(), dict():
            return all(_is_match(current.get(key), value[key]) for key in value)
    try:
        return current == _parse_like(current, value)
    except (ValueError, ArithmeticError):
        return False


def _parse_like(current: Any, value: Any) -> Any:
    """Convert `value` to the type of `current`, so that "100" equals "100.00"."""
    match current:
        case Decimal() | UUID():
            return type(current)(str(value))
        case datetime() | date():
            return type(current).fromisoformat(str(value))
    return value
