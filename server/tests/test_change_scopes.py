"""Checks the topics of `job_changed` against the responses that really change."""

from unittest.mock import patch

import pytest
from django.db import transaction

from apps.accounts.tests.clients import create_client
from apps.catalog.models import ServiceCategory
from apps.common.sockets import ChangeTopic
from apps.jobs.enums import DispatchReason, JobStatus, NextStep, Urgency
from apps.jobs.services import requests
from apps.jobs.services.assignments import start_assignment
from apps.jobs.tests.scenario import JobScenario
from apps.jobs.workflow.state import lock_job
from apps.maintenance.inspections.summaries import INSPECTED_CATEGORY_SLUGS
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db

# Each response with its reader, and the topics of which a change must have one.
TOPICS_BY_READ = {
    ("coordinator", "/jobs/counts"): {"counts"},
    ("coordinator", "/dispatch-summary?dayCount=7&timezone=UTC"): {"dispatch_summary"},
    ("vendor_user", "/jobs/counts"): {"counts"},
    ("vendor_user", "/visits"): {"visits"},
    ("vendor_user", "/invoices"): {"invoices"},
    ("vendor_user", "/receivables"): {"invoices"},
    ("approver", "/organisation/vendors"): {"dispatch", "invoices"},
    ("approver", "/equipment/warnings"): {"equipment"},
    ("approver", "/invoices/approval-summary"): {"invoices"},
    ("approver", "/payable-vendors"): {"invoices"},
    ("approver", "/receipts"): {"invoices"},
    ("approver", "/reports/accruals?dateTo={today}"): {"invoices", "visits"},
    ("approver", "/locations/{location_id}/inspection-record"): {"maintenance"},
}


def collect_topics(action):
    with patch("apps.jobs.notifications.publish_events") as publish_events:
        action()
    return {
        topic
        for call in publish_events.call_args_list
        for _, event in call.args[0]
        if event.scope
        for topic in event.scope.topics
    }


def list_unannounced_changes(scenario, action):
    """Run `action`, and return the reads that it changed without their topics."""
    location = scenario.location
    values = {"location_id": location.id, "today": location.get_local_date()}

    def read_response(user_name, url):
        client = create_client(getattr(scenario, user_name))
        response = client.get(url.format(**values))
        assert response.status_code == 200, url
        return response.json()

    previous_responses = {read: read_response(*read) for read in TOPICS_BY_READ}
    topics = collect_topics(action)
    return [
        read
        for read, response in previous_responses.items()
        if topics.isdisjoint(TOPICS_BY_READ[read]) and read_response(*read) != response
    ]


@pytest.mark.parametrize("is_routine", [False, True])
def test_each_step_announces_the_responses_that_it_changes(is_routine):
    hood_cleaning = ServiceCategory.objects.get(slug="hood-cleaning")
    rate_card = RateCardFactory(category=hood_cleaning) if is_routine else None
    scenario = JobScenario(rate_card=rate_card)

    while (step := scenario.job.next_step) != NextStep.NONE:
        assert list_unannounced_changes(scenario, getattr(scenario, step)) == [], step


@pytest.mark.parametrize(
    ("status", "action_name"),
    [
        (JobStatus.SUBMITTED, "create_job"),
        (JobStatus.SCHEDULED, "add_technician"),
        (JobStatus.SCHEDULED, "reject_assignment"),
        (JobStatus.SCHEDULED, "cancel_job"),
        (JobStatus.IN_PROGRESS, "close_unrepaired"),
        (JobStatus.INVOICED, "dispute_invoice"),
        (JobStatus.INVOICE_APPROVED, "send_payment_notice"),
    ],
)
def test_action_announces_the_responses_that_it_changes(status, action_name):
    scenario = JobScenario().advance_to(status)

    assert list_unannounced_changes(scenario, getattr(scenario, action_name)) == []


def assign_by_rule(scenario):
    with transaction.atomic():
        state = lock_job(user=None, job_id=scenario.job_id)
        start_assignment(state, scenario.rate_card, DispatchReason.BEST_MATCH)


def test_assignment_by_rule_announces_the_responses_that_it_changes():
    scenario = JobScenario()

    assert list_unannounced_changes(scenario, lambda: assign_by_rule(scenario)) == []


def test_rejected_assignment_by_rule_announces_the_responses_that_it_changes():
    scenario = JobScenario()
    assign_by_rule(scenario)

    assert list_unannounced_changes(scenario, scenario.reject_assignment) == []


def test_assignment_by_a_coordinator_leaves_the_dispatch_summary():
    topics = collect_topics(JobScenario().assign_vendor)

    assert topics == {ChangeTopic.COUNTS, ChangeTopic.DISPATCH}


def test_quote_changes_only_the_counts():
    scenario = JobScenario().advance_to(NextStep.SUBMIT_QUOTE)

    assert collect_topics(scenario.submit_quote) == {ChangeTopic.COUNTS}


def test_downgraded_emergency_has_the_emergencies_topic():
    scenario = JobScenario(urgency=Urgency.EMERGENCY)

    topics = collect_topics(
        lambda: scenario.run_service(
            requests.change_urgency, scenario.approver, urgency=Urgency.FLEXIBLE
        )
    )

    assert ChangeTopic.EMERGENCIES in topics


def test_removed_equipment_has_the_equipment_topic():
    equipment = EquipmentFactory()
    scenario = JobScenario(location=equipment.location, equipment_id=equipment.id)

    topics = collect_topics(
        lambda: scenario.run_service(
            requests.update_request, scenario.requester, changes={"equipment_id": None}
        )
    )

    assert ChangeTopic.EQUIPMENT in topics


def test_every_inspected_category_is_routine():
    categories = ServiceCategory.objects.filter(slug__in=INSPECTED_CATEGORY_SLUGS)

    assert not categories.filter(is_repair=True).exists()
