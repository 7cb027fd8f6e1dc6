"""Creates and drops databases on the PostgreSQL server at DATABASE_URL."""

import psycopg
from django.core.management import CommandError
from django.db import connection
from psycopg.sql import SQL, Identifier


def connect_to_server() -> psycopg.Connection:
    """Connect to the `postgres` database, since the project's may not exist yet."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(
            f"Start PostgreSQL, or set DATABASE_URL in .env ({reason})"
        ) from error


def list_databases(server: psycopg.Connection) -> list[str]:
    return [name for (name,) in server.execute("SELECT datname FROM pg_database")]


def create_database(
    server: psycopg.Connection, name: str, template_name: str = "template0"
) -> None:
    statement = SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
    try:
        server.execute(statement.format(Identifier(name), Identifier(template_name)))
    except psycopg.errors.InsufficientPrivilege as error:
        raise CommandError(
            f"Grant CREATEDB to the role in DATABASE_URL, so that it can create {name}."
        ) from error


def drop_database(server: psycopg.Connection, name: str) -> None:
    statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    server.execute(statement.format(Identifier(name)))


def switch_database(name: str) -> None:
    """Point Django's connections at database `name`, as its test runner does."""
    connection.close()
    connection.settings_dict["NAME"] = name
