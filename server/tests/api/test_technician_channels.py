"""Searches what reaches a technician outside a response."""

from datetime import timedelta
from functools import cache

import pytest
import time_machine
from django.core.management import call_command

from apps.files.tests.factories import PhotoFactory
from apps.files.tests.signed_urls import get_download_status, sign_url
from apps.jobs.models import Attachment
from apps.messaging.models import Message
from apps.notifications.models import InboxEntry
from apps.organisations.models import Equipment
from tests.api.calls import TECHNICIANS
from tests.api.dataset.values import CALL_TIME
from tests.api.deliveries import record_write_deliveries

pytestmark = pytest.mark.django_db


@pytest.fixture
def technicians(dataset):
    return {name: dataset.users[name] for name in TECHNICIANS}


@pytest.fixture(scope="module")
def get_write_deliveries(dataset, clients):
    # Lazy, because a rate limit's durable block raises outside a test's transaction.
    return cache(lambda: record_write_deliveries(dataset, clients))


@pytest.fixture
def deliveries_by_call(get_write_deliveries):
    return get_write_deliveries()


def has_job_id(text, dataset):
    return any(
        str(value) in text
        for name, value in dataset.ids.items()
        if name.endswith("_job")
    )


def test_socket_events_of_a_job_reach_only_its_technician(
    dataset, technicians, deliveries_by_call
):
    recipient_names = {
        name
        for name, user in technicians.items()
        for deliveries in deliveries_by_call.values()
        if has_job_id(deliveries.get_socket_text(user), dataset)
    }

    assert recipient_names == {"technician"}


def test_emails_reach_only_the_technician_of_their_job(technicians, deliveries_by_call):
    recipient_names = {
        name
        for name, user in technicians.items()
        for deliveries in deliveries_by_call.values()
        if deliveries.get_email_text(user)
    }

    assert recipient_names == {"technician"}


def test_notifications_reach_only_the_technician_of_their_job(
    technicians, deliveries_by_call
):
    recipient_names = {
        name
        for name, user in technicians.items()
        for deliveries in deliveries_by_call.values()
        if deliveries.is_notified(user)
    }

    assert recipient_names == {"technician"}


def test_invoices_and_payments_notify_the_office_but_no_technician(
    dataset, deliveries_by_call
):
    recipient_names = {
        name
        for name in ("vendor", *TECHNICIANS)
        for call, deliveries in deliveries_by_call.items()
        if "/invoice" in call.path or "/payment" in call.path
        if deliveries.is_notified(dataset.users[name])
        or deliveries.get_email_text(dataset.users[name])
    }

    assert recipient_names == {"vendor"}


def test_team_events_reach_the_office_but_no_technician(dataset, deliveries_by_call):
    recipient_names = {
        name
        for name, user in dataset.users.items()
        for deliveries in deliveries_by_call.values()
        if "vendor_team_changed" in deliveries.get_socket_text(user)
    }

    assert recipient_names == {"vendor", "coordinator"}


def test_scheduler_notifies_a_technician_only_of_the_work_on_their_jobs(technicians):
    InboxEntry.objects.all().delete()

    with time_machine.travel(CALL_TIME + timedelta(days=45)):
        call_command("run_scheduler", verbosity=0)

    received_topics = {
        (name, entry.notification.topic)
        for name, user in technicians.items()
        for entry in user.inbox_entries.all()
    }
    assert {name for name, _ in received_topics} == {"technician"}
    assert ("technician", "invoices") not in received_topics


def test_files_open_only_for_the_technician_of_their_job(dataset, technicians):
    ids = dataset.ids
    message_photo, data_plate = PhotoFactory.create_batch(
        2, owner=dataset.users["requester"]
    )
    Message.objects.filter(id=ids["message"]).update(photo=message_photo)
    Equipment.objects.filter(id=ids["equipment"]).update(data_plate_photo=data_plate)
    request_photo, report_photo = (
        attachment.upload
        for attachment in Attachment.objects.filter(job=ids["finished_job"])
    )
    uploads = [request_photo, report_photo, message_photo, data_plate]

    statuses = {
        name: {get_download_status(sign_url(upload, user)) for upload in uploads}
        for name, user in technicians.items()
    }

    assert statuses == {
        "technician": {200},
        "other_technician": {404},
        "former_technician": {404},
    }
