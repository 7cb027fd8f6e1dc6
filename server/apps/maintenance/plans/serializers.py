from rest_framework import serializers

from apps.common.fields import DateInputField
from apps.common.pagination import PageQuerySerializer
from apps.maintenance.fields import IntervalInputField
from apps.vendors.serializers import RatesSerializer


class PlanTermsSerializer(serializers.Serializer):
    location_id = serializers.UUIDField(required=False, help_text="Never changes.")
    category_id = serializers.UUIDField()
    vendor_id = serializers.UUIDField()
    equipment_id = serializers.UUIDField(required=False, allow_null=True)
    description = serializers.CharField(
        required=False, allow_blank=True, max_length=1000
    )
    every_days = IntervalInputField()
    next_due = DateInputField()
    active = serializers.BooleanField(required=False)


class PlanInputSerializer(PlanTermsSerializer):
    next_visit_due = DateInputField(
        help_text="Moves the next visit, its job if it has one, and all later visits."
    )


class NewPlanInputSerializer(PlanTermsSerializer):
    location_id = serializers.UUIDField()


class PlanSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    location_id = serializers.UUIDField()
    location_name = serializers.CharField(source="location.name")
    timezone = serializers.CharField(source="location.timezone")
    category_id = serializers.UUIDField()
    category_name = serializers.CharField(source="category.name")
    vendor_id = serializers.UUIDField()
    vendor_name = serializers.CharField(source="vendor.name")
    equipment_id = serializers.UUIDField(allow_null=True)
    equipment_label = serializers.CharField(source="equipment.label", allow_null=True)
    description = serializers.CharField()
    every_days = serializers.IntegerField()
    next_due = serializers.DateField(help_text="The first due date without a job.")
    open_job_due_date = serializers.DateField(
        allow_null=True, help_text="The earliest due date of an uncompleted job."
    )
    next_visit_due = serializers.DateField(
        help_text="The earliest due date of an unstarted job, else `nextDue`."
    )
    active = serializers.BooleanField()
    ended_at = serializers.DateTimeField(allow_null=True)
    is_archived = serializers.BooleanField(
        help_text="Its location or equipment is archived, so it creates no jobs."
    )


class PlanVendorQuerySerializer(PageQuerySerializer):
    category_id = serializers.UUIDField()


class PlanVendorSerializer(RatesSerializer):
    vendor_id = serializers.UUIDField()
    name = serializers.CharField()
    is_in_area = serializers.BooleanField()
