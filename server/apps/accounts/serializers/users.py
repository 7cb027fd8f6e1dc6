from django.conf import settings
from rest_framework import serializers

from apps.accounts.models import User
from apps.common.fields import EnumField, PhoneInputField
from apps.common.roles import Role

LANGUAGE_CODES = [code for code, _name in settings.LANGUAGES]


class MemberSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    name = serializers.CharField()
    phone = serializers.CharField()
    role = EnumField(Role)
    org_id = serializers.UUIDField(source="organisation_id", allow_null=True)
    vendor_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()


class UserSerializer(MemberSerializer):
    """The signed-in user."""

    language = serializers.ChoiceField(LANGUAGE_CODES)
    company_name = serializers.SerializerMethodField()
    currency = serializers.CharField(source="organisation.currency", allow_null=True)
    support_phone = serializers.SerializerMethodField()

    def get_company_name(self, user: User) -> str | None:
        company = user.organisation or user.vendor
        return company.name if company else None

    def get_support_phone(self, user: User) -> str:
        return settings.SUPPORT_PHONE


class ProfileInputSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=120)
    phone = PhoneInputField(allow_blank=True)
    language = serializers.ChoiceField(LANGUAGE_CODES)


class MemberInputSerializer(serializers.Serializer):
    role = EnumField(Role)
