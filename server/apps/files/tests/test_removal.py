from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from apps.accounts.tests.clients import create_client
from apps.files.models import Upload
from apps.files.services import remove_unattached_uploads
from apps.files.tests.factories import DocumentFactory, PhotoFactory
from apps.jobs.tests.scenario import JobScenario
from apps.organisations.tests.factories import EquipmentFactory

pytestmark = pytest.mark.django_db


def create_upload(*, age_days, upload_factory=PhotoFactory, **fields):
    return upload_factory(
        created_at=timezone.now() - timedelta(days=age_days), **fields
    )


@pytest.mark.parametrize("upload_factory", [PhotoFactory, DocumentFactory])
def test_unattached_upload_is_removed_after_30_days(upload_factory):
    create_upload(age_days=31, upload_factory=upload_factory)

    remove_unattached_uploads()

    assert not Upload.objects.exists()


def test_removal_deletes_the_stored_files():
    photo = create_upload(age_days=31)

    remove_unattached_uploads()

    assert not default_storage.exists(photo.file.name)
    assert not default_storage.exists(photo.thumbnail.name)


def test_recent_unattached_upload_is_kept():
    photo = create_upload(age_days=29)

    remove_unattached_uploads()

    assert Upload.objects.contains(photo)


def test_data_plate_photo_is_kept():
    photo = create_upload(age_days=31)
    EquipmentFactory(data_plate_photo=photo)

    remove_unattached_uploads()

    assert Upload.objects.contains(photo)


def test_photo_of_a_request_is_kept():
    scenario = JobScenario()
    photo = create_upload(age_days=31, owner=scenario.requester)
    create_client(scenario.requester).patch(scenario.url, {"photoIds": [photo.id]})

    remove_unattached_uploads()

    assert Upload.objects.contains(photo)
