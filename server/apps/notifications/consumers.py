import random
from datetime import timedelta
from typing import Any

from asgiref.sync import sync_to_async
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from apps.accounts.models import Session, User
from apps.accounts.tokens import get_session
from apps.common.errors import UnauthenticatedError
from apps.common.event_log import get_idle_seconds
from apps.common.sockets import (
    ResumeReply,
    SocketEvent,
    SocketEventType,
    get_user_group,
    render_event,
)

SUBPROTOCOL = "bearer"
RESUME_FRAME = "resume"
UNAUTHENTICATED_CLOSE_CODE = 4401
# Bounds the effect of a `check_session` message that was lost in a Redis outage.
SESSION_CHECK_INTERVAL = timedelta(minutes=1)
# Sockets that opened together after a restart would otherwise all expire together.
MAX_EXPIRY_JITTER = timedelta(minutes=5)


def _get_groups(user: User) -> list[str]:
    return [get_user_group(user.id), *user.access_scope.get_socket_groups()]


class EventConsumer(AsyncWebsocketConsumer):
    """Takes the access token as its second subprotocol, which stays out of logs."""

    async def connect(self) -> None:
        session = await self._find_session()
        if session is None:
            await self.close()
            return
        self.session_id = session.id
        self.checked_at = timezone.now()
        # Bounds a socket whose `reload_account` message was lost in a Redis outage.
        jitter = MAX_EXPIRY_JITTER * random.random()
        self.expires_at = timezone.now() + AccessToken.lifetime - jitter
        await self._join_groups(_get_groups(session.user))
        await self.accept(SUBPROTOCOL)
        # A session that ended before `group_add` published to an empty group.
        await self.check_session({})

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None
    ) -> None:
        """Reply to a `text_data` heartbeat. React Native has no protocol-level ping."""
        event = SocketEvent(SocketEventType.PONG)
        if text_data == RESUME_FRAME:
            idle_seconds = await sync_to_async(get_idle_seconds)(self.groups)
            event = ResumeReply(idle_seconds=idle_seconds)
        await self.send_event({"text": render_event(event)})

    async def send_event(self, message: dict[str, Any]) -> None:
        now = timezone.now()
        is_check_recent = now < self.checked_at + SESSION_CHECK_INTERVAL
        if now < self.expires_at and (is_check_recent or await self._has_session()):
            await self.send(message["text"])
        else:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def check_session(self, message: dict[str, Any]) -> None:
        if not await self._has_session():
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def reload_account(self, message: dict[str, Any]) -> None:
        """Join the groups of the user's current scope, and leave all others."""
        groups = await database_sync_to_async(self._load_groups)()
        for group in set(self.groups) - set(groups):
            await self.channel_layer.group_discard(group, self.channel_name)
        await self._join_groups(groups)
        event = SocketEvent(SocketEventType.ACCOUNT_CHANGED)
        await self.send_event({"text": render_event(event)})

    async def _has_session(self) -> bool:
        sessions = Session.objects.filter(id=self.session_id)
        if not await database_sync_to_async(sessions.exists)():
            return False
        self.checked_at = timezone.now()
        return True

    async def _join_groups(self, groups: list[str]) -> None:
        # The base class discards `groups` on disconnect.
        self.groups = groups
        for group in groups:
            await self.channel_layer.group_add(group, self.channel_name)

    def _load_groups(self) -> list[str]:
        session = Session.objects.filter(id=self.session_id).first()
        return _get_groups(session.user) if session else []

    async def _find_session(self) -> Session | None:
        subprotocols = list(self.scope["subprotocols"])
        if len(subprotocols) != 2 or subprotocols[0] != SUBPROTOCOL:
            return None
        try:
            return await database_sync_to_async(get_session)(
                subprotocols[1], AccessToken
            )
        except UnauthenticatedError:
            return None
