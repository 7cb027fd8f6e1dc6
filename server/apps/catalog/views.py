from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.catalog.selectors import get_categories
from apps.catalog.serializers import CategorySerializer
from apps.common.pagination import (
    PageQuerySerializer,
    build_page_response,
    build_page_schema,
)


class CategoryListView(APIView):
    @extend_schema(
        operation_id="list_categories",
        parameters=[PageQuerySerializer],
        responses=build_page_schema(CategorySerializer),
    )
    def get(self, request: Request) -> Response:
        return build_page_response(
            request, get_categories(), CategorySerializer, ordering=("position", "id")
        )
