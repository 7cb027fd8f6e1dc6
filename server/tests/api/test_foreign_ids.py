"""Replaces one ID at a time, in a call that is otherwise valid for its caller."""

from uuid import uuid4

import pytest
from django.utils import timezone

from tests.api.calls import ALL_ROLES
from tests.api.table import CALLS
from tests.api.transport import send_call

pytestmark = pytest.mark.django_db


def get_foreign_ids(role, other_dataset):
    # A coordinator may use every ID but another user's uploads and notifications.
    if role == "coordinator":
        return other_dataset.personal_ids_by_role["vendor"]
    return other_dataset.get_ids(role)


@pytest.fixture(params=ALL_ROLES)
def role(request):
    return request.param


@pytest.fixture
def send_with_ids(role, dataset, clients):
    """Return the response to each call of `role`, for each one of `ids` in it."""

    def send_with_ids(ids):
        own_values = dataset.get_placeholder_values(role)
        return {
            (call, name): send_call(
                clients[role], call.fill_placeholders(own_values | {name: ids[name]})
            )
            for call in CALLS
            if role in call.roles
            for name in call.placeholder_names & set(ids)
        }

    return send_with_ids


def test_foreign_id_is_rejected(role, other_dataset, send_with_ids):
    responses = send_with_ids(get_foreign_ids(role, other_dataset))

    accepted_ids = [
        (call.request_line, name, response.status_code)
        for (call, name), response in responses.items()
        if response.status_code not in (400, 404) and not call.is_filter
    ]
    assert accepted_ids == []


def test_foreign_id_returns_the_same_response_as_an_unknown_id(
    role, other_dataset, send_with_ids, monkeypatch
):
    # `syncedAt` follows PostgreSQL's clock, which is not frozen.
    monkeypatch.setattr("apps.jobs.listing.views.get_sync_time", timezone.now)
    foreign_ids = get_foreign_ids(role, other_dataset)

    assert send_with_ids(foreign_ids) == send_with_ids(
        dict.fromkeys(foreign_ids, uuid4())
    )
