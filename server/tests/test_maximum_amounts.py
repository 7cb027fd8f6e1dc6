import pytest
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


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/payable-invoices", "/reports/spending"])
def test_sum_of_invoices_may_exceed_the_maximum(path):
    location = LocationFactory()
    for _ in range(2):
        scenario = JobScenario(location=location).advance_to("submit_quote")
        scenario.submit_quote(MAX_AMOUNT).advance_to(JobStatus.INVOICE_APPROVED)

    response = create_client(scenario.approver).get(path)

    assert response.json()["total"] == "1999999999.98"
