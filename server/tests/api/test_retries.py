"""Sends every write twice, as a client does after a lost response."""

import json
from dataclasses import replace
from uuid import uuid4

import pytest
from django.db import connection

from apps.accounts.models import Session
from tests.api.schema import get_field_names
from tests.api.table import CALLS
from tests.api.transport import roll_back_changes, send_without_rollback

pytestmark = pytest.mark.django_db

WRITES = [call for call in CALLS if call.method != "GET"]
# Each request sends a new code by e-mail.
CODE_REQUESTS = {"POST /auth/reset-code", "POST /me/email"}
POSTS_WITHOUT_CLIENT_ID = CODE_REQUESTS | {
    # These create no record.
    "POST /auth/device-removal",
    "POST /auth/refresh",
    "POST /auth/signin",
    "POST /auth/signout",
    "POST /cards/setup",
    "POST /jobs/{jobId}/messages/read",
    "POST /me/notification-settings",
    "POST /notifications/read",
    # It requires `idempotencyKey` instead.
    "POST /jobs/{jobId}/payment",
}
# An import's `preview` compares its file with the rows that are stored now.
VARYING_FIELDS = {"accessToken", "refreshToken", "formUrl", "preview"}


def count_rows_by_table():
    # A repeated sign-up or sign-in starts another session.
    tables = set(connection.introspection.table_names()) - {Session._meta.db_table}
    queries = [f"SELECT '{table}', count(*) FROM {table}" for table in tables]
    with connection.cursor() as cursor:
        cursor.execute(" UNION ALL ".join(queries))
        return dict(cursor.fetchall())


def parse_stable_fields(response):
    body = json.loads(response.text or "{}")
    return {name: name in VARYING_FIELDS or value for name, value in body.items()}


def test_every_post_accepts_a_client_id():
    labels = {
        call.operation.label
        for call in WRITES
        if call.method == "POST" and "clientId" not in get_field_names(call.operation)
    }

    assert labels - POSTS_WITHOUT_CLIENT_ID == set()


@pytest.mark.parametrize("call", WRITES, ids=str)
def test_repeated_write_returns_the_same_result_and_adds_no_row(call, dataset, clients):
    role, operation = call.roles[0], call.operation
    call = call.fill_placeholders(dataset.get_placeholder_values(role))
    if "clientId" in get_field_names(operation):
        call = replace(call, body=call.body | {"clientId": str(uuid4())})

    with roll_back_changes():
        first_response = send_without_rollback(clients[role], call)
        expected_row_counts = count_rows_by_table()
        response = send_without_rollback(clients[role], call)
        row_counts = count_rows_by_table()

    assert response.status_code in (200, 204), response.text
    assert parse_stable_fields(response) == parse_stable_fields(first_response)
    assert row_counts == expected_row_counts or operation.label in CODE_REQUESTS
