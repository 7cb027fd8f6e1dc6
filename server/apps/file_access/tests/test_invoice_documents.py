import pytest

from apps.accounts.tests.factories import ApproverFactory, VendorUserFactory
from apps.files.tests.factories import DocumentFactory
from apps.files.tests.signed_urls import get_download_status, sign_url
from apps.jobs.tests.scenario import JobScenario

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    scenario = JobScenario().advance_to("scheduled")
    scenario.technician = scenario.add_technician()
    return scenario.advance_to("completed")


@pytest.fixture
def document(scenario):
    document = DocumentFactory(owner=scenario.vendor_user)
    scenario.submit_invoice(document_id=document.id)
    return document


def get_statuses(users, upload):
    return {get_download_status(sign_url(upload, user)) for user in users}


def test_readers_of_the_invoice_download_its_pdf(scenario, document):
    users = [scenario.approver, scenario.vendor_user, scenario.coordinator]

    assert get_statuses(users, document) == {200}


def test_other_companies_cannot_download_the_pdf(document):
    assert get_statuses([ApproverFactory(), VendorUserFactory()], document) == {404}


def test_technician_of_the_job_cannot_download_the_pdf(scenario, document):
    assert get_statuses([scenario.technician], document) == {404}


def test_technician_downloads_an_own_unattached_pdf(scenario):
    upload = DocumentFactory(owner=scenario.technician)

    assert get_statuses([scenario.technician], upload) == {200}
