"""Limits for a child process that parses an untrusted file. It imports no Django."""

import resource
import sys

MAX_MEMORY_BYTES = 200 * 1024 * 1024
MAX_CPU_SECONDS = 15


def limit_own_resources() -> None:
    resource.setrlimit(resource.RLIMIT_CPU, (MAX_CPU_SECONDS, MAX_CPU_SECONDS))
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # macOS rejects this limit.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
