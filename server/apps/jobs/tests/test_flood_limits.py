from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.errors import RateLimitedError
from apps.common.tests.rate_limits import exhaust_limit
from apps.files.tests.factories import PhotoFactory
from apps.jobs import rate_limits
from apps.jobs.services import requests, visits
from apps.jobs.tests.scenario import JobScenario, build_period
from apps.mail.models import QueuedEmail
from apps.messaging import rate_limits as message_limits
from apps.notifications.emails import EMAIL_BY_COMPANY_KIND_AND_RECIPIENT

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(settings):
    settings.RATE_LIMIT_FACTOR = 1
    return JobScenario(client_id=uuid4())


def change_urgency(scenario, urgency):
    client = create_client(scenario.requester)
    return client.post(f"{scenario.url}/urgency", {"urgency": urgency})


def send_message(scenario, user):
    return create_client(user).post(f"{scenario.url}/messages", {"text": "Any news?"})


def test_unchanged_urgency_has_no_event(scenario):
    job = change_urgency(scenario, scenario.job.urgency).json()

    assert [event["kind"] for event in job["events"]] == ["job_submitted"]


def test_unchanged_request_has_no_event(scenario):
    photos = PhotoFactory.create_batch(3, owner=scenario.requester)
    request = {
        "description": "The door won't seal.",
        "preferred_windows": [build_period()],
        "photo_ids": [photo.id for photo in photos],
    }
    scenario.create_job(**request)

    scenario.run_service(requests.update_request, scenario.requester, changes=request)

    assert scenario.job.events.count() == 1


def test_unchanged_slots_have_no_event(scenario):
    slot = build_period()

    scenario.advance_to("propose_slots").propose_slots(slot).propose_slots(slot)

    assert scenario.job.events.filter(kind="slots_proposed").count() == 1


def test_unchanged_visit_time_has_no_event(scenario):
    [visit] = scenario.advance_to("confirm_completion").state.finished_visits

    scenario.run_service(
        visits.correct_visit_time,
        scenario.vendor_user,
        appointment_id=visit.id,
        worked_period=visit.worked_period,
    )

    assert not scenario.job.events.filter(kind="visit_time_corrected").exists()


def test_urgency_changes_are_limited(scenario):
    urgencies = ["emergency", "flexible"] * 6

    statuses = [change_urgency(scenario, urgency).status_code for urgency in urgencies]

    assert statuses.index(429) == rate_limits.URGENCY_CHANGE_BY_USER_AND_JOB.max_count


def test_jobs_of_a_user_are_limited(scenario):
    exhaust_limit(rate_limits.JOB_BY_USER, scenario.requester.id)

    with pytest.raises(RateLimitedError):
        scenario.create_job()


def test_jobs_of_an_organisation_are_limited(scenario):
    exhaust_limit(rate_limits.JOB_BY_ORGANISATION, scenario.organisation.id)

    with pytest.raises(RateLimitedError):
        scenario.create_job()


def test_repeated_client_id_is_not_limited(scenario):
    job = scenario.job
    exhaust_limit(rate_limits.JOB_BY_USER, scenario.requester.id)

    assert scenario.create_job(client_id=job.client_id).job_id == job.id


@pytest.mark.parametrize(
    ("limit", "key_template"),
    [
        (message_limits.MESSAGE_BY_USER, "{0.requester.id}"),
        (message_limits.MESSAGE_BY_TEAM, "{0.organisation.id}"),
        (message_limits.MESSAGE_BY_TEAM_AND_JOB, "{0.organisation.id} {0.job_id}"),
    ],
)
def test_messages_are_limited_only_for_the_sender(scenario, limit, key_template):
    exhaust_limit(limit, key_template.format(scenario))

    statuses = [
        send_message(scenario, user).status_code
        for user in (scenario.requester, scenario.coordinator)
    ]

    assert statuses == [429, 201]


def test_recipient_past_the_email_limit_gets_only_the_notification(scenario):
    coordinator = scenario.coordinator
    key = f"{scenario.organisation.id} urgency_changed {coordinator.email}"
    exhaust_limit(EMAIL_BY_COMPANY_KIND_AND_RECIPIENT, key)
    QueuedEmail.objects.all().delete()

    change_urgency(scenario, "emergency")

    assert not QueuedEmail.objects.filter(recipient=coordinator.email).exists()
    assert coordinator.inbox_entries.filter(notification__kind="urgency_changed")
