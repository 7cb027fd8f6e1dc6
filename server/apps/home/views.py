from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.requests import get_shared_serializer, get_user, parse_query
from apps.home.selectors import get_home, get_home_changes
from apps.home.serializers import (
    HomeChangesQuerySerializer,
    HomeChangesSerializer,
    HomeQuerySerializer,
    HomeSerializer,
    SetupSerializer,
)
from apps.home.setup_steps import list_setup_steps


class HomeView(APIView):
    @extend_schema(
        operation_id="get_home",
        parameters=[HomeQuerySerializer],
        responses=HomeSerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, HomeQuerySerializer)
        home = get_home(user=get_user(request), **query)
        return Response(get_shared_serializer(HomeSerializer).to_representation(home))


class HomeChangesView(APIView):
    @extend_schema(
        operation_id="get_home_changes",
        parameters=[HomeChangesQuerySerializer],
        responses=HomeChangesSerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_query(request, HomeChangesQuerySerializer)
        changes = get_home_changes(user=get_user(request), **query)
        serializer = get_shared_serializer(HomeChangesSerializer)
        return Response(serializer.to_representation(changes))


class SetupView(APIView):
    @extend_schema(operation_id="get_setup", responses=SetupSerializer)
    def get(self, request: Request) -> Response:
        steps = list_setup_steps(user=get_user(request))
        return Response(SetupSerializer({"steps": steps}).data)
