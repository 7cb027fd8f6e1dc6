from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.tests.concurrency import run_concurrently
from apps.jobs.models import Job
from apps.jobs.services.expiry import expire_overdue_assignments
from apps.jobs.tests.api_calls import prepare_call
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db(transaction=True)


def get_status_codes(*calls):
    return sorted(response.status_code for response in run_concurrently(*calls))


def test_double_tap_on_send_makes_one_job():
    scenario = JobScenario()
    client_id = uuid4()
    body = {
        "clientId": client_id,
        "locationId": scenario.location.id,
        "categoryId": scenario.rate_card.category_id,
        "description": "The walk-in is warm.",
        "urgency": "emergency",
    }
    clients = [create_client(scenario.requester) for _ in range(2)]

    codes = get_status_codes(
        *(partial(client.post, "/jobs", body) for client in clients)
    )

    assert codes == [200, 201]
    assert Job.objects.filter(client_id=client_id).count() == 1


def test_two_assignments_at_once_make_one():
    scenario = JobScenario()
    assign = prepare_call(scenario, scenario.coordinator, "assign_vendor")

    assert get_status_codes(assign, assign) == [200, 409]


def test_double_tap_on_approve_makes_one_decision():
    scenario = JobScenario().advance_to("quoted")
    approve = prepare_call(scenario, scenario.approver, "approve_quote")

    assert get_status_codes(approve, approve) == [200, 409]


def test_approval_cannot_undo_a_concurrent_cancellation():
    scenario = JobScenario().advance_to("quoted")

    run_concurrently(
        prepare_call(scenario, scenario.approver, "approve_quote"),
        prepare_call(scenario, scenario.coordinator, "cancel_job"),
    )

    state = scenario.state
    has_approval_event = state.job.events.filter(kind="quote_approved").exists()
    assert state.job.status == "cancelled"
    assert has_approval_event == (state.approved_quote is not None)


def test_approval_never_applies_to_a_concurrent_revision():
    scenario = JobScenario().advance_to("quoted")
    quote_id = scenario.state.pending_quote.id

    approval, _ = run_concurrently(
        prepare_call(scenario, scenario.approver, "approve_quote", quoteId=quote_id),
        prepare_call(scenario, scenario.vendor_user, "submit_quote"),
    )

    state = scenario.state
    outcome = (approval.status_code, state.job.next_step, state.quotes[1].status)
    assert state.quotes[0].status == "pending"
    assert outcome in [
        (200, "approve_change_order", "approved"),
        (409, "approve_quote", "superseded"),
    ]


def test_two_schedulers_and_a_late_acceptance_make_one_expiry(traveller):
    scenario = JobScenario().assign_vendor()
    traveller.shift(timedelta(hours=4))

    *_, acceptance = run_concurrently(
        expire_overdue_assignments,
        expire_overdue_assignments,
        prepare_call(scenario, scenario.vendor_user, "accept_assignment"),
    )

    assert acceptance.status_code in (404, 409)
    assert scenario.job.events.filter(kind="assignment_expired").count() == 1
