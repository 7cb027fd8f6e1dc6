from http import HTTPStatus
from uuid import UUID

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.errors import InvalidInputError
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.queries import get_by_id
from apps.common.requests import get_current_session, get_user, parse_body, parse_query
from apps.common.sockets import SocketEventSerializer
from apps.common.views import PublicView
from apps.jobs.models import Job
from apps.messaging.selectors import count_unread_messages
from apps.notifications import selectors, services
from apps.notifications.serializers import (
    DeviceInputSerializer,
    NotificationPreferenceSerializer,
    NotificationReadInputSerializer,
    NotificationSerializer,
    NotificationSettingsSerializer,
    UnreadCountsQuerySerializer,
    UnreadCountsSerializer,
)


class NotificationListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("-received_at", "-id")

    @extend_schema(
        operation_id="list_notifications",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(NotificationSerializer),
    )
    def get(self, request: Request) -> Response:
        rows = selectors.get_notification_rows(user=get_user(request))
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=NotificationSerializer,
            queryset=rows,
            request=request,
        )


class NotificationView(APIView):
    @extend_schema(operation_id="get_notification", responses=NotificationSerializer)
    def get(self, request: Request, notification_id: UUID) -> Response:
        rows = selectors.get_notification_rows(user=get_user(request))
        row = get_by_id(rows, notification_id)
        return Response(NotificationSerializer(row, context={"request": request}).data)


class NotificationReadView(APIView):
    @extend_schema(
        operation_id="mark_notifications_read",
        request=NotificationReadInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Mark one notification, those of one job, or with an empty body all."""
        user = get_user(request)
        body = parse_body(request, NotificationReadInputSerializer)
        if notification_id := body.get("notification_id"):
            get_by_id(selectors.get_notification_rows(user=user), notification_id)
        if job_id := body.get("job_id"):
            get_by_id(Job.objects.restrict(user).only("id"), job_id)
        services.mark_notifications_read(user=user, **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class UnreadCountsView(APIView):
    @extend_schema(
        operation_id="get_unread_counts",
        parameters=[UnreadCountsQuerySerializer],
        responses=UnreadCountsSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        job_id = parse_query(request, UnreadCountsQuerySerializer).get("job_id")
        job = job_id and get_by_id(Job.objects.restrict(user).only("id"), job_id)
        counts = {
            "notification_count": selectors.count_unread_notifications(user=user),
            "message_count": count_unread_messages(user=user, job=job),
        }
        if job_id:
            counts["has_job_notifications"] = selectors.has_unread_job_notifications(
                user=user, job_id=job_id
            )
        return Response(UnreadCountsSerializer(counts).data)


class NotificationSettingsView(APIView):
    @extend_schema(
        operation_id="get_notification_settings",
        responses=NotificationSettingsSerializer,
    )
    def get(self, request: Request) -> Response:
        settings = selectors.get_notification_settings(user=get_user(request))
        return Response(NotificationSettingsSerializer(settings).data)

    @extend_schema(
        operation_id="set_notification_preference",
        request=NotificationPreferenceSerializer,
        responses=NotificationSettingsSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(request, NotificationPreferenceSerializer)
        services.set_preference(user=get_user(request), **body)
        return self.get(request)


class DeviceView(APIView):
    @extend_schema(
        operation_id="register_device",
        request=DeviceInputSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        body = parse_body(request, DeviceInputSerializer)
        services.register_device(session=get_current_session(request), **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class DeviceRemovalView(PublicView):
    @extend_schema(
        operation_id="remove_device",
        request=DeviceInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Unregisters `pushToken` after a sign-out that did not reach the server."""
        services.remove_device(**parse_body(request, DeviceInputSerializer))
        return Response(status=HTTPStatus.NO_CONTENT)


class EventsView(APIView):
    # EventConsumer serves this path. The view puts it in the OpenAPI file.
    @extend_schema(operation_id="open_events", responses={101: SocketEventSerializer})
    def get(self, request: Request) -> Response:
        """A WebSocket with the subprotocols `bearer` and the access token.

        Each frame from the server is one SocketEvent.
        """
        raise InvalidInputError(
            "websocket_required", _("Connect to this address with a WebSocket.")
        )
