from rest_framework import serializers

from apps.accounts.serializers.grants import AccessGrantSerializer
from apps.change_log.models import ChangeKind
from apps.common.fields import EnumField, MoneyField


class LoggedCardSerializer(serializers.Serializer):
    brand = serializers.CharField()
    last4 = serializers.CharField()


class ChangeLogEntrySerializer(serializers.Serializer):
    """The fields that don't apply to `kind` are null."""

    id = serializers.UUIDField()
    kind = EnumField(ChangeKind)
    created_at = serializers.DateTimeField()
    actor_name = serializers.CharField(source="actor.display_name", allow_null=True)
    member_name = serializers.CharField(source="member.display_name", allow_null=True)
    old_access = AccessGrantSerializer(source="details.old_access", allow_null=True)
    new_access = AccessGrantSerializer(source="details.new_access", allow_null=True)
    old_limit = MoneyField(source="details.old_limit", allow_null=True)
    new_limit = MoneyField(source="details.new_limit", allow_null=True)
    card = LoggedCardSerializer(source="details.card", allow_null=True)
