"""Makes each approver call with a scope that is limited to a new, empty location."""

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.accounts.tests.scopes import limit_to_location
from apps.organisations.models import Location
from apps.organisations.tests.factories import LocationFactory
from tests.api.table import CALLS
from tests.api.transport import send_call

pytestmark = pytest.mark.django_db

APPROVER_CALLS = [
    call for call in CALLS if "approver" in call.roles and not call.is_public
]
# The template holds no records, and its ZIP timestamps differ between calls.
READ_CALLS = [
    call
    for call in APPROVER_CALLS
    if call.method == "GET" and call.path != "/equipment/import/template"
]

# The dataset's values and the lists that belong to no location.
ORGANISATION_VALUES = {
    *("organisation", "organisation_name", "approval_limit", "card"),
    *("member", "member_email", "invite", "invite_email", "staff_name", "staff_phone"),
    *("own_photo", "own_document"),
}
ORGANISATION_PATHS = {"/me", "/organisation", "/members", "/invites", "/cards"}
LOCATION_LIST_PATHS = {"/locations", "/inspection-summaries"}


@pytest.fixture(autouse=True)
def freeze_sync_time(monkeypatch):
    monkeypatch.setattr("apps.jobs.listing.views.get_sync_time", timezone.now)


@pytest.fixture
def send_calls(dataset):
    values = dataset.get_placeholder_values("approver")

    def send_calls(client, calls):
        return {
            call: send_call(client, call.fill_placeholders(values)) for call in calls
        }

    return send_calls


@pytest.fixture
def limited_client(dataset, clients):
    approver = dataset.users["approver"]
    empty_location = LocationFactory(organisation=approver.organisation)
    with limit_to_location(approver, empty_location):
        yield clients["approver"]


def test_no_response_holds_a_value_of_another_location(
    dataset, limited_client, send_calls
):
    values = dataset.markers | dataset.get_ids("approver")

    responses = send_calls(limited_client, APPROVER_CALLS)

    leaks = {
        (call.request_line, name)
        for call, response in responses.items()
        for name in values.keys() - ORGANISATION_VALUES
        if str(values[name]) in response.text
    }
    assert leaks == set()


def test_id_of_another_location_returns_404(dataset, limited_client, send_calls):
    id_names = dataset.get_ids("approver").keys() - ORGANISATION_VALUES
    calls = [
        call
        for call in APPROVER_CALLS
        if call.placeholder_names & id_names and not call.is_filter
    ]

    responses = send_calls(limited_client, calls)

    unexpected_statuses = {
        call.request_line: response.status_code
        for call, response in responses.items()
        if response.status_code != 404
    }
    assert unexpected_statuses == {}


def test_lists_totals_and_exports_equal_those_of_a_new_organisation(
    limited_client, send_calls
):
    new_approver = ApproverFactory(organisation=LocationFactory().organisation)
    excluded_paths = ORGANISATION_PATHS | LOCATION_LIST_PATHS
    calls = [call for call in READ_CALLS if call.path not in excluded_paths]

    responses = send_calls(limited_client, calls)

    assert responses == send_calls(create_client(new_approver), calls)


def test_limited_scope_keeps_every_record_of_its_location(dataset, clients, send_calls):
    location = Location.objects.get(id=dataset.ids["location"])

    with limit_to_location(dataset.users["approver"], location):
        responses = send_calls(clients["approver"], READ_CALLS)

    assert responses == send_calls(clients["approver"], READ_CALLS)
