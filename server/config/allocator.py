import ctypes
import platform

# The parameters' numbers in glibc's malloc.h.
M_MMAP_THRESHOLD = -3
M_ARENA_MAX = -8
MMAP_THRESHOLD_BYTES = 1024 * 1024


def configure_allocator() -> None:
    """Make glibc return large blocks to the system as soon as they are freed.

    By default each thread retains the blocks of its last password hash or photo, so a
    process that needs 460 MB at its peak grows to 800 MB. Each thread also gets
    its own arena, whose free memory no other can reuse. Threads that hold the GIL don't
    contend for a single arena.
    """
    if platform.libc_ver()[0] == "glibc":
        libc = ctypes.CDLL(None)
        libc.mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)
        libc.mallopt(M_ARENA_MAX, 1)
