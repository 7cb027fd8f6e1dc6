from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user, parse_body, parse_query
from apps.jobs.periods import Period
from apps.jobs.selectors import get_overlapping_visits
from apps.jobs.serializers import inputs
from apps.jobs.serializers.appointments import OverlappingVisitSerializer
from apps.jobs.services.appointments import (
    confirm_slot,
    propose_slots,
    report_missed_visit,
    request_reschedule,
)
from apps.jobs.views.responses import (
    JobActionView,
    build_detail_response,
    describe_action,
)


class SlotProposalView(JobActionView):
    @describe_action("propose_slots", inputs.SlotsInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.SlotsInputSerializer)
        state = propose_slots(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class OverlappingVisitsView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("start", "id")

    @extend_schema(
        operation_id="list_overlapping_visits",
        parameters=[inputs.OverlapQuerySerializer, PageQuerySerializer],
        responses=build_page_schema(OverlappingVisitSerializer),
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        query = parse_query(request, inputs.OverlapQuerySerializer)
        visits = get_overlapping_visits(
            user=get_user(request),
            job_id=job_id,
            period=Period(query["start"], query["end"]),
            is_same_technician_only=query["is_same_technician_only"],
        )
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=OverlappingVisitSerializer,
            queryset=visits,
            request=request,
        )


class SlotConfirmationView(JobActionView):
    @describe_action("confirm_slot")
    def post(self, request: Request, job_id: UUID, appointment_id: UUID) -> Response:
        state = confirm_slot(
            user=get_user(request), job_id=job_id, appointment_id=appointment_id
        )
        return build_detail_response(request, state)


class RescheduleView(JobActionView):
    @describe_action("request_reschedule", inputs.RescheduleInputSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, inputs.RescheduleInputSerializer)
        state = request_reschedule(user=get_user(request), job_id=job_id, **body)
        return build_detail_response(request, state)


class MissedVisitView(JobActionView):
    @describe_action("report_missed_visit", inputs.MissedVisitInputSerializer)
    def post(self, request: Request, job_id: UUID, appointment_id: UUID) -> Response:
        body = parse_body(request, inputs.MissedVisitInputSerializer)
        state = report_missed_visit(
            user=get_user(request), job_id=job_id, appointment_id=appointment_id, **body
        )
        return build_detail_response(request, state)
