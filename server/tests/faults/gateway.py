import time
from contextlib import contextmanager

from django.conf import settings

from dev.gateway.fake import FakePaymentGateway


class PausingGateway(FakePaymentGateway):
    def charge(self, **arguments):
        receipt = super().charge(**arguments)
        while _get_pause_file().exists():
            time.sleep(0.05)
        return receipt


@contextmanager
def pause_after_charge():
    """Pause the server between a charge and its record until the block exits."""
    _get_pause_file().touch()
    try:
        yield
    finally:
        _get_pause_file().unlink()


def _get_pause_file():
    return settings.DATA_DIRECTORY / "gateway-paused"
