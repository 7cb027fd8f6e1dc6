import uuid

import pytest

from apps.accounts.tests.calls import get_error
from apps.common.tests.processes import create_api_server
from apps.files.tests.factories import encode_image
from tests.stack.clients import read_json
from tests.stack.jobs import create_job
from tests.stack.services import BUCKET_NAME, SeaweedFS

pytestmark = pytest.mark.slow


@pytest.fixture(scope="module")
def storage(tmp_path_factory):
    with SeaweedFS(tmp_path_factory.mktemp("seaweedfs")) as service:
        yield service


@pytest.fixture(scope="module")
def approver(stack, storage):
    with create_api_server(stack.environment | storage.variables) as api_server:
        yield stack.create_client(api_server).sign_up()


@pytest.fixture
def photo(approver):
    return read_json(approver.upload_file("/photos", encode_image()))


def test_upload_returns_503_during_an_outage(storage, approver, simulate_outage):
    with simulate_outage(storage):
        response = approver.upload_file("/photos", encode_image())

    assert get_error(response) == (503, "storage_unavailable")


def test_download_returns_503_during_an_outage(
    storage, approver, photo, simulate_outage
):
    with simulate_outage(storage):
        response = approver.download_file(photo["url"])

    assert get_error(response) == (503, "storage_unavailable")


def test_upload_repeated_after_an_outage_stores_the_photo(storage, approver):
    client_id = str(uuid.uuid4())
    with storage.simulate_crash():
        approver.upload_file("/photos", encode_image(), clientId=client_id)

    response = approver.upload_file("/photos", encode_image(), clientId=client_id)

    assert approver.download_file(read_json(response)["url"]).status_code == 200


def test_job_with_an_uploaded_photo_is_saved_during_an_outage(storage, approver, photo):
    with storage.simulate_hang():
        job = create_job(approver, photoIds=[photo["id"]])

    assert approver.download_file(job["photoUrls"][0]).status_code == 200


def test_file_missing_from_the_bucket_returns_404(storage, approver, photo):
    storage.client.delete_object(Bucket=BUCKET_NAME, Key=f"photos/{photo['id']}.jpg")

    assert get_error(approver.download_file(photo["url"])) == (404, "not_found")


def test_scheduler_removes_an_old_unattached_upload_from_the_bucket(
    stack, storage, photo
):
    stack.postgresql.run_query(
        "UPDATE files_upload SET created_at = now() - interval '31 days'"
        " WHERE id = %s RETURNING id",
        photo["id"],
    )

    stack.run_command("run_scheduler", **storage.variables)

    assert [key for key in storage.list_keys() if photo["id"] in key] == []
