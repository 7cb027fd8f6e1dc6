"""Pins the number of queries of every operation. Savepoints are not counted.

Each app's own tests check that a list's count does not grow with its rows.
"""

import tomllib
from pathlib import Path

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.api.table import CALLS
from tests.api.transport import send_call

pytestmark = pytest.mark.django_db

QUERY_COUNTS = tomllib.loads(Path(__file__).with_name("query_counts.toml").read_text())
FIRST_CALLS_BY_LABEL = {call.operation.label: call for call in reversed(CALLS)}


@pytest.mark.parametrize("label", sorted(FIRST_CALLS_BY_LABEL))
def test_operation_runs_the_expected_number_of_queries(dataset, clients, label):
    call = FIRST_CALLS_BY_LABEL[label]
    role = call.roles[0]
    values = dataset.get_placeholder_values(role)

    with CaptureQueriesContext(connection) as queries:
        send_call(clients[role], call.fill_placeholders(values))

    query_count = sum("SAVEPOINT" not in query["sql"] for query in queries)
    assert query_count == QUERY_COUNTS.get(label)
