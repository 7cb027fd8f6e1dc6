"""Django writes a large body to a temporary file before any of its handlers apply."""

import logging
from typing import Any

from apps.common.disk import is_disk_full
from apps.common.exception_handler import build_storage_error
from config.middleware.errors import send_error

logger = logging.getLogger(__name__)


class FullDiskMiddleware:
    def __init__(self, inner: Any) -> None:
        self.inner = inner

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await self.inner(scope, receive, send)
        except OSError as error:
            if not is_disk_full(error):
                raise
            logger.exception("The temporary directory is full")
            await send_error(scope, send, build_storage_error)
