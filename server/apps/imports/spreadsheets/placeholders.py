"""Recognizes what people type in a cell that has no value."""

import re

from apps.imports.spreadsheets.columns import normalize_name

PLACEHOLDER_WORDS = (
    "N/A, N/D, N/K, S/N, none, null, nil, NaN, blank, TBD, TBA, TBC, unknown, unk, "
    "missing, pending, unreadable, illegible, unavailable, not available, "
    "not applicable, not known, not found, not legible, not readable, not visible, "
    "can't read, worn off, no plate, no tag, no label, no serial, no serial number, "
    "desconocido, desconocida, ilegible, ninguno, ninguna, pendiente, no aplica, "
    "no disponible, no legible, no visible, no se lee, no tiene, sin dato, sin datos, "
    "sin placa, sin número, sin serie, sin número de serie"
)
PLACEHOLDER_KEYS = {normalize_name(word) for word in PLACEHOLDER_WORDS.split(",")}
PLACEHOLDER_PUNCTUATION = re.compile(r"[-–—_.?¿*/\s]*")


def is_placeholder(text: str) -> bool:
    is_punctuation = PLACEHOLDER_PUNCTUATION.fullmatch(text) is not None
    return is_punctuation or normalize_name(text) in PLACEHOLDER_KEYS
