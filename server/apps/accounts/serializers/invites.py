from rest_framework import serializers

from apps.accounts.models import Invite
from apps.accounts.serializers.grants import (
    AccessGrantInputSerializer,
    TeamGrantSerializer,
)
from apps.common.fields import EmailInputField


class InviteSerializer(TeamGrantSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    org_id = serializers.UUIDField(source="organisation_id", allow_null=True)
    vendor_id = serializers.UUIDField(allow_null=True)
    expires_at = serializers.DateTimeField()
    is_expired = serializers.BooleanField()
    sender_name = serializers.CharField(source="sent_by.name", allow_null=True)
    is_bounced = serializers.SerializerMethodField()

    def get_is_bounced(self, invite: Invite) -> bool:
        # An invite that was just sent lacks the annotation of `get_listed_invites`.
        return getattr(invite, "is_bounced", False)


class SentInviteSerializer(InviteSerializer):
    """An invite with its new code, which cannot be read again."""

    code = serializers.SerializerMethodField()

    def get_code(self, invite: Invite) -> str:
        return self.context["code"]


class InviteInputSerializer(AccessGrantInputSerializer):
    email = EmailInputField()
    vendor_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Defaults to the sender's vendor."
    )
