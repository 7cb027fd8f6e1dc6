from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import CoordinatorFactory
from apps.common.queries import save_changes
from apps.dispatch.queue.follow_ups import send_follow_up_reminders
from apps.jobs.tests.scenario import JobScenario
from apps.notifications.models import InboxEntry

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    scenario = JobScenario().assign_vendor()
    post_follow_up(scenario, timezone.now() + timedelta(hours=1))
    return scenario


def post_follow_up(scenario, follow_up_at):
    client = create_client(scenario.coordinator)
    return client.post(f"{scenario.url}/follow-up", {"followUpAt": follow_up_at})


def send_reminders_later(time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=2))
    send_follow_up_reminders()


def list_reminded_users():
    entries = InboxEntry.objects.filter(notification__kind="follow_up_due")
    return [entry.user for entry in entries]


def test_no_reminder_is_sent_early(scenario):
    send_follow_up_reminders()

    assert list_reminded_users() == []


def test_only_its_coordinator_is_reminded_once(scenario, time_machine):
    CoordinatorFactory()

    send_reminders_later(time_machine)
    send_reminders_later(time_machine)

    assert list_reminded_users() == [scenario.coordinator]


def test_removed_coordinators_reminder_goes_to_the_others(scenario, time_machine):
    colleague = CoordinatorFactory()
    save_changes(scenario.coordinator, {"is_active": False})

    send_reminders_later(time_machine)

    assert list_reminded_users() == [colleague]


def test_cleared_follow_up_sends_no_reminder(scenario, time_machine):
    post_follow_up(scenario, None)

    send_reminders_later(time_machine)

    assert list_reminded_users() == []


def test_past_time_is_rejected(scenario):
    assert post_follow_up(scenario, timezone.now()).status_code == 400


@pytest.mark.parametrize("path", ["/jobs", "/jobs/{}"])
@pytest.mark.parametrize("user_name", ["approver", "vendor_user"])
def test_other_roles_do_not_see_the_time(scenario, user_name, path):
    client = create_client(getattr(scenario, user_name))

    assert '"followUpAt":null' in client.get(path.format(scenario.job_id)).text
