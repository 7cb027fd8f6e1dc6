from typing import Any

from rest_framework import serializers
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from apps.accounts.models import Session
from apps.accounts.serializers.users import UserSerializer
from apps.accounts.tokens import create_token
from apps.common.fields import EmailInputField
from apps.organisations.serializers.locations import LocationDetailsInputSerializer
from apps.organisations.serializers.organisations import NewOrganisationInputSerializer

MAX_CODE_LENGTH = 40


class PasswordInputField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class AccessTokenSerializer(serializers.Serializer):
    access_token = serializers.SerializerMethodField()

    def get_access_token(self, session: Session) -> str:
        return create_token(session, AccessToken)


class SessionSerializer(AccessTokenSerializer):
    refresh_token = serializers.SerializerMethodField()
    user = UserSerializer()

    def get_refresh_token(self, session: Session) -> str:
        return create_token(session, RefreshToken)


class RefreshTokenInputSerializer(serializers.Serializer):
    refresh_token = serializers.CharField(max_length=1000)


class SignInInputSerializer(serializers.Serializer):
    email = EmailInputField()
    password = PasswordInputField()


class SignUpInputSerializer(SignInInputSerializer):
    name = serializers.CharField(max_length=120)
    organisation = NewOrganisationInputSerializer()
    location = LocationDetailsInputSerializer()


class InviteAcceptanceInputSerializer(SignInInputSerializer):
    code = serializers.CharField(max_length=MAX_CODE_LENGTH)
    name = serializers.CharField(max_length=120)


class ResetCodeInputSerializer(serializers.Serializer):
    email = EmailInputField()


class PasswordResetInputSerializer(SignInInputSerializer):
    code = serializers.CharField(max_length=MAX_CODE_LENGTH)


class PasswordChangeInputSerializer(serializers.Serializer):
    current_password = PasswordInputField()
    new_password = PasswordInputField()
