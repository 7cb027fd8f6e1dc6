"""The entry point of `npm run dev`: the real application and, in place of Celery
beat, a scheduler loop. They share a process because the channel layer is in memory.
"""

import asyncio
import logging
from typing import Any

from asgiref.sync import sync_to_async
from django.core.management import call_command
from django.db import connection

from config.asgi import application as api_application

SCHEDULER_INTERVAL_SECONDS = 60

logger = logging.getLogger(__name__)


async def handle_connection(scope: Any, receive: Any, send: Any) -> None:
    if scope["type"] != "lifespan":
        await api_application(scope, receive, send)
        return

    await receive()
    scheduler_task = asyncio.create_task(_run_scheduler_periodically())
    await send({"type": "lifespan.startup.complete"})
    await receive()
    scheduler_task.cancel()
    await send({"type": "lifespan.shutdown.complete"})


async def _run_scheduler_periodically() -> None:
    while True:
        await sync_to_async(_run_scheduler, thread_sensitive=False)()
        await asyncio.sleep(SCHEDULER_INTERVAL_SECONDS)


def _run_scheduler() -> None:
    try:
        call_command("run_scheduler", verbosity=0)
    except Exception:
        logger.exception("run_scheduler failed")
    finally:
        connection.close()


application = handle_connection
