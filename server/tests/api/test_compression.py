import gzip
import re
import zlib

import pytest

from apps.common.tests.downloads import read_chunks
from config.middleware.compression import GZIP_WINDOW_BITS, is_compressible_route
from tests.api.schema import OPERATIONS_BY_ROUTE, SCHEMA
from tests.api.table import CALLS
from tests.api.transport import read_content, roll_back_changes

pytestmark = pytest.mark.django_db

GZIP_HEADERS = {"Accept-Encoding": "gzip"}
SECRET_FIELD_NAME = re.compile(
    r"token|secret|password|credential|signature|ticket|nonce"
    r"|((?<!post)code|key|link|otp|pin|uri|url)s?$",
    re.IGNORECASE,
)
PUBLIC_FIELDS = {
    "BreakdownRow.key",
    "Country.code",
    "Currency.code",
    "Error.code",
    "LegalLinks.privacyUrl",
    "LegalLinks.termsUrl",
    "MaintenanceRule.key",
    "TimeZone.code",
}
# A signature opens one file, and changes daily. Guessing it from compressed lengths
# takes thousands of the victim's requests, which no cookie lets another site send.
SIGNED_FILE_URL_FIELDS = {
    "Attachment.thumbnailUrl",
    "Attachment.url",
    "JobDetail.photoUrls",
    "Message.photoUrl",
    "Photo.thumbnailUrl",
    "Photo.url",
}


def iterate_fields(node, schema_name=""):
    """Yield the schema name and the field name of each property under `node`."""
    if isinstance(node, list):
        for child in node:
            yield from iterate_fields(child, schema_name)
    elif isinstance(node, dict):
        if "$ref" in node:
            schema_name = node["$ref"].split("/")[-1]
            node = SCHEMA.raw_schema["components"]["schemas"][schema_name]
        yield from ((schema_name, name) for name in node.get("properties", {}))
        yield from iterate_fields(list(node.values()), schema_name)


def find_secret_fields(operation):
    fields = {
        f"{schema_name}.{name}"
        for schema_name, name in iterate_fields(operation.definition.raw["responses"])
        if SECRET_FIELD_NAME.search(name)
    }
    return fields - PUBLIC_FIELDS - SIGNED_FILE_URL_FIELDS


def find_call(route):
    return next(call for call in CALLS if str(call) == route)


def list_calls_returning(content_type):
    return [
        call
        for call in CALLS
        for response in call.operation.definition.raw["responses"].values()
        if content_type in response.get("content", {})
    ]


@pytest.fixture
def send_gzip_call(dataset, clients):
    @roll_back_changes()
    def send_call(call, headers=GZIP_HEADERS):
        role = call.roles[0]
        call = call.fill_placeholders(dataset.get_placeholder_values(role))
        send_request = getattr(clients[role], call.method.lower())
        response = send_request(call.url, call.body, headers=headers)
        assert response.status_code in call.allowed_statuses
        return response

    return send_call


def test_no_compressible_operation_returns_a_token_or_a_code():
    secret_fields = {
        (operation.label, field)
        for operation in OPERATIONS_BY_ROUTE.values()
        if is_compressible_route(*operation.label.split())
        for field in find_secret_fields(operation)
    }

    assert secret_fields == set()


@pytest.mark.parametrize(
    "route",
    ["POST /auth/signin", "POST /auth/refresh", "POST /invites", "POST /cards/setup"],
)
def test_known_secret_is_detected_in_the_schema(route):
    assert find_secret_fields(OPERATIONS_BY_ROUTE[route]) != set()


@pytest.mark.parametrize(
    "call", [call for call in CALLS if find_secret_fields(call.operation)], ids=str
)
def test_response_with_a_token_or_a_code_is_not_compressed(call, send_gzip_call):
    assert "Content-Encoding" not in send_gzip_call(call)


@pytest.mark.parametrize("call", list_calls_returning("application/pdf"), ids=str)
def test_pdf_or_photo_is_not_compressed(call, send_gzip_call):
    response = send_gzip_call(call)

    assert read_content(response).startswith((b"%PDF", b"\xff\xd8"))


@pytest.mark.parametrize("call", list_calls_returning("text/csv"), ids=str)
def test_csv_is_one_gzip_member(call, send_gzip_call):
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)

    decompressor.decompress(read_content(send_gzip_call(call)))

    assert (decompressor.eof, decompressor.unused_data) == (True, b"")


def test_each_csv_chunk_can_be_decompressed_on_arrival(send_gzip_call):
    call = find_call("GET /reports/invoices.csv")
    expected_chunks = read_chunks(send_gzip_call(call, headers={}))
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)

    chunks = read_chunks(send_gzip_call(call))

    assert list(map(decompressor.decompress, chunks)) == [*expected_chunks, b""]


def test_job_write_is_compressed(send_gzip_call):
    call = find_call("POST /jobs")

    assert send_gzip_call(call)["Content-Encoding"] == "gzip"


def test_compressed_json_equals_the_plain_response(clients):
    expected_content = clients["approver"].get("/categories").content

    response = clients["approver"].get("/categories", headers=GZIP_HEADERS)

    assert gzip.decompress(response.content) == expected_content


@pytest.mark.parametrize("url", ["/home", "/categories?pageSize=200"])
def test_launch_response_shrinks_to_under_30_percent(url, clients):
    content = clients["approver"].get(url, headers=GZIP_HEADERS).content

    assert len(content) < 0.3 * len(gzip.decompress(content))
