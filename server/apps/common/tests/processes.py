"""Real services on loopback, for tests that need more than one process."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from urllib.parse import quote

from django.conf import settings
from django.db import connection

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 90


@contextmanager
def run_redis():
    """Yield the URL of a new Redis server."""
    port = _find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    with run_process(command) as process:
        _wait_until_listening(process, port)
        yield f"redis://{HOST}:{port}"


@contextmanager
def run_api_server(redis_url):
    """Yield the `host:port` of a uvicorn process with the production settings."""
    port = _find_free_port()
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
    options = ["--host", HOST, "--port", str(port)]
    with run_process(command + options, build_environment(redis_url)) as process:
        _wait_until_listening(process, port)
        yield f"{HOST}:{port}"


@contextmanager
def run_process(command, environment=None):
    directory = settings.SERVER_DIRECTORY
    with subprocess.Popen(command, env=environment, cwd=directory) as process:
        try:
            yield process
        finally:
            process.terminate()


def build_environment(redis_url):
    """Return the variables that run the production settings on the test database."""
    keys = ("USER", "PASSWORD", "HOST", "PORT", "NAME")
    database = {key: quote(str(connection.settings_dict[key]), safe="") for key in keys}
    database_url = "postgres://{USER}:{PASSWORD}@{HOST}:{PORT}/{NAME}"
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "DATABASE_URL": database_url.format(**database),
        "EMAIL_URL": "dummymail://",
        "REDIS_URL": redis_url,
        "SECRET_KEY": settings.SECRET_KEY,
    }


def _find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def _wait_until_listening(process, port):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex((HOST, port)) == 0:
                return
        time.sleep(0.05)
    raise RuntimeError(f"{process.args} did not listen on port {port}")
