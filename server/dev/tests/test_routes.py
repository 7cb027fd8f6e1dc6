import time
from datetime import datetime, timedelta
from threading import Event

import pytest

from apps.accounts.tests.calls import EMAIL
from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import TechnicianFactory
from apps.common.tests.concurrency import run_concurrently
from apps.jobs.tests.scenario import JobScenario, build_period
from apps.mail.services import send_email
from dev.mail_backend import PrintingMemoryBackend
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

    expected_times = [old_time - timedelta(days=2) for old_time in old_times]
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

    emails = create_client().get(f"/dev/emails/{EMAIL}").json()

    assert [email["subject"] for email in emails] == ["Second", "First"]


@pytest.mark.django_db(transaction=True)
def test_email_list_waits_for_the_delivery_of_another_request(settings, monkeypatch):
    settings.EMAIL_BACKEND = EMAIL_BACKEND
    is_sending = Event()
    send_messages = PrintingMemoryBackend.send_messages

    def send_slowly(backend, messages):
        is_sending.set()
        time.sleep(0.5)
        return send_messages(backend, messages)

    def list_subjects():
        is_sending.wait()
        emails = create_client().get(f"/dev/emails/{EMAIL}").json()
        return [email["subject"] for email in emails]

    monkeypatch.setattr(PrintingMemoryBackend, "send_messages", send_slowly)

    _, subjects = run_concurrently(
        lambda: send_email(recipient=EMAIL, subject="Hello", paragraphs=[]),
        list_subjects,
    )

    assert subjects == ["Hello"]


def test_vendor_session_belongs_to_office_user():
    vendor_id = TechnicianFactory().vendor_id

    tokens = create_client().post(f"/dev/vendors/{vendor_id}/session").json()

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert create_client().get("/me", headers=headers).json()["accessLevel"] == "office"
