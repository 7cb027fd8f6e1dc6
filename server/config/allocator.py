import ctypes
import platform

# The parameter's number in glibc's malloc.h.
M_MMAP_THRESHOLD = -3
MMAP_THRESHOLD_BYTES = 1024 * 1024


def configure_allocator() -> None:
    """Make glibc return large blocks to the system as soon as they are freed.

    By default each thread retains the blocks of its last password hash or photo, so a
    process that needs 460 MB at its peak grows to 800 MB.
    """
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)
