from decimal import Decimal

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    BookkeeperFactory,
    ManagerFactory,
    TechnicianFactory,
)
from apps.common.queries import save_changes
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory
from apps.payments.listing.tests.invoiced_jobs import (
    add_job,
    add_payment_notice,
    get_json,
    list_all_rows,
)
from apps.payments.tests.scenario import PaymentScenario

pytestmark = pytest.mark.django_db


def list_ids(user, query=""):
    return [row["id"] for row in list_all_rows(user, f"/invoices?pageSize=2&{query}")]


def test_row_has_the_number_dates_and_parties(scenario):
    add_job(scenario, JobStatus.INVOICED)

    [row] = list_all_rows(scenario.approver, "/invoices")

    expected = {
        "jobId": str(scenario.job_id),
        "status": "submitted",
        "total": "500.00",
        "currency": "USD",
        "invoiceNumber": f"PL-{scenario.job.job_number}",
        "issuedOn": "2027-01-11",
        "serviceDate": "2027-01-11",
        "dueOn": "2027-02-10",
        "needsReview": False,
        "title": "Walk-in cooler repair",
        "vendorName": scenario.vendor.name,
        "organisationName": scenario.organisation.name,
        "locationName": scenario.location.name,
    }
    assert row.items() >= expected.items()


def test_status_filter_matches_the_invoice_status(scenario):
    ids_by_status = {
        "submitted": [add_job(scenario, JobStatus.INVOICED)],
        "disputed": [add_job(scenario, JobStatus.DISPUTED)],
        "approved": [add_job(scenario, JobStatus.INVOICE_APPROVED)],
        "paid": [add_job(scenario, JobStatus.PAID)],
    }

    assert ids_by_status == {
        status: list_ids(scenario.approver, f"status={status}")
        for status in ids_by_status
    }


def test_revision_replaces_its_invoice(scenario):
    scenario.advance_to(JobStatus.INVOICED).submit_invoice("450.00")

    assert list_ids(scenario.vendor_user) == [str(scenario.job.current_invoice_id)]


def test_unpaid_invoices_are_ordered_by_due_date(scenario):
    ids_by_terms = {}
    for day_count in (30, 7, 60):
        save_changes(scenario.vendor, {"payment_terms_days": day_count})
        ids_by_terms[day_count] = add_job(scenario)

    ids = list_ids(scenario.vendor_user, "status=submitted&status=approved")

    assert ids == [ids_by_terms[day_count] for day_count in (7, 30, 60)]


def test_latest_payment_is_first(scenario):
    scenario.advance_to(JobStatus.INVOICE_APPROVED)
    JobScenario(location=scenario.location).advance_to(JobStatus.PAID)
    scenario.pay_invoice()

    ids = list_ids(scenario.approver, "status=paid")

    assert ids[0] == str(scenario.job.current_invoice_id)


def test_vendor_sees_the_payment_notice(scenario):
    add_job(scenario)
    add_payment_notice(scenario)

    [row] = list_all_rows(scenario.vendor_user, "/invoices?hasPaymentNotice=true")

    assert row["paymentNotice"]["reference"] == "Check 4512"


def test_only_a_payer_sees_the_card_of_a_pending_payment():
    scenario = PaymentScenario()
    scenario.post_payment_with_timeout("before_charge")

    card_digits = [
        list_all_rows(user, "/invoices")[0]["pendingPayment"]["cardLast4"]
        for user in (scenario.approver, scenario.vendor_user)
    ]

    assert card_digits == ["4242", ""]


@pytest.mark.parametrize(
    "status", [JobStatus.INVOICED, JobStatus.INVOICE_APPROVED, JobStatus.PAID]
)
def test_allowed_actions_equal_those_of_the_job(scenario, status):
    add_job(scenario, status)
    organisation = scenario.organisation
    users = [
        scenario.approver,
        scenario.vendor_user,
        scenario.coordinator,
        BookkeeperFactory(organisation=organisation),
        ManagerFactory(organisation=organisation, spending_limit=Decimal(499)),
    ]

    for user in users:
        [row] = list_all_rows(user, f"/invoices?orgId={organisation.id}")
        assert row["allowedActions"] == get_json(user, scenario.url)["allowedActions"]


def test_manager_lists_only_own_locations(scenario):
    location = LocationFactory(organisation=scenario.organisation)
    manager = ManagerFactory(
        organisation=scenario.organisation, location_ids=[location.id]
    )
    add_job(scenario)
    own_id = add_job(scenario, location_id=location.id)

    assert list_ids(manager) == [own_id]


def test_vendor_lists_no_invoice_of_another_vendor(scenario):
    JobScenario(location=scenario.location).advance_to(JobStatus.INVOICED)

    assert list_ids(scenario.vendor_user) == []


def test_requester_and_technician_get_403(scenario):
    users = [scenario.requester, TechnicianFactory(vendor=scenario.vendor)]

    assert {create_client(user).get("/invoices").status_code for user in users} == {403}


@pytest.mark.parametrize("role", ["approver", "vendor_user", "coordinator"])
def test_query_count_is_independent_of_row_count(scenario, role):
    equipment = EquipmentFactory(location=scenario.location)
    client = create_client(getattr(scenario, role))
    query_counts = []
    for _ in range(2):
        for status in (JobStatus.PAID, JobStatus.INVOICED, JobStatus.INVOICE_APPROVED):
            add_job(scenario, status, equipment_id=equipment.id)
        add_payment_notice(scenario)
        add_job(scenario)
        with CaptureQueriesContext(connection) as queries:
            client.get("/invoices")
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


def test_approval_summary_agrees_with_home_and_the_list(scenario):
    manager = ManagerFactory(
        organisation=scenario.organisation, spending_limit=Decimal(500)
    )
    for subtotal in ("100.25", "500.00", "500.01"):
        add_job(scenario, JobStatus.INVOICED, subtotal)
    add_job(scenario, JobStatus.DISPUTED)

    summary = get_json(manager, "/invoices/approval-summary")
    groups = get_json(manager, "/home")["groups"]
    [group] = [group for group in groups if group["isWaitingForMe"]]

    assert summary == {"invoiceCount": 2, "total": "600.25", "currency": "USD"}
    assert (group["jobCount"], group["total"]) == (2, "600.25")
    assert len(list_ids(manager, "status=submitted&isWaitingForMe=true")) == 2
