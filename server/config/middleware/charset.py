from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]


def ignore_request_charset(get_response: Handler) -> Handler:
    """Wrap `get_response` to force UTF-8. Django accepts any codec, even `hex`."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        request.encoding = "utf-8"
        return get_response(request)

    return handle_request
