"""HTTP and WebSocket clients of a running server."""

import itertools
import json
import ssl
import uuid
from urllib.parse import urlsplit

import httpx
from websockets.sync.client import connect

from apps.accounts.tests.calls import LOCATION, ORGANISATION
from apps.accounts.tests.factories import PASSWORD

TIMEOUT_SECONDS = 60

# Shared, because httpx would otherwise load the system's certificates for each call.
tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)

_address_indexes = itertools.count(1)


class Client:
    """One user, with a unique e-mail address and IP address."""

    def __init__(self, base_url):
        self.base_url = base_url
        self.email = f"{uuid.uuid4().hex}@example.com"
        # The header that a reverse proxy would add.
        self.headers = {"X-Forwarded-For": f"2001:db8::{next(_address_indexes):x}"}

    def send_request(self, method, path, *, headers=None, **options):
        return httpx.request(
            method,
            self.base_url + path,
            headers=self.headers | (headers or {}),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            verify=tls_context,
            **options,
        )

    def get(self, path, **options):
        return self.send_request("GET", path, **options)

    def post(self, path, body=None, **options):
        return self.send_request("POST", path, json=body, **options)

    def upload_file(self, path, content, **fields):
        return self.post(path, files={"file": ("upload", content)}, data=fields)

    def download_file(self, signed_url):
        url = urlsplit(signed_url)
        return self.get(f"{url.path}?{url.query}")

    def sign_up(self):
        fields = {"organisation": ORGANISATION, "location": LOCATION}
        return self._start_session("/auth/signup", name="Ana Ruiz", **fields)

    def sign_in(self):
        return self._start_session("/auth/signin")

    def accept_invite(self, code):
        return self._start_session("/auth/invite", name="Marcus Reed", code=code)

    def open_socket(self):
        return connect(
            f"{self.base_url.replace('http', 'ws', 1)}/events",
            subprotocols=["bearer", self.session["accessToken"]],
            ssl=tls_context if self.base_url.startswith("https") else None,
            open_timeout=TIMEOUT_SECONDS,
            proxy=None,
        )

    def _start_session(self, path, **fields):
        body = {"email": self.email, "password": PASSWORD, **fields}
        self.session = read_json(self.post(path, body))
        self.headers["Authorization"] = f"Bearer {self.session['accessToken']}"
        return self


def read_json(response):
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def receive_job_id(socket):
    """Return the job ID of the next event on `socket` that has one."""
    while (job_id := json.loads(socket.recv(TIMEOUT_SECONDS))["jobId"]) is None:
        pass
    return job_id
