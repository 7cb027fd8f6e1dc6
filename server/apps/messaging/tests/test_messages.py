import uuid

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, VendorUserFactory
from apps.common.queries import save_changes
from apps.common.tests.concurrency import run_concurrently
from apps.files.tests.factories import PhotoFactory
from apps.messaging.models import Message
from apps.messaging.tests.calls import list_messages, list_texts, post_message

pytestmark = pytest.mark.django_db

CLIENT_ID = "6f1c1f0e-8a54-4d0b-9a57-3f4f0c1d2e3a"


def test_all_roles_share_one_thread_newest_first(scenario):
    authors = [scenario.requester, scenario.vendor_user, scenario.coordinator]
    for author in authors:
        post_message(scenario, author)

    messages = list_messages(scenario, scenario.vendor_user)

    assert [(row["authorName"], row["authorCompany"]) for row in messages] == [
        (scenario.coordinator.name, "Pilotlight"),
        (scenario.vendor_user.name, scenario.vendor.name),
        (scenario.requester.name, scenario.organisation.name),
    ]


def test_text_is_returned_as_typed(scenario):
    text = "<b>¿50°F?</b> {amount} 🔥\nIt's 100% off"

    post_message(scenario, scenario.requester, text)

    assert list_texts(scenario, scenario.approver) == [text]


@pytest.mark.parametrize(("length", "expected_status"), [(2000, 201), (2001, 400)])
def test_text_is_limited_to_2000_characters(scenario, length, expected_status):
    response = post_message(scenario, scenario.requester, "🔥" * length)

    assert response.status_code == expected_status


def test_message_of_only_spaces_is_rejected(scenario):
    response = post_message(scenario, scenario.requester, " \n ")

    assert response.json()["fields"] == {"text": "Write a message or add a photo."}


def test_photo_requires_no_text(scenario):
    photo = PhotoFactory(owner=scenario.requester)

    message = post_message(scenario, scenario.requester, "", photoId=photo.id).json()

    assert message["photo"]["id"] == str(photo.id)
    assert message["photoUrl"] == message["photo"]["url"]


def test_another_users_photo_is_rejected(scenario):
    photo = PhotoFactory(owner=scenario.approver)

    response = post_message(scenario, scenario.requester, photoId=photo.id)

    assert response.json()["code"] == "upload_not_found"


def test_deleted_author_shows_as_former_user(scenario):
    post_message(scenario, scenario.requester)

    save_changes(scenario.requester, {"name": ""})

    assert list_messages(scenario, scenario.approver)[0]["authorName"] == "Former user"


def test_repeated_client_id_returns_the_first_message(scenario):
    first = post_message(scenario, scenario.requester, clientId=CLIENT_ID)

    second = post_message(scenario, scenario.requester, clientId=CLIENT_ID)

    assert (first.status_code, second.status_code) == (201, 200)
    assert second.json() == first.json()


def test_repeated_client_id_with_other_text_names_the_first_message(scenario):
    first = post_message(scenario, scenario.requester, "One", clientId=CLIENT_ID)

    second = post_message(scenario, scenario.requester, "Two", clientId=CLIENT_ID)

    assert second.status_code == 409
    assert second.json()["existingId"] == first.json()["id"]


def test_client_id_belongs_to_one_user(scenario):
    post_message(scenario, scenario.requester, clientId=CLIENT_ID)

    response = post_message(scenario, scenario.approver, clientId=CLIENT_ID)

    assert response.status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_copies_create_one_message(scenario):
    def post_copy():
        return post_message(scenario, scenario.requester, clientId=CLIENT_ID)

    responses = run_concurrently(post_copy, post_copy)

    assert sorted(response.status_code for response in responses) == [200, 201]


def test_vendor_reads_only_the_messages_of_its_assignment(scenario):
    post_message(scenario, scenario.vendor_user, "Our price is $900.")
    scenario.replace_vendor()
    post_message(scenario, scenario.requester, "Welcome.")

    assert list_texts(scenario, scenario.vendor_user) == ["Welcome."]


def test_restaurant_keeps_the_messages_of_a_former_vendor(scenario):
    post_message(scenario, scenario.vendor_user, "Our price is $900.")

    scenario.replace_vendor()

    assert list_texts(scenario, scenario.requester) == ["Our price is $900."]


def test_former_vendor_cannot_write(scenario):
    scenario.reject_assignment()

    assert post_message(scenario, scenario.vendor_user).status_code == 404


@pytest.mark.parametrize("user_factory", [ApproverFactory, VendorUserFactory])
def test_user_outside_the_job_cannot_read(scenario, user_factory):
    response = create_client(user_factory()).get(f"{scenario.url}/messages")

    assert response.status_code == 404


@pytest.mark.parametrize("message_count", [1, 50])
def test_list_runs_three_queries(scenario, message_count, django_assert_num_queries):
    columns = {"job_id": scenario.job_id, "author": scenario.requester, "text": "Hi"}
    Message.objects.bulk_create(
        Message(client_id=uuid.uuid4(), **columns) for _ in range(message_count)
    )
    client = create_client(scenario.approver)

    with django_assert_num_queries(3):
        client.get(f"{scenario.url}/messages")


@pytest.mark.parametrize("approver_count", [0, 10])
def test_sending_uses_the_same_queries_for_any_audience(
    scenario, approver_count, django_assert_num_queries
):
    ApproverFactory.create_batch(approver_count, organisation=scenario.organisation)
    client = create_client(scenario.requester)

    with django_assert_num_queries(20):
        client.post(f"{scenario.url}/messages", {"text": "Hi"})
