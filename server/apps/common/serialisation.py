"""Gives an output serializer's result in a fraction of DRF's time.

For every value of every row, DRF resolves the source and reads its settings again.
Here the same fields are inspected once, and common types take a direct conversion.
IDs and times stay objects, which the renderer formats.
"""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from apps.common.fields import EnumField, MoneyField

Converter = Callable[[Any], Any]


def _convert_to_utc(value: datetime | str) -> datetime | str:
    return value if isinstance(value, str) else value.astimezone(UTC)


# By exact class. Any other field keeps its own `to_representation`.
CONVERTERS_BY_FIELD_CLASS: dict[type[serializers.Field], Converter] = {
    serializers.BooleanField: bool,
    serializers.CharField: str,
    serializers.DateTimeField: _convert_to_utc,
    serializers.IntegerField: int,
    serializers.UUIDField: lambda value: value,
    EnumField: str,
    MoneyField: "{:.2f}".format,
}


def serialise_instance(serializer: serializers.BaseSerializer) -> Any:
    """Return the equivalent of `serializer.data`."""
    return build_converter(serializer)(serializer.instance)


def build_converter(field: serializers.Field) -> Converter:
    """Return the equivalent of `field.to_representation`, for a serializer too."""
    if isinstance(field, serializers.ListSerializer | serializers.ListField):
        assert field.child is not None, "a list field has a child"
        convert_item = build_converter(field.child)
        return lambda items: [convert_item(item) for item in items]
    has_default_method = (
        type(field).to_representation is serializers.Serializer.to_representation
    )
    if isinstance(field, serializers.Serializer) and has_default_method:
        return build_fields_converter(field)
    return CONVERTERS_BY_FIELD_CLASS.get(type(field), field.to_representation)


def build_fields_converter(serializer: serializers.Serializer) -> Converter:
    """Return the equivalent of `Serializer.to_representation`, without overrides."""
    steps = [
        (name, field.source, field.get_attribute, build_converter(field))
        for name, field in serializer.fields.items()
        if not field.write_only
    ]

    def convert_object(instance: Any) -> dict[str, Any]:
        columns = instance if isinstance(instance, dict) else vars(instance)
        data = {}
        for name, source, get_attribute, convert_value in steps:
            value = columns[source] if source in columns else get_attribute(instance)
            data[name] = None if value is None else convert_value(value)
        return data

    return convert_object
