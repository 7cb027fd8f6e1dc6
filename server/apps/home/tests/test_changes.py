"""Checks that `/home/changes` for a change's scope brings Home up to date."""

from unittest.mock import patch

import pytest

from apps.accounts.tests.clients import create_client
from apps.jobs.enums import JobStatus, NextStep, Urgency
from apps.jobs.services import requests
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


def get_patched_home(client, action):
    """Run `action`, and apply its events to the earlier Home, as the app does."""
    home = client.get("/home").json()
    with patch("apps.jobs.notifications.publish_events") as publish_events:
        action()
    events = [
        event for call in publish_events.call_args_list for _, event in call.args[0]
    ]
    scopes = [event.scope for event in events if event.scope]
    next_steps = {step for scope in scopes for step in scope.next_steps}
    topics = {topic for scope in scopes for topic in scope.topics}
    query = {"nextStep": next_steps, "topic": topics}
    changes = client.get("/home/changes", query).json()
    groups = [group for group in home["groups"] if group["nextStep"] not in next_steps]
    groups = sorted(groups + changes["groups"], key=lambda group: group["stepIndex"])
    return home | changes | {"groups": groups}


@pytest.mark.parametrize("urgency", [Urgency.FLEXIBLE, Urgency.EMERGENCY])
def test_changes_of_each_step_equal_a_refetch(urgency):
    scenario = JobScenario().create_job(urgency=urgency)
    client = create_client(scenario.approver)

    while (step := scenario.job.next_step) != NextStep.NONE:
        home = get_patched_home(client, getattr(scenario, step))
        assert home == client.get("/home").json(), step


@pytest.mark.parametrize(
    ("status", "action_name"),
    [
        (JobStatus.SUBMITTED, "create_job"),
        (JobStatus.ASSIGNED, "send_call_out"),
        (JobStatus.SCHEDULED, "add_technician"),
        (JobStatus.SCHEDULED, "reject_assignment"),
        (JobStatus.SCHEDULED, "cancel_job"),
        (JobStatus.IN_PROGRESS, "close_unrepaired"),
        (JobStatus.INVOICED, "dispute_invoice"),
        (JobStatus.INVOICE_APPROVED, "send_payment_notice"),
    ],
)
def test_changes_of_an_action_equal_a_refetch(status, action_name):
    scenario = JobScenario().advance_to(status)
    client = create_client(scenario.approver)

    home = get_patched_home(client, getattr(scenario, action_name))

    assert home == client.get("/home").json()


def test_downgraded_emergency_leaves_home():
    scenario = JobScenario(urgency=Urgency.EMERGENCY)

    home = get_patched_home(
        create_client(scenario.approver),
        lambda: scenario.run_service(
            requests.change_urgency, scenario.approver, urgency=Urgency.FLEXIBLE
        ),
    )

    assert (home["emergencies"], home["emergencyCount"]) == ([], 0)


def test_response_omits_other_steps_and_topics(client, location):
    JobFactory(location=location, urgency=Urgency.EMERGENCY)

    response = client.get("/home/changes", {"nextStep": NextStep.START_VISIT})

    assert response.json() == {"groups": [], "hasJobs": True}


def test_request_without_a_step_is_rejected(client):
    response = client.get("/home/changes")

    assert (response.status_code, list(response.json()["fields"])) == (
        400,
        ["nextStep"],
    )
