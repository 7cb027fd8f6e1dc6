from datetime import date
from uuid import uuid4

import pytest
from django.apps import apps

from apps.accounts.services.sessions import end_sessions
from apps.accounts.tests.factories import ApproverFactory, VendorUserFactory
from apps.file_access.selectors import CHECKS_BY_MODEL
from apps.files.models import Upload
from apps.files.tests.factories import PhotoFactory
from apps.files.tests.signed_urls import get_download_status, sign_url
from apps.jobs.enums import AttachmentPurpose, JobStatus
from apps.jobs.models import Job
from apps.jobs.services.assignments import unassign_vendor
from apps.jobs.tests.scenario import JobScenario
from apps.messaging.services import send_message
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def scenario():
    return JobScenario().advance_to(JobStatus.SCHEDULED)


@pytest.fixture
def photo(scenario):
    return PhotoFactory(owner=scenario.requester)


def attach_to_request(scenario, photo):
    scenario.job.attachments.create(
        upload=photo, purpose=AttachmentPurpose.REQUEST_PHOTO
    )


def attach_to_visit(scenario, photo):
    scenario.job.attachments.create(
        upload=photo,
        purpose=AttachmentPurpose.VISIT_PHOTO,
        appointment=scenario.job.appointments.first(),
    )


def attach_to_message(scenario, photo):
    send_message(
        user=photo.owner,
        job_id=scenario.job.id,
        client_id=uuid4(),
        text="Here",
        photo_id=photo.id,
    )


def attach_to_equipment(scenario, photo):
    equipment = EquipmentFactory(location=scenario.job.location, data_plate_photo=photo)
    Job.objects.update(equipment=equipment)


def attach_to_external_service(scenario, photo):
    service = scenario.job.location.external_services.create(
        category=scenario.job.category,
        done_on=date(2026, 1, 5),
        recorded_by=scenario.approver,
    )
    service.certificates.add(photo)


def remove_vendor(scenario):
    unassign_vendor(
        user=scenario.coordinator, job_id=scenario.job.id, reason="Too slow"
    )


JOB_ATTACHERS = [
    attach_to_request,
    attach_to_visit,
    attach_to_message,
    attach_to_equipment,
]
ALL_ATTACHERS = [*JOB_ATTACHERS, attach_to_external_service]


@pytest.mark.parametrize("attach_photo", ALL_ATTACHERS)
def test_file_opens_for_its_team_and_coordinators_only(scenario, photo, attach_photo):
    attach_photo(scenario, photo)
    users = [
        scenario.approver,
        scenario.coordinator,
        ApproverFactory(),
        VendorUserFactory(),
    ]

    statuses = [get_download_status(sign_url(photo, user)) for user in users]

    assert statuses == [200, 200, 404, 404]


@pytest.mark.parametrize("attach_photo", JOB_ATTACHERS)
def test_kept_url_ends_with_the_assignment(scenario, photo, attach_photo):
    attach_photo(scenario, photo)
    url = sign_url(photo, scenario.vendor_user)
    status_before = get_download_status(url)

    remove_vendor(scenario)

    assert (status_before, get_download_status(url)) == (200, 404)


def test_kept_url_ends_with_the_session(scenario, photo):
    attach_to_request(scenario, photo)
    url = sign_url(photo, scenario.approver)

    end_sessions(user=scenario.approver)

    assert get_download_status(url) == 404


def test_vendor_loses_the_data_plate_on_completion(scenario, photo):
    attach_to_equipment(scenario, photo)

    scenario.advance_to(JobStatus.COMPLETED)

    assert get_download_status(sign_url(photo, scenario.vendor_user)) == 404


def test_unattached_file_is_hidden_from_all_but_its_uploader(scenario, photo):
    assert get_download_status(sign_url(photo, scenario.approver)) == 404


def test_every_model_that_holds_an_upload_has_a_check():
    holding_models = {
        model
        for model in apps.get_models()
        for field in (*model._meta.fields, *model._meta.many_to_many)
        if field.related_model is Upload
    }

    assert holding_models == CHECKS_BY_MODEL.keys()
