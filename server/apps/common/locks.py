from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection
from django.db.models import Model


@contextmanager
def try_advisory_lock(name: str) -> Iterator[bool]:
    """Yield whether the lock `name` was free. It needs no transaction.

    PostgreSQL releases the lock if the process crashes.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(hashtext(%s))", [name])
        (is_acquired,) = cursor.fetchone()
        try:
            yield is_acquired
        finally:
            if is_acquired:
                cursor.execute("SELECT pg_advisory_unlock(hashtext(%s))", [name])


def acquire_transaction_lock(name: str) -> None:
    """Wait for the advisory lock `name`, and hold it until the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [name])


def acquire_shared_row_lock(model: type[Model], row_id: UUID) -> None:
    """Block changes to a row until the transaction ends. The ORM has no FOR SHARE."""
    with connection.cursor() as cursor:
        cursor.execute(
            f"SELECT FROM {model._meta.db_table} WHERE id = %s FOR SHARE", [row_id]
        )
