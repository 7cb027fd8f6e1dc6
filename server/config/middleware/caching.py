from django.http import HttpRequest, HttpResponseBase

from config.middleware.types import Handler


def disable_caching(get_response: Handler) -> Handler:
    """Wrap `get_response` to disable HTTP caching, which would outlive a sign-out."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
