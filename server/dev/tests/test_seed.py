from collections import Counter
from datetime import timedelta
from decimal import Decimal

import pytest
import time_machine
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.catalog.selectors import get_active_categories
from apps.common.roles import Role
from apps.common.tests.downloads import read_csv_rows
from apps.dispatch.engine.run import dispatch_queued_jobs
from apps.jobs.enums import JobStatus
from apps.jobs.models import Job, JobEvent
from apps.mail.models import QueuedEmail
from apps.messaging.models import Message
from apps.organisations.tests.factories import LocationFactory, OrganisationFactory
from apps.vendors.models import RateCard, Vendor
from dev.seed.users import LOGINS, get_login_user

pytestmark = pytest.mark.django_db

# Just after midnight in New York, when the least time has passed since "yesterday".
SEED_TIME = "2027-01-11T05:01Z"
JOB_FILTERS_BY_DIMENSION = {
    "service": lambda key: {"categoryGroup": key},
    "location": lambda key: {"locationId": key},
    "vendor": lambda key: {"vendorId": key},
    "equipment": lambda key: {"equipmentId": key} if key else {"hasEquipment": False},
    "planning": lambda key: {"isPlanned": key == "planned"},
}


@pytest.fixture(autouse=True, scope="module")
def seed_database(django_db_setup, django_db_blocker):
    with (
        django_db_blocker.unblock(),
        transaction.atomic(),
        time_machine.travel(SEED_TIME),
    ):
        call_command("seed")
        yield
        transaction.set_rollback(True)


@pytest.fixture
def client():
    return create_client(get_login_user(Role.APPROVER))


def list_rows(client, path, **query):
    return client.get(path, {"pageSize": 200, **query}).json()["results"]


def sum_column(rows, column):
    return sum(Decimal(row[column]) for row in rows)


def export_invoices(client):
    return read_csv_rows(client.get("/reports/invoices.csv"))


@pytest.mark.parametrize("login_name", LOGINS)
def test_each_login_signs_in(login_name):
    user = create_client().post("/auth/signin", LOGINS[login_name]).json()["user"]

    assert login_name in (user["role"], user["accessLevel"])


def test_manager_has_jobs_at_two_locations():
    jobs = list_rows(create_client(get_login_user("manager")), "/jobs")

    assert {job["locationName"] for job in jobs} == {"Park Slope", "Hoboken"}


def test_technician_is_on_way_to_emergency(client):
    jobs = [row["job"] for row in client.get("/home").json()["emergencies"]]

    names = [job["technicianName"] for job in jobs if job["expectedArrivalAt"]]
    assert names == [get_login_user("technician").name]


def test_technician_has_job_that_waits_for_parts():
    jobs = list_rows(create_client(get_login_user("technician")), "/jobs")

    assert {job["partsExpectedOn"] for job in jobs} == {None, "2027-01-14"}


def test_vendor_has_assigned_and_unassigned_visits_today():
    client = create_client(get_login_user(Role.VENDOR))

    visits = list_rows(client, "/visits", periodEnd="2027-01-12T05:00Z")

    names = {visit["technicianName"] for visit in visits}
    assert names == {"Marcus Bell", "Ana Ortiz", "Theo Kim", None}


def test_restaurant_has_job_in_every_status(client):
    assert {job["status"] for job in list_rows(client, "/jobs")} == set(JobStatus)


def test_restaurant_has_matching_invoices_and_invoices_to_review(client):
    invoices = list_rows(client, "/invoices", status="submitted")

    assert Counter(row["needsReview"] for row in invoices) == {False: 3, True: 2}


def test_restaurant_has_overdue_invoices_of_two_vendors(client):
    vendors = client.get("/payable-vendors").json()["results"]

    names = {row["vendorName"] for row in vendors if Decimal(row["overdueTotal"])}
    assert names == {"Northline Refrigeration", "Five Boro Cooling"}


@pytest.mark.parametrize(
    "field", ["notDueTotal", "recentlyOverdueTotal", "longOverdueTotal"]
)
def test_vendor_is_owed_money_in_each_aging_bucket(field):
    client = create_client(get_login_user(Role.VENDOR))

    [owed] = client.get("/receivables").json()["owed"]

    assert Decimal(owed[field]) > 0


def test_vendor_has_payment_notice_to_confirm():
    client = create_client(get_login_user(Role.VENDOR))

    [invoice] = list_rows(client, "/invoices", hasPaymentNotice=True)

    assert invoice["paymentNotice"]["reference"] == "Check 4512"


def test_invoice_numbers_of_vendor_rise_with_issue_date():
    invoices = list_rows(create_client(get_login_user(Role.VENDOR)), "/invoices")

    invoices.sort(key=lambda row: int(row["invoiceNumber"].removeprefix("NR-")))

    dates = [row["issuedOn"] for row in invoices]
    assert dates == sorted(dates)


def test_five_newest_jobs_have_different_categories(client):
    jobs = list_rows(client, "/jobs", pageSize=5)

    assert len({job["categoryId"] for job in jobs}) == 5


def test_each_of_160_vendors_has_user():
    assert Vendor.objects.filter(users__is_active=True).distinct().count() == 160


@pytest.mark.parametrize("currency", ["USD", "NZD"])
def test_every_category_has_rates_in_currency_of_new_organisation(currency):
    OrganisationFactory(currency=currency)

    priced_ids = RateCard.objects.filter(currency=currency).values("category_id")

    assert not get_active_categories().exclude(id__in=priced_ids).exists()


def test_one_vendor_covers_postcode_of_new_location():
    LocationFactory(postcode="94103-2201")

    vendor = Vendor.objects.get(service_area_postcodes__contains=["94103"])

    assert vendor.name == "Atlas Facility Services"


def test_dispatch_rules_leave_queue_to_coordinator():
    queued_jobs = Job.objects.filter(status=JobStatus.SUBMITTED)
    expected_count = queued_jobs.count()

    dispatch_queued_jobs()

    assert queued_jobs.count() == expected_count


@pytest.mark.parametrize("model", [JobEvent, Message])
def test_nothing_is_dated_in_future(model):
    assert not model.objects.filter(created_at__gt=timezone.now()).exists()


def test_no_email_is_left_to_send():
    assert not QueuedEmail.objects.exists()


def test_second_run_adds_nothing():
    job_count = Job.objects.count()

    call_command("seed")

    assert Job.objects.count() == job_count


def test_each_month_of_chart_equals_its_csv_rows(client):
    today = timezone.localdate()
    period = {"dateFrom": today - timedelta(days=730), "dateTo": today}
    expected_totals = Counter()
    for row in export_invoices(client):
        expected_totals[f"{row['Approved on'][:7]}-01"] += Decimal(row["Total"])

    months = client.get("/reports/spending", period).json()["months"]

    totals = Counter({month["firstDay"]: Decimal(month["total"]) for month in months})
    assert totals == expected_totals
    assert len(expected_totals) >= 12


@pytest.mark.parametrize("dimension", JOB_FILTERS_BY_DIMENSION)
def test_breakdown_adds_up_to_csv(client, dimension):
    rows = list_rows(client, "/reports/spending/breakdown", dimension=dimension)

    assert sum_column(rows, "total") == sum_column(export_invoices(client), "Total")


@pytest.mark.parametrize("dimension", JOB_FILTERS_BY_DIMENSION)
def test_each_breakdown_row_equals_jobs_that_it_opens(client, dimension):
    for row in list_rows(client, "/reports/spending/breakdown", dimension=dimension):
        filters = JOB_FILTERS_BY_DIMENSION[dimension](row["key"])

        jobs = list_rows(client, "/jobs", spentFrom="2000-01-01", **filters)

        assert len(jobs) == row["jobCount"]
        assert sum_column(jobs, "amount") == Decimal(row["total"])


def test_receipts_and_payable_invoices_add_up_to_csv(client):
    invoices = list_rows(client, "/receipts") + list_rows(client, "/payable-invoices")

    expected_total = sum_column(export_invoices(client), "Total")

    assert sum_column(invoices, "amount") == expected_total
