from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.views import PublicView
from apps.scheduler.heartbeat import get_scheduler_age, is_scheduler_late


class HealthSerializer(serializers.Serializer):
    status = serializers.CharField()
    scheduler_age_seconds = serializers.IntegerField(
        allow_null=True, help_text="Since its last run. Null before the first."
    )
    is_scheduler_late = serializers.BooleanField()


class HealthView(PublicView):
    @extend_schema(operation_id="get_health", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        age = get_scheduler_age()
        # A late scheduler is still "ok", since anything else takes the phones offline.
        health = {
            "status": "ok",
            "scheduler_age_seconds": None if age is None else age.total_seconds(),
            "is_scheduler_late": is_scheduler_late(age),
        }
        return Response(HealthSerializer(health).data)
