from io import BytesIO

import pypdfium2
import pytest
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.pdfgen.canvas import Canvas

from apps.common.tests.downloads import read_chunks, read_pdf_pages
from apps.files.tests.factories import PDF_CONTENT, DocumentFactory, PhotoFactory
from apps.maintenance.tests.test_inspections import record_hood_service

pytestmark = pytest.mark.django_db


def get_pdf(client, location, **options):
    path = f"/locations/{location.id}/inspection-record.pdf"
    return b"".join(read_chunks(client.get(path, **options)))


def get_pdf_text(client, location, **options):
    return " ".join(read_pdf_pages(get_pdf(client, location, **options)))


def build_pdf(page_colors, **options):
    canvas = Canvas(BytesIO(), **options)
    for color in page_colors:
        canvas.setFillColor(color)
        canvas.rect(0, 0, 20_000, 20_000, fill=True)
        canvas.showPage()
    return canvas.getpdfdata()


def list_image_colors(content):
    """Return the strongest channel of each image in the PDF `content`."""
    pixels = [
        image.get_bitmap().to_pil().convert("RGB").getpixel((20, 20))
        for page in pypdfium2.PdfDocument(content)
        for image in page.get_objects([pypdfium2.raw.FPDF_PAGEOBJ_IMAGE])
    ]
    return [("red", "green", "blue")[pixel.index(max(pixel))] for pixel in pixels]


@pytest.fixture
def record_certificate(approver_client, approver, location):
    def record(content, **fields):
        document = DocumentFactory(owner=approver, file__data=content)
        record_hood_service(
            approver_client, location, certificateIds=[document.id], **fields
        )

    return record


def test_pdf_shows_dates_and_status(approver_client, requester_client, location):
    record_hood_service(approver_client, location)

    text = get_pdf_text(requester_client, location)

    assert "January 2, 2027 July 1, 2027 Up to date" in text


def test_pdf_marks_a_service_that_the_restaurant_reported(approver_client, location):
    record_hood_service(approver_client, location)

    text = get_pdf_text(approver_client, location)

    assert "Hood & <Duct> Co Reported by the restaurant" in text


def test_pdf_marks_a_service_that_a_coordinator_recorded(coordinator_client, location):
    record_hood_service(coordinator_client, location)

    text = get_pdf_text(coordinator_client, location)

    assert "Hood & <Duct> Co Recorded by a Pilotlight coordinator" in text


def test_pdf_is_in_the_language_of_the_reader(approver_client, location):
    text = get_pdf_text(approver_client, location, headers={"Accept-Language": "es"})

    assert "Registro de inspecciones" in text


def test_photo_certificate_is_printed(approver_client, approver, location):
    photo = PhotoFactory(owner=approver)
    record_hood_service(approver_client, location, certificateIds=[photo.id])

    assert list_image_colors(get_pdf(approver_client, location)) == ["red"]


@pytest.mark.parametrize(
    "options",
    [
        {},
        {"pagesize": (14_400, 14_400)},
        {"encrypt": StandardEncryption("", "owner password", canModify=0)},
    ],
    ids=["plain", "largest page size", "locked against edits"],
)
def test_each_page_of_a_pdf_certificate_is_printed(
    approver_client, location, record_certificate, options
):
    record_certificate(build_pdf(["green", "blue"], **options))

    assert list_image_colors(get_pdf(approver_client, location)) == ["green", "blue"]


def test_only_the_latest_certificate_is_printed(
    approver_client, location, record_certificate
):
    record_certificate(build_pdf(["green"]), doneOn="2026-01-02")
    record_certificate(build_pdf(["blue"]), doneOn="2026-07-02")
    record_hood_service(approver_client, location, doneOn="2027-01-02")

    assert list_image_colors(get_pdf(approver_client, location)) == ["blue"]


def test_pdf_has_no_links(approver_client, location, record_certificate):
    record_certificate(build_pdf(["green"]))

    assert b"/URI" not in get_pdf(approver_client, location)


@pytest.mark.parametrize(
    "content",
    [PDF_CONTENT, build_pdf(["green"], encrypt="password")],
    ids=["damaged", "encrypted"],
)
def test_unreadable_certificate_is_replaced_by_a_note(
    approver_client, location, record_certificate, content
):
    record_certificate(content)

    assert "This file can't be printed here." in get_pdf_text(approver_client, location)


def test_truncated_certificate_states_its_page_count(
    approver_client, location, record_certificate
):
    record_certificate(build_pdf(["green"] * 21, pagesize=(20, 800)))

    assert "Pages printed here: 20 of 21." in get_pdf_text(approver_client, location)
