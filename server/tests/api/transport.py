"""Sends requests in process, and rolls each back so that all see the same data."""

from contextlib import contextmanager
from typing import NamedTuple

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction

from apps.common.tests.downloads import read_chunks, read_pdf_pages
from dev.gateway.database import get_database_path


class TextResponse(NamedTuple):
    status_code: int
    text: str


@contextmanager
def roll_back_changes():
    # `atomic` can't be used, because the rate limits' durable block raises inside one.
    savepoint_id = transaction.savepoint()
    gateway_database = get_database_path().read_bytes()
    try:
        yield
    finally:
        transaction.savepoint_rollback(savepoint_id)
        transaction.savepoint_commit(savepoint_id)
        get_database_path().write_bytes(gateway_database)


def read_content(response):
    return b"".join(read_chunks(response)) if response.streaming else response.content


@roll_back_changes()
def send_call(client, call):
    """Send a call whose placeholders are filled."""
    return send_without_rollback(client, call)


def send_without_rollback(client, call):
    if call.file:
        file = SimpleUploadedFile("upload", call.file)
        response = client.post(call.url, call.body | {"file": file}, format="multipart")
    else:
        response = getattr(client, call.method.lower())(call.url, call.body)
    content = read_content(response)
    if response.get("Content-Type") == "application/pdf":
        return TextResponse(response.status_code, " ".join(read_pdf_pages(content)))
    return TextResponse(response.status_code, content.decode(errors="replace"))
