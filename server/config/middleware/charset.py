from django.http import HttpRequest, HttpResponseBase

from config.middleware.types import Handler


def ignore_request_charset(get_response: Handler) -> Handler:
    """Wrap `get_response` to force UTF-8. Django accepts any codec, even `hex`."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        request.encoding = "utf-8"
        return get_response(request)

    return handle_request
