"""Restores the database and files that release 1.0.0 wrote, for the upgrade tests."""

import json
import shutil
from datetime import datetime
from typing import Any

from django.conf import settings
from django.core.management import call_command
from django.db import connection

from dev.databases import connect_to_server, create_database, switch_database

RELEASE_DIRECTORY = settings.SERVER_DIRECTORY / "tests" / "upgrade" / "release-1.0.0"


def read_manifest() -> dict[str, Any]:
    """Return the dump's credentials and IDs."""
    return json.loads((RELEASE_DIRECTORY / "manifest.json").read_bytes())


def read_dump_time() -> datetime:
    return datetime.fromisoformat(read_manifest()["recordedAt"])


def restore_and_migrate(database_name: str, *, extra_sql: str = "") -> None:
    """Create and connect to `database_name`, and copy the files to DATA_DIRECTORY.

    `extra_sql` runs on the released schema, before the migrations.
    """
    with connect_to_server() as server:
        create_database(server, database_name)
    switch_database(database_name)
    with connection.cursor() as cursor:
        cursor.execute(
            (RELEASE_DIRECTORY / "database.sql").read_text("utf-8") + extra_sql
        )
    # The dump clears the connection's search_path.
    connection.close()
    shutil.copytree(
        RELEASE_DIRECTORY / "data", settings.DATA_DIRECTORY, dirs_exist_ok=True
    )
    call_command("migrate", verbosity=0)
