"""Requests that schemathesis generates from openapi.yaml, valid and invalid.

The table's valid call supplies real IDs, so that a request reaches the rules.
GENERATED_REQUEST_COUNT sets the size of the run.
"""

import math
import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from tests.api.schema import ID_FIELD, PLACEHOLDER, get_input_part
from tests.api.table import CALLS
from tests.api.transport import read_content, roll_back_changes

pytestmark = pytest.mark.django_db

CHECKS = [
    checks.not_a_server_error,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
CALLS_WITH_INPUT = [call for call in CALLS if get_input_part(call.operation)]
REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", 1000))
# Each example is sent once for each role of its call.
EXAMPLE_COUNT = math.ceil(
    REQUEST_COUNT / sum(len(call.roles) for call in CALLS_WITH_INPUT)
)


def build_valid_parts(call, values):
    """Return `call` as the arguments of a schemathesis Case."""
    operation, filled_call = call.operation, call.fill_placeholders(values)
    path_values = [str(values[name]) for name in PLACEHOLDER.findall(str(call))]
    parts = {
        "path_parameters": dict(
            zip(PLACEHOLDER.findall(operation.path), path_values, strict=True)
        ),
        "query": filled_call.query,
    }
    if call.file:
        return parts | {"body": filled_call.body | {"file": call.file}}
    return parts | {"body": filled_call.body} if operation.body else parts


def merge_fields(valid_fields, generated_fields, field_index):
    """Change one valid field, or with a `field_index` of None all but the IDs."""
    if not isinstance(generated_fields, dict):
        return generated_fields
    if field_index is None or not generated_fields:
        ids = {
            name: value
            for name, value in valid_fields.items()
            if ID_FIELD.fullmatch(name)
        }
        return generated_fields | ids
    name = sorted(generated_fields)[field_index % len(generated_fields)]
    return valid_fields | {name: generated_fields[name]}


@roll_back_changes()
def send_case(client, case):
    arguments = case.as_transport_kwargs(base_url="http://testserver")
    request = requests.Request(**arguments).prepare()
    response = client.generic(
        request.method,
        request.path_url,
        request.body or b"",
        request.headers.get("Content-Type", "application/json"),
    )
    return schemathesis.Response(
        status_code=response.status_code,
        headers={name: [value] for name, value in response.items()},
        content=read_content(response),
        request=request,
        elapsed=0,
        verify=False,
    )


@pytest.mark.parametrize("call", CALLS, ids=str)
def test_successful_response_matches_the_schema(call, dataset, clients):
    for role in call.roles:
        parts = build_valid_parts(call, dataset.get_placeholder_values(role))
        case = call.operation.Case(**parts)

        response = send_case(clients[role], case)

        assert response.status_code in call.allowed_statuses
        case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("call", CALLS_WITH_INPUT, ids=str)
def test_generated_request_gets_a_documented_response(call, dataset, clients):
    operation = call.operation
    part_name = get_input_part(operation)

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(
        generated_case=st.one_of(
            [operation.as_strategy(mode) for mode in GenerationMode]
        ),
        field_index=st.integers(0, 20) | st.none(),
    )
    def check_response(generated_case, field_index):
        for role in call.roles:
            parts = build_valid_parts(call, dataset.get_placeholder_values(role))
            parts[part_name] = merge_fields(
                parts[part_name], getattr(generated_case, part_name), field_index
            )
            case = operation.Case(**parts)

            case.validate_response(send_case(clients[role], case), checks=CHECKS)

    check_response()
