from unittest.mock import patch

import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario().assign_vendor()


@pytest.fixture
def client(scenario):
    return create_client(scenario.coordinator)


def post_note(client, text="Call after 3", **subject):
    return client.post("/coordinator-notes", {"text": text, **subject})


def list_texts(client, **subject):
    notes = client.get("/coordinator-notes", subject).json()["results"]
    return [note["text"] for note in notes]


def test_job_lists_the_notes_of_its_restaurant_and_vendor(scenario, client):
    post_note(client, "vendor", vendorId=scenario.vendor.id)
    post_note(client, "restaurant", orgId=scenario.organisation.id)
    post_note(client, "job", jobId=scenario.job_id)
    post_note(client, "other job", jobId=JobScenario().job_id)

    assert list_texts(client, jobId=scenario.job_id) == ["job", "restaurant", "vendor"]


def test_restaurant_lists_only_its_own_notes(scenario, client):
    post_note(client, "restaurant", orgId=scenario.organisation.id)
    post_note(client, "job", jobId=scenario.job_id)

    assert list_texts(client, orgId=scenario.organisation.id) == ["restaurant"]


def test_note_with_two_subjects_is_rejected(scenario, client):
    response = post_note(client, jobId=scenario.job_id, vendorId=scenario.vendor.id)

    assert response.status_code == 400


def test_deleted_note_is_not_listed(scenario, client):
    note = post_note(client, vendorId=scenario.vendor.id).json()

    client.delete(f"/coordinator-notes/{note['id']}")

    assert list_texts(client, vendorId=scenario.vendor.id) == []


def test_note_does_not_change_the_restaurants_job(scenario, client):
    owner_client = create_client(scenario.approver)
    expected = owner_client.get(scenario.url).json()

    post_note(client, jobId=scenario.job_id)

    assert owner_client.get(scenario.url).json() == expected


def test_note_is_published_only_to_coordinators(scenario, client):
    with patch("apps.common.sockets.publish_events") as publish_events:
        post_note(client, jobId=scenario.job_id)

    groups = [group for call in publish_events.mock_calls for group, _ in call.args[0]]
    assert groups == ["coordinators"]
