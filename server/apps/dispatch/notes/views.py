from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.idempotency import IdempotentView, StoredResult, idempotent_deletion
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user, parse_body, parse_query
from apps.dispatch.notes.serializers import (
    CoordinatorNoteInputSerializer,
    CoordinatorNoteSerializer,
    NoteSubjectSerializer,
)
from apps.dispatch.notes.services import create_note, delete_note, get_note, get_notes


class CoordinatorNoteListView(IdempotentView):
    class Pagination(KeysetPagination):
        ordering = ("-created_at", "-id")

    @extend_schema(
        operation_id="list_coordinator_notes",
        description="Takes one ID. A job also has its restaurant's and vendor's notes.",
        parameters=[NoteSubjectSerializer, PageQuerySerializer],
        responses=build_page_schema(CoordinatorNoteSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, NoteSubjectSerializer)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=CoordinatorNoteSerializer,
            queryset=get_notes(user=get_user(request), **query),
            request=request,
        )

    @extend_schema(
        operation_id="create_coordinator_note",
        description="Takes one of `jobId`, `orgId` and `vendorId`.",
        request=CoordinatorNoteInputSerializer,
        responses={HTTPStatus.CREATED: CoordinatorNoteSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, CoordinatorNoteInputSerializer)
        note = create_note(user=get_user(request), **body)
        return Response(CoordinatorNoteSerializer(note).data, HTTPStatus.CREATED)

    def replay(self, request: Request, result: StoredResult) -> Response:
        note = get_note(user=get_user(request), note_id=result["id"])
        return Response(CoordinatorNoteSerializer(note).data)


class CoordinatorNoteView(APIView):
    @extend_schema(
        operation_id="delete_coordinator_note", responses={HTTPStatus.NO_CONTENT: None}
    )
    @idempotent_deletion
    def delete(self, request: Request, note_id: UUID) -> Response:
        delete_note(user=get_user(request), note_id=note_id)
        return Response(status=HTTPStatus.NO_CONTENT)
