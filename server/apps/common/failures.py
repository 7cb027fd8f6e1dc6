import logging
from collections.abc import Iterator
from contextlib import contextmanager

logger = logging.getLogger(__name__)


@contextmanager
def isolate_failure(message: str, *args: object) -> Iterator[None]:
    """Log an exception with `message` and suppress it, so that a batch continues."""
    try:
        yield
    except Exception:
        logger.exception(message, *args)
