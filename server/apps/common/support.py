from django.conf import settings


def add_support_phone(sentence: str) -> str:
    """Return `sentence` with SUPPORT_PHONE, if it is set, before the final period."""
    phone = settings.SUPPORT_PHONE
    return f"{sentence.removesuffix('.')}: {phone}." if phone else sentence
