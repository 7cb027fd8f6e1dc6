from datetime import UTC, date, datetime

import pytest
import time_machine

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    CoordinatorFactory,
    RequesterFactory,
    VendorUserFactory,
)
from apps.catalog.tests.factories import CategoryFactory
from apps.common.queries import save_changes
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory, LocationFactory
from apps.payments.tests.scenario import PaymentScenario
from apps.spending.tests.spent_jobs import create_spent_job
from apps.vendors.tests.factories import VendorFactory

pytestmark = pytest.mark.django_db

YEAR = {"dateFrom": "2026-01-01", "dateTo": "2026-12-31"}
# Still March in New York, and already April in Auckland.
MONTH_BOUNDARY = datetime(2026, 4, 1, 2, tzinfo=UTC)
PATHS = ["/reports/spending", "/reports/spending/breakdown"]


@pytest.fixture
def location():
    return LocationFactory(name="Canal Street")


@pytest.fixture
def client(location):
    return create_client(ApproverFactory(organisation=location.organisation))


def get_spending(client, **query):
    return client.get("/reports/spending", YEAR | query).json()


def get_breakdown(client, dimension, **query):
    query = {**YEAR, "dimension": dimension, **query}
    return client.get("/reports/spending/breakdown", query).json()


def test_every_month_of_period_has_its_total(client, location):
    create_spent_job(location, "100.10", "2026-01-01")
    create_spent_job(location, "200.20", "2026-01-31")
    create_spent_job(location, "50.00", "2026-03-01")

    months = get_spending(client, dateTo="2026-03-31")["months"]

    assert [(month["firstDay"], month["total"]) for month in months] == [
        ("2026-01-01", "300.30"),
        ("2026-02-01", "0.00"),
        ("2026-03-01", "50.00"),
    ]


def test_period_includes_both_ends_and_nothing_beyond(client, location):
    for spent_on in ("2025-12-31", "2026-01-01", "2026-12-31", "2027-01-01"):
        create_spent_job(location, "100.00", spent_on)

    assert get_spending(client)["jobCount"] == 2


def test_unpaid_total_counts_only_approved_unpaid_invoices(client, location):
    create_spent_job(location, "100.00")
    unpaid_job = create_spent_job(location, "40.00")
    save_changes(unpaid_job, {"status": JobStatus.INVOICE_APPROVED})

    spending = get_spending(client)

    assert (spending["total"], spending["unpaidTotal"]) == ("140.00", "40.00")


def test_planned_total_counts_only_plan_jobs(client, location):
    create_spent_job(location, "100.00")
    create_spent_job(location, "40.00", due_date=date(2026, 3, 1))

    spending = get_spending(client)

    assert (spending["total"], spending["plannedTotal"]) == ("140.00", "40.00")


def test_location_filter_excludes_other_locations(client, location):
    create_spent_job(location, "100.00")
    create_spent_job(LocationFactory(organisation=location.organisation), "40.00")

    assert get_spending(client, locationId=location.id)["total"] == "100.00"


def test_other_organisations_are_excluded(client):
    create_spent_job(LocationFactory(), "100.00")

    assert get_spending(client)["total"] == "0.00"


def test_location_of_another_organisation_is_not_found(client):
    assert get_spending(client, locationId=LocationFactory().id)["code"] == "not_found"


@pytest.mark.parametrize(
    ("timezone", "expected_month"),
    [("America/New_York", "2026-03-01"), ("Pacific/Auckland", "2026-04-01")],
)
@time_machine.travel(MONTH_BOUNDARY)
def test_month_follows_time_zone_of_location(timezone, expected_month):
    scenario = PaymentScenario(location=LocationFactory(timezone=timezone))

    months = get_spending(scenario.client)["months"]

    assert [row["firstDay"] for row in months if row["jobCount"]] == [expected_month]


@time_machine.travel(MONTH_BOUNDARY)
def test_unapproved_invoice_is_not_spending():
    scenario = JobScenario().advance_to(JobStatus.INVOICED)

    assert get_spending(create_client(scenario.approver))["jobCount"] == 0


@time_machine.travel(MONTH_BOUNDARY)
def test_waived_invoice_is_not_spending():
    scenario = PaymentScenario()

    scenario.post_waiver()

    assert get_spending(scenario.client)["jobCount"] == 0


@pytest.mark.parametrize("date_to", ["2025-12-31", "2031-01-01"])
def test_reversed_or_overlong_period_is_rejected(client, date_to):
    assert "dateTo" in get_spending(client, dateTo=date_to)["fields"]


def test_period_of_sixty_months_is_accepted(client):
    assert len(get_spending(client, dateTo="2030-12-31")["months"]) == 60


@pytest.mark.parametrize(
    ("dimension", "expected_names"),
    [
        ("service", ["Cooking equipment", "Refrigeration"]),
        ("location", ["Park Slope", "Canal Street"]),
        ("vendor", ["Hotside", "Northline"]),
        ("equipment", ["Left fryer · Park Slope", "No equipment"]),
        ("planning", ["Unplanned", "Planned"]),
    ],
)
def test_breakdown_lists_highest_total_first(
    client, location, dimension, expected_names
):
    northline, hotside = VendorFactory(name="Northline"), VendorFactory(name="Hotside")
    fryer = EquipmentFactory(
        label="Left fryer",
        category=CategoryFactory(slug="fryer-repair", group="cooking"),
        location__name="Park Slope",
        location__organisation=location.organisation,
    )
    repair = {"vendor": hotside, "equipment": fryer, "category": fryer.category}
    create_spent_job(location, "100.00", vendor=northline, due_date=date(2026, 3, 1))
    create_spent_job(fryer.location, "60.05", **repair)
    create_spent_job(fryer.location, "60.06", **repair)

    rows = get_breakdown(client, dimension)["results"]

    assert [row["name"] for row in rows] == expected_names
    assert [row["total"] for row in rows] == ["120.11", "100.00"]


def test_breakdown_pages_lose_no_row_with_equal_total(client, location):
    equipment_list = [None, *EquipmentFactory.create_batch(2, location=location)]
    for equipment in equipment_list:
        create_spent_job(location, "100.00", equipment=equipment)

    pages = [get_breakdown(client, "equipment", pageSize=1)]
    while pages[-1]["next"]:
        pages.append(client.get(pages[-1]["next"]).json())

    keys = {page["results"][0]["key"] for page in pages}
    assert keys == {equipment and str(equipment.id) for equipment in equipment_list}


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(
    "user_factory", [RequesterFactory, VendorUserFactory, CoordinatorFactory]
)
def test_spending_is_for_approvers_only(user_factory, path):
    query = YEAR | {"dimension": "vendor"}

    assert create_client(user_factory()).get(path, query).status_code == 403


@pytest.mark.parametrize("job_count", [1, 50])
def test_query_count_is_independent_of_job_count(
    client, location, django_assert_num_queries, job_count
):
    for _ in range(job_count):
        create_spent_job(location, "100.00")

    with django_assert_num_queries(4):
        get_spending(client)
    with django_assert_num_queries(3):
        get_breakdown(client, "vendor")
