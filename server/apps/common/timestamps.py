from datetime import UTC, datetime
from typing import Any

from psycopg.abc import Buffer
from psycopg.adapt import Loader


class TimestampLoader(Loader):
    """Replaces Django's loader, whose regular expression is 10% of a list's time."""

    # Django keeps a loader only if this equals the connection's time zone.
    timezone = UTC

    def load(self, data: Buffer) -> datetime:
        return datetime.fromisoformat(str(data, "ascii"))


def register_timestamp_loader(*, connection: Any, **kwargs: Any) -> None:
    connection.connection.adapters.register_loader("timestamptz", TimestampLoader)
