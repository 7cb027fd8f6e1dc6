from datetime import timedelta
from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator
from django.db import transaction
from django.utils import timezone

from apps.accounts.services.sessions import end_sessions
from apps.accounts.tests.clients import create_access_token, create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    RequesterFactory,
    TechnicianFactory,
    VendorUserFactory,
)
from apps.accounts.tokens import get_session
from apps.common.event_log import (
    MAX_DELIVERY_SECONDS,
    get_event_cache,
    get_idle_seconds,
)
from apps.common.queries import save_changes
from apps.common.sockets import publish_account_change
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.maintenance.events import broadcast_change
from apps.messaging.services import send_message
from apps.notifications.consumers import UNAUTHENTICATED_CLOSE_CODE
from apps.notifications.tests.calls import set_preference
from apps.organisations.tests.factories import LocationFactory
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture
def scenario():
    return JobScenario().assign_vendor()


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_socket(user):
        token = await run_sync(create_access_token, user)
        sockets.append(build_socket(["bearer", token]))
        assert await sockets[-1].connect(TIMEOUT_SECONDS) == (True, "bearer")
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


def build_socket(subprotocols):
    return WebsocketCommunicator(application, "/events", subprotocols=subprotocols)


async def run_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


async def receive_event_types(socket, count):
    events = [await socket.receive_json_from(TIMEOUT_SECONDS) for _ in range(count)]
    return [event["type"] for event in events]


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


@pytest.mark.parametrize("subprotocols", [[], ["bearer"], ["bearer", "not-a-token"]])
async def test_socket_without_a_valid_token_is_rejected(subprotocols):
    socket = build_socket(subprotocols)

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.disconnect(timeout=TIMEOUT_SECONDS)

    assert not is_connected


async def test_event_carries_no_content(scenario, open_socket):
    socket = await open_socket(scenario.coordinator)

    await run_sync(scenario.accept_assignment)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {
        "type": "job_changed",
        "jobId": str(scenario.job_id),
        "notificationId": None,
        "scope": {
            "locationId": str(scenario.location.id),
            "equipmentId": None,
            "nextSteps": ["accept_assignment", "submit_quote"],
            "topics": ["counts"],
        },
    }


async def test_ping_returns_pong(scenario, open_socket):
    socket = await open_socket(scenario.requester)

    await socket.send_to("ping")

    assert await receive_event_types(socket, 1) == ["pong"]


async def test_resume_reports_the_time_since_the_users_last_event(
    scenario, open_socket, time_machine
):
    time_machine.move_to(timezone.now(), tick=False)
    get_event_cache().clear()
    get_idle_seconds([])
    time_machine.shift(100)
    await run_sync(scenario.accept_assignment)
    time_machine.shift(30)
    socket = await open_socket(scenario.requester)

    await socket.send_to("resume")

    reply = await socket.receive_json_from(TIMEOUT_SECONDS)
    assert reply["idleSeconds"] == 30 - MAX_DELIVERY_SECONDS


@pytest.mark.parametrize(
    ("is_enabled", "expected_type"),
    [(True, "notification_created"), (False, "unread_changed")],
)
async def test_push_preference_decides_between_banner_and_badge(
    scenario, open_socket, is_enabled, expected_type
):
    user = scenario.requester
    await run_sync(set_preference, user, "jobs", "push", is_enabled=is_enabled)
    socket = await open_socket(user)

    await run_sync(scenario.accept_assignment)

    assert await receive_event_types(socket, 2) == ["job_changed", expected_type]


async def test_rolled_back_change_sends_nothing(scenario, open_socket):
    @transaction.atomic
    def accept_and_roll_back():
        scenario.accept_assignment()
        transaction.set_rollback(True)

    socket = await open_socket(scenario.requester)

    await run_sync(accept_and_roll_back)

    assert await socket.receive_nothing()


@pytest.mark.parametrize(
    "user_name", ["requester", "approver", "vendor_user", "coordinator"]
)
async def test_every_role_of_the_job_gets_its_event(user_name, scenario, open_socket):
    socket = await open_socket(getattr(scenario, user_name))

    await run_sync(scenario.accept_assignment)

    assert await receive_event_types(socket, 1) == ["job_changed"]


@pytest.mark.parametrize("user_factory", [ApproverFactory, VendorUserFactory])
async def test_outsider_gets_no_event(user_factory, scenario, open_socket):
    socket = await open_socket(await run_sync(user_factory))

    await run_sync(scenario.run_service, send_message, scenario.requester, text="Hi")
    await run_sync(scenario.advance_to, JobStatus.PAID)

    assert await socket.receive_nothing()


@pytest.mark.parametrize("has_access", [True, False])
async def test_limited_member_gets_only_the_events_of_their_location(
    has_access, scenario, open_socket
):
    def change_records():
        scenario.accept_assignment()
        scenario.run_service(send_message, scenario.requester, text="Hi")
        broadcast_change(scenario.location)

    member = await run_sync(RequesterFactory, organisation=scenario.organisation)
    other_location = await run_sync(LocationFactory, organisation=scenario.organisation)
    location = scenario.location if has_access else other_location
    await run_sync(save_changes, member, {"location_ids": [location.id]})
    socket = await open_socket(member)

    await run_sync(change_records)

    all_types = ["job_changed", "message_created", "maintenance_changed"]
    expected_types = all_types if has_access else []
    assert await receive_event_types(socket, len(expected_types)) == expected_types
    assert await socket.receive_nothing()


async def test_account_change_applies_the_new_scope(scenario, open_socket):
    member = await run_sync(RequesterFactory, organisation=scenario.organisation)
    other_location = await run_sync(LocationFactory, organisation=scenario.organisation)
    socket = await open_socket(member)
    await run_sync(save_changes, member, {"location_ids": [other_location.id]})
    await run_sync(publish_account_change, user_ids=[member.id])
    assert await receive_event_types(socket, 1) == ["account_changed"]

    await run_sync(scenario.accept_assignment)

    assert await socket.receive_nothing()


async def test_former_vendor_gets_one_last_event(scenario, open_socket):
    socket = await open_socket(scenario.vendor_user)

    await run_sync(lambda: scenario.replace_vendor().advance_to(JobStatus.QUOTED))

    assert await receive_event_types(socket, 1) == ["job_changed"]
    assert await socket.receive_nothing()


async def test_former_vendor_gets_no_scope(scenario, open_socket):
    socket = await open_socket(scenario.vendor_user)

    await run_sync(scenario.replace_vendor)

    assert (await socket.receive_json_from(TIMEOUT_SECONDS))["scope"] is None


async def test_former_technician_gets_no_scope(scenario, open_socket):
    socket = await open_socket(await run_sync(scenario.add_technician))

    await run_sync(scenario.add_technician)

    assert (await socket.receive_json_from(TIMEOUT_SECONDS))["scope"] is None


@pytest.mark.parametrize(
    ("user_name", "expected_types"),
    [
        ("requester", ["message_created", "notification_created", "message_received"]),
        ("coordinator", ["message_created"]),
    ],
)
async def test_only_a_user_with_an_unread_message_gets_message_received(
    user_name, expected_types, scenario, open_socket
):
    socket = await open_socket(getattr(scenario, user_name))

    await run_sync(scenario.run_service, send_message, scenario.vendor_user, text="Hi")

    assert await receive_event_types(socket, len(expected_types)) == expected_types
    assert await socket.receive_nothing()


async def test_removal_from_the_team_closes_the_socket(scenario, open_socket):
    socket = await open_socket(scenario.requester)
    client = await run_sync(create_client, scenario.approver)

    await run_sync(client.delete, f"/members/{scenario.requester.id}")

    assert await receive_close_code(socket) == UNAUTHENTICATED_CLOSE_CODE


async def test_session_that_ends_during_the_handshake_closes_the_socket(
    scenario, open_socket
):
    def get_and_end_session(*arguments):
        session = get_session(*arguments)
        end_sessions(user=session.user)
        return session

    with patch("apps.notifications.consumers.get_session", get_and_end_session):
        socket = await open_socket(scenario.requester)

    assert await receive_close_code(socket) == UNAUTHENTICATED_CLOSE_CODE


async def test_socket_closes_after_the_lifetime_of_a_token(
    scenario, open_socket, time_machine
):
    socket = await open_socket(scenario.coordinator)
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    await run_sync(scenario.accept_assignment)

    assert await receive_close_code(socket) == UNAUTHENTICATED_CLOSE_CODE


async def test_socket_whose_close_message_was_lost_gets_no_event_after_a_minute(
    scenario, open_socket, time_machine
):
    socket = await open_socket(scenario.coordinator)
    # The reply follows the session check that ends `connect`.
    await socket.send_to("ping")
    await socket.receive_output(TIMEOUT_SECONDS)
    await run_sync(scenario.coordinator.sessions.all().delete)
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    await run_sync(scenario.accept_assignment)

    assert await receive_close_code(socket) == UNAUTHENTICATED_CLOSE_CODE


def test_failing_channel_layer_does_not_fail_the_write(scenario):
    with patch.object(InMemoryChannelLayer, "group_send", side_effect=OSError):
        scenario.accept_assignment()

    assert scenario.job.accepted_at is not None


async def test_replaced_technician_receives_the_change(scenario, open_socket):
    socket = await open_socket(await run_sync(scenario.add_technician))

    await run_sync(scenario.add_technician)

    event_types = await receive_event_types(socket, 2)
    assert event_types == ["job_changed", "notification_created"]


async def test_technician_receives_nothing_about_other_jobs(scenario, open_socket):
    colleague = await run_sync(TechnicianFactory, vendor=scenario.vendor)
    socket = await open_socket(colleague)

    await run_sync(scenario.add_technician)

    assert await socket.receive_nothing()
