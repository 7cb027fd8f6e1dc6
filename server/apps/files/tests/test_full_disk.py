import errno
from tempfile import SpooledTemporaryFile
from unittest.mock import patch

import httpx
import pytest
from django.core.files.base import ContentFile

from apps.accounts.tests.calls import get_error
from apps.files.models import Upload
from apps.files.tests.factories import PDF_CONTENT, encode_image
from apps.files.tests.uploads import upload_file
from config.asgi import application

FULL_DISK_ERROR = OSError(errno.ENOSPC, "No space left on device")


def generate_partial_chunks():
    yield b"partial"
    raise FULL_DISK_ERROR


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("path", "content", "saved_count"),
    [
        ("/photos", encode_image(), 0),
        ("/photos", encode_image(), 1),
        ("/documents", PDF_CONTENT, 0),
    ],
    ids=["photo", "thumbnail", "document"],
)
def test_full_disk_returns_503_and_leaves_nothing(
    settings, tmp_path, path, content, saved_count
):
    settings.MEDIA_ROOT = tmp_path
    settings.STORAGES = {
        "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}
    }
    chunks_by_file = [[b"whole"]] * saved_count + [generate_partial_chunks()]

    with patch.object(ContentFile, "chunks", side_effect=chunks_by_file):
        response = upload_file(path, content)

    assert get_error(response) == (503, "storage_unavailable")
    assert (list(tmp_path.rglob("*.*")), Upload.objects.count()) == ([], 0)


async def test_full_temporary_directory_returns_503():
    client = httpx.AsyncClient(transport=httpx.ASGITransport(application))

    with patch.object(SpooledTemporaryFile, "write", side_effect=FULL_DISK_ERROR):
        response = await client.post("http://testserver/photos", content=b"photo")

    assert get_error(response) == (503, "storage_unavailable")
