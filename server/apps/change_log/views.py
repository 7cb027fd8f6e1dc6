from contextlib import suppress

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.change_log.selectors import get_change_log
from apps.change_log.serializers import ChangeLogEntrySerializer
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)
from apps.common.requests import get_user
from apps.organisations.selectors import get_own_organisation
from apps.payments.errors import GatewayNotConfiguredError, GatewayTimeoutError
from apps.payments.services.card_log import log_added_cards


class ChangeLogView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("-created_at", "-id")

    @extend_schema(
        operation_id="list_change_log",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(ChangeLogEntrySerializer),
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        entries = get_change_log(user=user)
        # During a gateway outage, new cards are logged by a later request.
        with suppress(GatewayNotConfiguredError, GatewayTimeoutError):
            log_added_cards(organisation_id=get_own_organisation(user=user).id)
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=ChangeLogEntrySerializer,
            queryset=entries,
            request=request,
        )
