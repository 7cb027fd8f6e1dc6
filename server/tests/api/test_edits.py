"""Every edit takes `expectedValues`, so that a new route or field can't miss them."""

import re
from dataclasses import replace

import pytest

from tests.api.schema import SCHEMA, get_field_names
from tests.api.table import CALLS
from tests.api.transport import send_call

pytestmark = pytest.mark.django_db

# A session's push token has one writer.
EXEMPT_LABELS = {"PUT /me/device"}
FIRST_CALLS_BY_LABEL = {call.operation.label: call for call in reversed(CALLS)}
EDITS = [
    call
    for call in FIRST_CALLS_BY_LABEL.values()
    if "expectedValues" in get_field_names(call.operation)
    # A message edits nothing. Its `expectedValues` name its audience.
    and not call.path.endswith("/messages")
]


def get_body_schema(call):
    content = call.operation.definition.raw["requestBody"]["content"]
    schema_name = content["application/json"]["schema"]["$ref"].split("/")[-1]
    return SCHEMA.raw_schema["components"]["schemas"][schema_name]


def get_comparable_names(call):
    """Return the keys that the OpenAPI file lists for `expectedValues` of `call`."""
    properties = get_body_schema(call)["properties"]
    return re.findall(r"`(\w+)`", properties["expectedValues"]["description"])


@pytest.fixture
def send_edit(dataset, clients):
    def send(call, expected_values):
        role = call.roles[-1]
        # A change to the value that a field already has would be no conflict.
        required_names = get_body_schema(call).get("required", [])
        call = call.fill_placeholders(dataset.get_placeholder_values(role))
        body = {name: call.body[name] for name in required_names}
        body["expectedValues"] = expected_values
        return send_call(clients[role], replace(call, body=body))

    return send


def test_every_patch_and_put_takes_expected_values():
    labels = {call.operation.label for call in CALLS if call.method in ("PATCH", "PUT")}

    assert labels - {call.operation.label for call in EDITS} == EXEMPT_LABELS


@pytest.mark.parametrize(
    ("call", "field_name"),
    [(call, name) for call in EDITS for name in get_comparable_names(call)],
    ids=str,
)
def test_stale_value_is_a_conflict_that_names_its_field(send_edit, call, field_name):
    response = send_edit(call, {field_name: "a stale value"})

    assert response.status_code == 409
    assert f'"fields":{{"{field_name}":' in response.text


@pytest.mark.parametrize("call", EDITS, ids=str)
def test_unknown_field_is_rejected(send_edit, call):
    assert send_edit(call, {"password": ""}).status_code == 400
