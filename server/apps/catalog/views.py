from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.catalog.selectors import get_categories
from apps.catalog.serializers import CategorySerializer
from apps.common.pagination import (
    KeysetPagination,
    PageQuerySerializer,
    build_page_schema,
    get_paginated_response,
)


class CategoryListView(APIView):
    class Pagination(KeysetPagination):
        ordering = ("position", "id")

    @extend_schema(
        operation_id="list_categories",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(CategorySerializer),
    )
    def get(self, request: Request) -> Response:
        return get_paginated_response(
            pagination_class=self.Pagination,
            serializer_class=CategorySerializer,
            queryset=get_categories(),
            request=request,
        )
