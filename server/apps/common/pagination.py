"""Keyset pagination. DRF's CursorPagination loses rows that tie on its one key."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from django.utils.translation import gettext as _
from drf_spectacular.utils import inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from apps.common.errors import InvalidFieldError
from apps.common.requests import parse_query
from apps.common.serialisation import serialise_instance


class PageQuerySerializer(serializers.Serializer):
    cursor = serializers.CharField(required=False)
    page_size = serializers.IntegerField(min_value=1, max_value=200, default=50)


@dataclass(frozen=True)
class Page:
    rows: list[Any]
    next_url: str | None


def get_page(
    request: Request, queryset: QuerySet[Any, Any], *, ordering: Sequence[str]
) -> Page:
    """Return the page of `queryset` that the request's `cursor` points to.

    `ordering` names non-null columns or annotations and ends with a unique one.
    Rows may be model instances or the dictionaries of `values()`.
    """
    query = parse_query(request, PageQuerySerializer)
    signer = signing.Signer(salt=f"cursor:{request.path}:{','.join(ordering)}")
    if "cursor" in query:
        try:
            last_values = signer.unsign_object(query["cursor"])
        except signing.BadSignature:
            raise InvalidFieldError(
                "cursor", _("This list is out of date. Load it again.")
            ) from None
        queryset = queryset.filter(_build_keyset_filter(ordering, last_values))

    page_size = query["page_size"]
    rows = list(queryset.order_by(*ordering)[: page_size + 1])
    if len(rows) <= page_size:
        return Page(rows, None)
    rows.pop()
    last_row = rows[-1] if isinstance(rows[-1], Mapping) else vars(rows[-1])
    cursor = signer.sign_object([str(last_row[key.lstrip("-")]) for key in ordering])
    return Page(
        rows, replace_query_param(request.build_absolute_uri(), "cursor", cursor)
    )


def build_page_response(
    request: Request,
    queryset: QuerySet[Any, Any],
    serializer_class: type[serializers.Serializer],
    *,
    ordering: Sequence[str],
) -> Response:
    page = get_page(request, queryset, ordering=ordering)
    serializer = serializer_class(page.rows, many=True, context={"request": request})
    return build_list_response(serializer, next_url=page.next_url)


def build_list_response(
    serializer: serializers.BaseSerializer, *, next_url: str | None = None
) -> Response:
    """Return the rows of a `many=True` serializer as `{results, next}`."""
    return Response({"results": serialise_instance(serializer), "next": next_url})


@cache
def build_page_schema(
    serializer_class: type[serializers.Serializer],
) -> serializers.Serializer:
    """Describe `{results, next}` for `extend_schema(responses=...)`."""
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
