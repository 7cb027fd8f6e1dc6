import subprocess
import sys
from contextlib import ExitStack

import pytest
from django.conf import settings

from apps.common.tests.processes import (
    Service,
    build_environment,
    create_api_server,
    create_redis,
    create_worker,
    wait_until,
)
from tests.stack.clients import Client
from tests.stack.services import MailServer, run_postgresql


class Stack:
    """The production processes. A test that stops one starts it again."""

    def __init__(self, exit_stack):
        start = exit_stack.enter_context
        directory = settings.DATA_DIRECTORY
        self.postgresql = start(run_postgresql())
        self.redis = start(create_redis())
        self.mail_server = start(MailServer(directory / "mail"))
        self.environment = build_environment(self.redis, self.postgresql.url) | {
            "DATA_DIRECTORY": str(directory),
            "DJANGO_SETTINGS_MODULE": "tests.faults.settings",
            "EMAIL_URL": self.mail_server.url,
            "PROXY_COUNT": "1",
        }
        self.run_command("migrate")
        beat_command = [sys.executable, "-m", "celery", "--app=config", "beat"]
        beat_command += ["--schedule", directory / "beat-schedule"]
        self.beat = start(Service(beat_command, env=self.environment))
        self.worker = start(create_worker(self.environment))
        self.api_server = start(create_api_server(self.environment))

    def run_command(self, *arguments, **variables):
        return subprocess.check_output(
            [sys.executable, "manage.py", *arguments],
            cwd=settings.SERVER_DIRECTORY,
            env=self.environment | variables,
            text=True,
        )

    def create_client(self, api_server=None):
        return Client(f"http://{(api_server or self.api_server).address}")

    def move_acceptance_deadline_to_now(self, job_id):
        for table, column in (("jobs_assignment", "job_id"), ("jobs_job", "id")):
            self.postgresql.run_query(
                f"UPDATE {table} SET acceptance_deadline = now()"
                f" WHERE {column} = %s RETURNING id",
                job_id,
            )

    def wait_for_emails(self, recipient):
        """Wait until the queue is empty, and return the e-mails to `recipient`."""
        query = "SELECT id FROM mail_queuedemail WHERE recipient = %s"
        wait_until(lambda: not self.postgresql.run_query(query, recipient))
        return self.mail_server.list_texts(recipient)


@pytest.fixture(scope="package")
def stack():
    with ExitStack() as exit_stack:
        yield Stack(exit_stack)


@pytest.fixture(scope="package")
def coordinator(stack):
    client = stack.create_client()
    code = stack.run_command("invite_coordinator", client.email).split()[-1]
    return client.accept_invite(code)


@pytest.fixture
def approver(stack):
    client = stack.create_client().sign_up()
    stack.postgresql.run_query(
        "UPDATE accounts_user SET is_email_verified = true"
        " WHERE email = %s RETURNING id",
        client.email,
    )
    return client


@pytest.fixture(
    params=[Service.simulate_crash, Service.simulate_hang], ids=["crash", "hang"]
)
def simulate_outage(request):
    return request.param
