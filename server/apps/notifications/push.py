"""The interface to a push provider."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


class PushService(ABC):
    @abstractmethod
    def register(self, *, token: str) -> None:
        """Register a device's `token`. The app repeats this on every launch."""

    @abstractmethod
    def send(
        self,
        *,
        user_id: UUID,
        tokens: Sequence[str],
        title: str,
        body: str,
        link: str | None,
    ) -> None:
        """Send to `tokens`, the user's signed-in devices. A tap opens `link`."""


def get_push_service() -> PushService:
    return import_string(settings.PUSH_SERVICE)()
