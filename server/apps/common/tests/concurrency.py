"""Runs functions on separate connections, in a `django_db(transaction=True)` test.

Both helpers pause a function between its checks and its first write, so a missing lock
fails the test deterministically.
"""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Barrier, BrokenBarrierError

from django.db import connection

from apps.common.models import RateLimitCounter
from apps.common.tests.processes import wait_until

# How long a paused function waits for another, which may be blocked by its lock.
HOLD_TIMEOUT_SECONDS = 0.5


def run_concurrently(*functions):
    """Start `functions` together, and return their results in order."""
    start_barrier, write_barrier = Barrier(len(functions)), Barrier(len(functions))

    def wait_for_other_writes():
        with suppress(BrokenBarrierError):
            write_barrier.wait(HOLD_TIMEOUT_SECONDS)

    def run_function(function):
        connection.ensure_connection()
        start_barrier.wait()
        with _call_before_first_write(wait_for_other_writes):
            return _run_and_disconnect(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_interleaved(first, second):
    """Start `second` when `first` is about to write, and return both results.

    `first` continues once `second` has finished or is waiting for one of its locks.
    """
    futures = []
    with ThreadPoolExecutor(1) as executor:

        def start_second():
            futures.append(executor.submit(_run_and_disconnect, second))
            wait_until(lambda: futures[0].done() or _is_blocking_another_connection())

        with _call_before_first_write(start_second):
            first_result = first()
    return first_result, futures[0].result()


def _is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pid FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0


def _run_and_disconnect(function):
    try:
        return function()
    finally:
        connection.close()


def _call_before_first_write(callback):
    has_written = False

    def execute_query(execute, sql, params, many, context):
        nonlocal has_written
        is_write = sql.startswith(("INSERT", "UPDATE", "DELETE"))
        # A rate limit is counted before the action makes its checks.
        if is_write and not has_written and RateLimitCounter._meta.db_table not in sql:
            has_written = True
            callback()
        return execute(sql, params, many, context)

    return connection.execute_wrapper(execute_query)
