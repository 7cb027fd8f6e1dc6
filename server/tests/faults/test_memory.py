"""Each test measures the peak resident memory of a new server process."""

import os
import re
import resource
import sys
from concurrent.futures import ThreadPoolExecutor
from copy import copy
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
from PIL import Image

from apps.common.tests.downloads import read_pdf_pages
from apps.common.tests.processes import create_api_server
from apps.files.services import MEGABYTE
from apps.files.tests.factories import encode_image
from apps.imports.tests.spreadsheets import (
    create_workbook,
    create_xlsx,
    replace_in_xlsx,
)
from tests.stack.clients import read_json
from tests.stack.jobs import LINE, create_job

pytestmark = [
    pytest.mark.slow,
    pytest.mark.skipif(sys.platform != "linux", reason="reads /proc"),
]

MAX_MEGABYTES = 512
MAX_ORDINARY_MEGABYTES = 250
# One character of each fallback font.
NAME_IN_EVERY_SCRIPT = "ش א क Ψ Ա ক ሀ ა ક ਕ ಕ ក ກ ക က କ ක க క ก ཀ 🍕 锅 한"


@pytest.fixture
def api_server(stack):
    with create_api_server(stack.environment) as service:
        yield service


@pytest.fixture
def client(api_server, coordinator):
    client = copy(coordinator)
    client.base_url = f"http://{api_server.address}"
    return client


def get_peak_megabytes(service):
    status = Path(f"/proc/{service.process.pid}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+) kB", status)[1]) // 1024


def build_largest_photo(image_format, **options):
    image = Image.new("RGB", (8660, 5773), "red")
    return encode_image(image, image_format, **options).ljust(15 * MEGABYTE)


def build_workbook(old_bytes, new_bytes):
    file = create_xlsx(create_workbook(["Name"]))
    part_name = "xl/worksheets/sheet1.xml"
    return replace_in_xlsx(file, part_name, old_bytes, new_bytes).read()


def collect_statuses(send_request, request_count=6):
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return {future.result().status_code for future in futures}


@pytest.mark.parametrize("path", ["/jobs", "/photos"])
@pytest.mark.parametrize(
    "headers", [{}, {"Content-Length": str(200 * MEGABYTE)}], ids=["chunked", "sized"]
)
def test_body_of_200_mb_is_rejected(api_server, client, path, headers):
    chunks = [bytes(MEGABYTE)] * 200

    statuses = collect_statuses(
        lambda: client.post(path, content=iter(chunks), headers=headers)
    )

    assert statuses == {413}
    assert get_peak_megabytes(api_server) < MAX_MEGABYTES


@pytest.mark.parametrize(
    ("line", "line_count", "expected_status"),
    [(LINE, 101, 400), (LINE, 9000, 400), ({}, 340_000, 413)],
)
def test_quote_with_too_many_lines_is_rejected(
    api_server, client, approver, line, line_count, expected_status
):
    path = f"/jobs/{create_job(approver)['id']}/quote"

    statuses = collect_statuses(
        lambda: client.post(path, {"lines": [line] * line_count}), 10
    )

    assert statuses == {expected_status}
    assert get_peak_megabytes(api_server) < MAX_MEGABYTES


def test_photo_of_169_megapixels_is_rejected(api_server, client):
    content = encode_image(Image.new("1", (13_000, 13_000)), "PNG")

    assert collect_statuses(lambda: client.upload_file("/photos", content)) == {413}
    assert get_peak_megabytes(api_server) < MAX_MEGABYTES


@pytest.mark.parametrize(
    ("image_format", "options"),
    [("PNG", {}), ("JPEG", {"progressive": True, "subsampling": 0})],
)
def test_largest_photo_is_accepted(api_server, client, image_format, options):
    content = build_largest_photo(image_format, **options)

    assert collect_statuses(lambda: client.upload_file("/photos", content)) == {201}
    assert get_peak_megabytes(api_server) < MAX_MEGABYTES


@pytest.mark.parametrize(
    ("padding", "repeat_count"),
    [(b" ", 600 * MEGABYTE), (b"<c/>", 5_000_000), (b"<c/>", 990_000)],
)
def test_expanding_workbook_is_rejected(api_server, client, padding, repeat_count):
    content = build_workbook(b"</row>", padding * repeat_count + b"</row>")

    statuses = collect_statuses(lambda: client.upload_file("/vendors/import", content))

    assert statuses == {413}
    assert get_peak_megabytes(api_server) < MAX_MEGABYTES


def test_workbook_that_passes_the_size_checks_is_stopped(api_server, client):
    validation = b'<dataValidation sqref="%s"/>' % (b"A1 " * 9_000_000)
    part_end = b"</sheetData><dataValidations>%s</dataValidations>" % validation
    content = build_workbook(b"</sheetData>", part_end)

    assert client.upload_file("/vendors/import", content).is_client_error
    assert get_peak_megabytes(api_server) < MAX_MEGABYTES


def test_largest_photo_is_accepted_after_twenty_sign_ups(stack, api_server, client):
    collect_statuses(lambda: stack.create_client(api_server).sign_up().get("/me"), 20)

    assert client.upload_file("/photos", build_largest_photo("PNG")).status_code == 201
    assert get_peak_megabytes(api_server) < MAX_MEGABYTES


def record_every_service(client, upload_path=None, build_content=None):
    """Record each inspected service, and return the path of the record's PDF.

    With `upload_path`, each has three certificates from `build_content`.
    """
    [location] = read_json(client.get("/locations"))["results"]
    location_path = f"/locations/{location['id']}"
    for item in read_json(client.get(f"{location_path}/inspection-record"))["items"]:
        uploads = [
            read_json(client.upload_file(upload_path, build_content()))
            for _ in range(3 if upload_path else 0)
        ]
        body = {
            "categoryId": item["categoryId"],
            "doneOn": str(datetime.now(UTC).date() - timedelta(days=2)),
            "providerName": NAME_IN_EVERY_SCRIPT,
            "certificateIds": [upload["id"] for upload in uploads],
        }
        read_json(client.post(f"{location_path}/external-services", body))
    return f"{location_path}/inspection-record.pdf"


def create_noise_image():
    return Image.frombytes("RGB", (1600, 1600), os.urandom(1600 * 1600 * 3))


def build_noise_photo():
    return encode_image(create_noise_image(), quality=95)


def build_noise_pdf():
    image = create_noise_image()
    return encode_image(image, "PDF", save_all=True, append_images=[image.rotate(90)])


def test_pdf_with_every_fallback_font_keeps_the_process_small(stack, api_server):
    client = stack.create_client(api_server).sign_up()

    assert client.get(record_every_service(client)).status_code == 200
    assert get_peak_megabytes(api_server) < MAX_ORDINARY_MEGABYTES


@pytest.mark.parametrize(
    ("upload_path", "build_content", "expected_page_count"),
    [("/photos", build_noise_photo, 15), ("/documents", build_noise_pdf, 30)],
)
def test_four_largest_inspection_pdfs_fit_an_enforced_limit(
    api_server, approver, upload_path, build_content, expected_page_count
):
    pdf_path = record_every_service(approver, upload_path, build_content)
    approver.base_url = f"http://{api_server.address}"
    limit = MAX_MEGABYTES * MEGABYTE
    resource.prlimit(api_server.process.pid, resource.RLIMIT_DATA, (limit, limit))

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(approver.get, [pdf_path] * 4))

    assert [response.status_code for response in responses] == [200] * 4
    for response in responses:
        text = " ".join(read_pdf_pages(response.content))
        assert text.count("Certificate: ") == expected_page_count
    assert get_peak_megabytes(api_server) < MAX_MEGABYTES
