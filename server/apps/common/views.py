from django.http import HttpRequest, JsonResponse
from django.utils.translation import gettext as _
from rest_framework.views import APIView

from apps.common.errors import ApiError, InvalidInputError, NotFoundError


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(
        InvalidInputError("bad_request", _("We couldn't read that request."))
    )


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(
        ApiError("server_error", _("Something went wrong on our side. Try again."))
    )


def _render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(error.get_body(), status=error.status)
