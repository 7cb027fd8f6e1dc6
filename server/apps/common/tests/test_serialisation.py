from datetime import UTC, date, datetime
from decimal import Decimal
from types import SimpleNamespace
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from django.utils.translation import gettext_lazy
from rest_framework import serializers
from rest_framework.renderers import JSONRenderer

from apps.common.fields import EnumField, MoneyField
from apps.common.renderers import CamelCaseRenderer
from apps.common.roles import Role
from apps.common.serialisation import build_converter, serialise_instance


class NameSerializer(serializers.Serializer):
    name = serializers.CharField()


class UpperCaseSerializer(NameSerializer):
    def to_representation(self, instance):
        return {"name": instance["name"].upper()}


class RowSerializer(serializers.Serializer):
    title = serializers.CharField(source="heading")
    owner_name = serializers.CharField(source="owner.name")
    owner = UpperCaseSerializer()
    vendor = NameSerializer(allow_null=True)
    vendor_name = serializers.CharField(source="vendor.name", allow_null=True)
    members = NameSerializer(many=True)
    language = serializers.SerializerMethodField()

    def get_language(self, row):
        return self.context["language"]


ROW = {
    "heading": "Fryer",
    "owner": {"name": "Ana"},
    "vendor": None,
    "members": [{"name": "Ben", "password": "undeclared"}],
    "password": "undeclared",
}


def render_json(data):
    return CamelCaseRenderer().render(data)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        (serializers.BooleanField(), False),
        (serializers.CharField(), gettext_lazy("Former user")),
        (serializers.DateField(), date(2027, 1, 8)),
        (serializers.DateTimeField(), datetime(2027, 1, 8, 9, 30, 0, 250, UTC)),
        (serializers.DateTimeField(), datetime(2027, 1, 8, tzinfo=ZoneInfo("Japan"))),
        (serializers.DateTimeField(), "2027-01-08T09:30:00Z"),
        (serializers.IntegerField(), 0),
        (serializers.ListField(child=serializers.UUIDField()), [UUID(int=1)]),
        (EnumField(Role), Role.APPROVER),
        (MoneyField(), Decimal("1E+3")),
        (MoneyField(), Decimal("-12.345")),
        (MoneyField(), 0),
    ],
)
def test_value_is_converted_as_by_its_field(field, value):
    converted_value = build_converter(field)(value)

    assert render_json([converted_value]) == JSONRenderer().render(
        [field.to_representation(value)]
    )


@pytest.mark.parametrize("row", [ROW, SimpleNamespace(**ROW)], ids=["dict", "object"])
def test_row_is_converted_as_by_its_serializer(row):
    serializer = RowSerializer([row], many=True, context={"language": "es"})

    assert serialise_instance(serializer) == serializer.data


def test_renderer_converts_nested_keys_but_no_values():
    data = {"line_changes": [{"card_last4": "within_48h"}], "lines.0.unit_price": None}

    assert render_json(data) == (
        b'{"lineChanges":[{"cardLast4":"within_48h"}],"lines.0.unitPrice":null}'
    )
