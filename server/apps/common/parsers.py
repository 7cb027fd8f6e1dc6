from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

from apps.common.errors import BodyTooLargeError

# 1 MB of JSON can contain 340,000 objects, which take seconds and 100 MB to convert.
# The largest valid request has a few thousand values.
MAX_VALUE_COUNT = 50_000


class BoundedJSONParser(CamelCaseJSONParser):
    preserves_nulls = False

    def parse(
        self, stream: IO[bytes], media_type: str, parser_context: dict[str, Any]
    ) -> Any:
        content = stream.read()
        # Each nested value follows one of these characters.
        if sum(map(content.count, (b",", b"[", b"{"))) > MAX_VALUE_COUNT:
            raise BodyTooLargeError
        try:
            body = super().parse(BytesIO(content), media_type, parser_context)
            # In a PATCH, null clears a field.
            is_patch = parser_context["request"].method == "PATCH"
            return body if is_patch or self.preserves_nulls else _omit_nulls(body)
        except RecursionError as error:
            raise ParseError from error


class NullPreservingJSONParser(BoundedJSONParser):
    """For a POST or PUT with a field that is required but may be null."""

    preserves_nulls = True


def _omit_nulls(value: Any) -> Any:
    """Remove null fields from `value`, since many clients send null for absent ones."""
    if isinstance(value, dict):
        return {
            # In `expected_values`, null is a value that the user saw.
            key: item if key == "expected_values" else _omit_nulls(item)
            for key, item in value.items()
            if item is not None
        }
    if isinstance(value, list):
        return [_omit_nulls(item) for item in value]
    return value
