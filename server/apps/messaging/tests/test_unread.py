import uuid

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import RequesterFactory
from apps.jobs.tests.scenario import JobScenario
from apps.messaging.tests.calls import post_message
from apps.notifications.tests.calls import (
    get_notified_roles,
    get_unread_counts,
    list_notifications,
)

pytestmark = pytest.mark.django_db


def list_row_counts(user, **query):
    jobs = create_client(user).get("/jobs", query).json()["results"]
    return [job["unreadMessageCount"] for job in jobs]


def mark_read(scenario, user, response):
    body = {"lastMessageId": response.json()["id"]}
    return create_client(user).post(f"{scenario.url}/messages/read", body)


def test_message_reaches_both_sides_but_not_its_author(scenario):
    post_message(scenario, scenario.requester)

    assert get_notified_roles("message_received") == ["approver", "vendor"]


def test_coordinators_get_the_messages_of_an_unassigned_job():
    scenario = JobScenario()

    post_message(scenario, scenario.requester)

    assert get_notified_roles("message_received") == ["approver", "coordinator"]


def test_anyone_who_wrote_in_the_thread_gets_the_replies(scenario):
    colleague = RequesterFactory(organisation=scenario.organisation)
    post_message(scenario, colleague)

    post_message(scenario, scenario.vendor_user)

    assert list_row_counts(colleague) == [1]


def test_former_vendor_who_wrote_gets_no_replies(scenario):
    post_message(scenario, scenario.vendor_user)
    scenario.reject_assignment()

    post_message(scenario, scenario.requester)

    assert list_notifications(scenario.vendor_user) == []


def test_former_vendor_has_no_unread_messages(scenario):
    post_message(scenario, scenario.requester)

    scenario.reject_assignment()

    assert get_unread_counts(scenario.vendor_user)["messageCount"] == 0


def test_reassigned_vendor_does_not_count_its_earlier_assignment(scenario):
    post_message(scenario, scenario.requester)

    scenario.reject_assignment().assign_vendor()

    assert list_row_counts(scenario.vendor_user) == [0]


def test_new_message_puts_the_job_in_the_next_sync(scenario):
    updated_since = timezone.now().isoformat()

    post_message(scenario, scenario.vendor_user)

    assert list_row_counts(scenario.approver, updatedSince=updated_since) == [1]


def test_replayed_message_counts_once(scenario):
    client_id = uuid.uuid4()
    for _ in range(2):
        post_message(scenario, scenario.vendor_user, clientId=client_id)

    assert list_row_counts(scenario.approver) == [1]


def test_read_marker_leaves_later_messages_unread(scenario):
    first = post_message(scenario, scenario.vendor_user)
    post_message(scenario, scenario.vendor_user)

    mark_read(scenario, scenario.approver, first)

    assert list_row_counts(scenario.approver) == [1]


def test_read_marker_belongs_to_one_user(scenario):
    mark_read(scenario, scenario.approver, post_message(scenario, scenario.vendor_user))

    assert list_row_counts(scenario.requester) == [1]


def test_reading_the_thread_clears_both_badges(scenario):
    mark_read(scenario, scenario.approver, post_message(scenario, scenario.vendor_user))

    counts = get_unread_counts(scenario.approver)
    assert counts == {"notificationCount": 0, "messageCount": 0}


def test_inbox_lists_only_the_latest_message_of_a_thread(scenario):
    post_message(scenario, scenario.vendor_user, "One")
    post_message(scenario, scenario.vendor_user, "Two")

    notifications = list_notifications(scenario.approver)

    assert [notification["excerpt"] for notification in notifications] == ["Two"]


def test_past_job_counts_only_when_asked_for_by_id(scenario):
    post_message(scenario, scenario.vendor_user)
    scenario.cancel_job()

    total_counts = get_unread_counts(scenario.approver)
    job_counts = get_unread_counts(scenario.approver, jobId=scenario.job_id)

    assert (total_counts["messageCount"], job_counts["messageCount"]) == (0, 1)
