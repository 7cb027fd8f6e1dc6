import pytest

from apps.accounts.tests.calls import get_error
from apps.accounts.tests.clients import create_client


def post_json(text):
    return create_client().post("/auth/refresh", text, content_type="application/json")


@pytest.mark.parametrize("value", ["0", "[]", "{}"])
def test_json_with_too_many_values_is_rejected(value):
    response = post_json(f"[{','.join([value] * 60_000)}]")

    assert get_error(response) == (413, "body_too_large")


def test_deeply_nested_json_is_rejected():
    assert get_error(post_json("[" * 20_000 + "]" * 20_000)) == (400, "parse_error")
