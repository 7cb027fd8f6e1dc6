from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.serializers.users import ProfileInputSerializer, UserSerializer
from apps.accounts.services.members import update_profile
from apps.common.edits import build_edit_serializer, parse_edit
from apps.common.requests import get_user


class ProfileView(APIView):
    # Read by SessionTokenAuthentication.
    includes_company = True

    @extend_schema(operation_id="get_profile", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(
        operation_id="update_profile",
        request=build_edit_serializer(ProfileInputSerializer),
        responses=UserSerializer,
    )
    def patch(self, request: Request) -> Response:
        edit = parse_edit(request, ProfileInputSerializer)
        user = update_profile(user=get_user(request), **edit)
        return Response(UserSerializer(user).data)
