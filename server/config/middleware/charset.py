from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]


def ignore_request_charset(get_response: Handler) -> Handler:
    """Read every request as UTF-8. Django takes any codec's name, even `hex`."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        request.encoding = "utf-8"
        return get_response(request)

    return handle_request
