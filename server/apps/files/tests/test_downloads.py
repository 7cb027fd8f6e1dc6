import pytest
import time_machine

from apps.accounts.tests.clients import create_client
from apps.files.signing import build_file_url, build_thumbnail_url
from apps.files.tests.factories import DocumentFactory, PhotoFactory
from apps.files.tests.signed_urls import build_request, sign_url

pytestmark = pytest.mark.django_db


def test_url_is_constant_within_a_day():
    photo = PhotoFactory()
    request = build_request(photo.owner)

    with time_machine.travel("2027-01-08T00:01Z"):
        morning_url = build_file_url(request, photo.id)

    with time_machine.travel("2027-01-08T23:59Z"):
        assert build_file_url(request, photo.id) == morning_url


@pytest.mark.parametrize(
    ("time", "expected_status"),
    [("2027-01-14T23:59Z", 200), ("2027-01-15T00:00Z", 404)],
)
def test_url_expires_within_a_week(time, expected_status):
    with time_machine.travel("2027-01-08T00:01Z"):
        url = sign_url(PhotoFactory())

    with time_machine.travel(time):
        assert create_client().get(url).status_code == expected_status


def test_signature_is_invalid_for_another_photo():
    photo, other_photo = PhotoFactory.create_batch(2)
    url = sign_url(photo).replace(str(photo.id), str(other_photo.id))

    assert create_client().get(url).status_code == 404


def test_signature_is_invalid_for_another_session():
    photo = PhotoFactory()
    request, other_request = build_request(photo.owner), build_request(photo.owner)
    url = build_file_url(request, photo.id)

    changed_url = url.replace(request.auth.id.hex, other_request.auth.id.hex)

    assert create_client().get(changed_url).status_code == 404


def test_expiry_cannot_be_extended():
    url = sign_url(PhotoFactory()).replace("expires=", "expires=9")

    assert create_client().get(url).status_code == 404


def test_thumbnail_of_a_document_is_not_found():
    document = DocumentFactory()
    url = build_thumbnail_url(build_request(document.owner), document.id)

    assert create_client().get(url).status_code == 404


def test_client_that_accepts_only_images_gets_the_photo():
    url = sign_url(PhotoFactory())

    response = create_client().get(url, headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"


def test_download_has_safe_headers():
    response = create_client().get(sign_url(PhotoFactory()))

    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["Cache-Control"].startswith("private")
    assert "sandbox" in response["Content-Security-Policy"]
