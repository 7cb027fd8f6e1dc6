import tomllib
from decimal import Decimal
from pathlib import Path
from typing import Any

TABLE_DIRECTORY = Path(__file__).parent / "data"


def read_table(pattern: str, name: str) -> list[dict[str, Any]]:
    """Return the `[[name]]` entries of the data files that match `pattern`."""
    return [
        entry
        for path in sorted(TABLE_DIRECTORY.glob(pattern))
        for entry in tomllib.loads(path.read_text("utf-8"), parse_float=Decimal)[name]
    ]
