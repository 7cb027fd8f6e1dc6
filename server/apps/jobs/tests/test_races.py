from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.tests.concurrency import run_concurrently, run_interleaved
from apps.jobs.models import Job
from apps.jobs.services.expiry import expire_overdue_assignments
from apps.jobs.tests.api_calls import prepare_call
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory
from apps.vendors.tests.factories import RateCardFactory

pytestmark = pytest.mark.django_db(transaction=True)


def get_status_codes(responses):
    return [response.status_code for response in responses]


def prepare_request(scenario, **fields):
    body = {
        "locationId": scenario.location.id,
        "categoryId": scenario.rate_card.category_id,
        "description": "The walk-in is warm.",
        "urgency": "emergency",
    }
    return partial(create_client(scenario.requester).post, "/jobs", body | fields)


def test_concurrent_duplicate_requests_create_one_job():
    client_id = uuid4()
    send_request = prepare_request(JobScenario(), clientId=client_id)

    responses = run_interleaved(send_request, send_request)

    assert get_status_codes(responses) == [201, 200]
    assert Job.objects.filter(client_id=client_id).count() == 1


@pytest.mark.parametrize(
    ("action", "event_kind"),
    [("submit_quote", "quote_submitted"), ("submit_invoice", "invoice_submitted")],
)
def test_concurrent_requests_with_one_client_id_create_one_document(action, event_kind):
    scenario = JobScenario().advance_to(action)
    submit = prepare_call(scenario, scenario.vendor_user, action, clientId=uuid4())

    responses = run_interleaved(submit, submit)

    assert get_status_codes(responses) == [200, 200]
    assert scenario.job.events.filter(kind=event_kind).count() == 1


def test_concurrent_assignments_create_one_assignment():
    scenario = JobScenario()
    prepare_assignment = partial(
        prepare_call, scenario, scenario.coordinator, "assign_vendor"
    )

    responses = run_interleaved(
        prepare_assignment(), prepare_assignment(vendorId=RateCardFactory().vendor_id)
    )

    assert get_status_codes(responses) == [200, 409]
    assert scenario.job.vendor == scenario.vendor


def test_concurrent_approvals_record_one_decision():
    scenario = JobScenario().advance_to("quoted")
    approve = prepare_call(scenario, scenario.approver, "approve_quote")

    assert get_status_codes(run_interleaved(approve, approve)) == [200, 409]


def test_approval_cannot_undo_a_concurrent_cancellation():
    scenario = JobScenario().advance_to("quoted")

    run_interleaved(
        prepare_call(scenario, scenario.approver, "approve_quote"),
        prepare_call(scenario, scenario.coordinator, "cancel_job"),
    )

    assert scenario.job.status == "cancelled"


def test_approval_during_a_cancellation_is_rejected():
    scenario = JobScenario().advance_to("quoted")

    responses = run_interleaved(
        prepare_call(scenario, scenario.coordinator, "cancel_job"),
        prepare_call(scenario, scenario.approver, "approve_quote"),
    )

    assert get_status_codes(responses) == [200, 409]


def test_approval_during_a_revision_is_rejected():
    scenario = JobScenario().advance_to("quoted")

    _, approval = run_interleaved(
        prepare_call(scenario, scenario.vendor_user, "submit_quote"),
        prepare_call(scenario, scenario.approver, "approve_quote"),
    )

    assert (approval.status_code, approval.json()["code"]) == (409, "quote_replaced")


def test_revision_during_an_approval_becomes_a_change_order():
    scenario = JobScenario().advance_to("quoted")

    run_interleaved(
        prepare_call(scenario, scenario.approver, "approve_quote"),
        prepare_call(scenario, scenario.vendor_user, "submit_quote"),
    )

    assert scenario.job.next_step == "approve_change_order"


def test_acceptance_that_commits_after_the_deadline_is_not_expired(mock_clock):
    scenario = JobScenario().assign_vendor()

    def expire_after_deadline():
        mock_clock.shift(timedelta(hours=4))
        expire_overdue_assignments()

    acceptance, _ = run_interleaved(
        prepare_call(scenario, scenario.vendor_user, "accept_assignment"),
        expire_after_deadline,
    )

    assert acceptance.status_code == 200
    assert not scenario.job.events.filter(kind="assignment_expired").exists()


def test_two_schedulers_and_a_late_acceptance_record_one_expiry(mock_clock):
    scenario = JobScenario().assign_vendor()
    mock_clock.shift(timedelta(hours=4))

    *_, acceptance = run_concurrently(
        expire_overdue_assignments,
        expire_overdue_assignments,
        prepare_call(scenario, scenario.vendor_user, "accept_assignment"),
    )

    assert acceptance.status_code in (404, 409)
    assert scenario.job.events.filter(kind="assignment_expired").count() == 1


def test_request_for_equipment_that_is_being_deleted_returns_404():
    scenario = JobScenario()
    equipment = EquipmentFactory(location=scenario.location)

    responses = run_interleaved(
        partial(create_client(scenario.approver).delete, f"/equipment/{equipment.id}"),
        prepare_request(scenario, equipmentId=equipment.id),
    )

    assert get_status_codes(responses) == [204, 404]
