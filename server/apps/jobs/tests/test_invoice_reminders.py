from datetime import UTC, datetime, time, timedelta

import pytest

from apps.accounts.tests.factories import BookkeeperFactory, ManagerFactory
from apps.common.queries import save_changes
from apps.common.tests.concurrency import run_concurrently
from apps.jobs.invoice_reminders import (
    send_daytime_invoice_reminders,
    send_invoice_reminders,
)
from apps.jobs.reminders import send_stall_reminders
from apps.jobs.tests.api_calls import call_action
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.notifications.models import InboxEntry, MutedTopic, Notification

pytestmark = pytest.mark.django_db

REMINDER_KIND_PATTERN = "invoice_(due_soon|overdue)"


@pytest.fixture
def scenario(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 14, tzinfo=UTC))
    return JobScenario()


@pytest.fixture
def move_to_day(scenario, time_machine):
    """Return a function that moves to `day_offset` days after the due date."""

    def move_clock(day_offset, hour=9):
        day = scenario.state.current_invoice.due_on + timedelta(days=day_offset)
        local_time = datetime.combine(day, time(hour), scenario.location.zone)
        time_machine.move_to(local_time.timestamp())

    return move_clock


@pytest.fixture
def list_reminder_days(move_to_day):
    """Return a function that lists the `day_offsets` on which a run sends."""

    def run_days(day_offsets):
        reminder_days = []
        for day_offset in day_offsets:
            move_to_day(day_offset)
            previous_count = len(list_reminder_kinds())
            send_invoice_reminders()
            reminder_days += [day_offset] * (
                len(list_reminder_kinds()) - previous_count
            )
        return reminder_days

    return run_days


def list_reminder_kinds():
    reminders = Notification.objects.filter(kind__regex=REMINDER_KIND_PATTERN)
    return list(reminders.order_by("created_at").values_list("kind", flat=True))


def get_reminded_users():
    entries = InboxEntry.objects.filter(notification__kind__regex=REMINDER_KIND_PATTERN)
    return {entry.user for entry in entries}


def send_and_list_emails():
    QueuedEmail.objects.all().delete()
    send_invoice_reminders()
    return list(QueuedEmail.objects.all())


def test_reminders_go_three_days_before_the_day_after_and_weekly(
    scenario, list_reminder_days
):
    scenario.advance_to("pay_invoice")

    assert list_reminder_days(range(-6, 18)) == [-3, 1, 8, 15]


def test_only_a_reminder_after_the_due_date_is_overdue(scenario, list_reminder_days):
    scenario.advance_to("pay_invoice")

    list_reminder_days([0, 1])

    assert list_reminder_kinds() == ["invoice_due_soon", "invoice_overdue"]


def test_long_outage_results_in_one_reminder(scenario, list_reminder_days):
    scenario.advance_to("pay_invoice")

    assert list_reminder_days([30, 30, 31, 35, 36]) == [30, 36]


def test_invoice_due_on_receipt_has_no_advance_reminder(scenario, list_reminder_days):
    save_changes(scenario.vendor, {"payment_terms_days": 0})
    scenario.advance_to("pay_invoice")

    assert list_reminder_days([0, 1]) == [1]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_one_reminder(scenario, move_to_day):
    scenario.advance_to("pay_invoice")
    move_to_day(1)

    run_concurrently(send_invoice_reminders, send_invoice_reminders)

    assert list_reminder_kinds() == ["invoice_overdue"]


@pytest.mark.parametrize("zone_name", ["Pacific/Auckland", "Pacific/Honolulu"])
@pytest.mark.parametrize(
    ("day_offset", "hour", "expected_count"), [(-4, 23, 0), (-3, 0, 1)]
)
def test_reminder_follows_the_calendar_of_the_location(
    scenario, move_to_day, zone_name, day_offset, hour, expected_count
):
    save_changes(scenario.location, {"timezone": zone_name})
    scenario.advance_to("pay_invoice")
    move_to_day(day_offset, hour)

    send_invoice_reminders()

    assert len(list_reminder_kinds()) == expected_count


@pytest.mark.parametrize(("hour", "expected_count"), [(7, 0), (8, 1), (18, 0)])
def test_beat_sends_only_in_the_local_daytime(
    scenario, move_to_day, hour, expected_count
):
    scenario.advance_to("pay_invoice")
    move_to_day(1, hour)

    send_daytime_invoice_reminders()

    assert len(list_reminder_kinds()) == expected_count


@pytest.mark.parametrize("status", ["disputed", "paid"])
def test_disputed_or_paid_invoice_gets_no_reminder(
    scenario, list_reminder_days, status
):
    scenario.advance_to(status)

    assert list_reminder_days([-3, 1, 8]) == []


def test_approval_of_a_disputed_invoice_resumes_reminders(scenario, list_reminder_days):
    scenario.advance_to("disputed").approve_invoice()

    assert list_reminder_days([1]) == [1]


def test_payment_notice_pauses_reminders(scenario, list_reminder_days):
    scenario.advance_to("pay_invoice").send_payment_notice()

    assert list_reminder_days([-3, 1, 8]) == []


def test_withdrawn_notice_resumes_reminders(scenario, list_reminder_days):
    scenario.advance_to("pay_invoice").send_payment_notice()

    call_action(scenario, scenario.vendor_user, "withdraw_payment_notice")

    assert list_reminder_days([1]) == [1]


def test_reversed_payment_resumes_reminders(scenario, list_reminder_days):
    call_action(scenario.advance_to("paid"), scenario.coordinator, "reverse_payment")

    assert list_reminder_days([1]) == [1]


def test_owner_is_reminded_without_a_bookkeeper(scenario, list_reminder_days):
    ManagerFactory(organisation=scenario.advance_to("pay_invoice").organisation)

    list_reminder_days([1])

    assert get_reminded_users() == {scenario.approver}


def test_bookkeeper_replaces_the_owner(scenario, list_reminder_days):
    bookkeeper = BookkeeperFactory(organisation=scenario.organisation)
    scenario.advance_to("pay_invoice")

    list_reminder_days([1])

    assert get_reminded_users() == {bookkeeper}


def test_unapproved_invoice_also_reminds_deciders_and_owners(
    scenario, list_reminder_days
):
    bookkeeper = BookkeeperFactory(organisation=scenario.organisation)
    manager = ManagerFactory(organisation=scenario.organisation)
    scenario.advance_to("invoiced")

    list_reminder_days([1])

    assert get_reminded_users() == {bookkeeper, manager, scenario.approver}


def test_single_reminder_email_links_to_its_invoice(scenario, move_to_day):
    scenario.advance_to("pay_invoice")
    move_to_day(1)

    [email] = send_and_list_emails()

    assert email.link_path == f"jobs/{scenario.job_id}?tab=invoice"


def test_reminders_of_one_run_share_an_email(scenario, move_to_day):
    invoices = [
        scenario.create_job().advance_to("pay_invoice").state.current_invoice
        for _ in range(3)
    ]
    move_to_day(1)

    [email] = send_and_list_emails()

    assert email.subject == "3 invoices are due soon or overdue"
    for invoice, paragraph in zip(invoices, email.paragraphs, strict=True):
        assert invoice.invoice_number in paragraph


def test_muted_topic_sends_no_email(scenario, move_to_day):
    MutedTopic.objects.create(user=scenario.approver, topic="invoices", channel="email")
    scenario.advance_to("pay_invoice")
    move_to_day(1)

    assert send_and_list_emails() == []


@pytest.mark.parametrize("next_step", ["approve_invoice", "pay_invoice"])
def test_reminder_replaces_the_stall_reminder(scenario, list_reminder_days, next_step):
    scenario.advance_to(next_step)
    list_reminder_days([1])

    send_stall_reminders()

    assert not Notification.objects.filter(kind="job_stalled").exists()


def test_approved_invoice_stalls_only_after_its_due_date(scenario):
    job = scenario.advance_to("pay_invoice").job

    stall_date = job.stalls_at.astimezone(job.location.zone).date()
    assert stall_date == job.current_invoice.due_on + timedelta(days=1)


def test_job_with_a_payment_notice_never_stalls(scenario):
    scenario.advance_to("pay_invoice").send_payment_notice()

    assert scenario.job.stalls_at is None


def test_idle_run_makes_one_query(scenario, django_assert_num_queries):
    scenario.advance_to("pay_invoice")

    with django_assert_num_queries(1):
        send_daytime_invoice_reminders()
