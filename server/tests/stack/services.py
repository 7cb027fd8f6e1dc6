"""The services that production depends on, each private to one test run."""

import getpass
import mailbox
import os
import shutil
import signal
import subprocess
import sys
import tempfile
from contextlib import contextmanager, suppress
from pathlib import Path

import boto3
import psycopg
import pytest
from botocore.config import Config

from apps.common.exception_handler import STORAGE_ERRORS
from apps.common.tests.processes import (
    HOST,
    Service,
    find_free_port,
    get_inherited_variables,
)

BUCKET_NAME = "pilotlight"


def require_program(name):
    if shutil.which(name) is None:
        pytest.skip(f"{name} is not on PATH")


def find_postgresql_program(name):
    """Return the path of the program `name`, which Debian installs outside PATH."""
    return shutil.which(name) or max(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))


class PostgreSQL(Service):
    def __init__(self, data_directory, user):
        port = find_free_port()
        command = [find_postgresql_program("postgres"), "-D", data_directory]
        command += ["-h", HOST, "-p", port, "-k", ""]
        # SIGQUIT skips the checkpoint, so the next start runs crash recovery.
        super().__init__(
            command, port=port, stop_signal=signal.SIGQUIT, user=user, cwd="/"
        )
        self.url = f"postgres://postgres@{self.address}/postgres"

    def is_ready(self):
        return psycopg.pq.PGconn.ping(self.url.encode()) == psycopg.pq.Ping.OK

    @contextmanager
    def simulate_hang(self):
        """Also suspend the backends, each of which has its own process group."""
        rows = self.run_query("SELECT pid FROM pg_stat_activity")

        def signal_backends(signal_number):
            for (pid,) in rows:
                with suppress(ProcessLookupError):
                    os.kill(pid, signal_number)

        with super().simulate_hang():
            signal_backends(signal.SIGSTOP)
            try:
                yield
            finally:
                signal_backends(signal.SIGCONT)

    @contextmanager
    def lock_job(self, job_id):
        with psycopg.connect(self.url) as connection:
            connection.execute(
                "SELECT FROM jobs_job WHERE id = %s FOR UPDATE", [job_id]
            )
            yield

    def run_query(self, query, *parameters):
        with psycopg.connect(self.url) as connection:
            return connection.execute(query, parameters).fetchall()


@contextmanager
def run_postgresql():
    """Yield a new, empty cluster."""
    # PostgreSQL cannot run as root, and `nobody` can't access pytest's tmp_path.
    user = "nobody" if os.geteuid() == 0 else getpass.getuser()
    with tempfile.TemporaryDirectory() as directory:
        shutil.chown(directory, user)
        command = [find_postgresql_program("initdb"), directory, "--username=postgres"]
        command += ["--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        subprocess.run(command, user=user, cwd="/", check=True)
        with PostgreSQL(directory, user) as postgresql:
            yield postgresql


class MailServer(Service):
    def __init__(self, mail_directory):
        port = find_free_port()
        command = [sys.executable, "-m", "aiosmtpd", "--nosetuid"]
        command += ["--listen", f"{HOST}:{port}"]
        command += ["--class", "aiosmtpd.handlers.Mailbox", mail_directory]
        super().__init__(command, port=port)
        self.mail_directory = mail_directory
        self.url = f"smtp://{self.address}"

    def list_texts(self, recipient):
        """Return the plain text of each e-mail that `recipient` has received."""
        return [
            message.get_payload(0).get_payload(decode=True).decode()
            for message in mailbox.Maildir(self.mail_directory)
            if message["To"] == recipient
        ]


class SeaweedFS(Service):
    """An S3-compatible server with one private bucket."""

    def __init__(self, data_directory):
        require_program("weed")
        port = find_free_port()
        self.variables = {
            "S3_BUCKET": BUCKET_NAME,
            "AWS_ENDPOINT_URL": f"http://{HOST}:{port}",
            "AWS_DEFAULT_REGION": "us-east-1",
            "AWS_ACCESS_KEY_ID": "test-access-key",
            "AWS_SECRET_ACCESS_KEY": "test-secret-key",
            "AWS_EC2_METADATA_DISABLED": "true",
        }
        command = ["weed", "server", f"-dir={data_directory}", f"-ip={HOST}", "-s3"]
        command += [f"-ip.bind={HOST}", f"-s3.port={port}", "-s3.port.iceberg=0"]
        command += ["-master.telemetry=false", "-master.peers=none"]
        command += ["-master.volumeSizeLimitMB=64", "-volume.max=50"]
        command += ["-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"]
        command += [f"-s3.port.grpc={find_free_port()}"]
        for component in ("master", "volume", "filer"):
            command += [f"-{component}.port={find_free_port()}"]
            command += [f"-{component}.port.grpc={find_free_port()}"]
        environment = get_inherited_variables() | self.variables
        super().__init__(command, port=port, env=environment, cwd=data_directory)
        self.client = boto3.client(
            "s3",
            endpoint_url=self.variables["AWS_ENDPOINT_URL"],
            region_name=self.variables["AWS_DEFAULT_REGION"],
            aws_access_key_id=self.variables["AWS_ACCESS_KEY_ID"],
            aws_secret_access_key=self.variables["AWS_SECRET_ACCESS_KEY"],
            config=Config(proxies={}, retries={"total_max_attempts": 1}),
        )

    def is_ready(self):
        """The port opens several seconds before a write can succeed."""
        try:
            if not self.client.list_buckets()["Buckets"]:
                self.client.create_bucket(Bucket=BUCKET_NAME)
            self.client.put_object(Bucket=BUCKET_NAME, Key="probe", Body=b"probe")
        except STORAGE_ERRORS:
            return False
        return True

    def list_keys(self):
        listing = self.client.list_objects_v2(Bucket=BUCKET_NAME)
        return [item["Key"] for item in listing["Contents"]]
