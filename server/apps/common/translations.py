"""Translates a text that the server itself wrote and stored in one language."""

from collections.abc import Callable, Iterable, Mapping

from django.conf import settings
from django.utils import translation


def build_translations(get_text: Callable[[], str]) -> dict[str, str]:
    """Return the result of `get_text` in each language, keyed by language code."""
    translations = {}
    for language, _name in settings.LANGUAGES:
        with translation.override(language):
            translations[language] = get_text()
    return translations


def translate_stored_text(text: str, known_texts: Iterable[Mapping[str, str]]) -> str:
    """Return `text` in the active language if it is among `known_texts`, else as is."""
    for translations in known_texts:
        if text in translations.values():
            return translations[translation.get_language() or settings.LANGUAGE_CODE]
    return text
