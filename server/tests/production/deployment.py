"""Follows docs/deployment.md, by running the code blocks of its sections."""

import os
import re
import secrets
import shlex
import subprocess

from django.conf import settings

from apps.common.tests.processes import (
    HOST,
    Service,
    create_redis,
    find_free_port,
    get_inherited_variables,
)
from tests.stack.clients import Client, tls_context
from tests.stack.release import copy_release
from tests.stack.services import MailServer, SeaweedFS, require_program, run_postgresql

GUIDE_PATH = settings.SERVER_DIRECTORY.parent / "docs" / "deployment.md"
NGINX_TEMPLATE = """
daemon off;
master_process off;
# Has an effect only when the tests run as root.
user root;
pid nginx.pid;
events {}
http {
    access_log off;
    client_body_temp_path nginx-temp;
    fastcgi_temp_path nginx-temp;
    proxy_temp_path nginx-temp;
    scgi_temp_path nginx-temp;
    uwsgi_temp_path nginx-temp;
    %s
}
"""


def read_code_blocks(heading, language="sh"):
    section = GUIDE_PATH.read_text().split(f"\n## {heading}\n")[1].split("\n## ")[0]
    return re.findall(rf"```{language}\n(.*?)```", section, re.DOTALL)


class Deployment:
    def __init__(self, exit_stack, directory):
        require_program("nginx")
        self.start_service = exit_stack.enter_context
        self.storage = self.start_service(SeaweedFS(directory))
        self.postgresql = self.start_service(run_postgresql())
        self.mail_server = self.start_service(MailServer(directory / "mail"))
        self.redis = self.start_service(create_redis())
        self.directory = copy_release(directory / "server")
        self.api_port = find_free_port()
        self.environment = self._build_environment()

        self._install_packages()
        self.run_section("Create the database", input="password\npassword\n")
        self.run_section("Prepare the database")
        self.processes = self._start_processes()
        self.proxy = self._start_proxy()

    def create_client(self):
        return Client(f"https://{self.proxy.address}")

    def run_section(self, heading, block_index=0, **options):
        return subprocess.check_output(
            ["sh", "-e", "-c", read_code_blocks(heading)[block_index]],
            cwd=self.directory,
            text=True,
            # Without a terminal, a password prompt reads standard input.
            start_new_session=True,
            **{"env": self.environment, **options},
        )

    def restore_database(self):
        for process in self.processes:
            process.stop()
        drop_command = ["dropdb", "--force", "pilotlight"]
        subprocess.run(drop_command, env=self.environment, check=True)
        self.run_section("Restore", 0)
        self.environment["DATABASE_URL"] += "_restored"
        self.run_section("Restore", 1)
        for process in self.processes:
            process.start()

    def _build_environment(self):
        database = f"{self.postgresql.address}/pilotlight"
        return {
            **get_inherited_variables(),
            **self.storage.variables,
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": f"postgres://pilotlight:password@{database}",
            "EMAIL_URL": self.mail_server.url,
            "PROXY_COUNT": "1",
            "REDIS_URL": f"redis://{self.redis.address}",
            "SECRET_KEY": secrets.token_hex(32),
            "UVICORN_PORT": str(self.api_port),
            # The superuser of the test's own cluster.
            "PGHOST": HOST,
            "PGPORT": str(self.postgresql.port),
            "PGUSER": "postgres",
        }

    def _install_packages(self):
        # Keeps the shell's package index settings, but not its active environment.
        environment = {**os.environ}
        environment.pop("VIRTUAL_ENV", None)
        environment.pop("CONDA_PREFIX", None)
        self.run_section("Install", env=environment)

    def _start_processes(self):
        return [
            self.start_service(
                Service(
                    shlex.split(command),
                    port=self.api_port if "uvicorn" in command else None,
                    cwd=self.directory,
                    env=self.environment,
                )
            )
            for command in read_code_blocks("Start the processes")[0].splitlines()
        ]

    def _start_proxy(self):
        port = find_free_port()
        self._create_certificate()
        server_block = (
            read_code_blocks("Add the proxy", "nginx")[0]
            .replace("listen 443", f"listen {HOST}:{port}")
            .replace(":8000", f":{self.api_port}")
            .replace("/etc/ssl/pilotlight", str(self.directory))
        )
        (self.directory / "nginx.conf").write_text(NGINX_TEMPLATE % server_block)
        command = ["nginx", "-p", self.directory, "-c", "nginx.conf", "-e", "stderr"]
        return self.start_service(Service(command, port=port))

    def _create_certificate(self):
        command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes"]
        command += ["-subj", f"/CN={HOST}", "-addext", f"subjectAltName=IP:{HOST}"]
        command += ["-keyout", "key.pem", "-out", "certificate.pem"]
        subprocess.run(command, cwd=self.directory, check=True)
        tls_context.load_verify_locations(self.directory / "certificate.pem")
