"""Each attempt goes to the next of two server processes behind one proxy."""

import itertools
from concurrent.futures import ThreadPoolExecutor
from copy import copy

import pytest

from apps.accounts import rate_limits
from apps.accounts.tests.calls import LOCATION, ORGANISATION
from apps.common.tests.processes import create_api_server
from apps.files.views import UPLOAD_LIMIT
from tests.stack.jobs import send_invite

pytestmark = pytest.mark.slow

# Passes the validation of every limited route.
BODY = {
    "code": "AAAAA",
    "location": LOCATION,
    "name": "Ana Ruiz",
    "organisation": ORGANISATION,
    "password": "wrong guess 1",
    "role": "requester",
}


@pytest.fixture(scope="module")
def base_urls(stack):
    with create_api_server(stack.environment) as second_server:
        servers = (stack.api_server, second_server)
        yield itertools.cycle([f"http://{server.address}" for server in servers])


def post_attempt(client, base_urls, path, **options):
    client = copy(client)
    client.base_url = next(base_urls)
    return client.post(path, BODY | {"email": client.email}, **options).status_code


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/auth/signin", rate_limits.SIGN_IN_BY_EMAIL_AND_IP),
        ("/auth/signup", rate_limits.SIGN_UP_BY_IP),
        ("/auth/invite", rate_limits.CODE_ENTRY_BY_EMAIL),
        ("/auth/reset-code", rate_limits.RESET_REQUEST_BY_EMAIL),
        ("/invites", rate_limits.INVITE_BY_USER),
        ("/photos", UPLOAD_LIMIT),
    ],
)
def test_limit_holds_across_processes(stack, approver, base_urls, path, limit):
    # A new address, since the approver's has already signed up once.
    approver.headers |= stack.create_client().headers

    with ThreadPoolExecutor(16) as executor:
        futures = [
            executor.submit(post_attempt, approver, base_urls, path)
            for _ in range(limit.max_count + 10)
        ]

    assert [future.result() for future in futures].count(429) == 10


def test_forged_forwarded_for_does_not_reset_the_limit(approver, base_urls):
    max_count = rate_limits.SIGN_IN_BY_EMAIL_AND_IP.max_count
    real_address = approver.headers["X-Forwarded-For"]

    statuses = [
        post_attempt(
            approver,
            base_urls,
            "/auth/signin",
            headers={"X-Forwarded-For": f"203.0.113.{index}, {real_address}"},
        )
        for index in range(max_count + 1)
    ]

    assert statuses == [401] * max_count + [429]


def test_twenty_staff_behind_one_address_join_mistype_and_sign_in(approver, base_urls):
    def join_and_sign_in(member, code):
        member.headers["X-Forwarded-For"] = approver.headers["X-Forwarded-For"]
        post_attempt(member, base_urls, "/auth/invite")
        member.accept_invite(code)
        post_attempt(member, base_urls, "/auth/signin")
        return member.sign_in().get("/me").status_code

    invites = [send_invite(approver) for _ in range(20)]
    with ThreadPoolExecutor(20) as executor:
        futures = [executor.submit(join_and_sign_in, *invite) for invite in invites]

    assert {future.result() for future in futures} == {200}
