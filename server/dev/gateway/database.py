"""The fake provider's own database.

It is an SQLite file, so that, like a real provider's records, it is shared by all
server processes and unaffected by their restarts and rollbacks.
"""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from django.conf import settings

SCHEMA = """
PRAGMA synchronous = OFF;
CREATE TABLE IF NOT EXISTS cards (
    id TEXT PRIMARY KEY,
    organisation_id TEXT,
    brand TEXT,
    last4 TEXT,
    expiry_month INTEGER,
    expiry_year INTEGER,
    UNIQUE (organisation_id, brand, last4, expiry_month, expiry_year)
);
CREATE TABLE IF NOT EXISTS charges (
    idempotency_key TEXT PRIMARY KEY,
    reference TEXT,
    invoice_id TEXT,
    payee_id TEXT,
    amount TEXT,
    currency TEXT,
    decline_reason TEXT
);
CREATE TABLE IF NOT EXISTS timeouts (invoice_id TEXT PRIMARY KEY, phase TEXT);
"""


def get_database_path() -> Path:
    return settings.DATA_DIRECTORY / "gateway.sqlite3"


@contextmanager
def open_transaction() -> Iterator[sqlite3.Connection]:
    settings.DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
    with closing(sqlite3.connect(get_database_path(), timeout=30)) as connection:
        connection.row_factory = sqlite3.Row
        connection.executescript(SCHEMA)
        with connection:
            connection.execute("BEGIN IMMEDIATE")
            yield connection
