import sys
import threading
import uuid
from argparse import ArgumentParser
from datetime import timedelta
from typing import Any

import uvicorn
from django.conf import settings
from django.core.management import BaseCommand
from django.db import connection

from dev.database_templates import copy_template
from dev.databases import connect_to_server, drop_database, switch_database
from dev.release_dump import read_dump_time, restore_and_migrate
from dev.seed.clock import travel_to

# The dump's access tokens have expired by then, and its refresh tokens have not.
TIME_SINCE_DUMP = timedelta(hours=1)


class Command(BaseCommand):
    help = "Serve a temporary database until standard input closes, then drop it."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--port", type=int, required=True)
        parser.add_argument(
            "--dataset", choices=["empty", "seeded", "upgraded"], required=True
        )

    def handle(self, *args: Any, port: int, dataset: str, **options: Any) -> None:
        database_name = f"pilotlight_run_{uuid.uuid4().hex}"
        try:
            _load_dataset(database_name, dataset)
            _enable_connection_pool()
            _serve_until_input_closes(port)
        finally:
            with connect_to_server() as server:
                drop_database(server, database_name)


def _load_dataset(database_name: str, dataset: str) -> None:
    if dataset == "upgraded":
        travel_to(read_dump_time() + TIME_SINCE_DUMP).start()
        restore_and_migrate(database_name)
    else:
        copy_template(database_name, is_seeded=dataset == "seeded")
        switch_database(database_name)


def _enable_connection_pool() -> None:
    """Reuse connections as production does, instead of opening one per request."""
    connection.close()
    connection.settings_dict["OPTIONS"]["pool"] = {
        "min_size": 2,
        "max_size": sum(settings.MAX_CONCURRENT_REQUESTS.values()) + 1,
        # In seconds. A run's servers share PostgreSQL's `max_connections`.
        "max_idle": 5,
    }


def _serve_until_input_closes(port: int) -> None:
    """Serve on `port` until stdin closes, as it does on any exit of the runner."""
    server = uvicorn.Server(
        uvicorn.Config(
            "config.asgi:application",
            port=port,
            lifespan="off",
            log_level="warning",
            # A busy test process may reuse an idle connection after a long pause.
            timeout_keep_alive=600,
            timeout_graceful_shutdown=2,
        )
    )

    def stop_at_end_of_input() -> None:
        sys.stdin.read()
        server.should_exit = True

    threading.Thread(target=stop_at_end_of_input, daemon=True).start()
    server.run()
