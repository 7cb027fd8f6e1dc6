import uuid
from datetime import timedelta

import pytest
from django.core.files.storage import InMemoryStorage
from PIL import ExifTags, Image

from apps.accounts.tests.factories import RequesterFactory
from apps.common.rate_limits import RateLimit
from apps.files.models import Upload
from apps.files.services import MEGABYTE
from apps.files.tests.factories import PDF_CONTENT, encode_image
from apps.files.tests.uploads import download_image, upload_file

pytestmark = pytest.mark.django_db


def upload_and_download(content, url_field="url"):
    return download_image(upload_file("/photos", content).json()[url_field])


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_upload_returns_with_the_id_and_urls():
    response = upload_file("/photos", encode_image())

    assert response.status_code == 201
    assert set(response.json()) == {"id", "url", "thumbnailUrl"}


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((4000, 3000), (1600, 1200)),
        ((1000, 2000), (800, 1600)),
        ((640, 480), (640, 480)),
        ((8000, 1), (1600, 1)),
    ],
)
def test_longest_side_is_at_most_1600_pixels(size, expected_size):
    content = encode_image(Image.new("RGB", size))

    assert upload_and_download(content).size == expected_size


def test_reduced_photo_has_no_unfilled_row():
    content = encode_image(Image.new("RGB", (3333, 1001), "black"), "PNG")

    assert upload_and_download(content).convert("L").getextrema() == (0, 0)


def test_thumbnail_is_400_pixels():
    content = encode_image(Image.new("RGB", (1600, 1200)))

    assert upload_and_download(content, "thumbnailUrl").size == (400, 300)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_orientation_is_applied(image_format):
    exif = create_exif(ExifTags.Base.Orientation, 6).tobytes()
    content = encode_image(Image.new("RGB", (128, 64)), image_format, exif=exif)

    assert upload_and_download(content).size == (64, 128)


def test_metadata_is_removed():
    exif = create_exif(ExifTags.Base.Artist, "Maria")

    image = upload_and_download(encode_image(exif=exif, comment="Kitchen", xmp=b"<x/>"))

    assert not {"exif", "comment", "xmp"} & set(image.info)


def test_heic_named_jpg_is_stored_as_a_jpeg():
    image = upload_and_download(encode_image(Image.new("RGB", (70, 90), "red"), "HEIF"))

    assert image.format == "JPEG"
    assert image.getpixel((69, 89)) == pytest.approx((255, 0, 0), abs=5)


@pytest.mark.parametrize(
    ("mode", "color", "expected_gray"),
    [("RGBA", (0, 0, 0, 0), 255), ("I;16", 32768, 128), ("1", 0, 0)],
)
def test_png_keeps_its_appearance(mode, color, expected_gray):
    image = upload_and_download(encode_image(Image.new(mode, (8, 8), color), "PNG"))

    assert image.convert("L").getpixel((0, 0)) == expected_gray


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_truncated_photo_is_rejected(image_format):
    noise = Image.effect_noise((128, 128), 64).convert("RGB")
    content = encode_image(noise, image_format)

    response = upload_file("/photos", content[: len(content) // 2])

    assert (response.status_code, response.json()["code"]) == (400, "invalid_photo")


@pytest.mark.parametrize(
    "content",
    [PDF_CONTENT, b"<svg/>", encode_image(image_format="TIFF")],
    ids=["pdf", "svg", "tiff"],
)
def test_other_format_is_rejected(content):
    assert upload_file("/photos", content).json()["code"] == "invalid_photo"


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_size_limit_is_15_megabytes(extra_bytes, expected_status):
    content = encode_image().ljust(15 * MEGABYTE + extra_bytes)

    assert upload_file("/photos", content).status_code == expected_status


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10000, 5001), (13000, 13000), (1, 20001)])
def test_too_many_pixels_are_rejected_from_the_header_alone(size):
    header = encode_image(Image.new("1", size), "PNG")[:60]

    response = upload_file("/photos", header)

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


def test_repeated_client_id_returns_the_same_photo():
    fields = {"user": RequesterFactory(), "clientId": uuid.uuid4()}
    first = upload_file("/photos", encode_image(), **fields)

    second = upload_file("/photos", encode_image(), **fields)

    assert (second.status_code, second.json()["id"]) == (200, first.json()["id"])


def test_repeated_client_id_with_another_photo_is_a_conflict():
    fields = {"user": RequesterFactory(), "clientId": uuid.uuid4()}
    first = upload_file("/photos", encode_image(), **fields)

    second = upload_file("/photos", encode_image(image_format="PNG"), **fields)

    assert second.status_code == 409
    assert second.json()["existingId"] == first.json()["id"]


def test_client_id_of_another_user_creates_a_new_photo():
    client_id = uuid.uuid4()
    upload_file("/photos", encode_image(), clientId=client_id)

    response = upload_file("/photos", encode_image(), clientId=client_id)

    assert response.status_code == 201


def test_storage_failure_leaves_no_row(monkeypatch):
    def fail_to_save(*args, **kwargs):
        raise ConnectionError

    monkeypatch.setattr(InMemoryStorage, "save", fail_to_save)

    with pytest.raises(ConnectionError):
        upload_file("/photos", encode_image())

    assert not Upload.objects.exists()


def test_uploads_are_rate_limited(monkeypatch, settings):
    settings.RATE_LIMIT_FACTOR = 1
    limit = RateLimit(name="upload", max_count=1, window=timedelta(days=1))
    monkeypatch.setattr("apps.files.views.UPLOAD_LIMIT", limit)
    user = RequesterFactory()
    upload_file("/photos", encode_image(), user=user)

    assert upload_file("/photos", encode_image(), user=user).status_code == 429
