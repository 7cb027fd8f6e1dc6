import pytest

from apps.accounts.tests.factories import VendorUserFactory
from apps.common.queries import save_changes
from apps.jobs.enums import JobStatus, Urgency
from apps.jobs.services.appointments import request_reschedule
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail
from apps.notifications.tests.calls import list_kinds, set_preference

pytestmark = pytest.mark.django_db

DISPATCH_EMAIL = "dispatch@northline.example"


@pytest.fixture
def collect_emails(django_capture_on_commit_callbacks, mailoutbox):
    def collect_emails(action):
        QueuedEmail.objects.all().delete()
        with django_capture_on_commit_callbacks(execute=True):
            action()
        return mailoutbox

    return collect_emails


def get_addresses(emails):
    return sorted(address for email in emails for address in email.to)


def test_vendor_without_a_push_token_gets_one_email(collect_emails):
    scenario = JobScenario()

    emails = collect_emails(scenario.assign_vendor)

    assert get_addresses(emails) == [scenario.vendor_user.email]


def test_dispatch_address_gets_the_only_email_of_its_vendor(collect_emails):
    scenario = JobScenario()
    VendorUserFactory(vendor=scenario.vendor)
    save_changes(scenario.vendor, {"dispatch_email": DISPATCH_EMAIL})

    emails = collect_emails(scenario.assign_vendor)

    assert get_addresses(emails) == [DISPATCH_EMAIL]


def test_dispatch_address_that_is_also_a_user_gets_one_email(collect_emails):
    scenario = JobScenario()
    save_changes(scenario.vendor, {"dispatch_email": scenario.vendor_user.email})

    emails = collect_emails(scenario.assign_vendor)

    assert get_addresses(emails) == [scenario.vendor_user.email]


def test_vendor_without_users_is_reached_at_its_dispatch_address(collect_emails):
    scenario = JobScenario()
    save_changes(scenario.vendor_user, {"is_active": False})
    save_changes(scenario.vendor, {"dispatch_email": DISPATCH_EMAIL})

    emails = collect_emails(scenario.assign_vendor)

    assert get_addresses(emails) == [DISPATCH_EMAIL]


def test_dispatch_address_is_not_notified_of_the_vendors_own_action(collect_emails):
    scenario = JobScenario().advance_to(JobStatus.SCHEDULED)
    save_changes(scenario.vendor, {"dispatch_email": DISPATCH_EMAIL})

    emails = collect_emails(
        lambda: scenario.run_service(
            request_reschedule, scenario.vendor_user, reason="The van broke down"
        )
    )

    expected_addresses = sorted([scenario.approver.email, scenario.requester.email])
    assert get_addresses(emails) == expected_addresses


def test_each_recipient_reads_their_own_language(collect_emails):
    scenario = JobScenario().advance_to(JobStatus.QUOTE_APPROVED)
    save_changes(scenario.requester, {"language": "es"})

    emails = collect_emails(scenario.propose_slots)

    job_number = scenario.job.job_number
    assert {email.to[0]: email.subject for email in emails} == {
        scenario.approver.email: f"Pick a visit time (#{job_number})",
        scenario.requester.email: f"Elige un horario de visita (#{job_number})",
    }


def test_subject_names_an_emergency(collect_emails):
    [email] = collect_emails(JobScenario(urgency=Urgency.EMERGENCY).assign_vendor)

    assert email.subject.startswith("Emergency · New job to accept")


def test_email_links_to_the_tab_that_needs_the_recipient(collect_emails):
    scenario = JobScenario().advance_to(JobStatus.COMPLETED)

    [email] = collect_emails(scenario.submit_invoice)

    assert (
        f"http://127.0.0.1:8000/open/jobs/{scenario.job_id}?tab=invoice" in email.body
    )


def test_non_urgent_event_sends_no_email(collect_emails):
    scenario = JobScenario().assign_vendor()

    assert collect_emails(scenario.accept_assignment) == []


def test_muted_email_is_still_listed(collect_emails):
    scenario = JobScenario()
    set_preference(scenario.vendor_user, "jobs", "email", is_enabled=False)

    emails = collect_emails(scenario.assign_vendor)

    assert (emails, list_kinds(scenario.vendor_user)) == ([], ["vendor_assigned"])


@pytest.mark.parametrize(("topic", "channel"), [("jobs", "push"), ("quotes", "email")])
def test_muting_another_topic_or_channel_keeps_the_email(
    collect_emails, topic, channel
):
    scenario = JobScenario()
    set_preference(scenario.vendor_user, topic, channel, is_enabled=False)

    assert len(collect_emails(scenario.assign_vendor)) == 1


@pytest.mark.parametrize(
    ("urgency", "is_urgent"), [(Urgency.EMERGENCY, True), (Urgency.FLEXIBLE, False)]
)
def test_only_the_emails_of_an_emergency_are_urgent(urgency, is_urgent):
    JobScenario(urgency=urgency).assign_vendor()

    assert set(QueuedEmail.objects.values_list("is_urgent", flat=True)) == {is_urgent}
