"""A push provider that only records, in the memory of its process."""

from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from apps.notifications.push import PushService

MAX_RECORDED_COUNT = 1000


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    tokens: Sequence[str]
    title: str
    body: str
    link: str | None


class FakePushService(PushService):
    registered_tokens: set[str] = set()
    sent_pushes: deque[SentPush] = deque(maxlen=MAX_RECORDED_COUNT)

    def register(self, *, token: str) -> None:
        self.registered_tokens.add(token)

    def send(self, **push: Any) -> None:
        self.sent_pushes.append(SentPush(**push))
