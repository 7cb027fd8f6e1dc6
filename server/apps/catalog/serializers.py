from itertools import chain

from rest_framework import serializers

from apps.catalog.models import CategoryGroup, ServiceCategory
from apps.common.fields import EnumField


class CategorySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    slug = serializers.CharField()
    name = serializers.CharField()
    group = EnumField(CategoryGroup)
    group_name = serializers.CharField()
    icon = serializers.CharField()
    keywords = serializers.SerializerMethodField()
    is_repair = serializers.BooleanField()
    service_life_years = serializers.IntegerField(allow_null=True)
    active = serializers.BooleanField()

    def get_keywords(self, category: ServiceCategory) -> list[str]:
        """Names and slang in every language, since kitchens mix them."""
        return [*category.names.values(), *chain(*category.keywords.values())]
