from functools import cache
from importlib.resources import files


def list_zip_timezone_codes(zip_code: str, *, state: str) -> list[str]:
    """Return the zones in which `zip_code` may lie, the most populous first.

    The list is empty for a `zip_code` that is unknown, or outside a two-letter `state`.
    """
    for range_state, first_zip_code, last_zip_code, *codes in _read_zip_ranges():
        is_in_state = len(state) != 2 or state.upper() == range_state
        if is_in_state and first_zip_code <= zip_code <= last_zip_code:
            return codes
    return []


@cache
def _read_zip_ranges() -> list[list[str]]:
    table = files(__package__).joinpath("zip_ranges.tsv").read_text("utf-8")
    return [line.split("\t") for line in table.splitlines() if not line.startswith("#")]
