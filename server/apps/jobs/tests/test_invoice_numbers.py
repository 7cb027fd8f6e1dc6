from datetime import timedelta
from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.common.tests.concurrency import run_interleaved
from apps.jobs import invoice_numbers
from apps.jobs.tests.api_calls import call_action, prepare_call
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("completed")


def post_invoice(scenario, **fields):
    return call_action(scenario, scenario.vendor_user, "submit_invoice", **fields)


def get_number(response):
    return response.json()["invoices"][0]["invoiceNumber"]


def complete_other_job(scenario):
    return JobScenario(rate_card=scenario.rate_card).advance_to("completed")


def get_suggestion(scenario):
    response = create_client(scenario.vendor_user).get("/invoices/next-number")
    return response.json()["invoiceNumber"]


def search_job_ids(user, search):
    page = create_client(user).get("/jobs", {"search": search}).json()
    return [row["id"] for row in page["results"]]


@pytest.mark.parametrize(
    "fields", [{}, {"invoiceNumber": " "}, {"invoiceNumber": None}]
)
def test_default_number_is_built_from_the_job_number(scenario, fields):
    response = post_invoice(scenario, **fields)

    assert get_number(response) == f"PL-{scenario.job.job_number}"


def test_pasted_number_loses_its_invisible_characters(scenario):
    response = post_invoice(scenario, invoiceNumber=" \u200bNr\xa0 2207\n")

    assert get_number(response) == "Nr 2207"


@pytest.mark.parametrize("number", ["9" * 22, "--", "PL-1", "pl-x", "Pl\u20131"])
def test_invalid_or_reserved_number_is_a_field_error(scenario, number):
    response = post_invoice(scenario, invoiceNumber=number)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["invoiceNumber"]


def test_job_may_name_its_own_default_number(scenario):
    scenario.submit_invoice(invoice_number="NR-2207")
    default_number = f"PL-{scenario.job.job_number}"

    response = post_invoice(scenario, invoiceNumber=default_number.lower())

    assert get_number(response) == default_number


def test_number_of_another_job_is_rejected_in_any_case(scenario):
    complete_other_job(scenario).submit_invoice(invoice_number="AÑO-7")

    response = post_invoice(scenario, invoiceNumber="año-7")

    assert response.status_code == 409
    assert response.json()["code"] == "invoice_number_taken"


def test_rejected_revision_leaves_the_invoice_current(scenario):
    complete_other_job(scenario).submit_invoice(invoice_number="NR-2207")
    scenario.submit_invoice()

    post_invoice(scenario, invoiceNumber="NR-2207")

    assert [invoice.superseded_at for invoice in scenario.state.invoices] == [None]


def test_two_vendors_may_use_one_number(scenario):
    JobScenario().advance_to("completed").submit_invoice(invoice_number="1001")

    assert post_invoice(scenario, invoiceNumber="1001").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_invoices_gets_the_number():
    first_scenario = JobScenario().advance_to("completed")
    calls = [
        prepare_call(item, item.vendor_user, "submit_invoice", invoiceNumber="NR-1")
        for item in (first_scenario, complete_other_job(first_scenario))
    ]

    assert [response.status_code for response in run_interleaved(*calls)] == [200, 409]


@pytest.mark.parametrize(
    ("number", "expected_number"), [(None, "NR-1"), ("NR-1", "NR-1"), ("NR-2", "NR-2")]
)
def test_revision_keeps_the_number_unless_it_names_another(
    scenario, number, expected_number
):
    scenario.submit_invoice(invoice_number="NR-1")

    assert get_number(post_invoice(scenario, invoiceNumber=number)) == expected_number


def test_corrected_number_is_free_for_another_job(scenario):
    other_scenario = complete_other_job(scenario).submit_invoice(invoice_number="NR-2")
    other_scenario.submit_invoice(invoice_number="NR-1")

    assert post_invoice(scenario, invoiceNumber="NR-2").status_code == 200


@pytest.mark.parametrize(("number", "status_code"), [("NR-1", 200), ("NR-2", 409)])
def test_retry_must_repeat_the_number(scenario, number, status_code):
    client_id = uuid4()
    post_invoice(scenario, clientId=client_id, invoiceNumber="NR-1")

    response = post_invoice(scenario, clientId=client_id, invoiceNumber=number)

    assert (response.status_code, len(scenario.state.invoices)) == (status_code, 1)


@pytest.mark.parametrize(
    ("last_number", "expected_number"),
    [
        ("NR-2207", "NR-2208"),
        ("0099", "0100"),
        ("99-A", "100-A"),
        ("2027-014", "2027-015"),
        ("15/2027", "16/2027"),
        ("2027", "2028"),
        ("January", None),
        ("9" * 21, None),
        ("", None),
    ],
)
def test_suggestion_follows_the_last_number(scenario, last_number, expected_number):
    scenario.submit_invoice(invoice_number=last_number)

    assert get_suggestion(scenario) == expected_number


def test_suggestion_skips_used_numbers(scenario, monkeypatch):
    monkeypatch.setattr(invoice_numbers, "CANDIDATE_BATCH_SIZE", 1)
    complete_other_job(scenario).submit_invoice(invoice_number="nr-2")
    scenario.submit_invoice(invoice_number="NR-1")

    assert get_suggestion(scenario) == "NR-3"


def test_suggestion_ignores_the_revision_of_an_older_invoice(scenario, mock_clock):
    scenario.submit_invoice(invoice_number="NR-10")
    complete_other_job(scenario).submit_invoice(invoice_number="NR-50")
    mock_clock.shift(timedelta(days=1))
    scenario.submit_invoice(invoice_number="NR-10")

    assert get_suggestion(scenario) == "NR-51"


def test_search_finds_the_vendors_number_after_a_rename(scenario):
    scenario.submit_invoice(invoice_number="NR-2207")
    create_client(scenario.approver).patch("/organisation", {"name": "New name"})

    assert search_job_ids(scenario.approver, "nr-2207") == [str(scenario.job_id)]


def test_search_finds_a_default_number(scenario):
    number = get_number(post_invoice(scenario))

    assert search_job_ids(scenario.approver, number) == [str(scenario.job_id)]
