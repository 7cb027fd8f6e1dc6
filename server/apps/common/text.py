import unicodedata


def normalize_text(text: str) -> str:
    """Return `text` without case, accents or repeated white space, for matching."""
    decomposed = unicodedata.normalize("NFKD", text)
    unaccented = "".join(
        character for character in decomposed if not unicodedata.combining(character)
    )
    return " ".join(unaccented.casefold().split())
