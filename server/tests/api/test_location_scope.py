"""Compares every list, total and export of a one-location manager with an owner's."""

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.organisations.tests.factories import LocationFactory
from tests.api.access_levels import DENIED_TO_MANAGER, override_access
from tests.api.table import CALLS
from tests.api.transport import send_call

pytestmark = pytest.mark.django_db

EXCLUDED_PATHS = {
    # These depend on the access level.
    *("/me", "/members", "/invites", "/setup"),
    # It holds no records, and its ZIP timestamps differ between calls.
    "/equipment/import/template",
}
READ_CALLS = [
    call
    for call in CALLS
    if call.method == "GET"
    and "approver" in call.roles
    and not call.is_public
    and str(call) not in DENIED_TO_MANAGER
    and call.path not in EXCLUDED_PATHS
]
NONEMPTY_PATHS = {"/organisation", "/cards", "/locations", "/inspection-summaries"}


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
    with override_access(
        approver, access_level="manager", location_ids=[empty_location.id]
    ):
        yield clients["approver"]


def test_lists_totals_and_exports_equal_those_of_a_new_organisation(
    limited_client, send_calls
):
    new_approver = ApproverFactory(organisation=LocationFactory().organisation)
    calls = [call for call in READ_CALLS if call.path not in NONEMPTY_PATHS]

    responses = send_calls(limited_client, calls)

    assert responses == send_calls(create_client(new_approver), calls)


def test_limited_scope_keeps_every_record_of_its_location(dataset, clients, send_calls):
    access = {"access_level": "manager", "location_ids": [dataset.ids["location"]]}

    with override_access(dataset.users["approver"], **access):
        responses = send_calls(clients["approver"], READ_CALLS)

    assert responses == send_calls(clients["approver"], READ_CALLS)
