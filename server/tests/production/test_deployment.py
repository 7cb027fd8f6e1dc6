from contextlib import ExitStack

import pytest

from apps.accounts.tests.calls import get_error
from apps.common.tests.processes import wait_until
from apps.files.services import MEGABYTE
from apps.files.tests.factories import encode_image
from tests.production.deployment import Deployment
from tests.stack.clients import read_json, receive_job_id
from tests.stack.jobs import (
    advance_to_approved_invoice,
    create_job,
    create_vendor_user,
    send_invite,
)

pytestmark = pytest.mark.slow

COORDINATOR_EMAIL = "dana@example.com"


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with ExitStack() as exit_stack:
        yield Deployment(exit_stack, tmp_path_factory.mktemp("deployment"))


@pytest.fixture(scope="module")
def first_invite_code(deployment):
    return deployment.run_section("Invite the first coordinator").split()[-1]


@pytest.fixture(scope="module")
def coordinator(deployment, first_invite_code):
    client = deployment.create_client()
    client.email = COORDINATOR_EMAIL
    return client.accept_invite(first_invite_code)


@pytest.fixture(scope="module")
def approver(deployment):
    return deployment.create_client().sign_up()


@pytest.fixture(scope="module")
def paid_job(approver, coordinator):
    photo = read_json(approver.upload_file("/photos", encode_image()))
    job = create_job(approver, photoIds=[photo["id"]])
    vendor_user = create_vendor_user(coordinator, job["categoryId"])
    advance_to_approved_invoice(
        job, approver=approver, coordinator=coordinator, vendor_user=vendor_user
    )
    path = f"/jobs/{job['id']}"
    read_json(vendor_user.post(f"{path}/payment/record", {"reference": "Check 88"}))
    return read_json(approver.get(path))


def test_job_goes_from_sign_up_to_a_recorded_payment(approver, paid_job):
    [receipt] = read_json(approver.get("/receipts"))["results"]

    assert (paid_job["status"], receipt["amount"]) == ("paid", "900.00")


def test_photo_is_stored_in_the_bucket(deployment, paid_job):
    assert f"photos/{paid_job['photos'][0]['id']}.jpg" in deployment.storage.list_keys()


def test_links_use_https(paid_job):
    assert paid_job["photoUrls"][0].startswith("https://")


def test_worker_emails_the_first_invite(deployment, first_invite_code):
    texts = wait_until(lambda: deployment.mail_server.list_texts(COORDINATOR_EMAIL))

    assert sum(first_invite_code in text for text in texts) == 1


def test_beat_sends_the_email_of_a_lost_task(deployment, approver):
    with deployment.redis.simulate_crash():
        invitee, code = send_invite(approver)

    [text] = wait_until(lambda: deployment.mail_server.list_texts(invitee.email))

    assert code in text


def test_socket_works_through_the_proxy(deployment):
    client = deployment.create_client().sign_up()

    with client.open_socket() as socket:
        assert create_job(client)["id"] == receive_job_id(socket)


def test_large_photo_gets_the_servers_error_through_the_proxy(approver):
    response = approver.upload_file("/photos", bytes(20 * MEGABYTE))

    assert get_error(response) == (413, "file_too_large")


@pytest.fixture(scope="module")
def lost_job(deployment, approver, paid_job):
    """Restore a dump that holds `paid_job`, and return a job created after the dump."""
    deployment.run_section("Back up")
    job = create_job(approver)
    deployment.restore_database()
    return job


@pytest.fixture
def restored_approver(deployment, approver, lost_job):
    client = deployment.create_client()
    client.email = approver.email
    return client.sign_in()


def test_restored_dump_serves_the_same_job(restored_approver, paid_job):
    job = read_json(restored_approver.get(f"/jobs/{paid_job['id']}"))

    # A file's URL differs between sessions.
    assert job == paid_job | {name: job[name] for name in ("photos", "photoUrls")}
    assert restored_approver.download_file(job["photoUrls"][0]).status_code == 200


def test_restore_ends_earlier_sessions(approver, lost_job):
    assert approver.get("/me").status_code == 401


def test_restore_reissues_no_job_number(restored_approver, lost_job):
    assert create_job(restored_approver)["jobNumber"] > lost_job["jobNumber"]
