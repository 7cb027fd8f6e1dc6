"""Real services on loopback, for tests that need more than one process."""

import os
import signal
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager, suppress
from pathlib import Path
from urllib.parse import quote

from django.conf import settings
from django.db import connection

HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 120
# Other variables of the developer's shell could name a real bucket or provider.
INHERITED_VARIABLES = ("HOME", "LANG", "PATH", "TMPDIR")


class Service:
    """A process that runs during a `with` block, and can restart on the same port."""

    def __init__(self, command, *, port=None, stop_signal=signal.SIGKILL, **options):
        """`options` are passed to `subprocess.Popen`."""
        self.command = [str(argument) for argument in command]
        self.port = port
        self.address = f"{HOST}:{port}"
        self.stop_signal = stop_signal
        self.options = {"cwd": settings.SERVER_DIRECTORY, **options}

    def __enter__(self):
        self.log_file = tempfile.NamedTemporaryFile("ab")
        try:
            self.start()
        except BaseException:
            self.__exit__()
            raise
        return self

    def __exit__(self, *exception_info):
        self.stop()
        self.log_file.close()

    def start(self):
        self.process = subprocess.Popen(
            self.command,
            stdout=self.log_file,
            stderr=self.log_file,
            start_new_session=True,
            **self.options,
        )
        wait_until(lambda: not self.is_running() or self.is_ready())
        assert self.is_running(), f"{self.command} exited:\n{self.read_log()}"

    def stop(self):
        self._send_signal(self.stop_signal)
        self.process.wait()

    def restart(self):
        self.stop()
        self.start()

    def is_running(self):
        return self.process.poll() is None

    def is_ready(self):
        with socket.socket() as client:
            return self.port is None or client.connect_ex((HOST, self.port)) == 0

    def read_log(self):
        return Path(self.log_file.name).read_text()

    @contextmanager
    def simulate_crash(self):
        """Stop the process, and restart it when the block exits."""
        self.stop()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def simulate_hang(self):
        """Suspend the process until the block exits. Its port stays open."""
        self._send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._send_signal(signal.SIGCONT)

    def _send_signal(self, signal_number):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal_number)


def create_redis():
    port = find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", port, "--save", ""]
    return Service(command, port=port)


def create_api_server(environment, **options):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
    command += ["--host", HOST, "--port", port, "--no-proxy-headers"]
    return Service(command, port=port, env=environment, **options)


def create_worker(environment):
    command = [sys.executable, "-m", "celery", "--app=config", "--quiet", "worker"]
    command += ["--concurrency=2", "--without-gossip", "--without-mingle"]
    return Service(command, env=environment)


def build_environment(redis, database_url=None):
    """Return the production settings' variables for `redis` and `database_url`."""
    return {
        **get_inherited_variables(),
        "DATABASE_URL": database_url or _get_test_database_url(),
        "EMAIL_URL": "dummymail://",
        "REDIS_URL": f"redis://{redis.address}",
        "SECRET_KEY": settings.SECRET_KEY,
    }


def get_inherited_variables():
    return {name: os.environ[name] for name in os.environ.keys() & INHERITED_VARIABLES}


def find_free_port():
    with socket.create_server((HOST, 0)) as server:
        return server.getsockname()[1]


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(
                f"{get_result} stayed falsy for {WAIT_TIMEOUT_SECONDS} s"
            )
        time.sleep(0.1)
    return result


def _get_test_database_url():
    keys = ("USER", "PASSWORD", "HOST", "PORT", "NAME")
    database = {key: quote(str(connection.settings_dict[key]), safe="") for key in keys}
    return "postgres://{USER}:{PASSWORD}@{HOST}:{PORT}/{NAME}".format(**database)
