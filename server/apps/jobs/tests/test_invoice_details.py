from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from apps.accounts.tests.clients import create_client
from apps.accounts.tests.factories import VendorUserFactory
from apps.common.queries import save_changes
from apps.files.tests.factories import DocumentFactory, PhotoFactory
from apps.jobs.tests.api_calls import call_action, get_detail
from apps.jobs.tests.scenario import JobScenario
from apps.mail.models import QueuedEmail

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario(mock_clock):
    return JobScenario().advance_to("completed")


@pytest.fixture
def document(scenario):
    return DocumentFactory(owner=scenario.vendor_user)


def post_invoice(scenario, user=None, **fields):
    return call_action(
        scenario, user or scenario.vendor_user, "submit_invoice", **fields
    )


def get_invoice(scenario):
    return get_detail(scenario, scenario.approver)["invoices"][0]


def get_last_subtitle(user):
    return create_client(user).get("/notifications").json()["results"][0]["subtitle"]


def test_dates_are_those_of_the_location(scenario, mock_clock):
    mock_clock.move_to(datetime(2027, 2, 1, 3, tzinfo=UTC))

    invoice = get_invoice(scenario.submit_invoice())

    assert (invoice["serviceDate"], invoice["issuedOn"], invoice["dueOn"]) == (
        "2027-01-11",
        "2027-01-31",
        "2027-03-02",
    )


def test_due_date_follows_the_terms_at_issue(scenario):
    save_changes(scenario.vendor, {"payment_terms_days": 0})
    scenario.submit_invoice()
    save_changes(scenario.vendor, {"payment_terms_days": 60})

    assert get_invoice(scenario)["dueOn"] == "2027-01-11"


def test_revision_restarts_the_terms(scenario, mock_clock):
    scenario.advance_to("disputed")
    mock_clock.shift(timedelta(days=10))

    invoice = get_invoice(scenario.submit_invoice("400.00"))

    assert (invoice["issuedOn"], invoice["dueOn"]) == ("2027-01-21", "2027-02-20")


def test_invoice_holds_the_vendors_pdf(scenario, document):
    post_invoice(scenario, documentId=document.id)

    assert get_invoice(scenario)["document"]["id"] == str(document.id)


def test_revision_has_no_pdf_unless_it_names_one(scenario, document):
    scenario.submit_invoice(document_id=document.id).submit_invoice("400.00")

    assert get_invoice(scenario)["document"] is None


def test_revision_by_another_office_user_can_keep_the_pdf(scenario, document):
    scenario.submit_invoice(document_id=document.id)
    other_user = VendorUserFactory(vendor=scenario.vendor)

    response = post_invoice(scenario, other_user, documentId=document.id)

    assert response.json()["invoices"][0]["documentId"] == str(document.id)


def test_upload_of_another_user_is_not_found(scenario):
    response = post_invoice(scenario, documentId=DocumentFactory().id)

    assert response.json()["code"] == "upload_not_found"


def test_photo_as_document_is_a_field_error(scenario):
    photo = PhotoFactory(owner=scenario.vendor_user)

    response = post_invoice(scenario, documentId=photo.id)

    assert list(response.json()["fields"]) == ["documentId"]


def test_retry_must_repeat_the_document(scenario, document):
    client_id = uuid4()
    post_invoice(scenario, clientId=client_id)

    response = post_invoice(scenario, clientId=client_id, documentId=document.id)

    assert response.json()["code"] == "client_id_conflict"


def test_notification_names_the_number_and_due_date(scenario):
    scenario.submit_invoice(invoice_number="NR-7")

    subtitle = get_last_subtitle(scenario.approver)

    assert subtitle.endswith("Invoice NR-7, due February 10, 2027")


def test_notification_of_a_paid_invoice_has_no_due_date(scenario):
    scenario.submit_invoice(invoice_number="NR-7").advance_to("paid")

    assert get_last_subtitle(scenario.approver).endswith("Invoice NR-7")


def test_email_names_the_number_and_due_date(scenario):
    QueuedEmail.objects.all().delete()

    scenario.submit_invoice(invoice_number="NR-7")

    email = QueuedEmail.objects.get(recipient=scenario.approver.email)
    assert "Invoice NR-7, due February 10, 2027" in email.paragraphs[0]
