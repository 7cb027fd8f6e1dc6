from functools import cache
from typing import TYPE_CHECKING, Any, cast

from rest_framework.request import Request
from rest_framework.serializers import Serializer

if TYPE_CHECKING:
    from apps.accounts.models import Session, User


def get_user(request: Request) -> "User":
    """Return `request.user` as a User, in a view that requires authentication."""
    return cast("User", request.user)


def get_current_session(request: Request) -> "Session":
    return cast("Session", request.auth)


def parse_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    """Validate `request.data`. For PATCH, fields are optional and have no default."""
    serializer = serializer_class(data=request.data, partial=request.method == "PATCH")
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def parse_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    serializer = get_shared_serializer(serializer_class)
    return dict(serializer.run_validation(request.query_params))


@cache
def get_shared_serializer(serializer_class: type[Serializer]) -> Serializer:
    """Cache `serializer_class()`, which copies every field, for stateless calls."""
    return serializer_class()
