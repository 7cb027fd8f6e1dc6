"""Django's PostgreSQL backend, with a pool that recovers immediately from a restart.

With CONN_HEALTH_CHECKS instead, the pool sleeps 1, 2, 4... seconds between one dead
connection and the next, so requests still time out after PostgreSQL is back. Its check
also has no timeout, so it never returns while PostgreSQL hangs.
"""

import select
from typing import Any

from django.db.backends.postgresql import base
from psycopg import Connection, OperationalError
from psycopg.pq import ExecStatus
from psycopg_pool import ConnectionPool

CHECK_TIMEOUT_MS = 3000


class DatabaseWrapper(base.DatabaseWrapper):
    pool: ConnectionPool

    def get_new_connection(self, conn_params: dict[str, Any]) -> Connection:
        connection = super().get_new_connection(conn_params)
        if _is_responsive(connection):
            return connection
        connection.pgconn.finish()
        self.pool.drain()
        self.pool.putconn(connection)
        return super().get_new_connection(conn_params)


def _is_responsive(connection: Connection) -> bool:
    """Send an empty query on `connection`, and wait CHECK_TIMEOUT_MS for its result."""
    poller = select.poll()
    try:
        connection.pgconn.send_query(b"")
        poller.register(connection, select.POLLIN)
        if not poller.poll(CHECK_TIMEOUT_MS):
            return False
        results = iter(connection.pgconn.get_result, None)
        return [result.status for result in results] == [ExecStatus.EMPTY_QUERY]
    except OperationalError:
        return False
