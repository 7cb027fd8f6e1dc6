import pytest

from apps.files.selectors import UploadNotFoundError, get_own_uploads
from apps.files.tests.factories import DocumentFactory, PhotoFactory

pytestmark = pytest.mark.django_db


def test_uploads_keep_the_requested_order_without_repeats():
    first = PhotoFactory()
    second = PhotoFactory(owner=first.owner)
    upload_ids = [second.id, first.id, second.id]

    assert get_own_uploads(user=first.owner, upload_ids=upload_ids) == [second, first]


def test_upload_of_another_user_is_not_found():
    photo, other_photo = PhotoFactory.create_batch(2)

    with pytest.raises(UploadNotFoundError):
        get_own_uploads(user=photo.owner, upload_ids=[other_photo.id])


def test_attached_upload_of_another_user_is_kept():
    photo, other_photo = PhotoFactory.create_batch(2)

    uploads = get_own_uploads(
        user=photo.owner, upload_ids=[other_photo.id], attached_ids=[other_photo.id]
    )

    assert uploads == [other_photo]


def test_document_is_not_accepted_as_a_photo():
    document = DocumentFactory()

    with pytest.raises(UploadNotFoundError):
        get_own_uploads(user=document.owner, upload_ids=[document.id])
