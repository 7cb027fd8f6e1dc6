import json
import logging

import pytest
from django.db import IntegrityError

from apps.common.tests.processes import wait_until
from config.logs import JsonFormatter
from tests.stack.logs import find_log_entries


def format_record(message, error=None):
    exc_info = error and (type(error), error, None)
    record = logging.makeLogRecord({"msg": message, "exc_info": exc_info})
    return JsonFormatter().format(record)


@pytest.mark.parametrize(
    ("message", "expected_message"),
    [
        ("To ana.o'neil+x@mail.example.com", "To [redacted]"),
        ("redis://:p@ss@cache:6379/0", "redis://[redacted]@cache:6379/0"),
        ("/files/1?signature=abc failed", "/files/1?[redacted] failed"),
        ("Bearer eyJhbGc.eyJzaWQ.c2ln-_", "Bearer [redacted]"),
    ],
)
def test_sensitive_text_is_redacted(message, expected_message):
    assert json.loads(format_record(message))["message"] == expected_message


@pytest.mark.parametrize("format_error", [str, repr])
def test_error_text_that_can_quote_a_row_is_omitted(format_error):
    error = IntegrityError("null value\nDETAIL: Failing row contains (7KQ2M-XH9TB)")

    assert "7KQ2M" not in format_record(f"Task raised {format_error(error)}", error)


def test_text_of_a_connection_error_is_kept():
    error = RuntimeError()
    error.__cause__ = ConnectionRefusedError("Connection refused")

    [_, cause] = json.loads(format_record("Failed", error))["exceptions"]

    assert cause["message"] == "Connection refused"


@pytest.mark.django_db
def test_request_is_logged_with_the_id_in_its_response(api_server, client):
    response = client.get("/jobs?search=fryer")

    [entry] = wait_until(lambda: find_log_entries(api_server, response))

    assert (entry["message"], entry["status_code"]) == ("GET /jobs", 401)


@pytest.mark.django_db
def test_request_that_is_rejected_before_django_is_logged(api_server, client):
    response = client.post("/jobs", {"description": "x" * 2**20})

    [entry] = wait_until(lambda: find_log_entries(api_server, response))

    assert entry["status_code"] == 413
