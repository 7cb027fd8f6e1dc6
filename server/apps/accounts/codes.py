"""The codes that invites, password resets and verification send by e-mail."""

from typing import Any

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac
from django.utils.translation import gettext as _

from apps.common.errors import InvalidFieldError

# Excludes 0, 1, I, L and O, which are easy to misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_LENGTH = 5


def generate_code() -> str:
    """Return a code such as `7KQ2M-XH9TB`, which holds 49 random bits."""
    return "-".join(get_random_string(GROUP_LENGTH, CODE_ALPHABET) for _ in range(2))


def derive_code(seed: str) -> str:
    """Return the code for `seed`, which is unpredictable without the secret key."""
    number = int(salted_hmac("derived_code", seed, algorithm="sha256").hexdigest(), 16)
    characters = ""
    for _position in range(2 * GROUP_LENGTH):
        number, index = divmod(number, len(CODE_ALPHABET))
        characters += CODE_ALPHABET[index]
    return f"{characters[:GROUP_LENGTH]}-{characters[GROUP_LENGTH:]}"


def hash_code(code: str) -> str:
    """Return the stored form of `code`, ignoring case, spaces and dashes."""
    compact_code = "".join(filter(str.isalnum, code)).upper()
    return salted_hmac("code", compact_code, algorithm="sha256").hexdigest()


def require_valid_code(stored_codes: QuerySet[Any], code: str) -> None:
    """Raise a field error unless `code` matches an unexpired row of `stored_codes`."""
    stored_code = stored_codes.filter(code_hash=hash_code(code)).first()
    if stored_code is None:
        message = _(
            "That code isn't right. Check our latest e-mail, or get a new code."
        )
        raise InvalidFieldError("code", message, code="wrong_code")
    if stored_code.expires_at <= timezone.now():
        message = _("That code has expired. Get a new code.")
        raise InvalidFieldError("code", message, code="expired_code")
