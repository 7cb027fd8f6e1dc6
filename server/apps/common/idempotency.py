"""Makes a request that is repeated after a lost response succeed, with one effect.

No response is stored. A repeat reloads the record with the caller's current access.
"""

import hashlib
import json
from collections.abc import Callable, Mapping, Sequence
from datetime import timedelta
from functools import partial, wraps
from http import HTTPStatus
from typing import Any, cast
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.errors import ClientIdConflictError, NotFoundError
from apps.common.models import CompletedWrite
from apps.common.requests import get_user, parse_body

RETENTION_PERIOD = timedelta(days=30)

Handler = Callable[..., Response]
StoredResult = dict[str, Any]


class ClientIdInputSerializer(serializers.Serializer):
    client_id = serializers.UUIDField(required=False)


class IdempotentView(APIView):
    """A view whose `post` runs once for each `clientId`. A repeat calls `replay`."""

    # The response fields that `replay` receives. List only IDs and counts, since they
    # outlive a deleted account.
    stored_fields: Sequence[str] = ("id",)
    post: Handler

    def replay(self, request: Request, result: StoredResult) -> Response:
        """Respond to a repeat. Override it if the response of `post` has a body."""
        return Response(status=HTTPStatus.NO_CONTENT)

    def consume_rate_limits(self, request: Request) -> None:
        """Count a POST here, since `post` can run in a transaction that rolls back."""

    def get_client_id_owner(self, request: Request) -> str:
        return str(get_user(request).id)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if request.method == "POST":
            self.consume_rate_limits(request)
            if client_id := parse_client_id(request):
                # `dispatch` looks up its handler after this method returns.
                self.post = partial(self._post_once, self.post, client_id)

    @transaction.atomic
    def _post_once(
        self, post: Handler, client_id: UUID, request: Request, **path_parameters: Any
    ) -> Response:
        key = f"{self.get_client_id_owner(request)} {client_id}"
        content_hash = _hash_text(f"{key} {request.path} {_serialize_body(request)}")
        # A concurrent repeat waits in this INSERT until the first request has ended.
        write, is_new = CompletedWrite.objects.get_or_create(
            key_hash=_hash_text(key), defaults={"content_hash": content_hash}
        )
        if is_new:
            response = post(request, **path_parameters)
            body = response.data or {}
            write.result = {
                name: body[name] for name in self.stored_fields if name in body
            }
            write.save(update_fields=["result"])
            return response
        # `replay` checks access first, so a conflict reveals no inaccessible ID.
        response = self.replay(request, write.result)
        if write.content_hash != content_hash:
            raise ClientIdConflictError(write.result.get("id", client_id))
        return response


def idempotent_deletion(delete: Handler) -> Handler:
    """Decorate a view's `delete` method with `delete_once`, in one transaction."""

    @wraps(delete)
    @transaction.atomic
    def handle_delete(view: APIView, request: Request, **kwargs: Any) -> Response:
        delete_once(request, lambda: delete(view, request, **kwargs))
        return Response(status=HTTPStatus.NO_CONTENT)

    return handle_delete


def delete_once(request: Request, delete: Callable[[], object]) -> None:
    """Call `delete`, ignoring its NotFoundError if the caller deleted the record."""
    key = f"{get_user(request).id} {request.path}"
    try:
        delete()
    except NotFoundError:
        if not is_completed(key):
            raise
    else:
        mark_completed(key)


def parse_client_id(request: Request) -> UUID | None:
    if not isinstance(request.data, Mapping) or request.data.get("client_id") is None:
        return None
    return parse_body(request, ClientIdInputSerializer).get("client_id")


def mark_completed(key: str) -> None:
    write = CompletedWrite(key_hash=_hash_text(key))
    CompletedWrite.objects.bulk_create([write], ignore_conflicts=True)


def is_completed(key: str) -> bool:
    return CompletedWrite.objects.filter(key_hash=_hash_text(key)).exists()


def delete_old_completed_writes() -> None:
    oldest_kept_time = timezone.now() - RETENTION_PERIOD
    CompletedWrite.objects.filter(created_at__lt=oldest_kept_time).delete()


def _serialize_body(request: Request) -> str:
    """Omits passwords, which must not be stored under a fast hash."""
    body = {
        name: value
        for name, value in cast("Mapping[str, Any]", request.data).items()
        if not name.endswith("password")
    }
    return json.dumps(body, sort_keys=True, default=_hash_file)


def _hash_file(file: File) -> str:
    digest = hashlib.sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    file.seek(0)
    return digest.hexdigest()


def _hash_text(text: str) -> str:
    return salted_hmac("completed_write", text, algorithm="sha256").hexdigest()
