from rest_framework import serializers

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


class KitchenProfileSerializer(serializers.Serializer):
    answers = KitchenAnswersSerializer(allow_null=True, help_text="Null until saved.")


class RuleInputSerializer(serializers.Serializer):
    every_days = IntervalInputField()


class MaintenanceRuleSerializer(serializers.Serializer):
    key = EnumField(RuleKey)
    category_slug = serializers.CharField()
    every_days = serializers.IntegerField()
    default_every_days = serializers.IntegerField()
