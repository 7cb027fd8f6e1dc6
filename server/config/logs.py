"""Production logs: a JSON object on each line, with no secret or personal data."""

import json
import logging
import re
import traceback
from collections.abc import Iterator
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

from botocore.exceptions import BotoCoreError, ClientError
from psycopg import OperationalError

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

EXTRA_FIELDS = ("status_code", "duration_ms")
MAX_MESSAGE_LENGTH = 2000
MAX_CAUSE_COUNT = 10

# The text of these errors describes a connection. That of any other can quote a
# row or a request, so only its type and stack are logged.
CONNECTION_ERRORS = (BotoCoreError, ClientError, ConnectionError, OperationalError)

SENSITIVE_TEXT = re.compile(
    r"""
      (?<=://) [^\s/]+ (?=@)                # credentials in a URL
    | (?<=\?) \S+                           # query string
    | [\w.+'-]+ @ [\w-]+ (\.[\w-]+)+        # e-mail address
    | \b eyJ [\w-]+ \. [\w-]+ \. [\w-]*     # JSON Web Token
    """,
    re.VERBOSE,
)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "request_id": current_request_id.get(),
            "message": _redact_text(_remove_error_text(record.getMessage(), error)),
        }
        for name in EXTRA_FIELDS:
            if hasattr(record, name):
                entry[name] = getattr(record, name)
        if error is not None:
            entry["exceptions"] = [_describe_error(e) for e in _iterate_causes(error)]
        return json.dumps(entry)


class SocketAccessFilter(logging.Filter):
    """Drops uvicorn's WebSocket access lines, which hold the client's address."""

    def filter(self, record: logging.LogRecord) -> bool:
        return '"WebSocket ' not in str(record.msg)


def _redact_text(text: str) -> str:
    return SENSITIVE_TEXT.sub("[redacted]", text[:MAX_MESSAGE_LENGTH])


def _remove_error_text(message: str, error: BaseException | None) -> str:
    """Django and Celery repeat the text of `error` in their own `message`."""
    if error is None or not str(error):
        return message
    type_name = type(error).__name__
    return message.replace(repr(error), type_name).replace(str(error), type_name)


def _iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    for _ in range(MAX_CAUSE_COUNT):
        if error is None:
            return
        yield error
        error = error.__cause__ or error.__context__


def _describe_error(error: BaseException) -> dict[str, Any]:
    has_safe_text = isinstance(error, CONNECTION_ERRORS)
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "message": _redact_text(str(error)) if has_safe_text else None,
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
