import secrets

import pytest

from apps.common.tests.processes import (
    build_environment,
    create_api_server,
    create_redis,
)
from tests.stack.clients import Client
from tests.stack.release import copy_release


@pytest.fixture(scope="package")
def release_directory(tmp_path_factory):
    return copy_release(tmp_path_factory.mktemp("release"))


@pytest.fixture(scope="package")
def environment(django_db_setup):
    with create_redis() as redis:
        yield build_environment(redis) | {"SECRET_KEY": secrets.token_hex(32)}


@pytest.fixture(scope="package")
def api_server(environment, release_directory):
    with create_api_server(environment, cwd=release_directory) as service:
        yield service


@pytest.fixture
def client(api_server):
    return Client(f"http://{api_server.address}")
