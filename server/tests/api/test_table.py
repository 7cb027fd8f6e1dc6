"""Keeps the table complete, so that a new route or ID field can't go untested."""

from django.urls import get_resolver
from drf_spectacular.generators import EndpointEnumerator

from tests.api.schema import ID_FIELD, OPERATIONS_BY_ROUTE, PLACEHOLDER, get_field_names
from tests.api.table import CALLS

UNPROTECTED_ID_FIELDS = {
    # These identify no record.
    "clientId",
    "taxId",
    # Every user may see the catalog.
    "categoryId",
    "categoryIds",
    # A foreign value is ignored rather than rejected, as test_requests.py asserts.
    "unverifiedEquipmentId",
}


def test_schema_has_every_route_that_the_server_serves():
    patterns = get_resolver("config.urls").url_patterns
    endpoints = EndpointEnumerator(patterns).get_api_endpoints()

    routes = {
        PLACEHOLDER.sub("*", f"{method} {path}") for path, _, method, _ in endpoints
    }

    assert routes == set(OPERATIONS_BY_ROUTE)


def test_table_has_every_operation():
    expected_labels = {operation.label for operation in OPERATIONS_BY_ROUTE.values()}

    assert {call.operation.label for call in CALLS} == expected_labels


def test_table_has_every_id_field():
    id_fields = {
        (operation.label, name)
        for operation in OPERATIONS_BY_ROUTE.values()
        for name in get_field_names(operation) - UNPROTECTED_ID_FIELDS
        if ID_FIELD.fullmatch(name)
    }

    tested_fields = {
        (call.operation.label, name)
        for call in CALLS
        for name in call.query | call.body
    }

    assert id_fields - tested_fields == set()
