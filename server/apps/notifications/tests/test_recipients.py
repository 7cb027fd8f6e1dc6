from decimal import Decimal

import pytest

from apps.accounts.tests.factories import ApproverFactory, RequesterFactory
from apps.jobs.enums import JobStatus, NextStep
from apps.jobs.services.assignments import unassign_vendor
from apps.jobs.services.expiry import expire_overdue_assignments
from apps.jobs.tests.scenario import JobScenario
from apps.notifications.models import InboxEntry
from apps.notifications.tests.calls import (
    get_notified_roles,
    list_kinds,
    list_notifications,
)
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("stage", "kind", "expected_roles"),
    [
        (JobStatus.SUBMITTED, "job_submitted", ["coordinator"]),
        (JobStatus.ASSIGNED, "vendor_assigned", ["vendor"]),
        (NextStep.SUBMIT_QUOTE, "assignment_accepted", ["approver", "requester"]),
        (JobStatus.QUOTED, "quote_submitted", ["approver"]),
        (JobStatus.QUOTE_APPROVED, "quote_approved", ["vendor"]),
        (NextStep.CONFIRM_SLOT, "slots_proposed", ["approver", "requester"]),
        (JobStatus.SCHEDULED, "slot_confirmed", ["approver", "vendor"]),
        (NextStep.CONFIRM_COMPLETION, "work_finished", ["approver", "requester"]),
        (JobStatus.COMPLETED, "completion_confirmed", ["vendor"]),
        (JobStatus.INVOICED, "invoice_submitted", ["approver"]),
        (JobStatus.DISPUTED, "invoice_disputed", ["coordinator", "vendor"]),
        (JobStatus.INVOICE_APPROVED, "invoice_approved", ["vendor"]),
        (JobStatus.PAID, "payment_recorded", ["approver"]),
    ],
)
def test_event_reaches_its_audience(stage, kind, expected_roles):
    JobScenario().advance_to(stage)

    assert get_notified_roles(kind) == expected_roles


def test_actor_is_not_notified():
    JobScenario().assign_vendor().cancel_job()

    assert get_notified_roles("job_cancelled") == ["requester", "vendor"]


def test_approvers_are_notified_of_an_automatic_approval():
    location = LocationFactory(organisation__approval_limit=Decimal(300))
    scenario = JobScenario(location=location).advance_to(NextStep.SUBMIT_QUOTE)

    scenario.submit_quote("250.00")

    title = list_notifications(scenario.approver)[0]["title"]
    assert title == "Quote approved automatically: $250.00"


def test_users_outside_the_job_are_not_notified():
    scenario = JobScenario()
    outsiders = [
        ApproverFactory(),
        RequesterFactory(organisation=scenario.organisation),
        ApproverFactory(organisation=scenario.organisation, is_active=False),
    ]

    scenario.advance_to(JobStatus.SCHEDULED)

    assert not InboxEntry.objects.filter(user__in=outsiders).exists()


def test_vendor_reads_why_its_quote_was_declined():
    scenario = JobScenario().advance_to(JobStatus.QUOTED).decline_quote("Too high")

    assert list_notifications(scenario.vendor_user)[0]["excerpt"] == "Too high"


def test_vendor_never_reads_an_approval_note():
    scenario = JobScenario().advance_to(JobStatus.INVOICED)

    scenario.approve_invoice(note="Don't hire them again.")

    assert list_notifications(scenario.vendor_user)[0]["excerpt"] == ""


def test_former_vendor_keeps_only_a_notification_without_a_link():
    scenario = JobScenario().advance_to(JobStatus.SCHEDULED)

    scenario.run_service(unassign_vendor, scenario.coordinator, reason="Too slow")

    [notification] = list_notifications(scenario.vendor_user)
    assert notification["kind"] == "assignment_ended"
    assert (notification["jobId"], notification["excerpt"]) == (None, "")


def test_restaurant_is_notified_when_an_accepted_vendor_leaves():
    JobScenario().advance_to(JobStatus.SCHEDULED).reject_assignment()

    assert get_notified_roles("vendor_changing") == ["approver", "requester"]


def test_restaurant_is_not_notified_of_a_vendor_that_never_accepted():
    scenario = JobScenario().assign_vendor().reject_assignment()

    assert list_kinds(scenario.approver) == []


def test_coordinators_are_notified_of_an_expired_assignment(time_machine):
    scenario = JobScenario().assign_vendor()
    time_machine.move_to(scenario.job.acceptance_deadline)

    expire_overdue_assignments()

    assert get_notified_roles("assignment_expired") == ["coordinator"]
