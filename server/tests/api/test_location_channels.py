"""Searches what reaches a member outside a response: sockets, e-mails and files."""

from datetime import timedelta

import pytest
import time_machine
from django.core.management import call_command

from apps.accounts.tests.factories import ApproverFactory
from apps.file_access.selectors import CHECKS_BY_MODEL
from apps.files.models import Upload
from apps.files.tests.factories import DocumentFactory, PhotoFactory
from apps.files.tests.signed_urls import get_download_status, sign_url
from apps.jobs.models import Invoice
from apps.mail.models import QueuedEmail
from apps.maintenance.models import ExternalService
from apps.messaging.models import Message
from apps.organisations.models import Equipment
from apps.organisations.tests.factories import LocationFactory
from tests.api.access_levels import ORGANISATION_VALUES
from tests.api.dataset.values import CALL_TIME
from tests.api.deliveries import record_write_deliveries

pytestmark = pytest.mark.django_db

MEMBERS_WITH_ACCESS = {"over_limit_manager", "bookkeeper"}


@pytest.fixture
def members(dataset):
    organisation = dataset.users["approver"].organisation
    location_id = dataset.ids["location"]
    other_location_id = LocationFactory(organisation=organisation).id

    def create_member(access_level, location_id, spending_limit=None):
        return ApproverFactory(
            organisation=organisation,
            access_level=access_level,
            location_ids=[location_id],
            spending_limit=spending_limit,
        )

    return {
        "over_limit_manager": create_member("manager", location_id, spending_limit=1),
        "bookkeeper": create_member("bookkeeper", location_id),
        "other_location_manager": create_member("manager", other_location_id),
        "other_location_bookkeeper": create_member("bookkeeper", other_location_id),
    }


@pytest.fixture
def uploads(dataset):
    """An upload in each kind of record of the dataset's location."""
    ids, owner = dataset.ids, dataset.users["requester"]
    message_photo, data_plate = PhotoFactory.create_batch(2, owner=owner)
    certificate, invoice_document = DocumentFactory.create_batch(2, owner=owner)
    Invoice.objects.filter(id=ids["invoice"]).update(document=invoice_document)
    Message.objects.filter(id=ids["message"]).update(photo=message_photo)
    Equipment.objects.filter(id=ids["equipment"]).update(data_plate_photo=data_plate)
    ExternalService.objects.get(id=ids["external_service"]).certificates.add(
        certificate
    )
    job_photo = Upload.objects.get(id=ids["job_photo"])
    uploads = [job_photo, message_photo, data_plate, certificate, invoice_document]
    assert len(uploads) == len(CHECKS_BY_MODEL)
    return uploads


def has_location_value(text, dataset):
    values = dataset.markers | dataset.ids
    return any(
        str(values[name]) in text for name in values.keys() - ORGANISATION_VALUES
    )


def test_socket_events_reach_only_the_members_of_their_location(
    dataset, clients, members
):
    deliveries_by_call = record_write_deliveries(dataset, clients)

    recipient_names = {
        name
        for name, member in members.items()
        for deliveries in deliveries_by_call.values()
        if has_location_value(deliveries.get_socket_text(member), dataset)
    }
    assert recipient_names == MEMBERS_WITH_ACCESS


def test_emails_reach_only_the_members_of_their_location(dataset, clients, members):
    deliveries_by_call = record_write_deliveries(dataset, clients)

    recipient_names = {
        name
        for name, member in members.items()
        for deliveries in deliveries_by_call.values()
        if has_location_value(deliveries.get_email_text(member), dataset)
    }
    assert recipient_names == MEMBERS_WITH_ACCESS


def test_scheduler_notifies_only_the_members_of_a_location(members):
    QueuedEmail.objects.all().delete()

    with time_machine.travel(CALL_TIME + timedelta(days=45)):
        call_command("run_scheduler", verbosity=0)

    recipient_names = {
        name for name, member in members.items() if member.inbox_entries.exists()
    }
    assert recipient_names == MEMBERS_WITH_ACCESS


def test_files_open_only_for_the_members_of_their_location(members, uploads):
    statuses = {
        name: {get_download_status(sign_url(upload, member)) for upload in uploads}
        for name, member in members.items()
    }

    assert statuses == {
        name: {200 if name in MEMBERS_WITH_ACCESS else 404} for name in members
    }
