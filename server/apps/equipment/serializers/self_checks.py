from rest_framework import serializers

from apps.accounts.models import get_display_name
from apps.common.fields import EnumField
from apps.organisations.models import SelfCheck, SelfCheckFix


class SelfCheckFixInputSerializer(serializers.Serializer):
    self_check = EnumField(SelfCheck)
    description = serializers.CharField(
        required=False, allow_blank=True, max_length=1000
    )
    client_id = serializers.UUIDField(required=False)


class SelfCheckFixSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    self_check = EnumField(SelfCheck)
    description = serializers.CharField()
    author_name = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_author_name(self, fix: SelfCheckFix) -> str:
        return get_display_name(fix.created_by.name)
