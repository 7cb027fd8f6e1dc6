from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import ApproverFactory, ManagerFactory
from apps.jobs.pricing.lines import Line
from apps.jobs.services.requests import change_urgency
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


def set_limit(owner, limit, name="emergencyApprovalLimit"):
    assert create_client(owner).patch("/organisation", {name: limit}).status_code == 200


def create_accepted_job(urgency="emergency", limit="500.00"):
    scenario = JobScenario(urgency=urgency).assign_vendor().accept_assignment()
    set_limit(scenario.approver, limit)
    return scenario


def get_advance_approver_name(scenario, reader):
    return get_detail(scenario, reader)["events"][0]["advanceApproverName"]


def test_limit_starts_as_null():
    organisation = create_client(ApproverFactory()).get("/organisation").json()

    assert organisation["emergencyApprovalLimit"] is None


def test_call_out_within_the_limit_books_its_visit():
    scenario = create_accepted_job()

    call_action(scenario, scenario.vendor_user, "send_call_out")

    assert scenario.job.status == "scheduled"


@pytest.mark.parametrize(
    ("urgency", "limit", "total", "expected_status"),
    [
        ("emergency", "500.00", "500.00", "quote_approved"),
        ("emergency", "500.00", "500.01", "quoted"),
        ("emergency", None, "1.00", "quoted"),
        ("within_48h", "500.00", "1.00", "quoted"),
    ],
)
def test_only_an_emergency_within_the_limit_is_approved(
    urgency, limit, total, expected_status
):
    scenario = create_accepted_job(urgency, limit)

    assert scenario.submit_quote(total).job.status == expected_status


@pytest.mark.parametrize(
    ("total", "expected_status"), [("500.00", "approved"), ("600.00", "pending")]
)
def test_change_order_is_compared_by_its_whole_total(total, expected_status):
    scenario = create_accepted_job().submit_quote("400.00")

    assert scenario.submit_quote(total).state.quotes[0].status == expected_status


def test_line_above_the_rate_card_waits_for_an_approver():
    line = Line("trip", "Trip fee", Decimal(1), Decimal("75.01"))

    assert create_accepted_job().submit_quote(lines=[line]).job.status == "quoted"


@pytest.mark.parametrize(
    ("user_name", "expected_status"),
    [
        ("approver", "quote_approved"),
        ("coordinator", "quote_approved"),
        ("manager", "quoted"),
        ("requester", "quoted"),
    ],
)
def test_raised_job_needs_an_owner_or_coordinator(user_name, expected_status):
    scenario = create_accepted_job("flexible")
    scenario.manager = ManagerFactory(organisation=scenario.organisation)

    call_action(scenario, getattr(scenario, user_name), "change_urgency")

    assert scenario.submit_quote().job.status == expected_status


def test_requester_cannot_restore_the_limit_after_an_owner_lowers_the_urgency():
    scenario = create_accepted_job()
    scenario.run_service(change_urgency, scenario.approver, urgency="flexible")

    scenario.run_service(change_urgency, scenario.requester, urgency="emergency")

    assert scenario.submit_quote().job.status == "quoted"


def test_raising_the_urgency_approves_no_pending_quote():
    scenario = create_accepted_job("flexible").submit_quote()

    scenario.run_service(change_urgency, scenario.approver, urgency="emergency")

    assert scenario.job.status == "quoted"


def test_raising_the_limit_approves_no_pending_quote():
    scenario = create_accepted_job(limit=None).submit_quote()

    set_limit(scenario.approver, "900.00")

    assert scenario.job.status == "quoted"


def test_timeline_names_the_owner_who_last_changed_the_limit():
    scenario = create_accepted_job()
    set_limit(ApproverFactory(organisation=scenario.organisation, name="Dana"), "600")

    scenario.submit_quote()

    assert get_advance_approver_name(scenario, scenario.requester) == "Dana"


def test_timeline_hides_the_limit_from_the_vendor():
    scenario = create_accepted_job().submit_quote()

    assert get_advance_approver_name(scenario, scenario.vendor_user) is None


def test_quote_within_the_ordinary_limit_names_no_owner():
    scenario = create_accepted_job()
    set_limit(scenario.approver, "100.00", name="approvalLimit")

    scenario.submit_quote("100.00")

    assert get_advance_approver_name(scenario, scenario.requester) is None


def test_change_log_records_setting_and_clearing_the_limit():
    owner = ApproverFactory()
    set_limit(owner, "400.00")
    set_limit(owner, None)

    entries = create_client(owner).get("/change-log").json()["results"]

    assert [(row["kind"], row["oldLimit"], row["newLimit"]) for row in entries] == [
        ("emergency_limit_changed", "400.00", None),
        ("emergency_limit_changed", None, "400.00"),
    ]
