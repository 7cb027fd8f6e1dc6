from rest_framework import serializers

from apps.accounts.serializers.credentials import MAX_CODE_LENGTH, PasswordInputField
from apps.common.fields import EmailInputField


class EmailInputSerializer(serializers.Serializer):
    email = EmailInputField()


class EmailChangeInputSerializer(EmailInputSerializer):
    password = PasswordInputField()


class EmailVerificationInputSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=MAX_CODE_LENGTH)
