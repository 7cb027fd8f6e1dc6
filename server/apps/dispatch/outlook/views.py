from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.requests import get_user
from apps.dispatch.outlook.selectors import (
    estimate_night_call_out,
    is_location_served,
    predict_dispatch_outcome,
)
from apps.dispatch.outlook.serializers import (
    CallOutEstimateSerializer,
    CoverageSerializer,
    DispatchOutlookSerializer,
)


class DispatchOutlookView(APIView):
    @extend_schema(
        operation_id="get_dispatch_outlook", responses=DispatchOutlookSerializer
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        outcome = predict_dispatch_outcome(user=get_user(request), job_id=job_id)
        return Response(DispatchOutlookSerializer({"outcome": outcome}).data)


class CoverageView(APIView):
    @extend_schema(operation_id="get_coverage", responses=CoverageSerializer)
    def get(self, request: Request, location_id: UUID, category_id: UUID) -> Response:
        is_served = is_location_served(
            user=get_user(request), location_id=location_id, category_id=category_id
        )
        return Response(CoverageSerializer({"is_served": is_served}).data)


class CallOutEstimateView(APIView):
    @extend_schema(
        operation_id="get_call_out_estimate", responses=CallOutEstimateSerializer
    )
    def get(self, request: Request) -> Response:
        estimate = estimate_night_call_out(user=get_user(request))
        return Response(CallOutEstimateSerializer(estimate).data)
