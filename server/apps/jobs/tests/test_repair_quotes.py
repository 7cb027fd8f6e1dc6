from importlib import import_module
from uuid import uuid4

import pytest
from django.db import connection

from apps.accounts.tests.clients import create_client
from apps.common.queries import save_changes
from apps.files.tests.factories import PhotoFactory
from apps.jobs.enums import JobStatus
from apps.jobs.models import Job, JobEvent
from apps.jobs.tests.api_calls import get_detail
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().assign_vendor().finish_diagnosis_visit()


def post_vendor_decline(scenario, user=None, **fields):
    body = {
        "quoteId": scenario.state.quotes[0].id,
        "decision": "decline",
        "reason": "Too expensive",
        "replacesVendor": True,
    }
    client = create_client(user or scenario.approver)
    return client.post(f"{scenario.url}/quote/decision", body | fields)


def test_diagnosis_visit_is_followed_by_a_quote(scenario):
    assert scenario.job.next_step == "submit_quote"


def test_call_out_that_fixed_the_fault_needs_no_repair_quote():
    scenario = JobScenario().assign_vendor().send_call_out().approve_quote()

    assert scenario.start_visit().finish_visit().job.next_step == "confirm_completion"


def test_only_the_change_order_to_a_call_out_is_a_repair_quote(scenario):
    scenario.submit_quote().approve_quote().submit_quote("600.00")

    quotes = get_detail(scenario, scenario.approver)["quotes"]

    assert [quote["isRepairQuote"] for quote in quotes] == [False, True, False]


def get_first_row(scenario, path):
    return create_client(scenario.approver).get(path).json()["results"][0]


def test_list_row_marks_a_pending_repair_quote(scenario):
    assert get_first_row(scenario.submit_quote(), "/jobs")["isRepairQuotePending"]


def test_list_row_does_not_mark_a_later_change_order(scenario):
    scenario.submit_quote().approve_quote().submit_quote("600.00")

    assert not get_first_row(scenario, "/jobs")["isRepairQuotePending"]


def test_event_marks_a_repair_quote(scenario):
    job = get_detail(scenario.submit_quote(), scenario.approver)

    assert job["events"][0]["isRepairQuote"]


def test_migration_marks_an_existing_repair_quote(scenario):
    migration = import_module("apps.jobs.migrations.0022_mark_repair_quotes")
    scenario.submit_quote()
    Job.objects.update(is_repair_quote_pending=False)
    JobEvent.objects.update(is_repair_quote=False)

    with connection.cursor() as cursor:
        cursor.execute(migration.MARK_EVENTS)
        cursor.execute(migration.MARK_JOBS)

    job = get_detail(scenario, scenario.approver)
    assert job["isRepairQuotePending"]
    assert job["events"][0]["isRepairQuote"]


def test_notification_names_a_repair_quote(scenario):
    notification = get_first_row(scenario.submit_quote(), "/notifications")

    assert notification["title"] == "Repair quote to approve: $500.00"


def test_approved_repair_quote_is_followed_by_visit_times(scenario):
    assert scenario.submit_quote().approve_quote().job.next_step == "propose_slots"


def test_declined_repair_quote_is_followed_by_a_new_quote(scenario):
    assert scenario.submit_quote().decline_quote().job.next_step == "submit_quote"


def test_declining_the_vendor_of_a_first_quote_returns_the_job_to_the_queue():
    job = post_vendor_decline(JobScenario().advance_to(JobStatus.QUOTED)).json()

    assert (job["status"], job["replacementJobId"]) == ("submitted", None)


def test_declined_vendor_is_left_to_invoice_its_call_out(scenario):
    job = post_vendor_decline(scenario.submit_quote("3520.00")).json()

    assert (job["isUnrepaired"], job["nextStep"], job["amount"]) == (
        True,
        "submit_invoice",
        "185.00",
    )


def test_replacement_job_repeats_the_request(scenario):
    photo = PhotoFactory(owner=scenario.requester)
    scenario.create_job(photo_ids=[photo.id]).assign_vendor().finish_diagnosis_visit()

    job = post_vendor_decline(scenario.submit_quote()).json()

    client = create_client(scenario.requester)
    replacement = client.get(f"/jobs/{job['replacementJobId']}").json()
    assert replacement["status"] == "submitted"
    assert replacement["description"] == job["description"]
    assert [row["id"] for row in replacement["photos"]] == [str(photo.id)]


def test_vendor_is_not_shown_the_replacement_job(scenario):
    post_vendor_decline(scenario.submit_quote())

    assert get_detail(scenario, scenario.vendor_user)["replacementJobId"] is None


def test_retry_creates_one_replacement_job(scenario):
    client_id = uuid4()
    post_vendor_decline(scenario.submit_quote(), clientId=client_id)

    response = post_vendor_decline(scenario, clientId=client_id)

    assert (response.status_code, Job.objects.count()) == (200, 2)


def test_rejected_replacement_job_leaves_the_quote_pending(scenario):
    scenario.submit_quote()
    save_changes(scenario.organisation, {"is_suspended": True})

    post_vendor_decline(scenario)

    assert scenario.job.next_step == "approve_change_order"


def test_vendor_that_revised_its_quote_meanwhile_keeps_the_job():
    scenario = JobScenario().advance_to(JobStatus.QUOTED)
    seen_quote_id = scenario.state.pending_quote.id

    response = post_vendor_decline(scenario.submit_quote("400"), quoteId=seen_quote_id)

    assert response.json()["code"] == "quote_replaced"


def test_ordinary_change_order_cannot_replace_the_vendor():
    scenario = JobScenario().advance_to(JobStatus.IN_PROGRESS).submit_quote("600.00")

    assert post_vendor_decline(scenario).status_code == 409


def test_requester_cannot_decline_the_vendor(scenario):
    response = post_vendor_decline(scenario.submit_quote(), scenario.requester)

    assert response.status_code == 403
