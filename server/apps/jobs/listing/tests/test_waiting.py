from decimal import Decimal

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import (
    ApproverFactory,
    BookkeeperFactory,
    ManagerFactory,
    RequesterFactory,
)
from apps.jobs.enums import JobStatus, NextStep
from apps.jobs.tests.factories import JobFactory
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory

pytestmark = pytest.mark.django_db

REQUESTER_STEPS = {"confirm_slot", "confirm_completion"}
APPROVAL_STEPS = {"approve_quote", "approve_change_order", "approve_invoice"}


def list_jobs(user, **query):
    return create_client(user).get("/jobs", query).json()["results"]


@pytest.fixture
def manager():
    """A manager with one payable invoice at their limit and one above it."""
    manager = ManagerFactory(spending_limit=Decimal(500))
    scenario = JobScenario(
        location=LocationFactory(organisation=manager.organisation, tax_rate=Decimal(0))
    )
    for subtotal in ("500.00", "500.01"):
        scenario.create_job().advance_to(NextStep.SUBMIT_QUOTE).submit_quote(subtotal)
        scenario.advance_to(JobStatus.INVOICE_APPROVED)
    return manager


@pytest.mark.parametrize(
    ("factory", "expected_steps"),
    [
        (RequesterFactory, REQUESTER_STEPS),
        (BookkeeperFactory, {*REQUESTER_STEPS, "pay_invoice"}),
        (ManagerFactory, {*REQUESTER_STEPS, *APPROVAL_STEPS, "pay_invoice"}),
        (ApproverFactory, {*REQUESTER_STEPS, *APPROVAL_STEPS, "pay_invoice"}),
    ],
)
def test_filter_follows_permissions(factory, expected_steps):
    user = factory()
    for next_step in NextStep:
        JobFactory(location__organisation=user.organisation, next_step=next_step)

    rows = list_jobs(user, isWaitingForMe=True)

    assert {row["nextStep"] for row in rows} == expected_steps


@pytest.mark.parametrize(
    ("is_waiting", "expected_amount"), [(True, "500.00"), (False, "500.01")]
)
def test_filter_follows_the_limit(manager, is_waiting, expected_amount):
    rows = list_jobs(manager, isWaitingForMe=is_waiting, nextStep="pay_invoice")

    assert [row["amount"] for row in rows] == [expected_amount]


def test_payable_invoices_follow_the_limit(manager):
    rows = create_client(manager).get("/payable-invoices").json()["results"]

    assert [row["amount"] for row in rows] == ["500.00"]


@pytest.mark.parametrize(
    "next_step",
    [
        "assign_vendor",
        "submit_quote",
        "approve_quote",
        "approve_invoice",
        "pay_invoice",
    ],
)
def test_row_and_detail_agree_with_allowed_actions(next_step):
    scenario = JobScenario().advance_to(next_step)
    users = [
        scenario.requester,
        scenario.approver,
        scenario.coordinator,
        BookkeeperFactory(organisation=scenario.organisation),
        ManagerFactory(organisation=scenario.organisation, spending_limit=100),
        ManagerFactory(organisation=scenario.organisation, spending_limit=1000),
    ]

    for user in users:
        (row,) = list_jobs(user)
        detail = create_client(user).get(scenario.url).json()
        is_allowed = next_step in detail["allowedActions"]
        assert row["isWaitingForMe"] == detail["isWaitingForMe"] == is_allowed
