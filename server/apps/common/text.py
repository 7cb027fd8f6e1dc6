import re
import unicodedata

# Apostrophes, quotation marks and primes, and the accents that are typed for them.
_QUOTES = re.compile(r"['\"`\xab\xb4\xbb\u02b9-\u02bd\u2018-\u201f\u2032\u2033]")
_DASHES = re.compile(r"[-\u2010-\u2015\u2212]+")


def normalize_text(text: str) -> str:
    """Return `text` without case, accents, quotes or extra spaces, for matching.

    Every dash becomes a hyphen. The results are stored, so a change needs a migration.
    """
    decomposed = unicodedata.normalize("NFKD", _QUOTES.sub("", text))
    # Category Cf is invisible: soft hyphens, zero-width spaces and direction marks.
    unaccented = "".join(
        character
        for character in decomposed
        if not unicodedata.combining(character)
        and unicodedata.category(character) != "Cf"
    )
    return " ".join(_DASHES.sub("-", unaccented).casefold().split())
