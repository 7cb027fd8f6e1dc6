from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from apps.accounts.tests.calls import LOCATION, ORGANISATION
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import PASSWORD, ApproverFactory, CoordinatorFactory
from apps.common.idempotency import RETENTION_PERIOD, delete_old_completed_writes
from apps.common.models import CompletedWrite
from apps.common.queries import save_changes
from apps.common.tests.concurrency import run_concurrently
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

CLIENT_ID = {"clientId": str(uuid4())}
NEW_LOCATION = LOCATION | CLIENT_ID
SIGN_UP = CLIENT_ID | {
    "email": "ana@example.com",
    "password": PASSWORD,
    "name": "Ana",
    "organisation": ORGANISATION,
    "location": LOCATION,
}


@pytest.fixture
def user():
    return ApproverFactory()


@pytest.fixture
def client(user):
    return create_client(user)


def test_repeat_with_other_content_is_a_conflict(client):
    location = client.post("/locations", NEW_LOCATION).json()

    response = client.post("/locations", NEW_LOCATION | {"name": "Uptown"})

    assert response.status_code == 409
    assert response.json()["existingId"] == location["id"]


def test_rejected_request_leaves_its_client_id_unused(client):
    client.post("/locations", NEW_LOCATION | {"name": ""})

    assert client.post("/locations", NEW_LOCATION).status_code == 201


def test_two_users_may_send_the_same_client_id(client):
    client.post("/locations", NEW_LOCATION)

    response = create_client(ApproverFactory()).post("/locations", NEW_LOCATION)

    assert response.status_code == 201


def test_malformed_client_id_is_rejected(client):
    response = client.post("/locations", LOCATION | {"clientId": "first"})

    assert list(response.json()["fields"]) == ["clientId"]


def test_repeat_returns_no_record_that_became_inaccessible(client, user):
    client.post("/locations", NEW_LOCATION)
    save_changes(user, {"organisation": ApproverFactory().organisation})

    assert client.post("/locations", NEW_LOCATION).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_record(client):
    create_location = partial(client.post, "/locations", NEW_LOCATION)

    responses = run_concurrently(create_location, create_location)

    assert sorted(response.status_code for response in responses) == [200, 201]
    assert responses[0].json() == responses[1].json()


def test_repeated_sign_up_checks_the_password():
    client = create_client(None)
    client.post("/auth/signup", SIGN_UP)

    response = client.post("/auth/signup", SIGN_UP | {"password": "grease-trap-lid-72"})

    assert response.json()["code"] == "wrong_credentials"


def test_repeated_password_change_to_another_password_is_a_conflict(client):
    body = CLIENT_ID | {"currentPassword": PASSWORD}
    client.post("/me/password", body | {"newPassword": "grease-trap-lid-72"})

    response = client.post("/me/password", body | {"newPassword": "walk-in-door-19"})

    assert response.status_code == 409


def test_account_deletion_can_be_repeated_without_a_token(client):
    body = CLIENT_ID | {"password": PASSWORD}
    client.post("/me/deletion", body)

    assert create_client(None).post("/me/deletion", body).status_code == 204


def test_account_deletion_accepts_only_its_own_client_id_afterwards(client):
    client.post("/me/deletion", CLIENT_ID | {"password": PASSWORD})

    response = client.post("/me/deletion", {"clientId": uuid4(), "password": PASSWORD})

    assert response.status_code == 401


def test_deleted_record_is_missing_for_another_user():
    url = f"/rate-cards/{RateCardFactory().id}"
    create_client(CoordinatorFactory()).delete(url)

    assert create_client(CoordinatorFactory()).delete(url).status_code == 404


def test_only_writes_past_the_retention_period_are_deleted():
    expiry_time = timezone.now() - RETENTION_PERIOD
    CompletedWrite.objects.create(pk="old", created_at=expiry_time - timedelta(hours=1))
    CompletedWrite.objects.create(pk="new", created_at=expiry_time + timedelta(hours=1))

    delete_old_completed_writes()

    assert [write.pk for write in CompletedWrite.objects.all()] == ["new"]
