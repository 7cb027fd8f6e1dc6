from http import HTTPStatus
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
from apps.common.queries import get_by_id
from apps.common.requests import get_user, parse_body
from apps.jobs.models import Job
from apps.messaging.models import Message
from apps.messaging.selectors import select_message_rows
from apps.messaging.serializers import (
    MessageInputSerializer,
    MessageReadInputSerializer,
    MessageSerializer,
)
from apps.messaging.services import mark_messages_read, send_message


class MessageListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("-created_at", "-id")

    @extend_schema(
        operation_id="list_messages",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(MessageSerializer),
    )
    def get(self, request: Request, job_id: UUID) -> Response:
        """List the job's messages, newest first."""
        user = get_user(request)
        job = get_by_id(Job.objects.restrict(user).only("id"), job_id)
        rows = select_message_rows(job.messages.restrict(user))
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=MessageSerializer,
            queryset=rows,
            request=request,
        )

    @extend_schema(
        operation_id="send_message",
        request=MessageInputSerializer,
        responses={200: MessageSerializer, 201: MessageSerializer},
    )
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, MessageInputSerializer)
        message, is_new = send_message(user=get_user(request), job_id=job_id, **body)
        row = select_message_rows(Message.objects.filter(id=message.id)).get()
        return Response(
            MessageSerializer(row, context={"request": request}).data,
            status=HTTPStatus.CREATED if is_new else HTTPStatus.OK,
        )


class MessageReadView(APIView):
    @extend_schema(
        operation_id="mark_messages_read",
        request=MessageReadInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request, job_id: UUID) -> Response:
        body = parse_body(request, MessageReadInputSerializer)
        mark_messages_read(user=get_user(request), job_id=job_id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)
