"""Signed download URLs, which image views can load without a bearer header."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from django.core import signing
from django.db import models
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from rest_framework.request import Request

from apps.accounts.models import Session, User
from apps.common.errors import NotFoundError
from apps.common.queries import get_by_id
from apps.common.requests import get_current_session

URL_LIFETIME = timedelta(days=7)


class FileVariant(models.TextChoices):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def build_file_url(request: Request, upload_id: UUID) -> str:
    return _build_signed_url(request, upload_id, FileVariant.FULL)


def build_thumbnail_url(request: Request, upload_id: UUID) -> str:
    return _build_signed_url(request, upload_id, FileVariant.THUMBNAIL)


def get_signed_user(
    *, upload_id: UUID, variant: str, expires: int, signature: str
) -> User:
    """Return the user that a URL was signed for, if it and its session are valid."""
    session_id = signature.partition(".")[0]
    expected_signature = _compute_signature(upload_id, variant, expires, session_id)
    is_expired = expires <= timezone.now().timestamp()
    if is_expired or not constant_time_compare(signature, expected_signature):
        raise NotFoundError
    return get_by_id(Session.objects.select_related("user"), UUID(session_id)).user


def _build_signed_url(request: Request, upload_id: UUID, variant: str) -> str:
    # Counting from midnight makes the URL constant within a day, and so cacheable.
    midnight = datetime.combine(timezone.now(), time.min, UTC)
    expires = int((midnight + URL_LIFETIME).timestamp())
    session_id = get_current_session(request).id.hex
    signature = _compute_signature(upload_id, variant, expires, session_id)
    return request.build_absolute_uri(
        f"/files/{upload_id}?variant={variant}&expires={expires}&signature={signature}"
    )


def _compute_signature(
    upload_id: UUID, variant: str, expires: int, session_id: str
) -> str:
    value = f"{upload_id}:{variant}:{expires}:{session_id}"
    return f"{session_id}.{signing.Signer(salt='files').signature(value)}"
