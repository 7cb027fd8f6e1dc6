from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

from apps.common.errors import BodyTooLargeError

# 1 MB of JSON can hold 340,000 objects, which take seconds and 100 MB to convert.
# The largest valid request has a few thousand values.
MAX_VALUE_COUNT = 50_000


class BoundedJSONParser(CamelCaseJSONParser):
    def parse(self, stream: IO[bytes], *args: Any, **kwargs: Any) -> Any:
        content = stream.read()
        # Each nested value follows one of these characters.
        if sum(map(content.count, (b",", b"[", b"{"))) > MAX_VALUE_COUNT:
            raise BodyTooLargeError
        try:
            return super().parse(BytesIO(content), *args, **kwargs)
        except RecursionError as error:
            raise ParseError from error
