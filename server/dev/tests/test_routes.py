from datetime import datetime, timedelta

import pytest

from apps.accounts.tests.calls import EMAIL
from apps.accounts.tests.clients import create_client
from apps.jobs.tests.scenario import JobScenario, build_period
from apps.mail.services import send_email
from dev.settings import EMAIL_BACKEND

pytestmark = pytest.mark.django_db


def shift_time(scenario, hours):
    create_client().post(f"/dev{scenario.url}/time-shift", {"hours": hours})


def get_stored_times(job):
    return [
        job.created_at,
        job.spent_on,
        datetime.fromisoformat(job.preferred_windows[0]["start"]),
        job.assignment.accepted_at,
        job.appointments.get().finished_at,
        job.current_invoice.paid_at,
        job.events.earliest("created_at").created_at,
        job.messages.get().created_at,
    ]


def test_time_shift_moves_the_times_of_a_job_and_its_rows():
    scenario = JobScenario(preferred_windows=[build_period()]).advance_to("paid")
    create_client(scenario.requester).post(f"{scenario.url}/messages", {"text": "Hi"})
    old_times = get_stored_times(scenario.job)

    shift_time(scenario, 48)

    expected_times = [time - timedelta(days=2) for time in old_times]
    assert get_stored_times(scenario.job) == expected_times


def test_scheduler_expires_an_assignment_after_a_time_shift():
    scenario = JobScenario().assign_vendor()
    shift_time(scenario, 5)

    create_client().post("/dev/scheduler")

    assert scenario.job.status == "submitted"


def test_development_backend_lists_emails_newest_first(settings):
    settings.EMAIL_BACKEND = EMAIL_BACKEND
    for subject in ("First", "Second"):
        send_email(recipient=EMAIL, subject=subject, paragraphs=[])
    create_client().post("/dev/scheduler")

    emails = create_client().get(f"/dev/emails/{EMAIL}").json()

    assert [email["subject"] for email in emails] == ["Second", "First"]
