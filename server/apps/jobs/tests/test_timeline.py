import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.models import JobEvent
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario()


def add_events(scenario, event_count):
    JobEvent.objects.bulk_create(
        JobEvent(job=scenario.job, kind="request_updated") for _ in range(event_count)
    )


def get_events(scenario, user, headers=None):
    return create_client(user).get(scenario.url, headers=headers).json()["events"]


def test_event_limit_keeps_the_newest_events(scenario):
    add_events(scenario, 2000)
    scenario.advance_to("accept_assignment")

    events = get_events(scenario, scenario.requester, {"X-Event-Limit": "50"})

    assert len(events) == 50
    assert events[0]["kind"] == "vendor_assigned"


def test_event_limit_applies_to_the_response_of_an_action(scenario):
    response = create_client(scenario.requester).post(
        f"{scenario.url}/cancellation",
        {"reason": "It works again."},
        headers={"X-Event-Limit": "1"},
    )

    assert [event["kind"] for event in response.json()["events"]] == ["job_cancelled"]


@pytest.mark.parametrize("headers", [None, {"X-Event-Limit": "-1"}])
def test_detail_has_every_event_without_a_valid_limit(scenario, headers):
    add_events(scenario, 250)

    assert len(get_events(scenario, scenario.requester, headers)) == 251


def test_event_pages_hold_every_event_once(scenario):
    add_events(scenario, 60)
    client = create_client(scenario.requester)

    first_page = client.get(f"{scenario.url}/events").json()
    last_page = client.get(first_page["next"]).json()

    event_ids = [event["id"] for event in first_page["results"] + last_page["results"]]
    assert len(event_ids) == len(set(event_ids)) == 61


@pytest.mark.parametrize("user_name", ["requester", "vendor_user", "coordinator"])
def test_event_list_shows_a_reader_what_the_detail_does(scenario, user_name):
    scenario.advance_to("pay_invoice")
    scenario.job.events.update(note="A note.")
    user = getattr(scenario, user_name)

    page = create_client(user).get(f"{scenario.url}/events").json()

    assert page["results"] == get_events(scenario, user)
