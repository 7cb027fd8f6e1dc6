from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.idempotency import IdempotentView, StoredResult
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user, parse_body, parse_query
from apps.maintenance.filters import RecommendationFilterSet
from apps.maintenance.recommendations import authoring, selectors
from apps.maintenance.recommendations.decisions import decide_recommendation
from apps.maintenance.recommendations.serializers import (
    DraftCountSerializer,
    NewRecommendationInputSerializer,
    RecommendationDecisionInputSerializer,
    RecommendationInputSerializer,
    RecommendationSerializer,
    ReviewInputSerializer,
)


class RecommendationWriteView(IdempotentView):
    def replay(self, request: Request, result: StoredResult) -> Response:
        return _build_response(request, result["id"])


class RecommendationListView(RecommendationWriteView):
    class Pagination(KeysetPagination):
        ordering = selectors.RECOMMENDATION_ORDER_KEY

    @extend_schema(
        operation_id="list_recommendations",
        parameters=[RecommendationFilterSet],
        responses=build_page_schema(RecommendationSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, RecommendationFilterSet)
        recommendations = selectors.get_listed_recommendations(
            user=get_user(request), filters=query
        )
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=RecommendationSerializer,
            queryset=recommendations,
            request=request,
        )

    @extend_schema(
        operation_id="create_recommendation",
        request=NewRecommendationInputSerializer,
        responses={201: RecommendationSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, NewRecommendationInputSerializer)
        recommendation = authoring.create_recommendation(user=get_user(request), **body)
        return _build_response(request, recommendation.id, HTTPStatus.CREATED)


class RecommendationView(APIView):
    @extend_schema(
        operation_id="get_recommendation", responses=RecommendationSerializer
    )
    def get(self, request: Request, recommendation_id: UUID) -> Response:
        return _build_response(request, recommendation_id)

    @extend_schema(
        operation_id="update_recommendation",
        request=build_edit_serializer(RecommendationInputSerializer),
        responses=RecommendationSerializer,
    )
    def patch(self, request: Request, recommendation_id: UUID) -> Response:
        edit = parse_edit(request, RecommendationInputSerializer)
        authoring.update_recommendation(
            user=get_user(request), recommendation_id=recommendation_id, **edit
        )
        return _build_response(request, recommendation_id)


class DecisionView(RecommendationWriteView):
    @extend_schema(
        operation_id="decide_recommendation",
        request=RecommendationDecisionInputSerializer,
        responses=RecommendationSerializer,
    )
    def post(self, request: Request, recommendation_id: UUID) -> Response:
        body = parse_body(request, RecommendationDecisionInputSerializer)
        decide_recommendation(
            user=get_user(request), recommendation_id=recommendation_id, **body
        )
        return _build_response(request, recommendation_id)


class ReviewView(RecommendationWriteView):
    @extend_schema(
        operation_id="review_recommendation",
        request=ReviewInputSerializer,
        responses=RecommendationSerializer,
    )
    def post(self, request: Request, recommendation_id: UUID) -> Response:
        body = parse_body(request, ReviewInputSerializer)
        authoring.review_recommendation(
            user=get_user(request), recommendation_id=recommendation_id, **body
        )
        return _build_response(request, recommendation_id)


class DraftCountListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("organisation_name", "location_name", "location_id")

    @extend_schema(
        operation_id="list_draft_counts",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(DraftCountSerializer),
    )
    def get(self, request: Request) -> Response:
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=DraftCountSerializer,
            queryset=selectors.count_drafts_by_location(user=get_user(request)),
            request=request,
        )


def _build_response(
    request: Request, recommendation_id: UUID, status: int = HTTPStatus.OK
) -> Response:
    row = selectors.get_recommendation_row(
        user=get_user(request), recommendation_id=recommendation_id
    )
    return Response(RecommendationSerializer(row).data, status)
