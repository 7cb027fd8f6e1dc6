from rest_framework import serializers

from apps.common.fields import MoneyField
from apps.spending.filters import SpendingFilterSet
from apps.spending.serializers import SpendingQuerySerializer


class LocationOverviewQuerySerializer(SpendingQuerySerializer):
    filters = {
        name: SpendingFilterSet.filters[name] for name in ("date_from", "date_to")
    }


class LocationFiguresSerializer(serializers.Serializer):
    location_id = serializers.UUIDField(source="location.id")
    location_name = serializers.CharField(source="location.name")
    city = serializers.CharField(source="location.city")
    emergency_count = serializers.IntegerField(
        help_text="Emergencies whose work is not yet confirmed."
    )
    overdue_inspection_count = serializers.IntegerField()
    unrecorded_inspection_count = serializers.IntegerField(
        help_text="Inspections that have no service on record, and so no due date."
    )
    open_job_count = serializers.IntegerField(help_text="Jobs of segment `current`.")
    spending = MoneyField()


class LocationOverviewSerializer(serializers.Serializer):
    currency = serializers.CharField()
    spending = MoneyField(help_text="The sum over `locations`.")
    locations = LocationFiguresSerializer(
        many=True,
        help_text="Every active location, by emergencies, then overdue inspections, "
        "open jobs and spending, the highest first.",
    )
