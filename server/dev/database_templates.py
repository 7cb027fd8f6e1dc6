"""Prepared databases that each test run copies, so that few runs migrate or seed."""

import hashlib
import shutil

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from django.utils import timezone

from apps.common.roles import Role
from dev.databases import (
    connect_to_server,
    create_database,
    drop_database,
    list_databases,
    switch_database,
)
from dev.seed.users import LOGINS_PATH, create_user

# Holds a copy of DATA_DIRECTORY for each template.
TEMPLATES_DIRECTORY = settings.SERVER_DIRECTORY / ".data" / "templates"


def copy_template(database_name: str, *, is_seeded: bool) -> None:
    """Create `database_name` and fill DATA_DIRECTORY from a current template."""
    prefix = f"pilotlight_template_{'seeded' if is_seeded else 'empty'}_"
    template_name = prefix + _compute_digest(is_seeded=is_seeded)
    template_directory = TEMPLATES_DIRECTORY / template_name

    with connect_to_server() as server:
        # Concurrent runs wait here for the one that builds the template.
        server.execute("SELECT pg_advisory_lock(hashtext(%s))", [prefix])
        is_built = template_name in list_databases(server)
        if not (is_built and template_directory.exists()):
            _drop_templates(server, prefix)
            create_database(server, template_name)
            _fill_template(template_name, is_seeded=is_seeded)
            shutil.copytree(settings.DATA_DIRECTORY, template_directory)
        create_database(server, database_name, template_name)
        shutil.copytree(template_directory, settings.DATA_DIRECTORY, dirs_exist_ok=True)


def _compute_digest(*, is_seeded: bool) -> str:
    digest = hashlib.sha256(LOGINS_PATH.read_bytes())
    # Another clone's template has its files in that clone.
    digest.update(bytes(TEMPLATES_DIRECTORY))
    patterns = ["apps/*/migrations/*"]
    if is_seeded:
        patterns += ["dev/seed/**/*", "dev/management/commands/seed.py"]
        # Seeded deadlines and visits are relative to the time of seeding.
        digest.update(timezone.now().isoformat(timespec="hours").encode())
    for pattern in patterns:
        for path in sorted(settings.SERVER_DIRECTORY.glob(pattern)):
            if path.is_file() and path.suffix != ".pyc":
                digest.update(path.read_bytes())
    return digest.hexdigest()[:16]


def _drop_templates(server: psycopg.Connection, prefix: str) -> None:
    for name in list_databases(server):
        if name.startswith(prefix):
            drop_database(server, name)
    for directory in TEMPLATES_DIRECTORY.glob(f"{prefix}*"):
        shutil.rmtree(directory)


def _fill_template(template_name: str, *, is_seeded: bool) -> None:
    switch_database(template_name)
    call_command("migrate", verbosity=0)
    if is_seeded:
        call_command("seed")
    else:
        # The one account that tests cannot create through the API.
        create_user(role=Role.COORDINATOR, name="Priya Shah")
    # PostgreSQL copies only a database that has no connection.
    connection.close()
