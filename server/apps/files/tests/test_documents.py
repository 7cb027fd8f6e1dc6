import uuid

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import VendorUserFactory
from apps.files.services import MEGABYTE
from apps.files.tests.factories import PDF_CONTENT, encode_image
from apps.files.tests.uploads import upload_file

pytestmark = pytest.mark.django_db


def test_pdf_is_downloaded_unchanged():
    url = upload_file("/documents", PDF_CONTENT).json()["url"]

    assert create_client().get(url).getvalue() == PDF_CONTENT


def test_pdf_is_served_as_an_attachment_whatever_its_name():
    url = upload_file("/documents", PDF_CONTENT).json()["url"]

    response = create_client().get(url)

    assert response["Content-Type"] == "application/pdf"
    assert response["Content-Disposition"].startswith("attachment")


def test_pdf_has_no_thumbnail():
    assert upload_file("/documents", PDF_CONTENT).json()["thumbnailUrl"] is None


@pytest.mark.parametrize(
    "content",
    [encode_image(), b"<html></html>", PDF_CONTENT[:30]],
    ids=["jpeg", "html", "truncated"],
)
def test_anything_but_a_complete_pdf_is_rejected(content):
    assert upload_file("/documents", content).json()["code"] == "invalid_document"


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_size_limit_is_10_megabytes(extra_bytes, expected_status):
    content = b"%PDF-".ljust(10 * MEGABYTE - 5 + extra_bytes) + b"%%EOF"

    assert upload_file("/documents", content).status_code == expected_status


def test_repeated_client_id_returns_the_same_document():
    fields = {"user": VendorUserFactory(), "clientId": uuid.uuid4()}
    first = upload_file("/documents", PDF_CONTENT, **fields)

    second = upload_file("/documents", PDF_CONTENT, **fields)

    assert (second.status_code, second.json()["id"]) == (200, first.json()["id"])
