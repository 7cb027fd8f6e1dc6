"""Django's PostgreSQL backend, with a pool that recovers immediately from a restart.

With CONN_HEALTH_CHECKS instead, the pool sleeps 1, 2, 4... seconds between one dead
connection and the next, so requests still time out after PostgreSQL is back.
"""

from typing import Any

from django.db.backends.postgresql import base
from psycopg import Connection, OperationalError
from psycopg_pool import ConnectionPool


class DatabaseWrapper(base.DatabaseWrapper):
    pool: ConnectionPool

    def get_new_connection(self, conn_params: dict[str, Any]) -> Connection:
        connection = super().get_new_connection(conn_params)
        try:
            self.pool.check_connection(connection)
        except OperationalError:
            self.pool.drain()
            self.pool.putconn(connection)
            return super().get_new_connection(conn_params)
        return connection
