from django.utils.translation import gettext as _

from apps.common.errors import InvalidFieldError


def require_text(field: str, text: str) -> None:
    if not text.strip():
        raise InvalidFieldError(field, _("Add a short explanation."))
