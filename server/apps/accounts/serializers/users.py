from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.models import User
from apps.common.fields import EnumField, MoneyField, PhoneInputField
from apps.common.permissions import Permission
from apps.common.roles import AccessLevel, Role

LANGUAGE_CODES = [code for code, _name in settings.LANGUAGES]


class MemberSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.SerializerMethodField()
    is_email_verified = serializers.BooleanField()
    name = serializers.CharField()
    phone = serializers.CharField()
    role = EnumField(Role)
    access_level = EnumField(AccessLevel, allow_null=True)
    location_ids = serializers.ListField(
        child=serializers.UUIDField(),
        allow_null=True,
        help_text="Null for every location.",
    )
    spending_limit = MoneyField(allow_null=True, help_text="Null for any total.")
    org_id = serializers.UUIDField(source="organisation_id", allow_null=True)
    vendor_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()

    def get_email(self, user: User) -> str:
        """Empty after a coordinator has released an unverified address."""
        return user.email or ""


class UnverifiedUserSerializer(MemberSerializer):
    company_name = serializers.CharField(source="company.name", allow_null=True)


class UserSerializer(MemberSerializer):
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


class MemberInputSerializer(serializers.Serializer):
    role = EnumField(Role)
