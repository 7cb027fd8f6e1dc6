from typing import Any

from rest_framework import serializers

from apps.accounts.grants import can_manage
from apps.accounts.models import Invite, User
from apps.common.fields import EnumField, MoneyField, MoneyInputField
from apps.common.requests import get_user
from apps.common.roles import AccessLevel, Role

MAX_LOCATION_COUNT = 5000


class AccessGrantSerializer(serializers.Serializer):
    role = EnumField(Role)
    access_level = EnumField(AccessLevel, allow_null=True)
    location_ids = serializers.ListField(
        child=serializers.UUIDField(),
        allow_null=True,
        help_text="Null for every location.",
    )
    spending_limit = MoneyField(allow_null=True, help_text="Null for any total.")


class TeamGrantSerializer(AccessGrantSerializer):
    """`locationIds` omits the locations that the caller cannot see."""

    can_manage = serializers.SerializerMethodField()

    def get_can_manage(self, grant: User | Invite) -> bool:
        return can_manage(get_user(self.context["request"]), grant)

    def to_representation(self, grant: User | Invite) -> dict[str, Any]:
        data = super().to_representation(grant)
        visible_ids = get_user(self.context["request"]).access_scope.location_ids
        if grant.location_ids and visible_ids is not None:
            data["location_ids"] = [
                str(pk) for pk in grant.location_ids if pk in visible_ids
            ]
        return data


class AccessGrantInputSerializer(serializers.Serializer):
    role = EnumField(Role)
    access_level = EnumField(AccessLevel, required=False, allow_null=True)
    location_ids = serializers.ListField(
        child=serializers.UUIDField(),
        min_length=1,
        max_length=MAX_LOCATION_COUNT,
        required=False,
        allow_null=True,
        help_text="Null for every location, or in an invite all of its sender's.",
    )
    spending_limit = MoneyInputField(
        required=False, allow_null=True, help_text="A manager's. Null for any total."
    )
