import http.client
import json
from contextlib import closing

import httpx
import pytest
import yaml
from django.conf import settings

from apps.accounts.tests.calls import get_error
from apps.files.services import MEGABYTE
from apps.files.tests.factories import encode_image
from config.middleware.body_limit import UPLOAD_LIMITS_BY_PATH

pytestmark = pytest.mark.django_db


def post_json(client, byte_count, *, is_chunked=False, language="en"):
    body = b'{"refreshToken": "expired"}'.rjust(byte_count)
    headers = {"Content-Type": "application/json", "Accept-Language": language}
    content = iter([body]) if is_chunked else body
    return client.post("/auth/signout", content=content, headers=headers)


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_of_1_mb_is_read(client, is_chunked):
    assert post_json(client, MEGABYTE, is_chunked=is_chunked).status_code == 204


@pytest.mark.parametrize("is_chunked", [False, True])
def test_json_past_1_mb_is_rejected(client, is_chunked):
    response = post_json(client, MEGABYTE + 1, is_chunked=is_chunked)

    assert get_error(response) == (413, "body_too_large")


def test_rejection_is_in_the_callers_language(client):
    response = post_json(client, MEGABYTE + 1, language="es")

    assert response.json()["message"].endswith("El límite es 1 MB.")


@pytest.mark.parametrize(
    ("path", "megabytes", "expected_code"),
    [
        ("/jobs", 2, "body_too_large"),
        ("/photos", 16, "file_too_large"),
        ("/documents", 11, "file_too_large"),
        ("/equipment/import", 6, "spreadsheet_too_large"),
        ("/vendors/import", 6, "spreadsheet_too_large"),
    ],
)
def test_body_is_rejected_before_authentication_and_reading(
    api_server, path, megabytes, expected_code
):
    connection = http.client.HTTPConnection(api_server.address, timeout=30)
    with closing(connection):
        headers = {"Content-Length": megabytes * MEGABYTE}
        connection.request("POST", path, headers=headers)

        assert json.load(connection.getresponse())["code"] == expected_code


@pytest.mark.django_db(transaction=True)
def test_chunked_photo_of_15_mb_is_accepted(client):
    files = {"file": encode_image().ljust(15 * MEGABYTE)}
    request = httpx.Request("POST", client.base_url, files=files)

    response = client.sign_up().post(
        "/photos",
        content=iter([request.read()]),
        headers={"Content-Type": request.headers["Content-Type"]},
    )

    assert response.status_code == 201


def test_every_upload_route_has_a_limit():
    schema = yaml.safe_load((settings.SERVER_DIRECTORY / "openapi.yaml").read_text())

    upload_paths = {
        path
        for path, operations in schema["paths"].items()
        if "multipart/form-data" in json.dumps(operations)
    }

    assert upload_paths == UPLOAD_LIMITS_BY_PATH.keys()
