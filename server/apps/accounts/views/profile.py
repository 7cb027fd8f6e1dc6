from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.serializers.users import ProfileInputSerializer, UserSerializer
from apps.accounts.services.members import update_profile
from apps.common.requests import get_user, parse_body


class ProfileView(APIView):
    @extend_schema(operation_id="get_profile", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(
        operation_id="update_profile",
        request=ProfileInputSerializer,
        responses=UserSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = parse_body(request, ProfileInputSerializer)
        user = update_profile(user=get_user(request), changes=changes)
        return Response(UserSerializer(user).data)
