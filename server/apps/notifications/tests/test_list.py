from datetime import UTC, datetime, timedelta

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.messaging.services import send_message
from apps.notifications.services import delete_old_notifications
from apps.notifications.tests.calls import (
    get_unread_counts,
    list_kinds,
    list_notifications,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    """The approver has two notifications: the acceptance, then the quote."""
    return JobScenario().advance_to(JobStatus.QUOTED)


def mark_read(user, **body):
    return create_client(user).post("/notifications/read", body)


def list_unread_kinds(user):
    return [row["kind"] for row in list_notifications(user) if not row["isRead"]]


def test_notification_names_its_job_and_tab(scenario):
    job = scenario.job

    notification = list_notifications(scenario.approver)[0]

    assert notification == notification | {
        "kind": "quote_submitted",
        "title": "Quote to approve: $500.00",
        "subtitle": f"{job.category.name} · #{job.job_number} · {job.location.name}",
        "jobId": str(job.id),
        "tab": "quote",
        "isRead": False,
    }


def test_vendor_reads_the_restaurant_name(scenario):
    subtitle = list_notifications(scenario.vendor_user)[0]["subtitle"]

    assert subtitle.endswith(scenario.organisation.name)


def test_text_follows_the_language_of_the_request(scenario):
    client = create_client(scenario.approver)

    response = client.get("/notifications", headers={"Accept-Language": "es"})

    assert response.json()["results"][0]["title"] == "Cotización por aprobar: $500.00"


def test_visit_time_is_in_the_time_zone_of_the_location(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 14, tzinfo=UTC), tick=False)

    scenario = JobScenario().advance_to(JobStatus.SCHEDULED)

    title = list_notifications(scenario.vendor_user)[0]["title"]
    assert title == "Visit confirmed: Mon, Jan 11, 10:00 AM"


def test_deleted_actor_shows_as_former_user(scenario):
    send_message(user=scenario.requester, job_id=scenario.job_id, text="Hello")

    save_changes(scenario.requester, {"name": ""})

    title = list_notifications(scenario.approver)[0]["title"]
    assert title == "Message from Former user"


def test_marking_one_notification_leaves_the_others(scenario):
    notification_id = list_notifications(scenario.approver)[0]["id"]

    mark_read(scenario.approver, notificationId=notification_id)

    assert list_unread_kinds(scenario.approver) == ["assignment_accepted"]


def test_marking_a_job_leaves_its_message_unread(scenario):
    send_message(user=scenario.vendor_user, job_id=scenario.job_id, text="Hello")

    mark_read(scenario.approver, jobId=scenario.job_id)

    assert list_unread_kinds(scenario.approver) == ["message_received"]


def has_job_notifications(scenario):
    counts = get_unread_counts(scenario.approver, jobId=scenario.job_id)
    return counts["hasJobNotifications"]


def test_job_with_an_unread_quote_has_job_notifications(scenario):
    assert has_job_notifications(scenario)


def test_marked_job_has_no_job_notifications_despite_an_unread_message(scenario):
    send_message(user=scenario.vendor_user, job_id=scenario.job_id, text="Hello")

    mark_read(scenario.approver, jobId=scenario.job_id)

    assert not has_job_notifications(scenario)


def test_marking_all_empties_the_unread_count(scenario):
    count_before = get_unread_counts(scenario.approver)["notificationCount"]

    mark_read(scenario.approver)

    count_after = get_unread_counts(scenario.approver)["notificationCount"]
    assert (count_before, count_after) == (2, 0)


def test_each_recipient_has_their_own_read_state(scenario):
    mark_read(scenario.approver)

    assert list_unread_kinds(scenario.requester) == ["assignment_accepted"]


def test_another_users_notification_is_not_found(scenario):
    notification_id = list_notifications(scenario.approver)[0]["id"]
    client = create_client(scenario.requester)

    assert client.get(f"/notifications/{notification_id}").status_code == 404


def test_pages_contain_each_notification_once(scenario):
    client = create_client(scenario.approver)

    first_page = client.get("/notifications", {"pageSize": 1}).json()
    second_page = client.get(first_page["next"]).json()

    assert [row["kind"] for row in second_page["results"]] == ["assignment_accepted"]
    assert second_page["next"] is None


@pytest.mark.parametrize("status", [JobStatus.ASSIGNED, JobStatus.PAID])
def test_list_runs_two_queries(status, django_assert_num_queries):
    client = create_client(JobScenario().advance_to(status).vendor_user)

    with django_assert_num_queries(2):
        client.get("/notifications")


def test_notifications_are_deleted_after_90_days(scenario, time_machine):
    time_machine.move_to(scenario.job.updated_at + timedelta(days=91))
    scenario.approve_quote()

    delete_old_notifications()

    assert list_kinds(scenario.vendor_user) == ["quote_approved"]
