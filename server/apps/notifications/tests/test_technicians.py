from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.services.members import remove_member, update_member
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import TechnicianFactory
from apps.jobs.reminders import send_stall_reminders
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.messaging.services import mark_messages_read, send_message
from apps.messaging.unread_emails import send_unread_message_emails
from apps.notifications.models import InboxEntry
from apps.notifications.tests.calls import list_kinds, list_notifications
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

DISPATCH_EMAIL = "dispatch@northline.example"


@pytest.fixture
def scenario():
    rate_card = RateCardFactory(vendor__dispatch_email=DISPATCH_EMAIL)
    return JobScenario(rate_card=rate_card).advance_to("submit_quote")


@pytest.fixture
def technician(scenario):
    return scenario.add_technician()


def collect_emailed_addresses(action):
    QueuedEmail.objects.all().delete()
    action()
    return set(QueuedEmail.objects.values_list("recipient", flat=True))


def get_notified_vendor_users(kind):
    entries = InboxEntry.objects.filter(notification__kind=kind, user__role="vendor")
    return {entry.user for entry in entries}


def post_message(scenario, author):
    message, _ = send_message(user=author, job_id=scenario.job_id, text="Side door")
    return message


def test_technician_without_the_job_gets_nothing():
    scenario = JobScenario()
    colleague = TechnicianFactory(vendor=scenario.vendor)

    post_message(scenario.advance_to("paid"), scenario.requester)

    assert not colleague.inbox_entries.exists()
    assert not QueuedEmail.objects.filter(recipient=colleague.email).exists()


def test_technician_gets_only_the_field_work_of_their_job(scenario, technician):
    scenario.advance_to("disputed").approve_invoice().advance_to("paid")

    kinds = set(technician.inbox_entries.values_list("notification__kind", flat=True))
    assert kinds == {"technician_assigned", "quote_approved", "slot_confirmed"}


def test_new_job_is_emailed_only_to_the_technician(scenario):
    addresses = collect_emailed_addresses(scenario.add_technician)

    assert addresses == {scenario.job.technician.email}


def test_technician_is_emailed_besides_the_dispatch_address(scenario, technician):
    addresses = collect_emailed_addresses(scenario.submit_quote().approve_quote)

    assert addresses == {DISPATCH_EMAIL, technician.email}


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [
        ("add_technician", "technician_unassigned"),
        ("reject_assignment", "assignment_ended"),
    ],
)
def test_former_technician_keeps_only_a_notification_without_a_link(
    scenario, technician, action, expected_kind
):
    getattr(scenario, action)()

    [notification] = list_notifications(technician)
    assert (notification["kind"], notification["jobId"]) == (expected_kind, None)


def test_office_is_notified_when_a_technician_leaves_the_team(scenario, technician):
    remove_member(user=scenario.coordinator, member_id=technician.id)

    assert get_notified_vendor_users("technician_removed") == {scenario.vendor_user}


def test_office_is_not_emailed_about_its_own_removal(scenario, technician):
    addresses = collect_emailed_addresses(lambda: scenario.assign_technician(None))

    assert addresses == {technician.email}


def test_routine_steps_of_a_technician_do_not_notify_the_office(scenario, technician):
    earlier_kinds = list_kinds(scenario.advance_to("scheduled").vendor_user)

    post_message(scenario, technician)
    call_action(scenario, technician, "start_visit")
    call_action(scenario, technician, "finish_visit")

    assert scenario.job.work_finished_at
    assert list_kinds(scenario.vendor_user) == earlier_kinds


def test_office_is_notified_when_its_technician_moves_a_visit(scenario, technician):
    call_action(scenario.advance_to("scheduled"), technician, "request_reschedule")

    assert get_notified_vendor_users("reschedule_requested") == {scenario.vendor_user}


def test_technician_is_notified_when_the_office_moves_a_visit(scenario, technician):
    scenario.advance_to("scheduled")

    call_action(scenario, scenario.vendor_user, "request_reschedule")

    assert get_notified_vendor_users("reschedule_requested") == {technician}


@pytest.mark.parametrize(
    ("stage", "is_expected"), [("submit_quote", True), ("submit_invoice", False)]
)
def test_technician_is_reminded_only_of_a_field_step(
    scenario, technician, time_machine, stage, is_expected
):
    time_machine.move_to(
        scenario.advance_to(stage).job.stalls_at + timedelta(minutes=1)
    )

    send_stall_reminders()

    assert (technician in get_notified_vendor_users("job_stalled")) == is_expected


def test_earlier_message_is_unread_once_for_a_new_technician(scenario):
    post_message(scenario, scenario.requester)

    technician = scenario.add_technician()
    scenario.assign_technician(None).assign_technician(technician)

    [row] = create_client(technician).get("/jobs").json()["results"]
    assert row["unreadMessageCount"] == 1


def test_message_that_only_the_office_read_is_emailed_to_the_technician(
    scenario, technician, time_machine
):
    message = post_message(scenario, scenario.requester)
    scenario.run_service(
        mark_messages_read, scenario.vendor_user, last_message_id=message.id
    )
    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    addresses = collect_emailed_addresses(send_unread_message_emails)

    assert addresses == {technician.email, scenario.approver.email}


def test_demoted_office_user_keeps_only_the_field_work_of_their_jobs(scenario):
    user = scenario.vendor_user
    own_job_id = scenario.assign_technician(user).advance_to("invoice_approved").job_id
    scenario.create_job().assign_vendor()

    update_member(
        user=scenario.coordinator,
        member_id=user.id,
        changes={"access_level": "technician"},
    )

    assert {row["jobId"] for row in list_notifications(user)} == {str(own_job_id)}
    assert "invoice_approved" not in list_kinds(user)


def test_settings_offer_email_but_no_invoice_topic(technician):
    settings = create_client(technician).get("/me/notification-settings").json()

    assert settings["dispatchEmail"] is None
    assert "invoices" not in {row["topic"] for row in settings["preferences"]}
