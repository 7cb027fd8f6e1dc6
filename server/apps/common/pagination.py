"""Keyset pagination. DRF's CursorPagination loses rows that tie on its one key."""

from collections.abc import Sequence
from functools import cache
from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from django.utils.translation import gettext as _
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers
from rest_framework.fields import get_attribute
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from apps.common.errors import InvalidFieldError
from apps.common.requests import parse_query


class PageQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False)
    page_size = serializers.IntegerField(min_value=1, max_value=200, default=50)


class KeysetPagination(BasePagination):
    """Pages by a signed cursor that holds the last row's `ordering` values.

    A subclass sets `ordering` to non-null columns or annotations, of which the last
    is unique. Rows may be model instances or the dictionaries of `values()`.
    """

    ordering: Sequence[str]
    next_url: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        query = parse_query(request, PageQuerySerializer)
        if "cursor" in query:
            last_values = self._decode_cursor(request, query["cursor"])
            queryset = queryset.filter(_build_keyset_filter(self.ordering, last_values))

        page_size = query["page_size"]
        rows = list(queryset.order_by(*self.ordering)[: page_size + 1])
        if len(rows) > page_size:
            rows.pop()
            cursor = self._encode_cursor(request, rows[-1])
            url = request.build_absolute_uri()
            self.next_url = replace_query_param(url, "cursor", cursor)
        return rows

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def _encode_cursor(self, request: Request, row: Any) -> str:
        values = [str(get_attribute(row, [key.lstrip("-")])) for key in self.ordering]
        return self._get_signer(request).sign_object(values)

    def _decode_cursor(self, request: Request, cursor: str) -> list[str]:
        try:
            return self._get_signer(request).unsign_object(cursor)
        except signing.BadSignature:
            raise InvalidFieldError(
                "cursor", _("This list is out of date. Load it again.")
            ) from None

    def _get_signer(self, request: Request) -> signing.Signer:
        return signing.Signer(salt=f"cursor:{request.path}:{','.join(self.ordering)}")


def get_paginated_response(
    *,
    pagination_class: type[KeysetPagination],
    serializer_class: type[serializers.Serializer],
    queryset: QuerySet[Any, Any],
    request: Request,
) -> Response:
    paginator = pagination_class()
    page = paginator.paginate_queryset(queryset, request)
    serializer = serializer_class(page, many=True, context={"request": request})
    return paginator.get_paginated_response(serializer.data)


def build_list_response(serializer: serializers.BaseSerializer) -> Response:
    """Return all rows of a `many=True` `serializer` as a single page."""
    return Response({"results": serializer.data, "next": None})


# drf-spectacular requires one class for each component name.
@cache
def build_page_schema(
    serializer_class: type[serializers.Serializer],
) -> serializers.Serializer:
    """Describe a `{results, next}` page of `serializer_class` for `extend_schema`."""
    return inline_serializer(
        f"{serializer_class.__name__.removesuffix('Serializer')}Page",
        {
            "results": serializer_class(many=True),
            "next": serializers.URLField(allow_null=True),
        },
    )


def _build_keyset_filter(ordering: Sequence[str], last_values: Sequence[str]) -> Q:
    """Match the rows that follow `last_values` in `ordering`."""
    column, value = ordering[0].lstrip("-"), last_values[0]
    lookup = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q(**{f"{column}__{lookup}": value})
    if len(ordering) == 1:
        return is_after
    # The inclusive bound stands alone so that PostgreSQL starts its index scan there.
    is_at_or_after = Q(**{f"{column}__{lookup}e": value})
    return is_at_or_after & (
        is_after | _build_keyset_filter(ordering[1:], last_values[1:])
    )
