from datetime import timedelta
from unittest.mock import patch

import pytest

from apps.common.tests.concurrency import run_concurrently
from apps.jobs.enums import JobStatus, NextStep
from apps.jobs.models import Job
from apps.jobs.reminders import send_stall_reminders
from apps.jobs.tests.scenario import JobScenario
from apps.notifications.tests.calls import get_notified_roles

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("next_step", "expected_roles"),
    [
        (NextStep.ASSIGN_VENDOR, ["coordinator"]),
        (NextStep.SUBMIT_QUOTE, ["vendor"]),
        (NextStep.APPROVE_QUOTE, ["approver"]),
        (NextStep.CONFIRM_COMPLETION, ["approver", "requester"]),
    ],
)
def test_reminder_notifies_the_awaited_party(time_machine, next_step, expected_roles):
    time_machine.move_to(JobScenario().advance_to(next_step).job.stalls_at)

    send_stall_reminders()

    assert get_notified_roles("job_stalled") == expected_roles


def test_job_that_has_not_stalled_gets_no_reminder(time_machine):
    time_machine.move_to(JobScenario().job.stalls_at - timedelta(minutes=1))

    send_stall_reminders()

    assert get_notified_roles("job_stalled") == []


@pytest.mark.django_db(transaction=True)
def test_repeated_and_concurrent_runs_send_one_reminder(time_machine):
    time_machine.move_to(JobScenario().job.stalls_at)

    run_concurrently(send_stall_reminders, send_stall_reminders)
    send_stall_reminders()

    assert get_notified_roles("job_stalled") == ["coordinator"]


def test_job_that_stalls_at_a_later_step_gets_a_new_reminder(time_machine):
    scenario = JobScenario()
    time_machine.move_to(scenario.job.stalls_at)
    send_stall_reminders()
    time_machine.move_to(scenario.advance_to(JobStatus.QUOTED).job.stalls_at)

    send_stall_reminders()

    assert get_notified_roles("job_stalled") == ["approver", "coordinator"]


def test_failing_reminder_does_not_stop_the_next(time_machine):
    JobScenario()
    time_machine.move_to(JobScenario().job.stalls_at)

    with patch(
        "apps.jobs.reminders.send_job_notification", side_effect=[RuntimeError, None]
    ):
        send_stall_reminders()

    assert Job.objects.filter(is_stall_reminded=True).count() == 1
