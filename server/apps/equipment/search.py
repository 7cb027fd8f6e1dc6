"""Searches equipment by its own fields, and its category's and location's names."""

from django.conf import settings
from django.db.models import Func, Q, TextField, Value
from django.db.models.fields.json import KeyTextTransform
from django.db.models.functions import Lower
from django.db.models.lookups import Contains

from apps.common.text import normalize_text

# Combining accents, and the quotation marks that `normalize_text` removes.
_IGNORED_CHARACTERS = r"[\u0300-\u036f'\"`«»\u02b9-\u02bd\u2018-\u201f\u2032\u2033]"
_DASHES = r"[-\u2010-\u2015\u2212]+"


def build_equipment_search(search: str) -> Q:
    """Match the equipment whose text contains every word of `search`."""
    text = _build_search_text()
    return Q(*(Contains(text, word) for word in normalize_text(search).split()))


def _build_search_text() -> Func:
    """Return the searched columns as one text, in the form of `normalize_text`."""
    columns = ("label", "area", "make", "model", "serial", "location__name")
    names = (
        KeyTextTransform(code, "category__names") for code, _ in settings.LANGUAGES
    )
    text = Func(
        Value(" "), *columns, *names, function="concat_ws", output_field=TextField()
    )
    decomposed = Func(text, template="normalize(%(expressions)s, NFKD)")
    unaccented = _replace_matches(decomposed, _IGNORED_CHARACTERS, "")
    return Lower(_replace_matches(unaccented, _DASHES, "-"))


def _replace_matches(text: Func, pattern: str, replacement: str) -> Func:
    arguments = map(Value, (pattern, replacement, "g"))
    return Func(text, *arguments, function="regexp_replace", output_field=TextField())
