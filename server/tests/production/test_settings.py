import json
import re
import subprocess
import sys

import pytest
from django.conf import settings

from apps.accounts.tests.calls import get_error
from tests.production.deployment import GUIDE_PATH

pytestmark = pytest.mark.django_db

PRINT_POOL = "from django.db import connection; print(connection.pool is not None)"
PRINT_OPTIONS = (
    "from django.db import connection; print(connection.settings_dict['OPTIONS'])"
)
PRINT_TIMEOUTS = """
from django.db import connection
names = ["lock", "statement", "idle_in_transaction_session"]
cursor = connection.cursor()
print(*(cursor.execute(f"SHOW {name}_timeout").fetchone()[0] for name in names))
"""


@pytest.fixture
def run_python(environment, release_directory):
    def run_arguments(*arguments, **overrides):
        """Run Python with `arguments`. A None in `overrides` removes that variable."""
        variables = (environment | overrides).items()
        return subprocess.run(
            [sys.executable, *arguments],
            cwd=release_directory,
            env={name: value for name, value in variables if value is not None},
            capture_output=True,
            text=True,
        )

    return run_arguments


def test_deployment_check_is_clean_with_only_the_required_variables(run_python):
    result = run_python("manage.py", "check", "--deploy", EMAIL_URL=None)

    assert "no issues (0 silenced)" in result.stdout, result.stderr


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY"])
def test_missing_variable_stops_start_up(run_python, name):
    result = run_python("-c", "import config.asgi", **{name: None})

    assert f"Set the {name} environment variable" in result.stderr


def test_public_url_defaults_to_the_first_allowed_host(run_python):
    result = run_python(
        "-c",
        "from config.settings.production import PUBLIC_URL; print(PUBLIC_URL)",
        ALLOWED_HOSTS="api.example.com,localhost",
        PROXY_COUNT="1",
    )

    assert result.stdout == "https://api.example.com\n"


def test_host_pattern_requires_public_url(run_python):
    result = run_python(
        "-c",
        "import config.settings.production",
        ALLOWED_HOSTS=".example.com",
        PROXY_COUNT="1",
    )

    assert "Set the PUBLIC_URL environment variable" in result.stderr


def test_fake_gateway_stops_start_up_of_a_release(run_python):
    result = run_python(
        "-c", "import config.asgi", PAYMENT_GATEWAY=settings.PAYMENT_GATEWAY
    )

    assert "No module named 'dev'" in result.stderr


@pytest.mark.parametrize(
    ("module", "has_pool"), [("config.asgi", True), ("config.celery", False)]
)
def test_only_the_asgi_process_has_a_pool(run_python, module, has_pool):
    result = run_python("-c", f"import {module}; {PRINT_POOL}")

    assert result.stdout == f"{has_pool}\n"


def test_command_has_the_postgresql_options_of_development(run_python):
    result = run_python("manage.py", "shell", "--no-imports", "-c", PRINT_OPTIONS)

    assert result.stdout == f"{settings.DATABASES['default']['OPTIONS']}\n"


@pytest.mark.parametrize(
    ("module", "expected_timeouts"),
    [("config.asgi", "3s 30s 1min"), ("config.celery", "3s 30min 5min")],
)
def test_long_running_process_has_database_timeouts(
    run_python, module, expected_timeouts
):
    result = run_python("-c", f"import {module}{PRINT_TIMEOUTS}")

    assert result.stdout == f"{expected_timeouts}\n", result.stderr


def test_allowed_hosts_without_a_proxy_count_stops_start_up(run_python):
    result = run_python("-c", "import config.asgi", ALLOWED_HOSTS="api.example.com")

    assert "Set the PROXY_COUNT environment variable" in result.stderr


def test_guide_describes_every_variable():
    paths = (settings.SERVER_DIRECTORY / "config" / "settings").glob("*.py")
    source = "".join(path.read_text() for path in paths)
    names = set(re.findall(r'env\.\w+\(\s*"(\w+)"', source)) - {"PROCESS_TYPE"}

    assert "SECRET_KEY" in names
    assert [name for name in names if f"`{name}`" not in GUIDE_PATH.read_text()] == []


@pytest.mark.parametrize("path", ["/dev/scheduler", "/dev/gateway/timeouts"])
def test_development_route_does_not_exist(client, path):
    assert get_error(client.post(path)) == (404, "not_found")


@pytest.mark.django_db(transaction=True)
def test_development_logins_do_not_exist(client):
    accounts_path = settings.SERVER_DIRECTORY.parent / "dev" / "accounts.json"
    accounts = json.loads(accounts_path.read_text())

    errors = {get_error(client.post("/auth/signin", account)) for account in accounts}

    assert errors == {(401, "wrong_credentials")}


@pytest.mark.django_db(transaction=True)
def test_no_gateway_is_configured_by_default(client):
    response = client.sign_up().post("/cards/setup")

    assert get_error(response) == (503, "gateway_not_configured")
