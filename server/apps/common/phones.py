"""Reads a phone number as people type and paste it, in any country's format."""

import re
import unicodedata

from django.utils.text import phone2numeric

PHONE = re.compile(
    r"""
    (?:[^\W\d]+[.:\s]+){0,2}  # A label, as in "Office phone: ".
    (?P<number>[+(\s]*\d(?:[\s()./-]*\d){6,14}\)?)
    (?:[\s,;(-]*(?:x|ext|extn|extensi[oó]n|anexo|int|interno|[#,;])[\s.:=#]*
       (?P<extension>\d{1,6})\)?)?
    (?:,?\s(?:-\s)?\(?[^\W\d]+\)?)?  # A note, as in " (mobile)".
    [.,;#]?
    """,
    re.IGNORECASE | re.VERBOSE,
)
VANITY_NUMBER = re.compile(
    r"(?:\+?1[ .-]?)?\(?\d{3}\)?[ .-]?(?=.*[A-Z]{3})(?:[A-Z\d][.-]?){6}[A-Z\d]", re.I
)
MAX_INPUT_LENGTH = 80


def normalize_phone(text: str) -> str | None:
    """Return the number in `text` with its own separators, and any " x12" extension.

    Return None unless `text` holds exactly one number of 7 to 15 digits.
    """
    if len(text) > MAX_INPUT_LENGTH:
        return None
    characters = map(_normalize_character, unicodedata.normalize("NFKC", text))
    text = " ".join("".join(characters).split())
    if VANITY_NUMBER.fullmatch(text):
        return phone2numeric(text)
    match = PHONE.fullmatch(text)
    if match is None:
        return None
    number, extension = match["number"].strip(), match["extension"]
    return f"{number} x{extension}" if extension else number


def _normalize_character(character: str) -> str:
    match unicodedata.category(character):
        # A number copied from a contact is wrapped in invisible direction marks.
        case "Cf":
            return ""
        case "Pd":
            return "-"
        case "Nd":
            return str(unicodedata.decimal(character))
    return character
