import pytest
import time_machine
from django.test import RequestFactory

from apps.accounts.tests.clients import create_client
from apps.files.signing import build_file_url, build_thumbnail_url
from apps.files.tests.factories import DocumentFactory, PhotoFactory

pytestmark = pytest.mark.django_db

REQUEST = RequestFactory().get("/")


def build_url_at(time, photo):
    with time_machine.travel(time):
        return build_file_url(REQUEST, photo.id)


def test_url_is_constant_within_a_day():
    photo = PhotoFactory()

    morning_url = build_url_at("2027-01-08T00:01Z", photo)

    assert build_url_at("2027-01-08T23:59Z", photo) == morning_url


@pytest.mark.parametrize(
    ("time", "expected_status"),
    [("2027-01-14T23:59Z", 200), ("2027-01-15T00:00Z", 404)],
)
def test_url_expires_within_a_week(time, expected_status):
    url = build_url_at("2027-01-08T00:01Z", PhotoFactory())

    with time_machine.travel(time):
        assert create_client().get(url).status_code == expected_status


def test_signature_is_invalid_for_another_photo():
    photo, other_photo = PhotoFactory.create_batch(2)
    url = build_file_url(REQUEST, photo.id).replace(str(photo.id), str(other_photo.id))

    assert create_client().get(url).status_code == 404


def test_expiry_cannot_be_extended():
    url = build_file_url(REQUEST, PhotoFactory().id).replace("expires=", "expires=9")

    assert create_client().get(url).status_code == 404


def test_thumbnail_of_a_document_is_not_found():
    url = build_thumbnail_url(REQUEST, DocumentFactory().id)

    assert create_client().get(url).status_code == 404


def test_client_that_accepts_only_images_gets_the_photo():
    url = build_file_url(REQUEST, PhotoFactory().id)

    response = create_client().get(url, headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"


def test_download_has_safe_headers():
    response = create_client().get(build_file_url(REQUEST, PhotoFactory().id))

    assert response["X-Content-Type-Options"] == "nosniff"
    assert response["Cache-Control"].startswith("private")
    assert "sandbox" in response["Content-Security-Policy"]
