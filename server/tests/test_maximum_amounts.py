import pytest
import time_machine
from django.apps import apps
from django.db.models import DecimalField

from apps.accounts.tests.clients import create_client
from apps.common.money import MAX_AMOUNT
from apps.jobs.enums import JobStatus
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import LocationFactory


def test_every_money_column_holds_the_maximum():
    digit_count = len(MAX_AMOUNT.as_tuple().digits)

    narrow_fields = [
        field
        for model in apps.get_models()
        for field in model._meta.fields
        if isinstance(field, DecimalField)
        and field.decimal_places == 2
        and field.max_digits < digit_count
    ]

    assert narrow_fields == []


@pytest.fixture
def scenario(db):
    """The second of one location's two approved invoices of MAX_AMOUNT."""
    location = LocationFactory()
    with time_machine.travel("2027-01-11T15:00Z"):
        for _ in range(2):
            scenario = JobScenario(location=location).advance_to("submit_quote")
            scenario.submit_quote(MAX_AMOUNT).advance_to(JobStatus.INVOICE_APPROVED)
        yield scenario


def test_payable_total_may_exceed_the_maximum(scenario):
    response = create_client(scenario.approver).get("/payable-invoices")

    assert response.json()["total"] == "1999999999.98"


def test_spending_total_may_exceed_the_maximum(scenario):
    period = {"dateFrom": "2027-01-01", "dateTo": "2027-01-31"}

    response = create_client(scenario.approver).get("/reports/spending", period)

    assert response.json()["total"] == "1999999999.98"
