from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.models import User
from apps.accounts.serializers.grants import (
    AccessGrantInputSerializer,
    AccessGrantSerializer,
    TeamGrantSerializer,
)
from apps.common.fields import EnumField, PhoneInputField
from apps.common.permissions import Permission

LANGUAGE_CODES = [code for code, _name in settings.LANGUAGES]


class BaseUserSerializer(AccessGrantSerializer):
    id = serializers.UUIDField()
    email = serializers.SerializerMethodField()
    is_email_verified = serializers.BooleanField()
    name = serializers.CharField()
    phone = serializers.CharField()
    org_id = serializers.UUIDField(source="organisation_id", allow_null=True)
    vendor_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()

    def get_email(self, user: User) -> str:
        """Empty after a coordinator has released an unverified address."""
        return user.email or ""


class MemberSerializer(BaseUserSerializer, TeamGrantSerializer):
    pass


class UnverifiedUserSerializer(BaseUserSerializer):
    company_name = serializers.CharField(source="company.name", allow_null=True)


class UserSerializer(BaseUserSerializer):
    """The signed-in user."""

    language = serializers.ChoiceField(LANGUAGE_CODES)
    pending_email = serializers.EmailField(allow_null=True)
    company_name = serializers.CharField(source="company.name", allow_null=True)
    is_organisation_suspended = serializers.SerializerMethodField()
    currency = serializers.CharField(source="organisation.currency", allow_null=True)
    support_phone = serializers.SerializerMethodField()
    permissions = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ListField(child=EnumField(Permission)))
    def get_permissions(self, user: User) -> list[Permission]:
        return sorted(user.permissions)

    def get_is_organisation_suspended(self, user: User) -> bool:
        return user.organisation is not None and user.organisation.is_suspended

    def get_support_phone(self, user: User) -> str:
        return settings.SUPPORT_PHONE


class ProfileInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    phone = PhoneInputField(allow_blank=True)
    language = serializers.ChoiceField(LANGUAGE_CODES)


class MemberInputSerializer(AccessGrantInputSerializer):
    pass
