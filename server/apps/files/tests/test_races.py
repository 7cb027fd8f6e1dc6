from uuid import uuid4

import pytest
from django.core.files.base import ContentFile

from apps.accounts.tests.factories import RequesterFactory
from apps.common.tests.concurrency import run_interleaved
from apps.files.models import Upload
from apps.files.services import create_photo
from apps.files.tests.factories import encode_image

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_uploads_with_one_client_id_store_one_photo():
    user, client_id = RequesterFactory(), uuid4()

    def upload_photo():
        create_photo(user=user, file=ContentFile(encode_image()), client_id=client_id)

    run_interleaved(upload_photo, upload_photo)

    assert Upload.objects.count() == 1
