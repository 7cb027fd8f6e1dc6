from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    BookkeeperFactory,
    ManagerFactory,
)
from apps.common.queries import save_changes
from apps.jobs.enums import JobStatus, NextStep, Urgency
from apps.jobs.reminders import send_stall_reminders
from apps.jobs.services.invoices import approve_invoice
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.maintenance.recommendations.authoring import review_recommendation
from apps.maintenance.tests.factories import RecommendationFactory
from apps.messaging.services import send_message
from apps.notifications.audiences import Audience
from apps.notifications.models import InboxEntry, Notification
from apps.notifications.recipients import get_recipients
from apps.notifications.tests.calls import get_unread_counts, list_kinds
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    """A job whose quote and invoice total 550.00 with tax."""
    return JobScenario(location=LocationFactory(tax_rate=Decimal("0.1")))


@pytest.fixture
def manager(scenario):
    return ManagerFactory(
        organisation=scenario.organisation,
        location_ids=[scenario.location.id],
        spending_limit=Decimal("550.00"),
    )


@pytest.fixture
def bookkeeper(scenario):
    return BookkeeperFactory(organisation=scenario.organisation)


def get_notified_users(kind):
    return {entry.user for entry in InboxEntry.objects.filter(notification__kind=kind)}


@pytest.mark.parametrize("kind", ["quote_submitted", "invoice_submitted"])
def test_decision_within_the_limit_notifies_only_the_manager(scenario, manager, kind):
    scenario.advance_to(JobStatus.INVOICED)

    assert get_notified_users(kind) == {manager}


@pytest.mark.parametrize("kind", ["quote_submitted", "invoice_submitted"])
def test_decision_above_the_limit_notifies_only_the_owner(scenario, manager, kind):
    save_changes(manager, {"spending_limit": Decimal("549.99")})

    scenario.advance_to(JobStatus.INVOICED)

    assert get_notified_users(kind) == {scenario.approver}


@pytest.mark.usefixtures("manager")
def test_change_order_is_routed_by_its_new_total(scenario):
    scenario.advance_to(JobStatus.QUOTE_APPROVED).submit_quote("501.00")

    assert get_notified_users("change_order_submitted") == {scenario.approver}


def test_stalled_decision_also_notifies_the_owner(scenario, manager, time_machine):
    time_machine.move_to(scenario.advance_to(JobStatus.QUOTED).job.stalls_at)

    send_stall_reminders()

    assert get_notified_users("job_stalled") == {manager, scenario.approver}


def test_news_reaches_the_author_and_a_manager_with_any_limit(scenario, manager):
    save_changes(manager, {"spending_limit": Decimal(0)})

    scenario.advance_to(NextStep.CONFIRM_SLOT)

    assert get_notified_users("slots_proposed") == {manager, scenario.requester}


def test_news_reaches_the_owner_once_the_manager_is_removed(scenario, manager):
    save_changes(manager, {"is_active": False})

    scenario.advance_to(NextStep.SUBMIT_QUOTE)

    assert list_kinds(scenario.approver) == ["assignment_accepted"]


def test_message_of_the_only_manager_is_not_unread_for_the_owner(scenario, manager):
    scenario.run_service(send_message, manager, text="Use the back door.")

    assert get_unread_counts(scenario.approver)["messageCount"] == 0


def test_owner_who_wrote_in_a_thread_is_notified_of_replies(scenario, manager):
    scenario.run_service(send_message, scenario.approver, text="Is it urgent?")

    scenario.run_service(send_message, manager, text="No.")

    assert list_kinds(scenario.approver) == ["message_received"]


def test_emergency_also_notifies_the_owner(scenario, manager):
    scenario.create_job(urgency=Urgency.EMERGENCY).advance_to(JobStatus.QUOTED)

    expected_kinds = ["quote_submitted", "assignment_accepted", "emergency_reported"]
    assert list_kinds(scenario.approver) == list_kinds(manager) == expected_kinds


def test_invoice_of_an_emergency_is_an_ordinary_decision(scenario, manager):
    scenario.create_job(urgency=Urgency.EMERGENCY).advance_to(JobStatus.INVOICED)

    assert get_notified_users("invoice_submitted") == {manager}


def test_automatic_approval_also_notifies_the_owner(scenario, manager):
    save_changes(scenario.organisation, {"approval_limit": Decimal(600)})

    scenario.advance_to(JobStatus.QUOTE_APPROVED)

    assert get_notified_users("quote_auto_approved") == {manager, scenario.approver}


def test_recommendation_notifies_only_the_manager_in_any_language(scenario, manager):
    save_changes(manager, {"language": "es"})
    draft = RecommendationFactory(location=scenario.location, status="draft")

    review_recommendation(
        user=scenario.coordinator, recommendation_id=draft.id, decision="publish"
    )

    assert get_notified_users("recommendation_published") == {manager}


def test_bookkeeper_is_notified_only_of_payments(scenario, bookkeeper):
    scenario.advance_to(JobStatus.PAID)

    assert list_kinds(bookkeeper) == ["payment_recorded", "payment_due"]


def test_payment_due_reaches_the_owner_without_a_bookkeeper(scenario, manager):
    invoice_id = scenario.advance_to(JobStatus.INVOICED).job.current_invoice_id

    scenario.run_service(approve_invoice, manager, invoice_id=invoice_id, note="")

    assert get_notified_users("payment_due") == {scenario.approver}


def test_approval_by_an_owner_asks_no_other_owner_to_pay(scenario):
    ApproverFactory(organisation=scenario.organisation)

    scenario.advance_to(JobStatus.INVOICE_APPROVED)

    assert get_notified_users("payment_due") == set()


def test_invoice_of_zero_has_no_payment_due(scenario, bookkeeper):
    scenario.advance_to(JobStatus.COMPLETED).submit_invoice("0.00").approve_invoice()

    assert list_kinds(bookkeeper) == []


def test_bookkeeper_has_no_preferences_for_quotes_or_maintenance(bookkeeper):
    settings = create_client(bookkeeper).get("/me/notification-settings").json()

    topics = {preference["topic"] for preference in settings["preferences"]}
    assert topics == {"jobs", "visits", "invoices", "messages", "reminders"}


def test_manager_of_1_of_25_locations_is_notified_of_its_jobs_only(scenario, manager):
    other_locations = LocationFactory.create_batch(
        24, organisation=scenario.organisation
    )
    locations = [scenario.location, *other_locations]
    jobs = [
        scenario.create_job(location_id=location.id).advance_to(JobStatus.QUOTED).job
        for location in locations + locations[:5]
    ]

    expected_numbers = {jobs[0].job_number, jobs[25].job_number}
    notifications = Notification.objects.filter(entries__user=manager)
    emails = QueuedEmail.objects.filter(recipient=manager.email)
    assert {row.job_number for row in notifications} == expected_numbers
    assert {email.subject for email in emails} == {
        f"Quote to approve: $550.00 (#{job_number})" for job_number in expected_numbers
    }


def test_recipients_take_one_query(scenario, django_assert_num_queries):
    ManagerFactory.create_batch(300, organisation=scenario.organisation)
    notification = Notification(job=scenario.job)

    with django_assert_num_queries(1):
        recipients = get_recipients(
            notification=notification,
            audience=Audience.DECIDERS,
            ownership=scenario.location.ownership,
        )

    assert len(recipients) == 300
