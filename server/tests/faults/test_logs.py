from urllib.parse import parse_qs, urlsplit

import pytest

from apps.accounts.tests.calls import LOCATION
from apps.accounts.tests.factories import PASSWORD
from apps.common.tests.processes import HOST, wait_until
from apps.files.tests.factories import encode_image
from tests.stack.clients import read_json
from tests.stack.jobs import send_invite
from tests.stack.logs import find_log_entries

pytestmark = pytest.mark.slow


def test_error_is_logged_with_the_id_of_its_request(stack, approver):
    with stack.postgresql.simulate_crash():
        response = approver.get("/jobs")

    entries = find_log_entries(stack.api_server, response)
    assert "The database is unavailable" in [entry["message"] for entry in entries]


def test_task_failure_is_logged_with_the_id_of_its_request(stack, approver):
    with stack.mail_server.simulate_crash():
        response = approver.post("/auth/reset-code", {"email": approver.email})
        [entry] = wait_until(lambda: find_log_entries(stack.worker, response))

    assert entry["exceptions"][0]["type"] == "builtins.ConnectionRefusedError"


def test_logs_contain_no_secret_or_personal_data(stack, approver):
    photo = read_json(approver.upload_file("/photos", encode_image()))
    approver.download_file(photo["url"])
    approver.get("/jobs?search=ammonia")
    with stack.redis.simulate_crash():
        invitee, code = send_invite(approver)
    with stack.postgresql.simulate_crash():
        approver.post("/auth/signin", {"email": approver.email, "password": PASSWORD})
    stack.wait_for_emails(invitee.email)

    log = stack.api_server.read_log() + stack.worker.read_log()
    sensitive_values = [
        approver.email,
        approver.headers["X-Forwarded-For"],
        approver.session["accessToken"],
        approver.session["refreshToken"],
        invitee.email,
        code,
        PASSWORD,
        LOCATION["street"],
        "ammonia",
        parse_qs(urlsplit(photo["url"]).query)["signature"][0],
    ]
    assert [value for value in sensitive_values if value in log] == []


def test_log_omits_the_address_of_a_socket_client(stack, approver):
    with approver.open_socket() as socket:
        client_address = f"{HOST}:{socket.local_address[1]}"

    assert client_address not in stack.api_server.read_log()
