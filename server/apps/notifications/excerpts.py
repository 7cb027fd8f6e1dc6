from django.utils.translation import gettext as _

from apps.common.translations import build_translations, translate_stored_text


def get_closure_reason() -> str:
    """Return the one cancellation reason that no user writes."""
    return _("The restaurant closed its Pilotlight account.")


def translate_excerpt(excerpt: str) -> str:
    return translate_stored_text(excerpt, [build_translations(get_closure_reason)])
