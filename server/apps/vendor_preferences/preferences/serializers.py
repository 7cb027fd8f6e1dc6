from rest_framework import serializers

from apps.catalog.models import CategoryGroup
from apps.common.fields import EnumField
from apps.vendor_preferences.models import PreferenceKind


class VendorPreferenceInputSerializer(serializers.Serializer):
    vendor_id = serializers.UUIDField()
    kind = EnumField(PreferenceKind)
    category_group = EnumField(
        CategoryGroup, required=False, help_text="Required for `preferred` only."
    )
    location_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Null is every location."
    )


class VendorPreferenceSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    vendor_id = serializers.UUIDField()
    kind = EnumField(PreferenceKind)
    category_group = EnumField(CategoryGroup, allow_null=True)
    location_id = serializers.UUIDField(allow_null=True)
    location_name = serializers.CharField(source="location.name", allow_null=True)
    created_at = serializers.DateTimeField()


class OrganisationVendorSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    phone = serializers.CharField()
    active = serializers.BooleanField()
    category_groups = serializers.ListField(
        child=EnumField(CategoryGroup), help_text="The groups that it offers."
    )
    job_category_groups = serializers.ListField(
        child=EnumField(CategoryGroup),
        help_text="The groups of its jobs for this organisation.",
    )
    job_count = serializers.IntegerField(
        help_text="Its completed jobs for this organisation."
    )
    own_rating = serializers.FloatField(
        allow_null=True, help_text="The mean of this organisation's ratings."
    )
    preferences = VendorPreferenceSerializer(many=True, source="own_preferences")
