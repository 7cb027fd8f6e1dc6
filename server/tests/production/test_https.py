import pytest

from apps.accounts.tests.calls import get_error
from apps.common.tests.processes import create_api_server

pytestmark = pytest.mark.django_db

PUBLIC_HOST = "api.example.com"
PROXY_HEADERS = {"Host": PUBLIC_HOST, "X-Forwarded-Proto": "https"}


@pytest.fixture(scope="module")
def api_server(environment):
    variables = {"ALLOWED_HOSTS": PUBLIC_HOST, "PROXY_COUNT": "1"}
    with create_api_server(environment | variables) as service:
        yield service


def test_http_redirects_to_https(client):
    response = client.get("/me", headers={"Host": PUBLIC_HOST})

    assert response.headers["Location"] == f"https://{PUBLIC_HOST}/me"


def test_https_response_enables_hsts(client):
    response = client.get("/me", headers=PROXY_HEADERS)

    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")


def test_unknown_host_is_rejected(client):
    response = client.get("/me", headers=PROXY_HEADERS | {"Host": "other.example.com"})

    assert get_error(response) == (400, "bad_request")


def test_health_is_served_over_http_at_an_ip_address(client):
    assert client.get("/health").json()["status"] == "ok"
