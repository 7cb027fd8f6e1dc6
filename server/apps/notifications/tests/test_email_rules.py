from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import User
from apps.jobs.enums import JobStatus, Urgency
from apps.jobs.reminders import send_stall_reminders
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail

pytestmark = pytest.mark.django_db


def collect_emailed_roles(action):
    QueuedEmail.objects.all().delete()
    action()
    users = User.objects.filter(email__in=QueuedEmail.objects.values("recipient"))
    return set(users.values_list("role", flat=True))


def test_ordinary_request_is_not_emailed():
    assert collect_emailed_roles(JobScenario) == set()


def test_stalled_request_is_emailed_to_coordinators(time_machine):
    JobScenario()
    time_machine.move_to(timezone.now() + timedelta(days=3))

    assert collect_emailed_roles(send_stall_reminders) == {"coordinator"}


@pytest.mark.parametrize("urgency", [Urgency.FLEXIBLE, Urgency.EMERGENCY])
def test_job_that_returns_already_stalled_is_emailed_once(time_machine, urgency):
    scenario = JobScenario(urgency=urgency).advance_to(JobStatus.QUOTED)
    time_machine.move_to(timezone.now() + timedelta(days=3))
    QueuedEmail.objects.all().delete()

    scenario.reject_assignment()
    send_stall_reminders()

    assert QueuedEmail.objects.filter(recipient=scenario.coordinator.email).count() == 1


@pytest.mark.parametrize(
    ("status", "action", "expected_roles"),
    [
        (JobStatus.ASSIGNED, "reject_assignment", set()),
        (JobStatus.QUOTED, "approve_quote", {"vendor"}),
        (JobStatus.QUOTED, "cancel_job", {"vendor"}),
        (JobStatus.SCHEDULED, "cancel_job", {"vendor", "requester"}),
        (JobStatus.SCHEDULED, "start_visit", set()),
        (JobStatus.INVOICED, "approve_invoice", set()),
        (JobStatus.INVOICED, "dispute_invoice", {"vendor"}),
        (JobStatus.INVOICE_APPROVED, "pay_invoice", {"approver"}),
    ],
)
def test_emailed_roles_of_an_ordinary_job(status, action, expected_roles):
    scenario = JobScenario().advance_to(status)

    assert collect_emailed_roles(getattr(scenario, action)) == expected_roles


@pytest.mark.parametrize(
    ("status", "action", "expected_roles"),
    [
        (JobStatus.ASSIGNED, "reject_assignment", {"coordinator"}),
        (JobStatus.ASSIGNED, "accept_assignment", {"approver", "requester"}),
        (JobStatus.INVOICED, "approve_invoice", set()),
    ],
)
def test_emailed_roles_of_an_emergency(status, action, expected_roles):
    scenario = JobScenario(urgency=Urgency.EMERGENCY).advance_to(status)

    assert collect_emailed_roles(getattr(scenario, action)) == expected_roles
