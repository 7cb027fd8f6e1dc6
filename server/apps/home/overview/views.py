from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.requests import get_user, parse_query
from apps.home.overview.selectors import get_location_overview
from apps.home.overview.serializers import (
    LocationOverviewQuerySerializer,
    LocationOverviewSerializer,
)


class LocationOverviewView(APIView):
    @extend_schema(
        operation_id="get_location_overview",
        parameters=[LocationOverviewQuerySerializer],
        responses=LocationOverviewSerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, LocationOverviewQuerySerializer)
        overview = get_location_overview(user=get_user(request), **query)
        return Response(LocationOverviewSerializer(overview).data)
