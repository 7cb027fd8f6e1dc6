from rest_framework import serializers

from apps.common.filters import Filter, FilterSet


class ExportPartFilterSet(FilterSet):
    filters = {
        "job_number_from": Filter(
            serializers.IntegerField(required=False), "job_number__gte"
        ),
        "job_number_to": Filter(
            serializers.IntegerField(required=False), "job_number__lte"
        ),
    }
