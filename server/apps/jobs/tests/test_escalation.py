from datetime import timedelta

import pytest

from apps.account_deletion.services import delete_account
from apps.accounts.tests.factories import PASSWORD, BookkeeperFactory, ManagerFactory
from apps.common.queries import save_changes
from apps.common.tests.concurrency import run_concurrently
from apps.jobs.escalation import escalate_unanswered_emergencies
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.notifications.models import InboxEntry, Notification
from apps.notifications.tests.calls import get_notified_roles, set_preference

pytestmark = pytest.mark.django_db


@pytest.fixture
def run_after(mock_clock):
    def run(*, minutes):
        mock_clock.shift(timedelta(minutes=minutes))
        escalate_unanswered_emergencies()

    return run


@pytest.fixture
def scenario(mock_clock):
    return JobScenario(urgency="emergency")


def get_phone_list():
    return Notification.objects.get(kind="emergency_escalated").excerpt


def test_new_emergency_reaches_the_owner_and_the_manager():
    scenario = JobScenario()
    manager = ManagerFactory(organisation=scenario.organisation)
    BookkeeperFactory(organisation=scenario.organisation)

    scenario.create_job(urgency="emergency")

    entries = InboxEntry.objects.filter(notification__kind="emergency_reported")
    assert {entry.user for entry in entries} == {scenario.approver, manager}


def test_job_raised_to_an_emergency_reaches_the_owner():
    scenario = JobScenario()

    call_action(scenario, scenario.requester, "change_urgency")

    assert get_notified_roles("emergency_reported") == ["approver"]


@pytest.mark.parametrize(
    ("next_step", "minutes", "kind", "expected_roles"),
    [
        ("accept_assignment", 10, "assignment_repeated", ["vendor"]),
        ("accept_assignment", 15, "reassignment_offered", ["approver", "requester"]),
        ("accept_assignment", 20, "emergency_escalated", ["coordinator"]),
        ("approve_quote", 10, "quote_repeated", ["approver"]),
        ("approve_quote", 20, "emergency_escalated", ["coordinator"]),
        ("confirm_slot", 10, "slots_repeated", ["approver", "requester"]),
    ],
)
def test_stage_runs_at_its_delay(
    scenario, run_after, next_step, minutes, kind, expected_roles
):
    scenario.advance_to(next_step)

    run_after(minutes=minutes - 1)
    assert get_notified_roles(kind) == []
    run_after(minutes=1)
    assert get_notified_roles(kind) == expected_roles


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_each_notification_once(scenario, mock_clock):
    scenario.assign_vendor()
    mock_clock.shift(timedelta(minutes=20))

    run_concurrently(escalate_unanswered_emergencies, escalate_unanswered_emergencies)

    assert get_notified_roles("assignment_repeated") == ["vendor"]
    assert get_notified_roles("emergency_escalated") == ["coordinator"]


def test_escalation_is_emailed_to_a_coordinator_who_muted_jobs(scenario, run_after):
    set_preference(scenario.coordinator, "jobs", "email", is_enabled=False)
    scenario.assign_vendor()
    QueuedEmail.objects.all().delete()

    run_after(minutes=20)

    assert QueuedEmail.objects.filter(recipient=scenario.coordinator.email).count() == 1


def test_each_step_counts_from_its_own_start(scenario, run_after):
    scenario.assign_vendor()
    run_after(minutes=19)
    scenario.advance_to("approve_quote")

    run_after(minutes=10)

    assert get_notified_roles("quote_repeated") == ["approver"]
    assert get_notified_roles("emergency_escalated") == []


def test_time_before_a_job_became_an_emergency_does_not_count(run_after):
    scenario = JobScenario().assign_vendor()
    run_after(minutes=60)
    call_action(scenario, scenario.requester, "change_urgency")

    run_after(minutes=9)

    assert get_notified_roles("assignment_repeated") == []


def test_escalated_assignment_lists_the_phones_of_the_vendor(scenario, run_after):
    save_changes(scenario.vendor, {"name": "Northline", "phone": "212 555 0101"})
    save_changes(scenario.vendor_user, {"name": "Marcus", "phone": "212 555 0102"})
    scenario.assign_vendor()

    run_after(minutes=20)

    assert get_phone_list() == "Northline: 212 555 0101 · Marcus: 212 555 0102"


def test_escalated_decision_lists_the_manager_before_the_owner(scenario, run_after):
    save_changes(scenario.approver, {"name": "Dana", "phone": "212 555 0101"})
    ManagerFactory(
        organisation=scenario.organisation, name="Gina", phone="212 555 0102"
    )
    scenario.advance_to("approve_quote")

    run_after(minutes=20)

    assert get_phone_list() == "Gina: 212 555 0102 · Dana: 212 555 0101"


def test_account_deletion_erases_an_escalated_phone(scenario, run_after):
    save_changes(scenario.requester, {"phone": "212 555 0101"})
    scenario.assign_vendor()
    run_after(minutes=20)

    delete_account(user=scenario.requester, password=PASSWORD)

    assert get_phone_list() == ""
