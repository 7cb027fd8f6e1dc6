from rest_framework import serializers

from apps.common.edits import ExpectedValuesField
from apps.common.fields import EnumField
from apps.maintenance.enums import (
    CookingFuel,
    CookingVolume,
    GreaseTrap,
    RuleKey,
    WaterHardness,
)
from apps.maintenance.fields import IntervalInputField


class KitchenAnswersSerializer(serializers.Serializer):
    cooking_volume = EnumField(CookingVolume)
    cooking_fuel = EnumField(CookingFuel)
    has_hood = serializers.BooleanField()
    grease_trap = EnumField(GreaseTrap)
    water_hardness = EnumField(WaterHardness)


class KitchenAnswersInputSerializer(KitchenAnswersSerializer):
    """An omitted answer stays as it is. The first save needs every answer."""

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return {**fields, "expected_values": ExpectedValuesField(*fields)}


class KitchenProfileSerializer(serializers.Serializer):
    answers = KitchenAnswersSerializer(allow_null=True, help_text="Null until saved.")


class RuleInputSerializer(serializers.Serializer):
    every_days = IntervalInputField()
    expected_values = ExpectedValuesField("every_days")


class MaintenanceRuleSerializer(serializers.Serializer):
    key = EnumField(RuleKey)
    category_slug = serializers.CharField()
    every_days = serializers.IntegerField()
    default_every_days = serializers.IntegerField()
