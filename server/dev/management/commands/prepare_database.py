from argparse import ArgumentParser, BooleanOptionalAction
from typing import Any

from django.core.management import BaseCommand, call_command
from django.db import connection

from dev.databases import connect_to_server, create_database, list_databases


class Command(BaseCommand):
    help = "Create the database at DATABASE_URL if it is missing, migrate and seed it."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--seed", action=BooleanOptionalAction, default=True)

    def handle(self, *args: Any, seed: bool, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        with connect_to_server() as server:
            if database_name not in list_databases(server):
                create_database(server, database_name)
        self.stdout.write(f"Preparing the database {database_name}...")
        call_command("migrate", verbosity=0)
        if seed:
            call_command("seed")
