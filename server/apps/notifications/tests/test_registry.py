import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory
from apps.jobs.enums import JobEventKind
from apps.notifications.models import Notification
from apps.notifications.registry import NOTIFICATION_TYPES

# The kinds that release 1.0.0 stores besides those of its job events.
RELEASED_NON_EVENT_KINDS = {
    "assignment_ended",
    "vendor_changing",
    "job_stalled",
    "message_received",
    "recommendation_published",
    "organisation_closed",
}


def test_every_job_event_has_an_entry_or_is_listed_as_silent():
    assert set(JobEventKind.values) - NOTIFICATION_TYPES.keys() == {
        "request_updated",
        "vendor_unassigned",
        "visit_time_corrected",
        "vendor_rated",
    }


def test_released_kinds_keep_their_entries():
    assert RELEASED_NON_EVENT_KINDS.issubset(NOTIFICATION_TYPES)


@pytest.mark.django_db
def test_stored_row_of_every_kind_is_listed_with_a_title():
    user = ApproverFactory()
    for kind, notification_type in NOTIFICATION_TYPES.items():
        notification = Notification.objects.create(
            kind=kind, topic=notification_type.topic, organisation=user.organisation
        )
        notification.entries.create(user=user, created_at=notification.created_at)

    page = create_client(user).get("/notifications", {"pageSize": 200}).json()

    titled_kinds = {row["kind"] for row in page["results"] if row["title"]}
    assert titled_kinds == NOTIFICATION_TYPES.keys()
