import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

from django.conf import settings

# One thread decodes every photo, workbook and uploaded PDF, which bounds peak memory.
decoding_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="decoder")


def run_decoder(
    module_name: str, *arguments: str, stdin: bytes = b""
) -> subprocess.CompletedProcess[bytes]:
    """Run the program `module_name` in a child process, on `decoding_executor`."""
    return decoding_executor.submit(
        lambda: subprocess.run(
            [sys.executable, "-m", module_name, *arguments],
            cwd=settings.SERVER_DIRECTORY,
            input=stdin,
            stdout=subprocess.PIPE,
            # The traceback of a damaged file can quote its content.
            stderr=subprocess.DEVNULL,
        )
    ).result()
