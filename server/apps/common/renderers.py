from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


class CamelCaseRenderer(JSONRenderer):
    """Replaces the camel case library's renderer, which runs a regex for every key."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        if data is None:
            return b""
        return orjson.dumps(
            _convert_keys(data), self.encoder_class().default, orjson.OPT_UTC_Z
        )


def _convert_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            _convert_key(key): (
                _convert_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            )
            for key, value in data.items()
        }
    if isinstance(data, CONTAINER_TYPES):
        return [_convert_keys(item) for item in data]
    return data


@lru_cache(maxsize=2048)
def _convert_key(key: str) -> str:
    return camelize_re.sub(underscore_to_camel, key)
