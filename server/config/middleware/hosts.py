from django.http import HttpRequest, HttpResponseBase

from config.middleware.types import Handler


def require_allowed_host(get_response: Handler) -> Handler:
    """Apply ALLOWED_HOSTS before `get_response`, not when a view first builds a URL."""

    def handle_request(request: HttpRequest) -> HttpResponseBase:
        # A load balancer probes each server by its IP address.
        if request.path != "/health":
            request.get_host()
        return get_response(request)

    return handle_request
