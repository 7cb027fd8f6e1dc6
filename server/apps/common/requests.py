from functools import cache
from typing import TYPE_CHECKING, Any, cast

from rest_framework.request import Request
from rest_framework.serializers import Serializer

if TYPE_CHECKING:
    from apps.accounts.models import Session, User


def get_user(request: Request) -> "User":
    """Return the caller of a view that requires authentication."""
    return cast("User", request.user)


def get_current_session(request: Request) -> "Session":
    return cast("Session", request.auth)


def parse_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    """Validate the body. For PATCH, every field is optional and has no default."""
    serializer = serializer_class(data=request.data, partial=request.method == "PATCH")
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def parse_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    serializer = _get_shared_serializer(serializer_class)
    return dict(serializer.run_validation(request.query_params))


@cache
def _get_shared_serializer(serializer_class: type[Serializer]) -> Serializer:
    """A new instance would copy every field. `run_validation` keeps no state."""
    return serializer_class()
