"""Input that a generator rarely produces, sent in every field of every operation."""

import json

import pytest

from tests.api.schema import get_field_names
from tests.api.table import CALLS
from tests.api.transport import roll_back_changes

pytestmark = pytest.mark.django_db

CALLS_BY_OPERATION = {call.operation.label: call for call in CALLS}

EXTREME_VALUES = {
    "null": None,
    "empty": "",
    "nul_character": "a\x00b",
    "lone_surrogate": "\ud800",
    "long_text": "a" * 10_000,
    "large_integer": 10**40,
    "large_exponent": "1e999999999",
    "not_a_number": float("nan"),
    "first_date": "0001-01-01",
    "last_time": "9999-12-31T23:59:59-23:59",
    "nested_list": [[None]],
    "object": {"a": {}},
}


@roll_back_changes()
def send_fields(client, call, fields):
    path = call.path
    if call.method != "GET" and not call.file:
        return client.generic(call.method, path, json.dumps(fields), "application/json")
    encoded_fields = {
        name: str(value).encode(errors="surrogatepass")
        for name, value in fields.items()
    }
    if call.file:
        return client.post(path, encoded_fields, format="multipart")
    return client.get(path, encoded_fields)


@pytest.mark.parametrize("value", EXTREME_VALUES.values(), ids=EXTREME_VALUES)
def test_extreme_value_causes_no_server_error(value, dataset, clients):
    for call in CALLS_BY_OPERATION.values():
        role = call.roles[0]
        filled_call = call.fill_placeholders(dataset.get_placeholder_values(role))
        fields = dict.fromkeys(get_field_names(call.operation), value)

        if fields:
            assert send_fields(clients[role], filled_call, fields).status_code < 500


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"null",
        b"[]",
        b'"text"',
        b"\xff\xfe",
        b"[" * 700 + b"]" * 700,
    ],
    ids=lambda body: repr(body[:14]),
)
def test_body_that_is_no_json_object_returns_400(body, clients):
    response = clients["approver"].generic("PATCH", "/me", body, "application/json")

    assert response.status_code == 400


@pytest.mark.parametrize("charset", ["hex", "idna", "undefined", "utf-16", "unknown"])
@pytest.mark.parametrize(
    ("path", "media_type"),
    [("/jobs", "application/json"), ("/photos", "multipart/form-data; boundary=b")],
)
def test_unusable_charset_returns_400(charset, path, media_type, clients):
    body = b'--b\r\nContent-Disposition: form-data; name="a"\r\n\r\n\xff\r\n--b--'

    response = clients["approver"].generic(
        "POST", path, body, f"{media_type}; charset={charset}"
    )

    assert response.status_code == 400
