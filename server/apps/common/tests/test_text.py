import pytest

from apps.common.text import normalize_text


@pytest.mark.parametrize(
    ("typed_text", "plain_text"),
    [
        ("Sal\u2019s", "Sal's"),
        ("Sal\xb4s", "Sal's"),
        ("Sals", "Sal's"),
        ("36\u201d range", '36" range'),
        ("\xabFrío\xbb", "frio"),
        ("walk\u2011in", "walk-in"),
        ("warm\u2014again\u2026", "warm--again..."),
        ("\u200eDish\xadwasher\xa02", "Dishwasher 2"),
    ],
)
def test_typographic_punctuation_matches_plain_text(typed_text, plain_text):
    assert normalize_text(typed_text) == normalize_text(plain_text)
