import gettext
from collections import defaultdict

import pytest
from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from babel.messages.pofile import read_po
from django.conf import settings

KEYWORDS = {
    **DEFAULT_KEYWORDS,
    "gettext_lazy": None,
    "gettext_noop": None,
    "ngettext_lazy": (1, 2),
    "pgettext_lazy": ((1, "c"), 2),
}
SOURCE_PATTERNS = [("**/tests/**", "ignore"), ("**.py", "python")]


def extract_message_ids(app_directory):
    """Return the compiled catalog key of each message in `app_directory`."""
    message_ids = set()
    for _, _, message, _, context in extract_from_dir(
        app_directory, SOURCE_PATTERNS, keywords=KEYWORDS
    ):
        prefix = f"{context}\x04" if context else ""
        is_plural = isinstance(message, tuple)
        message_ids.add((prefix + message[0], 0) if is_plural else prefix + message)
    return message_ids


def read_compiled_catalog(app_directory):
    translation = gettext.translation(
        "django", app_directory / "locale", ["es"], fallback=True
    )
    return getattr(translation, "_catalog", {})


def read_messages(po_path):
    with po_path.open("rb") as po_file:
        return [message for message in read_po(po_file) if message.id]


PO_PATHS = sorted(settings.SERVER_DIRECTORY.glob("apps/*/locale/es/*/django.po"))
APP_DIRECTORIES = sorted(
    path.parent for path in settings.SERVER_DIRECTORY.glob("apps/*/__init__.py")
)


@pytest.mark.parametrize("app_directory", APP_DIRECTORIES, ids=lambda path: path.name)
def test_every_message_has_a_spanish_translation(app_directory):
    catalog = read_compiled_catalog(app_directory)

    assert extract_message_ids(app_directory) - catalog.keys() == set()


@pytest.mark.parametrize("po_path", PO_PATHS, ids=lambda path: path.parents[3].name)
def test_compiled_catalog_is_current(po_path):
    messages = read_messages(po_path)

    texts = {message.string for message in messages if not message.pluralizable}

    assert texts <= set(read_compiled_catalog(po_path.parents[3]).values())


def test_apps_agree_on_each_message_since_django_merges_their_catalogs():
    texts_by_key = defaultdict(set)
    for po_path in PO_PATHS:
        for message in read_messages(po_path):
            texts_by_key[message.context, message.id].add(message.string)

    assert [texts for texts in texts_by_key.values() if len(texts) > 1] == []
