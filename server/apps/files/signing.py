"""Signed download URLs, which image views can load without a bearer header."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from django.core import signing
from django.db import models
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from apps.common.errors import NotFoundError

URL_LIFETIME = timedelta(days=7)


class FileVariant(models.TextChoices):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def build_file_url(request: HttpRequest, upload_id: UUID) -> str:
    return _build_signed_url(request, upload_id, FileVariant.FULL)


def build_thumbnail_url(request: HttpRequest, upload_id: UUID) -> str:
    return _build_signed_url(request, upload_id, FileVariant.THUMBNAIL)


def verify_signature(
    *, upload_id: UUID, variant: str, expires: int, signature: str
) -> None:
    expected_signature = _compute_signature(upload_id, variant, expires)
    is_expired = expires <= timezone.now().timestamp()
    if is_expired or not constant_time_compare(signature, expected_signature):
        raise NotFoundError


def _build_signed_url(request: HttpRequest, upload_id: UUID, variant: str) -> str:
    # Counting from midnight makes the URL constant within a day, and so cacheable.
    midnight = datetime.combine(timezone.now(), time.min, UTC)
    expires = int((midnight + URL_LIFETIME).timestamp())
    signature = _compute_signature(upload_id, variant, expires)
    return request.build_absolute_uri(
        f"/files/{upload_id}?variant={variant}&expires={expires}&signature={signature}"
    )


def _compute_signature(upload_id: UUID, variant: str, expires: int) -> str:
    return signing.Signer(salt="files").signature(f"{upload_id}:{variant}:{expires}")
