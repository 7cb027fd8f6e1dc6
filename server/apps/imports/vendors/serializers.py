from rest_framework import serializers

from apps.imports.spreadsheets.files import MAX_ROW_COUNT
from apps.imports.spreadsheets.serializers import (
    ImportInputSerializer,
    ImportReportSerializer,
)
from apps.organisations.serializers.regions import CountryInputField


class VendorImportInputSerializer(ImportInputSerializer):
    country = CountryInputField(
        default="US", help_text="Decides the default currency and the postcode format."
    )


class VendorImportReportSerializer(ImportReportSerializer):
    invitable_vendor_ids = serializers.ListField(child=serializers.UUIDField())


class VendorInvitesInputSerializer(serializers.Serializer):
    vendor_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_ROW_COUNT
    )


class SkippedVendorSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    dispatch_email = serializers.CharField()


class VendorInvitesSerializer(serializers.Serializer):
    invited_count = serializers.IntegerField()
    skipped_vendors = SkippedVendorSerializer(
        many=True,
        help_text="Their address is missing, has an account, or has another's invite.",
    )
